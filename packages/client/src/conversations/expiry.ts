import { envelopesMissed, envelopesUndelivered } from '@waxwing/shared/relay/events';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { conversations, deletedOf, messagesOf } from './shelves';

/** A stream is read in order, so a device that took the last of the discarded lost only its ack. */
async function hasTaken(tx: Transaction, conversationId: string, sentAt: number) {
  const atThatTime = { after: { rank: sentAt - 1 }, before: { rank: sentAt + 1 } };
  const standing = await tx.list(messagesOf(conversationId), atThatTime);
  const deleted = await tx.list(deletedOf(conversationId), atThatTime);
  return standing.some(({ mine }) => !mine) || deleted.length > 0;
}

/** Shows both sides what the relay discarded: one line to the reader, a resend tap to the sender. */
export function showExpiry({ handlers, history }: Core) {
  async function noteMissed(tx: Transaction, chat: ConversationRef, sentAt: number) {
    const [last] = await tx.list(messagesOf(chat.id), {
      before: { rank: sentAt + 1 },
      descending: true,
      limit: 1,
    });
    const isSaid = last?.content.type === 'system' && last.content.line.kind === 'expired';
    if (!isSaid) await history.addLine(tx, chat, { kind: 'expired' }, { sentAt });
  }

  handlers.onEvent(envelopesMissed, async (tx, { from: id, sentAt }) => {
    if (!(await hasTaken(tx, id, sentAt))) await noteMissed(tx, { kind: 'direct', id }, sentAt);
  });

  handlers.onGap = async (tx, { stream, lostMessages, sentAt }) => {
    const group = lostMessages ? await tx.get(conversations, stream) : undefined;
    if (group) await noteMissed(tx, group, sentAt);
  };

  // A receipt from another of their devices outweighs the one that never came for its copy.
  handlers.onEvent(envelopesUndelivered, async (tx, { to, ids }) => {
    for (const { id, mine, status } of (await tx.getMany(messagesOf(to), ids)).values()) {
      if (!mine || status !== 'sent') continue;
      await history.update(tx, { kind: 'direct', id: to }, id, (message) => ({
        ...message,
        status: 'failed',
        failure: 'EXPIRED',
      }));
    }
  });
}
