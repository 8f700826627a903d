import { ENVELOPE_LIFETIME_MS } from '../relay/limits';
import { MINUTE_MS } from '../time';

export const MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;

/** A larger part saves requests; a smaller one loses less to a broken link and needs less memory. */
export const PART_BYTES = 256 * 1024;

/** A version byte and a tag. */
export const MAX_SEALED_PART_BYTES = PART_BYTES + 17;

/** The largest attachment, which is padded to 26 MB. */
export const MAX_PARTS = (26 * MEGABYTE) / PART_BYTES;

/** What one account may have on the server at once: a week of about 3,000 photos. */
export const QUOTA_PARTS = (2048 * MEGABYTE) / PART_BYTES;

export const ATTACHMENT_LIFETIME_MS = ENVELOPE_LIFETIME_MS;

export const MAX_VOICE_NOTE_MS = 15 * MINUTE_MS;

/** Decoding takes four bytes a pixel, however small the file is. */
export const MAX_IMAGE_MEGAPIXELS = 64;

export const MAX_AVATAR_BYTES = 128 * 1024;
