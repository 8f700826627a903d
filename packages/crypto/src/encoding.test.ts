import { fromHex, toHex } from '@waxwing/shared/bytes';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { bytesOf, decode, encode } from './encoding';

const malformed = expect.objectContaining({ reason: 'malformed' });

describe('the encoding', () => {
  it('gives the bytes of RFC 8949 whatever the order of fields, and drops undefined ones', () => {
    expect(toHex(encode({ b: [2, 3], c: undefined, a: 1 }))).toBe('a26161016162820203');
  });

  it('keeps text as it was, a leading byte-order mark included', () => {
    const text = '\ufeffשלום 👩‍👩‍👧';
    expect(decode(z.string(), encode(text))).toBe(text);
  });

  it('refuses a value that its schema does not allow', () => {
    expect(() => decode(bytesOf(32), encode(new Uint8Array(31)))).toThrow(malformed);
  });

  it.each([
    ['nothing', ''],
    ['trailing bytes', '0101'],
    ['a number written longer than it need be', '1801'],
    ['a repeated field', 'a2616101616102'],
    ['an indefinite length', '9f01ff'],
    ['a length beyond the input', '9affffffff'],
    ['nesting without end', '81'.repeat(200_000)],
  ])('refuses %s', (_, hex) => {
    expect(() => decode(z.unknown(), fromHex(hex))).toThrow(malformed);
  });
});
