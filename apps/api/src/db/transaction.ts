import { drizzle } from 'drizzle-orm/node-postgres';
import { retry } from 'es-toolkit';
import pg from 'pg';
import { oneFor } from '../one-for';
import type { Database } from './connection';

export interface Transaction extends Database {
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
    // Given the pool itself, Drizzle never returns a connection that dies at BEGIN.
    const client = await pool.connect();
    const result = await databaseOn(client)
      .transaction((tx) => work(Object.assign(tx, { afterCommit })))
      .finally(() => client.release());
    for (const effect of effects) effect();
    return result;
  };
  return retry(attempt, {
    retries: DEADLOCK_RETRIES,
    shouldRetry: (error) => databaseErrorOf(error)?.code === DEADLOCK_DETECTED,
  });
}
