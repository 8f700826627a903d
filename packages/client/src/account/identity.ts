import { deriveDeviceId, publicKeysOf, type DeviceKeys } from '@waxwing/crypto/devices/keys';
import type { Primitives } from '@waxwing/crypto/primitives';

/** Who this device is. Starting over replaces its keys and its id, and keeps its store. */
export interface Identity {
  userId: string;
  deviceId: string;
  keys: DeviceKeys;
}

export async function identityOf(
  primitives: Primitives,
  userId: string,
  keys: DeviceKeys,
): Promise<Identity> {
  return { userId, keys, deviceId: await deriveDeviceId(primitives, userId, publicKeysOf(keys)) };
}
