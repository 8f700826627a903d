import { retireSessions } from '@waxwing/crypto/direct/sessions';
import { toUtf8 } from '@waxwing/shared/bytes';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { chunk, groupBy, without } from 'es-toolkit';
import type { Content, Outgoing } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import { keepOriginal, recallContent, type Original } from './originals';
import { MAX_UNOPENED_IDS, type Body, type Route } from './payload';
import { readSessions, sessionsOf } from './shelves';

/** One fresh session mends any accident. The bound stops a fault that repeats from looping. */
export const MAX_RESENDS = 3;

/** Long enough for the envelope and then the request to wait for an absent device. */
const RESEND_WINDOW_MS = 2 * ENVELOPE_LIFETIME_MS;

/** Two kinds of outbox item that the channel queues for itself, and no content handler sees. */
interface Request {
  type: 'resend-request';
  unopened: string[];
}

interface Resend {
  type: 'resend';
  original: Original;
  attempt: number;
}

interface Sent extends Omit<Resend, 'type'> {
  id: string;
  sealedAt: number;
  /** The devices that it was addressed to and that have not asked for it again. */
  deviceIds: string[];
}

export type Unopened = Pick<Route, 'id' | 'from' | 'fromDevice'> & { sentAt: number };

const sentLog: Shelf<Sent> = {
  name: 'direct-sent',
  keyOf: ({ id }) => id,
  rankOf: ({ sealedAt }) => sealedAt,
};

const awaitedKey = ({ fromDevice, id }: Pick<Route, 'id' | 'fromDevice'>) => `${fromDevice}/${id}`;

const awaited: Shelf<Unopened> = {
  name: 'direct-awaited',
  keyOf: awaitedKey,
  rankOf: ({ sentAt }) => sentAt,
};

export const isRequest = (content: Content): content is Request =>
  content.type === 'resend-request';

export const isResend = (content: Content): content is Resend => content.type === 'resend';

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
export async function takeAwaited(tx: Transaction, fromDevice: string, id: string) {
  const envelope = await tx.get(awaited, awaitedKey({ fromDevice, id }));
  if (envelope) tx.delete(awaited, awaitedKey(envelope));
  return envelope;
}

export async function noteSent(
  { now }: DirectContext,
  tx: Transaction,
  item: Outgoing,
  deviceIds: string[],
) {
  const { id, content } = item;
  if (isRequest(content)) return;
  const { original, attempt } = isResend(content)
    ? content
    : { original: await keepOriginal(tx, item), attempt: 0 };
  if (attempt < MAX_RESENDS) tx.put(sentLog, { id, sealedAt: now(), deviceIds, original, attempt });
}

export async function answerRequest(
  { identity, outbox }: DirectContext,
  tx: Transaction,
  deviceId: string,
  ids: string[],
) {
  const asked = [...(await tx.getMany(sentLog, ids)).values()];
  const owed = asked.filter(({ deviceIds }) => deviceIds.includes(deviceId));
  if (owed.length === 0) return;

  const sessions = retireSessions(await readSessions(tx, identity, deviceId));
  tx.put(sessionsOf(identity), { deviceId, sessions });
  for (const sent of owed) {
    const { original, attempt } = sent;
    tx.put(sentLog, { ...sent, deviceIds: without(sent.deviceIds, deviceId) });
    await outbox.add<Resend>(tx, {
      conversation: original.conversation,
      onlyDevices: [deviceId],
      // Sent as a wipe again, it would make the relay drop messages that came after it.
      kind: original.kind === 'receipt' ? 'receipt' : 'msg',
      lasting: original.lasting,
      content: { type: 'resend', original, attempt: attempt + 1 },
    });
  }
}

/** What an outbox item says. A resend may have nothing left to say. */
export async function bodyOf(
  tx: Transaction,
  queued: Content,
  plaintext: Uint8Array,
): Promise<Body | undefined> {
  if (isRequest(queued)) return { unopened: queued.unopened };
  if (!isResend(queued)) return { content: plaintext };

  const content = await recallContent(tx, queued.original);
  return content && { content: toUtf8(JSON.stringify(content)), replaces: queued.original.id };
}

export function forgetOldResends({ now }: DirectContext, tx: Transaction) {
  tx.clear(sentLog, now() - RESEND_WINDOW_MS);
  tx.clear(awaited, now() - RESEND_WINDOW_MS - ENVELOPE_LIFETIME_MS);
}
