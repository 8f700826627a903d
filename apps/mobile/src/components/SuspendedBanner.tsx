import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fills, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function SuspendedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      aria-live="polite"
      pressedColor={fills.quietInk}
      onPress={() => navigation.navigate('Suspended')}
      style={styles.banner}
    >
      <Icon name="block" size={18} tone="cream" />
      <Text variant="strong" tone="cream" style={styles.words}>
        {t('about.suspended.title')}
      </Text>
      <Icon name="forward" size={16} tone="cream" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: fills.wax,
  },
  words: { flex: 1 },
});
