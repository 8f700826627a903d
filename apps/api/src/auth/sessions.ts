import { randomUUID } from 'node:crypto';
import type { Tokens, Verified } from '@waxwing/shared/accounts/endpoints';
import {
  DEVICE_CHOICE_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '@waxwing/shared/accounts/limits';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { devices, sessions } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { readToken, signTokens } from './tokens';

export async function startSession(context: Context, userId: string): Promise<Verified> {
  const session = { id: randomUUID(), rotationId: randomUUID() };
  const expiresAt = context.clock() + DEVICE_CHOICE_LIFETIME_MS;
  await context.db.insert(sessions).values({ ...session, userId, expiresAt });
  return { userId, sessionId: session.id, ...(await signTokens(context, session)) };
}

async function markSeen({ clock }: Context, db: Database, deviceId: string) {
  const lastSeenAt = clock();
  const expiresAt = lastSeenAt + SESSION_IDLE_LIFETIME_MS;
  await db.update(devices).set({ lastSeenAt, signedOut: false }).where(eq(devices.id, deviceId));
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.deviceId, deviceId));
}

/** A device has one session, so signing in again ends the one before. */
export async function bindSession(
  context: Context,
  tx: Transaction,
  sessionId: string,
  deviceId: string,
) {
  await tx.delete(sessions).where(and(eq(sessions.deviceId, deviceId), ne(sessions.id, sessionId)));
  await tx.update(sessions).set({ deviceId }).where(eq(sessions.id, sessionId));
  await markSeen(context, tx, deviceId);
}

/**
 * A token is good if it is the session's newest, or if it repeats the very rotation that replaced
 * it. Any other use means that two parties hold it, which ends the session for both.
 */
export async function rotateSession(
  context: Context,
  { refreshToken, rotationId }: { refreshToken: string; rotationId: string },
): Promise<Tokens> {
  const { db, clock } = context;
  const { sessionId, tokenId } = await readToken(context, 'refresh', refreshToken);
  if (rotationId === tokenId)
    throw new Refusal('BAD_REQUEST', { message: 'rotationId is not new.' });

  const isGood = and(
    inArray(sessions.rotationId, [tokenId, rotationId]),
    gt(sessions.expiresAt, clock()),
  );
  const [session] = await db
    .update(sessions)
    .set({ rotationId })
    .where(and(eq(sessions.id, sessionId), isGood))
    .returning();
  if (!session) {
    await endSession(context, sessionId);
    throw new Refusal('UNAUTHORIZED');
  }
  if (session.deviceId) await markSeen(context, db, session.deviceId);
  return signTokens(context, session);
}

const endSession = ({ transact, relay }: Context, sessionId: string) =>
  transact(async (tx) => {
    const [ended] = await tx.delete(sessions).where(eq(sessions.id, sessionId)).returning();
    if (ended?.deviceId) relay.disconnect(tx, [ended.deviceId]);
  });
