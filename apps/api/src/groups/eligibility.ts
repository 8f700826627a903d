import { Refusal } from '@waxwing/shared/errors';
import { MAX_GROUPS_PER_ACCOUNT } from '@waxwing/shared/groups/limits';
import { inForce, type Roster } from '@waxwing/shared/groups/roster';
import { and, count, eq, gte, ne } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { isAnyOf } from '../db/many';
import { groupMembers } from '../db/schema/groups';
import { isIn } from './membership';

/** Bounds the list that a leaked link can pile up for admins. */
const MAX_REQUESTS = 10_000;

export async function accountsAtGroupLimit(db: Database, userIds: string[]) {
  const rows = await db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(and(isAnyOf(groupMembers.userId, userIds), ne(groupMembers.state, 'removed')))
    .groupBy(groupMembers.userId)
    .having(gte(count(), MAX_GROUPS_PER_ACCOUNT));
  return new Set(rows.map(({ userId }) => userId));
}

/** Without approval a request holds a place, so that `FULL` is exact however many ask at once. */
async function roomForRequests(db: Database, { groupId, size, memberCap, settings }: Roster) {
  const asking = await db.$count(groupMembers, isIn(groupId, 'requested'));
  return (settings.approveJoins ? MAX_REQUESTS : memberCap - size) - asking;
}

/**
 * Gives the judge of who among these accounts may ask for a seat. Each that it lets through takes
 * a place. Call it with the group locked.
 */
export async function openDoor(
  db: Database,
  { roster, now }: { roster: Roster; now: number },
  { userIds, byAdmin }: { userIds: string[]; byAdmin: boolean },
) {
  const rows = await db
    .select()
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, roster.groupId), isAnyOf(groupMembers.userId, userIds)));
  const known = new Map(rows.map((row) => [row.userId, row]));
  const atLimit = await accountsAtGroupLimit(db, userIds);
  let room = await roomForRequests(db, roster);

  return function refuse(userId: string): Refusal | undefined {
    const member = known.get(userId);
    if (member?.state === 'active') return new Refusal('ALREADY_A_MEMBER');
    if (!byAdmin && member?.banned) return new Refusal('REMOVED_FROM_GROUP');
    // A new seat would start unmuted.
    const until = inForce(member?.seat.mutedUntil, now);
    if (!byAdmin && until) return new Refusal('MUTED', { until });
    if (roster.size >= roster.memberCap) return new Refusal('FULL');
    if (member?.state === 'requested') return undefined;
    if (atLimit.has(userId)) return new Refusal('TOO_MANY_GROUPS');
    room -= 1;
    return room < 0 ? new Refusal('FULL') : undefined;
  };
}
