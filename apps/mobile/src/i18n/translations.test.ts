import { LANGUAGES } from '@waxwing/shared/languages';
import { difference, flattenObject, uniq, xor } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createI18n, WORDS } from './create-i18n';
import { describeCode } from './describe-error';
import { ERROR_LIMITS } from './error-limits';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const CONTEXT = /_(byMe|toMe|toUs|several)$/;

const english = flattenObject(WORDS.en);
const stemOf = (key) => key.replace(PLURAL, '').replace(CONTEXT, '');
const sourceOf = (key) => english[PLURAL.test(key) ? `${stemOf(key)}_other` : stemOf(key)];
const placeholdersIn = (text) => text.match(/\{\{.*?\}\}|\$t\(.*?\)/g) ?? [];

/** What a form may say with a word instead: "a photo", "you left". */
function impliedBy(key) {
  if (CONTEXT.test(key)) return ['{{by}}', '{{who}}'];
  return /_(zero|one|two)$/.test(key) ? ['{{count, number}}'] : [];
}

describe.each(LANGUAGES)('%s', (language) => {
  const words = flattenObject(WORDS[language]);
  const keys = Object.keys(words);

  test('has every key, and each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? pluralCategories.map((form) => `${stemOf(key)}_${form}`) : key,
    );
    expect(uniq(needed).filter((key) => !words[key])).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(keys.filter((key) => !sourceOf(key))).toEqual([]);
  });

  test('keeps every placeholder, and invents none', () => {
    const differing = keys.filter(sourceOf).filter((key) => {
      const [theirs, source] = [words[key], sourceOf(key)].map(placeholdersIn);
      const lost = difference(source, [...theirs, ...impliedBy(key)]);
      return lost.length > 0 || difference(theirs, source).length > 0;
    });
    expect(differing).toEqual([]);
  });
});

test('each refusal that names a limit has one, written as the language writes numbers', () => {
  const { errors } = WORDS.en;
  const naming = Object.keys(errors).filter((code) => errors[code].includes('{{limit'));
  expect(xor(naming, Object.keys(ERROR_LIMITS))).toEqual([]);
  expect(describeCode(createI18n('en').t, 'BAD_BAG_COINS')).toContain('100,000');
  expect(describeCode(createI18n('pt-BR').t, 'BAD_BAG_COINS')).toContain('100.000');
});

test('a name that runs the other way is set apart from its sentence', () => {
  const from = (locale, name) => createI18n(locale).t('gifts.from', { name });
  expect(from('en', 'Ana')).toBe('From Ana');
  expect(from('en', 'سارة')).toBe('From \u2068سارة\u2069');
  expect(from('ar', 'سارة')).toBe('من سارة');
  expect(from('ar', 'ana_7')).toBe('من \u200f\u2068ana_7\u2069');
});
