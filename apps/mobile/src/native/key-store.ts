import type { TextStore } from '@waxwing/client/parts';
import type * as Keychain from 'react-native-keychain';

// iOS replaces an entry by deleting it first. With one for each name, a write puts no other
// secret at risk.
const entry = (name: string) => ({ service: `app.waxwing.${name}` });

export function createKeyStore(keychain: typeof Keychain): TextStore {
  // Bound to this device, yet readable while it is locked, when messages and calls arrive.
  const protection = {
    accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  };
  return {
    async get(name) {
      const found = await keychain.getGenericPassword(entry(name));
      return found ? found.password : null;
    },
    async set(name, value) {
      const saved = await keychain.setGenericPassword(name, value, {
        ...entry(name),
        ...protection,
      });
      if (!saved) throw new Error(`The keychain did not save ${name}.`);
    },
    async remove(name) {
      const removed = await keychain.resetGenericPassword(entry(name));
      if (!removed) throw new Error(`The keychain did not remove ${name}.`);
    },
  };
}
