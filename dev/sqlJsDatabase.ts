import type {Database as SqlJsConnection} from 'sql.js';

import type {Database, SqlValue} from '../src/services/types';

/** SQLite compiled to WebAssembly, for the preview and the tests. saveChanges runs after each write. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  saveChanges?: () => Promise<void>,
): Database {
  return {
    async execute<Row>(sql: string, params?: SqlValue[]) {
      const [result] = connection.exec(sql, params);
      if (!sql.startsWith('SELECT')) {
        await saveChanges?.();
      }
      return (result?.values ?? []).map(
        values =>
          Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },

    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(({sql, params}) => connection.run(sql, params));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await saveChanges?.();
    },
  };
}
