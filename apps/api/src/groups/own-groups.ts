import type { Membership } from '@waxwing/shared/groups/endpoints';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { groupMembers, groups } from '../db/schema/groups';
import { cursors } from '../db/schema/relay';
import { lockGroup, requireMember } from './membership';

/** What a device checks after connecting, to find the upkeep that each of its groups needs. */
export async function listMemberships({ db, clock }: Context, { userId, deviceId }: Caller) {
  const rows = await db
    .select({ member: groupMembers, rekeyAt: groups.rekeyAt, cursor: cursors })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .leftJoin(cursors, and(eq(cursors.deviceId, deviceId), eq(cursors.streamId, groups.id)))
    .where(and(eq(groupMembers.userId, userId), ne(groupMembers.state, 'removed')));
  const now = clock();
  const memberships = rows.map(({ member, rekeyAt, cursor }): Membership => ({
    groupId: member.groupId,
    state: member.state === 'active' ? 'active' : 'requested',
    following: cursor?.until === null,
    sealingKey: member.sealingKey.publicKey,
    sealingKeyAgeMs: now - member.sealingKeyAt,
    rekeyWanted: (rekeyAt ?? Infinity) <= now,
  }));
  return { memberships };
}

export function followGroup(context: Context, caller: Caller, groupId: string) {
  return context.transact(async (tx) => {
    const { lastSentAt } = await lockGroup(context, tx, groupId);
    await requireMember(tx, groupId, caller);
    await context.relay.follow(tx, groupId, [caller.deviceId]);
    return { from: lastSentAt + 1 };
  });
}
