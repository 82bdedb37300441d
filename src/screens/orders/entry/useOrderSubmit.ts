import {useTranslation} from 'react-i18next';

import {ApiError} from '../../../api/errors';
import {useDialogs} from '../../../components';
import {useQueuedMutation} from '../../../hooks/useSyncQueue';
import {useAppNavigation} from '../../../navigation/types';
import {formatMoney} from '../../../utils/decimals';
import {findQuantityError} from '../QuantityStepper';
import {buildOrderBody, computeEntryTotal, listOrderedLines, type OrderEntry} from './orderEntry';
import type {EntryStorage} from './useEntryStorage';

function validateEntry(entry: OrderEntry): void {
  const lines = listOrderedLines(entry);
  if (lines.length === 0) {
    throw new ApiError(0, {code: 'empty_order'});
  }
  const invalidLine = lines.find(line => findQuantityError(line.qty));
  if (invalidLine) {
    throw new ApiError(0, {code: 'invalid_line_qty', details: {product: invalidLine.product_name}});
  }
}

/** Returns a function that moves an entry from storage to the sync queue, and leaves the editor. */
export function useOrderSubmit(
  storage: EntryStorage,
  replacesId: string | undefined,
): (entry: OrderEntry, confirm: boolean) => Promise<void> {
  const {t} = useTranslation();
  const {showToast} = useDialogs();
  const navigation = useAppNavigation();
  const queueCreation = useQueuedMutation('order', 'post', '/orders');
  const queueUpdate = useQueuedMutation('order', 'patch', '/orders/{id}');

  return async (entry, confirm) => {
    validateEntry(entry);
    const {draft, customer, list} = entry;
    const body = buildOrderBody(entry, confirm);
    const amount = computeEntryTotal(entry).toFixed(2);
    const options = {
      summary: {title: t('orders.summary', {name: customer.name}), amount, currency: list.currency},
      orderingKey: draft?.id,
      formValues: entry,
      replacesId,
      // An entry left in storage while the server answers would be restored after a crash, and sent twice.
      onStored: storage.deleteEntry,
    };
    const outcome = draft
      ? await queueUpdate({path: {id: draft.id}, body: {...body, version: draft.version}}, options)
      : await queueCreation({body}, options);

    const order = outcome.status === 'sent' ? outcome.record : undefined;
    if (draft || replacesId) {
      showToast(t(order ? 'orders.saved' : 'sync.savedOffline'));
      navigation.goBack();
    } else {
      const formattedTotal = formatMoney(order?.total ?? amount, list.currency);
      navigation.replace('OrderSaved', {order, customerName: customer.name, formattedTotal});
    }
  };
}
