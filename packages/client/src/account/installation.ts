import { generateDeviceKeys } from '@waxwing/crypto/devices/keys';
import { KEY_BYTES } from '@waxwing/crypto/encoding';
import { derive } from '@waxwing/crypto/labelled';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { z } from 'zod';
import { ALL_ATTACHMENTS } from '../media/files';
import type { ClientParts } from '../parts';
import { slot } from '../store/shelf';
import { eraseStore, openStore } from '../store/store';
import { identityOf, type Identity } from './identity';

/** The secrets of the one account whose history this device holds. They outlast any session. */
export interface Installation {
  identity: Identity;
  storageKey: Uint8Array;
  /** False while no sign-in has been finished with it, so that there is nothing to lose. */
  wasUsed: boolean;
}

// Two entries, because iOS rewrites one by deleting it first: a crash while the device's keys are
// being replaced must not take the key to the history with it.
const STORAGE_KEY = 'storage-key';
const DEVICE_KEYS = 'device-keys';

/** iOS keeps the keychain after an uninstall, so its entries count only while this record exists. */
const ownerSlot = slot<{ userId: string; wasUsed: boolean }>('owner');

const version = z.literal(1);
const keyPair = z.object({ publicKey: z.string(), privateKey: z.string() });
const storageKeyEntry = z.object({ version, key: z.string() });
const deviceKeysEntry = z.object({ version, signing: keyPair, agreement: keyPair });

export const unlockStore = async (parts: ClientParts, storageKey: Uint8Array) =>
  openStore(parts, await derive(parts.primitives, storageKey, 'local database'));

export async function renewIdentity({ primitives, keyStore }: ClientParts, userId: string) {
  const keys = await generateDeviceKeys(primitives);
  const entry = {
    version: 1,
    signing: storeKeys(keys.signing),
    agreement: storeKeys(keys.agreement),
  };
  await keyStore.set(DEVICE_KEYS, JSON.stringify(entry));
  return identityOf(primitives, userId, keys);
}

async function loadIdentity(parts: ClientParts, userId: string) {
  const entry = await parts.keyStore.get(DEVICE_KEYS);
  if (entry === null) return renewIdentity(parts, userId);
  const { signing, agreement } = deviceKeysEntry.parse(JSON.parse(entry));
  const keys = { signing: loadKeys(signing), agreement: loadKeys(agreement) };
  return identityOf(parts.primitives, userId, keys);
}

/** Rejects while the keychain cannot be read: unreadable never means absent. */
export async function loadInstallation(parts: ClientParts): Promise<Installation | undefined> {
  const entry = await parts.keyStore.get(STORAGE_KEY);
  if (entry === null) return undefined;
  const storageKey = fromBase64(storageKeyEntry.parse(JSON.parse(entry)).key);
  const store = await unlockStore(parts, storageKey);
  const owner = await store.get(ownerSlot);
  if (!owner) return undefined;
  return { identity: await loadIdentity(parts, owner.userId), storageKey, wasUsed: owner.wasUsed };
}

/** The store goes first, which leaves a fresh install even if the rest is cut short. */
export async function eraseInstallation({ sql, files, keyStore }: ClientParts) {
  await eraseStore(sql);
  await files.remove(ALL_ATTACHMENTS);
  await keyStore.remove(DEVICE_KEYS);
  await keyStore.remove(STORAGE_KEY);
}

/** Erases whatever this device holds, and makes it a new device of the account. */
export async function installFor(parts: ClientParts, userId: string): Promise<Installation> {
  await eraseInstallation(parts);
  const storageKey = parts.primitives.randomBytes(KEY_BYTES);
  await parts.keyStore.set(STORAGE_KEY, JSON.stringify({ version: 1, key: toBase64(storageKey) }));
  const identity = await renewIdentity(parts, userId);
  const store = await unlockStore(parts, storageKey);
  await store.write((tx) => tx.put(ownerSlot, { userId, wasUsed: false }));
  return { identity, storageKey, wasUsed: false };
}

export async function markUsed(parts: ClientParts, { identity, storageKey }: Installation) {
  const store = await unlockStore(parts, storageKey);
  await store.write((tx) => tx.put(ownerSlot, { userId: identity.userId, wasUsed: true }));
}
