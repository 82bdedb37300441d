import type {Database} from '../services/types';

const cacheTables = ['cached_queries', 'reference_records', 'reference_tokens'];

/** Returns the key under which one user's data of one organization is cached. */
export function buildScopeKey(userId: string, orgId: string): string {
  return `${userId}:${orgId}`;
}

/** Erases the cached server data of scopeKey, or of every scope. Queued writes and drafts stay. */
export function eraseCachedData(database: Database, scopeKey: string | null = null): Promise<void> {
  return database.executeBatch(
    cacheTables.map(table => ({
      sql: `DELETE FROM ${table} WHERE scope = coalesce(?, scope)`,
      params: [scopeKey],
    })),
  );
}
