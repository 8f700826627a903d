import { MAX_TEXT_GRAPHEMES } from './limits';

export const messageErrors = {
  TEXT_EMPTY: [400, 'A message needs some text.'],
  TEXT_TOO_LONG: [400, `A message holds at most ${MAX_TEXT_GRAPHEMES} characters.`],
} as const;
