import { drizzle } from 'drizzle-orm/node-postgres';
import { noop, retry } from 'es-toolkit';
import pg from 'pg';
import { oneFor } from '../one-for';
import type { Database } from './connection';

export interface Transaction extends Database {
  client: pg.PoolClient;
  /** For a write that is already sent, and need not be waited for. The commit fails if it does. */
  sendAhead: (write: Promise<unknown>) => void;
  /** For effects outside the database, which must not happen if it rolls back. */
  afterCommit: (effect: () => void) => void;
}

const DEADLOCK_DETECTED = '40P01';
const DEADLOCK_RETRIES = 3;

/** Drizzle wraps the driver's error, whose code and constraint say what went wrong. */
export const databaseErrorOf = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError ? error.cause : undefined;

const databaseOn = oneFor((client: pg.PoolClient) => drizzle(client));

/** Runs `work` again if PostgreSQL picks it to break a deadlock. */
export function transact<Result>(pool: pg.Pool, work: (tx: Transaction) => Promise<Result>) {
  const attempt = async () => {
    const effects: (() => void)[] = [];
    const afterCommit = (effect: () => void) => void effects.push(effect);
    const writes: Promise<unknown>[] = [];
    function sendAhead(write: Promise<unknown>) {
      write.catch(noop);
      writes.push(write);
    }
    // Given the pool itself, Drizzle never returns a connection that dies at BEGIN.
    const client = await pool.connect();
    const result = await databaseOn(client)
      .transaction((tx) => work(Object.assign(tx, { client, sendAhead, afterCommit })))
      .finally(() => client.release())
      // After a failed write, COMMIT rolls back without complaint, and other errors only follow from it.
      .finally(() => Promise.all(writes));
    for (const effect of effects) effect();
    return result;
  };
  return retry(attempt, {
    retries: DEADLOCK_RETRIES,
    shouldRetry: (error) => databaseErrorOf(error)?.code === DEADLOCK_DETECTED,
  });
}
