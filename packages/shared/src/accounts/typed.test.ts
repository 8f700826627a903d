import { expect, it } from 'vitest';
import { parseCode, parseNickname, parsePublicId } from './typed';

const refusal = (code) => expect.objectContaining({ code });

it.each(['123 456', ' 123-456\n', '１２３４５６', '۱۲۳۴۵۶'])('reads the code %j', (typed) => {
  expect(parseCode(typed)).toBe('123456');
});

it.each(['12345', '1234567', '12345a'])('refuses the code %j', (typed) => {
  expect(() => parseCode(typed)).toThrow(refusal('BAD_CODE'));
});

it.each([' @Noor_K27 ', '＠ｎｏｏｒ＿ｋ２７'])('reads the ID %j', (typed) => {
  expect(parsePublicId(typed)).toBe('noor_k27');
});

it.each(['abc', 'a'.repeat(21), 'no or', 'n\u043E\u043Er'])('refuses the ID %j', (typed) => {
  expect(() => parsePublicId(typed)).toThrow(refusal('BAD_ID'));
});

it('takes a nickname of twenty emoji', () => {
  expect(parseNickname(` ${'👩🏽‍🚀'.repeat(20)} `)).toBe('👩🏽‍🚀'.repeat(20));
});

it.each(['', '  ', '\u202E', '字'.repeat(21)])('refuses the nickname %j', (typed) => {
  expect(() => parseNickname(typed)).toThrow(refusal('BAD_NICKNAME'));
});
