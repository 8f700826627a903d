import type { Clock } from '@waxwing/shared/time';
import { chunk, delay } from 'es-toolkit';

/** About 10 ms of curve operations on a phone. */
const SLICE_ITEMS = 32;

/** Less than a frame, so that the screen keeps drawing. */
const BUSY_MS = 12;

/** Maps in parallel, but gives up the thread whenever it has held it for a frame. */
export async function mapInSlices<Item, Result>(
  clock: Clock,
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const breathe = breather(clock);
  const results: Result[] = [];
  for (const slice of chunk(items, SLICE_ITEMS)) {
    await breathe();
    results.push(...(await Promise.all(slice.map(work))));
  }
  return results;
}

export function breather(clock: Clock) {
  let restedAt = clock();
  return async () => {
    if (Math.abs(clock() - restedAt) < BUSY_MS) return;
    await delay(0);
    restedAt = clock();
  };
}
