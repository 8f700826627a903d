// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
