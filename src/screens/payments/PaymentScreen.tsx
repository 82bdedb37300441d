import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type Payment, usePaymentQuery} from '../../api/payments';
import {
  ActionBar,
  AppText,
  Card,
  DetailRow,
  IconButton,
  LedgerLines,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatMoney, sumDecimals, toDecimal} from '../../utils/decimals';
import {getJurisdictionName} from '../../utils/fiscal';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';
import {useReceiptShare} from './useReceiptShare';

export function PaymentScreen({route}: ScreenProps<'Payment'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = usePaymentQuery(id);
  const shareReceipt = useReceiptShare();
  const canVoid = useHasPermission('payments.void');
  const voidPayment = useApiMutation('post', '/payments/{id}/void');
  const {data} = query;
  const title = data ? t('payments.paymentNumber', {number: data.number}) : t('payments.payment');

  return (
    <Screen
      title={title}
      record={{entity: 'payment', id}}
      actions={
        data && (
          <IconButton
            icon="share-variant"
            label={t('payments.shareReceipt')}
            onPress={() => shareReceipt(data)}
          />
        )
      }>
      <QueryView query={query}>
        {payment => (
          <>
            <ScrollBody>
              <VoidNotice reason={payment.void_reason} />
              <PaymentDetails payment={payment} />
              {payment.withholdings.length > 0 && <PaymentWithholdings payment={payment} />}
              {payment.status === 'posted' && <PaymentAllocations payment={payment} />}
            </ScrollBody>
            <ActionBar>
              {canVoid && payment.status === 'posted' && (
                <VoidButton
                  title={title}
                  effect={t('payments.voidEffect', {
                    amount: formatMoney(payment.amount, payment.currency),
                    total: formatMoney(payment.total, payment.currency),
                    register: payment.register_name,
                    name: payment.customer_name,
                  })}
                  onVoid={reason =>
                    voidPayment({path: {id}, body: {reason, version: payment.version}})
                  }
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PaymentDetails({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const getCompanyName = useCompanyName();
  const {check, currency} = payment;

  return (
    <>
      <Card onPress={getRecordLink('customer', payment.customer_id)}>
        <AppText variant="title">{payment.customer_name}</AppText>
        <AppText variant="headline" color="primary">
          {formatMoney(payment.amount, currency)}
        </AppText>
      </Card>
      <View>
        <DetailRow label={t('common.date')} value={formatDate(payment.date)} />
        <DetailRow
          label={t('payments.method')}
          value={t(`common.paymentMethods.${payment.method}`)}
        />
        <DetailRow label={t('payments.bank')} value={check?.bank} />
        <DetailRow label={t('payments.checkNumber')} value={check?.number} />
        <DetailRow label={t('payments.checkDueDate')} value={check && formatDate(check.due_date)} />
        <DetailRow label={t('treasury.register')} value={payment.register_name} />
        <DetailRow label={t('payments.collector')} value={payment.user_name} />
        <DetailRow label={t('common.company')} value={getCompanyName(payment.company_id)} />
        <DetailRow label={t('common.note')} value={payment.note} />
      </View>
    </>
  );
}

function PaymentWithholdings({payment: {withholdings, total, currency}}: {payment: Payment}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle icon="percent-outline" title={t('payments.withholdings')} />
      {withholdings.map(({kind, amount, jurisdiction, certificate_number}, index) => (
        <LedgerLines
          key={index}
          title={t(`common.withholdingKinds.${kind}`)}
          amount={formatMoney(amount, currency)}
          details={[
            getJurisdictionName(jurisdiction),
            certificate_number && t('payments.certificate', {number: certificate_number}),
          ]}
        />
      ))}
      <DetailRow isTotal label={t('payments.creditedTotal')} value={formatMoney(total, currency)} />
    </>
  );
}

function PaymentAllocations({payment: {allocations, total, currency}}: {payment: Payment}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const unallocated = toDecimal(total).minus(sumDecimals(allocations.map(({amount}) => amount)));

  return (
    <View>
      <SectionTitle icon="cart-check" title={t('payments.appliedTo')} />
      {allocations.map(({order_id, order_number, amount}) => (
        <DetailRow
          key={order_id}
          label={t('orders.orderNumber', {number: order_number})}
          value={formatMoney(amount, currency)}
          onPress={getRecordLink('order', order_id)}
        />
      ))}
      <DetailRow
        label={t('payments.onAccount')}
        value={unallocated.gt(0) && formatMoney(unallocated, currency)}
      />
    </View>
  );
}
