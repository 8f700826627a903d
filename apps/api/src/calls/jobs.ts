import { PLACE_KEPT_MS, RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { callParties, callSessions } from '../db/schema/calls';
import type { Job } from '../jobs';
import { dropEverywhere } from './leaving';
import { changeCall } from './queries';
import { settle } from './settle';

/** Long enough to tell a phone that was cut off how its call ended. The server keeps no call log. */
const ENDED_KEPT_MS = 30 * MINUTE_MS;

async function endOverdue(context: Context) {
  const { db, clock } = context;
  const { state, startedAt } = callSessions;
  const unanswered = await db
    .select({ id: callSessions.id })
    .from(callSessions)
    .where(and(eq(state, 'ringing'), lte(startedAt, clock() - RING_TIMEOUT_MS)));
  for (const { id } of unanswered) {
    await changeCall(context, id, (tx, session) => settle(context, tx, session));
  }
  await dropEverywhere(context, lte(callParties.seenAt, clock() - PLACE_KEPT_MS));
}

const forgetEnded = ({ db, clock }: Context) =>
  db.delete(callSessions).where(lte(callSessions.endedAt, clock() - ENDED_KEPT_MS));

export const callJobs = (context: Context): Job[] => [
  { name: 'end overdue calls', everyMs: 5 * SECOND_MS, run: () => endOverdue(context) },
  { name: 'forget ended calls', everyMs: 10 * MINUTE_MS, run: () => forgetEnded(context) },
];
