import { isBubble } from '@waxwing/client/conversations/message';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAuthorName } from '../../queries/names';
import { space } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import type { MessageProps } from './bodies/message-type';
import { messageType } from './bodies/message-types';

/** A message of any type as bare words, to go inside a line of text. */
export function PreviewWords({ chat, message }: MessageProps) {
  const { Preview } = messageType(message.content.type);
  return <Preview chat={chat} message={message} content={message.content} />;
}

/** A message in one line. Children take the place of its first words. */
export function MessagePreview({
  children,
  lines,
  ...props
}: PropsWithChildren<MessageProps & { lines?: number }>) {
  const name = useAuthorName(props.chat, props.message);
  return (
    <PreviewLine name={isBubble(props.message) ? name : ''} lines={lines}>
      {children ?? <PreviewWords {...props} />}
    </PreviewLine>
  );
}

/** The name and the words are apart, since each has its own direction. */
export function PreviewLine({
  name,
  tone = 'quiet',
  lines = 1,
  children,
}: PropsWithChildren<{ name: string; tone?: Tone; lines?: number }>) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {name !== '' && (
        <Text variant="caption" tone={tone} numberOfLines={1} style={styles.author}>
          {t('chats.author', { name })}
        </Text>
      )}
      <Text variant="caption" tone="quiet" numberOfLines={lines} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', gap: space.xs },
  author: { flexShrink: 0, maxWidth: '75%' },
  words: { flexShrink: 1 },
});
