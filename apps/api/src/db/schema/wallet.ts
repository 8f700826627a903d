import type { BagState } from '@waxwing/shared/wallet/bag';
import type { LedgerAccount, TransferKind } from '@waxwing/shared/wallet/ledger';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const ledger = pgTable('ledger', {
  id: wholeNumber('id').primaryKey().generatedAlwaysAsIdentity(),
  kind: text('kind').$type<TransferKind>().notNull(),
  /** Unique within its kind, so that a repeated request moves nothing. */
  key: text('key').notNull(),
  fromOwner: uuid('from_owner').notNull(),
  fromAccount: text('from_account').$type<LedgerAccount>().notNull(),
  toOwner: uuid('to_owner').notNull(),
  toAccount: text('to_account').$type<LedgerAccount>().notNull(),
  coins: integer('coins').notNull(),
  subjectId: uuid('subject_id'),
  reason: text('reason'),
  at: wholeNumber('at').notNull(),
});

/** Written by the ledger's trigger, and by nothing else. */
export const balances = pgTable('balances', {
  owner: uuid('owner').notNull(),
  account: text('account').$type<LedgerAccount>().notNull(),
  coins: wholeNumber('coins').notNull(),
});

export const giftTransfers = pgTable('gift_transfers', {
  id: uuid('id').primaryKey(),
  fromId: uuid('from_id'),
  toId: uuid('to_id'),
  groupId: uuid('group_id'),
  giftItemId: text('gift_item_id').notNull(),
  coins: integer('coins').notNull(),
  createdAt: wholeNumber('created_at').notNull(),
});

export const luckyBags = pgTable('lucky_bags', {
  id: uuid('id').primaryKey(),
  groupId: uuid('group_id').notNull(),
  senderId: uuid('sender_id').notNull(),
  totalCoins: integer('total_coins').notNull(),
  shares: integer('shares').notNull(),
  remainingCoins: integer('remaining_coins').notNull(),
  remainingShares: integer('remaining_shares').notNull(),
  state: text('state').$type<BagState>().notNull(),
  createdAt: wholeNumber('created_at').notNull(),
  expiresAt: wholeNumber('expires_at').notNull(),
});

export const luckyBagClaims = pgTable('lucky_bag_claims', {
  bagId: uuid('bag_id').notNull(),
  position: integer('position').notNull(),
  userId: uuid('user_id'),
  seatId: uuid('seat_id').notNull(),
  coins: integer('coins').notNull(),
  claimedAt: wholeNumber('claimed_at').notNull(),
});
