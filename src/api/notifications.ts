import {useCallback} from 'react';

import {invalidateEntities} from '../cache/queryCache';
import {useWorkspace} from '../store/contexts';
import {type ListQuery, useApiList, useApiQuery} from './queries';
import type {Schemas} from './types';

export type StoredNotification = Schemas['Notification'];

/** One more than the highest count that a badge shows. */
const UNREAD_LIMIT = 100;

export function useNotificationList(): ListQuery<StoredNotification> {
  return useApiList('/notifications', {}, {entities: ['notification']});
}

/** Returns the newest unread notifications, or undefined until they are loaded. */
export function useUnreadNotifications(): StoredNotification[] | undefined {
  const query = {unread: true, limit: UNREAD_LIMIT};
  return useApiQuery('/notifications', {query}, {entities: ['notification']}).data?.items;
}

/** Returns a function that marks a notification as read. After a failure it stays unread, and the result is undefined. */
export function useMarkAsRead(): (id: string) => Promise<StoredNotification | undefined> {
  const {api, queryClient} = useWorkspace();
  return useCallback(
    id =>
      api
        .post('/notifications/{id}/read', {path: {id}})
        .catch(() => undefined)
        .finally(() => {
          invalidateEntities(queryClient, ['notification']);
        }),
    [api, queryClient],
  );
}
