import { useNavigation } from '@react-navigation/native';
import { isMuted } from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useIsNarrow } from '../../hooks/use-is-narrow';
import { useNow } from '../../hooks/use-now';
import { useConversation } from '../../queries/conversations';
import { useGroupOf } from '../../queries/groups';
import { useChatName } from '../../queries/names';
import { showMenu, type MenuChoice } from '../../store/prompt';
import { MAX_BAR_FONT_SCALE, size, space } from '../../theme/tokens';
import { CallButtons } from '../calls/CallButtons';
import { moderates } from '../groups/my-place';
import { useDeletionChoice, useLifetimeChoice, usePinChoice } from './chat-choices';
import { ChatAvatar } from './ChatAvatar';
import { ChatName } from './ChatName';
import { ChatStatus } from './ChatStatus';
import { useMuteChoice } from './use-mute-choice';
import { useTakesPart } from './use-takes-part';

export function ConversationHeader({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const details = useDetailsChoice(chat);
  const menu = { title: useChatName(chat), choices: [details, ...useChatChoices(chat)] };
  return (
    <AppBar
      title={
        <Tappable accessibilityHint={details.label} onPress={details.onPress} style={styles.title}>
          {!isNarrow && <ChatAvatar chat={chat} size="small" />}
          <View style={styles.words}>
            <ChatName
              chat={chat}
              badge="none"
              variant={isNarrow ? 'button' : 'subtitle'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            />
            <ChatStatus chat={chat} />
          </View>
        </Tappable>
      }
      actions={
        <>
          <CallButtons chat={chat} />
          <IconButton icon="more" label={t('common.more')} onPress={() => showMenu(menu)} />
        </>
      }
    />
  );
}

function useChatChoices(chat: ConversationRef) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversation = useConversation(chat);
  const now = useNow();
  const takesPart = useTakesPart(chat);
  const group = useGroupOf(chat).data;
  const isDirect = chat.kind === 'direct';
  const lifetime = useLifetimeChoice(chat, conversation?.lifetimeMs);
  const wipe = useDeletionChoice(chat, 'wipe');
  return compact<MenuChoice | false>([
    {
      label: t('conversation.search.within'),
      icon: 'search',
      onPress: () => navigation.navigate('Search', { within: chat }),
    },
    usePinChoice(chat, conversation?.pinned),
    useMuteChoice(chat, conversation !== undefined && isMuted(conversation, now)),
    takesPart && (isDirect || moderates(group)) && lifetime,
    takesPart && (isDirect || group?.myRole === 'owner') && wipe,
  ]);
}

function useDetailsChoice({ kind, id }: ConversationRef): MenuChoice {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return kind === 'group'
    ? {
        label: t('groups.info'),
        icon: 'people',
        onPress: () => navigation.navigate('GroupInfo', { groupId: id }),
      }
    : {
        label: t('conversation.viewContact'),
        icon: 'person',
        onPress: () => navigation.navigate('Contact', { userId: id }),
      };
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1, alignItems: 'flex-start' },
});
