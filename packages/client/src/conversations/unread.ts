import { isIncoming, type Message } from './message';

/** What I have not seen in a chat. The times are those of its oldest and newest such message. */
export interface Unread {
  unread: number;
  unreadMentions?: number;
  unreadSince?: number;
  unreadUntil?: number;
}

export const ALL_READ: Unread = {
  unread: 0,
  unreadMentions: undefined,
  unreadSince: undefined,
  unreadUntil: undefined,
};

export function plusUnread(before: Unread, { sentAt, mentionsMe = false }: Message): Unread {
  const { unread, unreadMentions = 0, unreadSince = sentAt, unreadUntil = sentAt } = before;
  return {
    unread: unread + 1,
    unreadMentions: unreadMentions + Number(mentionsMe),
    unreadSince: Math.min(unreadSince, sentAt),
    unreadUntil: Math.max(unreadUntil, sentAt),
  };
}

export function minusUnread(before: Unread, message: Message): Partial<Unread> {
  const { unread, unreadMentions = 0, unreadSince = Infinity } = before;
  if (!isIncoming(message) || message.sentAt < unreadSince) return {};
  if (unread === 1) return ALL_READ;
  return {
    unread: unread - 1,
    unreadMentions: Math.max(unreadMentions - Number(message.mentionsMe ?? false), 0),
  };
}
