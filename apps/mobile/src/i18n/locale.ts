import { languageOf, type Language } from '@waxwing/shared/languages';
import type { ComponentType, PropsWithChildren } from 'react';

export type LanguageChoice = Language | 'system';

export type Direction = 'ltr' | 'rtl';

export type LayoutProps = PropsWithChildren<{ locale: string; direction: Direction }>;

export interface Locales {
  /** The phone's languages, the most wanted first, as tags such as `en-GB`. */
  preferred: () => readonly string[];
  /** Fills the screen, and lays out everything in it in one direction. */
  Layout: ComponentType<LayoutProps>;
}

/** Each in itself, so that someone who is lost in another language finds their own. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português (Brasil)',
  ar: 'العربية',
  zh: '简体中文',
  ja: '日本語',
};

/** Codes, IDs and timers are in Western digits, and one screen should not mix two kinds. */
const ARABIC_WITH_WESTERN_DIGITS = 'ar-u-nu-latn';

/** Keeps the phone's region for the language, so that en-GB gets its 24-hour clock. */
export function chooseLocale(choice: LanguageChoice, preferred: readonly string[]): string {
  const language = choice === 'system' ? (preferred.map(languageOf).find(Boolean) ?? 'en') : choice;
  if (language === 'ar') return ARABIC_WITH_WESTERN_DIGITS;
  return preferred.find((locale) => languageOf(locale) === language) ?? language;
}
