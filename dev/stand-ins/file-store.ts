import type { TextStore } from '@waxwing/client/parts';
import { fileSql } from './file-sql';

export async function fileStore(path: string): Promise<TextStore> {
  const { query, batch } = await fileSql(path);
  await batch([['CREATE TABLE IF NOT EXISTS entries (name TEXT PRIMARY KEY, value TEXT)', []]]);
  return {
    async get(name) {
      const [row] = await query<{ value: string }>('SELECT * FROM entries WHERE name = ?', [name]);
      return row?.value ?? null;
    },
    set: (name, value) => batch([['INSERT OR REPLACE INTO entries VALUES (?, ?)', [name, value]]]),
    remove: (name) => batch([['DELETE FROM entries WHERE name = ?', [name]]]),
  };
}
