import type { Store } from '@waxwing/shared/billing/products';
import type { PaidTier } from '@waxwing/shared/billing/tiers';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const subscriptions = pgTable('subscriptions', {
  store: text('store').$type<Store>().notNull(),
  originalTransactionId: text('original_transaction_id').notNull(),
  userId: uuid('user_id'),
  productId: text('product_id').notNull(),
  tier: text('tier').$type<PaidTier>().notNull(),
  boughtAt: wholeNumber('bought_at').notNull(),
  expiresAt: wholeNumber('expires_at').notNull(),
  revoked: boolean('revoked').notNull(),
  reportedAt: wholeNumber('reported_at').notNull(),
  autoRenew: boolean('auto_renew').notNull(),
  nextProductId: text('next_product_id'),
  graceEndsAt: wholeNumber('grace_ends_at'),
  renewalReportedAt: wholeNumber('renewal_reported_at').notNull(),
});

export const coinPurchases = pgTable('coin_purchases', {
  store: text('store').$type<Store>().notNull(),
  transactionId: text('transaction_id').notNull(),
  userId: uuid('user_id'),
  claimed: boolean('claimed').notNull(),
  quantity: integer('quantity').notNull(),
  coins: integer('coins').notNull(),
  refundedCoins: integer('refunded_coins').notNull(),
  reportedAt: wholeNumber('reported_at').notNull(),
  createdAt: wholeNumber('created_at').notNull(),
});

export const playChecks = pgTable('play_checks', {
  token: text('token').primaryKey(),
  kind: text('kind').$type<'plan' | 'coins'>().notNull(),
  presenterId: uuid('presenter_id'),
  dueAt: wholeNumber('due_at').notNull(),
});
