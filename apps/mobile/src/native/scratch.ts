import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { reportFault } from '@waxwing/client/faults';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';

export type Scratch = ReturnType<typeof createScratch>;

/** The picker names its copies by a UUID, with a prefix on Android. Some it never reports. */
const PICKED = /^(rn_image_picker_lib_temp_)?[\dA-F-]{36}\./i;
const SOUND = /^voice-note-/;

/**
 * The picker, the recorder and the player work only with plain files. These are the only
 * plaintext on disk: each goes as soon as it has been used or, after a crash, at the next start.
 */
export function createScratch(fs: typeof FileSystem) {
  const folder = fs.TemporaryDirectoryPath;
  let sounds = 0;

  async function sweep(...kinds: RegExp[]) {
    const leftovers = (await fs.readDir(folder)).filter(({ name }) =>
      kinds.some((kind) => kind.test(name)),
    );
    await Promise.all(leftovers.map(({ path }) => fs.unlink(path)));
  }

  const swept = sweep(PICKED, SOUND).catch(reportFault);
  const read = async (path: string) => fromBase64(await fs.readFile(path, 'base64'));

  return {
    read,
    sweepPicked: () => sweep(PICKED),
    async newSoundFile() {
      await swept;
      const path = `${folder}/voice-note-${++sounds}.m4a`;
      return {
        path,
        read: () => read(path),
        write: (bytes: Uint8Array) => fs.writeFile(path, toBase64(bytes), 'base64'),
        async remove() {
          if (await fs.exists(path)) await fs.unlink(path);
        },
      };
    },
  };
}
