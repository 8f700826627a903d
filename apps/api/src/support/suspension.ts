import type { SuspensionChange } from '@waxwing/shared/support/operator-endpoints';
import { checkReason } from '@waxwing/shared/support/typed';
import { DAY_MS } from '@waxwing/shared/time';
import { eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { suspensions } from '../db/schema/support';
import type { Transaction } from '../db/transaction';
import { deviceIdsOf, lockUser } from '../users/queries';
import { record, type Operator } from './audit';

async function disconnect({ relay }: Context, tx: Transaction, suspended: { userId: string }[]) {
  const userIds = suspended.map(({ userId }) => userId);
  relay.disconnect(tx, await deviceIdsOf(tx, userIds));
}

/** Sessions are refused but kept, so a restored account's phones come back by themselves. */
export function changeSuspension(context: Context, operator: Operator, change: SuspensionChange) {
  const { userId, suspended } = change;
  const reason = checkReason(change.reason);
  return context.transact(async (tx) => {
    await lockUser(tx, userId);
    const changed = await (
      suspended
        ? tx.insert(suspensions).values({ userId, since: context.clock() }).onConflictDoNothing()
        : tx.delete(suspensions).where(eq(suspensions.userId, userId))
    ).returning();
    if (changed.length === 0) return;

    if (suspended) await disconnect(context, tx, changed);
    const action = suspended ? 'account_suspended' : 'account_restored';
    await record(context, tx, operator, { action, userId, reason });
  });
}

/** For a socket that was just opening, or whose process missed the first wake-up. */
export const disconnectNewlySuspended = (context: Context) =>
  context.transact(async (tx) => {
    const isNew = gt(suspensions.since, context.clock() - DAY_MS);
    await disconnect(context, tx, await tx.select().from(suspensions).where(isNew));
  });
