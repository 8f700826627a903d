import type { Database } from '@waxwing/api/db/connection';
import { databaseUrl, prepareDatabase, runSql, siblingUrl } from '@waxwing/dev/database';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

/** A migrated database of its own, on the server that DATABASE_URL names. */
export async function createThrowawayDatabase() {
  const name = `waxwing_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(databaseUrl(), name);
  await prepareDatabase(url);
  const drop = () => runSql(siblingUrl(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
  return { url, drop };
}

/** Every row of every table, as text to search. */
export async function dumpDatabase(db: Database) {
  const { rows } = await db.execute<{ dump: string }>(
    sql`SELECT schema_to_xml('public', true, false, '') AS dump`,
  );
  return rows.map(({ dump }) => dump).join();
}
