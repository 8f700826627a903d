import { findCoinPack, findListed } from '@waxwing/shared/billing/products';
import { Refusal } from '@waxwing/shared/errors';
import { maxBy } from 'es-toolkit';
import type { CoinsReport, PlanReport } from '../report';
import type { ProductPurchase, SubscriptionPurchase } from './resources';

/** The purchase token, and the moment just before Play was asked. */
interface Asking {
  id: string;
  reportedAt: number;
}

export const stateOf = ({ subscriptionState }: SubscriptionPurchase) =>
  subscriptionState.replace('SUBSCRIPTION_STATE_', '');

function planOf({ productId, offerDetails }: SubscriptionPurchase['lineItems'][number]) {
  const product = findListed('play', { productId, basePlanId: offerDetails?.basePlanId });
  return product && 'tier' in product ? product : undefined;
}

export function planReport(purchase: SubscriptionPurchase, asking: Asking): PlanReport {
  const { lineItems, startTime, outOfAppPurchaseContext } = purchase;
  // A deferred change of plan has two items, and the one that has not begun has no expiry.
  const item = maxBy(lineItems, ({ expiryTime = 0 }) => expiryTime);
  const next = lineItems.find(({ expiryTime }) => expiryTime === undefined);
  const plan = item && planOf(item);
  const state = stateOf(purchase);
  if (!plan || !item.expiryTime || !startTime || state === 'PENDING_PURCHASE_CANCELED') {
    throw new Refusal('BAD_RECEIPT');
  }

  const isPaidUp = state === 'ACTIVE' || state === 'CANCELED';
  const buyer =
    purchase.externalAccountIdentifiers ??
    outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    ...asking,
    store: 'play',
    kind: 'plan',
    plan,
    buyerId: buyer?.obfuscatedExternalAccountId,
    isTest: purchase.testPurchase !== undefined,
    boughtAt: startTime,
    expiresAt: isPaidUp ? item.expiryTime : Math.min(item.expiryTime, asking.reportedAt),
    revoked: false,
    replaces: purchase.linkedPurchaseToken,
    renewal: {
      autoRenew: lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
      nextProductId: (next && planOf(next)?.id) ?? null,
      // During grace, Play gives its end as the expiry.
      graceEndsAt: state === 'IN_GRACE_PERIOD' ? item.expiryTime : null,
    },
  };
}

export function coinsReport(purchase: ProductPurchase, asking: Asking): CoinsReport {
  const [{ productId, productOfferDetails }] = purchase.productLineItem;
  const pack = findCoinPack(productId);
  if (!pack) throw new Refusal('BAD_RECEIPT');
  const { quantity } = productOfferDetails;
  const coins = pack.coins * quantity;
  return {
    ...asking,
    store: 'play',
    kind: 'coins',
    buyerId: purchase.obfuscatedExternalAccountId,
    isTest: purchase.testPurchaseContext !== undefined,
    quantity,
    coins,
    // A purchase that was refunded in part still reads PURCHASED.
    refundedCoins: purchase.purchaseStateContext.purchaseState === 'CANCELLED' ? coins : undefined,
  };
}
