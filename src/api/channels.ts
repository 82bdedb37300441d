import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Schemas} from './types';

export type Channel = Schemas['Channel'];
export type ChannelKind = Schemas['ChannelKind'];

export function useChannelList(): ListQuery<Channel> {
  const query = {company_id: useActiveCompanyId()};
  return useApiList('/channels', {query}, {entities: ['channel']});
}

/** Polls during an authorization, which ends in the browser while the app gets no live events. */
export function useChannelQuery(id: string): RecordQuery<Channel> {
  return useApiQuery(
    '/channels/{id}',
    {path: {id}},
    {entities: ['channel'], shouldPoll: ({status}) => status === 'awaiting_authorization'},
  );
}

/** Polls until the messenger awaitedKind is linked, which happens in another app. */
export function useMessengersQuery(
  awaitedKind: Schemas['MessengerKind'] | undefined,
): RecordQuery<Schemas['MessengerList']> {
  return useApiQuery(
    '/chat-links',
    {},
    {
      entities: ['chat_link', 'channel'],
      shouldPoll: ({items}) => items.some(({kind, link}) => kind === awaitedKind && !link),
    },
  );
}
