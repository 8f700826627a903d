import { reportFault } from '@waxwing/client/faults';
import { Refusal } from '@waxwing/shared/errors';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import type { Audio, Playback } from './parts';

export interface PlayableNote {
  id: string;
  open: () => Promise<Uint8Array>;
}

interface PlayerState {
  loaded?: { id: string; playback: Playback };
  positionMs: number;
  playing: boolean;
}

const IDLE: PlayerState = { loaded: undefined, positionMs: 0, playing: false };

/** One voice note plays at a time. */
export const usePlayerStore = create<PlayerState>(() => IDLE);

const { getState, setState } = usePlayerStore;
const turns = new Mutex();

async function unload() {
  const { loaded } = getState();
  try {
    await loaded?.playback.stop();
  } finally {
    setState(IDLE);
  }
}

async function load(audio: Audio, { id, open }: PlayableNote) {
  await unload();
  const listener = {
    onPosition: (positionMs: number) => setState({ positionMs }),
    onEnd: () => stopPlaying(id),
  };
  const playback = await audio.play(await open(), listener).catch(() => {
    throw new Refusal('ATTACHMENT_DAMAGED');
  });
  setState({ loaded: { id, playback }, playing: true });
  return playback;
}

export const playOrPause = (audio: Audio, note: PlayableNote) =>
  turns.runExclusive(async () => {
    const { loaded, playing } = getState();
    if (loaded?.id === note.id) {
      await (playing ? loaded.playback.pause() : loaded.playback.resume());
      setState({ playing: !playing });
    } else {
      await load(audio, note);
    }
  });

export const seekTo = (audio: Audio, note: PlayableNote, positionMs: number) =>
  turns.runExclusive(async () => {
    const { loaded } = getState();
    const playback = loaded?.id === note.id ? loaded.playback : await load(audio, note);
    await playback.seek(positionMs);
    setState({ positionMs });
  });

/** Stops that note if it is the one loaded or, with no id, whichever is. */
export function stopPlaying(id?: string) {
  turns
    .runExclusive(async () => {
      if (id === undefined || getState().loaded?.id === id) await unload();
    })
    .catch(reportFault);
}
