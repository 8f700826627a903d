import type { AuditQuery } from '@waxwing/shared/support/operator-endpoints';
import { HOUR_MS } from '@waxwing/shared/time';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { auditTrail } from '../db/schema/support';
import type { Transaction } from '../db/transaction';
import { lockUser } from '../users/queries';
import { isBefore, newestPage, personOf } from './queries';

export interface Operator {
  email: string;
}

type Deed = Omit<typeof auditTrail.$inferInsert, 'operator' | 'at'>;

/** One sitting with an account makes many requests, and should make one line. */
const SITTING_MS = HOUR_MS;

/** In the deed's own transaction, so that neither can stand without the other. */
export async function record({ clock }: Context, tx: Transaction, { email }: Operator, deed: Deed) {
  await tx.insert(auditTrail).values({ ...deed, operator: email, at: clock() });
}

/** The only way that an operator gets to read an account. */
export function viewOnRecord(context: Context, operator: Operator, userId: string) {
  const isThisSitting = and(
    eq(auditTrail.userId, userId),
    eq(auditTrail.operator, operator.email),
    eq(auditTrail.action, 'account_viewed'),
    gt(auditTrail.at, context.clock() - SITTING_MS),
  );
  return context.transact(async (tx) => {
    const user = await lockUser(tx, userId);
    if ((await tx.$count(auditTrail, isThisSitting)) === 0) {
      await record(context, tx, operator, { action: 'account_viewed', userId });
    }
    return user;
  });
}

export function readAuditTrail({ db }: Context, { userId, before }: AuditQuery) {
  const isAbout = userId ? eq(auditTrail.userId, userId) : undefined;
  const query = db
    .select({ ...getTableColumns(auditTrail), account: personOf(users) })
    .from(auditTrail)
    .leftJoin(users, eq(users.id, auditTrail.userId))
    .where(and(isAbout, isBefore(auditTrail.number, before)));
  return newestPage(auditTrail.number, query);
}
