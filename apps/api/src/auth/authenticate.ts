import { Refusal } from '@waxwing/shared/errors';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { suspensions } from '../db/schema/support';
import { readToken } from './tokens';

export interface Session {
  id: string;
  userId: string;
  /** Null from the code's check until a device is registered. */
  deviceId: string | null;
}

/** Asks the database every time, so that a sign-out or suspension holds at once in every process. */
export async function findSession(context: Context, accessToken: string): Promise<Session> {
  const { sessionId } = await readToken(context, 'access', accessToken);
  const { id, userId, deviceId } = sessions;
  const [found] = await context.db
    .select({ session: { id, userId, deviceId }, suspendedSince: suspensions.since })
    .from(sessions)
    .leftJoin(suspensions, eq(suspensions.userId, userId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, context.clock())));
  if (!found) throw new Refusal('UNAUTHORIZED');
  if (found.suspendedSince !== null) throw new Refusal('ACCOUNT_SUSPENDED');
  return found.session;
}

export async function authenticate(context: Context, accessToken: string): Promise<Caller> {
  const { userId, deviceId } = await findSession(context, accessToken);
  if (!deviceId) throw new Refusal('DEVICE_NEEDED');
  return { userId, deviceId };
}
