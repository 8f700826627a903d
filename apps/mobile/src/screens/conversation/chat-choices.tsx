import type { Conversation } from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm, showMenu, type MenuChoice } from '../../store/prompt';
import { space } from '../../theme/tokens';
import { describeLifetime, LIFETIMES_MS } from './lifetimes';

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
  const change = useAction((lifetimeMs: number) => conversations.setLifetime(chat, lifetimeMs));
  const title = t('conversation.lifetime.title');
  const choices = LIFETIMES_MS.map((lifetimeMs) => ({
    label: describeLifetime(t, lifetimeMs),
    selected: lifetimeMs === presentMs,
    onPress: () => {
      if (lifetimeMs !== presentMs) change.run(lifetimeMs);
    },
  }));
  const content = (
    <Text tone="quiet" style={styles.hint}>
      {t('conversation.lifetime.hint')}
    </Text>
  );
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

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.l, paddingBottom: space.s } });
