import type { Message } from '@waxwing/client/conversations/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTransferProgress } from '../../queries/media';
import { fills, space } from '../../theme/tokens';

/** A strip along the foot of a photo, for as long as it is going up or coming down. */
export function TransferBadge({ message }: { message: Message }) {
  const { t } = useTranslation();
  const progress = useTransferProgress(message);
  if (progress === undefined) return null;
  const percent = Math.round(100 * progress);
  const label = t(message.status === 'sending' ? 'media.uploading' : 'media.downloading');
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.strip}
    >
      <Text variant="small" tone="cream" style={styles.words}>
        {t('media.progress', { label, percent })}
      </Text>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: fills.ink },
  words: { paddingHorizontal: space.s, paddingVertical: space.xs },
  bar: { height: space.xs, backgroundColor: fills.jade },
});
