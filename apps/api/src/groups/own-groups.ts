import { Refusal } from '@waxwing/shared/errors';
import type { OwnGroups } from '@waxwing/shared/groups/endpoints';
import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { groupMembers, groups } from '../db/schema/groups';
import { cursors } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import { lockGroup, requireMember } from './membership';

/** What a device checks after connecting, to find the upkeep that each of its groups needs. */
export async function listMemberships({ db, clock }: Context, caller: Caller): Promise<OwnGroups> {
  const rows = await db
    .select({ member: groupMembers, rekeyAt: groups.rekeyAt, cursor: cursors })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .leftJoin(cursors, and(eq(cursors.deviceId, caller.deviceId), eq(cursors.streamId, groups.id)))
    .where(eq(groupMembers.userId, caller.userId));
  const [former, current] = partition(rows, ({ member }) => member.state === 'removed');
  const now = clock();
  return {
    memberships: current.map(({ member, rekeyAt, cursor }) => ({
      groupId: member.groupId,
      state: member.state === 'active' ? 'active' : 'requested',
      following: cursor?.until === null,
      sealingKey: member.sealingKey.publicKey,
      sealingKeyAgeMs: now - member.sealingKeyAt,
      rekeyWanted: (rekeyAt ?? Infinity) <= now,
    })),
    draining: former.flatMap(({ cursor }) => cursor?.streamId ?? []),
  };
}

export function followGroup(context: Context, caller: Caller, groupId: string) {
  return context.transact(async (tx) => {
    const { lastSentAt } = await lockGroup(context, tx, groupId);
    await requireMember(tx, groupId, caller);
    await context.relay.follow(tx, groupId, [caller.deviceId]);
    return { from: lastSentAt + 1 };
  });
}

/** For deleting an account, whose device must first have left every group. */
export async function forgetMember(tx: Transaction, userId: string) {
  const rows = await tx
    .delete(groupMembers)
    .where(eq(groupMembers.userId, userId))
    .returning({ state: groupMembers.state });
  if (rows.some(({ state }) => state !== 'removed')) throw new Refusal('STILL_IN_GROUPS');
}
