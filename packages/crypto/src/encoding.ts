import { decode as decodeCbor, encode as encodeCbor } from 'cborg';
import { z } from 'zod';
import { CryptoError } from './errors';

export { concatBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;
export const HASH_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export const NO_BYTES: Uint8Array = new Uint8Array(0);

export const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array, 'Expected bytes');

export const bytesOf = (length: number) =>
  bytes.refine((value) => value.length === length, `Expected ${length} bytes`);

const STRICTLY = {
  strict: true,
  allowIndefinite: false,
  allowUndefined: false,
  allowInfinity: false,
  allowNaN: false,
  allowBigInt: false,
  rejectDuplicateMapKeys: true,
};

/** Deterministic CBOR: equal values give equal bytes, whatever the order of their fields. */
export const encode = (value: unknown): Uint8Array =>
  encodeCbor(value, { ignoreUndefinedProperties: true });

export function decode<Schema extends z.ZodType>(
  schema: Schema,
  encoded: Uint8Array,
): z.output<Schema> {
  try {
    return schema.parse(decodeCbor(encoded, STRICTLY));
  } catch (cause) {
    throw new CryptoError('malformed', { cause });
  }
}
