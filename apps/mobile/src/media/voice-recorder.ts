import { WAVEFORM_BARS } from '@waxwing/client/media/content';
import type { NewVoiceNote } from '@waxwing/client/media/media';
import { Refusal } from '@waxwing/shared/errors';
import { MAX_VOICE_NOTE_MS } from '@waxwing/shared/media/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { noop, once } from 'es-toolkit';
import type { Audio, RecordingTick } from './parts';
import { barOf, waveformOf } from './waveform';

export interface RecorderState {
  elapsedMs: number;
  /** The last few seconds while it records, and the whole note once it has stopped. */
  bars: number[];
  stopped: boolean;
}

export const JUST_STARTED: RecorderState = { elapsedMs: 0, bars: waveformOf([]), stopped: false };

export type VoiceRecording = ReturnType<typeof recordVoiceNote>;

/** At the longest length it stops by itself, and keeps what it has for `finish`. */
export function recordVoiceNote(audio: Audio, show: (state: RecorderState) => void) {
  const levels: number[] = [];
  let elapsedMs = 0;

  const started = audio.record(hear).catch(() => {
    throw new Refusal('MICROPHONE_UNAVAILABLE');
  });

  const finish = once(async (): Promise<NewVoiceNote> => {
    const bytes = await (await started).stop();
    const waveform = waveformOf(levels);
    show({ elapsedMs, bars: waveform, stopped: true });
    return { bytes, waveform, durationMs: Math.max(elapsedMs, SECOND_MS) };
  });

  function hear(tick: RecordingTick) {
    elapsedMs = Math.min(Math.round(tick.elapsedMs), MAX_VOICE_NOTE_MS);
    levels.push(barOf(tick.decibels));
    const bars = [...JUST_STARTED.bars, ...levels.slice(-WAVEFORM_BARS)].slice(-WAVEFORM_BARS);
    show({ elapsedMs, bars, stopped: false });
    if (elapsedMs === MAX_VOICE_NOTE_MS) stop();
  }

  /** A failure shows when the note is sent. */
  const stop = () => void finish().catch(noop);

  return { started, stop, finish };
}
