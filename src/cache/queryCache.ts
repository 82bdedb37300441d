import {type Query, QueryClient} from '@tanstack/react-query';

import {isRejection} from '../api/errors';
import type {Entity} from '../api/types';
import type {Database} from '../services/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {entities?: Entity[]; isPersisted?: boolean};
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Offline, a query fails at once and its screen shows the cached data with its age.
    defaultOptions: {queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false}},
  });
}

/** Fetches again the open queries that show one of entities. */
export async function invalidateEntities(
  queryClient: QueryClient,
  entities: Entity[],
): Promise<void> {
  const predicate = (query: Query) =>
    query.meta?.entities?.some(entity => entities.includes(entity)) ?? false;
  // Invalidation does not restart a first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({predicate, fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined);

  await queryClient.invalidateQueries({predicate});
  await queryClient.invalidateQueries({predicate: query => loadingQueries.includes(query)});
}

/** Keeps each persisted query in one SQLite row, with no expiry. Returns the function that stops. */
export function persistQueries(
  queryClient: QueryClient,
  database: Database,
  scopeKey: string,
): () => void {
  async function restoreQuery(query: Query) {
    const [row] = await database.execute<{data: string; updated_at: number}>(
      'SELECT data, updated_at FROM cached_queries WHERE scope = ? AND query_hash = ?',
      [scopeKey, query.queryHash],
    );
    if (row && query.state.data === undefined) {
      query.setState({
        data: JSON.parse(row.data),
        dataUpdatedAt: row.updated_at,
        status: query.state.error ? 'error' : 'success',
      });
    }
  }

  function storeQuery({queryHash, state}: Query) {
    return database.execute('INSERT OR REPLACE INTO cached_queries VALUES (?, ?, ?, ?)', [
      scopeKey,
      queryHash,
      JSON.stringify(state.data),
      state.dataUpdatedAt,
    ]);
  }

  function deleteQuery({queryHash}: Query) {
    return database.execute('DELETE FROM cached_queries WHERE scope = ? AND query_hash = ?', [
      scopeKey,
      queryHash,
    ]);
  }

  return queryClient.getQueryCache().subscribe(event => {
    if (!event.query.meta?.isPersisted) {
      return;
    }
    if (event.type === 'observerAdded' && event.query.state.data === undefined) {
      restoreQuery(event.query);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      storeQuery(event.query);
    } else if (event.type === 'updated' && isRejection(event.query.state.error)) {
      deleteQuery(event.query);
    }
  });
}
