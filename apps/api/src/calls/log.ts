import { callLogged, type LoggedCall } from '@waxwing/shared/calls/events';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { deviceIdsOf } from '../users/queries';
import type { CallSession, Party } from './queries';

export function entryOf(session: CallSession, missedBy: string[] = []): LoggedCall {
  const { id, chat, kind, startedAs: from, startedAt, rings, outcome } = session;
  const { answeredAt, endedAt } = session;
  const durationMs = answeredAt && endedAt ? Math.max(endedAt - answeredAt, 0) : 0;
  const ending = outcome ? { outcome, durationMs, missedBy } : undefined;
  return { id, chat, kind, from, startedAt, rings, ending };
}

/** Tells the chat that a call has started or ended. A caller's copy gives away no block. */
export async function logCall(
  { relay }: Context,
  tx: Transaction,
  session: CallSession,
  parties: Pick<Party, 'userId' | 'member' | 'state'>[],
) {
  const { chat, startedBy, answeredAt } = session;
  const missedBy = parties
    .filter(({ state }) => state === 'ringing' || state === 'busy')
    .map(({ member }) => member);
  const entry = entryOf(session, missedBy);

  if (chat.kind === 'group') {
    await relay.lock(tx, [chat.id]);
    const isStanding = and(eq(groups.id, chat.id), isNull(groups.dissolvedAt));
    if (await tx.$count(groups, isStanding)) await relay.append(tx, [chat.id], callLogged, entry);
    return;
  }

  const wasReached = answeredAt !== null || parties.some(({ userId }) => userId === chat.id);
  const calling = await deviceIdsOf(tx, [startedBy]);
  const called = wasReached ? await deviceIdsOf(tx, [chat.id]) : [];
  await relay.lock(tx, [...calling, ...called]);
  await relay.append(tx, calling, callLogged, entryOf(session));
  const theirs = { ...entry, chat: { ...chat, id: startedBy } };
  const urgency = entry.ending && missedBy.length > 0 ? 'alert' : undefined;
  await relay.append(tx, called, callLogged, theirs, { senderId: startedBy, urgency });
}
