interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets callers share a round trip. One batch runs at a time and takes whatever arrived during the
 * one before, so an idle server adds no delay. `run` answers in the order of its items.
 */
export function batched<Item, Result>(
  maxWeight: number,
  run: (items: Item[]) => Promise<Result[]>,
  weightOf: (item: Item) => number = () => 1,
) {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  function takeBatch() {
    let weight = 0;
    const last = queue.findIndex(({ item }) => (weight += weightOf(item)) >= maxWeight);
    return queue.splice(0, last < 0 ? queue.length : last + 1);
  }

  async function drain() {
    while (queue.length > 0) {
      const batch = takeBatch();
      try {
        const results = await run(batch.map(({ item }) => item));
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (draining) return;
      draining = true;
      setImmediate(() => void drain());
    });
}
