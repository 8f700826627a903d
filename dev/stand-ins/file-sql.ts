import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Sql } from '@waxwing/client/parts';
import { sqlite } from './memory-sql';
import { strictSql } from './strict-sql';

/** Works in memory and saves the whole file after each batch, so it suits only small databases. */
export async function fileSql(path: string): Promise<Sql> {
  const { capi, oo1 } = await sqlite();
  const nameInMemory = randomUUID();
  if (existsSync(path))
    capi.sqlite3_js_posix_create_file(nameInMemory, new Uint8Array(readFileSync(path)));
  const database = new oo1.DB(nameInMemory);
  const { query, batch } = strictSql(database);
  return {
    query,
    async batch(statements) {
      await batch(statements);
      writeFileSync(`${path}.new`, capi.sqlite3_js_db_export(database));
      renameSync(`${path}.new`, path);
    },
  };
}
