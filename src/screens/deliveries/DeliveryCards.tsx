import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, OrderSummary} from '../../api/orders';
import {AppText, Button, Card, Notice, Touchable, WrapRow} from '../../components';
import {useHasPermission, useUser} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney, toDecimal} from '../../utils/decimals';
import {ContactButtons} from '../customers/ContactButtons';
import {computeAmountDue} from '../orders/amounts';
import {useOrderReturn} from './useOrderReturn';

export function DeliveryCard({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const returnOrder = useOrderReturn();
  const canDeliver = useHasPermission('deliveries.deliver', 'orders.dispatch');
  const buildLabels = (label: string) => ({
    label,
    accessibilityLabel: `${label}: ${order.customer_name}`,
  });

  return (
    <Card>
      <OrderHeading order={order} address={order.customer_address} />
      <AppText>
        {order.lines
          .map(
            line => `${formatDecimal(line.qty)} × ${line.product_name}, ${line.presentation_name}`,
          )
          .join('\n')}
      </AppText>
      {order.note !== '' && <Notice tone="info" icon="note-text-outline" message={order.note} />}
      <ContactButtons phone={order.customer_phone} />
      {canDeliver && (
        <WrapRow>
          <Button
            variant="dangerOutline"
            {...buildLabels(t('orders.actions.return'))}
            onPress={() => returnOrder(order)}
          />
          <Button
            variant="success"
            {...buildLabels(t('orders.actions.deliver'))}
            onPress={() => navigation.navigate('DeliveryForm', {order})}
          />
        </WrapRow>
      )}
    </Card>
  );
}

export function CollectionCard({order}: {order: OrderSummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canCollect = useHasPermission('payments.collect');

  return (
    <Card>
      <OrderHeading order={order} />
      {canCollect && (
        <Button
          variant="success"
          icon="cash"
          label={t('payments.collect')}
          accessibilityLabel={`${t('payments.collect')}: ${order.customer_name}`}
          onPress={() => navigation.navigate('PaymentForm', {order})}
        />
      )}
    </Card>
  );
}

/** The customer and the amount due. A press opens the order. */
function OrderHeading({order, address}: {order: OrderSummary; address?: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const details = [
    t('orders.orderNumber', {number: order.number}),
    order.due_date
      ? t('parties.dueOn', {date: formatDate(order.due_date)})
      : formatDate(order.date),
    toDecimal(order.paid_amount).gt(0) &&
      t('deliveries.alreadyPaid', {amount: formatMoney(order.paid_amount, order.currency)}),
    order.driver_id !== user.id && order.driver_name,
  ];

  return (
    <Touchable onPress={() => navigation.navigate('Order', {id: order.id})}>
      <AppText variant="title">{order.customer_name}</AppText>
      {address ? <AppText>{address}</AppText> : null}
      <AppText variant="caption" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="headline" color="primary">
        {formatMoney(computeAmountDue(order), order.currency)}
      </AppText>
    </Touchable>
  );
}
