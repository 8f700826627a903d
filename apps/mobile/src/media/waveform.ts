import { FULL_BAR, WAVEFORM_BARS } from '@waxwing/client/media/content';
import { clamp, range } from 'es-toolkit';

/** A quiet room. Anything softer draws as silence. */
const FLOOR_DECIBELS = -55;

export const barOf = (decibels: number) =>
  Math.round(FULL_BAR * clamp(1 - decibels / FLOOR_DECIBELS, 0, 1));

/** Each bar is the peak of its share of the recording. */
export const waveformOf = (levels: readonly number[]) =>
  range(WAVEFORM_BARS).map((bar) => {
    const edge = (index: number) => (index * levels.length) / WAVEFORM_BARS;
    return Math.max(0, ...levels.slice(Math.floor(edge(bar)), Math.ceil(edge(bar + 1))));
  });
