import { callSignalled } from '@waxwing/shared/calls/events';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import type { SealedSignal } from '@waxwing/shared/calls/requests';
import { Refusal } from '@waxwing/shared/errors';
import type { Caller, Context } from '../context';
import { callParties } from '../db/schema/calls';
import { dropParties } from './leaving';
import { findSession, isOnDevice, partiesOf, readOwnCall, viewOf } from './queries';
import { refusalFor, standingInCall } from './place-in-chat';
import { grantRelayAccess } from './turn';

export async function stayInCall(context: Context, caller: Caller, callId: string) {
  const { db, clock } = context;
  const { session, parties } = await readOwnCall(db, caller, callId);
  if (!(await standingInCall(db, caller.userId, session))) {
    await dropParties(context, callId, isOnDevice(caller));
    // Between two people this ends the call like any hanging up, which gives away no block.
    if (session.chat.kind === 'group') throw refusalFor(session.chat);
    return viewOf((await readOwnCall(db, caller, callId)).session, []);
  }
  if (!session.outcome)
    await db.update(callParties).set({ seenAt: clock() }).where(isOnDevice(caller));
  return viewOf(session, parties);
}

export async function renewRelayAccess(context: Context, caller: Caller, callId: string) {
  const { session } = await readOwnCall(context.db, caller, callId);
  if (session.outcome) throw new Refusal('CALL_OVER');
  return grantRelayAccess(context, session, caller.userId);
}

export async function passCallSignal({ db, relay }: Context, caller: Caller, signal: SealedSignal) {
  const parties = await partiesOf(db, signal.callId);
  const from = parties.find(({ deviceId }) => deviceId === caller.deviceId)?.leg;
  if (!from) throw new Refusal('CALL_OVER');
  const to = parties.find(({ leg }) => leg?.id === signal.legId)?.deviceId;
  if (to) relay.notify([to], callSignalled, { ...signal, legId: from.id });
}

export async function peekAtCall({ db, clock }: Context, caller: Caller, callId: string) {
  const session = await findSession(db, callId);
  if (!session || !(await standingInCall(db, caller.userId, session))) {
    return { size: 0, ringsMe: false };
  }
  const parties = await partiesOf(db, callId);
  const mine = parties.find(({ userId }) => userId === caller.userId);
  return {
    size: viewOf(session, parties).legs.length,
    ringsMe: mine?.state === 'ringing' && clock() < session.startedAt + RING_TIMEOUT_MS,
    myLegId: mine?.deviceId === caller.deviceId ? mine.leg?.id : undefined,
  };
}
