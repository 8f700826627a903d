import { createStore, del, get, keys, set } from 'idb-keyval';
import { filesIn } from '../../stand-ins/memory-files';

export function indexedFiles(databaseName: string) {
  const store = createStore(databaseName, 'files');
  return filesIn({
    get: (path) => get<Uint8Array>(path, store),
    set: (path, bytes) => set(path, bytes, store),
    delete: (path) => del(path, store),
    keys: () => keys<string>(store),
  });
}
