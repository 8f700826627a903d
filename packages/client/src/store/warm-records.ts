import { Records, type Row, type ShelfChanges } from './records';
import type { Range, Shelf } from './shelf';

/** About 10 MB, which holds the most contacts and groups several times over. Then all are let go. */
const MAX_WARM_RECORDS = 20_000;

/** What has been read from one shelf. `undefined` stands for a record that is not there. */
interface WarmShelf<Value> {
  records: Map<string, Value | undefined>;
  lists: Map<string, Value[]>;
  /** Goes up before and after each save, so it is odd during one. */
  revision: number;
}

/** Answers reads of warm shelves from memory, so that reading again costs only what has changed. */
export class WarmRecords extends Records {
  private readonly shelves = new Map<string, WarmShelf<unknown>>();
  private room = MAX_WARM_RECORDS;

  override async getMany<Value>(shelf: Shelf<Value>, keys: readonly string[]) {
    if (!shelf.warm) return super.getMany(shelf, keys);
    const { records, revision } = this.warmOf(shelf);
    if (keys.every((key) => records.has(key))) {
      const values = keys.flatMap((key) => records.get(key) ?? []) as Value[];
      return new Map(values.map((value) => [shelf.keyOf(value), value]));
    }
    const found = await super.getMany(shelf, keys);
    if (this.mayKeep(shelf, revision, keys)) {
      for (const key of keys) records.set(key, found.get(key));
    }
    return found;
  }

  override async list<Value>(shelf: Shelf<Value>, range: Range = {}) {
    if (!shelf.warm) return super.list(shelf, range);
    const { records, lists, revision } = this.warmOf(shelf);
    const name = JSON.stringify(range);
    const known = lists.get(name);
    if (known) return [...known];
    const values = await super.list(shelf, range);
    const keys = values.map((value) => shelf.keyOf(value));
    if (this.mayKeep(shelf, revision, keys)) {
      lists.set(name, [...values]);
      for (const value of values) records.set(shelf.keyOf(value), value);
    }
    return values;
  }

  protected override valueIn<Value>(shelf: Shelf<Value>, row: Row) {
    const known = shelf.warm ? this.warmOf(shelf).records.get(row.key) : undefined;
    return known === undefined ? super.valueIn(shelf, row) : Promise.resolve(known);
  }

  protected override async save(changes: readonly ShelfChanges[]) {
    const touched = changes.filter(({ shelf }) => shelf.warm).map((one) => this.forget(one));
    for (const warm of touched) warm.revision += 1;
    try {
      await super.save(changes);
    } finally {
      for (const warm of touched) warm.revision += 1;
    }
  }

  protected forgetAll() {
    this.room = MAX_WARM_RECORDS;
    for (const { records, lists } of this.shelves.values()) {
      records.clear();
      lists.clear();
    }
  }

  private forget({ shelf, clearedUpTo, deleted, put }: ShelfChanges) {
    const warm = this.warmOf(shelf);
    warm.lists.clear();
    if (clearedUpTo !== undefined) warm.records.clear();
    for (const key of deleted) warm.records.delete(key);
    for (const value of put) warm.records.delete(shelf.keyOf(value));
    return warm;
  }

  /** Makes room for an answer, unless a save overlapped its read and may have outdated it. */
  private mayKeep(shelf: Shelf<unknown>, readAt: number, keys: readonly string[]) {
    const { records, revision } = this.warmOf(shelf);
    if (revision !== readAt || revision % 2 === 1) return false;
    this.room -= 1 + keys.filter((key) => !records.has(key)).length;
    if (this.room >= 0) return true;
    this.forgetAll();
    return false;
  }

  private warmOf<Value>({ name }: Shelf<Value>) {
    const warm = this.shelves.get(name) ?? { records: new Map(), lists: new Map(), revision: 0 };
    this.shelves.set(name, warm);
    return warm as WarmShelf<Value>;
  }
}
