import type { Context } from '../context';
import type { Transaction } from '../db/transaction';
import { credit, debit, post } from './ledger';

interface StoreTransfer {
  /** The store's name for the purchase or the refund, however often it reports it. */
  key: string;
  userId: string;
  coins: number;
}

export const creditPurchase = (
  context: Context,
  tx: Transaction,
  { key, userId, coins }: StoreTransfer,
) =>
  post(context, tx, {
    kind: 'purchase',
    key,
    coins,
    ...debit('store', userId),
    ...credit('coins', userId),
  });

/** Takes the coins back even if they are spent, which leaves the balance below zero. */
export const refundPurchase = (
  context: Context,
  tx: Transaction,
  { key, userId, coins }: StoreTransfer,
) =>
  post(context, tx, {
    kind: 'refund',
    key,
    coins,
    ...debit('coins', userId),
    ...credit('store', userId),
  });
