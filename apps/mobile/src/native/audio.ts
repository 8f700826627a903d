import { SECOND_MS } from '@waxwing/shared/time';
import type { createSound } from 'react-native-nitro-sound';
import { AUDIO_TICK_MS, type Audio } from '../media/parts';
import type { Scratch } from './scratch';

/** AAC in MPEG-4, which is each system's default. A minute takes 240 KB. */
const SPEECH = { AudioChannels: 1, AudioSamplingRate: 24_000, AudioEncodingBitRate: 32_000 };

export function createAudio(newSound: typeof createSound, scratch: Scratch): Audio {
  async function begin() {
    const sound = newSound();
    sound.setSubscriptionDuration(AUDIO_TICK_MS / SECOND_MS);
    const file = await scratch.newSoundFile();
    const end = () => {
      sound.removeRecordBackListener();
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      return file.remove();
    };
    const abandon = async (error: unknown) => {
      await end();
      throw error;
    };
    return { sound, file, end, abandon };
  }

  return {
    async record(onTick) {
      const { sound, file, end, abandon } = await begin();
      sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
        onTick({ elapsedMs: currentPosition, decibels: currentMetering }),
      );
      await sound.startRecorder(file.path, SPEECH, true).catch(abandon);
      return { stop: () => sound.stopRecorder().then(file.read).finally(end) };
    },

    async play(bytes, { onPosition, onEnd }) {
      const { sound, file, end, abandon } = await begin();
      sound.addPlayBackListener(({ currentPosition }) => onPosition(currentPosition));
      sound.addPlaybackEndListener(onEnd);
      await file
        .write(bytes)
        .then(() => sound.startPlayer(file.path))
        .catch(abandon);
      return {
        pause: () => sound.pausePlayer(),
        resume: () => sound.resumePlayer(),
        seek: (positionMs) => sound.seekToPlayer(positionMs),
        stop: () => sound.stopPlayer().finally(end),
      };
    },
  };
}
