import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Order} from '../../api/orders';
import {Card, DetailRow, LedgerLines, Notice, ScrollBody, SectionTitle} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney, formatQuantity, toDecimal} from '../../utils/decimals';
import {computeAmountDue} from './amounts';
import {OrderBadges} from './OrderBadges';
import {OrderTimeline} from './OrderTimeline';

export function OrderDetails({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();

  return (
    <ScrollBody>
      <Card onPress={getRecordLink('customer', order.customer_id)}>
        <LedgerLines
          title={order.customer_name}
          amount={formatMoney(order.total, order.currency)}
          details={[order.customer_address]}
          badge={<OrderBadges order={order} />}
        />
      </Card>
      {order.note !== '' && <Notice tone="info" icon="note-text-outline" message={order.note} />}
      <SectionTitle icon="package-variant-closed" title={t('orders.products')} />
      {order.lines.map(line => (
        <OrderLine key={line.presentation_id} order={order} line={line} />
      ))}
      <OrderAmounts order={order} />
      <OrderAttributes order={order} />
      <OrderTimeline order={order} />
    </ScrollBody>
  );
}

function OrderLine({order, line}: {order: Order; line: Order['lines'][number]}) {
  const {t} = useTranslation();
  const qty = line.delivered_qty ?? line.qty;
  return (
    <LedgerLines
      title={line.product_name}
      amount={formatMoney(line.amount, order.currency)}
      details={[
        `${formatDecimal(qty)} × ${line.presentation_name}`,
        t('orders.pricePerUnit', {price: formatMoney(line.unit_price, order.currency)}),
        !order.includes_vat && t('orders.plusVat', {rate: formatDecimal(line.vat_rate)}),
        qty !== line.qty && t('orders.orderedQty', {qty: formatDecimal(line.qty)}),
        line.price_kind !== 'list' && t(`orders.priceKinds.${line.price_kind}`),
      ]}
    />
  );
}

function OrderAmounts({order}: {order: Order}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const canViewPayments = useHasPermission('payments.view_all');
  const {currency, allocations} = order;

  return (
    <View>
      <DetailRow
        label={t('orders.includedDiscount')}
        value={
          toDecimal(order.discount_percent).gt(0) && formatQuantity(order.discount_percent, '%')
        }
      />
      <DetailRow isTotal label={t('common.total')} value={formatMoney(order.total, currency)} />
      {allocations.map(({payment_id, payment_number, amount}) => (
        <DetailRow
          key={payment_id ?? 'credit'}
          label={
            payment_id
              ? t('payments.paymentNumber', {number: payment_number})
              : t('orders.accountCredit')
          }
          value={formatMoney(amount, currency)}
          onPress={canViewPayments ? getRecordLink('payment', payment_id) : undefined}
        />
      ))}
      <DetailRow
        label={t('parties.openAmount')}
        value={allocations.length > 0 && formatMoney(computeAmountDue(order), currency)}
      />
    </View>
  );
}

function OrderAttributes({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getRecordLink = useRecordLink();
  const getCompanyName = useCompanyName();
  const fileKey = order.delivery_photo_key;

  return (
    <View>
      <SectionTitle icon="text-box-outline" title={t('orders.details')} />
      <DetailRow label={t('orders.deliveryDate')} value={formatDate(order.delivery_date)} />
      <DetailRow
        label={t('orders.deliveredOn')}
        value={order.delivered_on && formatDate(order.delivered_on)}
      />
      <DetailRow label={t('orders.dueDate')} value={order.due_date && formatDate(order.due_date)} />
      <DetailRow label={t('orders.salesperson')} value={order.salesperson_name} />
      <DetailRow label={t('orders.driver')} value={order.driver_name} />
      <DetailRow label={t('orders.invoiceNumber')} value={order.invoice_number} />
      <DetailRow label={t('common.company')} value={getCompanyName(order.company_id)} />
      <DetailRow
        label={t('customers.priceList')}
        value={order.price_list_name}
        onPress={getRecordLink('price_list', order.price_list_id)}
      />
      {fileKey && (
        <DetailRow
          label={t('deliveries.photo')}
          value={t('common.view')}
          onPress={() => navigation.navigate('FileViewer', {fileKey, title: t('deliveries.photo')})}
        />
      )}
    </View>
  );
}
