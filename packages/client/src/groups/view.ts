import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import type { GroupSettings } from '@waxwing/shared/groups/entries';
import { refusePost, slowModeFor } from '@waxwing/shared/groups/posting';
import { actingRole, getsGroupKey, type Role } from '@waxwing/shared/groups/roster';
import { cleanName } from '@waxwing/shared/text';
import type { Core } from '../core';
import { refusalFor } from './holding';
import { describeSeat, type KeyClaim } from './members';
import { groupRecords, lastPosts, type Ending, type GroupRecord } from './shelves';

/** Why I cannot post now and, if time alone will change that, until when. */
export interface PostBlock {
  code: ErrorCode;
  until?: number;
}

export interface Group extends GroupSettings {
  id: string;
  description: string;
  memberCount: number;
  memberCap: number;
  mySeatId: string;
  /** The role that I can use now: `member` while my own new key awaits confirmation. */
  myRole: Role;
  /**
   * `awaiting-key` passes by itself, and posts wait for it in the outbox. `awaiting-admin` follows
   * a Start over in a group that approves joins.
   */
  state: 'active' | 'awaiting-key' | 'awaiting-admin' | Ending;
  mutedUntil?: number;
  claim?: KeyClaim;
  postBlock?: PostBlock;
  anonymousPostBlock?: PostBlock;
}

function stateOf({ roster, seat, ending, vanished, groupKey }: GroupRecord): Group['state'] {
  if (ending) return ending;
  if (vanished) return 'dissolved';
  if (seat && !getsGroupKey(seat)) return 'awaiting-admin';
  return !seat || seat.invitedBy || !groupKey || roster.rekeyDue ? 'awaiting-key' : 'active';
}

function refuse(record: GroupRecord, anonymous: boolean, at: number, lastPostAt = 0) {
  const { roster, seat } = record;
  if (!seat || record.vanished) return refusalFor(record);
  // A provisional seat is about to be accepted, and its posts wait for that.
  const refusal = refusePost(roster, { ...seat, invitedBy: undefined }, { anonymous }, at);
  const waitMs = slowModeFor(roster.settings, seat, anonymous);
  const until = lastPostAt + waitMs;
  return refusal ?? (waitMs > 0 && at < until ? new Refusal('SLOW_MODE', { until }) : undefined);
}

const asBlock = (refusal?: Refusal): PostBlock | undefined =>
  refusal && { code: refusal.code, until: refusal.details.until };

export async function readGroup({ store, now }: Core, id: string): Promise<Group | undefined> {
  const record = await store.get(groupRecords, id);
  if (!record) return undefined;
  const { roster, seat } = record;
  const pace = await store.get(lastPosts, id);
  return {
    ...roster.settings,
    ...(seat && describeSeat(seat, now())),
    id,
    name: cleanName(roster.settings.name),
    description: record.description?.text ?? '',
    memberCount: roster.size,
    memberCap: roster.memberCap,
    mySeatId: record.seatId,
    myRole: seat ? actingRole(seat) : 'member',
    state: stateOf(record),
    postBlock: asBlock(refuse(record, false, now(), pace?.namedAt)),
    anonymousPostBlock: asBlock(refuse(record, true, now(), pace?.anonymousAt)),
  };
}
