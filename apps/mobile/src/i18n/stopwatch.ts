import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';

const twoDigits = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');

/** As a stopwatch shows it: 0:42, 12:08 or 1:02:03. */
export function asStopwatch(ms: number) {
  const minutes = Math.floor(ms / MINUTE_MS);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${lead}:${twoDigits(ms / SECOND_MS)}`;
}
