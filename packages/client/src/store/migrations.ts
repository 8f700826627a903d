import type { Sql, SqlStatement } from '../parts';

/** A database of format N has had the first N steps. A released step never changes. */
const STEPS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE records (
      shelf TEXT NOT NULL, key TEXT NOT NULL, rank INTEGER NOT NULL, sealed TEXT NOT NULL,
      PRIMARY KEY (shelf, key))`,
    'CREATE INDEX records_in_order ON records (shelf, rank, key)',
    `CREATE TABLE snapshot (
      position INTEGER PRIMARY KEY, section INTEGER NOT NULL,
      shelf TEXT NOT NULL, key TEXT NOT NULL, rank INTEGER NOT NULL, sealed TEXT NOT NULL)`,
  ],
];

export const STORE_FORMAT = STEPS.length;

export async function migrate(sql: Sql) {
  await sql.batch([['CREATE TABLE IF NOT EXISTS migrations (step INTEGER PRIMARY KEY)', []]]);
  const done = (await sql.query('SELECT step FROM migrations', [])).length;
  if (done > STEPS.length) throw new Error('A newer Waxwing wrote this database.');
  for (const [step, statements] of STEPS.entries()) {
    if (step < done) continue;
    await sql.batch([
      ...statements.map((statement): SqlStatement => [statement, []]),
      ['INSERT INTO migrations VALUES (?)', [step + 1]],
    ]);
  }
}
