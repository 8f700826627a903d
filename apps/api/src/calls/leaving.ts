import type { CallFailure } from '@waxwing/shared/calls/session';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { callParties } from '../db/schema/calls';
import { changeCall, isOnDevice, isParty } from './queries';
import { stopRinging } from './ringing';
import { settle } from './settle';

export async function dropParties(
  context: Context,
  callId: string,
  which: SQL | undefined,
  failure?: CallFailure,
) {
  await changeCall(context, callId, async (tx, session) => {
    const { rowCount } = await tx
      .delete(callParties)
      .where(and(eq(callParties.callId, callId), which));
    if (rowCount) await settle(context, tx, session, failure);
  });
}

/** From whichever calls they are in, as having lost their connection. */
export async function dropEverywhere(context: Context, which: SQL | undefined) {
  const { callId } = callParties;
  const calls = await context.db.selectDistinct({ id: callId }).from(callParties).where(which);
  for (const { id } of calls) await dropParties(context, id, which, 'lost');
}

export function leaveCall(
  context: Context,
  caller: Caller,
  { callId, legId, failure }: { callId: string; legId: string; failure?: CallFailure },
) {
  const isThatLeg = and(isOnDevice(caller), eq(sql`${callParties.leg} ->> 'id'`, legId));
  return dropParties(context, callId, isThatLeg, failure);
}

/** A device is in one call at a time, so a place that it still holds was left by a killed app. */
export const leaveAbandoned = (context: Context, caller: Caller) =>
  dropEverywhere(context, isOnDevice(caller));

export async function declineCall(context: Context, { userId }: Caller, callId: string) {
  await changeCall(context, callId, async (tx, session) => {
    const { rowCount } = await tx
      .update(callParties)
      .set({ state: 'declined' })
      .where(and(isParty(callId, userId), eq(callParties.state, 'ringing')));
    if (!rowCount) return;
    await stopRinging(context, tx, callId, userId);
    await settle(context, tx, session);
  });
}
