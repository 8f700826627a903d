import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text role="heading" variant="label" tone="accent" centered style={styles.words}>
        {t('conversation.unread', { count })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.l,
  },
  rule: { flex: 1, height: size.hairline, backgroundColor: theme.accent },
  words: { flexShrink: 1 },
}));
