import { callChanged } from '@waxwing/shared/calls/events';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import type { CallFailure, CallOutcome } from '@waxwing/shared/calls/session';
import { eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Context } from '../context';
import { callParties, callSessions } from '../db/schema/calls';
import type { Transaction } from '../db/transaction';
import { blocksAmong } from './blocks';
import { logCall } from './log';
import { partiesOf, type CallSession, type Party } from './queries';
import { viewOf } from './view';

function progressOf(
  session: CallSession,
  parties: Party[],
  now: number,
  failure?: CallFailure,
): Partial<CallSession> {
  const end = (state: CallSession['state'], outcome: CallOutcome) => ({
    state,
    outcome,
    endedAt: now,
  });
  const [joined, invited] = partition(parties, ({ state }) => state === 'joined');
  const someone = (state: Party['state']) => invited.some((party) => party.state === state);

  if (joined.length > 1) return { state: 'active', answeredAt: session.answeredAt ?? now };
  if (session.state === 'active') return end('ended', failure ?? 'completed');
  if (joined.length === 0 || now >= session.startedAt + RING_TIMEOUT_MS) {
    return end('missed', 'missed');
  }
  if (invited.length === 0 || someone('ringing')) return {};
  return someone('declined') ? end('declined', 'declined') : end('missed', 'busy');
}

/**
 * Follows every change to a call's parties: works out its state, and tells those concerned.
 * Answers with each account's view.
 */
export async function settle(
  context: Context,
  tx: Transaction,
  before: CallSession,
  failure?: CallFailure,
) {
  const parties = await partiesOf(tx, before.id);
  const progress = progressOf(before, parties, context.clock(), failure);
  const change = { ...progress, revision: before.revision + 1 };
  await tx.update(callSessions).set(change).where(eq(callSessions.id, before.id));

  const session = { ...before, ...change };
  if (session.outcome) {
    await tx.delete(callParties).where(eq(callParties.callId, session.id));
    await logCall(context, tx, session, parties);
  }
  const hasBlocked = await blocksAmong(tx, session, parties);
  const viewFor = (userId: string) => viewOf(session, parties, hasBlocked, userId);
  tx.afterCommit(() => {
    for (const { userId, deviceId } of parties) {
      if (deviceId) context.relay.notify([deviceId], callChanged, viewFor(userId));
    }
  });
  return viewFor;
}
