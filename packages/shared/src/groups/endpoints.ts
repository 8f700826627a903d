import { z } from 'zod';
import { defineEndpoint, defineSocketRequest, type Rate } from '../contracts';
import { base64Of, count, nothing, timestamp, uuid } from '../fields';
import { refusalBody } from '../relay/frames';
import { HOUR_MS, MINUTE_MS } from '../time';
import { digest, loggedEntry, newcomer, publicKey, rosterEntry, sealingKey } from './entries';
import { MAX_GROUPS_PER_ACCOUNT, MAX_MUTE_MS, MAX_SEATS_PER_ENTRY, MEMBER_CAP } from './limits';
import { seatProfile } from './post-header';
import { checkpoint } from './roster';

/** For what a person does by tapping. */
const BY_HAND: Rate = { count: 300, perMs: MINUTE_MS };

/** For what a device does by itself, at worst several times in each of its groups at once. */
const IN_EVERY_GROUP: Rate = { count: 6 * MAX_GROUPS_PER_ACCOUNT, perMs: MINUTE_MS };

const inGroup = z.object({ groupId: uuid });
const place = z.int32().nonnegative();
const inQuery = z.coerce.number<number>();
const seatIds = z.array(uuid).min(1).max(MAX_SEATS_PER_ENTRY);
const SEAT_LIST_BYTES = 32 * 1024;

const seal = base64Of(80);

const submission = z.object({
  entry: rosterEntry,
  /** With a new group key: that key, sealed to each seat that needs it. */
  seals: z
    .array(z.tuple([uuid, seal]))
    .max(MEMBER_CAP)
    .optional(),
  /** With a new seat key: a sealing key that it has signed. */
  sealingKey: sealingKey.optional(),
});
export type Submission = z.infer<typeof submission>;

export const foundGroup = defineEndpoint({
  method: 'POST',
  path: '/groups',
  input: submission,
  output: nothing,
  rate: { count: MAX_GROUPS_PER_ACCOUNT, perMs: HOUR_MS },
});

export const writeEntry = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/log',
  input: inGroup.extend(submission.shape),
  output: z.object({ index: count }),
  rate: IN_EVERY_GROUP,
  maxBodyBytes: 2 * 1024 * 1024,
});

/** Reads stop before this time in the group's stream, so that the stream can take over there. */
const upTo = inGroup.extend({ before: inQuery.pipe(timestamp).optional() });

export const readCheckpoint = defineEndpoint({
  method: 'GET',
  path: '/groups/:groupId/checkpoint',
  input: upTo,
  output: z.object({ seatId: uuid, checkpoint: checkpoint.optional() }),
  rate: IN_EVERY_GROUP,
});

export const readLog = defineEndpoint({
  method: 'GET',
  path: '/groups/:groupId/log',
  input: upTo.extend({ from: inQuery.pipe(place) }),
  output: z.object({ entries: z.array(loggedEntry), more: z.boolean() }),
  rate: IN_EVERY_GROUP,
});

const membership = inGroup.extend({
  state: z.enum(['requested', 'active']),
  /** False on a device that the account did not have when it joined. */
  following: z.boolean(),
  sealingKey: publicKey,
  sealingKeyAgeMs: z.int(),
  rekeyWanted: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

export const listMemberships = defineEndpoint({
  method: 'GET',
  path: '/groups',
  input: nothing,
  output: z.object({ memberships: z.array(membership) }),
  rate: BY_HAND,
});

/** Starts this device on a group that its account joined without it. */
export const followGroup = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/follow',
  input: inGroup,
  output: z.object({ from: timestamp }),
  rate: IN_EVERY_GROUP,
});

export const findSealingKeys = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/sealing-keys/find',
  input: inGroup.extend({ seatIds }),
  output: z.object({ keys: z.array(z.object({ seatId: uuid, sealingKey })) }),
  rate: IN_EVERY_GROUP,
  maxBodyBytes: SEAT_LIST_BYTES,
});

export const publishSealingKey = defineEndpoint({
  method: 'PUT',
  path: '/groups/:groupId/sealing-keys/mine',
  input: inGroup.extend({ sealingKey }),
  output: nothing,
  rate: IN_EVERY_GROUP,
});

/** The way to a group key: my latest seal, and the salt of each step since. */
const keyPath = z.object({ seal, salts: z.array(digest) });
export type KeyPath = z.infer<typeof keyPath>;

/** On the socket, because after a rekey every member who is online asks at once. */
export const findKeyPath = defineSocketRequest({
  name: 'group.key',
  /** `seatId` is for a backlog that reaches back to a seat that I no longer hold. */
  input: inGroup.extend({ index: place, seatId: uuid.optional() }),
  output: z.object({ path: keyPath.optional() }),
  rate: IN_EVERY_GROUP,
});

/** Keeps the members who all notice that a rekey is needed from all doing it. */
export const takeRekeyTurn = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/rekey-turn',
  input: inGroup.extend({ keyId: digest }),
  output: z.object({ granted: z.boolean() }),
  rate: IN_EVERY_GROUP,
});

const joinState = z.enum(['awaiting-approval', 'awaiting-key', 'member']);
export type JoinState = z.infer<typeof joinState>;

const linkPreview = inGroup.extend({
  name: z.string(),
  memberCount: count,
  full: z.boolean(),
  approveJoins: z.boolean(),
  /** Absent unless I have already joined or asked to. */
  state: joinState.optional(),
});
export type LinkPreview = z.infer<typeof linkPreview>;

export const previewLink = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/preview',
  input: inGroup.extend({ link: publicKey }),
  output: linkPreview,
  rate: BY_HAND,
});

const candidate = z.object({ newcomer, sealingKey });
export type Candidate = z.infer<typeof candidate>;

/** Repeating it changes nothing, and has the server ask another member to step. */
export const requestJoin = defineEndpoint({
  method: 'PUT',
  path: '/groups/:groupId/requests/mine',
  input: inGroup.extend(candidate.shape),
  output: z.object({ state: joinState }),
  rate: BY_HAND,
});

export const withdrawRequest = defineEndpoint({
  method: 'DELETE',
  path: '/groups/:groupId/requests/mine',
  input: inGroup,
  output: nothing,
  rate: BY_HAND,
});

export const proposeContacts = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/requests',
  input: inGroup.extend({
    contacts: z
      .array(candidate.extend({ userId: uuid }))
      .min(1)
      .max(MAX_SEATS_PER_ENTRY),
  }),
  output: z.object({ refused: z.array(refusalBody.extend({ userId: uuid })) }),
  rate: BY_HAND,
  maxBodyBytes: 512 * 1024,
});

/** Those who came by link and need no approval, only the key. */
export const listWaiting = defineEndpoint({
  method: 'GET',
  path: '/groups/:groupId/waiting',
  input: inGroup,
  output: z.object({ newcomers: z.array(newcomer) }),
  rate: IN_EVERY_GROUP,
});

/** The person in a seat. Protection withholds `account` from ordinary members. */
const memberProfile = seatProfile.extend({
  seatId: uuid,
  account: z.object({ id: uuid, publicId: z.string() }).optional(),
});
export type MemberProfile = z.infer<typeof memberProfile>;

const joinRequest = memberProfile.extend({ newcomer, requestedAt: timestamp });
export type JoinRequest = z.infer<typeof joinRequest>;

/** The oldest requests, as many as one entry can admit. */
export const listRequests = defineEndpoint({
  method: 'GET',
  path: '/groups/:groupId/requests',
  input: inGroup,
  output: z.object({ requests: z.array(joinRequest), total: count }),
  rate: BY_HAND,
});

export const declineRequests = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/requests/decline',
  input: inGroup.extend({ seatIds }),
  output: nothing,
  rate: BY_HAND,
  maxBodyBytes: SEAT_LIST_BYTES,
});

export const listMembers = defineEndpoint({
  method: 'GET',
  path: '/groups/:groupId/members',
  input: inGroup.extend({
    search: z.string().max(400).default(''),
    offset: inQuery.pipe(place).default(0),
  }),
  output: z.object({ members: z.array(memberProfile), nextOffset: count.optional() }),
  rate: BY_HAND,
});

/** Also finds former members, whose posts and lines remain. */
export const findMembers = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/members/find',
  input: inGroup.extend({ seatIds }),
  output: z.object({ members: z.array(memberProfile) }),
  rate: IN_EVERY_GROUP,
  maxBodyBytes: SEAT_LIST_BYTES,
});

export const addMemberAsContact = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/members/:seatId/contact',
  input: inGroup.extend({ seatId: uuid }),
  output: nothing,
  rate: { count: 30, perMs: HOUR_MS },
});

const ownAlias = z.object({ alias: count, expiresAt: timestamp, mutedUntil: timestamp.optional() });
export type OwnAlias = z.infer<typeof ownAlias>;

/** Today's alias, drawn now if I have none yet. */
export const drawAlias = defineEndpoint({
  method: 'PUT',
  path: '/groups/:groupId/aliases/mine',
  input: inGroup,
  output: ownAlias,
  rate: BY_HAND,
});

export const muteAlias = defineEndpoint({
  method: 'POST',
  path: '/groups/:groupId/aliases/mute',
  input: inGroup.extend({
    alias: z.int32().nonnegative(),
    /** Of a post under the alias: on another day the number may be someone else's. */
    sentAt: timestamp,
    /** 0 lifts the mute. */
    durationMs: count.max(MAX_MUTE_MS),
  }),
  output: nothing,
  rate: BY_HAND,
});
