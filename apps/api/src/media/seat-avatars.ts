import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';
import { attempt, memoize } from 'es-toolkit';
import type { Settings } from '../settings';

// AES key wrap (RFC 3394) is deterministic and authenticated, so a seat's name for an avatar is
// stable, needs no table, and shares nothing with the account's name for it or another seat's.
const CIPHER = 'id-aes256-wrap';
const INITIAL_VALUE = Buffer.alloc(8, 0xa6);
const UUID_BYTES = 16;

const keyFrom = memoize((secret: string) =>
  createHmac('sha256', secret).update('seat avatar').digest(),
);

interface SeatAvatar {
  groupId: string;
  seatId: string;
  avatarId: string | null;
}

/** The id by which a group knows the avatar of the account in one of its seats. */
export function seatAvatarId({ AUTH_SECRET }: Settings, { groupId, seatId, avatarId }: SeatAvatar) {
  if (!avatarId) return undefined;
  const ids = Buffer.from((avatarId + groupId + seatId).replaceAll('-', ''), 'hex');
  return createCipheriv(CIPHER, keyFrom(AUTH_SECRET), INITIAL_VALUE)
    .update(ids)
    .toString('base64url');
}

/** The avatar behind a seat's id for it, unless this server never gave that id out. */
export function unwrapAvatarId({ AUTH_SECRET }: Settings, wrapped: string) {
  const decipher = createDecipheriv(CIPHER, keyFrom(AUTH_SECRET), INITIAL_VALUE);
  const [, ids] = attempt(() => decipher.update(wrapped, 'base64url'));
  return ids?.toString('hex', 0, UUID_BYTES);
}
