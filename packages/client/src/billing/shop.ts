import { isRunning } from '@waxwing/shared/billing/endpoints';
import { findPlan, type ProductId } from '@waxwing/shared/billing/products';
import { Refusal } from '@waxwing/shared/errors';
import type { Core } from '../core';
import { reportFault } from '../faults';
import type { Purchase } from './billing';
import { createDelivery, mayPassLater } from './delivery';
import { mirrorSubscription } from './subscription';

/** `delayed`: it is paid for, and reaches the account as soon as the server can take it. */
export type BuyingOutcome = 'delivered' | 'delayed' | 'pending' | 'cancelled';

export type RestoringOutcome = 'restored' | 'nothing' | 'cancelled';

/** Plans and coin packs. */
export function createShop(core: Core) {
  const { billing } = core.parts;
  const till = billing && { billing, ...createDelivery(core, billing) };
  const subscription = mirrorSubscription(core);

  function requireTill() {
    if (!till) throw new Refusal('PURCHASES_NOT_ALLOWED');
    return till;
  }

  /** Also proves that the server answers, before anyone is asked to pay. */
  async function fetchRunningPlan() {
    await subscription.refresh();
    const held = await subscription.read();
    return held && isRunning(held) ? held : undefined;
  }

  async function collect(purchase: Purchase): Promise<BuyingOutcome> {
    const { deliver, deliverInBackground } = requireTill();
    try {
      const outcome = await deliver(purchase);
      if (outcome === 'otherAccount') throw new Refusal('OTHER_ACCOUNTS_PURCHASE');
      await subscription.refresh().catch(reportFault);
      return outcome === 'recorded' ? 'delivered' : outcome;
    } catch (error) {
      if (!mayPassLater(error)) throw error;
      deliverInBackground(purchase);
      return 'delayed';
    }
  }

  return {
    subscription: subscription.read,
    products: async () => requireTill().billing.listProducts(),

    async buy(productId: ProductId): Promise<BuyingOutcome> {
      const { store, purchase } = requireTill().billing;
      const running = await fetchRunningPlan();
      // Neither store knows of the other's plan, so both would go on charging.
      if (findPlan(productId) && running?.autoRenew && running.store !== store) {
        throw new Refusal('PLAN_IN_OTHER_STORE');
      }
      const result = await purchase(productId, core.identity.userId);
      return result.status === 'purchased' ? collect(result.purchase) : result.status;
    },

    async restore(): Promise<RestoringOutcome> {
      const purchases = await requireTill().billing.restore();
      if (purchases === 'cancelled') return purchases;
      const outcomes = await Promise.all(purchases.map(requireTill().deliver));
      if (await fetchRunningPlan()) return 'restored';
      if (outcomes.includes('otherAccount')) throw new Refusal('OTHER_ACCOUNTS_PURCHASE');
      return 'nothing';
    },
  };
}
