import type { Rate } from '../contracts';
import { DAY_MS } from '../time';

/** Each costs a phone an ML-KEM key generation and 1.7 KB of upload. Sessions also start without. */
export const ONE_TIME_PREKEY_STOCK = 20;

/** Shorter limits what a stolen prekey opens; longer saves uploads. */
export const SIGNED_PREKEY_LIFETIME_MS = 7 * DAY_MS;

/** From one device to one account, so that no contact can keep a phone making new ones. */
export const ONE_TIME_PREKEY_RATE: Rate = { count: 30, perMs: DAY_MS };
