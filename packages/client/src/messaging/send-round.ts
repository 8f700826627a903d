import { toUtf8 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import type { AckFrame } from '@waxwing/shared/relay/frames';
import { backoffMs } from '../alarm';
import { isPassing, reportFault } from '../faults';
import type { Socket } from '../socket/socket';
import { StorageError } from '../store/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import type { Channel, Sealed } from './channel';
import { queueOf, type Queued } from './queue';

const MAX_RETRIES = 5;

export interface Round {
  store: Store;
  socket: Socket;
  channel: Channel;
  items: [Queued, ...Queued[]];
  /** What must succeed before each try, such as an upload. */
  prerequisite: (() => Promise<void>) | undefined;
  /** Takes an item out of the queue for good. With no outcome, nobody needed it. */
  settle: (tx: Transaction, item: Queued, outcome?: AckFrame | Refusal) => Promise<void>;
}

/** How long to rest before the next round. `undefined` is until woken. */
type RestMs = number | undefined;

function asRefusal(error: unknown) {
  if (error instanceof StorageError) throw error;
  reportFault(error);
  return error instanceof Refusal ? error : new Refusal('INTERNAL');
}

/** Changes those of the items that are still queued: one may be deleted while it is in flight. */
async function revise(
  tx: Transaction,
  items: readonly Queued[],
  change: (item: Queued) => Promise<Queued | undefined> | Queued,
) {
  for (const { conversation, id } of items) {
    const item = await tx.get(queueOf(conversation.id), id);
    const changed = item && (await change(item));
    if (changed) tx.put(queueOf(conversation.id), changed);
  }
}

/** Seals from the front of the queue, as far as the channel can now. */
async function seal(tx: Transaction, { channel, items, settle }: Round) {
  const queue = queueOf(items[0].conversation.id);
  const ready: (Queued & { sealed: Sealed })[] = [];
  for (const item of (
    await tx.getMany(
      queue,
      items.map(({ id }) => id),
    )
  ).values()) {
    const plaintext = toUtf8(JSON.stringify(item.content));
    const sealed =
      item.sealed ?? (await tx.attempt(() => channel.seal(tx, item, plaintext)).catch(asRefusal));
    if (sealed === 'later') return { ready, held: true };
    if (sealed === 'nobody') await settle(tx, item);
    else if (sealed instanceof Refusal) await settle(tx, item, sealed);
    else ready.push({ ...item, sealed });
  }
  return { ready, held: false };
}

/** A try is spent only while the phone has a network. */
async function spendTry(
  { store, socket, settle }: Round,
  items: readonly Queued[],
  refusal: Refusal,
): Promise<RestMs> {
  if (!socket.connection.getState().hasNetwork) return undefined;
  await store.write((tx) =>
    revise(tx, items, async (item) => {
      if (!item.mayFail || item.failures < MAX_RETRIES)
        return { ...item, failures: item.failures + 1 };
      await settle(tx, item, refusal);
      return undefined;
    }),
  );
  return refusal.details.retryAfterMs ?? backoffMs((items[0]?.failures ?? 0) + 1);
}

/** Deals with the first item that was not accepted. Those behind it were refused for following it. */
async function recover(round: Round, unsent: readonly Queued[], refusal: Refusal): Promise<RestMs> {
  const [first] = unsent;
  if (!first) return 0;
  if (isPassing(refusal)) return spendTry(round, unsent, refusal);

  const verdict = await round.channel.reseal(first, refusal).catch(asRefusal);
  if (verdict instanceof Refusal && isPassing(verdict)) return spendTry(round, unsent, verdict);
  if (verdict === 'never' || verdict instanceof Refusal) {
    await round.store.write((tx) => round.settle(tx, first, refusal));
    return 0;
  }
  await round.store.write((tx) =>
    revise(tx, unsent, (item) => ({ ...item, sealed: undefined, resealed: true })),
  );
  if (verdict === 'later') return undefined;
  // Refused again although freshly sealed: back off, or the two sides would argue without end.
  return first.resealed ? spendTry(round, [first], refusal) : 0;
}

async function prepare({ channel, items, prerequisite }: Round) {
  await prerequisite?.();
  await channel.prepare(items);
}

/** Sends the front of one conversation's queue together, each envelope naming the one before it. */
export async function sendRound(round: Round): Promise<RestMs> {
  const { store, socket, channel, items, settle } = round;
  const unprepared = await prepare(round).catch(asRefusal);
  if (unprepared) return recover(round, items, unprepared);

  const { ready, held } = await store.write(async (tx) => {
    const sealing = await seal(tx, round);
    for (const item of sealing.ready) tx.put(queueOf(item.conversation.id), item);
    return sealing;
  });
  const answers = await Promise.all(
    ready.map(async (item, index) => {
      const { id, kind, sealed } = item;
      const envelope = {
        type: 'envelope' as const,
        id,
        kind,
        after: ready[index - 1]?.id,
        ...sealed,
      };
      return { item, outcome: await socket.submit(envelope).catch(asRefusal) };
    }),
  );
  await store.write(async (tx) => {
    for (const { item, outcome } of answers) {
      if (outcome instanceof Refusal) continue;
      await channel.onSent?.(tx, item, outcome);
      await settle(tx, item, outcome);
    }
  });

  const refused = answers.flatMap(({ item, outcome }) =>
    outcome instanceof Refusal ? [{ item, outcome }] : [],
  );
  if (refused[0])
    return recover(
      round,
      refused.map(({ item }) => item),
      refused[0].outcome,
    );
  return held ? undefined : 0;
}
