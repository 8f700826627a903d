import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

/** Processes that start together take turns under an advisory lock. */
export async function migrate(databaseUrl: string, dir: string) {
  await runner({
    databaseUrl,
    dir,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: noop,
  });
}
