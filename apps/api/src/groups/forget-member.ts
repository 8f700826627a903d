import { ENTRY_VERSION } from '@waxwing/shared/groups/entries';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { groupMembers } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { checkEntry, commitEntry } from './amend';
import { findStanding, isIn, lockGroup } from './membership';

async function vacate(context: Context, tx: Transaction, groupId: string, userId: string) {
  const member = (await findStanding(tx, groupId, { userId }))?.member;
  if (member?.state !== 'active') return;
  const group = await lockGroup(context, tx, groupId);
  const [senior] = await tx
    .select({ seatId: groupMembers.seatId })
    .from(groupMembers)
    .where(and(isIn(groupId, 'active'), eq(groupMembers.role, 'admin')))
    .orderBy(groupMembers.joinedAt)
    .limit(1);
  const entry = {
    version: ENTRY_VERSION,
    author: member.seatId,
    previous: group.roster.hash,
    change: { type: 'vacate', heirId: member.role === 'owner' ? senior?.seatId : undefined },
  } as const;
  await commitEntry(context, tx, group, await checkEntry(tx, group, { entry }));
}

/** Takes an account that is being deleted out of every group, with no help from its devices. */
export async function forgetMember(context: Context, tx: Transaction, userId: string) {
  const isTheirs = eq(groupMembers.userId, userId);
  const rows = await tx
    .select({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(isTheirs);
  const groupIds = rows.map(({ groupId }) => groupId);
  await context.relay.lock(tx, groupIds);
  for (const groupId of groupIds) await vacate(context, tx, groupId, userId);
  await tx.delete(groupMembers).where(and(isTheirs, ne(groupMembers.state, 'active')));
}
