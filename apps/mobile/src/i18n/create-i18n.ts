import { languageOf, type Language } from '@waxwing/shared/languages';
import { textDirection } from '@waxwing/shared/text';
import { mapValues } from 'es-toolkit';
import { createInstance, type i18n as I18n } from 'i18next';
import { english } from './english';
import type { Direction } from './locale';
import ar from './translations/ar.json';
import es from './translations/es.json';
import ja from './translations/ja.json';
import pt from './translations/pt.json';
import zh from './translations/zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const WORDS = { en: english, es, pt, ar, zh, ja } satisfies Record<Language, object>;

const RIGHT_TO_LEFT_MARK = '\u200f';

/**
 * A name that runs the other way would reorder the sentence around it. The mark keeps an Arabic
 * sentence that starts with such a name from being taken for a left-to-right one.
 */
function isolate(value: string, sentence: Direction) {
  if (!/\p{L}/u.test(value) || textDirection(value) === sentence) return value;
  return `${sentence === 'rtl' ? RIGHT_TO_LEFT_MARK : ''}\u2068${value}\u2069`;
}

export const languageIn = ({ language }: I18n): Language => languageOf(language) ?? 'en';

export function createI18n(locale = 'en') {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: mapValues(WORDS, (translation) => ({ translation })),
    initAsync: false,
    interpolation: { escape: (value) => isolate(value, i18n.dir()) },
  });
  return i18n;
}
