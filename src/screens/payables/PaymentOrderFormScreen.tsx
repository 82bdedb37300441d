import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {useSupplierList} from '../../api/suppliers';
import {
  type AppForm,
  DetailRow,
  FormScreen,
  MoneyField,
  PickerField,
  SectionTitle,
  TextField,
  TotalBar,
  useAppForm,
} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';
import {RegisterField} from '../treasury/pickers';
import {IncomeTaxFields} from './IncomeTaxFields';
import {InvoiceSelection} from './InvoiceSelection';
import {
  acceptsTaxExchangeRate,
  buildDraftValues,
  buildNewOrderValues,
  buildOrderFields,
  computeOrderTotals,
  needsExchangeRate,
  paymentOrderSchema,
  type PaymentOrderValues,
  type SupplierChoice,
} from './paymentOrderSchema';
import {useIncomeTax} from './useIncomeTax';
import {WithholdingFields} from './WithholdingFields';

interface SectionProps {
  form: AppForm<PaymentOrderValues>;
}

export function PaymentOrderFormScreen({
  navigation,
  route,
}: ScreenProps<'PaymentOrderForm'>): ReactElement {
  const {t} = useTranslation();
  const {order, ...prefill} = route.params;
  const createOrder = useApiMutation('post', '/payment-orders');
  const updateOrder = useApiMutation('patch', '/payment-orders/{id}');
  const form = useAppForm(
    paymentOrderSchema,
    order ? buildDraftValues(order) : buildNewOrderValues(prefill.supplier, prefill.invoice),
  );
  const supplier = useWatch({control: form.control, name: 'supplier'});

  async function saveDraft(values: PaymentOrderValues) {
    const fields = buildOrderFields(values);
    if (order) {
      await updateOrder({path: {id: order.id}, body: {...fields, version: order.version}});
      navigation.goBack();
    } else {
      const {id} = await createOrder({body: {...fields, supplier_id: values.supplier.id}});
      navigation.replace('PaymentOrder', {id});
    }
  }

  return (
    <FormScreen
      title={order ? t('payables.orderNumber', {number: order.number}) : t('payables.createTitle')}
      form={form}
      onSubmit={saveDraft}
      submitLabel={t('payables.saveDraft')}
      summary={<OrderTotals form={form} />}>
      {order ? (
        <SectionTitle icon="factory" title={order.supplier_name} />
      ) : (
        <SupplierField form={form} />
      )}
      {supplier && (
        <>
          <InvoiceSelection form={form} supplierId={supplier.id} />
          <PaymentFields form={form} companyId={supplier.company_id} />
          <IncomeTaxFields key={supplier.id} control={form.control} />
          <WithholdingFields form={form} />
          <TextField control={form.control} name="note" label={t('common.note')} multiline />
        </>
      )}
    </FormScreen>
  );
}

function useSupplierOptions(search: string) {
  return useSupplierList({search});
}

function SupplierField({form}: SectionProps) {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();

  return (
    <PickerField<PaymentOrderValues, SupplierChoice>
      control={form.control}
      name="supplier"
      label={t('suppliers.supplier')}
      useItems={useSupplierOptions}
      emptyHint={t('suppliers.emptyHint')}
      describeItem={({name, balances, company_id}) => ({
        title: name,
        amount: formatBalances(balances).join('\n'),
        details: [getCompanyTag(company_id)],
      })}
      onChange={supplier =>
        form.reset(buildNewOrderValues(supplier ?? undefined), {keepDefaultValues: true})
      }
    />
  );
}

/** Empties the amounts that are in the register's currency, so that none keeps its digits in another. */
function clearWithheldAmounts(form: AppForm<PaymentOrderValues>) {
  form.getValues('withholdings').forEach((_, index) => {
    form.setValue(`withholdings.${index}.base`, '');
    form.setValue(`withholdings.${index}.amount`, '');
  });
  if (toDecimal(form.getValues('income_tax_overrides.amount')).gt(0)) {
    form.setValue('income_tax_overrides.amount', '');
  }
}

function PaymentFields({form, companyId}: SectionProps & {companyId: string}) {
  const {t} = useTranslation();
  const {control} = form;
  const [currency, register] = useWatch({control, name: ['currency', 'register']});

  return (
    <>
      <SectionTitle icon="cash-register" title={t('payables.payment')} />
      <RegisterField
        control={control}
        name="register"
        label={t('payables.payFrom')}
        hint={
          register?.balance &&
          t('parties.runningBalance', {amount: formatMoney(register.balance, register.currency)})
        }
        companyId={companyId}
        currency={currency === 'ARS' ? currency : undefined}
        onChange={chosen =>
          chosen?.currency !== (register?.currency ?? currency) && clearWithheldAmounts(form)
        }
      />
      {needsExchangeRate(currency, register) && (
        <MoneyField
          control={control}
          name="exchange_rate"
          label={t('treasury.quote')}
          currency="ARS"
        />
      )}
      {acceptsTaxExchangeRate(register) && (
        <MoneyField
          control={control}
          name="tax_exchange_rate"
          label={t('withholding.taxExchangeRate')}
          currency="ARS"
        />
      )}
    </>
  );
}

function OrderTotals({form}: SectionProps) {
  const {t} = useTranslation();
  const values = useWatch({control: form.control}) as PaymentOrderValues;
  const {gross, withheld, net} = computeOrderTotals(values, useIncomeTax(values).amount);
  const currency = needsExchangeRate(values.currency, values.register) ? 'ARS' : values.currency;

  return (
    <TotalBar label={t('payables.netToPay')} value={formatMoney(net, currency)}>
      <DetailRow label={t('common.total')} value={formatMoney(gross, currency)} />
      <DetailRow label={t('payables.withholdings')} value={formatMoney(withheld.neg(), currency)} />
    </TotalBar>
  );
}
