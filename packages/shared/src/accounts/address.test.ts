import { expect, it } from 'vitest';
import { parseAddress } from './address';

it.each([
  '+44 7400 123456',
  '+44 (0)7400-123456',
  '(+44) 7400 123456',
  '0044 7400 123456',
  '＋４４ ７４００ １２３４５６',
  '+٤٤ ٧٤٠٠ ١٢٣٤٥٦',
  '\u202A+44\u00A07400\u2011123456\u202C',
])('reads %s as one number', (typed) => {
  expect(parseAddress(typed)).toEqual({
    kind: 'phone',
    value: '+447400123456',
    display: '+44 7400 123456',
  });
});

it.each([' Name@Example.COM ', 'ｎａｍｅ＠example.com'])('reads %s as one address', (typed) => {
  expect(parseAddress(typed)).toMatchObject({ kind: 'email', value: 'name@example.com' });
});

it.each([
  ['07400 123456', 'COUNTRY_NEEDED'],
  ['+44 7400 12', 'BAD_PHONE'],
  ['+44 909 8790000', 'BAD_PHONE'],
  ['+44 7400 123456#12', 'BAD_PHONE'],
  ['a@example.com, b@example.com', 'BAD_EMAIL'],
  ['a@example.com\r\nBcc: b@example.com', 'BAD_EMAIL'],
  ['name@', 'BAD_EMAIL'],
  ['noor27', 'BAD_ADDRESS'],
  ['', 'BAD_ADDRESS'],
])('refuses %j with %s', (typed, code) => {
  expect(() => parseAddress(typed)).toThrow(expect.objectContaining({ code }));
});
