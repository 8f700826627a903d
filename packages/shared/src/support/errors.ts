import {
  DAILY_FEEDBACK,
  DAILY_REPORTS,
  MAX_WORDS_GRAPHEMES,
  MIN_FEEDBACK_GRAPHEMES,
} from './limits';

export const supportErrors = {
  FEEDBACK_TOO_SHORT: [400, `Feedback has at least ${MIN_FEEDBACK_GRAPHEMES} characters.`],
  WORDS_TOO_LONG: [400, `This text has at most ${MAX_WORDS_GRAPHEMES} characters.`],
  REASON_NEEDED: [400, 'Give a reason in your own words.'],
  FEEDBACK_LIMIT: [429, `An account may send feedback ${DAILY_FEEDBACK} times a day.`],
  REPORT_LIMIT: [429, `An account may send ${DAILY_REPORTS} reports a day.`],
  ACCOUNT_SUSPENDED: [403, 'The account is suspended.'],
} as const;
