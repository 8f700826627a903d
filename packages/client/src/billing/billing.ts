import type { ProductId, Store } from '@waxwing/shared/billing/products';

export interface Product {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

export interface Purchase {
  /** The store's own id for it. */
  productId: string;
  /** What the server checks: a signed transaction, or a purchase token. */
  receipt: string;
  /** After this the store forgets the purchase, so it must have reached the server first. */
  finish: () => Promise<void>;
}

/** A purchase that is `pending` awaits approval or payment, and then comes as an update. */
export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' } | { status: 'cancelled' };

/** The device's store. Every failure is a `Refusal`. */
export interface Billing {
  store: Store;
  /** Those that are on sale to this buyer. */
  listProducts: () => Promise<Product[]>;
  /** Opens the purchase sheet. The store writes the account's id into the receipt. */
  purchase: (productId: ProductId, accountId: string) => Promise<PurchaseResult>;
  /** What the buyer holds now, or `cancelled` if they would not sign in to the store. */
  restore: () => Promise<Purchase[] | 'cancelled'>;
  /** Calls back with each unfinished purchase, and then each new one. Returns the way to stop. */
  onUpdate: (listener: (purchase: Purchase) => void) => () => void;
}
