import type { Database } from '@waxwing/api/db/connection';
import { databaseUrl, prepareDatabase, runSql, siblingUrl } from '@waxwing/dev/database';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

/** A database of its own, usually migrated, on the server that DATABASE_URL names. */
export async function createThrowawayDatabase(create = prepareDatabase) {
  const name = `waxwing_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(databaseUrl(), name);
  await create(url);
  const drop = (how = '') => runSql(siblingUrl(url, 'postgres'), `DROP DATABASE ${name} ${how}`);
  // Force ends a killed server's connections, but fails on autovacuum, which a plain drop stops.
  return { url, drop: () => drop().catch(() => drop('WITH (FORCE)')) };
}

/** Every row of every table, as text to search. */
export async function dumpDatabase(db: Database) {
  const { rows } = await db.execute<{ dump: string }>(
    sql`SELECT schema_to_xml('public', true, false, '') AS dump`,
  );
  return rows.map(({ dump }) => dump).join();
}
