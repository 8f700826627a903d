import { concatBytes, NONCE_BYTES } from '@waxwing/crypto/encoding';
import type { Primitives } from '@waxwing/crypto/primitives';
import { fromBase64, fromUtf8, toBase64, toUtf8 } from '@waxwing/shared/bytes';
import { chunk } from 'es-toolkit';
import type { Sql, SqlStatement, SqlValue } from '../parts';
import { placeOf, Reader, type Place, type Range, type Shelf } from './shelf';

/** Old Androids bind at most 999 parameters, and a row takes four. */
const ROWS_PER_STATEMENT = 240;

const SEAL_VERSION = Uint8Array.of(1);

/** The database failed, as opposed to the work that was using it. Trying later may succeed. */
export class StorageError extends Error {}

const failAsStorage = (cause: unknown) => {
  throw new StorageError('The local database failed.', { cause });
};

export interface Row {
  key: string;
  sealed: string;
}

export interface PlacedRecord extends Required<Place> {
  shelf: string;
  value: unknown;
}

function bound(operator: '<' | '>', place?: Place): SqlStatement {
  if (!place) return ['', []];
  const { rank, key } = place;
  if (key === undefined) return [`AND rank ${operator} ?`, [rank]];
  return [
    `AND rank ${operator}= ? AND (rank ${operator} ? OR key ${operator} ?)`,
    [rank, rank, key],
  ];
}

/** Shelves as SQL. Each record is sealed to its own shelf and key, so rows cannot be swapped. */
export class Records extends Reader {
  constructor(
    private readonly sql: Sql,
    private readonly primitives: Primitives,
    private readonly key: Uint8Array,
  ) {
    super();
  }

  async getMany<Value>(shelf: Shelf<Value>, keys: readonly string[]) {
    const found = new Map<string, Value>();
    for (const some of chunk(keys, ROWS_PER_STATEMENT)) {
      const values = await this.select(shelf, `AND key IN (${some.map(() => '?').join()})`, some);
      for (const value of values) found.set(shelf.keyOf(value), value);
    }
    return found;
  }

  list<Value>(shelf: Shelf<Value>, { after, before, descending, limit = -1 }: Range = {}) {
    const [above, low] = bound('>', after);
    const [below, high] = bound('<', before);
    const order = descending ? 'rank DESC, key DESC' : 'rank, key';
    return this.select(shelf, `${above} ${below} ORDER BY ${order} LIMIT ?`, [
      ...low,
      ...high,
      limit,
    ]);
  }

  async count({ name }: Shelf<unknown>) {
    const [row] = await this.query<{ count: number }>(
      'SELECT count(*) AS count FROM records WHERE shelf = ?',
      [name],
    );
    return row?.count ?? 0;
  }

  /** What follows `family/` in the name of each shelf that holds anything. */
  async shelvesOf(family: string) {
    const rows = await this.query<{ shelf: string }>(
      'SELECT DISTINCT shelf FROM records WHERE shelf > ? AND shelf < ?',
      [`${family}/`, `${family}/~`],
    );
    return rows.map(({ shelf }) => shelf.slice(family.length + 1));
  }

  protected async save(changes: readonly ShelfChanges[]) {
    const statements = await Promise.all(changes.map((change) => this.statementsFor(change)));
    await this.batch(statements.flat());
  }

  private async statementsFor({ shelf, clearedUpTo, put, deleted }: ShelfChanges) {
    const statements: SqlStatement[] = [];
    if (clearedUpTo !== undefined) {
      statements.push([
        'DELETE FROM records WHERE shelf = ? AND rank <= ?',
        [shelf.name, clearedUpTo],
      ]);
    }
    for (const key of deleted) {
      statements.push(['DELETE FROM records WHERE shelf = ? AND key = ?', [shelf.name, key]]);
    }
    const placed = put.map((value) => ({ shelf: shelf.name, ...placeOf(shelf, value), value }));
    return [...statements, ...(await this.insertsFor(placed))];
  }

  protected async insertsFor(records: readonly PlacedRecord[]) {
    const statements: SqlStatement[] = [];
    for (const some of chunk(records, ROWS_PER_STATEMENT)) {
      // Drawn together, because the call costs far more than its bytes.
      const nonces = this.primitives.randomBytes(some.length * NONCE_BYTES);
      const nonceAt = (index: number) =>
        nonces.subarray(index * NONCE_BYTES, (index + 1) * NONCE_BYTES);
      const rows = await Promise.all(
        some.map((record, index) => this.seal(record, nonceAt(index))),
      );
      const slots = rows.map(() => '(?, ?, ?, ?)').join();
      statements.push([`INSERT OR REPLACE INTO records VALUES ${slots}`, rows.flat()]);
    }
    return statements;
  }

  protected batch(statements: readonly SqlStatement[]) {
    return this.sql.batch(statements).catch(failAsStorage);
  }

  protected query<Found>(...statement: SqlStatement) {
    return this.sql.query<Found>(...statement).catch(failAsStorage);
  }

  private async select<Value>(
    shelf: Shelf<Value>,
    clause: string,
    parameters: readonly SqlValue[],
  ): Promise<Value[]> {
    const rows = await this.query<Row>(
      `SELECT key, sealed FROM records WHERE shelf = ? ${clause}`,
      [shelf.name, ...parameters],
    );
    return Promise.all(rows.map((row) => this.valueIn(shelf, row))).catch(failAsStorage);
  }

  protected valueIn<Value>(shelf: Shelf<Value>, row: Row) {
    return this.open<Value>(shelf.name, row);
  }

  private async seal({ shelf, key, rank, value }: PlacedRecord, nonce: Uint8Array) {
    const plaintext = toUtf8(JSON.stringify(value));
    const ciphertext = await this.primitives.encrypt(this.inputFor(shelf, key, nonce), plaintext);
    return [shelf, key, rank, toBase64(concatBytes(SEAL_VERSION, nonce, ciphertext))];
  }

  protected async open<Value>(shelf: string, { key, sealed }: Row) {
    const body = fromBase64(sealed).subarray(SEAL_VERSION.length);
    const input = this.inputFor(shelf, key, body.subarray(0, NONCE_BYTES));
    return JSON.parse(
      fromUtf8(await this.primitives.decrypt(input, body.subarray(NONCE_BYTES))),
    ) as Value;
  }

  private inputFor(shelf: string, key: string, nonce: Uint8Array) {
    return { key: this.key, nonce, associatedData: toUtf8(JSON.stringify([shelf, key])) };
  }
}

/** Applied in this order: clear, delete, put. */
export interface ShelfChanges {
  shelf: Shelf<unknown>;
  clearedUpTo: number | undefined;
  deleted: string[];
  put: unknown[];
}
