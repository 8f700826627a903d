import { and, eq, lt, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Context } from '../context';
import { subscriptions } from '../db/schema/billing';
import type { Transaction } from '../db/transaction';
import { settleTier, type SubscriptionRow } from './membership';
import { chooseOwner } from './ownership';
import type { PlanReport } from './report';

/** How a subscription starts, until the store says otherwise. */
const FIRST_RENEWAL = {
  autoRenew: true,
  nextProductId: null,
  graceEndsAt: null,
  renewalReportedAt: 0,
};

const isSubscription = ({ store }: PlanReport, id: string) =>
  and(eq(subscriptions.store, store), eq(subscriptions.originalTransactionId, id));

const isOutdated = (report: PlanReport, known: SubscriptionRow) =>
  (report.boughtAt - known.boughtAt || report.reportedAt - known.reportedAt) < 0;

function periodOf({ plan, boughtAt, expiresAt, revoked, reportedAt }: PlanReport) {
  return { productId: plan.id, tier: plan.tier, boughtAt, expiresAt, revoked, reportedAt };
}

/** Sorted apart from the period, because a phone's receipt is newer and says nothing of grace. */
const renewalNews = ({ renewal, reportedAt }: PlanReport, known: SubscriptionRow | undefined) =>
  renewal && reportedAt >= (known?.renewalReportedAt ?? 0)
    ? { ...renewal, renewalReportedAt: reportedAt }
    : {};

/** Dated as the purchase that ended it, so that no later word of its own revives it. */
async function retireReplaced(tx: Transaction, report: PlanReport) {
  const { replaces, boughtAt } = report;
  if (!replaces) return undefined;
  const expiresAt = sql`least(${subscriptions.expiresAt}, ${boughtAt})`;
  const [retired] = await tx
    .update(subscriptions)
    .set({ boughtAt, expiresAt, graceEndsAt: null, autoRenew: false })
    .where(and(isSubscription(report, replaces), lt(subscriptions.boughtAt, boughtAt)))
    .returning();
  return retired;
}

/** Keeps the latest word on a subscription, and the tiers that follow. Answers with the owner. */
export async function recordPlan(
  context: Context,
  tx: Transaction,
  report: PlanReport,
  presenterId: string | null,
) {
  const { store, id, buyerId } = report;
  const [known] = await tx.select().from(subscriptions).where(isSubscription(report, id));
  const stands = known && isOutdated(report, known) ? known : undefined;

  // One Apple Account keeps one subscription id, whichever account of ours it next subscribes in.
  const candidates = [stands ? undefined : buyerId, known?.userId, presenterId];
  const userId = await chooseOwner(context, tx, report, candidates);
  const row = {
    ...(known ?? { store, originalTransactionId: id, ...FIRST_RENEWAL }),
    ...(stands ?? periodOf(report)),
    ...renewalNews(report, known),
    userId,
  };
  const target = [subscriptions.store, subscriptions.originalTransactionId];
  await tx.insert(subscriptions).values(row).onConflictDoUpdate({ target, set: row });

  const retired = await retireReplaced(tx, report);
  for (const affectedId of uniq(compact([userId, known?.userId, retired?.userId]))) {
    await settleTier(context, tx, affectedId);
  }
  return userId;
}
