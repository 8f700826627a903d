import type { Files } from '@waxwing/client/media/files';
import { uniq } from 'es-toolkit';

type Eventually<Value> = Value | Promise<Value>;

interface FlatStore {
  get: (path: string) => Eventually<Uint8Array | undefined>;
  set: (path: string, bytes: Uint8Array) => unknown;
  delete: (path: string) => unknown;
  keys: () => Eventually<Iterable<string>>;
}

/** Folders, on a store that knows only whole paths. */
export function filesIn(store: FlatStore): Files & { paths: () => Promise<string[]> } {
  const paths = async () => [...(await store.keys())];
  const pathsIn = async (folder: string) =>
    (await paths()).filter((path) => path.startsWith(`${folder}/`));
  return {
    paths,
    read: async (path) => store.get(path),
    async write(path, bytes) {
      await store.set(path, bytes);
    },
    list: async (folder) =>
      uniq(
        (await pathsIn(folder)).map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')),
      ),
    async remove(folder) {
      for (const path of await pathsIn(folder)) await store.delete(path);
    },
  };
}

export const memoryFiles = () => filesIn(new Map<string, Uint8Array>());
