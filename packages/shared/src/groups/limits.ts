import type { Rate } from '../contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

// Every member checks the log against the values in this block. Changing one splits old apps from
// new ones, so it takes a new entry version.

export const MEMBER_CAP = 10_000;

/** Up to here a rekey is too quick to notice, so a leave causes one at once and gets a line. */
export const SMALL_GROUP_SIZE = 256;

/** Bounds the signatures that one entry makes every phone check. More take several entries. */
export const MAX_SEATS_PER_ENTRY = 500;

export const MAX_LINKS = 20;

export const MAX_MUTE_MS = 366 * DAY_MS;

export const MAX_SLOW_MODE_MS = HOUR_MS;

/** Long enough for an admin or the rightful holder to notice, short enough to wait out. */
export const CLAIM_WAIT_MS = 48 * HOUR_MS;

/** Holds the longest description, even if every grapheme is a long emoji sequence. */
export const MAX_SEALED_DESCRIPTION_BYTES = 28 * 1024;

// The rest are policy, which a release may change.

export const MAX_GROUPS_PER_ACCOUNT = 500;

export const MAX_GROUP_NAME_GRAPHEMES = 50;

export const MAX_DESCRIPTION_GRAPHEMES = 500;

/** A step makes senders redo the posts in flight, so a rush of joins shares one. */
export const STEP_INTERVAL_MS = 2 * SECOND_MS;

/** What a slow phone gets for the largest rekey before someone else is asked. */
export const REKEY_TURN_MS = 20 * SECOND_MS;

/** Leaves a quarter of the promised hour for finding a member who is online. */
export const REKEY_AFTER_LEAVE_MS = 45 * MINUTE_MS;

/** The life of a group key in use, and of a sealing key: what a stolen phone exposes. */
export const KEY_PERIOD_MS = 7 * DAY_MS;

export const JOIN_REQUEST_LIFETIME_MS = 30 * DAY_MS;

/** A day more than a post can wait in the relay, so that any alias just received can be muted. */
export const ALIAS_LIFETIME_DAYS = 8;

/** An unsend fills one step of padding. A muted member must not push more than that to everyone. */
export const MAX_UNSEND_CHARACTERS = 400;

export const MEMBER_PAGE_SIZE = 50;

/** Every entry costs every member a signature check. Steps that admit someone are exempt. */
export const MEMBER_ENTRY_RATE: Rate = { count: 30, perMs: HOUR_MS };

/** Enough for a raid, too few to find the author of an alias by muting a large group in turn. */
export const MUTE_RATE: Rate = { count: 60, perMs: HOUR_MS };
