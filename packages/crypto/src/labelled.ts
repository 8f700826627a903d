import { encode, KEY_BYTES, NO_BYTES, NONCE_BYTES } from './encoding';
import { failWith } from './errors';
import type { AeadInput, KeyPair, Primitives } from './primitives';
import { PROTOCOL_VERSION } from './version';

// Each use has a label of its own, so that nothing made for one purpose is valid for another.

export const labelled = (label: string, value: unknown): Uint8Array =>
  encode(['waxwing', PROTOCOL_VERSION, label, value]);

export const hash = (primitives: Primitives, label: string, value: unknown) =>
  primitives.sha256(labelled(label, value));

export const sign = (primitives: Primitives, keys: KeyPair, label: string, value: unknown) =>
  primitives.sign(keys, labelled(label, value));

/** False, and never an error, for a key or signature of the wrong form. */
export const verify = (
  primitives: Primitives,
  publicKey: Uint8Array,
  label: string,
  value: unknown,
  signature: Uint8Array,
): Promise<boolean> =>
  primitives.verify(publicKey, labelled(label, value), signature).catch(() => false);

/** `context` must encode to under 900 bytes, since OpenSSL limits HKDF's info. */
export const derive = (
  primitives: Primitives,
  secret: Uint8Array,
  label: string,
  context: unknown = null,
  length = KEY_BYTES,
) => primitives.hkdf(secret, NO_BYTES, labelled(label, context), length);

export interface OneUseKey {
  secret: Uint8Array;
  label: string;
  /** Fresh random bytes. Leave it out only if `secret` never encrypts anything else. */
  salt?: Uint8Array;
  /** Authenticated, but not carried in the ciphertext. */
  context: unknown;
}

async function expand(
  primitives: Primitives,
  { secret, label, salt = NO_BYTES, context }: OneUseKey,
): Promise<AeadInput> {
  const material = await derive(primitives, secret, label, salt, KEY_BYTES + NONCE_BYTES);
  return {
    key: material.subarray(0, KEY_BYTES),
    nonce: material.subarray(KEY_BYTES),
    associatedData: encode(context),
  };
}

export const encrypt = async (primitives: Primitives, key: OneUseKey, plaintext: Uint8Array) =>
  primitives.encrypt(await expand(primitives, key), plaintext);

export const decrypt = async (primitives: Primitives, key: OneUseKey, ciphertext: Uint8Array) =>
  primitives.decrypt(await expand(primitives, key), ciphertext).catch(failWith('bad-ciphertext'));
