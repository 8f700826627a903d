import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from '@waxwing/client/media/files';

export function diskFiles(root: string): Files {
  const at = (path: string) => join(root, path);
  return {
    read: async (path) => (existsSync(at(path)) ? readFile(at(path)) : undefined),
    async write(path, bytes) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(at(`${path}.partial`), bytes);
      await rename(at(`${path}.partial`), at(path));
    },
    list: async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []),
    remove: (folder) => rm(at(folder), { recursive: true, force: true }),
  };
}
