import { OPERATOR_PAGE_SIZE } from '@waxwing/shared/support/limits';
import { desc, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { pageOf } from '../db/page';

/** What an operator sees of a user: of the table, or of an alias of it. */
export const personOf = <Users extends Record<'id' | 'publicId' | 'nickname', PgColumn>>(
  users: Users,
) => pick(users, ['id', 'publicId', 'nickname']);

export const isBefore = (number: PgColumn, before: number | undefined) =>
  before === undefined ? undefined : lt(number, before);

interface Unordered<Row> {
  orderBy: (order: SQL) => { limit: (rows: number) => PromiseLike<Row[]> };
}

export async function newestPage<Row extends { number: number }>(
  number: PgColumn,
  query: Unordered<Row>,
) {
  const rows = await query.orderBy(desc(number)).limit(OPERATOR_PAGE_SIZE + 1);
  return pageOf(rows, OPERATOR_PAGE_SIZE, (row) => row.number);
}
