import { migrate } from '@waxwing/api/db/migrate';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://waxwing:waxwing@localhost:5432/waxwing_dev';

const MIGRATIONS = fileURLToPath(new URL('../infra/migrations', import.meta.url));
const NO_SUCH_DATABASE = '3D000';

export const databaseUrl = () => process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Another database on the same server. `URL` would refuse an address that names a Unix socket. */
export const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function runSql(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(url: string) {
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
  await migrate(url, MIGRATIONS);
}
