import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { retry } from 'es-toolkit';
import { strictSql } from '../../stand-ins/strict-sql';

/** After a reload, the last page's worker holds the files for a moment longer. */
const WAIT_FOR_FILES = { retries: 50, delay: 100 };

async function openDatabase(name: string) {
  const sqlite = await loadSqlite();
  const options = {
    directory: encodeURIComponent(name),
    forceReinitIfPreviouslyFailed: true,
    preserveOnInitFailure: true,
    verbosity: 0,
  };
  const pool = await retry(() => sqlite.installOpfsSAHPoolVfs(options), WAIT_FOR_FILES);
  return proxy(strictSql(new pool.OpfsSAHPoolDb('/waxwing.db')));
}

export type OpenDatabase = typeof openDatabase;

expose(openDatabase);
