import type { Conversation } from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { useTranslation } from 'react-i18next';
import { MenuHint } from '../../components/MenuHint';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useFormats } from '../../i18n/formats';
import { askToConfirm, showMenu, type MenuChoice } from '../../store/prompt';

const LIFETIMES_MS = [0, 5 * MINUTE_MS, HOUR_MS, DAY_MS, 7 * DAY_MS, 28 * DAY_MS, 90 * DAY_MS];

export function usePinChoice(chat: ConversationRef, pinned: Conversation['pinned']): MenuChoice {
  const { t } = useTranslation();
  const { conversations } = useMessenger();
  const toggle = useAction(() => conversations.pin(chat, !pinned));
  return {
    label: t(pinned ? 'conversation.unpin' : 'conversation.pin'),
    icon: 'pin',
    onPress: toggle.run,
  };
}

export function useLifetimeChoice(chat: ConversationRef, presentMs = 0): MenuChoice {
  const { t } = useTranslation();
  const { conversations } = useMessenger();
  const formats = useFormats();
  const change = useAction((lifetimeMs: number) => conversations.setLifetime(chat, lifetimeMs));
  const title = t('conversation.lifetime.title');
  const choices = LIFETIMES_MS.map((lifetimeMs) => ({
    label: lifetimeMs > 0 ? formats.duration(lifetimeMs) : t('conversation.lifetime.off'),
    selected: lifetimeMs === presentMs,
    onPress: () => {
      if (lifetimeMs !== presentMs) change.run(lifetimeMs);
    },
  }));
  const content = <MenuHint>{t('conversation.lifetime.hint')}</MenuHint>;
  return { label: title, icon: 'timer', onPress: () => showMenu({ title, content, choices }) };
}

/** `wipe` is for everyone in the chat, and `clear` for me alone. */
export function useDeletionChoice(chat: ConversationRef, reach: 'wipe' | 'clear'): MenuChoice {
  const { t } = useTranslation();
  const { conversations } = useMessenger();
  const remove = useAction(() =>
    reach === 'wipe' ? conversations.wipe(chat) : conversations.deleteForMe(chat),
  );
  const words = `conversation.${reach}.${chat.kind}` as const;
  const onPress = () =>
    askToConfirm({
      title: t(`${words}.title`),
      message: t(`${words}.message`),
      action: t(`${words}.action`),
      destructive: true,
      onConfirm: remove.run,
    });
  return { label: t(`${words}.label`), icon: 'trash', destructive: true, onPress };
}
