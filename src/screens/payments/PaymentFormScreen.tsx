import type {ReactElement} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type OrderSummary, useOpenOrders} from '../../api/orders';
import {
  type AppForm,
  Card,
  DateField,
  FormScreen,
  LedgerLines,
  Notice,
  PickerField,
  TextField,
  useAppForm,
} from '../../components';
import {useIsOnline, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {type CustomerChoice, customerPicker} from '../customers/customerPicker';
import {computeAmountDue} from '../orders/amounts';
import {formatBalances} from '../parties/balances';
import {AmountFields, PaymentRegisterField, WithholdingFields} from './PaymentFields';
import {
  buildPaymentBody,
  buildPaymentValues,
  paymentSchema,
  type PaymentValues,
} from './paymentSchema';

export function PaymentFormScreen({
  navigation,
  route: {params = {}},
}: ScreenProps<'PaymentForm'>): ReactElement {
  const {t} = useTranslation();
  const createPayment = useApiMutation('post', '/payments');
  const form = useAppForm(paymentSchema, buildPaymentValues(params, useToday()));
  const {control} = form;
  const {order} = params;

  async function submitPayment(values: PaymentValues) {
    const payment = await createPayment({body: buildPaymentBody(values)});
    const change = toDecimal(values.tendered).minus(values.amount);
    navigation.replace('PaymentSaved', {
      payment,
      change: values.method === 'cash' && change.gt(0) ? change.toFixed(2) : undefined,
    });
  }

  return (
    <FormScreen
      title={t('payments.create')}
      form={form}
      onSubmit={submitPayment}
      submitLabel={t('payments.confirm')}
      summary={<PaymentEffect control={control} />}>
      {order ? (
        <Card>
          <LedgerLines
            title={order.customer_name}
            amount={formatMoney(computeAmountDue(order), order.currency)}
            details={[t('orders.orderNumber', {number: order.number})]}
            amountDetail={t('parties.openAmount')}
          />
        </Card>
      ) : (
        <PayerFields form={form} />
      )}
      <AmountFields control={control} />
      <PaymentRegisterField form={form} />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={control} name="note" label={t('common.note')} />
      <WithholdingFields control={control} />
    </FormScreen>
  );
}

function PayerFields({form: {control, setValue}}: {form: AppForm<PaymentValues>}) {
  const {t} = useTranslation();
  const customer = useWatch({control, name: 'customer'});
  const useOrders = (search: string) => useOpenOrders(customer.id, search);

  return (
    <>
      <PickerField<PaymentValues, CustomerChoice>
        {...customerPicker}
        control={control}
        name="customer"
        label={t('customers.customer')}
        hint={
          customer?.balances &&
          t('parties.runningBalance', {amount: formatBalances(customer.balances).join(' · ')})
        }
        emptyHint={t('payments.noCustomers')}
        onChange={() => setValue('order', null)}
      />
      {customer && (
        <PickerField<PaymentValues, OrderSummary>
          control={control}
          name="order"
          label={t('orders.order')}
          hint={t('payments.orderHint')}
          emptyHint={t('payments.noOpenOrders')}
          isClearable
          useItems={useOrders}
          describeItem={order => ({
            title: t('orders.orderNumber', {number: order.number}),
            amount: formatMoney(computeAmountDue(order), order.currency),
            details: [formatDate(order.date), t(`orders.statuses.${order.status}`)],
          })}
          onChange={order => order && setValue('amount', computeAmountDue(order).toFixed())}
        />
      )}
    </>
  );
}

/** States what the submit button does, which spares the driver a confirmation sheet. */
function PaymentEffect({control}: {control: Control<PaymentValues>}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [amount, register] = useWatch({control, name: ['amount', 'register']});

  if (!isOnline) {
    return <Notice tone="warning" message={t('payments.needsConnection')} />;
  }
  return register && toDecimal(amount).gt(0) ? (
    <Notice
      tone="info"
      icon="cash"
      message={t('payments.effect', {
        amount: formatMoney(amount, register.currency),
        register: register.name,
      })}
    />
  ) : null;
}
