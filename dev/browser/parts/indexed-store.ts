import type { TextStore } from '@waxwing/client/parts';
import { createStore, del, entries, get, set } from 'idb-keyval';

export function indexedStore(databaseName: string): TextStore & { dump: () => Promise<string> } {
  const store = createStore(databaseName, 'entries');
  return {
    get: async (name) => (await get<string>(name, store)) ?? null,
    set: (name, value) => set(name, value, store),
    remove: (name) => del(name, store),
    dump: async () => JSON.stringify(await entries(store)),
  };
}
