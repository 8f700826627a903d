import {
  conversations,
  messagesOf,
  unreadConversations,
} from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useLocalList, useLocalQuery } from '../hooks/use-local-query';

// Each fills the tallest phone, and no more is read before the first paint.
export const CHAT_PAGE_SIZE = 14;
export const MESSAGE_PAGE_SIZE = 24;

export const useConversations = () =>
  useLocalList({
    key: ['conversations'],
    shelves: [conversations],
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

export const useMessages = (chat: ConversationRef) =>
  useLocalList({
    key: ['messages', chat.id],
    shelves: [messagesOf(chat.id)],
    pageSize: MESSAGE_PAGE_SIZE,
    read: (messenger, limit) => messenger.messages.page(chat.id, { limit }),
  });
