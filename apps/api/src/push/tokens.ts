import type { PushRegistration } from '@waxwing/shared/push/endpoints';
import { and, eq, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { pushTokens } from '../db/schema/push';
import { suspensions } from '../db/schema/support';

export async function saveToken(
  { db, transact, pushGateways }: Context,
  { deviceId }: Caller,
  { token, mutes }: PushRegistration,
) {
  const isMine = eq(pushTokens.deviceId, deviceId);
  if (!token || !pushGateways[token.channel]) {
    await db.delete(pushTokens).where(isMine);
    return { reachable: false };
  }

  const { address } = token;
  const mutedUntil = Object.fromEntries(mutes.map(({ chatId, until }) => [chatId, until]));
  // What went to my former address may never have come, so the record of it goes too.
  const myFormer = and(isMine, ne(pushTokens.address, address));
  // A phone can keep its address through a reinstall, and must not ring for its last account.
  const formerInstall = and(eq(pushTokens.address, address), ne(pushTokens.deviceId, deviceId));
  await transact(async (tx) => {
    await tx.delete(pushTokens).where(or(myFormer, formerInstall));
    await tx
      .insert(pushTokens)
      .values({ deviceId, address, token, mutedUntil })
      .onConflictDoUpdate({ target: pushTokens.deviceId, set: { token, mutedUntil } });
  });
  return { reachable: true };
}

/** A condition on `sessions`: the woken device would be let in. */
export const mayConnect = (now: number) => sql`${sessions.expiresAt} > ${now}
  AND NOT EXISTS (SELECT FROM ${suspensions} WHERE ${suspensions.userId} = ${sessions.userId})`;

/** A condition on `push_tokens`. */
export const isUnmuted = (chatId: SQLWrapper | string, at: SQLWrapper | number) =>
  sql`coalesce((${pushTokens.mutedUntil} ->> ${chatId}::text)::bigint, 0) <= ${at}`;
