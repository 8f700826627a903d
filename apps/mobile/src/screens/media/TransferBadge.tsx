import type { Message } from '@waxwing/client/conversations/message';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { fills, space } from '../../theme/tokens';
import { useTransfer } from './use-transfer';

/** A strip along the foot of a photo, for as long as it is going up or coming down. */
export function TransferBadge({ message }: { message: Message }) {
  const transfer = useTransfer(message);
  if (!transfer) return null;
  return (
    <View style={styles.strip}>
      <View aria-hidden style={styles.line}>
        <Text variant="caption" tone="cream">
          {transfer.label}
        </Text>
        <Spinner tone="cream" />
      </View>
      <ProgressBar {...transfer} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: fills.ink },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
  },
});
