import type { ShelfChanges } from './records';
import { comparePlaces, placeOf, Reader, type Range, type Shelf } from './shelf';

/** One shelf as a transaction sees it. `undefined` stands for a record that is not there. */
interface Draft<Value> {
  shelf: Shelf<Value>;
  read: Map<string, Value | undefined>;
  written: Map<string, Value | undefined>;
  clearedUpTo?: number;
}

type Gatherer<Item> = (tx: Transaction, items: Item[]) => Promise<void> | void;

const isStillThere = <Value>({ shelf, clearedUpTo = -Infinity }: Draft<Value>, stored: Value) =>
  placeOf(shelf, stored).rank > clearedUpTo;

/** Holds changes in memory, where its own reads see them, until the store saves them as one batch. */
export class Transaction extends Reader {
  private readonly drafts = new Map<string, Draft<unknown>>();
  private readonly gathered = new Map<Gatherer<never>, unknown[]>();
  private readonly undoLog: (() => void)[] = [];
  readonly effects: (() => void)[] = [];

  constructor(private readonly stored: Reader) {
    super();
  }

  /** Also the way to fetch in one query what a loop is about to `get`. */
  async getMany<Value>(shelf: Shelf<Value>, keys: readonly string[]) {
    const draft = this.draftOf(shelf);
    const unread = keys.filter((key) => !draft.written.has(key) && !draft.read.has(key));
    if (unread.length > 0) {
      const found = await this.stored.getMany(shelf, unread);
      for (const key of unread) draft.read.set(key, found.get(key));
    }
    const values = new Map<string, Value>();
    for (const key of keys) {
      const isWritten = draft.written.has(key);
      const value = (isWritten ? draft.written : draft.read).get(key);
      if (value !== undefined && (isWritten || isStillThere(draft, value))) values.set(key, value);
    }
    return values;
  }

  async list<Value>(shelf: Shelf<Value>, range: Range = {}) {
    const { after, before, descending, limit } = range;
    const { written, clearedUpTo = -Infinity } = this.draftOf(shelf);
    const stored = await this.stored.list(shelf, {
      ...range,
      after:
        clearedUpTo >= (after?.rank ?? Number.MIN_SAFE_INTEGER) ? { rank: clearedUpTo } : after,
      limit: limit === undefined ? undefined : limit + written.size,
    });
    return [...stored.filter((value) => !written.has(shelf.keyOf(value))), ...written.values()]
      .flatMap((value) => (value === undefined ? [] : [{ value, place: placeOf(shelf, value) }]))
      .filter(({ place }) => !after || comparePlaces(place, after) > 0)
      .filter(({ place }) => !before || comparePlaces(place, before) < 0)
      .sort((a, b) => comparePlaces(a.place, b.place) * (descending ? -1 : 1))
      .slice(0, limit)
      .map(({ value }): Value => value);
  }

  put<Value>(shelf: Shelf<Value>, value: NoInfer<Value>) {
    this.write(shelf, shelf.keyOf(value), value);
  }

  delete(shelf: Shelf<unknown>, key: string) {
    this.write(shelf, key, undefined);
  }

  /** Deletes the records up to and including a rank, or all of them, without reading any. */
  clear(shelf: Shelf<unknown>, upToRank = Number.MAX_SAFE_INTEGER) {
    const draft = this.draftOf(shelf);
    const before = draft.clearedUpTo;
    draft.clearedUpTo = Math.max(before ?? upToRank, upToRank);
    this.undoLog.push(() => (draft.clearedUpTo = before));
    for (const [key, value] of draft.written) {
      if (value !== undefined && placeOf(shelf, value).rank <= upToRank) this.delete(shelf, key);
    }
  }

  /** Calls `gatherer` once, just before the commit, with all the items that were given for it. */
  gather<Item>(gatherer: Gatherer<Item>, item: Item) {
    const items = this.gathered.get(gatherer) ?? [];
    this.gathered.set(gatherer, items);
    this.append(items, item);
  }

  afterCommit(effect: () => void) {
    this.append(this.effects, effect);
  }

  /** If `work` throws, what it changed is undone and the rest of the transaction stands. */
  async attempt<Result>(work: () => Promise<Result> | Result) {
    const mark = this.undoLog.length;
    try {
      return await work();
    } catch (error) {
      for (const undo of this.undoLog.splice(mark).reverse()) undo();
      throw error;
    }
  }

  async finish(): Promise<ShelfChanges[]> {
    for (const [gatherer, items] of this.gathered) {
      if (items.length > 0) await gatherer(this, items as never[]);
    }
    return [...this.drafts.values()]
      .filter(({ written, clearedUpTo }) => written.size > 0 || clearedUpTo !== undefined)
      .map(({ shelf, written, clearedUpTo }) => ({
        shelf,
        clearedUpTo,
        deleted: [...written.keys()].filter((key) => written.get(key) === undefined),
        put: [...written.values()].filter((value) => value !== undefined),
      }));
  }

  private append<Item>(list: Item[], item: Item) {
    list.push(item);
    this.undoLog.push(() => list.pop());
  }

  private write<Value>(shelf: Shelf<Value>, key: string, value: Value | undefined) {
    const { written } = this.draftOf(shelf);
    const before = written.get(key);
    this.undoLog.push(
      written.has(key) ? () => written.set(key, before) : () => written.delete(key),
    );
    written.set(key, value);
  }

  private draftOf<Value>(shelf: Shelf<Value>) {
    const draft = this.drafts.get(shelf.name) ?? { shelf, read: new Map(), written: new Map() };
    this.drafts.set(shelf.name, draft);
    return draft as Draft<Value>;
  }
}
