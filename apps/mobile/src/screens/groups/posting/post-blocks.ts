import type { PostBlock } from '@waxwing/client/groups/view';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { useRefetchAt } from '../../../hooks/use-refetch-at';
import { useUntil } from '../../../hooks/use-until';
import { describeCode } from '../../../i18n/describe-error';
import { useGroupOf, useMyAlias } from '../../../queries/groups';
import { endingOf } from '../my-place';

/** What would make the server refuse a post now, under my name or under my alias. */
export function usePostBlock(chat: ConversationRef, anonymous = false): PostBlock | undefined {
  const query = useGroupOf(chat);
  const block = anonymous ? query.data?.anonymousPostBlock : query.data?.postBlock;
  const until = useMyAlias(chat, anonymous)?.mutedUntil;
  useRefetchAt(query, block?.until);
  return until ? { code: 'ALIAS_MUTED', until } : block;
}

/** Why a group's composer is closed to me, if it is. Slow mode leaves it open, to write ahead. */
export function useGroupObstacle(chat: ConversationRef): string | undefined {
  const { t } = useTranslation();
  const until = useUntil();
  const group = useGroupOf(chat).data;
  const block = usePostBlock(chat);
  const ending = group && endingOf(group);
  if (ending) return t(`groups.endings.${ending}`);
  if (group?.state === 'awaiting-admin') return t('groups.posting.awaitingAdmin');
  if (!block || block.code === 'SLOW_MODE') return undefined;
  return block.until
    ? t('groups.mutedUntil', { time: until(block.until) })
    : describeCode(t, block.code);
}
