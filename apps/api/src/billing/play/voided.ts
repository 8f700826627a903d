import { isRefusal } from '@waxwing/shared/errors';
import { and, eq } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/many';
import { coinPurchases, subscriptions } from '../../db/schema/billing';
import { recordReport } from '../record';
import type { PlayApi } from './api';
import { planReport, stateOf } from './reports';
import type { VoidedPurchase } from './resources';

async function refundCoins(context: Context, voided: Record<string, VoidedPurchase[]>) {
  const isVoided = isAnyOf(coinPurchases.transactionId, Object.keys(voided));
  const purchases = await context.db
    .select()
    .from(coinPurchases)
    .where(and(eq(coinPurchases.store, 'play'), isVoided));

  for (const { store, transactionId: id, quantity, coins, ...known } of purchases) {
    const packs = sumBy(voided[id] ?? [], ({ voidedQuantity = quantity }) => voidedQuantity);
    const refundedCoins = (coins / quantity) * Math.min(packs, quantity);
    if (refundedCoins <= known.refundedCoins) continue;
    const source = { store, id, isTest: false, reportedAt: context.clock() };
    await recordReport(context, { ...source, kind: 'coins', quantity, coins, refundedCoins });
  }
}

/** One voided renewal need not end a subscription, so Play is asked whether it has ended. */
async function revokeIfEnded(context: Context, play: PlayApi, id: string) {
  const asking = { id, reportedAt: context.clock() };
  try {
    const purchase = await play.subscription(id);
    if (stateOf(purchase) !== 'EXPIRED') return;
    await recordReport(context, { ...planReport(purchase, asking), revoked: true });
  } catch (error) {
    if (!isRefusal(error, 'BAD_RECEIPT', 'TEST_PURCHASE')) throw error;
  }
}

export async function takeBackVoided(context: Context, play: PlayApi) {
  const voided = groupBy(await play.voided(), ({ purchaseToken }) => purchaseToken);
  await refundCoins(context, voided);

  const isVoided = isAnyOf(subscriptions.originalTransactionId, Object.keys(voided));
  const plans = await context.db
    .select({ id: subscriptions.originalTransactionId })
    .from(subscriptions)
    .where(and(eq(subscriptions.store, 'play'), eq(subscriptions.revoked, false), isVoided));
  for (const { id } of plans) await revokeIfEnded(context, play, id);
}
