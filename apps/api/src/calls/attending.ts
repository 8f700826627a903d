import { callSignalled } from '@waxwing/shared/calls/events';
import type { SealedSignal } from '@waxwing/shared/calls/requests';
import { Refusal } from '@waxwing/shared/errors';
import type { Caller, Context } from '../context';
import { callParties } from '../db/schema/calls';
import { blocksAmong } from './blocks';
import { dropParties } from './leaving';
import { refusalFor, standingInCall } from './place-in-chat';
import { isOnDevice, partiesOf, readOwnCall } from './queries';
import { grantRelayAccess } from './turn';
import { viewOf } from './view';

export async function stayInCall(context: Context, caller: Caller, callId: string) {
  const { db, clock } = context;
  const { session, parties } = await readOwnCall(db, caller, callId);
  const hasBlocked = await blocksAmong(db, session, parties);
  if (!(await standingInCall(db, caller.userId, session))) {
    await dropParties(context, callId, isOnDevice(caller));
    // Between two people this ends the call like any hanging up, which gives away no block.
    if (session.chat.kind === 'group') throw refusalFor(session.chat);
    const ended = (await readOwnCall(db, caller, callId)).session;
    return viewOf(ended, [], hasBlocked, caller.userId);
  }
  if (!session.outcome)
    await db.update(callParties).set({ seenAt: clock() }).where(isOnDevice(caller));
  return viewOf(session, parties, hasBlocked, caller.userId);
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
