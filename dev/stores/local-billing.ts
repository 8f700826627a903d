import type { Billing, Purchase, PurchaseResult } from '@waxwing/client/billing/billing';
import type { TextStore } from '@waxwing/client/parts';
import { findPlan, PRODUCTS, type ProductId } from '@waxwing/shared/billing/products';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Counter, Order, Sale } from './counter';

const PRICES: Record<ProductId, string> = {
  vip_1m: '$2.99',
  vip_3m: '$7.99',
  vip_6m: '$14.99',
  svip_12m: '$27.99',
  blackgold_1m: '$19.99',
  coins_100: '$0.99',
  coins_300: '$2.99',
  coins_550: '$4.99',
  coins_1200: '$9.99',
  coins_2500: '$19.99',
  coins_6500: '$49.99',
};

const STORAGE_NAME = 'local-billing';

export type StoreSwitch = 'cancel' | 'pending' | 'expired';

interface Holdings {
  plan?: Sale;
  unfinished: Sale[];
}

/** A store that needs no money. Its receipts are signed, and pass the server's real check. */
export class LocalBilling implements Billing {
  readonly store = 'app_store';
  /** With none on, a purchase completes at once. */
  readonly switches = createStore<Record<StoreSwitch, boolean>>(() => ({
    cancel: false,
    pending: false,
    expired: false,
  }));
  private readonly listeners = new Set<(purchase: Purchase) => void>();
  private readonly awaitingApproval: Order[] = [];
  private readonly inTurn = new Mutex();

  /** `storage` plays the buyer's account with the store, which outlasts the app. */
  constructor(
    private readonly counter: Counter,
    private readonly storage: TextStore,
  ) {}

  listProducts = () => Promise.resolve(PRODUCTS.map(({ id }) => ({ id, price: PRICES[id] })));

  purchase = async (productId: ProductId, appAccountToken: string): Promise<PurchaseResult> => {
    const { cancel, pending } = this.switches.getState();
    const order = { productId, appAccountToken };
    if (cancel) return { status: 'cancelled' };
    if (!pending) return { status: 'purchased', purchase: await this.charge(order) };
    this.awaitingApproval.push(order);
    return { status: 'pending' };
  };

  restore = async () => {
    const { plan } = await this.holdings();
    return plan ? [await this.receiptFor(plan)] : [];
  };

  onUpdate = (listener: (purchase: Purchase) => void) => {
    const replay = async () => {
      for (const sale of (await this.holdings()).unfinished) listener(await this.receiptFor(sale));
    };
    this.listeners.add(listener);
    replay().catch(noop);
    return () => void this.listeners.delete(listener);
  };

  /** While on, purchases wait as if for a parent's approval. Turning it off approves them. */
  async setPending(pending: boolean) {
    this.switches.setState({ pending });
    for (const order of pending ? [] : this.awaitingApproval.splice(0)) {
      const purchase = await this.charge(order);
      for (const listener of this.listeners) listener(purchase);
    }
  }

  /** Turning it on ends the present plan. Buying another turns it off. */
  async setExpired(expired: boolean) {
    this.switches.setState({ expired });
    const { plan } = await this.holdings();
    if (!expired || !plan) return;
    await this.counter.expire(plan);
    await this.change(({ unfinished }) => ({ unfinished }));
  }

  async holdings(): Promise<Holdings> {
    const saved = await this.storage.get(STORAGE_NAME);
    return saved ? (JSON.parse(saved) as Holdings) : { unfinished: [] };
  }

  private change(revise: (holdings: Holdings) => Holdings) {
    return this.inTurn.runExclusive(async () =>
      this.storage.set(STORAGE_NAME, JSON.stringify(revise(await this.holdings()))),
    );
  }

  private async charge(order: Order) {
    const isPlan = findPlan(order.productId) !== undefined;
    const replaced = isPlan ? (await this.holdings()).plan : undefined;
    const originalTransactionId = replaced?.originalTransactionId;
    const sale = await this.counter.sell({ ...order, originalTransactionId });
    await this.change(({ plan, unfinished }) => ({
      plan: isPlan ? sale : plan,
      unfinished: [...unfinished, sale],
    }));
    if (isPlan) this.switches.setState({ expired: false });
    return this.receiptFor(sale);
  }

  private async receiptFor(sale: Sale): Promise<Purchase> {
    const isAnother = ({ transactionId }: Sale) => transactionId !== sale.transactionId;
    return {
      productId: sale.productId,
      receipt: await this.counter.sign(sale),
      finish: () =>
        this.change(({ plan, unfinished }) => ({ plan, unfinished: unfinished.filter(isAnother) })),
    };
  }
}
