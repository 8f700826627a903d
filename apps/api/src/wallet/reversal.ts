import { Refusal } from '@waxwing/shared/errors';
import { isReversible } from '@waxwing/shared/wallet/ledger';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { ledger, luckyBags } from '../db/schema/wallet';
import type { Transaction } from '../db/transaction';
import { credit, debit, post } from './ledger';

/** Undoes a transfer, once, by adding its opposite. A claim goes back to the bag's sender. */
export async function reverseTransfer(
  context: Context,
  tx: Transaction,
  { id, reason }: { id: number; reason: string },
) {
  const [found] = await tx
    .select({ original: ledger, bagSenderId: luckyBags.senderId })
    .from(ledger)
    .leftJoin(luckyBags, eq(luckyBags.id, ledger.subjectId))
    .where(eq(ledger.id, id));
  if (!found) throw new Refusal('NOT_FOUND');
  const { original, bagSenderId } = found;
  const isOwnBag = original.toOwner === bagSenderId;
  if (!isReversible(original.kind) || isOwnBag) throw new Refusal('NOT_REVERSIBLE');

  return post(context, tx, {
    kind: 'reversal',
    key: String(id),
    reason,
    coins: original.coins,
    subjectId: original.subjectId,
    ...debit(original.toAccount, original.toOwner),
    ...(bagSenderId
      ? credit('coins', bagSenderId)
      : credit(original.fromAccount, original.fromOwner)),
  });
}
