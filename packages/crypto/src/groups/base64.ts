import { fromBase64, toBase64, toHex } from '@waxwing/shared/bytes';
import { failWith } from '../errors';
import { hash, sign, verify } from '../labelled';
import type { KeyPair, Primitives } from '../primitives';

// The log travels and rests as JSON, so its keys, hashes and signatures are base64 throughout.

export function readBase64(text: string): Uint8Array {
  try {
    return fromBase64(text);
  } catch (cause) {
    return failWith('malformed')(cause);
  }
}

export const digestOf = async (primitives: Primitives, label: string, value: unknown) =>
  toBase64(await hash(primitives, label, value));

/** The first half of a hash, laid out as a UUID. */
export async function idOf(primitives: Primitives, label: string, value: unknown) {
  const hex = toHex((await hash(primitives, label, value)).subarray(0, 16));
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export interface Statement {
  label: string;
  value: unknown;
}

export const signStatement = async (
  primitives: Primitives,
  keys: KeyPair,
  { label, value }: Statement,
) => toBase64(await sign(primitives, keys, label, value));

export async function statementHolds(
  primitives: Primitives,
  signingKey: string,
  { label, value }: Statement,
  signature: string,
): Promise<boolean> {
  try {
    return await verify(primitives, fromBase64(signingKey), label, value, fromBase64(signature));
  } catch {
    return false;
  }
}
