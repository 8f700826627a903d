import { Mutex } from 'async-mutex';
import type { ClientParts, Sql } from '../parts';
import { migrate } from './migrations';
import { StorageError } from './records';
import { DROP_SNAPSHOT, PortableRecords } from './snapshot';
import { Transaction } from './transaction';
import { Watchers } from './watchers';

/** The local database, which is the truth about everything that the app shows. */
export class Store extends PortableRecords {
  private readonly writer = new Mutex();
  private readonly watchers = new Watchers();
  private closed = false;

  /**
   * Runs `work` alone and saves all of its changes or none, so sending and receiving never
   * overwrite each other. It must not wait for the network, nor for another write.
   * Watchers hear of writes `inBulk` together, every few seconds or at `endBulk`.
   */
  async write<Result>(
    work: (tx: Transaction) => Promise<Result> | Result,
    { inBulk = false } = {},
  ) {
    const tx = new Transaction(this);
    const { result, changes } = await this.writer.runExclusive(async () => {
      if (this.closed) throw new StorageError('The local database is closed.');
      const result = await work(tx);
      const changes = await tx.finish();
      if (changes.length > 0) await this.save(changes);
      return { result, changes };
    });
    for (const effect of tx.effects) effect();
    const shelfNames = changes.map(({ shelf }) => shelf.name);
    if (inBulk) this.watchers.tellLater(shelfNames);
    else this.watchers.tell(shelfNames);
    return result;
  }

  endBulk() {
    this.watchers.tellAll();
  }

  /** Calls back after each write with the shelves that it changed. Returns the way to stop. */
  watch(listener: (shelfNames: string[]) => void) {
    return this.watchers.add(listener);
  }

  /** Lets the writes that have begun finish, and refuses any other. */
  async close() {
    await this.writer.runExclusive(() => (this.closed = true));
    this.endBulk();
  }
}

export async function openStore(
  { sql, primitives }: Pick<ClientParts, 'sql' | 'primitives'>,
  key: Uint8Array,
) {
  // Or a spent ratchet key and a wiped message would stay in the file's free pages.
  await sql.query('PRAGMA secure_delete = ON', []);
  await migrate(sql);
  return new Store(sql, primitives, key);
}

/** Deletes every record. It needs no key, so it also clears what can no longer be opened. */
export async function eraseStore(sql: Sql) {
  await migrate(sql);
  await sql.batch([['DELETE FROM records', []], DROP_SNAPSHOT]);
}
