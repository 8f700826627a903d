import type { Author, ConversationRef } from '@waxwing/client/messaging/channel';
import type { Badge } from '@waxwing/shared/billing/tiers';
import { useTranslation } from 'react-i18next';
import { useMyBadge } from './billing';
import { useContact } from './contacts';
import { useGroupOf, useSeatProfiles } from './groups';

// Each name is empty for the moment that it takes to read.

export function useChatName(chat: ConversationRef): string {
  const { t } = useTranslation();
  const contact = useContact(chat.id).data;
  const group = useGroupOf(chat).data;
  if (chat.kind === 'group') return group?.name ?? '';
  return contact === null ? t('conversation.unknownPerson') : (contact?.nickname ?? '');
}

export function useSeatNames(groupId: string, seatIds: string[]) {
  const { t } = useTranslation();
  const profiles = useSeatProfiles(groupId, seatIds);
  return (seatId: string): string =>
    profiles ? (profiles[seatId]?.nickname ?? t('conversation.unknownPerson')) : '';
}

/** Also empty for the other person in a direct chat, who needs no naming. */
export function useAuthorName(
  chat: ConversationRef,
  { mine, senderId, anonymousAlias }: Author,
): string {
  const { t } = useTranslation();
  const seatId = chat.kind === 'group' && !mine ? senderId : undefined;
  const nameOf = useSeatNames(chat.id, seatId ? [seatId] : []);
  if (mine) return t('common.you');
  if (anonymousAlias !== undefined) return t('conversation.anonymous', { alias: anonymousAlias });
  return seatId ? nameOf(seatId) : '';
}

/** The same, where the other person in a direct chat does need naming. */
export function useSpeakerName(chat: ConversationRef, author: Author): string {
  const chatName = useChatName(chat);
  return useAuthorName(chat, author) || (chat.kind === 'direct' ? chatName : '');
}

/** An anonymous post has no seat, and so no picture or badge. */
export function useSeatProfile(groupId: string, seatId: string | undefined) {
  const profiles = useSeatProfiles(groupId, seatId ? [seatId] : []);
  return seatId ? profiles?.[seatId] : undefined;
}

export function useSpeakerBadge(chat: ConversationRef, author: Author): Badge {
  const mine = useMyBadge();
  const contact = useContact(chat.id).data;
  const seat = useSeatProfile(chat.id, chat.kind === 'group' ? author.senderId : undefined);
  if (author.anonymousAlias !== undefined) return {};
  return author.mine ? mine : (seat ?? contact ?? {});
}
