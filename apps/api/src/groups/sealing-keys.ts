import { sealingKeyHolds } from '@waxwing/crypto/groups/seat';
import { Refusal } from '@waxwing/shared/errors';
import type { SealingKey } from '@waxwing/shared/groups/entries';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { isAnyOf } from '../db/many';
import { groupMembers } from '../db/schema/groups';
import { primitives } from '../primitives';
import { requireSealer } from './log-reader';
import { isMember, lockGroup, requireMember } from './membership';

/** The columns that publish a sealing key, provided that the seat has signed it. */
export async function sealingColumns(
  { clock }: Context,
  groupId: string,
  signingKey: string,
  sealingKey: SealingKey | undefined,
) {
  if (sealingKey && (await sealingKeyHolds(primitives, groupId, signingKey, sealingKey))) {
    return { sealingKey, sealingKeyAt: clock() };
  }
  throw new Refusal('BAD_ENTRY', { message: 'The seat has not signed this sealing key.' });
}

export function publishSealingKey(
  context: Context,
  caller: Caller,
  { groupId, sealingKey }: { groupId: string; sealingKey: SealingKey },
) {
  return context.transact(async (tx) => {
    await lockGroup(context, tx, groupId);
    const { member } = await requireMember(tx, groupId, caller);
    const columns = await sealingColumns(context, groupId, member.seat.signingKey, sealingKey);
    await tx.update(groupMembers).set(columns).where(isMember(groupId, caller));
  });
}

export async function findSealingKeys(
  { db }: Context,
  caller: Caller,
  { groupId, seatIds }: { groupId: string; seatIds: string[] },
) {
  await requireSealer(db, groupId, caller);
  const keys = await db
    .select({ seatId: groupMembers.seatId, sealingKey: groupMembers.sealingKey })
    .from(groupMembers)
    .where(
      and(
        eq(groupMembers.groupId, groupId),
        isAnyOf(groupMembers.seatId, seatIds),
        ne(groupMembers.state, 'removed'),
      ),
    );
  return { keys };
}
