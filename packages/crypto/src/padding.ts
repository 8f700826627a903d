import { CryptoError } from './errors';

const END_MARK = 0x80;

/** Makes receipts and most texts the same size, for 128 wasted bytes on average. */
const MIN_STEP_BYTES = 256;

/** Sizes between one power of two and the next: long plaintexts grow by an eighth at most. */
const STEPS_PER_DOUBLING = 8;

function paddedLength(length: number): number {
  const powerOfTwo = 2 ** (31 - Math.clz32(length));
  const step = Math.max(MIN_STEP_BYTES, powerOfTwo / STEPS_PER_DOUBLING);
  return Math.ceil(length / step) * step;
}

export function pad(plaintext: Uint8Array): Uint8Array {
  const padded = new Uint8Array(paddedLength(plaintext.length + 1));
  padded.set(plaintext);
  padded[plaintext.length] = END_MARK;
  return padded;
}

export function unpad(padded: Uint8Array): Uint8Array {
  let end = padded.length - 1;
  while (padded[end] === 0) end -= 1;
  if (padded[end] !== END_MARK) throw new CryptoError('malformed');
  return padded.subarray(0, end);
}
