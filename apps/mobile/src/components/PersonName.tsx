import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text, type TextProps } from './Text';

interface PersonNameProps extends Omit<TextProps, 'children' | 'style'> {
  person: { nickname: string };
}

/** A person's name, wherever it stands alone. It keeps to one line and to the start of it. */
export function PersonName({ person, variant = 'strong', ...text }: PersonNameProps) {
  return (
    <View style={styles.line}>
      <Text variant={variant} numberOfLines={1} style={styles.name} {...text}>
        {person.nickname}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    flexShrink: 1,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
