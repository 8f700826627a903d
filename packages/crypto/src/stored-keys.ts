import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { KeyPair } from './primitives';

/** A key pair in base64, for states that are kept as JSON. */
export interface StoredKeyPair {
  publicKey: string;
  privateKey: string;
}

export const storeKeys = ({ publicKey, privateKey }: KeyPair): StoredKeyPair => ({
  publicKey: toBase64(publicKey),
  privateKey: toBase64(privateKey),
});

export const loadKeys = ({ publicKey, privateKey }: StoredKeyPair): KeyPair => ({
  publicKey: fromBase64(publicKey),
  privateKey: fromBase64(privateKey),
});
