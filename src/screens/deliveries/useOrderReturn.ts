import {useTranslation} from 'react-i18next';

import {deliverySource, type OrderSummary} from '../../api/orders';
import {useDialogs} from '../../components';
import {useQueuedMutation} from '../../hooks/useSyncQueue';

/** Returns a function that asks why an order was not delivered. It resolves to false when the user cancels. */
export function useOrderReturn(): (order: OrderSummary) => Promise<boolean> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const queueReturn = useQueuedMutation('order_return', 'post', '/orders/{id}/return');

  return async ({id, version, customer_name}) => {
    const reason = await dialogs.askReason({
      title: customer_name,
      message: t('deliveries.returnEffect'),
      confirmLabel: t('orders.actions.return'),
    });
    if (!reason) {
      return false;
    }

    const outcome = await queueReturn(
      {path: {id}, body: {reason, version}},
      {
        summary: {title: t('deliveries.returnSummary', {name: customer_name}), detail: reason},
        orderingKey: id,
        removedItem: {kind: deliverySource.kind, id},
      },
    );
    dialogs.showToast(t(outcome.status === 'sent' ? 'deliveries.returned' : 'sync.savedOffline'));
    return true;
  };
}
