import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTab } from '../hooks/use-is-tab';
import { useSystemBack } from '../hooks/use-system-back';
import { themedStyles } from '../theme/theme';
import { MAX_BAR_FONT_SCALE, size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface AppBarProps {
  title?: string | ReactElement;
  /** IconButtons, at the end of the bar. */
  actions?: ReactNode;
  /** Replaces going to the screen before, which the bar offers whenever there is one. */
  onBack?: () => void;
}

export function AppBar({ title, actions, onBack }: AppBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const { key } = useRoute();
  // Just after signing in or out, a screen is drawn before the navigator lists it.
  const place = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key));
  const hasBack = onBack !== undefined || (!isTab && place > 0);
  useSystemBack(onBack);
  return (
    <View style={[styles.bar, title !== undefined && styles.ruled]}>
      {hasBack && (
        <IconButton
          icon="back"
          tone="accent"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={[styles.title, !hasBack && styles.inset]}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'subtitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  ruled: { borderBottomWidth: size.hairline, borderColor: theme.hairline },
  title: { flex: 1, flexDirection: 'row' },
  inset: { paddingStart: space.m },
}));
