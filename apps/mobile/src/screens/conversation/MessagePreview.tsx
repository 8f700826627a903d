import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAuthorName } from '../../queries/names';
import { space } from '../../theme/tokens';
import type { MessageProps } from './bodies/message-type';
import { messageType } from './bodies/message-types';

/** A message in one line. The author and the words are apart, since each has its own direction. */
export function MessagePreview({ chat, message }: MessageProps) {
  const { t } = useTranslation();
  const { Preview, isLine } = messageType(message.content.type);
  const name = useAuthorName(chat, message);
  return (
    <View style={styles.line}>
      {!isLine && name !== '' && (
        <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.author}>
          {t('chats.author', { name })}
        </Text>
      )}
      <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.words}>
        <Preview chat={chat} message={message} content={message.content} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', gap: space.xs },
  author: { flexShrink: 0, maxWidth: '50%' },
  words: { flexShrink: 1 },
});
