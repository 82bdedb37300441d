import {open} from 'react-native-nitro-sqlite';

import type {Database, SqlValue} from '../types';

export function openDatabase(): Database {
  const connection = open({name: 'hornero.sqlite'});

  return {
    // transaction() waits its turn. A bare executeAsync could run inside a batch and be rolled back with it.
    execute: <Row>(sql: string, params?: SqlValue[]) =>
      connection.transaction(async transaction => {
        const result = await transaction.executeAsync(sql, params);
        return result.rows._array as Row[];
      }),

    async executeBatch(statements) {
      if (statements.length > 0) {
        await connection.executeBatchAsync(
          statements.map(({sql, params}) => ({query: sql, params})),
        );
      }
    },
  };
}
