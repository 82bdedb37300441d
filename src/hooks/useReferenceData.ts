import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';

import {flattenPages, type ListQuery, type RecordQuery} from '../api/queries';
import type {ReferenceFilter, ReferenceSource} from '../cache/ReferenceStore';
import {useWorkspace} from '../store/contexts';
import type {Workspace} from '../store/Workspace';
import {hasPermission, useHasPermission, useMembership} from './useSession';

const PAGE_SIZE = 50;

/** A synchronization is a query, so that writes, live events and reconnection all trigger it. */
function buildSyncQuery(workspace: Workspace, source: ReferenceSource): UseQueryOptions<null> {
  return {
    queryKey: ['reference-sync', source.kind],
    queryFn: async () => {
      await workspace.referenceStore.syncSource(source);
      const queryKey = ['reference', source.kind];
      await workspace.queryClient.cancelQueries({queryKey});
      await workspace.queryClient.invalidateQueries({queryKey});
      return null;
    },
    meta: {entities: source.entities},
    notifyOnChangeProps: [],
  };
}

/** Keeps on the phone each of sources that the user may read. */
export function useReferenceSync(sources: ReferenceSource[]): void {
  const workspace = useWorkspace();
  const membership = useMembership();
  useQueries({
    queries: sources
      .filter(source => hasPermission(membership, ...source.permissions))
      .map(source => buildSyncQuery(workspace, source)),
  });
}

/** Lists and searches reference data from SQLite, and brings it up to date in the background. */
export function useReferenceList<Item>(
  source: ReferenceSource<Item>,
  filter: ReferenceFilter,
): ListQuery<Item> {
  const {referenceStore} = useWorkspace();
  const canRead = useHasPermission(...source.permissions);
  useReferenceSync([source]);

  return useInfiniteQuery({
    queryKey: ['reference', source.kind, 'list', filter],
    queryFn: async ({pageParam: offset}) => {
      if (canRead) {
        await referenceStore.ensureCopy(source);
      }
      return {items: await referenceStore.listItems(source, filter, {offset, limit: PAGE_SIZE})};
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.items.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Reads reference items by id from SQLite. */
export function useReferenceItems<Item>(
  source: ReferenceSource<Item>,
  ids: string[],
): RecordQuery<Item[]> {
  const {referenceStore} = useWorkspace();
  return useQuery({
    queryKey: ['reference', source.kind, 'items', ids],
    queryFn: () => referenceStore.findItems(source, ids),
  });
}
