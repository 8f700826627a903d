import { MAX_MENTIONS, MAX_TEXT_GRAPHEMES } from './limits';

export const messageErrors = {
  TEXT_EMPTY: [400, 'A message needs some text.'],
  TEXT_TOO_LONG: [400, `A message holds at most ${MAX_TEXT_GRAPHEMES} characters.`],
  TOO_MANY_MENTIONS: [400, `A message mentions at most ${MAX_MENTIONS} members.`],
  TOO_LATE_TO_EDIT: [403, 'The message is too old to edit.'],
  MESSAGE_GONE: [404, 'The message has been deleted.'],
} as const;
