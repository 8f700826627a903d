import { MEGABYTE } from '../media/limits';
import { DAY_MS, HOUR_MS } from '../time';

export const MIN_FEEDBACK_GRAPHEMES = 10;

/** For feedback, the words of a report and an operator's reason. */
export const MAX_WORDS_GRAPHEMES = 1000;

/** In any 24 hours, so that no time zone is favoured. */
export const DAILY_FEEDBACK = 5;

/** Enough for a raid on a group, and too few to bury the operators. */
export const DAILY_REPORTS = 20;

/** Above the noisiest picture that the app can redraw. A real screen takes a tenth of it. */
export const MAX_SCREENSHOT_BYTES = 4 * MEGABYTE;

/** Long enough to notice an account that is reported again and again. */
export const HANDLED_TICKET_LIFETIME_MS = 180 * DAY_MS;

/** One shift. */
export const OPERATOR_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export const OPERATOR_PAGE_SIZE = 30;
