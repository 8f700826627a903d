import { Refusal } from '@waxwing/shared/errors';
import { MAX_TEXT_GRAPHEMES } from '@waxwing/shared/messages/limits';
import { fitsGraphemes } from '@waxwing/shared/text';
import type { Core } from '../core';
import type { ConversationRef, Origin } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { advanced, textContent, type Message, type MessageContent } from './message';
import type { Receipts } from './receipts';
import { messagesOf } from './shelves';

interface PageOptions {
  before?: Pick<Message, 'id' | 'sentAt'>;
  limit?: number;
}

export type Messages = ReturnType<typeof createMessages>;

/** Sending and receiving what shows as a bubble, alike in direct chats and groups. */
export function createMessages(
  { store, outbox, handlers, history, newId }: Core,
  receipts: Receipts,
) {
  async function receive(tx: Transaction, content: MessageContent, origin: Origin) {
    const { id, conversation, author, sentAt } = origin;
    await history.add(tx, conversation, { id, content, sentAt, status: 'sent', ...author });
    receipts.noteArrival(tx, origin);
  }

  const enqueue = (
    tx: Transaction,
    conversation: ConversationRef,
    { id, content, anonymous }: Pick<Message, 'id' | 'content' | 'anonymous'>,
  ) => outbox.add(tx, { id, conversation, content, anonymous, mayFail: true });

  /** Answers with the message's id once it is saved, long before it may be sent. */
  const send = (
    chat: ConversationRef,
    content: MessageContent,
    { anonymous }: Pick<Message, 'anonymous'> = {},
  ) =>
    store.write(async (tx) => {
      const message = { id: newId(), content, anonymous, sentAt: await history.nextTime(tx, chat) };
      await history.add(tx, chat, { ...message, mine: true, status: 'sending' });
      await enqueue(tx, chat, message);
      return message.id;
    });

  handlers.onContent(textContent, receive);
  handlers.onUnknownContent = (tx, original, origin) =>
    receive(tx, { type: 'unknown', original }, origin);

  outbox.onSettled((tx, { id, conversation }, outcome) =>
    history.update(tx, conversation, id, (message) => {
      if (!(outcome instanceof Refusal)) {
        return {
          ...advanced(message, 'sent'),
          sentAt: outcome.sentAt,
          anonymousAlias: outcome.alias,
        };
      }
      return message.status === 'sending'
        ? { ...message, status: 'failed', failure: outcome.code }
        : message;
    }),
  );

  return {
    /** Newest first. */
    page: (conversationId: string, { before, limit }: PageOptions = {}) =>
      store.list(messagesOf(conversationId), {
        before: before && { rank: before.sentAt, key: before.id },
        descending: true,
        limit,
      }),

    async sendText(chat: ConversationRef, typed: string, options?: Pick<Message, 'anonymous'>) {
      const body = typed.trim();
      if (!body) throw new Refusal('TEXT_EMPTY');
      if (!fitsGraphemes(body, MAX_TEXT_GRAPHEMES)) throw new Refusal('TEXT_TOO_LONG');
      return send(chat, { type: 'text', body }, options);
    },

    /** It keeps its id, so the other side shows one copy even if the first did arrive. */
    retry: (chat: ConversationRef, id: string) =>
      store.write(async (tx) => {
        const message = await tx.get(messagesOf(chat.id), id);
        if (message?.status !== 'failed') return;
        await history.update(tx, chat, id, () => advanced(message, 'sending'));
        await enqueue(tx, chat, message);
      }),

    deleteForMe: (chat: ConversationRef, id: string) =>
      store.write(async (tx) => {
        outbox.cancel(tx, chat.id, id);
        await history.remove(tx, chat, id);
      }),
  };
}
