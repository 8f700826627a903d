import { SECOND_MS } from '../time';

/** Each phone sends to every other, and a mobile uplink carries no more than eight streams. */
export const MAX_CALL_SIZE = 9;

export const RING_TIMEOUT_MS = 45 * SECOND_MS;

/** How often a device tells the server that it is still in a call. */
export const STAY_EVERY_MS = 10 * SECOND_MS;

/** Long enough to change networks; longer would keep a killed app's place, and its owner busy. */
export const PLACE_KEPT_MS = 45 * SECOND_MS;

/** Holds an offer with every codec, and its candidates. */
export const MAX_CALL_SIGNAL_BYTES = 32 * 1024;
