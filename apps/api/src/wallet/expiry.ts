import { MINUTE_MS } from '@waxwing/shared/time';
import { bagChanged } from '@waxwing/shared/wallet/events';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { luckyBags } from '../db/schema/wallet';
import type { Transaction } from '../db/transaction';
import type { Job } from '../jobs';
import { credit, debit, post, type Transfer } from './ledger';

const isOpen = eq(luckyBags.state, 'open');

const refundOf = ({ id, senderId, remainingCoins }: typeof luckyBags.$inferSelect): Transfer => ({
  kind: 'bag_refund',
  key: id,
  subjectId: id,
  coins: remainingCoins,
  ...debit('bag', id),
  ...credit('coins', senderId),
});

/** Ends a group's open bags, or `which` of them, and gives what is unclaimed back to each sender. */
export async function refundBags(context: Context, tx: Transaction, groupId: string, which?: SQL) {
  await context.relay.lock(tx, [groupId]);
  const ended = await tx
    .update(luckyBags)
    .set({ state: 'expired' })
    .where(and(eq(luckyBags.groupId, groupId), isOpen, which))
    .returning();
  if (ended.length === 0) return;
  for (const { id: bagId, state, remainingShares } of ended) {
    await context.relay.append(tx, [groupId], bagChanged, { bagId, state, remainingShares });
  }
  await post(context, tx, ...ended.map(refundOf));
}

async function refundExpired(context: Context) {
  const isDue = lte(luckyBags.expiresAt, context.clock());
  const affected = await context.db
    .selectDistinct({ groupId: luckyBags.groupId })
    .from(luckyBags)
    .where(and(isOpen, isDue));
  for (const { groupId } of affected) {
    await context.transact((tx) => refundBags(context, tx, groupId, isDue));
  }
}

export const walletJobs = (context: Context): Job[] => [
  { name: 'refund lucky bags', everyMs: MINUTE_MS, run: () => refundExpired(context) },
];
