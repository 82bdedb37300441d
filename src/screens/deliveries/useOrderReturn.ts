import {useTranslation} from 'react-i18next';

import {ApiError} from '../../api/errors';
import {useApiMutation} from '../../api/mutations';
import type {OrderSummary} from '../../api/orders';
import {useDialogs} from '../../components';
import {useIsOnline} from '../../hooks/useSession';

/** Returns a function that asks why an order was not delivered. It resolves to false when the user cancels. */
export function useOrderReturn(): (order: OrderSummary) => Promise<boolean> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const isOnline = useIsOnline();
  const returnOrder = useApiMutation('post', '/orders/{id}/return');

  return async ({id, version, customer_name}) => {
    // The sheet closes before the request is sent, so a reason typed offline would be lost.
    if (!isOnline) {
      throw new ApiError(0, {code: 'offline'});
    }
    const reason = await dialogs.askReason({
      title: customer_name,
      message: t('deliveries.returnEffect'),
      confirmLabel: t('orders.actions.return'),
    });
    if (reason) {
      await returnOrder({path: {id}, body: {reason, version}});
    }
    return Boolean(reason);
  };
}
