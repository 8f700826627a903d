import { Refusal } from '@waxwing/shared/errors';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { ledger } from '../db/schema/wallet';
import type { Transaction } from '../db/transaction';
import { debit, post, type Transfer } from './ledger';

interface Order {
  kind: 'gift' | 'bag';
  userId: string;
  orderId: string;
  /** Those of its chat. They are locked first, so that a repeat waits for the original. */
  streamIds: string[];
}

export interface Sale {
  tx: Transaction;
  /** Ours, so that no giver can hide a present behind the id of another message. */
  id: string;
  /** Call it once the streams are written: balances are always the last thing to be locked. */
  pay: (payment: Pick<Transfer, 'coins' | 'toAccount' | 'toOwner'>) => Promise<void>;
}

/** Fills an order in one transaction. A repeat gets the first answer, whatever has changed since. */
export function fillOnce(context: Context, order: Order, fill: (sale: Sale) => Promise<void>) {
  const { kind, userId, orderId, streamIds } = order;
  const key = `${userId}:${orderId}`;
  return context.transact(async (tx) => {
    await context.relay.lock(tx, streamIds);
    const [paid] = await tx
      .select({ id: ledger.subjectId })
      .from(ledger)
      .where(and(eq(ledger.kind, kind), eq(ledger.key, key)));
    if (paid?.id) return { id: paid.id };

    const id = randomUUID();
    const pay: Sale['pay'] = async (payment) => {
      const transfer = { kind, key, subjectId: id, ...debit('coins', userId), ...payment };
      if (await post(context, tx, transfer)) return;
      throw new Refusal('BAD_REQUEST', { message: 'Another order has this id.' });
    };
    await fill({ tx, id, pay });
    return { id };
  });
}
