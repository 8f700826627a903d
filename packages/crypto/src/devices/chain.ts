import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { uniqBy } from 'es-toolkit';
import { bytesOf, KEY_BYTES, SIGNATURE_BYTES } from '../encoding';
import { CryptoError } from '../errors';
import { hash, sign, verify } from '../labelled';
import type { Primitives } from '../primitives';
import {
  deriveDeviceId,
  publicKeysOf,
  type DeviceKeys,
  type PublicDevice,
  type PublicKeys,
} from './keys';

/** What an account's device lists amount to, once every link has been checked. */
export interface DeviceChain {
  /** The hash of each list in base64, from `root` to `head`. */
  hashes: string[];
  root: string;
  head: string;
  /** Those on the newest list. */
  devices: PublicDevice[];
}

export const isListed = ({ devices }: DeviceChain, deviceId: string) =>
  devices.some(({ id }) => id === deviceId);

interface ListContent {
  userId: string;
  /** The hash of the list before, or null for a root. */
  previous: string | null;
  devices: PublicKeys[];
}

const hashList = (primitives: Primitives, content: ListContent, signer: string) =>
  hash(primitives, 'device list', [
    content.userId,
    content.previous && fromBase64(content.previous),
    content.devices.map(({ signingKey, agreementKey }) => [signingKey, agreementKey]),
    signer,
  ]);

export async function signDeviceList(
  primitives: Primitives,
  keys: DeviceKeys,
  content: ListContent,
): Promise<SignedDeviceList> {
  const signer = await deriveDeviceId(primitives, content.userId, publicKeysOf(keys));
  const digest = await hashList(primitives, content, signer);
  return {
    version: 1,
    devices: content.devices.map(({ signingKey, agreementKey }) => ({
      signingKey: toBase64(signingKey),
      agreementKey: toBase64(agreementKey),
    })),
    signer,
    signature: toBase64(await sign(primitives, keys.signing, 'device list signature', digest)),
  };
}

export const signRootList = (primitives: Primitives, keys: DeviceKeys, userId: string) =>
  signDeviceList(primitives, keys, { userId, previous: null, devices: [publicKeysOf(keys)] });

function readBytes(base64: string, length: number): Uint8Array {
  try {
    return bytesOf(length).parse(fromBase64(base64));
  } catch (cause) {
    throw new CryptoError('malformed', { cause });
  }
}

async function readDevices(primitives: Primitives, userId: string, list: SignedDeviceList) {
  const devices = await Promise.all(
    list.devices.map(async (listed) => {
      const keys = {
        signingKey: readBytes(listed.signingKey, KEY_BYTES),
        agreementKey: readBytes(listed.agreementKey, KEY_BYTES),
      };
      return { id: await deriveDeviceId(primitives, userId, keys), ...keys };
    }),
  );
  if (uniqBy(devices, ({ id }) => id).length < devices.length) throw new CryptoError('malformed');
  return devices;
}

export async function extendChain(
  primitives: Primitives,
  userId: string,
  chain: DeviceChain | undefined,
  list: SignedDeviceList,
): Promise<DeviceChain> {
  const devices = await readDevices(primitives, userId, list);
  if (!chain && devices.length !== 1) throw new CryptoError('malformed');

  const content = { userId, previous: chain?.head ?? null, devices };
  const digest = await hashList(primitives, content, list.signer);
  const signature = readBytes(list.signature, SIGNATURE_BYTES);
  const signerKey = (chain?.devices ?? devices).find(({ id }) => id === list.signer)?.signingKey;
  const holds =
    signerKey && (await verify(primitives, signerKey, 'device list signature', digest, signature));
  if (!holds) throw new CryptoError('bad-signature');

  const head = toBase64(digest);
  return { hashes: [...(chain?.hashes ?? []), head], root: chain?.root ?? head, head, devices };
}

/** Throws a `CryptoError` unless each list is signed by a device on the one before it. */
export async function verifyChain(
  primitives: Primitives,
  userId: string,
  lists: readonly SignedDeviceList[],
): Promise<DeviceChain> {
  let chain: DeviceChain | undefined;
  for (const list of lists) chain = await extendChain(primitives, userId, chain, list);
  if (!chain) throw new CryptoError('malformed');
  return chain;
}

/**
 * How a chain from the server stands to the pinned one. `replaced` is a new root or a fork: a change
 * that no device on the pinned head vouches for.
 */
export function compareChains(
  pinned: DeviceChain,
  offered: DeviceChain,
): 'known' | 'extended' | 'replaced' {
  if (pinned.hashes.includes(offered.head)) return 'known';
  return offered.hashes.includes(pinned.head) ? 'extended' : 'replaced';
}
