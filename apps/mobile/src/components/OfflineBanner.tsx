import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../hooks/use-is-offline';
import { useIsSuspended } from '../hooks/use-is-suspended';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { SuspendedBanner } from './SuspendedBanner';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (useIsSuspended()) return <SuspendedBanner />;
  if (!isOffline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Text variant="label" tone="accent">
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="quiet">
        {t('common.waitingForConnection')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: theme.surface,
  },
}));
