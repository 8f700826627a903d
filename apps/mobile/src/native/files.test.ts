import { expect, test } from 'vitest';
import { createFiles } from './files';

/** As strict as iOS, which moves nothing onto a file that exists. */
function documents() {
  const disk = new Map();
  const under = (path) => [...disk.keys()].filter((each) => `${each}/`.startsWith(`${path}/`));
  const fs = {
    DocumentDirectoryPath: '/documents',
    exists: async (path) => under(path).length > 0,
    mkdir: async () => undefined,
    readFile: async (path) => disk.get(path),
    readdir: async (path) => under(path).map((each) => each.slice(path.length + 1)),
    writeFile: async (path, base64) => disk.set(path, base64),
    async moveFile(from, to) {
      if (disk.has(to)) throw new Error('An item with the same name already exists.');
      disk.set(to, disk.get(from)).delete(from);
    },
    async unlink(path) {
      if (under(path).length === 0) throw new Error('ENOENT');
      for (const each of under(path)) disk.delete(each);
    },
  };
  return { fs, files: createFiles(fs) };
}

test('a part that arrives twice is written twice', async () => {
  const { files } = documents();
  await files.write('chat/0', Uint8Array.of(1));
  await files.write('chat/0', Uint8Array.of(0, 255));
  expect(await files.read('chat/0')).toEqual(Uint8Array.of(0, 255));
  expect(await files.list('chat')).toEqual(['0']);
});

test('a write that breaks off leaves the earlier file whole', async () => {
  const { fs, files } = documents();
  await files.write('chat/0', Uint8Array.of(1));
  const { writeFile } = fs;
  fs.writeFile = (path) => writeFile(path, '').then(() => Promise.reject(new Error('ENOSPC')));
  await expect(files.write('chat/0', Uint8Array.of(2))).rejects.toThrow('ENOSPC');
  expect(await files.read('chat/0')).toEqual(Uint8Array.of(1));
});

test('a removed folder reads as empty, and can be removed again', async () => {
  const { files } = documents();
  await files.write('chat/0', Uint8Array.of(1));
  await files.remove('chat');
  await files.remove('chat');
  expect(await files.list('chat')).toEqual([]);
  expect(await files.read('chat/0')).toBeUndefined();
});
