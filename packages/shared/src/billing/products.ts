import { z } from 'zod';

export const store = z.enum(['app_store', 'play']);
export type Store = z.infer<typeof store>;

// An id is the product's id in both stores, except that Play sells a plan as a base plan of the
// subscription that is named after its tier. Prices are set in the stores.

export const PLANS = [
  { id: 'vip_1m', tier: 'vip', months: 1 },
  { id: 'vip_3m', tier: 'vip', months: 3 },
  { id: 'vip_6m', tier: 'vip', months: 6 },
  { id: 'svip_12m', tier: 'svip', months: 12 },
  { id: 'blackgold_1m', tier: 'blackgold', months: 1 },
] as const;

export const COIN_PACKS = [
  { id: 'coins_100', coins: 100 },
  { id: 'coins_300', coins: 300 },
  { id: 'coins_550', coins: 550 },
  { id: 'coins_1200', coins: 1200 },
  { id: 'coins_2500', coins: 2500 },
  { id: 'coins_6500', coins: 6500 },
] as const;

export const PRODUCTS = [...PLANS, ...COIN_PACKS];

export type Plan = (typeof PLANS)[number];
export type CoinPack = (typeof COIN_PACKS)[number];
export type ProductId = Plan['id'] | CoinPack['id'];

export const findPlan = (id: string | null | undefined) => PLANS.find((plan) => plan.id === id);

export const findCoinPack = (id: string) => COIN_PACKS.find((pack) => pack.id === id);

/** How a store names a product. */
export interface Listing {
  productId: string;
  basePlanId?: string;
}

export function listingOf(seller: Store, productId: ProductId): Listing {
  const plan = seller === 'play' && findPlan(productId);
  return plan ? { productId: plan.tier, basePlanId: `p${plan.months}m` } : { productId };
}

export const findListed = (seller: Store, { productId, basePlanId }: Listing) =>
  PRODUCTS.find(({ id }) => {
    const listing = listingOf(seller, id);
    return listing.productId === productId && listing.basePlanId === basePlanId;
  });
