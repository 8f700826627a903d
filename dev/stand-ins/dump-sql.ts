import type { Sql } from '@waxwing/client/parts';

/** Every row of every table, as one text that a test can search. */
export async function dumpSql(sql: Sql): Promise<string> {
  const tables = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const contents = tables.map(async ({ name }) => ({
    name,
    rows: await sql.query(`SELECT * FROM "${name}"`, []),
  }));
  return JSON.stringify(await Promise.all(contents));
}
