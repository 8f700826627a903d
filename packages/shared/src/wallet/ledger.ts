import { z } from 'zod';
import { count, timestamp } from '../fields';

/** A user spends `coins`, and only shows `gifts`. */
export const userAccount = z.enum(['coins', 'gifts']);
export type UserAccount = z.infer<typeof userAccount>;

/** Bought coins come from the buyer's `store` account, and a `bag` holds what is unclaimed. */
export type LedgerAccount = UserAccount | 'store' | 'bag';

const transferKind = z.enum([
  'purchase',
  'refund',
  'gift',
  'bag',
  'claim',
  'bag_refund',
  'reversal',
]);
export type TransferKind = z.infer<typeof transferKind>;

/** A bag is undone claim by claim, since what nobody claims comes back by itself. */
const REVERSIBLE: readonly TransferKind[] = ['purchase', 'refund', 'gift', 'claim'];

export const isReversible = (kind: TransferKind) => REVERSIBLE.includes(kind);

/** `coins` is below zero after a store has refunded coins that were spent. */
export const userBalances = z.object({ coins: z.int(), gifts: count });
export type Balances = z.infer<typeof userBalances>;

/** One side of a transfer. It names the other by nickname alone, which protection allows. */
export const statementEntry = z.object({
  id: count,
  kind: transferKind,
  coins: z.int(),
  at: timestamp,
  giftItemId: z.string().nullable(),
  nickname: z.string().nullable(),
  groupName: z.string().nullable(),
});
export type StatementEntry = z.infer<typeof statementEntry>;
