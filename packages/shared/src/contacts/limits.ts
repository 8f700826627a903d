import type { Rate } from '../contracts';
import { HOUR_MS } from '../time';

/** Keeps the list one answer. Requests from others do not count, so strangers cannot fill it. */
export const MAX_CONTACTS = 5000;

/** Someone with this many unanswered requests cannot be asked until they answer some. */
export const MAX_INCOMING_REQUESTS = 1000;

/** Enough to add a roomful of people, and too few to harvest IDs. */
export const ID_LOOKUP_RATE: Rate = { count: 100, perMs: HOUR_MS };

export const CONTACT_CHANGE_RATE: Rate = { count: 600, perMs: HOUR_MS };
