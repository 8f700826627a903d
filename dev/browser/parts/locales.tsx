import type { LayoutProps, Locales } from '@waxwing/mobile/i18n/locale';
import { useLayoutEffect } from 'react';
import { View } from 'react-native-web';

/** The view tells react-native-web. Sheets are drawn outside it, and go by the document. */
function Layout({ locale, direction, children }: LayoutProps) {
  useLayoutEffect(() => {
    document.documentElement.lang = locale;
    document.documentElement.dir = direction;
  }, [locale, direction]);
  const webOnlyProps = { dir: direction };
  return (
    <View {...webOnlyProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export const locales: Locales = { preferred: () => navigator.languages, Layout };
