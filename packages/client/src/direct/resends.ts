import { retireSessions } from '@waxwing/crypto/direct/sessions';
import { toUtf8 } from '@waxwing/shared/bytes';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { union, without } from 'es-toolkit';
import type { Content, Outgoing } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import { keepOriginal, recallContent, type Original } from './originals';
import type { Body, Route } from './payload';
import { readSessions, sessionsOf } from './shelves';

// The sender's side of an envelope that does not open.

/** One fresh session mends any accident. The bound stops a fault that repeats from looping. */
export const MAX_RESENDS = 3;

/** Long enough for the envelope and then the request to wait for an absent device. */
export const RESEND_WINDOW_MS = 2 * ENVELOPE_LIFETIME_MS;

/** Three kinds of outbox item that the channel queues for itself, and no content handler sees. */
export interface Request {
  type: 'resend-request';
  unopened: string[];
}

interface Resend {
  type: 'resend';
  original: Original;
  attempt: number;
}

interface Surrender {
  type: 'resend-given-up';
  id: string;
}

interface Sent extends Omit<Resend, 'type'> {
  id: string;
  sealedAt: number;
  /** The devices that it was addressed to and that have not asked for it again. */
  deviceIds: string[];
}

type Asker = Pick<Route, 'from' | 'fromDevice'>;

const sentLog: Shelf<Sent> = {
  name: 'direct-sent',
  keyOf: ({ id }) => id,
  rankOf: ({ sealedAt }) => sealedAt,
};

/** My messages that no resend got through to these devices. */
const givenUp: Shelf<{ id: string; at: number; deviceIds: string[] }> = {
  name: 'direct-given-up',
  keyOf: ({ id }) => id,
  rankOf: ({ at }) => at,
};

export const isRequest = (content: Content): content is Request =>
  content.type === 'resend-request';

export const isResend = (content: Content): content is Resend => content.type === 'resend';

const isSurrender = (content: Content): content is Surrender => content.type === 'resend-given-up';

const resend = (
  { outbox }: DirectContext,
  tx: Transaction,
  onlyDevices: string[],
  { original, attempt }: Omit<Resend, 'type'>,
) =>
  outbox.add<Resend>(tx, {
    conversation: original.conversation,
    onlyDevices,
    // Sent as a wipe again, it would make the relay drop messages that came after it.
    kind: original.kind === 'receipt' ? 'receipt' : 'msg',
    lasting: original.lasting,
    content: { type: 'resend', original, attempt: attempt + 1 },
  });

export async function noteSent(
  direct: DirectContext,
  tx: Transaction,
  item: Outgoing,
  deviceIds: string[],
) {
  const { id, content, mayFail: isMessage } = item;
  if (isRequest(content) || isSurrender(content)) return;
  const { original, attempt } = isResend(content)
    ? content
    : { original: await keepOriginal(tx, item), attempt: 0 };
  tx.put(sentLog, { id, sealedAt: direct.now(), deviceIds, original, attempt });

  // A tap on retry keeps the message's id, which the relay acks again without delivering anything.
  const retried = isMessage && (await tx.get(givenUp, id));
  if (!retried) return;
  tx.delete(givenUp, id);
  await resend(direct, tx, retried.deviceIds, { original, attempt });
}

/** Tells both people that a message is lost. The loss of anything else is not worth a line. */
async function giveUp(direct: DirectContext, tx: Transaction, asker: Asker, original: Original) {
  const { outbox, history, identity, now } = direct;
  const { id, conversation, content, amends } = original;
  if (content || amends || !(await recallContent(tx, original))) return;
  await outbox.add<Surrender>(tx, {
    conversation,
    onlyDevices: [asker.fromDevice],
    kind: 'receipt',
    lasting: true,
    content: { type: 'resend-given-up', id },
  });
  if (asker.from === identity.userId) return;

  const deviceIds = union((await tx.get(givenUp, id))?.deviceIds ?? [], [asker.fromDevice]);
  tx.put(givenUp, { id, at: now(), deviceIds });
  await history.update(tx, conversation, id, (message) =>
    message.status === 'sent' ? { ...message, status: 'failed', failure: 'UNOPENED' } : message,
  );
}

export async function answerRequest(
  direct: DirectContext,
  tx: Transaction,
  asker: Asker,
  ids: string[],
) {
  const { identity } = direct;
  const deviceId = asker.fromDevice;
  const asked = [...(await tx.getMany(sentLog, ids)).values()];
  const owed = asked.filter(({ deviceIds }) => deviceIds.includes(deviceId));
  if (owed.length === 0) return;

  const sessions = retireSessions(await readSessions(tx, identity, deviceId));
  tx.put(sessionsOf(identity), { deviceId, sessions });
  for (const sent of owed) {
    tx.put(sentLog, { ...sent, deviceIds: without(sent.deviceIds, deviceId) });
    if (sent.attempt < MAX_RESENDS) await resend(direct, tx, [deviceId], sent);
    else await giveUp(direct, tx, asker, sent.original);
  }
}

/** What an outbox item says. A resend may have nothing left to say. */
export async function bodyOf(
  tx: Transaction,
  queued: Content,
  plaintext: Uint8Array,
): Promise<Body | undefined> {
  if (isRequest(queued)) return { unopened: queued.unopened };
  if (isSurrender(queued)) return { givenUp: queued.id };
  if (!isResend(queued)) return { content: plaintext };

  const content = await recallContent(tx, queued.original);
  return content && { content: toUtf8(JSON.stringify(content)), replaces: queued.original.id };
}

export function forgetOldResends({ now }: DirectContext, tx: Transaction) {
  tx.clear(sentLog, now() - RESEND_WINDOW_MS);
  tx.clear(givenUp, now() - RESEND_WINDOW_MS);
}
