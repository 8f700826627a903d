import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme/theme';
import { rootStack } from './root-stack';
import { navigationRef } from './navigation-ref';
import { useCallNavigation } from './use-call-navigation';
import { useLinkNavigation } from './use-link-navigation';
import { useTopicNavigation } from './use-topic-navigation';

const Navigation = createStaticNavigation(rootStack);

export function Navigator() {
  const { i18n } = useTranslation();
  const { isDark, canvas } = useTheme();
  const colors = { ...DefaultTheme.colors, background: canvas, card: canvas };
  useLinkNavigation();
  useTopicNavigation();
  useCallNavigation();
  return (
    <Navigation
      ref={navigationRef}
      direction={i18n.dir()}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark: isDark, colors }}
    />
  );
}
