import type { StreamFrame } from '@waxwing/shared/relay/frames';
import { prefetchMessages } from '../conversations/shelves';
import { isPassing, reportFault } from '../faults';
import { StorageError } from '../store/records';
import type { Shelf } from '../store/shelf';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import type { Channel, TakeFrame } from './channel';
import type { Handlers } from './handlers';

export interface Intake {
  deviceId: string;
  store: Store;
  handlers: Handlers;
}

export const cursorsOf = (deviceId: string): Shelf<{ stream: string; seq: number }> => ({
  name: `cursors/${deviceId}`,
  keyOf: ({ stream }) => stream,
});

/** The server sends again whatever was not acked before a reconnection. */
function unseen(frames: readonly StreamFrame[], position: number) {
  const fresh: StreamFrame[] = [];
  for (const frame of frames) if (frame.seq > (fresh.at(-1)?.seq ?? position)) fresh.push(frame);
  return fresh;
}

/** One bad frame costs only itself. A failing database stops the page, so that nothing is acked. */
const orSkip = <Result>(tx: Transaction, work: () => Promise<Result> | Result) =>
  tx.attempt(work).catch((error: unknown) => {
    if (error instanceof StorageError) throw error;
    reportFault(error);
    return undefined;
  });

async function takeFrame(tx: Transaction, handlers: Handlers, take: TakeFrame, frame: StreamFrame) {
  const opened = await orSkip(tx, () => take(tx, frame));
  await orSkip(tx, async () => {
    if (opened) await handlers.applyContent(tx, opened);
    if (frame.type === 'event') await handlers.applyEvent(tx, frame);
    if (frame.type === 'gap') await handlers.onGap?.(tx, frame);
  });
}

/** Saves all that a page of one stream brings, with the cursor, and answers with that position. */
export async function takePage(
  intake: Intake,
  channel: Channel,
  stream: string,
  frames: readonly StreamFrame[],
  inBulk: boolean,
): Promise<number> {
  const { deviceId, store, handlers } = intake;
  const position = (await store.get(cursorsOf(deviceId), stream))?.seq ?? 0;
  const page = unseen(frames, position);
  const seq = page.at(-1)?.seq;
  if (seq === undefined) return position;

  const take = await channel.read(stream, page).catch((error: unknown) => {
    if (isPassing(error)) throw error;
    reportFault(error);
    return undefined;
  });
  if (!take && page.length > 1) {
    // Something in the page cannot be read. One by one, the others still can.
    for (const frame of page) await takePage(intake, channel, stream, [frame], inBulk);
    return seq;
  }

  const save = async (tx: Transaction) => {
    await prefetchMessages(tx, page);
    if (take) for (const frame of page) await takeFrame(tx, handlers, take, frame);
    tx.put(cursorsOf(deviceId), { stream, seq });
  };
  await store.write(save, { inBulk });
  return seq;
}
