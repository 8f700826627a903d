import {
  isListed,
  signRootList,
  verifyChain,
  type DeviceChain,
} from '@waxwing/crypto/devices/chain';
import type { PublicDevice } from '@waxwing/crypto/devices/keys';
import type { Primitives } from '@waxwing/crypto/primitives';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { differenceBy } from 'es-toolkit';
import type { Identity } from '../account/identity';
import type { Reader, Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';

type StoredDevice = Record<keyof PublicDevice, string>;

interface Pin extends Omit<DeviceChain, 'devices'> {
  userId: string;
  devices: StoredDevice[];
  /** Devices that left the chain, while what they sent before may still be in a queue. */
  former: { device: StoredDevice; noticedAt: number }[];
}

/** The chain that this device trusts for each account that it has dealt with. */
export const pins: Shelf<Pin> = { name: 'pins', keyOf: ({ userId }) => userId };

/** Accounts whose devices have changed since they were pinned, and when. */
export const stalePins: Shelf<{ userId: string; changedAt: number }> = {
  name: 'stale-pins',
  keyOf: ({ userId }) => userId,
};

/** Devices that have left any pin, until the sessions with them have been deleted. */
export const departures: Shelf<{ deviceId: string; noticedAt: number }> = {
  name: 'departed-devices',
  keyOf: ({ deviceId }) => deviceId,
  rankOf: ({ noticedAt }) => noticedAt,
};

/** Devices that another of mine has linked, until I have taken note. */
export const linkedElsewhere: Shelf<string> = { name: 'linked-elsewhere', keyOf: (id) => id };

const loadDevice = ({ id, signingKey, agreementKey }: StoredDevice): PublicDevice => ({
  id,
  signingKey: fromBase64(signingKey),
  agreementKey: fromBase64(agreementKey),
});

const storeDevice = ({ id, signingKey, agreementKey }: PublicDevice): StoredDevice => ({
  id,
  signingKey: toBase64(signingKey),
  agreementKey: toBase64(agreementKey),
});

const recentlyLeft = (pin: Pin | undefined, now: number) =>
  pin?.former.filter(({ noticedAt }) => now < noticedAt + ENVELOPE_LIFETIME_MS) ?? [];

export async function readPin(reader: Reader, userId: string): Promise<DeviceChain | undefined> {
  const pin = await reader.get(pins, userId);
  if (!pin) return undefined;
  const { hashes, root, head, devices } = pin;
  return { hashes, root, head, devices: devices.map(loadDevice) };
}

/** Never taken on first sight, or the server could pass a reader off as another device of mine. */
export async function readOwnChain(reader: Reader, primitives: Primitives, identity: Identity) {
  const { userId, deviceId, keys } = identity;
  const stored = await readPin(reader, userId);
  if (stored && isListed(stored, deviceId)) return stored;
  return verifyChain(primitives, userId, [await signRootList(primitives, keys, userId)]);
}

export async function readFormerDevices(reader: Reader, userId: string, now: number) {
  const former = recentlyLeft(await reader.get(pins, userId), now);
  return former.map(({ device, noticedAt }) => ({ device: loadDevice(device), noticedAt }));
}

export async function writePin(tx: Transaction, userId: string, chain: DeviceChain, now: number) {
  const before = await tx.get(pins, userId);
  const devices = chain.devices.map(storeDevice);
  const left = differenceBy(before?.devices ?? [], devices, ({ id }) => id);
  const former = [
    ...recentlyLeft(before, now),
    ...left.map((device) => ({ device, noticedAt: now })),
  ];
  tx.put(pins, { ...chain, userId, devices, former });
  for (const { id } of left) tx.put(departures, { deviceId: id, noticedAt: now });
}
