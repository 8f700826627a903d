import { drafts, type Draft } from '@waxwing/client/conversations/drafts';
import type { Message } from '@waxwing/client/conversations/message';
import { reactionsOf } from '@waxwing/client/conversations/reactions';
import {
  conversations,
  messagesOf,
  unreadConversations,
} from '@waxwing/client/conversations/shelves';
import type { Unread } from '@waxwing/client/conversations/unread';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { queueOf } from '@waxwing/client/messaging/queue';
import { uniqBy } from 'es-toolkit';
import { useId, useMemo } from 'react';
import { useStore } from 'zustand';
import { useMessenger } from '../hooks/services';
import { useLocalList, useLocalQuery } from '../hooks/use-local-query';

// Each fills the tallest phone, and no more is read before the first paint.
export const CHAT_PAGE_SIZE = 14;
export const MESSAGE_PAGE_SIZE = 24;

/** The outbox too, since an edit or a reaction shows while it waits there. */
const shelvesOf = ({ id }: ConversationRef) => [messagesOf(id), queueOf(id)];

export const useConversations = () =>
  useLocalList({
    key: ['conversations'],
    shelves: [conversations, drafts],
    pageSize: CHAT_PAGE_SIZE,
    read: (messenger, limit) => messenger.conversations.list({ limit }),
  });

export const useConversation = (chat: ConversationRef) =>
  useLocalQuery({
    key: ['conversation', chat.id],
    shelves: [conversations],
    read: (messenger) => messenger.conversations.get(chat),
  }).data;

export const useUnreadChatCount = () =>
  useLocalQuery({
    key: ['unread chats'],
    shelves: [unreadConversations],
    read: (messenger) => messenger.conversations.countUnread(),
  }).data ?? 0;

export const useIsTyping = ({ id }: ConversationRef) =>
  useStore(useMessenger().typing.typists, (userIds) => userIds.includes(id));

export interface Opening {
  draft: Draft;
  unread: Unread;
}

/** A chat as it stood when this screen opened it. It is read once. */
export const useOpening = (chat: ConversationRef) =>
  useLocalQuery({
    key: ['opening', useId(), chat.id],
    shelves: [],
    async read({ conversations }): Promise<Opening> {
      const [draft, unread] = await Promise.all([
        conversations.readDraft(chat),
        conversations.get(chat),
      ]);
      return { draft, unread };
    },
  });

/** The messages on both sides of a time or, with none, the latest. Each side grows on demand. */
export function useMessagesAround(chat: ConversationRef, sentAt: number | undefined) {
  const side = { shelves: shelvesOf(chat), pageSize: MESSAGE_PAGE_SIZE };
  const after = sentAt === undefined ? undefined : { sentAt };
  const before = after && { sentAt: after.sentAt + 1 };
  const older = useLocalList({
    ...side,
    key: ['messages up to', chat.id, sentAt],
    read: ({ messages }, limit) => messages.page(chat.id, { before, limit }),
  });
  const newer = useLocalList({
    ...side,
    key: ['messages after', chat.id, sentAt],
    read: async ({ messages }, limit) => (after ? messages.page(chat.id, { after, limit }) : []),
  });
  const [late, early] = [newer.query.data, older.query.data];
  const data = useMemo(
    () => late && early && uniqBy([...late, ...early], ({ id }) => id),
    [late, early],
  );
  const { error, refetch } = older.query.error ? older.query : newer.query;
  return { older, newer, query: { data, error, refetch } };
}

/** Null once it has gone. */
export const useMessage = (chat: ConversationRef, id: string | undefined) =>
  useLocalQuery({
    key: ['message', chat.id, id],
    shelves: shelvesOf(chat),
    enabled: id !== undefined,
    read: async ({ messages }) => (await messages.get(chat.id, id ?? '')) ?? null,
  }).data;

export const useReactions = ({ conversationId, id }: Message) =>
  useLocalQuery({
    key: ['reactions', conversationId, id],
    shelves: [reactionsOf(conversationId)],
    read: ({ messages }) => messages.reactions(conversationId, id),
  });
