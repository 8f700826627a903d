import { Refusal } from '@waxwing/shared/errors';
import { isAdmin } from '@waxwing/shared/groups/roster';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { groupMembers, groups } from '../db/schema/groups';
import { streams } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';

export type GroupRow = typeof groups.$inferSelect;
export type MemberRow = typeof groupMembers.$inferSelect;

export type Who = { userId: string } | { seatId: string };

export const isMember = (groupId: string, who: Who) =>
  and(
    eq(groupMembers.groupId, groupId),
    'userId' in who ? eq(groupMembers.userId, who.userId) : eq(groupMembers.seatId, who.seatId),
  );

export const isIn = (groupId: string | SQL, state: MemberRow['state']) =>
  and(eq(groupMembers.groupId, groupId), eq(groupMembers.state, state));

/**
 * For reading all members at once, along an index that leaves out everyone who has gone. The subquery
 * hides the id from the planner, which would count an old group's former members, and scan.
 */
export const isSeatedIn = (groupId: string) =>
  and(isIn(sql`(SELECT ${groupId}::uuid)`, 'active'), isNull(groupMembers.leftAt));

/** Every change to a group takes the lock of its stream, and so falls between two of its posts. */
export async function lockGroup({ relay, clock }: Context, tx: Transaction, groupId: string) {
  await relay.lock(tx, [groupId]);
  const [found] = await tx
    .select({ group: groups, lastSentAt: streams.lastSentAt })
    .from(groups)
    .innerJoin(streams, eq(streams.id, groups.id))
    .where(eq(groups.id, groupId));
  if (!found || found.group.roster.dissolved) throw new Refusal('DISSOLVED');
  const { group, lastSentAt } = found;
  return { ...group, lastSentAt, now: Math.max(clock(), lastSentAt + 1) };
}

/** In whatever state: asking, seated or gone. */
export async function findStanding(db: Database, groupId: string, who: Who) {
  const [standing] = await db
    .select({ member: groupMembers, roster: groups.roster })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(isMember(groupId, who));
  return standing;
}

export async function requireMember(db: Database, groupId: string, who: Who) {
  const standing = await findStanding(db, groupId, who);
  if (standing?.member.state === 'active') return standing;
  throw new Refusal('userId' in who ? 'NOT_A_MEMBER' : 'NO_SUCH_MEMBER');
}

export async function requireAdmin(db: Database, groupId: string, who: Who) {
  const standing = await requireMember(db, groupId, who);
  if (!isAdmin(standing.member.seat)) throw new Refusal('ADMINS_ONLY');
  return standing;
}
