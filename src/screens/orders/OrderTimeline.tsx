import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Order, OrderStatus} from '../../api/orders';
import {AppText, SectionTitle} from '../../components';
import {colors, radii, spacing} from '../../constants/theme';
import {formatDateTime} from '../../utils/dates';

/** A step back in the flow has its own name. */
function getEventName(status: OrderStatus, previousStatus: OrderStatus | undefined) {
  if (status === 'confirmed' && previousStatus === 'out_for_delivery') {
    return 'returned';
  }
  return status === 'delivered' && previousStatus === 'collected' ? 'paymentVoided' : status;
}

export function OrderTimeline({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const events = [
    {
      title: t('orders.events.created'),
      at: order.created_at,
      user_name: order.created_by_name,
      reason: undefined,
    },
    ...order.timeline.map((event, index) => ({
      ...event,
      title: t(`orders.events.${getEventName(event.status, order.timeline[index - 1]?.status)}`, {
        name: event.driver_name,
      }),
    })),
  ];

  return (
    <View>
      <SectionTitle icon="timeline-clock-outline" title={t('orders.timeline')} />
      {events.map((event, index) => (
        <View key={index} style={styles.event}>
          <View style={styles.marker} />
          <AppText variant="strong">{event.title}</AppText>
          <AppText
            variant="caption"
            color="textMuted">{`${formatDateTime(event.at)} · ${event.user_name}`}</AppText>
          {event.reason !== undefined && <AppText>{event.reason}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  event: {
    marginLeft: 10,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderTinted,
  },
  marker: {
    position: 'absolute',
    left: -7,
    top: spacing.md,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
