import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { useFormats } from '../../i18n/formats';
import { space } from '../../theme/tokens';

export function DateLine({ at }: { at: number }) {
  const day = useFormats().day(at, useNow());
  return (
    <Text role="heading" variant="label" tone="quiet" centered style={styles.line}>
      {day}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: space.xl } });
