import type { ReceiptOutcome } from '@waxwing/shared/billing/endpoints';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { recordCoins } from './coins';
import type { Report } from './report';
import { recordPlan } from './subscriptions';

/** The one way that a store's word changes an account. Hearing the same again changes nothing. */
export function recordReport(
  context: Context,
  report: Report,
  presenterId: string | null = null,
): Promise<ReceiptOutcome> {
  return context.transact(async (tx) => {
    // The phone and the store often report a new purchase together, before it has a row to lock.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${report.id}, 0))`);
    const ownerId =
      report.kind === 'plan'
        ? await recordPlan(context, tx, report, presenterId)
        : await recordCoins(context, tx, report, presenterId);
    return ownerId === presenterId ? 'recorded' : 'otherAccount';
  });
}
