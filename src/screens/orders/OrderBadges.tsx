import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OrderStatus, OrderSummary} from '../../api/orders';
import {Badge} from '../../components';
import type {Tone} from '../../constants/theme';
import {isUndelivered} from './statuses';

const statusTones: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'info',
  out_for_delivery: 'info',
  delivered: 'warning',
  collected: 'success',
  cancelled: 'danger',
  void: 'danger',
};

export function OrderBadges({order}: {order: OrderSummary}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Badge tone={statusTones[order.status]} label={t(`orders.statuses.${order.status}`)} />
      {order.has_superseded_price && isUndelivered(order.status) && (
        <Badge tone="warning" label={t('orders.supersededPrice')} />
      )}
    </>
  );
}
