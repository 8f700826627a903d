import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { useContact } from '../../queries/contacts';
import { useGroupOf } from '../../queries/groups';
import { endingOf } from '../groups/ending';

/** Why I cannot write in this chat, if so. The server enforces it; this only explains. */
export function useSendingObstacle(chat: ConversationRef): string | undefined {
  const { t } = useTranslation();
  const contact = useContact(chat.id).data;
  const group = useGroupOf(chat).data;
  const ending = group && endingOf(group);
  if (ending) return t(`groups.endings.${ending}`);
  if (!contact || contact.state === 'accepted') return undefined;
  return t(contact.state === 'blocked' ? 'conversation.blocked' : 'conversation.notAContact');
}
