import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useAccount } from '../../../hooks/services';
import { useGroupOf } from '../../../queries/groups';
import { useSpeakerName } from '../../../queries/names';

/** Whom a gift or a share went to: an account in a direct chat, or a seat in a group. */
export function useRecipient(chat: ConversationRef, id: string) {
  const myIds = [useAccount().id, useGroupOf(chat).data?.mySeatId];
  const isMe = myIds.includes(id);
  return { isMe, name: useSpeakerName(chat, { mine: isMe, senderId: id }) };
}
