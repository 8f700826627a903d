import { reachesTier, type PaidTier, type Tier } from '../billing/tiers';

export interface GiftItem {
  /** Also the key of its name, its art and its animation in the app. */
  id: GiftItemId;
  coinCost: number;
  /** The lowest tier of membership that may send it. */
  tier?: PaidTier;
}

const ON_SALE = [
  { id: 'rose', coinCost: 1 },
  { id: 'tea', coinCost: 5 },
  { id: 'cake', coinCost: 10 },
  { id: 'lantern', coinCost: 20 },
  { id: 'rocket', coinCost: 88 },
  { id: 'crown', coinCost: 520 },
  { id: 'berries', coinCost: 2 },
  { id: 'kite', coinCost: 8 },
  { id: 'heart', coinCost: 14 },
  { id: 'crescent', coinCost: 30 },
  { id: 'diya', coinCost: 30 },
  { id: 'fir', coinCost: 30 },
  { id: 'toast', coinCost: 50 },
  { id: 'firework', coinCost: 66 },
  { id: 'ring', coinCost: 199 },
  { id: 'crane', coinCost: 36, tier: 'vip' },
  { id: 'koi', coinCost: 168, tier: 'svip' },
  { id: 'diamond', coinCost: 999, tier: 'blackgold' },
] as const;

export type GiftItemId = (typeof ON_SALE)[number]['id'];

/** In the order of the picker. */
export const GIFT_ITEMS: readonly GiftItem[] = ON_SALE;

export const maySend = (held: Tier, { tier }: GiftItem) => reachesTier(held, tier ?? 'none');

export const findGiftItem = (id: string) => GIFT_ITEMS.find((item) => item.id === id);
