import { expect, test } from 'vitest';
import { parseAmount } from './typed-amount';

test.each([
  '1000',
  ' 1000 ',
  '01000',
  '+1000',
  '1,000',
  '1 000',
  '1\u202F000',
  "1'000",
  '１，０００',
  '١٬٠٠٠',
  '۱۰۰۰',
  '१०००',
  '\u200F1000',
])('%j is a thousand', (typed) => expect(parseAmount(typed, '.')).toBe(1000));

test('digits may be grouped as in India', () => {
  expect(parseAmount('1,00,000', '.')).toBe(100_000);
});

test('a mark groups digits only where it is not the decimal mark', () => {
  const ambiguous = expect.objectContaining({ code: 'AMBIGUOUS_NUMBER' });
  expect(parseAmount('1.000', ',')).toBe(1000);
  expect(() => parseAmount('1.000', '.')).toThrow(ambiguous);
  expect(() => parseAmount('1,000', ',')).toThrow(ambiguous);
});

test.each([
  '',
  'ten',
  '1.5',
  '1,5',
  '0,100',
  '1 0',
  '1,000.000',
  '1e30',
  '0x10',
  'Infinity',
  '½',
  '10²',
])('%j is not a whole number', (typed) => {
  expect(() => parseAmount(typed, '.')).toThrow(
    expect.objectContaining({ code: 'NOT_A_WHOLE_NUMBER' }),
  );
});
