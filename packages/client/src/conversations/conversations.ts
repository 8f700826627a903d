import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Message } from './message';
import type { Receipts } from './receipts';
import {
  conversations,
  messagesOf,
  readConversation,
  unreadConversations,
  type Conversation,
} from './shelves';

export interface ConversationSummary extends Conversation {
  lastMessage: Message | undefined;
}

/** The list of chats, and what I do to a chat as a whole. */
export function createConversations({ store, history }: Core, receipts: Receipts) {
  // Read afresh and never copied, so that a preview cannot outlive its message.
  async function summarise(conversation: Conversation): Promise<ConversationSummary> {
    const [lastMessage] = await store.list(messagesOf(conversation.id), {
      descending: true,
      limit: 1,
    });
    return { ...conversation, lastMessage };
  }

  return {
    /** By last activity. */
    async list({ limit }: { limit?: number } = {}) {
      return Promise.all(
        (await store.list(conversations, { descending: true, limit })).map(summarise),
      );
    },

    get: (chat: ConversationRef) => readConversation(store, chat),

    /** How many chats that are not muted have something unread. */
    countUnread: () => store.count(unreadConversations),

    markRead: (chat: ConversationRef) =>
      store.write(async (tx) => {
        const { unreadSince, unreadUntil } = await readConversation(tx, chat);
        if (unreadSince === undefined || unreadUntil === undefined) return;
        await receipts.noteReading(tx, chat, unreadSince);
        await history.markSeen(tx, chat, unreadUntil);
      }),

    /** With no time, unmutes. */
    mute: (chat: ConversationRef, mutedUntil: number | undefined) =>
      store.write((tx) => history.changeConversation(tx, chat, () => ({ mutedUntil }))),
  };
}
