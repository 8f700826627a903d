import { DAY_MS } from '../time';

export const MAX_TEXT_GRAPHEMES = 10_000;

/** A mention gets through a mute, so one message may not call a whole group. */
export const MAX_MENTIONS = 50;

/** Long enough to mend a mistake, and too short to rewrite an old conversation. */
export const EDIT_WINDOW_MS = DAY_MS;

/** Leaves room for content yet to be invented, and little for making 10,000 phones work. */
export const MAX_CONTENT_VALUES = 10_000;

export const MAX_MESSAGE_LIFETIME_MS = 90 * DAY_MS;
