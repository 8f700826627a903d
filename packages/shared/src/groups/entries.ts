import { z } from 'zod';
import { base64Of, base64UpTo, count, timestamp, uuid } from '../fields';
import { MAX_MESSAGE_LIFETIME_MS } from '../messages/limits';
import {
  MAX_LINKS,
  MAX_MUTE_MS,
  MAX_SEALED_DESCRIPTION_BYTES,
  MAX_SEATS_PER_ENTRY,
  MAX_SLOW_MODE_MS,
  MEMBER_CAP,
} from './limits';

// Objects are strict because a signature covers all of an entry: no field may be dropped unseen.

export const ENTRY_VERSION = 1;

export const publicKey = base64Of(32);
export const digest = base64Of(32);
const signature = base64Of(64);

export const wrappedKey = base64UpTo(128);
export const sealedDescription = base64UpTo(MAX_SEALED_DESCRIPTION_BYTES);

/** Not counted in graphemes, since engines differ on those and all members must judge alike. */
const loggedName = z.string().regex(/^[^\p{Cc}\p{Cs}]{1,1000}$/u);

export const groupSettings = z.strictObject({
  name: loggedName,
  protection: z.boolean(),
  anonymousAllowed: z.boolean(),
  approveJoins: z.boolean(),
  onlyAdminsPost: z.boolean(),
  /** The least time between one member's posts. Zero is off. */
  slowModeMs: count.max(MAX_SLOW_MODE_MS),
  /** How long new messages last. Zero is for ever. */
  lifetimeMs: count.max(MAX_MESSAGE_LIFETIME_MS),
});
export type GroupSettings = z.infer<typeof groupSettings>;

/** Published outside the log, and signed by the seat. */
export const sealingKey = z.strictObject({ publicKey, signature });
export type SealingKey = z.infer<typeof sealingKey>;

const voucher = z.union([z.strictObject({ link: publicKey }), z.strictObject({ seat: uuid })]);
export type Voucher = z.infer<typeof voucher>;

/** A seat's first key, signed by an invite link or by the member who adds a contact. */
export const newcomer = z.strictObject({ signingKey: publicKey, voucher, signature });
export type Newcomer = z.infer<typeof newcomer>;

const changeOf = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.strictObject({ type: z.literal(type), ...shape });

const newGroupKey = {
  commitment: digest,
  newcomers: z.array(newcomer).max(MAX_SEATS_PER_ENTRY),
  descriptionKey: wrappedKey.optional(),
};

const linkKeys = z.array(publicKey).max(MAX_LINKS);

const newSeatKey = { signingKey: publicKey };

/** Whoever holds a seat's former keys also knows the links that it made, so those can go too. */
const replacedSeatKey = { ...newSeatKey, revoke: linkKeys.optional() };

/** Repeats the seat's key, so that a joiner can trace who is an admin without the whole log. */
const trustedSeat = { seatId: uuid, signingKey: publicKey };

const change = z.discriminatedUnion('type', [
  changeOf('found', {
    ...newSeatKey,
    name: loggedName,
    memberCap: z.int().min(2).max(MEMBER_CAP),
    commitment: digest,
  }),
  changeOf('step', newGroupKey),
  changeOf('rekey', newGroupKey),
  changeOf('accept', newSeatKey),
  changeOf('replaceKey', replacedSeatKey),
  changeOf('startOver', replacedSeatKey),
  changeOf('reclaim', replacedSeatKey),
  changeOf('confirm', trustedSeat),
  changeOf('veto', { seatId: uuid }),
  changeOf('appoint', { ...trustedSeat, role: z.enum(['admin', 'owner']) }),
  changeOf('demote', { seatId: uuid }),
  changeOf('mute', { seatId: uuid, durationMs: count.max(MAX_MUTE_MS) }),
  changeOf('remove', { seatIds: z.array(uuid).min(1).max(MAX_SEATS_PER_ENTRY) }),
  changeOf('leave', {}),
  changeOf('vacate', { heirId: uuid.optional() }),
  changeOf('settings', { settings: groupSettings.partial() }),
  changeOf('links', { add: publicKey.optional(), revoke: linkKeys }),
  changeOf('describe', { text: sealedDescription, key: wrappedKey }),
  changeOf('deletePost', { postId: uuid }),
  changeOf('wipe', {}),
  changeOf('checkpoint', { digest }),
  changeOf('dissolve', {}),
]);
export type Change = z.infer<typeof change>;
export type ChangeOf<Type extends Change['type']> = Extract<Change, { type: Type }>;

export const rosterEntry = z.strictObject({
  version: z.literal(ENTRY_VERSION),
  author: uuid,
  /** The hash of the log before this entry. `found`, `accept` and `leave` go without. */
  previous: digest.optional(),
  change,
  /** Only `vacate`, which the server writes for a deleted account, goes without. */
  signature: signature.optional(),
});
export type RosterEntry = z.infer<typeof rosterEntry>;

/** An entry as the server placed it. `at` falls between the `sentAt` of the posts around it. */
export const loggedEntry = z.object({ index: count, at: timestamp, entry: rosterEntry });
export type LoggedEntry = z.infer<typeof loggedEntry>;
