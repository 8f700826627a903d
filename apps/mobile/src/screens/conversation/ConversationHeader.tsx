import { useNavigation } from '@react-navigation/native';
import { isMuted } from '@waxwing/client/conversations/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { useConversation } from '../../queries/conversations';
import { useGroupOf } from '../../queries/groups';
import { useChatName } from '../../queries/names';
import { showMenu, type MenuChoice } from '../../store/prompt';
import { MAX_BAR_FONT_SCALE, size, space } from '../../theme/tokens';
import { endingOf } from '../groups/ending';
import { ChatName } from './ChatName';
import { useMuteChoice } from './use-mute-choice';

export function ConversationHeader({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const group = useGroupOf(chat).data;
  const conversation = useConversation(chat);
  const now = useNow();
  const details = useDetailsChoice(chat);
  const mute = useMuteChoice(chat, conversation !== undefined && isMuted(conversation, now));
  const menu = { title: useChatName(chat), choices: [details, mute] };
  return (
    <AppBar
      title={
        <Tappable accessibilityHint={details.label} onPress={details.onPress} style={styles.title}>
          <Avatar id={chat.id} size="small" />
          <View style={styles.words}>
            <ChatName chat={chat} variant="subtitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
            {group && !endingOf(group) && (
              <Text
                variant="label"
                tone="quiet"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t('groups.memberCount', { count: group.memberCount })}
              </Text>
            )}
          </View>
        </Tappable>
      }
      actions={<IconButton icon="more" label={t('common.more')} onPress={() => showMenu(menu)} />}
    />
  );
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
