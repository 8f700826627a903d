/** Unqualified, `zh` is Simplified Chinese and `pt` is Brazilian Portuguese, as in CLDR. */
export const LANGUAGES = ['en', 'es', 'pt', 'ar', 'zh', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Which of ours a locale such as `pt-BR` asks for, if any. */
export const languageOf = (locale: string): Language | undefined =>
  LANGUAGES.find((language) => language === locale.split('-')[0]);
