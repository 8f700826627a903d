import { OPERATOR_PAGE_SIZE } from '@waxwing/shared/support/limits';
import { desc, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

/** What an operator sees of a user: of the table, or of an alias of it. */
export const personOf = <Users extends Record<'id' | 'publicId' | 'nickname', PgColumn>>(
  users: Users,
) => pick(users, ['id', 'publicId', 'nickname']);

export const isBefore = (number: PgColumn, before: number | undefined) =>
  before === undefined ? undefined : lt(number, before);

interface Unordered<Row> {
  orderBy: (order: SQL) => { limit: (rows: number) => PromiseLike<Row[]> };
}

/** Reads one row more than a page, to learn whether another follows. */
export async function newestPage<Row extends { number: number }>(
  number: PgColumn,
  query: Unordered<Row>,
) {
  const rows = await query.orderBy(desc(number)).limit(OPERATOR_PAGE_SIZE + 1);
  const entries = rows.slice(0, OPERATOR_PAGE_SIZE);
  return { entries, next: rows.length > entries.length ? entries.at(-1)?.number : undefined };
}
