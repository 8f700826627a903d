import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { ComponentProps } from 'react';
import { Avatar } from '../../brand/Avatar';
import { useContact } from '../../queries/contacts';

type ChatAvatarProps = { chat: ConversationRef } & Pick<ComponentProps<typeof Avatar>, 'size'>;

export function ChatAvatar({ chat: { id }, size }: ChatAvatarProps) {
  return <Avatar id={id} avatarId={useContact(id).data?.avatarId} size={size} />;
}
