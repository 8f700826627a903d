import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { createFormats } from './formats';
import { chooseLocale } from './locale';

const SATURDAY = new Date('2027-03-06T12:00').getTime();
const FRIDAY = new Date('2027-03-12T12:00').getTime();

test.each([
  ['system', ['es-MX', 'en-US'], 'sábado', '20,003 monedas'],
  ['system', ['fi-FI', 'ja-JP'], '土曜日', '20,003コイン'],
  ['system', ['zh-Hans-CN'], '星期六', '20,003 金币'],
  ['system', ['ar-EG'], 'السبت', '20,003 عملات'],
  ['system', ['he-IL'], 'Saturday', '20,003 coins'],
  ['system', [], 'Saturday', '20,003 coins'],
  ['pt', ['en-GB'], 'sábado', '20.003 moedas'],
  ['es', ['en-GB', 'es-ES'], 'sábado', '20.003 monedas'],
])('the choice %s on a phone set to %j reads %s and %s', (choice, preferred, day, coins) => {
  const { t, language } = createI18n(chooseLocale(choice, preferred));
  expect(createFormats(t, language).day(SATURDAY, FRIDAY)).toBe(day);
  expect(t('wallet.coins', { count: 20_003 })).toBe(coins);
});
