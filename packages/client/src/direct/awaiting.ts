import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { chunk, groupBy } from 'es-toolkit';
import type { ConversationRef } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import { MAX_UNOPENED_IDS, type Route } from './payload';
import { RESEND_WINDOW_MS, type Request } from './resends';

// The reader's side of an envelope that does not open.

type EnvelopeName = Pick<Route, 'id' | 'fromDevice'>;

export type Unopened = EnvelopeName & { from: string; sentAt: number };

const awaitedKey = ({ fromDevice, id }: EnvelopeName) => `${fromDevice}/${id}`;

const awaited: Shelf<Unopened & { lineId?: string }> = {
  name: 'direct-awaited',
  keyOf: awaitedKey,
  rankOf: ({ sentAt }) => sentAt,
};

/** Asks each sending device once for all of its envelopes. */
export async function askAgain({ outbox }: DirectContext, tx: Transaction, all: Unopened[]) {
  for (const envelope of all) tx.put(awaited, envelope);
  const byDevice = Object.values(groupBy(all, ({ fromDevice }) => fromDevice));
  for (const some of byDevice.flatMap((envelopes) => chunk(envelopes, MAX_UNOPENED_IDS))) {
    const [first] = some;
    if (!first) continue;
    await outbox.add<Request>(tx, {
      conversation: { kind: 'direct', id: first.from },
      onlyDevices: [first.fromDevice],
      kind: 'receipt',
      lasting: true,
      content: { type: 'resend-request', unopened: some.map(({ id }) => id) },
    });
  }
}

/** The id and time that a resend takes. They are the reader's own note, so nobody can backdate. */
export async function takeAwaited(
  { history }: DirectContext,
  tx: Transaction,
  chat: ConversationRef,
  name: EnvelopeName,
) {
  const envelope = await tx.get(awaited, awaitedKey(name));
  tx.delete(awaited, awaitedKey(name));
  if (envelope?.lineId) await history.remove(tx, chat, envelope.lineId);
  return envelope;
}

/** A line holds the message's place, until its sender tries again. */
export async function showGivenUp(
  { history, newId }: DirectContext,
  tx: Transaction,
  chat: ConversationRef,
  name: EnvelopeName,
) {
  const envelope = await tx.get(awaited, awaitedKey(name));
  if (!envelope || envelope.lineId) return;
  const lineId = newId();
  tx.put(awaited, { ...envelope, lineId });
  await history.addLine(tx, chat, { kind: 'unopened' }, { id: lineId, sentAt: envelope.sentAt });
}

export function forgetOldRequests({ now }: DirectContext, tx: Transaction) {
  tx.clear(awaited, now() - RESEND_WINDOW_MS - ENVELOPE_LIFETIME_MS);
}
