import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" tone="quiet" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.xs },
});
