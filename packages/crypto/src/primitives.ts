/** Raw keys: 32 bytes each, the private one being the seed of RFC 8032 or the scalar of RFC 7748. */
export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

export interface AeadInput {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** The cryptography that each platform supplies natively. */
export interface Primitives {
  randomBytes: (length: number) => Uint8Array;
  sha256: (data: Uint8Array) => Promise<Uint8Array>;
  /** HKDF-SHA-256. */
  hkdf: (
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ) => Promise<Uint8Array>;
  /** AES-256-GCM, with the tag after the ciphertext. */
  encrypt: (input: AeadInput, plaintext: Uint8Array) => Promise<Uint8Array>;
  /** Rejects unless the tag holds. */
  decrypt: (input: AeadInput, ciphertext: Uint8Array) => Promise<Uint8Array>;
  /** Ed25519. */
  generateSigningKeys: () => Promise<KeyPair>;
  sign: (keys: KeyPair, message: Uint8Array) => Promise<Uint8Array>;
  verify: (publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array) => Promise<boolean>;
  /** X25519. */
  generateAgreementKeys: () => Promise<KeyPair>;
  agree: (keys: KeyPair, theirPublicKey: Uint8Array) => Promise<Uint8Array>;
}
