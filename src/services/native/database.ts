import {open} from 'react-native-nitro-sqlite';

import type {Database, SqlValue} from '../types';

export function openDatabase(): Database {
  const connection = open({name: 'hornero.sqlite'});

  return {
    async execute<Row>(sql: string, params?: SqlValue[]) {
      return (await connection.executeAsync(sql, params)).rows._array as Row[];
    },

    async executeBatch(statements) {
      if (statements.length > 0) {
        await connection.executeBatchAsync(
          statements.map(({sql, params}) => ({query: sql, params})),
        );
      }
    },
  };
}
