import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf } from '../db/many';
import { sessions } from '../db/schema/accounts';
import { pushTokens } from '../db/schema/push';
import { sendPush } from './send';
import { isUnmuted, mayConnect } from './tokens';

interface Ring {
  callId: string;
  userIds: readonly string[];
  /** A muted group does not ring. A contact's own call does, as it would on a telephone. */
  groupId?: string;
}

async function ring(context: Context, { callId, userIds, groupId }: Ring) {
  const now = context.clock();
  const devices = await context.db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.deviceId, pushTokens.deviceId))
    .where(
      and(
        isAnyOf(sessions.userId, userIds),
        mayConnect(now),
        groupId ? isUnmuted(groupId, now) : undefined,
      ),
    );
  await Promise.all(devices.map(({ token }) => sendPush(context, token, { type: 'call', callId })));
}

/** Goes at once, even to a device that seems connected. Any back-off would outlast the ringing. */
export function ringByPush(context: Context, call: Ring) {
  ring(context, call).catch((err: unknown) => context.log.warn({ err }, 'could not push a call'));
}
