import type { Membership } from '@waxwing/shared/groups/endpoints';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { groupMembers, groups } from '../db/schema/groups';
import { cursors } from '../db/schema/relay';
import { lockGroup, requireMember } from './membership';

/** What a device checks after connecting, to find the upkeep that each of its groups needs. */
export async function listMemberships({ db, clock }: Context, { userId, deviceId }: Caller) {
  const { groupId, seatId, state, sealingKey, sealingKeyAt } = groupMembers;
  const isFollowed = and(
    eq(cursors.deviceId, deviceId),
    eq(cursors.streamId, groupId),
    isNull(cursors.until),
  );
  const rows = await db
    .select({
      ...{ groupId, seatId, state, sealingKey, sealingKeyAt },
      rekeyAt: groups.rekeyAt,
      cursor: cursors.seq,
    })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupId))
    .leftJoin(cursors, isFollowed)
    .where(and(eq(groupMembers.userId, userId), ne(state, 'removed')));
  const now = clock();
  const memberships = rows.map((row): Membership => ({
    groupId: row.groupId,
    seatId: row.seatId,
    state: row.state === 'active' ? 'active' : 'requested',
    following: row.cursor !== null,
    sealingKey: row.sealingKey.publicKey,
    sealingKeyAgeMs: now - row.sealingKeyAt,
    rekeyWanted: (row.rekeyAt ?? Infinity) <= now,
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
