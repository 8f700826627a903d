import type * as NodeCrypto from 'node:crypto';
import { fromBase64url, toBase64url } from '@waxwing/shared/bytes';
import { concatBytes, TAG_BYTES } from './encoding';
import type { AeadInput, KeyPair, Primitives } from './primitives';

/** The part of `node:crypto` that react-native-quick-crypto has too. */
export type CryptoModule = Pick<
  typeof NodeCrypto,
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHash'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'diffieHellman'
  | 'generateKeyPair'
  | 'hkdfSync'
  | 'randomBytes'
  | 'sign'
  | 'verify'
>;

type Curve = 'Ed25519' | 'X25519';
type KeyObject = NodeCrypto.KeyObject;

const CIPHER = 'aes-256-gcm';

/** Turns a throw into a rejection. */
const promised = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));

/** Copies out of a Buffer, whose `slice` and `toJSON` differ from those of plain bytes. */
const promisedBytes = (work: () => Uint8Array | ArrayBuffer) =>
  promised(() => new Uint8Array(work()));

/** Keys cross as JWK, which OpenSSL imports several times faster than DER. */
function createKeyring(module: CryptoModule) {
  // Importing a private key costs as much as using it. Held weakly, it goes when its bytes go.
  const imported = new WeakMap<Uint8Array, KeyObject>();

  const jwk = (crv: Curve, key: Uint8Array) => ({ kty: 'OKP', crv, x: toBase64url(key) });

  const importPublic = (curve: Curve, publicKey: Uint8Array) =>
    module.createPublicKey({ format: 'jwk', key: jwk(curve, publicKey) });

  function importPrivate(curve: Curve, { publicKey, privateKey }: KeyPair): KeyObject {
    const known = imported.get(privateKey);
    if (known) return known;
    const key = { ...jwk(curve, publicKey), d: toBase64url(privateKey) };
    const object = module.createPrivateKey({ format: 'jwk', key });
    imported.set(privateKey, object);
    return object;
  }

  async function generate(curve: Curve): Promise<KeyPair> {
    const object = await new Promise<KeyObject>((resolve, reject) => {
      const done = (error: Error | null, _publicKey: KeyObject, privateKey: KeyObject) =>
        error ? reject(error) : resolve(privateKey);
      if (curve === 'X25519') module.generateKeyPair('x25519', {}, done);
      else module.generateKeyPair('ed25519', {}, done);
    });
    const { x, d } = object.export({ format: 'jwk' });
    if (!x || !d) throw new Error(`The platform exported an incomplete ${curve} key.`);
    const keys = { publicKey: fromBase64url(x), privateKey: fromBase64url(d) };
    imported.set(keys.privateKey, object);
    return keys;
  }

  return { importPublic, importPrivate, generate };
}

function encrypt(module: CryptoModule, input: AeadInput, plaintext: Uint8Array) {
  const cipher = module.createCipheriv(CIPHER, input.key, input.nonce);
  cipher.setAAD(input.associatedData);
  return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
}

function decrypt(module: CryptoModule, input: AeadInput, ciphertext: Uint8Array) {
  // OpenSSL would accept a shortened tag, which is easier to forge.
  if (ciphertext.length < TAG_BYTES) throw new Error('The ciphertext is shorter than its tag.');
  const decipher = module.createDecipheriv(CIPHER, input.key, input.nonce);
  decipher.setAAD(input.associatedData);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return concatBytes(decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final());
}

export function createNodePrimitives(module: CryptoModule): Primitives {
  const { importPublic, importPrivate, generate } = createKeyring(module);
  return {
    randomBytes: (length) => new Uint8Array(module.randomBytes(length)),
    sha256: (data) => promisedBytes(() => module.createHash('sha256').update(data).digest()),
    hkdf: (secret, salt, info, length) =>
      promisedBytes(() => module.hkdfSync('sha256', secret, salt, info, length)),
    encrypt: (input, plaintext) => promised(() => encrypt(module, input, plaintext)),
    decrypt: (input, ciphertext) => promised(() => decrypt(module, input, ciphertext)),
    generateSigningKeys: () => generate('Ed25519'),
    sign: (keys, message) =>
      promisedBytes(() => module.sign(null, message, importPrivate('Ed25519', keys))),
    // With a callback it runs on other threads, and a rekey or a backlog checks thousands.
    verify: (publicKey, message, signature) =>
      new Promise((resolve, reject) => {
        const done = (error: Error | null, holds: boolean) =>
          error ? reject(error) : resolve(holds);
        module.verify(null, message, importPublic('Ed25519', publicKey), signature, done);
      }),
    generateAgreementKeys: () => generate('X25519'),
    agree: (keys, theirPublicKey) =>
      promisedBytes(() =>
        module.diffieHellman({
          privateKey: importPrivate('X25519', keys),
          publicKey: importPublic('X25519', theirPublicKey),
        }),
      ),
  };
}
