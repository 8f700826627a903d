import type { Rate } from '../contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const SOCKET_PATH = '/socket';

export const ENVELOPE_LIFETIME_MS = 7 * DAY_MS;

/** Holds the longest text, even if every grapheme is a long emoji sequence. */
export const MAX_CIPHERTEXT_BYTES = 384 * 1024;

/** Holds all the keys of a seat. What never expires must not be a way to store anything larger. */
export const MAX_LASTING_BYTES = 96 * 1024;

/** What one side of a chat may have waiting for a device: a very busy week, but not a full disk. */
export const QUEUE_ROOM = { rows: 20_000, bytes: 64 * 1024 * 1024 };

/** What one account may post to all its groups: four short posts a second, but not a full disk. */
export const POST_BYTES_RATE: Rate = { count: 16 * 1024 * 1024, perMs: HOUR_MS };

/** Counted beside each post's ciphertext, for its header and its row. */
export const POST_OVERHEAD_BYTES = 512;

/** Holds the largest ciphertext once for every device of two accounts. */
export const MAX_SOCKET_MESSAGE_BYTES = 5 * 1024 * 1024;

export const MAX_FRAMES_PER_MESSAGE = 500;

/** Twice what the largest envelope holds. */
export const MAX_FRAME_VALUES = 100;

/** Two accounts of five devices, less the sender and the first recipient. */
export const MAX_ENVELOPE_COPIES = 8;

/** Unacked rows that a reader may hold per stream. More hides latency; fewer bounds its memory. */
export const READ_WINDOW_ROWS = 2000;

/** Far above what a person types, and enough for the receipts of a long backlog. */
export const SOCKET_ALLOWANCE = { frames: 10_000, bytes: 32 * 1024 * 1024, perMs: 10 * SECOND_MS };

/** Each connection starts a new allowance, so a device may not make them freely. */
export const CONNECT_RATE: Rate = { count: 120, perMs: MINUTE_MS };
