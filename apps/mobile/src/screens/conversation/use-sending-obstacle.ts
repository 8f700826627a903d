import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { useContact } from '../../queries/contacts';
import { useGroupObstacle } from '../groups/posting/post-blocks';

/** Why I cannot write in this chat, if so. The server enforces it; this only explains. */
export function useSendingObstacle(chat: ConversationRef): string | undefined {
  const { t } = useTranslation();
  const contact = useContact(chat.id).data;
  const groupObstacle = useGroupObstacle(chat);
  if (chat.kind === 'group') return groupObstacle;
  if (!contact || contact.state === 'accepted') return undefined;
  return t(contact.state === 'blocked' ? 'conversation.blocked' : 'conversation.notAContact');
}
