import loadSqlite from '@sqlite.org/sqlite-wasm';
import type { Sql } from '@waxwing/client/parts';
import { once } from 'es-toolkit';
import { strictSql } from './strict-sql';

export const sqlite = once(() => loadSqlite());

export async function memorySql(): Promise<Sql> {
  const { oo1 } = await sqlite();
  return strictSql(new oo1.DB(':memory:'));
}
