import { is, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { startRelay } from './setup';

const { server } = await startRelay();

test("Drizzle's tables have exactly the writable columns that the migrations make", async () => {
  const modules = import.meta.glob('../../../apps/api/src/db/schema/*.ts', { eager: true });
  const declared = Object.values(modules)
    .flatMap(Object.values)
    .filter((exported) => is(exported, PgTable))
    .map(getTableConfig)
    .flatMap((table) =>
      table.columns
        .filter(({ generated }) => !generated)
        .map(({ name, notNull }) => `${table.name}.${name}${notNull ? '' : '?'}`),
    );

  const { rows } = await server.db.execute(sql`
    SELECT table_name || '.' || column_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS name
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'migrations'
      AND is_generated = 'NEVER'`);

  expect(declared.sort()).toEqual(rows.map(({ name }) => name).sort());
});

test('every foreign key has an index, so that no deletion scans a table', async () => {
  const { rows } = await server.db.execute(sql`
    SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
      SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    )`);
  expect(rows).toEqual([]);
});
