import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { Files } from '@waxwing/client/media/files';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';

export function createFiles(fs: typeof FileSystem): Files {
  const at = (path: string) => `${fs.DocumentDirectoryPath}/${path}`;
  async function remove(path: string) {
    if (await fs.exists(at(path))) await fs.unlink(at(path));
  }

  return {
    read: async (path) =>
      (await fs.exists(at(path))) ? fromBase64(await fs.readFile(at(path), 'base64')) : undefined,
    async write(path, bytes) {
      const partial = at(`${path}.partial`);
      // A backup would be of no use, since the keys stay on this device.
      await fs.mkdir(at(path.slice(0, path.lastIndexOf('/'))), {
        NSURLIsExcludedFromBackupKey: true,
      });
      await fs.writeFile(partial, toBase64(bytes), 'base64');
      // iOS moves nothing onto a file that exists.
      await remove(path);
      await fs.moveFile(partial, at(path));
    },
    list: async (folder) => ((await fs.exists(at(folder))) ? fs.readdir(at(folder)) : []),
    remove,
  };
}
