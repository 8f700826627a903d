import type { Rate } from '../contracts';
import { DAY_MS, MINUTE_MS } from '../time';

export const MAX_BAG_SHARES = 100;

/** Generous for any festival, yet a slip of the finger cannot give away a fortune. */
export const MAX_BAG_COINS = 100_000;

export const BAG_LIFETIME_MS = DAY_MS;

/** A greeting that fits on its card. */
export const MAX_NOTE_GRAPHEMES = 100;

export const STATEMENT_PAGE_SIZE = 50;

/** As fast as anyone can pick gifts, and too slow to flood a chat with them. */
export const SPENDING_RATE: Rate = { count: 60, perMs: MINUTE_MS };

export const WALLET_READ_RATE: Rate = { count: 300, perMs: MINUTE_MS };
