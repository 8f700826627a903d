import { Refusal } from '@waxwing/shared/errors';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { readToken } from './tokens';

export interface Session {
  id: string;
  userId: string;
  /** Null from the code's check until a device is registered. */
  deviceId: string | null;
}

/** Reads the session's row every time, so that a sign-out holds at once in every process. */
export async function findSession(context: Context, accessToken: string): Promise<Session> {
  const { sessionId } = await readToken(context, 'access', accessToken);
  const [session] = await context.db
    .select({ id: sessions.id, userId: sessions.userId, deviceId: sessions.deviceId })
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, context.clock())));
  if (!session) throw new Refusal('UNAUTHORIZED');
  return session;
}

export async function authenticate(context: Context, accessToken: string): Promise<Caller> {
  const { userId, deviceId } = await findSession(context, accessToken);
  if (!deviceId) throw new Refusal('DEVICE_NEEDED');
  return { userId, deviceId };
}
