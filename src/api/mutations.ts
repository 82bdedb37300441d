import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {useDialogs} from '../components/dialogs/useDialogs';
import {useRuntime, useWorkspace} from '../store/contexts';
import {ApiError} from './errors';
import type {RequestOf, RequestParts, ResponseOf, Route, WriteMethod} from './types';

type Mutation<M extends WriteMethod, R extends Route<M>> = (
  request: RequestOf<M, R>,
) => Promise<ResponseOf<M, R>>;

interface MutationOptions {
  /** The body holds a password or a credential, which must never be written to SQLite. */
  hasSecret?: boolean;
}

/**
 * Returns a function that sends a write now. It is refused offline, and refreshes every open query.
 *
 * When the outcome is unknown, the same request is sent again with the same idempotency key: at
 * once if the user agrees, and otherwise by the sync queue.
 */
export function useApiMutation<M extends WriteMethod, R extends Route<M>>(
  method: M,
  route: R,
  {hasSecret = false}: MutationOptions = {},
): Mutation<M, R> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {connection} = useRuntime();
  const {api, orgId, queryClient, syncQueue} = useWorkspace();

  function confirmRetry(): Promise<boolean> {
    return dialogs.confirm({
      title: t('sync.unknownOutcomeTitle'),
      message: t('sync.unknownOutcomeMessage'),
      confirmLabel: t('common.retry'),
      cancelLabel: t('sync.retryLater'),
    });
  }

  function sendWrite(request: RequestParts): Promise<unknown> {
    return hasSecret
      ? api.withIdempotencyKey(generateUuid()).send(method, route, request)
      : syncQueue.sendOnlineWrite({orgId, method, route, request}, confirmRetry);
  }

  return async request => {
    if (!connection.getState().isOnline) {
      throw new ApiError(0, {code: 'connection_required'});
    }
    await syncQueue.resolveUnconfirmedWrites(route);
    try {
      return (await sendWrite(request as RequestParts)) as ResponseOf<M, R>;
    } finally {
      queryClient.invalidateQueries();
    }
  };
}
