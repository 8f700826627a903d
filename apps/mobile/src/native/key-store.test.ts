import { expect, test, vi } from 'vitest';
import { createKeyStore } from './key-store';

function setUp() {
  const entries = new Map();
  const keychain = {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: vi.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: vi.fn(async (username, password, options) => {
      entries.set(options.service, { username, password, ...options });
      return { service: options.service };
    }),
    resetGenericPassword: vi.fn(async ({ service }) => {
      entries.delete(service);
      return true;
    }),
  };
  return { entries, keychain, store: createKeyStore(keychain) };
}

test('each secret is kept and removed on its own', async () => {
  const { store } = setUp();
  await store.set('identity', 'one');
  await store.set('database', 'two');
  await store.remove('identity');
  expect(await store.get('identity')).toBeNull();
  expect(await store.get('database')).toBe('two');
});

test('a secret is bound to the device and needs no prompt', async () => {
  const { store, entries } = setUp();
  await store.set('identity', 'one');
  expect([...entries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('an unreadable secret is not reported as absent', async () => {
  const { store, keychain } = setUp();
  await store.set('identity', 'one');
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(store.get('identity')).rejects.toThrow('not allowed');
  expect(await store.get('identity')).toBe('one');
});

test('a write or removal that the keychain declines is an error', async () => {
  const { store, keychain } = setUp();
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  keychain.resetGenericPassword.mockResolvedValueOnce(false);
  await expect(store.set('identity', 'one')).rejects.toThrow('did not save');
  await expect(store.remove('identity')).rejects.toThrow('did not remove');
});
