import { Refusal } from '@waxwing/shared/errors';
import type { Dispute, LedgerQuery } from '@waxwing/shared/support/operator-endpoints';
import { checkReason } from '@waxwing/shared/support/typed';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../context';
import { ledger } from '../db/schema/wallet';
import { reverseTransfer } from '../wallet/reversal';
import { readStatement } from '../wallet/statement';
import { record, viewOnRecord, type Operator } from './audit';

export async function readLedger(context: Context, operator: Operator, query: LedgerQuery) {
  await viewOnRecord(context, operator, query.userId);
  return readStatement(context.db, query.userId, query);
}

export function settleDispute(context: Context, operator: Operator, dispute: Dispute) {
  const { userId, entryId: id } = dispute;
  const reason = checkReason(dispute.reason);
  const isTheirs = and(
    eq(ledger.id, id),
    or(eq(ledger.fromOwner, userId), eq(ledger.toOwner, userId)),
  );
  return context.transact(async (tx) => {
    if ((await tx.$count(ledger, isTheirs)) === 0) throw new Refusal('NOT_FOUND');
    if (!(await reverseTransfer(context, tx, { id, reason }))) return;
    await record(context, tx, operator, {
      action: 'entry_reversed',
      userId,
      reference: id,
      reason,
    });
  });
}
