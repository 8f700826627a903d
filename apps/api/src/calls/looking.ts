import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { callSessions } from '../db/schema/calls';
import { groupMembers } from '../db/schema/groups';
import { blocksAmong } from './blocks';
import { entryOf } from './log';
import { standingInCall } from './place-in-chat';
import { findSession, partiesOf } from './queries';
import { grantRelayAccess } from './turn';
import { viewOf } from './view';

export async function peekAtCall(context: Context, { userId, deviceId }: Caller, callId: string) {
  const { db, clock } = context;
  const session = await findSession(db, callId);
  if (!session || !(await standingInCall(db, userId, session))) return { size: 0 };

  const parties = await partiesOf(db, callId);
  const mine = parties.find((party) => party.userId === userId);
  const glimpse = {
    size: parties.filter(({ leg }) => leg).length,
    myLegId: mine?.deviceId === deviceId ? mine.leg?.id : undefined,
  };
  if (mine?.state !== 'ringing' || clock() >= session.startedAt + RING_TIMEOUT_MS) return glimpse;

  const hasBlocked = await blocksAmong(db, session, parties);
  if (hasBlocked(userId, session.startedBy)) return glimpse;
  const view = viewOf(session, parties, hasBlocked, userId);
  return { ...glimpse, invitation: { view, relay: grantRelayAccess(context, session, userId) } };
}

export async function listGroupCalls({ db }: Context, { userId }: Caller) {
  const rows = await db
    .select({ session: callSessions })
    .from(groupMembers)
    .innerJoin(callSessions, eq(callSessions.conversationId, sql`${groupMembers.groupId}::text`))
    .where(
      and(
        eq(groupMembers.userId, userId),
        eq(groupMembers.state, 'active'),
        isNull(callSessions.endedAt),
      ),
    );
  return { calls: rows.map(({ session }) => entryOf(session)) };
}
