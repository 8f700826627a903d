import type { Billing, Purchase } from '@waxwing/client/billing/billing';
import { reportFault } from '@waxwing/client/faults';
import {
  COIN_PACKS,
  findListed,
  findPlan,
  listingOf,
  PLANS,
} from '@waxwing/shared/billing/products';
import type { ProductId, Store } from '@waxwing/shared/billing/products';
import { reachesTier, tier } from '@waxwing/shared/billing/tiers';
import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import { uniq } from 'es-toolkit';
import type { AppState } from 'react-native';
import { z } from 'zod';
import type { NativePurchase, Spec } from './specs/NativeBilling';

const REFUSALS: Partial<Record<string, ErrorCode>> = {
  not_allowed: 'PURCHASES_NOT_ALLOWED',
  already_owned: 'ALREADY_OWNED',
};

const rejection = z.object({ code: z.string() }).catch({ code: 'unavailable' });

function refuse(error: unknown): never {
  throw new Refusal(REFUSALS[rejection.parse(error).code] ?? 'STORE_UNAVAILABLE');
}

const refuseUnlessCancelled = (error: unknown) =>
  rejection.parse(error).code === 'cancelled' ? ('cancelled' as const) : refuse(error);

/** As in the App Store: a higher tier begins at once, and a lower one at the next renewal. */
async function replacementFor(native: Spec, productId: ProductId) {
  const plan = findPlan(productId);
  const [held] = plan ? await native.heldPlans() : [];
  if (!plan || !held) return undefined;
  const deferred = !reachesTier(plan.tier, tier.catch('none').parse(held.productId));
  return { productId: held.productId, receipt: held.receipt, deferred };
}

function watchPurchases(
  native: Spec,
  appState: typeof AppState,
  hear: (found: NativePurchase) => void,
) {
  const replay = () =>
    native
      .unfinished()
      .catch(refuse)
      .then((purchases) => purchases.forEach(hear), reportFault);
  const subscriptions = [
    native.onPurchase(hear),
    // Play tells a stopped app nothing of what was paid for meanwhile.
    appState.addEventListener('change', (state) => {
      if (state === 'active') void replay();
    }),
  ];
  void replay();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createBilling(native: Spec, store: Store, appState: typeof AppState): Billing {
  const idsOf = (products: readonly { id: ProductId }[]) =>
    uniq(products.map(({ id }) => listingOf(store, id).productId));
  const asPurchase = ({ id, productId, receipt }: NativePurchase): Purchase => ({
    productId,
    receipt,
    finish: () => native.finish(id).catch(refuse),
  });
  native.start();

  return {
    store,
    async listProducts() {
      const offers = await native.offers(idsOf(PLANS), idsOf(COIN_PACKS)).catch(refuse);
      if (offers.length === 0) throw new Refusal('STORE_UNAVAILABLE');
      return offers.flatMap((offer) => {
        const product = findListed(store, offer);
        return product ? { id: product.id, price: offer.price } : [];
      });
    },
    async purchase(productId, accountId) {
      try {
        const replacing = store === 'play' ? await replacementFor(native, productId) : undefined;
        const bought = await native.purchase({
          ...listingOf(store, productId),
          accountId,
          replacing,
        });
        return bought
          ? { status: 'purchased', purchase: asPurchase(bought) }
          : { status: 'pending' };
      } catch (error) {
        return { status: refuseUnlessCancelled(error) };
      }
    },
    async restore() {
      try {
        await native.sync();
        return [...(await native.heldPlans()), ...(await native.unfinished())].map(asPurchase);
      } catch (error) {
        return refuseUnlessCancelled(error);
      }
    },
    onUpdate: (listener) =>
      watchPurchases(native, appState, (found) => listener(asPurchase(found))),
  };
}
