import type { ErrorCode } from '@waxwing/shared/errors';
import type { Candidate, JoinState } from '@waxwing/shared/groups/endpoints';
import type { SeatProfile } from '@waxwing/shared/groups/post-header';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import type { StoredKeyPair } from '@waxwing/crypto/stored-keys';
import type { ConversationRef } from '../messaging/channel';
import type { Shelf } from '../store/shelf';

export const groupChat = (id: string): ConversationRef => ({ kind: 'group', id });

export type Ending = 'left' | 'removed' | 'dissolved';

export interface HeldGroupKey {
  secret: string;
  /** The sealing key that led to it, which a newly linked device needs in order to follow. */
  sealedTo: string;
}

export interface Description {
  key: string;
  text: string;
  /** False while newcomers cannot read it. */
  wrapped: boolean;
}

/** A group as it stood at this device's cursor. The key of that moment is the only one kept. */
export interface GroupRecord {
  roster: Roster;
  seatId: string;
  seat?: Seat;
  ending?: Ending;
  /**
   * The server no longer lists the group, as happens a week after it is dissolved. That is only its
   * word, so the roster stays: were it dropped, the server could start me again from an older one.
   */
  vanished?: boolean;
  groupKey?: HeldGroupKey;
  description?: Description;
}

export const groupRecords: Shelf<GroupRecord> = {
  name: 'groups',
  keyOf: ({ roster }) => roster.groupId,
  warm: true,
};

export const seatShelvesOf = (groupId: string): Shelf<{ shelf: string; seats: Seat[] }> => ({
  name: `group-seats/${groupId}`,
  keyOf: ({ shelf }) => shelf,
});

export const checkedKeysOf = (
  groupId: string,
): Shelf<{ part: number; keys: [seatId: string, bothKeys: string][] }> => ({
  name: `group-checked-keys/${groupId}`,
  keyOf: ({ part }) => String(part),
});

export const nicknamesOf = (groupId: string): Shelf<SeatProfile & { seatId: string }> => ({
  name: `group-names/${groupId}`,
  keyOf: ({ seatId }) => seatId,
  warm: true,
});

/** The keys by which I can prove that I wrote an anonymous post. */
export interface OneUseKeys extends StoredKeyPair {
  postId: string;
  madeAt: number;
}

export const oneUseKeysOf = (groupId: string): Shelf<OneUseKeys> => ({
  name: `one-use-keys/${groupId}`,
  keyOf: ({ postId }) => postId,
  rankOf: ({ madeAt }) => madeAt,
});

/** When I last posted in slow mode. */
export const lastPosts: Shelf<{ groupId: string; namedAt?: number; anonymousAt?: number }> = {
  name: 'group-pace',
  keyOf: ({ groupId }) => groupId,
};

export interface PendingJoin {
  groupId: string;
  name: string;
  state: Exclude<JoinState, 'member'> | 'declined';
  /** Why, if it was not an admin who declined. */
  failure?: ErrorCode;
  candidate: Candidate;
}

export const pendingJoins: Shelf<PendingJoin> = {
  name: 'group-joins',
  keyOf: ({ groupId }) => groupId,
};
