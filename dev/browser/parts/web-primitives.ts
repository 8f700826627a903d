import type { AeadInput, KeyPair, Primitives } from '@waxwing/crypto/primitives';
import { fromBase64url, toBase64url } from '@waxwing/shared/bytes';

const { subtle } = crypto;

const PRIVATE_USE = { Ed25519: 'sign', X25519: 'deriveBits' } as const;
type Curve = keyof typeof PRIVATE_USE;

/** WebCrypto's types refuse a view that might be of shared memory, which none of ours is. */
const view = (data: Uint8Array) => data as Uint8Array<ArrayBuffer>;

const bytes = async (result: Promise<ArrayBuffer>) => new Uint8Array(await result);

/** Importing a private key costs as much as using it, so each is imported once. */
const imported: Record<Curve, WeakMap<Uint8Array, Promise<CryptoKey>>> = {
  Ed25519: new WeakMap(),
  X25519: new WeakMap(),
};

function importPrivate(crv: Curve, { publicKey, privateKey }: KeyPair) {
  const known = imported[crv].get(privateKey);
  if (known) return known;
  const jwk = { kty: 'OKP', crv, x: toBase64url(publicKey), d: toBase64url(privateKey) };
  const key = subtle.importKey('jwk', jwk, crv, false, [PRIVATE_USE[crv]]);
  imported[crv].set(privateKey, key);
  return key;
}

const importRaw = (key: Uint8Array, algorithm: string, ...uses: KeyUsage[]) =>
  subtle.importKey('raw', view(key), algorithm, false, uses);

async function generate(curve: Curve): Promise<KeyPair> {
  const pair = (await subtle.generateKey(curve, true, [PRIVATE_USE[curve]])) as CryptoKeyPair;
  const { x, d } = (await subtle.exportKey('jwk', pair.privateKey)) as { x: string; d: string };
  const keys = { publicKey: fromBase64url(x), privateKey: fromBase64url(d) };
  imported[curve].set(keys.privateKey, Promise.resolve(pair.privateKey));
  return keys;
}

/** The local database opens every record with one key. */
const importedAes = new WeakMap<Uint8Array, Promise<CryptoKey>>();

function importAes(key: Uint8Array) {
  const aesKey = importedAes.get(key) ?? importRaw(key, 'AES-GCM', 'encrypt', 'decrypt');
  importedAes.set(key, aesKey);
  return aesKey;
}

const gcm =
  (direction: 'encrypt' | 'decrypt') =>
  async ({ key, nonce, associatedData }: AeadInput, data: Uint8Array) => {
    const algorithm = { name: 'AES-GCM', iv: view(nonce), additionalData: view(associatedData) };
    return bytes(subtle[direction](algorithm, await importAes(key), view(data)));
  };

export const webPrimitives: Primitives = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  sha256: (data) => bytes(subtle.digest('SHA-256', view(data))),
  async hkdf(secret, salt, info, length) {
    const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: view(salt), info: view(info) };
    const key = await importRaw(secret, 'HKDF', 'deriveBits');
    return bytes(subtle.deriveBits(algorithm, key, length * 8));
  },
  encrypt: gcm('encrypt'),
  decrypt: gcm('decrypt'),
  generateSigningKeys: () => generate('Ed25519'),
  sign: async (keys, message) =>
    bytes(subtle.sign('Ed25519', await importPrivate('Ed25519', keys), view(message))),
  verify: (publicKey, message, signature) =>
    importRaw(publicKey, 'Ed25519', 'verify').then(
      (key) => subtle.verify('Ed25519', key, view(signature), view(message)),
      () => false,
    ),
  generateAgreementKeys: () => generate('X25519'),
  async agree(keys, theirPublicKey) {
    const [mine, theirs] = await Promise.all([
      importPrivate('X25519', keys),
      importRaw(theirPublicKey, 'X25519'),
    ]);
    return bytes(subtle.deriveBits({ name: 'X25519', public: theirs }, mine, 256));
  },
};
