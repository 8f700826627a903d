import type { QueryResultRow } from 'pg';
import type { Transaction } from './transaction';

/**
 * A statement that every commit of envelopes runs, so that building and planning it each time would
 * cost more than its work. A call sends it at once, and calls run in the order made.
 */
export const prepared =
  <Row extends QueryResultRow>(name: string, text: string) =>
  async (tx: Transaction, list: readonly unknown[]) =>
    (await tx.client.query<Row>({ name, text, values: [JSON.stringify(list)] })).rows;
