import type {ApiClient} from '../api/client';
import type {Entity, Page, Permission} from '../api/types';
import type {Database, SqlStatement} from '../services/types';
import {normalizeSearchText} from '../utils/text';

const SYNC_PAGE_SIZE = 200;

/** A list that forms need offline, copied whole to SQLite. */
export interface ReferenceSource<Item = unknown> {
  kind: string;
  /** The list is synchronized for users who have any of these. */
  permissions: Permission[];
  /** A live event about one of these synchronizes the list. */
  entities: Entity[];
  /** True when the route takes changed_since. Otherwise each synchronization replaces the list. */
  isIncremental: boolean;
  fetchPage(
    api: ApiClient,
    query: {cursor: string; limit: number; changed_since?: number},
  ): Promise<Page<Item>>;
  describeItem(item: Item): {
    id: string;
    companyId: string;
    /** What searches match. It also orders the list. */
    searchText: string;
    groupKey?: string;
    /** An archived record is removed from the phone. */
    isArchived?: boolean;
  };
}

export interface ReferenceFilter {
  companyId?: string;
  groupKey?: string;
  search?: string;
}

/** The reference data of one user in one organization. */
export class ReferenceStore {
  private readonly lastSyncByKind = new Map<string, Promise<unknown>>();
  private generation = 0;

  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly scopeKey: string,
  ) {}

  /** Keeps the synchronizations in progress from writing data that is about to be erased. */
  discardPendingSyncs(): void {
    this.generation++;
  }

  /** Brings source up to date, after any synchronization of it that is in progress. */
  syncSource(source: ReferenceSource): Promise<void> {
    const {generation} = this;
    const previous = this.lastSyncByKind.get(source.kind) ?? Promise.resolve();
    const sync = previous.then(() => this.fetchChanges(source, generation));
    this.lastSyncByKind.set(source.kind, Promise.allSettled([sync]));
    return sync;
  }

  /** Synchronizes source unless the phone has a copy, so that a missing copy is never shown as an empty list. */
  async ensureCopy(source: ReferenceSource): Promise<void> {
    if ((await this.loadToken(source)) !== undefined) {
      return;
    }
    await this.lastSyncByKind.get(source.kind);
    if ((await this.loadToken(source)) === undefined) {
      await this.syncSource(source);
    }
  }

  async listItems<Item>(
    source: ReferenceSource<Item>,
    {companyId, groupKey, search = ''}: ReferenceFilter,
    {offset, limit}: {offset: number; limit: number},
  ): Promise<Item[]> {
    const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
    const rows = await this.database.execute<{data: string}>(
      `SELECT data FROM reference_records
       WHERE scope = ? AND kind = ? AND company_id = coalesce(?, company_id)
         AND group_key IS coalesce(?, group_key) ${' AND instr(search_text, ?)'.repeat(words.length)}
       ORDER BY search_text LIMIT ? OFFSET ?`,
      [this.scopeKey, source.kind, companyId ?? null, groupKey ?? null, ...words, limit, offset],
    );
    return rows.map(row => JSON.parse(row.data));
  }

  /** Returns the items among ids that the phone has, in no particular order. */
  async findItems<Item>(source: ReferenceSource<Item>, ids: string[]): Promise<Item[]> {
    const rows = await this.database.execute<{data: string}>(
      `SELECT data FROM reference_records
       WHERE scope = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))`,
      [this.scopeKey, source.kind, JSON.stringify(ids)],
    );
    return rows.map(row => JSON.parse(row.data));
  }

  async deleteItem(kind: string, id: string): Promise<void> {
    await this.database.executeBatch([this.buildDeleteStatement(kind, id)]);
  }

  /** Returns the token of the last synchronization: 0 for a source that is not incremental. */
  private async loadToken(source: ReferenceSource): Promise<number | undefined> {
    const [stored] = await this.database.execute<{token: number}>(
      'SELECT token FROM reference_tokens WHERE scope = ? AND kind = ?',
      [this.scopeKey, source.kind],
    );
    return stored?.token;
  }

  private async fetchChanges(source: ReferenceSource, generation: number): Promise<void> {
    const key = [this.scopeKey, source.kind];
    const token = source.isIncremental ? (await this.api.get('/sync-token', {})).token : 0;
    const storedToken = await this.loadToken(source);
    // A stored token ahead of the server's means that its database was restored.
    const changedSince = storedToken && storedToken <= token ? storedToken : undefined;

    const statements: SqlStatement[] = [
      {sql: 'INSERT OR REPLACE INTO reference_tokens VALUES (?, ?, ?)', params: [...key, token]},
    ];
    if (changedSince === undefined) {
      statements.push({
        sql: 'DELETE FROM reference_records WHERE scope = ? AND kind = ?',
        params: key,
      });
    }

    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<unknown> = await source.fetchPage(this.api, {
        cursor,
        limit: SYNC_PAGE_SIZE,
        changed_since: changedSince,
      });
      statements.push(...page.items.map(item => this.buildItemStatement(source, item)));
      cursor = page.next_cursor;
    }
    if (generation === this.generation) {
      await this.database.executeBatch(statements);
    }
  }

  private buildDeleteStatement(kind: string, id: string): SqlStatement {
    return {
      sql: 'DELETE FROM reference_records WHERE scope = ? AND kind = ? AND id = ?',
      params: [this.scopeKey, kind, id],
    };
  }

  private buildItemStatement(source: ReferenceSource, item: unknown): SqlStatement {
    const {id, companyId, groupKey = null, searchText, isArchived} = source.describeItem(item);
    const key = [this.scopeKey, source.kind, id];
    if (isArchived) {
      return this.buildDeleteStatement(source.kind, id);
    }
    return {
      sql: 'INSERT OR REPLACE INTO reference_records VALUES (?, ?, ?, ?, ?, ?, ?)',
      params: [...key, companyId, groupKey, normalizeSearchText(searchText), JSON.stringify(item)],
    };
  }
}
