import type { Sql, SqlStatement } from '@waxwing/client/parts';
import { wrap } from 'comlink';
import type { OpenDatabase } from './opfs-sql-worker';

/** SQLite on the origin's private file system, which only a worker may open. */
export async function opfsSql(name: string): Promise<Sql> {
  const worker = new Worker(new URL('./opfs-sql-worker.ts', import.meta.url), { type: 'module' });
  const remote = await wrap<OpenDatabase>(worker)(name);
  return {
    query: <Row>(...statement: SqlStatement) => remote.query(...statement) as Promise<Row[]>,
    batch: (statements) => remote.batch(statements),
  };
}
