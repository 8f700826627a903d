import type { TextStore } from '@waxwing/client/parts';

export interface MemoryStore extends TextStore {
  entries: Map<string, string>;
  /** Makes the next reads reject, as a keychain does before the phone's first unlock. */
  failNextReads: (count: number) => void;
}

export function memoryStore(): MemoryStore {
  const entries = new Map<string, string>();
  let failuresLeft = 0;

  return {
    entries,
    failNextReads(count) {
      failuresLeft = count;
    },
    get(name) {
      if (failuresLeft === 0) return Promise.resolve(entries.get(name) ?? null);
      failuresLeft -= 1;
      return Promise.reject(new Error('The store cannot be read right now'));
    },
    set(name, value) {
      entries.set(name, value);
      return Promise.resolve();
    },
    remove(name) {
      entries.delete(name);
      return Promise.resolve();
    },
  };
}
