import * as crypto from 'node:crypto';
import { invariant } from 'es-toolkit';

// quick-crypto's C++ objects, as far as the app reaches them. Like the real ones, they take and give
// whole ArrayBuffers, so a view that lost its offset on the way gives a wrong result.

const KEY_TYPES = { public: 1, private: 2 };

function bytesOf(buffer: unknown) {
  invariant(buffer instanceof ArrayBuffer, 'Nitro takes only an ArrayBuffer here.');
  return Buffer.from(buffer);
}

const whole = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;

class KeyObjectHandle {
  key!: crypto.KeyObject;

  init(keyType: number, der: ArrayBuffer) {
    const key = bytesOf(der);
    this.key =
      keyType === KEY_TYPES.private
        ? crypto.createPrivateKey({ key, format: 'der', type: 'pkcs8' })
        : crypto.createPublicKey({ key, format: 'der', type: 'spki' });
  }

  initJwk(key: crypto.JsonWebKey) {
    this.key = (key.d ? crypto.createPrivateKey : crypto.createPublicKey)({ key, format: 'jwk' });
    return key.d ? KEY_TYPES.private : KEY_TYPES.public;
  }

  getAsymmetricKeyType = () => this.key.asymmetricKeyType;
  exportJwk = () => this.key.export({ format: 'jwk' });

  exportKey() {
    const { d, x = '' } = this.exportJwk();
    return whole(Buffer.from(d ?? x, 'base64url'));
  }
}

/** What RFC 8410 puts before a raw X25519 key. */
const DER_PREFIXES = {
  pkcs8: '302e020100300506032b656e04220420',
  spki: '302a300506032b656e032100',
};

const inDer = <Type extends keyof typeof DER_PREFIXES>(type: Type, raw: ArrayBuffer) =>
  ({
    type,
    format: 'der',
    key: Buffer.concat([Buffer.from(DER_PREFIXES[type], 'hex'), bytesOf(raw)]),
  }) as const;

class EdKeyPair {
  private curve = '';
  private pair!: crypto.KeyPairKeyObjectResult;

  setCurve = (curve: string) => (this.curve = curve);
  getPublicKey = () => whole(this.pair.publicKey.export({ format: 'der', type: 'spki' }));
  getPrivateKey = () => whole(this.pair.privateKey.export({ format: 'der', type: 'pkcs8' }));

  generateKeyPair() {
    this.pair = crypto.generateKeyPairSync(this.curve as 'x25519');
    return Promise.resolve();
  }

  diffieHellman(mine: ArrayBuffer, theirs: ArrayBuffer) {
    const privateKey = crypto.createPrivateKey(inDer('pkcs8', mine));
    const publicKey = crypto.createPublicKey(inDer('spki', theirs));
    return whole(crypto.diffieHellman({ privateKey, publicKey }));
  }
}

interface CipherArguments {
  isCipher: boolean;
  cipherType: crypto.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherArguments) {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, bytesOf(cipherKey), bytesOf(iv)) as crypto.CipherGCM &
    crypto.DecipherGCM;
  return {
    setAAD: (data: ArrayBuffer) => Boolean(cipher.setAAD(bytesOf(data))),
    setAuthTag: (tag: ArrayBuffer) => Boolean(cipher.setAuthTag(bytesOf(tag))),
    update: (data: ArrayBuffer) => whole(cipher.update(bytesOf(data))),
    final: () => whole(cipher.final()),
    getAuthTag: () => whole(cipher.getAuthTag()),
  };
}

function newHash() {
  let hash: crypto.Hash;
  return {
    createHash: (algorithm: string) => (hash = crypto.createHash(algorithm)),
    update: (data: ArrayBuffer) => hash.update(bytesOf(data)),
    digest: () => whole(hash.digest()),
  };
}

function newSignHandle() {
  const message: Buffer[] = [];
  return {
    init: () => undefined,
    update: (data: ArrayBuffer) => message.push(bytesOf(data)),
    sign: ({ key }: KeyObjectHandle) => whole(crypto.sign(null, Buffer.concat(message), key)),
  };
}

const OBJECTS: Record<string, () => object> = {
  KeyObjectHandle: () => new KeyObjectHandle(),
  EdKeyPair: () => new EdKeyPair(),
  Cipher: () => ({ getCipherInfo: (name: string) => crypto.getCipherInfo(name) }),
  CipherFactory: () => ({ createCipher }),
  Hash: newHash,
  SignHandle: newSignHandle,
  VerifyHandle: () => ({
    verifyOneShot: (_: string, data: ArrayBuffer, { key }: KeyObjectHandle, proof: ArrayBuffer) =>
      Promise.resolve(crypto.verify(null, bytesOf(data), key, bytesOf(proof))),
  }),
  Hkdf: () => ({
    deriveKeySync: (
      hash: string,
      secret: ArrayBuffer,
      salt: ArrayBuffer,
      info: ArrayBuffer,
      length: number,
    ) => crypto.hkdfSync(hash, bytesOf(secret), bytesOf(salt), bytesOf(info), length),
  }),
  Random: () => ({
    randomFillSync: (buffer: ArrayBuffer, offset: number, size: number) =>
      crypto.randomFillSync(bytesOf(buffer), offset, size),
  }),
};

export const fakeNitro = { createHybridObject: (name: string) => OBJECTS[name]?.() ?? {} };
