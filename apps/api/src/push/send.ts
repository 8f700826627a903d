import type { PushMessage } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { pushTokens } from '../db/schema/push';
import { BACKOFF_MS, type Outcome, type PushGateways } from './gateway';

/** Only the code is logged. The rest of an error names the endpoint, which is a secret. */
const failure = z.object({ code: z.string() }).catch({ code: 'unreachable' });

async function handOver({ apns, webPush }: PushGateways, token: PushToken, message: PushMessage) {
  const sending =
    token.channel === 'apns' ? apns?.send(token, message) : webPush?.send(token, message);
  const outcome = await sending?.catch((error: unknown): Outcome => ({
    status: 'postponed',
    reason: failure.parse(error).code,
    waitMs: BACKOFF_MS,
  }));
  return outcome ?? { status: 'refused' as const, reason: 'not set up' };
}

export async function sendPush(
  { db, log, pushGateways }: Context,
  token: PushToken,
  message: PushMessage,
): Promise<Outcome> {
  const outcome = await handOver(pushGateways, token, message);
  if (outcome.status === 'gone') {
    await db.delete(pushTokens).where(eq(pushTokens.address, token.address));
  } else if (outcome.status !== 'sent') {
    log.warn({ channel: token.channel, ...outcome }, 'a push was not taken');
  }
  return outcome;
}
