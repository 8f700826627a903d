import { fromBase64 } from '@waxwing/shared/bytes';
import { chunk } from 'es-toolkit';
import type { DeviceChain } from './chain';

/** Thirty digits hold almost 100 bits, and can still be read aloud. */
const GROUPS = 6;
const DIGITS_PER_GROUP = 5;
const BYTES_PER_GROUP = 5;

function toDigits(bytes: number[]): string {
  const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
  return String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
}

/** Groups of digits that stand for the chain's root, and so outlast the linking of a device. */
export function fingerprint({ root }: Pick<DeviceChain, 'root'>): string[] {
  const bytes = fromBase64(root).subarray(0, GROUPS * BYTES_PER_GROUP);
  return chunk([...bytes], BYTES_PER_GROUP).map(toDigits);
}

/** Both fingerprints, the smaller first, so that two people see the same digits. */
export function safetyCode(mine: DeviceChain, theirs: DeviceChain): string[] {
  const [a, b] = [fingerprint(mine), fingerprint(theirs)];
  return a.join('') < b.join('') ? [...a, ...b] : [...b, ...a];
}
