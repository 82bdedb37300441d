import type {QueuedWrite} from '../../cache/queuedWrite';
import {useQueuedWrites} from '../../hooks/useSyncQueue';

/** Returns the queued movements or, with registerId, every queued write that posts to that register. */
export function useQueuedMovements(registerId: string | undefined): QueuedWrite[] {
  return useQueuedWrites().filter(write =>
    registerId ? write.orderingKey === registerId : write.kind === 'cash_movement',
  );
}
