import { concatBytes } from './encoding';
import { CryptoError } from './errors';

export const PROTOCOL_VERSION = 1;

export const withVersion = (...parts: Uint8Array[]): Uint8Array =>
  concatBytes(Uint8Array.of(PROTOCOL_VERSION), ...parts);

export function withoutVersion(versioned: Uint8Array): Uint8Array {
  if (versioned.length === 0) throw new CryptoError('malformed');
  if (versioned[0] !== PROTOCOL_VERSION) throw new CryptoError('unknown-version');
  return versioned.subarray(1);
}
