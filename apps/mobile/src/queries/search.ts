import { acquaintances } from '@waxwing/client/contacts/shelf';
import { conversations } from '@waxwing/client/conversations/shelves';
import { groupRecords } from '@waxwing/client/groups/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useMemo } from 'react';
import { useMessenger } from '../hooks/services';
import { useLocalList, useLocalQuery } from '../hooks/use-local-query';

const RESULT_PAGE_SIZE = 20;

export function useFoundMessages(typed: string, within: ConversationRef | undefined) {
  const { messages } = useMessenger();
  const resultsUpTo = useMemo(() => messages.holdSearch(typed, within), [messages, typed, within]);
  return useLocalList({
    key: ['found messages', within?.id, typed],
    shelves: [conversations],
    pageSize: RESULT_PAGE_SIZE,
    read: (_, limit) => resultsUpTo(limit),
  });
}

export const useFoundChats = (typed: string) =>
  useLocalQuery({
    key: ['found chats', typed],
    shelves: [acquaintances, groupRecords],
    read: (messenger) => messenger.conversations.findByName(typed, RESULT_PAGE_SIZE),
  }).data;
