import type { StreamFrame } from '@waxwing/shared/relay/frames';
import { groupBy } from 'es-toolkit';
import type { ConversationRef } from '../messaging/channel';
import type { Reader, Shelf } from '../store/shelf';
import type { Message } from './message';
import type { Unread } from './unread';

export type Choice = 'mutedUntil' | 'pinned' | 'lifetimeMs';

export interface Conversation extends ConversationRef, Unread {
  lastMessageAt: number;
  mutedUntil?: number;
  pinned?: boolean;
  /** Deleted from my list, until its next message. */
  hidden?: boolean;
  /** How long new messages last, unless it is zero. */
  lifetimeMs?: number;
  /** The server's time for each choice that stands. */
  chosenAt?: Partial<Record<Choice, number>>;
  wipedUpTo?: number;
  /** News of my reading on another device may get here before the messages do. */
  seenElsewhereUpTo?: number;
}

export const isMuted = ({ mutedUntil = 0 }: Conversation, now: number) => mutedUntil > now;

export const HIDDEN_RANK = -1;

/** Above any time, so that pinned chats come first and keep their order. */
const PINNED_RANK = 2 ** 50;

export const conversations: Shelf<Conversation> = {
  name: 'conversations',
  keyOf: ({ id }) => id,
  rankOf: ({ lastMessageAt, pinned, hidden }) =>
    hidden ? HIDDEN_RANK : lastMessageAt + (pinned ? PINNED_RANK : 0),
  warm: true,
};

/** Ids, so that the tab's badge is a count and opens no record. */
export const unreadConversations: Shelf<string> = { name: 'unread', keyOf: (id) => id };

export const messagesOf = (conversationId: string): Shelf<Message> => ({
  name: `messages/${conversationId}`,
  keyOf: ({ id }) => id,
  rankOf: ({ sentAt }) => sentAt,
  warm: true,
});

/** What was deleted, so that a late copy does not bring it back. */
export const deletedOf = (conversationId: string): Shelf<Pick<Message, 'id' | 'sentAt'>> => ({
  name: `deleted/${conversationId}`,
  keyOf: ({ id }) => id,
  rankOf: ({ sentAt }) => sentAt,
});

/** A chat that has no messages yet is not stored. */
export const readConversation = async (
  reader: Reader,
  { kind, id }: ConversationRef,
): Promise<Conversation> =>
  (await reader.get(conversations, id)) ?? { kind, id, lastMessageAt: 0, unread: 0 };

/** Asks in a few queries what adding a page's messages would ask one by one. */
export async function prefetchMessages(tx: Reader, page: readonly StreamFrame[]) {
  const envelopes = page.filter((frame) => frame.type === 'envelope');
  const byChat = groupBy(envelopes, ({ post, from, to }) => (post ? to : (from ?? to)));
  for (const [conversationId, frames] of Object.entries(byChat)) {
    const ids = frames.map(({ id }) => id);
    await tx.getMany(messagesOf(conversationId), ids);
    await tx.getMany(deletedOf(conversationId), ids);
  }
}
