import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icon-paths';
import { Text } from './Text';

export interface Consequence {
  icon: IconName;
  text: string;
}

/** What follows from a step, told before it is taken. */
export function Consequences({ items }: { items: Consequence[] }) {
  return items.map(({ icon, text }) => (
    <View key={icon} style={styles.consequence}>
      <Icon name={icon} tone="accent" />
      <Text style={styles.words}>{text}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: space.l },
  words: { flex: 1 },
});
