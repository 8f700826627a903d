import type { Rate } from '../contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const CODE_DIGITS = 6;

/** Long enough for slow mail. */
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** With `DAILY_CODES_PER_ADDRESS`, a day of guessing succeeds once in 10,000. */
export const MAX_CODE_GUESSES = 5;

// For one address. They leave its owner most of its codes, whatever a stranger asks for.
export const HOURLY_CODES_PER_NETWORK: Rate = { count: 5, perMs: HOUR_MS };
export const DAILY_CODES_PER_NETWORK: Rate = { count: 8, perMs: DAY_MS };

export const DAILY_CODES_PER_ADDRESS: Rate = { count: 20, perMs: DAY_MS };

/** Bounds the use of a leaked token, at the cost of one refresh in each such span. */
export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** A device that stays away longer signs in again, and keeps its keys and history. */
export const SESSION_IDLE_LIFETIME_MS = 365 * DAY_MS;

/** Time to choose on a second device, without leaving the right to start over lying around. */
export const DEVICE_CHOICE_LIFETIME_MS = ACCESS_TOKEN_LIFETIME_MS;

/** Every direct message is sealed once for each device of both accounts. */
export const MAX_DEVICES = 5;

export const MAX_NICKNAME_GRAPHEMES = 20;
export const MIN_PUBLIC_ID_LENGTH = 4;
export const MAX_PUBLIC_ID_LENGTH = 20;
