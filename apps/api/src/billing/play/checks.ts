import type { ReceiptOutcome } from '@waxwing/shared/billing/endpoints';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { eq, inArray, lte } from 'drizzle-orm';
import { forEachAsync } from 'es-toolkit';
import type { Context } from '../../context';
import { playChecks } from '../../db/schema/billing';
import { recordReport } from '../record';
import type { Report } from '../report';
import type { PlayApi } from './api';
import { coinsReport, planReport, stateOf } from './reports';

/** Well inside the three days after which Play refunds what nobody has acknowledged. */
const RETRY_MS = 10 * MINUTE_MS;

/** How late a cancellation can show. Each check counts against 200,000 calls a day. */
const RECHECK_MS = 12 * HOUR_MS;

const CHECKS_PER_RUN = 500;
const CHECKS_AT_ONCE = 4;

export type PlayCheck = Omit<typeof playChecks.$inferSelect, 'dueAt'>;

interface Finding {
  report: Report;
  /** Tells Play that the buyer has what they paid for, if it does not know yet. */
  confirm?: () => Promise<unknown>;
  nextCheckAt?: number;
}

async function findPlan(play: PlayApi, id: string, now: number): Promise<Finding | 'pending'> {
  const purchase = await play.subscription(id);
  const state = stateOf(purchase);
  if (state === 'PENDING') return 'pending';
  const report = planReport(purchase, { id, reportedAt: now });
  const endsAt = report.renewal?.graceEndsAt ?? report.expiresAt;
  const waitIfEnded = state === 'ACTIVE' ? MINUTE_MS : RECHECK_MS;
  const waitMs = endsAt > now ? Math.min(endsAt - now, RECHECK_MS) : waitIfEnded;
  const isOwed = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  if (state === 'EXPIRED') return { report };
  return {
    report,
    confirm: isOwed ? () => play.acknowledge(report.plan.tier, id) : undefined,
    nextCheckAt: now + waitMs,
  };
}

async function findCoins(play: PlayApi, id: string, now: number): Promise<Finding | 'pending'> {
  const purchase = await play.product(id);
  const { purchaseState } = purchase.purchaseStateContext;
  if (purchaseState === 'PENDING') return 'pending';
  const [{ productId, productOfferDetails }] = purchase.productLineItem;
  const isConsumed = productOfferDetails.consumptionState === 'CONSUMPTION_STATE_CONSUMED';
  const isOwed = purchaseState === 'PURCHASED' && !isConsumed;
  return {
    report: coinsReport(purchase, { id, reportedAt: now }),
    confirm: isOwed ? () => play.consume(productId, id) : undefined,
  };
}

async function planCheck({ db }: Context, check: PlayCheck, dueAt: number | undefined) {
  if (dueAt === undefined) await db.delete(playChecks).where(eq(playChecks.token, check.token));
  else {
    await db
      .insert(playChecks)
      .values({ ...check, dueAt })
      .onConflictDoUpdate({ target: playChecks.token, set: { dueAt } });
  }
}

/** Asks Play about a purchase, records it, and only then acknowledges or consumes it. */
export async function checkWithPlay(
  context: Context,
  play: PlayApi,
  check: PlayCheck,
): Promise<ReceiptOutcome> {
  const now = context.clock();
  const find = check.kind === 'plan' ? findPlan : findCoins;
  const finding = await find(play, check.token, now).catch((err: unknown) => {
    if (err instanceof Refusal) throw err;
    context.log.error({ err }, 'Play could not be asked about a purchase');
    throw new Refusal('STORE_UNAVAILABLE');
  });
  // From here on the purchase is seen through, even if this process and the phone both stop.
  await planCheck(context, check, now + RETRY_MS);
  if (finding === 'pending') return 'pending';

  const outcome = await recordReport(context, finding.report, check.presenterId);
  try {
    await finding.confirm?.();
    await planCheck(context, check, finding.nextCheckAt);
  } catch (err) {
    context.log.warn({ err }, 'a purchase is recorded, and Play has yet to be told');
  }
  return outcome;
}

/** Play's own notifications need Cloud Pub/Sub, so the server asks instead. */
export async function runDueChecks(context: Context, play: PlayApi) {
  const { db, clock } = context;
  const longestDue = db
    .select({ token: playChecks.token })
    .from(playChecks)
    .where(lte(playChecks.dueAt, clock()))
    .orderBy(playChecks.dueAt)
    .limit(CHECKS_PER_RUN);
  const checks = await db
    .update(playChecks)
    .set({ dueAt: clock() + RETRY_MS })
    .where(inArray(playChecks.token, longestDue))
    .returning();

  async function run(check: PlayCheck) {
    try {
      await checkWithPlay(context, play, check);
    } catch (error) {
      if (isRefusal(error, 'BAD_RECEIPT', 'TEST_PURCHASE')) {
        await planCheck(context, check, undefined);
      } else if (!isRefusal(error, 'STORE_UNAVAILABLE')) throw error;
    }
  }
  await forEachAsync(checks, run, { concurrency: CHECKS_AT_ONCE });
}
