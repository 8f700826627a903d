import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { describeCode } from '../../i18n/describe-error';
import { size, space } from '../../theme/tokens';
import type { MessageProps } from './bodies/message-type';

export function RetryButton({ chat, message: { id, failure } }: MessageProps) {
  const { t } = useTranslation();
  const { messages } = useMessenger();
  const retry = useAction(() => messages.retry(chat, id));
  return (
    <Tappable onPress={() => retry.run()} style={styles.button}>
      <View style={styles.words}>
        <Text variant="strongCaption" tone="danger">
          {t('conversation.retry')}
        </Text>
        {failure && (
          <Text variant="small" tone="quiet" style={styles.cause}>
            {describeCode(t, failure)}
          </Text>
        )}
      </View>
      <Icon name="retry" size={18} tone="danger" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  words: { flexShrink: 1, alignItems: 'flex-end', paddingVertical: space.xs },
  cause: { textAlign: 'end' },
});
