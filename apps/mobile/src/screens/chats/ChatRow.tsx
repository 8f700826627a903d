import { useNavigation } from '@react-navigation/native';
import type { ConversationSummary } from '@waxwing/client/conversations/conversations';
import { isMuted } from '@waxwing/client/conversations/shelves';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLongPressMenu } from '../../hooks/use-long-press-menu';
import { useFormats } from '../../i18n/formats';
import { useChatName } from '../../queries/names';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { ChatName } from '../conversation/ChatName';
import { MessagePreview } from '../conversation/MessagePreview';
import { useMuteChoice } from '../conversation/use-mute-choice';

interface ChatRowProps {
  conversation: ConversationSummary;
  now: number;
}

export const ChatRow = memo(function ChatRow({ conversation, now }: ChatRowProps) {
  const { kind, id, unread, lastMessage, lastMessageAt } = conversation;
  const chat = { kind, id };
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const muted = isMuted(conversation, now);
  const menu = useLongPressMenu({
    title: useChatName(chat),
    choices: [useMuteChoice(chat, muted)],
  });
  return (
    <Tappable
      onPress={() => navigation.navigate('Conversation', chat)}
      onLongPress={menu.show}
      style={styles.row}
      {...menu.accessibility}
    >
      <Avatar id={id} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.start}>
            <ChatName chat={chat} />
            {muted && <Icon name="bellOff" size={14} tone="quiet" label={t('chats.muted')} />}
          </View>
          {lastMessageAt > 0 && (
            <Text variant="caption" tone="quiet">
              {formats.moment(lastMessageAt, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <View style={styles.start}>
            {lastMessage && <MessagePreview chat={chat} message={lastMessage} />}
          </View>
          <CountBadge count={unread} quiet={muted} label={t('tabs.unread', { count: unread })} />
        </View>
      </View>
    </Tappable>
  );
}, isEqual);

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  start: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
}));
