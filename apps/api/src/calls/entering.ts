import { randomUUID } from 'node:crypto';
import { MAX_CALL_SIZE } from '@waxwing/shared/calls/limits';
import {
  conversationIdOf,
  type Admission,
  type CallChat,
  type CallKind,
  type NewLeg,
} from '@waxwing/shared/calls/session';
import { Refusal } from '@waxwing/shared/errors';
import { refusePost } from '@waxwing/shared/groups/posting';
import { isFullySeated } from '@waxwing/shared/calls/seats';
import type { Caller, Context } from '../context';
import { callParties, callSessions } from '../db/schema/calls';
import type { Transaction } from '../db/transaction';
import { inviteesOf } from './invitees';
import { leaveAbandoned } from './leaving';
import { changeCall, holdConversation, partiesOf, type CallSession } from './queries';
import { startRinging, stopRinging } from './ringing';
import { settle } from './settle';
import { refusalFor, standingIn, standingInCall } from './place-in-chat';
import { grantRelayAccess } from './turn';

interface Placing {
  chat: CallChat;
  kind: CallKind;
  leg: NewLeg;
}

/** In a group, whoever may post may start a call. */
async function open(context: Context, tx: Transaction, userId: string, { chat, kind }: Placing) {
  const startedAt = context.clock();
  const starter = await standingIn(tx, userId, chat);
  if (!starter) throw refusalFor(chat);
  const refusal =
    starter.kind === 'group' && refusePost(starter.roster, starter.seat, {}, startedAt);
  if (refusal) throw refusal;

  const session: CallSession = {
    id: randomUUID(),
    conversationId: conversationIdOf(userId, chat),
    chat,
    mediaMeetingId: randomUUID(),
    startedBy: userId,
    startedAs: starter.member,
    kind,
    rings: starter.kind === 'direct' || starter.roster.size <= MAX_CALL_SIZE,
    state: 'ringing',
    outcome: null,
    revision: 0,
    startedAt,
    answeredAt: null,
    endedAt: null,
  };
  await tx.insert(callSessions).values(session);
  await startRinging(context, tx, session, await inviteesOf(tx, session, starter));
  return session;
}

async function admit(
  context: Context,
  tx: Transaction,
  session: CallSession,
  { userId, deviceId }: Caller,
  leg: NewLeg,
): Promise<Admission> {
  const standing = await standingInCall(tx, userId, session);
  if (!standing) throw refusalFor(session.chat);
  if (standing.kind === 'group' && !isFullySeated(standing.seat)) {
    throw new Refusal('MEMBER_NOT_READY');
  }
  const joined = (await partiesOf(tx, session.id)).filter(({ state }) => state === 'joined');
  if (joined.some((party) => party.userId === userId)) throw new Refusal('IN_CALL_ELSEWHERE');
  if (joined.some((party) => party.leg?.id === leg.id)) throw new Refusal('BAD_REQUEST');
  if (joined.length >= MAX_CALL_SIZE) throw new Refusal('CALL_FULL');

  const { id: callId, revision: position } = session;
  const place = { state: 'joined', deviceId, leg, position, seenAt: context.clock() } as const;
  await tx
    .insert(callParties)
    .values({ callId, userId, member: standing.member, ...place })
    .onConflictDoUpdate({ target: [callParties.callId, callParties.userId], set: place });
  await stopRinging(context, tx, callId, userId);
  const viewFor = await settle(context, tx, session);
  return { view: viewFor(userId), relay: grantRelayAccess(context, session, userId) };
}

export async function placeCall(context: Context, caller: Caller, placing: Placing) {
  const { userId } = caller;
  await leaveAbandoned(context, caller);
  return context.transact(async (tx) => {
    const live = await holdConversation(tx, conversationIdOf(userId, placing.chat));
    const session = live ?? (await open(context, tx, userId, placing));
    return admit(context, tx, session, caller, placing.leg);
  });
}

export async function joinCall(
  context: Context,
  caller: Caller,
  { callId, leg }: { callId: string; leg: NewLeg },
) {
  await leaveAbandoned(context, caller);
  const admission = await changeCall(context, callId, (tx, session) =>
    admit(context, tx, session, caller, leg),
  );
  if (!admission) throw new Refusal('CALL_OVER');
  return admission;
}
