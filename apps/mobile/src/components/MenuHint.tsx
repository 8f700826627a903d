import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** As a menu's `content`, it says what the choices will do. */
export function MenuHint({ children }: { children: string }) {
  return (
    <Text tone="quiet" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.l, paddingBottom: space.s } });
