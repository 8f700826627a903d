import { useEffect } from 'react';
import { I18nManager, View } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { LayoutProps, Locales } from '../i18n/locale';

/** The style turns our views at once. React Native reads I18nManager's flags at its next start. */
function Layout({ direction, children }: LayoutProps) {
  useEffect(() => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [direction]);
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

export const locales: Locales = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
  Layout,
};
