import { describe, expect, it } from 'vitest';
import { excerpt, foldForSearch, searchTerms } from './search-text';

const finds = (typed, text) =>
  searchTerms(typed).every((term) => foldForSearch(text).includes(term));

describe('searching text', () => {
  it.each([
    ['CAFE', 'Meet at the café'],
    ['café', 'Meet at the cafe\u0301'],
    ['strasse', 'Hauptstraße 5'],
    ['istanbul', 'İSTANBUL'],
    ['lodz', 'Łódź'],
    ['viet', 'Tiếng Việt'],
    ['ΟΔΟΣ', 'οδόστρωμα'],
    ['елка', 'Ёлка'],
    ['夜市', '今晚去夜市吃饺子'],
    ['ガイド', 'ｶﾞｲﾄﾞです'],
    ['ตลาด', 'ไปตลาดกัน'],
    ['שלום', 'שָׁלוֹם'],
    ['محمد', 'مُحَمَّد'],
    ['gate 12', 'ＧＡＴＥ ١٢'],
    ["don't", 'Don’t'],
    ['❤', 'I ❤️ it'],
    ['  gate   meet ', 'Meet at the gate'],
  ])('finds %s in %s', (typed, text) => {
    expect(finds(typed, text)).toBe(true);
  });

  it.each([
    ['かき', 'かぎ'],
    ['하', '한국'],
    ['meet home', 'Meet at the gate'],
    ['.*', 'anything'],
  ])('does not find %s in %s', (typed, text) => {
    expect(finds(typed, text)).toBe(false);
  });

  it('marks the match as it was written, and cuts between graphemes', () => {
    const family = '👨‍👩‍👧';
    expect(excerpt(`${family.repeat(30)}Große\nStraße!`, 'strasse')).toEqual({
      lead: `…${family.repeat(18)}Große `,
      match: 'Straße',
      rest: '!',
    });
    expect(excerpt('Nothing here', 'gate')).toEqual({ lead: '', match: '', rest: 'Nothing here' });
  });
});
