import { toHex } from '@waxwing/shared/bytes';
import { hash, sign, verify } from '../labelled';
import type { KeyPair, Primitives } from '../primitives';

export interface DeviceKeys {
  signing: KeyPair;
  agreement: KeyPair;
}

export interface PublicKeys {
  signingKey: Uint8Array;
  agreementKey: Uint8Array;
}

export interface PublicDevice extends PublicKeys {
  id: string;
}

export async function generateDeviceKeys(primitives: Primitives): Promise<DeviceKeys> {
  const [signing, agreement] = await Promise.all([
    primitives.generateSigningKeys(),
    primitives.generateAgreementKeys(),
  ]);
  return { signing, agreement };
}

export const publicKeysOf = ({ signing, agreement }: DeviceKeys): PublicKeys => ({
  signingKey: signing.publicKey,
  agreementKey: agreement.publicKey,
});

/** A hash, so that nobody can choose an id, or put other keys behind one. */
export async function deriveDeviceId(
  primitives: Primitives,
  userId: string,
  { signingKey, agreementKey }: PublicKeys,
): Promise<string> {
  const digest = await hash(primitives, 'device id', [userId, signingKey, agreementKey]);
  return toHex(digest.subarray(0, 16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Shows that whoever holds a session also holds the device's private key. */
export const proveSession = (primitives: Primitives, keys: DeviceKeys, sessionId: string) =>
  sign(primitives, keys.signing, 'session proof', sessionId);

export const verifySessionProof = (
  primitives: Primitives,
  device: PublicKeys,
  sessionId: string,
  proof: Uint8Array,
) => verify(primitives, device.signingKey, 'session proof', sessionId, proof);

export const proveSignOut = (primitives: Primitives, keys: DeviceKeys, deviceId: string) =>
  sign(primitives, keys.signing, 'sign-out', deviceId);

export const verifySignOutProof = (
  primitives: Primitives,
  signingKey: Uint8Array,
  deviceId: string,
  proof: Uint8Array,
) => verify(primitives, signingKey, 'sign-out', deviceId, proof);

export const proveDeletion = (primitives: Primitives, keys: DeviceKeys, userId: string) =>
  sign(primitives, keys.signing, 'account deletion', userId);

export const verifyDeletionProof = (
  primitives: Primitives,
  signingKey: Uint8Array,
  userId: string,
  proof: Uint8Array,
) => verify(primitives, signingKey, 'account deletion', userId, proof);
