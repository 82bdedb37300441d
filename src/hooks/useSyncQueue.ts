import {useMemo} from 'react';
import {useStore} from 'zustand';

import type {RequestOf, RequestParts, ResponseOf, Route, WriteMethod} from '../api/types';
import type {QueuedWrite, WriteSummary} from '../cache/queuedWrite';
import type {NewWrite, WriteOutcome} from '../cache/SyncQueue';
import {useAppNavigation} from '../navigation/types';
import type {LocalFile} from '../services/types';
import {useServices, useWorkspace} from '../store/contexts';

type QueuedMutation<M extends WriteMethod, R extends Route<M>> = (
  request: RequestOf<M, R>,
  options: Pick<
    NewWrite,
    'orderingKey' | 'formValues' | 'attachment' | 'removedItem' | 'replacesId' | 'onStored'
  > & {
    summary: WriteSummary;
  },
) => Promise<WriteOutcome<ResponseOf<M, R>>>;

/** Returns a function that stores a write on the phone and sends it when there is a connection. */
export function useQueuedMutation<M extends WriteMethod, R extends Route<M>>(
  kind: QueuedWrite['kind'],
  method: M,
  route: R,
): QueuedMutation<M, R> {
  const {syncQueue, orgId} = useWorkspace();
  const navigation = useAppNavigation();
  const isFormOpen = () => navigation.isFocused();

  return async (request, options) => {
    const write = {...options, orgId, kind, method, route, request: request as RequestParts};
    return (await syncQueue.submitWrite({...write, isFormOpen})) as WriteOutcome<ResponseOf<M, R>>;
  };
}

/** Returns the active organization's pending and rejected writes of kind, or of all kinds, oldest first. */
export function useQueuedWrites<FormValues>(kind?: QueuedWrite['kind']): QueuedWrite<FormValues>[] {
  const {syncQueue, orgId} = useWorkspace();
  const {writes} = useStore(syncQueue.store.state);
  return useMemo(
    () =>
      writes.filter(
        write => write.orgId === orgId && (kind === undefined || write.kind === kind),
      ) as QueuedWrite<FormValues>[],
    [writes, orgId, kind],
  );
}

/** Returns the rejected or unsent write that a form is correcting, with its stored attachment as file. */
export function useRejectedWrite<FormValues>(
  id: string | undefined,
): (QueuedWrite<FormValues> & {file?: LocalFile}) | undefined {
  const {fileStorage} = useServices();
  const write = useQueuedWrites<FormValues>().find(candidate => candidate.id === id);
  if (!write?.attachment) {
    return write;
  }
  const {storageKey, name, contentType} = write.attachment;
  return {...write, file: {uri: fileStorage.getFileUri(storageKey), name, contentType}};
}
