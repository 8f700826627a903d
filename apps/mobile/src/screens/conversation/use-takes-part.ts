import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useContact } from '../../queries/contacts';
import { useGroupOf } from '../../queries/groups';
import { endingOf } from '../groups/my-place';

/** Whether I am still a contact or a member, so that what I do here can reach anyone. */
export function useTakesPart(chat: ConversationRef) {
  const contact = useContact(chat.id).data;
  const group = useGroupOf(chat).data;
  return group ? !endingOf(group) : contact?.state === 'accepted';
}
