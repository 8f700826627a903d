import { Refusal } from '@waxwing/shared/errors';
import { Alarm, backoffMs } from '../alarm';
import type { Core } from '../core';
import { isPassing, reportFault } from '../faults';
import type { Shelf } from '../store/shelf';

function rethrowUnlessFinal(error: unknown) {
  if (!(error instanceof Refusal) || isPassing(error)) throw error;
}

/** Does each chore on a shelf in turn, across restarts, until it is done or refused for good. */
export async function workThrough<Chore>(
  { store, socket, signal }: Core,
  shelf: Shelf<Chore>,
  work: (chore: Chore) => Promise<unknown>,
) {
  const alarm = new Alarm();
  let failures = 0;
  signal.addEventListener('abort', () => alarm.ring());
  socket.events.on('ready', () => alarm.ring());
  store.watch((shelfNames) => {
    if (shelfNames.includes(shelf.name)) alarm.ring();
  });

  async function doNext() {
    const [chore] = await store.list(shelf, { limit: 1 });
    if (chore === undefined) return alarm.sleep();
    await work(chore).catch(rethrowUnlessFinal);
    await store.write((tx) => tx.delete(shelf, shelf.keyOf(chore)));
    failures = 0;
  }

  async function rest(error: unknown) {
    if (!signal.aborted) reportFault(error);
    await alarm.sleep(backoffMs(++failures));
  }

  while (!signal.aborted) {
    alarm.reset();
    await doNext().catch(rest);
  }
}
