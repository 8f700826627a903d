import { delay, range } from 'es-toolkit';

/** Enough to keep the threads that check signatures busy: about 10 ms of their work on a phone. */
const ITEMS_IN_FLIGHT = 32;

/** The thread is held for twice this at worst, which is a frame. */
const BUSY_MS = 8;

/** Gives a pause for long work to await often, so that the screen keeps drawing. */
export function breather() {
  // Set ahead of need: if the work let the thread go by itself meanwhile, there is no wait.
  const arm = () => ({ at: Date.now(), turn: delay(0) });
  let armed = arm();
  return async () => {
    const awaited = armed;
    if (Math.abs(Date.now() - awaited.at) < BUSY_MS) return;
    await awaited.turn;
    if (armed === awaited) armed = arm();
  };
}

/** Maps several items at a time, and gives up the thread whenever it has held it for a frame. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const breathe = breather();
  const results: Result[] = [];
  const unstarted = [...items.entries()].reverse();
  async function takeTurns() {
    for (let next = unstarted.pop(); next; next = unstarted.pop()) {
      await breathe();
      results[next[0]] = await work(next[1]);
    }
  }
  try {
    await Promise.all(range(Math.min(ITEMS_IN_FLIGHT, items.length)).map(takeTurns));
  } finally {
    unstarted.length = 0;
  }
  return results;
}
