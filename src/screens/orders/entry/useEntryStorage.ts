import {useMemo} from 'react';

import {useServices, useWorkspace} from '../../../store/contexts';
import type {OrderEntry} from './orderEntry';

export interface EntryStorage {
  loadEntry(): Promise<OrderEntry | undefined>;
  saveEntry(entry: OrderEntry): Promise<unknown>;
  deleteEntry(): Promise<unknown>;
}

/** Keeps one half-entered order in SQLite under name, for the current user and organization. */
export function useEntryStorage(name: string): EntryStorage {
  const {database} = useServices();
  const {scopeKey} = useWorkspace();

  return useMemo(() => {
    const key = [scopeKey, name];
    return {
      loadEntry: async () => {
        const [row] = await database.execute<{data: string}>(
          'SELECT data FROM form_drafts WHERE scope = ? AND name = ?',
          key,
        );
        return row && JSON.parse(row.data);
      },
      saveEntry: entry =>
        database.execute('INSERT OR REPLACE INTO form_drafts VALUES (?, ?, ?)', [
          ...key,
          JSON.stringify(entry),
        ]),
      deleteEntry: () =>
        database.execute('DELETE FROM form_drafts WHERE scope = ? AND name = ?', key),
    };
  }, [database, scopeKey, name]);
}
