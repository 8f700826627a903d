import type { Change } from './entries';
import type { Seat } from './roster';

/** A line names this many people and counts the rest. */
export const NAMES_PER_LINE = 3;

/** The seats that an entry is about, apart from its author. */
export function subjectsOf(change: Change, joined: Seat[]): string[] {
  if ('seatId' in change) return [change.seatId];
  if ('seatIds' in change) return change.seatIds;
  return 'newcomers' in change ? joined.map(({ id }) => id) : [];
}
