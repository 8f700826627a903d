import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { coinPurchases } from '../db/schema/billing';
import type { Transaction } from '../db/transaction';
import { creditPurchase, refundPurchase } from '../wallet/purchases';
import { chooseOwner } from './ownership';
import type { CoinsReport } from './report';

type CoinPurchase = typeof coinPurchases.$inferSelect;

function latestRefund(known: CoinPurchase | undefined, report: CoinsReport) {
  const { refundedCoins, reportedAt } =
    known && (report.refundedCoins === undefined || report.reportedAt < known.reportedAt)
      ? known
      : report;
  return { refundedCoins: refundedCoins ?? 0, reportedAt };
}

/** Brings the ledger level with what was paid for and not refunded. Answers with the owner. */
export async function recordCoins(
  context: Context,
  tx: Transaction,
  report: CoinsReport,
  presenterId: string | null,
) {
  const { store, id: transactionId, quantity, coins } = report;
  const [known] = await tx
    .select()
    .from(coinPurchases)
    .where(and(eq(coinPurchases.store, store), eq(coinPurchases.transactionId, transactionId)));
  // The coins went with a deleted account.
  if (known?.claimed && !known.userId) return null;

  const userId = await chooseOwner(context, tx, report, [
    known?.userId,
    report.buyerId,
    presenterId,
  ]);
  const news = { ...latestRefund(known, report), userId, claimed: userId !== null };
  await tx
    .insert(coinPurchases)
    .values({ store, transactionId, quantity, coins, createdAt: context.clock(), ...news })
    .onConflictDoUpdate({ target: [coinPurchases.store, coinPurchases.transactionId], set: news });

  const credited = known?.claimed ? known.coins - known.refundedCoins : 0;
  const owed = (known?.coins ?? coins) - news.refundedCoins - credited;
  if (userId && owed !== 0) {
    const key = [store, transactionId, news.reportedAt, news.refundedCoins].join(':');
    const post = owed > 0 ? creditPurchase : refundPurchase;
    await post(context, tx, { key, userId, coins: Math.abs(owed) });
  }
  return userId;
}
