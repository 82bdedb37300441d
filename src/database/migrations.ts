import type {Database} from '../services/types';

/** Entry n takes the schema from version n to n + 1. A released entry is never edited. */
const migrations: string[][] = [
  [
    `CREATE TABLE queued_writes (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      user_id TEXT NOT NULL,
      data TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE form_drafts (
      scope TEXT NOT NULL,
      name TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (scope, name)
    ) STRICT`,
    `CREATE TABLE cached_queries (
      scope TEXT NOT NULL,
      query_hash TEXT NOT NULL,
      data TEXT NOT NULL,
      updated_at REAL NOT NULL,
      PRIMARY KEY (scope, query_hash)
    ) STRICT`,
    `CREATE TABLE reference_records (
      scope TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      company_id TEXT NOT NULL,
      group_key TEXT,
      search_text TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (scope, kind, id)
    ) STRICT`,
    `CREATE INDEX reference_records_by_name
      ON reference_records (scope, kind, search_text, company_id, group_key)`,
    `CREATE TABLE reference_tokens (
      scope TEXT NOT NULL,
      kind TEXT NOT NULL,
      token REAL NOT NULL,
      PRIMARY KEY (scope, kind)
    ) STRICT`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{user_version: currentVersion}] = await database.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  for (let version = currentVersion; version < migrations.length; version++) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map(sql => ({sql})));
  }
}
