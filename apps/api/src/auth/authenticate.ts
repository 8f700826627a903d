import { Refusal } from '@waxwing/shared/errors';
import { and, eq, gt } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { batched } from '../db/batcher';
import { isAnyOf } from '../db/many';
import { sessions } from '../db/schema/accounts';
import { suspensions } from '../db/schema/support';
import { oneFor } from '../one-for';
import { readToken } from './tokens';

const MAX_SESSIONS_PER_QUERY = 1000;

export interface Session {
  id: string;
  userId: string;
  /** Null from the code's check until a device is registered. */
  deviceId: string | null;
}

/** Thousands connect at once when a process dies, and they must not each queue for the pool. */
const lookUpIn = oneFor(({ db, clock }: Context) =>
  batched(MAX_SESSIONS_PER_QUERY, async (sessionIds: string[]) => {
    const { id, userId, deviceId } = sessions;
    const rows = await db
      .select({ session: { id, userId, deviceId }, suspendedSince: suspensions.since })
      .from(sessions)
      .leftJoin(suspensions, eq(suspensions.userId, userId))
      .where(and(isAnyOf(id, sessionIds), gt(sessions.expiresAt, clock())));
    const byId = keyBy(rows, ({ session }) => session.id);
    return sessionIds.map((sessionId) => byId[sessionId]);
  }),
);

/** Asks the database every time, so that a sign-out or suspension holds at once in every process. */
export async function readSession(context: Context, sessionId: string): Promise<Session> {
  const found = await lookUpIn(context)(sessionId);
  if (!found) throw new Refusal('UNAUTHORIZED');
  if (found.suspendedSince !== null) throw new Refusal('ACCOUNT_SUSPENDED');
  return found.session;
}

export async function findSession(context: Context, accessToken: string) {
  const { sessionId } = await readToken(context, 'access', accessToken);
  return readSession(context, sessionId);
}

export function callerOf({ userId, deviceId }: Session): Caller {
  if (!deviceId) throw new Refusal('DEVICE_NEEDED');
  return { userId, deviceId };
}

export const authenticate = async (context: Context, accessToken: string) =>
  callerOf(await findSession(context, accessToken));
