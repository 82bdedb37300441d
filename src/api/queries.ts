import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useWorkspace} from '../store/contexts';
import type {Entity, ItemOf, Page, RequestOf, RequestParts, ResponseOf, Route} from './types';

export type RecordQuery<Data> = UseQueryResult<Data>;

/** A cursor-paged list whose data is the rows of every loaded page. */
export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface QueryOptions<Data> {
  /** The query is fetched again when a live event names one of these. */
  entities: Entity[];
  isEnabled?: boolean;
  /** The query is polled while this returns true. */
  shouldPoll?(data: Data): boolean;
}

const POLL_INTERVAL_MS = 1000;

/** Reads a GET route. The last response is kept in SQLite and shown while offline. */
export function useApiQuery<R extends Route<'get'>>(
  route: R,
  request: RequestOf<'get', R>,
  {entities, isEnabled, shouldPoll}: QueryOptions<ResponseOf<'get', R>>,
): RecordQuery<ResponseOf<'get', R>> {
  const {api} = useWorkspace();

  return useQuery({
    queryKey: [route, request],
    queryFn: () => api.get(route, request),
    enabled: isEnabled,
    refetchInterval: ({state}) =>
      state.data && shouldPoll?.(state.data) ? POLL_INTERVAL_MS : false,
    meta: {entities, isPersisted: true},
  });
}

/** useApiQuery for a list route. Search results are not kept in SQLite. */
export function useApiList<R extends Route<'get'>>(
  route: R,
  request: RequestOf<'get', R>,
  {entities, isEnabled, shouldPoll}: QueryOptions<ItemOf<R>[]>,
): ListQuery<ItemOf<R>> {
  const {api} = useWorkspace();
  const {path, query = {}} = request as RequestParts;

  return useInfiniteQuery({
    queryKey: [route, request, 'pages'],
    queryFn: ({pageParam: cursor}) =>
      api.send<Page<ItemOf<R>>>('get', route, {path, query: {...query, cursor}}),
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
    select: flattenPages,
    enabled: isEnabled,
    refetchInterval: ({state}) =>
      state.data && shouldPoll?.(flattenPages(state.data)) ? POLL_INTERVAL_MS : false,
    meta: {entities, isPersisted: !('search' in query && query.search)},
  });
}

export function flattenPages<Item>(data: InfiniteData<{items: Item[]}>): Item[] {
  return data.pages.flatMap(page => page.items);
}
