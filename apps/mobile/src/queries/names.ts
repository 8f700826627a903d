import type { Author, ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { useContact } from './contacts';

/** Empty for the moment that it takes to read. */
export function useChatName(chat: ConversationRef): string {
  const { t } = useTranslation();
  const contact = useContact(chat.id).data;
  return contact === null ? t('conversation.unknownPerson') : (contact?.nickname ?? '');
}

/** Empty for the other person in a direct chat, who needs no naming. */
export function useAuthorName(_chat: ConversationRef, { mine }: Author): string {
  const { t } = useTranslation();
  return mine ? t('common.you') : '';
}
