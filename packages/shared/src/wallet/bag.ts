import { z } from 'zod';
import { Refusal } from '../errors';
import { count, uuid } from '../fields';
import { MAX_BAG_COINS, MAX_BAG_SHARES } from './limits';

const bagState = z.enum(['open', 'emptied', 'expired']);
export type BagState = z.infer<typeof bagState>;

export const bagProgress = z.object({ state: bagState, remainingShares: count });
export type BagProgress = z.infer<typeof bagProgress>;

/** A bag as one member finds it. `won` is their share, if they have one. */
export const claimOutcome = bagProgress.extend({ won: count.optional() });
export type ClaimOutcome = z.infer<typeof claimOutcome>;

export const share = z.object({ seatId: uuid, coins: count });
export type Share = z.infer<typeof share>;

export interface BagSize {
  totalCoins: number;
  shares: number;
}

const isFromOneTo = (max: number, amount: number) =>
  Number.isInteger(amount) && amount >= 1 && amount <= max;

export function checkShares(shares: number, memberCount: number) {
  if (!isFromOneTo(MAX_BAG_SHARES, shares)) throw new Refusal('BAD_BAG_SHARES');
  if (shares > memberCount) throw new Refusal('MORE_SHARES_THAN_MEMBERS');
  return shares;
}

export function checkBagCoins(totalCoins: number, shares: number) {
  if (!isFromOneTo(MAX_BAG_COINS, totalCoins)) throw new Refusal('BAD_BAG_COINS');
  if (totalCoins < shares) throw new Refusal('FEWER_COINS_THAN_SHARES');
  return totalCoins;
}

/** Up to just under twice the average, which always leaves a coin for each later share. */
export function rangeOfNextShare(remainingCoins: number, remainingShares: number) {
  if (remainingShares === 1) return { least: remainingCoins, most: remainingCoins };
  return { least: 1, most: Math.floor((2 * remainingCoins) / remainingShares) - 1 };
}
