import { textDirection } from '@waxwing/shared/text';
import { createInstance } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const resources = { en: { translation: english } };

/** Follows the phone's locale where we speak its language, so that en-GB gets a 24-hour clock. */
export function createI18n(locale = new Intl.DateTimeFormat().resolvedOptions().locale) {
  const i18n = createInstance();
  // A name that runs the other way would otherwise reorder the sentence around it.
  const isolate = (value: string) =>
    /\p{L}/u.test(value) && textDirection(value) !== i18n.dir() ? `\u2068${value}\u2069` : value;
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    supportedLngs: Object.keys(resources),
    nonExplicitSupportedLngs: true,
    resources,
    initAsync: false,
    interpolation: { escape: isolate },
  });
  return i18n;
}
