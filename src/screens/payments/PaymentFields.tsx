import {type ReactElement, useEffect} from 'react';
import {type Control, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type Register, useRegisterOptions} from '../../api/treasury';
import type {Currency} from '../../api/types';
import {
  type AppForm,
  Button,
  DateField,
  DetailRow,
  MoneyField,
  RemovableLine,
  SectionTitle,
  SegmentedField,
  SelectField,
  TextField,
} from '../../components';
import {useUser} from '../../hooks/useSession';
import {formatMoney, sumDecimals, toDecimal} from '../../utils/decimals';
import {jurisdictionOptions, withholdingKinds} from '../../utils/fiscal';
import {useBaseCurrency} from '../customers/terms';
import {clearPicker, RegisterField} from '../treasury/pickers';
import {acceptsMethod, paymentMethods, type PaymentValues, suggestRegister} from './paymentSchema';

function usePaymentCurrency(control: Control<PaymentValues>): Currency {
  const [customer, order, register] = useWatch({control, name: ['customer', 'order', 'register']});
  const baseCurrency = useBaseCurrency(customer?.company_id);
  return order?.currency ?? register?.currency ?? baseCurrency;
}

export function AmountFields({control}: {control: Control<PaymentValues>}): ReactElement {
  const {t} = useTranslation();
  const currency = usePaymentCurrency(control);
  const [method, amount, tendered] = useWatch({control, name: ['method', 'amount', 'tendered']});
  const change = toDecimal(tendered).minus(toDecimal(amount));

  return (
    <>
      <SegmentedField
        control={control}
        name="method"
        label={t('payments.method')}
        options={paymentMethods.map(value => ({value, label: t(`common.paymentMethods.${value}`)}))}
      />
      <MoneyField control={control} name="amount" label={t('common.amount')} currency={currency} />
      {method === 'cash' && (
        <>
          <MoneyField
            control={control}
            name="tendered"
            label={t('payments.tendered')}
            hint={t('payments.tenderedHint')}
            currency={currency}
          />
          <DetailRow
            isTotal
            label={t(change.lt(0) ? 'payments.shortfall' : 'payments.change')}
            value={toDecimal(tendered).gt(0) && formatMoney(change.abs(), currency)}
          />
        </>
      )}
      {method === 'check' && (
        <>
          <TextField
            control={control}
            name="bank"
            label={t('payments.bank')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="checkNumber"
            label={t('payments.checkNumber')}
            keyboardType="number-pad"
          />
          <DateField control={control} name="checkDueDate" label={t('payments.checkDueDate')} />
        </>
      )}
    </>
  );
}

/** The register follows the company, the currency and the method, unless the chosen one still suits them. */
export function PaymentRegisterField({form}: {form: AppForm<PaymentValues>}): ReactElement | null {
  const {t} = useTranslation();
  const {control} = form;
  const user = useUser();
  const [customer, order, method, register] = useWatch({
    control,
    name: ['customer', 'order', 'method', 'register'],
  });
  const companyId = customer?.company_id;
  const currency = usePaymentCurrency(control);
  const isEligible = (candidate: Register) =>
    candidate.company_id === companyId &&
    (!order || candidate.currency === order.currency) &&
    acceptsMethod(candidate, method);
  const candidates = useRegisterOptions('', {companyId, isEligible}).data;
  const suggested = suggestRegister(
    candidates?.filter(candidate => candidate.currency === currency) ?? [],
    method,
    user.id,
  );
  const isSuitable = Boolean(register && isEligible(register));

  useEffect(() => {
    if (!isSuitable && suggested) {
      form.setValue('register', suggested, {shouldValidate: true});
    } else if (!isSuitable) {
      clearPicker(form, 'register');
    }
  }, [form, isSuitable, suggested]);

  return customer ? (
    <RegisterField
      control={control}
      name="register"
      label={t('treasury.register')}
      hint={candidates?.length === 0 ? t('payments.noRegisterHint') : undefined}
      companyId={companyId}
      isEligible={isEligible}
    />
  ) : null;
}

export function WithholdingFields({control}: {control: Control<PaymentValues>}): ReactElement {
  const {t} = useTranslation();
  const currency = usePaymentCurrency(control);
  const {fields, append, remove} = useFieldArray({control, name: 'withholdings'});
  const [amount, withholdings] = useWatch({control, name: ['amount', 'withholdings']});
  const creditedTotal = sumDecimals([
    amount,
    ...withholdings.map(withholding => withholding.amount),
  ]);
  const options = withholdingKinds.map(value => ({
    value,
    label: t(`common.withholdingKinds.${value}`),
  }));

  return (
    <>
      {fields.length > 0 && (
        <SectionTitle icon="percent-outline" title={t('payments.withholdings')} />
      )}
      {fields.map((field, index) => (
        <RemovableLine key={field.id} onRemove={() => remove(index)}>
          <SelectField
            control={control}
            name={`withholdings.${index}.kind`}
            label={t('payments.withholdingKind')}
            options={options}
          />
          {(withholdings[index] ?? field).kind === 'gross_income' && (
            <SelectField
              control={control}
              name={`withholdings.${index}.jurisdiction`}
              label={t('invoices.jurisdiction')}
              options={jurisdictionOptions}
            />
          )}
          <MoneyField
            control={control}
            name={`withholdings.${index}.amount`}
            label={t('payments.withheldAmount')}
            hint={t('payments.withholdingHint')}
            currency={currency}
          />
          <TextField
            control={control}
            name={`withholdings.${index}.certificateNumber`}
            label={t('payments.certificateNumber')}
          />
        </RemovableLine>
      ))}
      <DetailRow
        isTotal
        label={t('payments.creditedTotal')}
        value={fields.length > 0 && formatMoney(creditedTotal, currency)}
      />
      <Button
        variant="text"
        icon="plus"
        label={t('payments.addWithholding')}
        onPress={() =>
          append({kind: 'gross_income', amount: '', jurisdiction: '', certificateNumber: ''})
        }
      />
    </>
  );
}
