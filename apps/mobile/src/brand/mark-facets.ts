import { fills } from '../theme/tokens';

/** The waxwing on a 100 × 100 grid, back to front. It is drawn for a ground of ink. */
export const MARK_FACETS = [
  { part: 'tail', fill: fills.gold, outline: 'M23 81 3 97l12 3 12-18z' },
  { part: 'body', fill: fills.accent, outline: 'M38 0l37 16 8 15-6 27-25 23-29 3 26-47 3-17z' },
  { part: 'breast', fill: fills.accentPressed, outline: 'M83 31l-6 27-25 23-29 3 40-30z' },
  { part: 'wing', fill: fills.cream, outline: 'M49 40l14 14-19 19-21 11z' },
  { part: 'wax', fill: fills.wax, outline: 'M42 60l8 5-5 7-8-4z' },
  { part: 'mask', fill: fills.ink, outline: 'M58 24l21-1 3 8-7 4z' },
  { part: 'beak', fill: fills.cream, outline: 'M79 23l18 6-15 4z' },
];
