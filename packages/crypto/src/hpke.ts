import { extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { toUtf8 } from '@waxwing/shared/bytes';
import { memoize } from 'es-toolkit';
import { concatBytes, encode, KEY_BYTES, NO_BYTES, NONCE_BYTES, TAG_BYTES } from './encoding';
import { CryptoError, failWith } from './errors';
import { labelled } from './labelled';
import type { AeadInput, KeyPair, Primitives } from './primitives';

// RFC 9180, base mode, single shot: DHKEM(X25519, HKDF-SHA256), HKDF-SHA256, AES-256-GCM.

const HPKE_OVERHEAD_BYTES = KEY_BYTES + TAG_BYTES;

const MODE_BASE = Uint8Array.of(0);
const KEM_SUITE = concatBytes(toUtf8('KEM'), Uint8Array.of(0, 0x20));
const SUITE = concatBytes(toUtf8('HPKE'), Uint8Array.of(0, 0x20, 0, 1, 0, 2));

const extractLabel = (suite: Uint8Array, name: string) =>
  concatBytes(toUtf8('HPKE-v1'), suite, toUtf8(name));

const expandLabel = (suite: Uint8Array, name: string, length: number) =>
  concatBytes(Uint8Array.of(0, length), extractLabel(suite, name));

const EAE_PRK = extractLabel(KEM_SUITE, 'eae_prk');
const SHARED_SECRET = expandLabel(KEM_SUITE, 'shared_secret', KEY_BYTES);
const SECRET = extractLabel(SUITE, 'secret');
const KEY = expandLabel(SUITE, 'key', KEY_BYTES);
const BASE_NONCE = expandLabel(SUITE, 'base_nonce', NONCE_BYTES);

/** The RFC's `info` is the label alone, so a rekey of 10,000 seats computes this once. */
const scheduleInfo = memoize((label: string) => {
  const context = concatBytes(
    MODE_BASE,
    extract(sha256, extractLabel(SUITE, 'psk_id_hash')),
    extract(sha256, concatBytes(extractLabel(SUITE, 'info_hash'), labelled(label, null))),
  );
  return { key: concatBytes(KEY, context), nonce: concatBytes(BASE_NONCE, context) };
});

interface Encapsulation {
  agreed: Uint8Array;
  ephemeralKey: Uint8Array;
  recipientKey: Uint8Array;
}

async function schedule(
  { hkdf }: Primitives,
  { agreed, ephemeralKey, recipientKey }: Encapsulation,
  label: string,
  context: unknown,
): Promise<AeadInput> {
  const kemInfo = concatBytes(SHARED_SECRET, ephemeralKey, recipientKey);
  const shared = await hkdf(concatBytes(EAE_PRK, agreed), NO_BYTES, kemInfo, KEY_BYTES);
  const info = scheduleInfo(label);
  const key = await hkdf(SECRET, shared, info.key, KEY_BYTES);
  const nonce = await hkdf(SECRET, shared, info.nonce, NONCE_BYTES);
  return { key, nonce, associatedData: encode(context) };
}

/** Returns the encapsulated key and then the ciphertext, with no version or padding. */
export async function hpkeSeal(
  primitives: Primitives,
  recipientKey: Uint8Array,
  label: string,
  context: unknown,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const ephemeral = await primitives.generateAgreementKeys();
  const ephemeralKey = ephemeral.publicKey;
  const agreed = await primitives.agree(ephemeral, recipientKey).catch(failWith('bad-key'));
  const input = await schedule(primitives, { agreed, ephemeralKey, recipientKey }, label, context);
  return concatBytes(ephemeralKey, await primitives.encrypt(input, plaintext));
}

export async function hpkeOpen(
  primitives: Primitives,
  keys: KeyPair,
  label: string,
  context: unknown,
  sealed: Uint8Array,
): Promise<Uint8Array> {
  if (sealed.length < HPKE_OVERHEAD_BYTES) throw new CryptoError('malformed');
  const ephemeralKey = sealed.subarray(0, KEY_BYTES);
  const recipientKey = keys.publicKey;
  const agreed = await primitives.agree(keys, ephemeralKey).catch(failWith('bad-key'));
  const input = await schedule(primitives, { agreed, ephemeralKey, recipientKey }, label, context);
  return primitives.decrypt(input, sealed.subarray(KEY_BYTES)).catch(failWith('bad-ciphertext'));
}
