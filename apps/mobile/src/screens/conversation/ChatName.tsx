import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { PersonName, type PersonNameProps } from '../../components/PersonName';
import { useContact } from '../../queries/contacts';
import { useChatName } from '../../queries/names';

type ChatNameProps = { chat: ConversationRef } & Omit<PersonNameProps, 'person'>;

/** The other person's name, or the group's in the same style. */
export function ChatName({ chat, ...text }: ChatNameProps) {
  const contact = useContact(chat.id).data;
  return <PersonName person={{ ...contact, nickname: useChatName(chat) }} {...text} />;
}
