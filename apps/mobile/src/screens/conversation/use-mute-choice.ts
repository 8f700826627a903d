import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { useTranslation } from 'react-i18next';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { showMenu, type MenuChoice } from '../../store/prompt';

const CENTURY_MS = 36_525 * DAY_MS;

const SPANS = [
  ['hour', HOUR_MS],
  ['eightHours', 8 * HOUR_MS],
  ['week', 7 * DAY_MS],
  ['always', CENTURY_MS],
] as const;

export function useMuteChoice(chat: ConversationRef, muted: boolean): MenuChoice {
  const { t } = useTranslation();
  const { conversations, now } = useMessenger();
  const mute = useAction((until: number | undefined) => conversations.mute(chat, until));
  if (muted) return { label: t('chats.unmute'), icon: 'bell', onPress: () => mute.run(undefined) };

  const choices = SPANS.map(([name, spanMs]) => ({
    label: t(`chats.muteFor.${name}`),
    onPress: () => mute.run(now() + spanMs),
  }));
  return {
    label: t('chats.mute'),
    icon: 'bellOff',
    onPress: () => showMenu({ title: t('chats.mute'), choices }),
  };
}
