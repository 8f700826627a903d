import { toHex } from '../bytes';

const SIGNATURES = [
  ['jpeg', /^ffd8ff/],
  ['png', /^89504e470d0a1a0a/],
  ['gif', /^47494638/],
  ['webp', /^52494646.{8}57454250/],
] as const;

const SIGNATURE_BYTES = 12;

/** By a file's first bytes, since its name and its declared type may say anything. */
export function imageKindOf(file: Uint8Array) {
  const start = toHex(file.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}
