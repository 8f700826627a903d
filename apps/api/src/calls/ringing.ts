import { callTaken } from '@waxwing/shared/calls/events';
import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Context } from '../context';
import { isAnyOf } from '../db/many';
import { callParties } from '../db/schema/calls';
import type { Transaction } from '../db/transaction';
import { ringByPush } from '../push/ring';
import { deviceIdsOf } from '../users/queries';
import { blocksAmong } from './blocks';
import type { Invitee } from './invitees';
import { logCall } from './log';
import type { CallSession, Party } from './queries';

/** Rings every device of the invitees who are not in another call. */
export async function startRinging(
  context: Context,
  tx: Transaction,
  session: CallSession,
  invitees: Invitee[],
) {
  const userIds = invitees.map(({ userId }) => userId);
  const talking = await tx
    .select({ userId: callParties.userId })
    .from(callParties)
    .where(and(isAnyOf(callParties.userId, userIds), eq(callParties.state, 'joined')));
  const [busy, rung] = partition(invitees, ({ userId }) =>
    talking.some((party) => party.userId === userId),
  );

  const inState = (state: Party['state']) => (invitee: Invitee) => ({
    ...invitee,
    callId: session.id,
    state,
  });
  const parties = [...busy.map(inState('busy')), ...rung.map(inState('ringing'))];
  if (parties.length > 0) await tx.insert(callParties).values(parties);
  await logCall(context, tx, session, parties);

  const groupId = session.chat.kind === 'group' ? session.chat.id : undefined;
  const hasBlocked = await blocksAmong(tx, session, rung);
  const willing = rung.filter(({ userId }) => !hasBlocked(userId, session.startedBy));
  const ring = { callId: session.id, userIds: willing.map(({ userId }) => userId), groupId };
  tx.afterCommit(() => ringByPush(context, ring));
}

/** One device has answered or declined for the whole account. */
export async function stopRinging(
  { relay }: Context,
  tx: Transaction,
  callId: string,
  userId: string,
) {
  const deviceIds = await deviceIdsOf(tx, [userId]);
  tx.afterCommit(() => relay.notify(deviceIds, callTaken, { callId }));
}
