import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../../api/orders';
import type {RecordQuery} from '../../../api/queries';
import {useDialogs} from '../../../components';
import {useRejectedWrite} from '../../../hooks/useSyncQueue';
import {buildDraftEntry, type OrderEntry} from './orderEntry';
import {useEntryBuilder} from './useEntryBuilder';
import type {EntryStorage} from './useEntryStorage';

export interface EntryParams {
  customerId?: string;
  /** An order of customerId whose quantities fill the cart. */
  repeatedOrder?: Order;
  draft?: Order;
  rejectedWriteId?: string;
}

interface InitialEntry {
  /** Absent when the user has yet to choose a customer. */
  entry?: OrderEntry;
  /** True for an order that was half entered when the app closed. */
  isRestored?: boolean;
}

export function buildStorageName({draft, rejectedWriteId = 'new'}: EntryParams): string {
  return draft ? `order/${draft.id}/${draft.version}` : `order/${rejectedWriteId}`;
}

/** Decides, once per visit to the screen, what the editor starts from. */
export function useInitialEntry(
  {customerId, repeatedOrder, draft, rejectedWriteId}: EntryParams,
  storage: EntryStorage,
): RecordQuery<InitialEntry> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createEntry} = useEntryBuilder();
  const rejectedWrite = useRejectedWrite<OrderEntry>(rejectedWriteId);

  function confirmReplacement(stored: OrderEntry) {
    return dialogs.confirm({
      title: t('orders.unfinishedTitle'),
      message: t('orders.unfinishedMessage', {name: stored.customer.name}),
      confirmLabel: t('common.discard'),
      cancelLabel: t('orders.resume'),
      isDestructive: true,
    });
  }

  async function loadInitialEntry(): Promise<InitialEntry> {
    const stored = await storage.loadEntry();
    if (stored && !(customerId && (await confirmReplacement(stored)))) {
      return {entry: stored, isRestored: true};
    }
    if (customerId) {
      await storage.deleteEntry();
      return {entry: await createEntry(customerId, repeatedOrder)};
    }
    return {entry: draft ? buildDraftEntry(draft) : rejectedWrite?.formValues};
  }

  return useQuery({
    queryKey: ['order-entry', useId()],
    queryFn: loadInitialEntry,
    staleTime: 'static',
    gcTime: 0,
  });
}
