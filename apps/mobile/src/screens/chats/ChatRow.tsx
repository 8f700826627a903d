import { useNavigation } from '@react-navigation/native';
import type { ConversationSummary } from '@waxwing/client/conversations/conversations';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFormats } from '../../i18n/formats';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { ChatName } from '../conversation/ChatName';
import { MessagePreview } from '../conversation/MessagePreview';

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
  return (
    <Tappable onPress={() => navigation.navigate('Conversation', chat)} style={styles.row}>
      <Avatar id={id} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.start}>
            <ChatName chat={chat} />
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
          <CountBadge count={unread} label={t('tabs.unread', { count: unread })} />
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
