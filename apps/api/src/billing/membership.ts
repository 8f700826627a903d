import { isRunning, type Subscription } from '@waxwing/shared/billing/endpoints';
import { subscriptionChanged } from '@waxwing/shared/billing/events';
import { rankOfTier } from '@waxwing/shared/billing/tiers';
import { eq, lte } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { users } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/billing';
import type { Transaction } from '../db/transaction';
import { reviseUserWithin } from '../users/account';
import { deviceIdsOf } from '../users/queries';

export type SubscriptionRow = typeof subscriptions.$inferSelect;

function describe(row: SubscriptionRow, now: number): Subscription {
  if (row.revoked) return { ...row, state: 'revoked' };
  if (now < row.expiresAt) return { ...row, state: 'active' };
  const expiresAt = Math.max(row.expiresAt, row.graceEndsAt ?? 0);
  return { ...row, expiresAt, state: now < expiresAt ? 'grace' : 'expired' };
}

/** The running subscription of the highest tier or, with none running, the last one bought. */
export async function leadingSubscription(db: Database, userId: string, now: number) {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(subscriptions.boughtAt, subscriptions.expiresAt);
  const all = rows.map((row) => describe(row, now));
  const running = sortBy(all.filter(isRunning), [({ tier }) => rankOfTier(tier), 'expiresAt']);
  return running.at(-1) ?? all.at(-1) ?? null;
}

/** Sets a user's tier from their subscriptions, and tells them and their contacts. */
export async function settleTier(context: Context, tx: Transaction, userId: string) {
  await reviseUserWithin(context, tx, userId, async () => {
    const leading = await leadingSubscription(tx, userId, context.clock());
    return leading && isRunning(leading)
      ? { tier: leading.tier, tierExpiresAt: leading.expiresAt }
      : { tier: 'none', tierExpiresAt: null };
  });
  const deviceIds = await deviceIdsOf(tx, [userId]);
  tx.afterCommit(() => context.relay.notify(deviceIds, subscriptionChanged, {}));
}

/** A badge ends by itself. This lets a lower tier that is still paid for take its place. */
export async function settleExpiredTiers(context: Context) {
  const expired = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.tierExpiresAt, context.clock()));
  for (const { id } of expired) await context.transact((tx) => settleTier(context, tx, id));
}
