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
  const database = new pool.OpfsSAHPoolDb('/waxwing.db');
  // As the file's only user, it need not check the file before each query.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  return proxy(strictSql(database));
}

export type OpenDatabase = typeof openDatabase;

expose(openDatabase);
