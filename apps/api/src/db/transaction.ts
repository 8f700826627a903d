import { retry } from 'es-toolkit';
import pg from 'pg';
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

/** Runs `work` again if PostgreSQL picks it to break a deadlock. */
export function transact<Result>(db: Database, work: (tx: Transaction) => Promise<Result>) {
  const attempt = async () => {
    const effects: (() => void)[] = [];
    const afterCommit = (effect: () => void) => void effects.push(effect);
    const result = await db.transaction((tx) => work(Object.assign(tx, { afterCommit })));
    for (const effect of effects) effect();
    return result;
  };
  return retry(attempt, {
    retries: DEADLOCK_RETRIES,
    shouldRetry: (error) => databaseErrorOf(error)?.code === DEADLOCK_DETECTED,
  });
}
