import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TextStore } from '@waxwing/client/parts';

const storage = createAsyncStorage('settings');

export const settingsStore: TextStore = {
  get: (name) => storage.getItem(name),
  set: (name, value) => storage.setItem(name, value),
  remove: (name) => storage.removeItem(name),
};
