import { Refusal } from '@waxwing/shared/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { callParties, callSessions } from '../db/schema/calls';
import type { Transaction } from '../db/transaction';

export type CallSession = typeof callSessions.$inferSelect;
export type Party = typeof callParties.$inferSelect;

export const isParty = (callId: string, userId: string) =>
  and(eq(callParties.callId, callId), eq(callParties.userId, userId));

export const isOnDevice = ({ userId, deviceId }: Caller) =>
  and(eq(callParties.userId, userId), eq(callParties.deviceId, deviceId));

export const partiesOf = (db: Database, callId: string) =>
  db.select().from(callParties).where(eq(callParties.callId, callId)).orderBy(callParties.position);

export async function findSession(db: Database, callId: string) {
  const [session] = await db.select().from(callSessions).where(eq(callSessions.id, callId));
  return session;
}

/** Changes to a call take turns on its row. Answers with nothing if the call is over. */
export function changeCall<Result>(
  { transact }: Context,
  callId: string,
  change: (tx: Transaction, session: CallSession) => Promise<Result>,
) {
  return transact(async (tx) => {
    const isThisCall = eq(callSessions.id, callId);
    const [session] = await tx.select().from(callSessions).where(isThisCall).for('update');
    return session?.endedAt === null ? change(tx, session) : undefined;
  });
}

/** The chat's live call. Until `tx` ends, nobody else can change it or start another. */
export async function holdConversation(tx: Transaction, conversationId: string) {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${conversationId}, 0))`);
  const [live] = await tx
    .select()
    .from(callSessions)
    .where(and(eq(callSessions.conversationId, conversationId), isNull(callSessions.endedAt)))
    .for('update');
  return live;
}

/** For a device that is in the call, or that may not have heard yet of its end. */
export async function readOwnCall(db: Database, { deviceId }: Caller, callId: string) {
  // In this order, so that a view never claims a later revision than its legs have.
  const session = await findSession(db, callId);
  const parties = await partiesOf(db, callId);
  const isIn = parties.some((party) => party.deviceId === deviceId);
  if (!session || !(isIn || session.outcome)) throw new Refusal('CALL_OVER');
  return { session, parties };
}
