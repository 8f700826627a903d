import type { Plan, Store } from '@waxwing/shared/billing/products';

interface BaseReport {
  store: Store;
  /** The same in every report of one purchase, through all of a subscription's renewals. */
  id: string;
  /** The account that the app named when buying. A purchase made outside the app names none. */
  buyerId?: string;
  /** Made in the store's sandbox, where nobody pays. */
  isTest: boolean;
  /** When the store said so. Reports repeat and come in any order, and this sorts them. */
  reportedAt: number;
}

export interface Renewal {
  autoRenew: boolean;
  nextProductId: string | null;
  graceEndsAt: number | null;
}

export interface PlanReport extends BaseReport {
  kind: 'plan';
  plan: Plan;
  /** When this period was bought. News of an earlier period never undoes a later one. */
  boughtAt: number;
  expiresAt: number;
  revoked: boolean;
  /** Left out where the store does not say. */
  renewal?: Renewal;
  /** The id of a subscription that this one ends. */
  replaces?: string;
}

export interface CoinsReport extends BaseReport {
  kind: 'coins';
  quantity: number;
  coins: number;
  /** In all, so far. Left out where the store does not say. */
  refundedCoins?: number;
}

/** What a store has vouched for about one purchase, in terms that fit both stores. */
export type Report = PlanReport | CoinsReport;
