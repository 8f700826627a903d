import { z } from 'zod';
import { count, timestamp, uuid } from '../fields';
import {
  digest,
  groupSettings,
  loggedEntry,
  publicKey,
  rosterEntry,
  sealedDescription,
  wrappedKey,
} from './entries';

const role = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof role>;

/** What a seat that started over must wait for: its role, and if `keyless` the group key too. */
const claim = z.object({ oldKey: publicKey, keyless: z.boolean(), vetoed: z.boolean() });

const seat = z.object({
  id: uuid,
  signingKey: publicKey,
  role,
  mutedUntil: timestamp.optional(),
  /** The maker of a provisional seat, until the invitee replaces its keys. */
  invitedBy: uuid.optional(),
  /** Spares most departures a search for provisional seats. */
  hasInvited: z.literal(true).optional(),
  startedOverAt: timestamp.optional(),
  claim: claim.optional(),
});
export type Seat = z.infer<typeof seat>;

/** Every field of a seat, in the order in which a checkpoint hashes them. */
export const SEAT_FIELDS = [...Object.keys(seat.shape), ...Object.keys(claim.shape)];

const inviteLink = z.object({ key: publicKey, madeBy: uuid, madeAt: timestamp });
export type InviteLink = z.infer<typeof inviteLink>;

/** All that the log has established, apart from the seats. Its size does not grow with them. */
const roster = z.object({
  groupId: uuid,
  index: count,
  hash: digest,
  at: timestamp,
  size: count,
  memberCap: count,
  settings: groupSettings,
  links: z.array(inviteLink),
  /** `index` and `id` are the place and hash of the entry that made the key. */
  key: z.object({ index: count, id: digest, commitment: digest }),
  rekeyDue: z.boolean(),
  /** `key` is missing when the group key was last changed by someone who could not wrap it. */
  description: z.object({ text: sealedDescription, key: wrappedKey.optional() }).optional(),
  /** The signatures that a joiner must check on top of the latest checkpoint. */
  sinceCheckpoint: count,
  dissolved: z.boolean(),
});
export type Roster = z.infer<typeof roster>;

export const checkpoint = z.object({
  /** The entries that lead from the founder's key to the keys of the admins. */
  lineage: z.array(rosterEntry),
  roster,
  seats: z.array(seat),
  signed: loggedEntry,
});
export type Checkpoint = z.infer<typeof checkpoint>;

/** The role that a seat may use, which a pending claim suspends. */
export const actingRole = (holder: Seat): Role => (holder.claim ? 'member' : holder.role);

export const isAdmin = (holder: Seat): boolean => actingRole(holder) !== 'member';

export const getsGroupKey = (holder: Seat): boolean => !holder.claim?.keyless;

/** Neither provisional nor keyless, and so able to post, invite and change the key. */
export const isReady = (holder: Seat): boolean => !holder.invitedBy && getsGroupKey(holder);

/** The end of a mute, if it is still to come. */
export const inForce = (mutedUntil: number | null | undefined, now: number) =>
  mutedUntil && now < mutedUntil ? mutedUntil : undefined;

const RANKS: Record<Role, number> = { member: 0, admin: 1, owner: 2 };

export const outranks = (actor: Role, subject: Role): boolean => RANKS[actor] > RANKS[subject];

export const seesAccounts = ({ settings }: Roster, viewer: Seat): boolean =>
  !settings.protection || isAdmin(viewer);

/** Seats are stored by the first byte of their id: 40 to a row in the largest group. */
export const shelfOf = (seatId: string): string => seatId.slice(0, 2);
