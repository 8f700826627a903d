import { DrizzleQueryError } from 'drizzle-orm';
import type { QueryResultRow } from 'pg';
import type { Transaction } from './transaction';

/**
 * A statement that every commit of envelopes runs, so that building and planning it each time would
 * cost more than its work. Its first parameter is a list, as JSON. Calls run in the order made.
 */
export const prepared =
  <Row extends QueryResultRow>(name: string, text: string) =>
  async ({ client }: Transaction, list: readonly unknown[], ...more: string[]) => {
    // Statements that follow in this turn share the write, and PostgreSQL wakes once.
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    try {
      return (await client.query<Row>({ name, text, values: [JSON.stringify(list), ...more] }))
        .rows;
    } catch (cause) {
      // As every other query fails, so that the log names it.
      throw new DrizzleQueryError(text, [], cause as Error);
    }
  };
