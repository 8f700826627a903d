import { migrate } from '@waxwing/api/db/migrate';
import { attempt } from 'es-toolkit';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { explainDatabaseFault } from './database-advice';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://waxwing:waxwing@localhost:5432/waxwing_dev';

const MIGRATIONS = fileURLToPath(new URL('../infra/migrations', import.meta.url));
const NO_SUCH_DATABASE = '3D000';

export function databaseUrl() {
  const url = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  const [malformed] = attempt(() => new pg.Client(url));
  if (malformed || !/^postgres(ql)?:\/\//.test(url)) {
    throw new SetupError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  return url;
}

/** Another database on the same server. `URL` would refuse an address that names a Unix socket. */
export const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function runSql<Row extends pg.QueryResultRow>(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createIfMissing(url: string) {
  try {
    await runSql(url, 'SELECT');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
    await runSql(
      siblingUrl(url, 'postgres'),
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(url: string) {
  await createIfMissing(url).catch((fault: unknown) => {
    throw explainDatabaseFault(url, fault);
  });
  await migrate(url, MIGRATIONS);
}

/** Tells a database from an earlier one of the same name, by the time of its first migration. */
export async function readDatabaseId(url: string) {
  const [first] = await runSql<{ id: string }>(
    url,
    "SELECT to_char(min(run_on), 'YYYYMMDD-HH24MISS-US') AS id FROM migrations",
  );
  return String(first?.id);
}
