/**
 * A named set of records in the local database. A record is plain JSON, sealed at rest, and never
 * changed in place. Its shelf's name, its key and its rank are stored in the clear.
 */
export interface Shelf<Value> {
  name: string;
  keyOf(value: Value): string;
  /** A whole number that orders the shelf. Keys order records of equal rank. */
  rankOf?(value: Value): number;
  /** For records that are read over and over. They stay in memory until a write touches them. */
  warm?: boolean;
}

export interface Place {
  rank: number;
  /** Left out, the place covers every record of that rank. */
  key?: string;
}

export interface Range {
  after?: Place;
  before?: Place;
  descending?: boolean;
  limit?: number;
}

const ONLY_KEY = 'only';

/** A shelf for a single record, which is read without a key. */
export const slot = <Value>(name: string): Shelf<Value> => ({ name, keyOf: () => ONLY_KEY });

export const placeOf = <Value>(shelf: Shelf<Value>, value: Value) => ({
  rank: shelf.rankOf?.(value) ?? 0,
  key: shelf.keyOf(value),
});

export function comparePlaces(a: Place, b: Place) {
  if (a.rank !== b.rank) return a.rank - b.rank;
  if (a.key === undefined || b.key === undefined || a.key === b.key) return 0;
  return a.key < b.key ? -1 : 1;
}

/** The store or a transaction: what a read needs when it does not care which. */
export abstract class Reader {
  abstract getMany<Value>(
    shelf: Shelf<Value>,
    keys: readonly string[],
  ): Promise<Map<string, Value>>;

  abstract list<Value>(shelf: Shelf<Value>, range?: Range): Promise<Value[]>;

  async get<Value>(shelf: Shelf<Value>, key = ONLY_KEY) {
    return (await this.getMany(shelf, [key])).get(key);
  }
}
