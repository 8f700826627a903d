import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import { createArrivals } from './arrivals';
import { textContent, type Message } from './message';
import type { Receipts } from './receipts';
import { createSending } from './sending';
import { messagesOf } from './shelves';

interface PageOptions {
  before?: Pick<Message, 'id' | 'sentAt'>;
  limit?: number;
}

export type Messages = ReturnType<typeof createMessages>;

/** All that can be done with one message, alike in direct chats and groups. */
export function createMessages(core: Core, receipts: Receipts) {
  const { store, outbox, history } = core;
  const arrivals = createArrivals(core, receipts);
  arrivals.accept(textContent);
  return {
    ...arrivals,
    ...createSending(core),

    /** Newest first. */
    page: (conversationId: string, { before, limit }: PageOptions = {}) =>
      store.list(messagesOf(conversationId), {
        before: before && { rank: before.sentAt, key: before.id },
        descending: true,
        limit,
      }),

    deleteForMe: (chat: ConversationRef, id: string) =>
      store.write(async (tx) => {
        outbox.cancel(tx, chat.id, id);
        await history.remove(tx, chat, id);
      }),
  };
}
