import { toUtf8 } from '@waxwing/shared/bytes';
import type { z } from 'zod';
import type { Core } from '../core';
import { reportFault } from '../faults';
import type { Origin } from '../messaging/channel';
import type { ContentSchema } from '../messaging/handlers';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { advanced, framing, isAuthor, wordsOf, type Message, type MessageContent } from './message';
import type { Receipts } from './receipts';
import { messagesOf } from './shelves';
import { mentionsIn } from './words';

/** Where the messages are that only a newer app can show. */
const awaitingUpdate: Shelf<Origin & { type: string }> = {
  name: 'awaiting-update',
  keyOf: ({ conversation, id }) => `${conversation.id}/${id}`,
  rankOf: ({ sentAt }) => sentAt,
};

async function mentionsMe(tx: Transaction, content: MessageContent, origin: Origin) {
  const { conversation, ownSeatId, author } = origin;
  if (conversation.kind !== 'group' || author.mine) return false;
  const words = wordsOf(content);
  if (words && mentionsIn(words).some(({ seatId }) => seatId === ownSeatId)) return true;
  if (content.replyTo === undefined) return false;
  return (await tx.get(messagesOf(conversation.id), content.replyTo))?.mine ?? false;
}

/** A second copy from its author can only make a message understood, or prove that it was sent. */
function completed(known: Message, copy: Message): Message {
  if (!isAuthor(copy, known)) return known;
  if (known.content.type === 'unknown') return { ...known, content: copy.content };
  const sent = advanced(known, 'sent');
  return sent === known
    ? known
    : { ...sent, sentAt: copy.sentAt, anonymousAlias: copy.anonymousAlias };
}

/** Receiving what shows as a bubble, alike in direct chats and groups. */
export function createArrivals({ store, handlers, history, identity }: Core, receipts: Receipts) {
  const mayShow = ({ amendment, conversation }: Origin) =>
    !amendment && conversation.id !== identity.userId;

  async function receive(tx: Transaction, content: MessageContent, origin: Origin) {
    if (!mayShow(origin)) return;
    const { id, conversation, author, sentAt } = origin;
    const message: Message = {
      id,
      conversationId: conversation.id,
      content,
      sentAt,
      status: 'sent',
      ...author,
      ...(author.mine && author.authorKey !== undefined && { anonymous: true }),
      ...((await mentionsMe(tx, content, origin)) && { mentionsMe: true }),
    };
    if (!(await history.add(tx, conversation, message))) {
      await history.update(tx, conversation, id, (known) => completed(known, message));
    }
    receipts.noteArrival(tx, origin);
  }

  handlers.onUnknownContent = async (tx, original, origin) => {
    if (mayShow(origin)) tx.put(awaitingUpdate, { ...origin, type: original.type });
    await receive(tx, { ...framing.safeParse(original).data, type: 'unknown', original }, origin);
  };

  async function reopen(tx: Transaction, origin: Origin) {
    const { id, conversation } = origin;
    const keptContent = async () => (await tx.get(messagesOf(conversation.id), id))?.content;
    const kept = await keptContent();
    if (kept?.type !== 'unknown') return;
    const plaintext = toUtf8(JSON.stringify(kept.original));
    await handlers.applyContent(tx, { ...origin, plaintext });
    const isNoBubble = (await keptContent())?.type === 'unknown';
    if (isNoBubble) await history.remove(tx, conversation, id);
  }

  return {
    /** Makes a type of content show as a bubble. */
    accept(schema: ContentSchema & z.ZodType<MessageContent>) {
      handlers.onContent(schema.safeExtend(framing.shape), (tx, content, origin) =>
        receive(tx, content as MessageContent, origin),
      );
    },

    /** Takes in again what an older version of the app had to keep unread. */
    reopenKept: () =>
      store.write(async (tx) => {
        for (const kept of await tx.list(awaitingUpdate)) {
          if (!handlers.knows(kept.type)) continue;
          await tx.attempt(() => reopen(tx, kept)).catch(reportFault);
          tx.delete(awaitingUpdate, awaitingUpdate.keyOf(kept));
        }
      }),
  };
}
