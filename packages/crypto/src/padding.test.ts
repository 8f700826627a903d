import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CryptoError } from './errors';
import { pad, unpad } from './padding';

describe('padding', () => {
  it.each([
    [0, 256],
    [255, 256],
    [256, 512],
    [4096, 4608],
    [100_000, 106_496],
  ])('takes %i bytes to %i', (length, padded) => {
    expect(pad(new Uint8Array(length))).toHaveLength(padded);
  });

  it('comes off again, even where the plaintext ends like padding', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(0, 0x80, 1)), (values) => {
        expect([...unpad(pad(Uint8Array.from(values)))]).toEqual(values);
      }),
      { seed: 1 },
    );
  });

  it('is refused without its end mark', () => {
    expect(() => unpad(new Uint8Array(256))).toThrow(CryptoError);
  });
});
