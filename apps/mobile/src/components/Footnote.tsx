import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** A last word under a list. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="quiet" centered style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { padding: space.xl } });
