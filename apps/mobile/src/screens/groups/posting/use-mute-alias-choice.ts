import type { Message } from '@waxwing/client/conversations/message';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { useMessenger } from '../../../hooks/services';
import { useGroupOf } from '../../../queries/groups';
import type { MenuChoice } from '../../../store/prompt';
import { moderates } from '../my-place';
import { useMuteMenu } from '../use-mute-menu';

/** For an admin, on someone else's anonymous post. */
export function useMuteAliasChoice(
  chat: ConversationRef,
  { anonymousAlias: alias, sentAt, mine }: Message,
): MenuChoice | undefined {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const group = useGroupOf(chat).data;
  const menu = useMuteMenu();
  if (alias === undefined || mine || !moderates(group)) return undefined;
  const name = t('conversation.anonymous', { alias });
  return {
    label: t('groups.mute.title', { name }),
    icon: 'microphoneOff',
    onPress: () =>
      menu.show({
        name,
        hint: t('groups.mute.aliasHint'),
        mute: (durationMs) => groups.muteAlias(chat.id, { alias, sentAt }, durationMs),
        unmute: () => groups.unmuteAlias(chat.id, { alias, sentAt }),
      }),
  };
}
