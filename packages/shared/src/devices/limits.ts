import { SESSION_IDLE_LIFETIME_MS } from '../accounts/limits';
import { DAY_MS } from '../time';

/** Short enough to type, and beyond guessing in the minutes for which it counts. */
export const LINK_CODE_BYTES = 10;

export const MAX_DEVICE_NAME_GRAPHEMES = 40;

/** A larger piece saves requests; a smaller one loses less to a broken link. */
export const MAX_PIECE_BYTES = 1024 * 1024;

/** The server holds no more of a handover than this, however long the history is. */
export const HANDOVER_WINDOW_PIECES = 32;

/** How long a handover may stand still before the server ends it. */
export const HANDOVER_PATIENCE_MS = DAY_MS;

/** How long a revoked device can stay away and still find the proof that makes it erase itself. */
export const REVOCATION_LIFETIME_MS = SESSION_IDLE_LIFETIME_MS;
