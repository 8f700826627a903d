import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createAudio } from './audio';
import { createImagePicker } from './image-picker';
import { createScratch } from './scratch';

const ON_IOS = '/tmp/6F9619FF-8B86-D011-B42D-00C04FC964FF.jpg';
const ON_ANDROID = '/tmp/rn_image_picker_lib_temp_6f9619ff-8b86-d011-b42d-00c04fc964ff.jpg';
const ONE_BYTE = 'AQ==';

function temporaryFolder(...paths) {
  const files = new Map(paths.map((path) => [path, ONE_BYTE]));
  const scratch = createScratch({
    TemporaryDirectoryPath: '/tmp',
    readDir: async () =>
      [...files.keys()].map((path) => ({ path, name: path.slice('/tmp/'.length) })),
    exists: async (path) => files.has(path),
    readFile: async (path) => files.get(path),
    writeFile: async (path, base64) => files.set(path, base64),
    unlink: async (path) => files.delete(path),
  });
  return { files, scratch };
}

const soundThat = (behaviour) => () =>
  new Proxy(behaviour, { get: (_, name) => behaviour[name] ?? (async () => '') });

describe('no plain file outlives', () => {
  it('a crash', async () => {
    const { files } = temporaryFolder(
      ON_IOS,
      ON_ANDROID,
      '/tmp/voice-note-1.m4a',
      '/tmp/http-cache',
    );
    await expect.poll(() => [...files.keys()]).toEqual(['/tmp/http-cache']);
  });

  it.each([
    [1, [Uint8Array.of(1)]],
    [30_000_000, 'FILE_TOO_LARGE'],
  ])('the picking of %i bytes', async (fileSize, outcome) => {
    const { files, scratch } = temporaryFolder();
    async function launchImageLibrary() {
      files.set(ON_IOS, ONE_BYTE).set(ON_ANDROID, ONE_BYTE);
      return { assets: [{ uri: ON_IOS, fileSize }] };
    }
    const picking = createImagePicker({ launchImageLibrary }, scratch).pick({
      source: 'library',
      limit: 1,
    });
    expect(await picking.catch(({ code }) => code)).toEqual(outcome);
    expect(files.size).toBe(0);
  });

  it('a recording or a playback', async () => {
    const { files, scratch } = temporaryFolder();
    const audio = createAudio(
      soundThat({ startRecorder: async (path) => files.set(path, ONE_BYTE) }),
      scratch,
    );
    const sound = await (await audio.record(noop)).stop();
    const playback = await audio.play(sound, {});
    expect([...files.values()]).toEqual([ONE_BYTE]);
    await playback.stop();
    expect(files.size).toBe(0);
  });

  it('a player that fails to start', async () => {
    const { files, scratch } = temporaryFolder();
    const audio = createAudio(
      soundThat({ startPlayer: () => Promise.reject(new Error('bad')) }),
      scratch,
    );
    await expect(audio.play(Uint8Array.of(1), {})).rejects.toThrow('bad');
    expect(files.size).toBe(0);
  });
});
