import { randomUUID } from 'node:crypto';
import { balancesOf } from '@waxwing/api/wallet/statement';
import { memoryStore } from '@waxwing/dev/stand-ins/memory-store';
import { createLocalAppStore } from '@waxwing/dev/stores/local-app-store';
import { LocalBilling } from '@waxwing/dev/stores/local-billing';
import { getSubscription, presentReceipt } from '@waxwing/shared/billing/endpoints';
import type { Store } from '@waxwing/shared/billing/products';
import type { Person } from '../../support/people';
import { startAccountTests } from '../accounts/setup';

type Parts = NonNullable<Parameters<typeof startAccountTests>[0]>['parts'];

export async function startBillingTests(parts?: Parts) {
  const testerAddress = `${randomUUID()}@example.com`;
  const { verifier, counterFor } = await createLocalAppStore();
  const { server, people } = await startAccountTests({
    settings: { STORE_TESTERS: ` ${testerAddress.toUpperCase()}, +44 7400 123456` },
    parts: { appStore: verifier, ...parts },
  });
  const apple = counterFor(server.url, server.clock);

  /** Someone whose phone has a store. Two with one `billing` share a store account. */
  async function buyer(nickname: string, billing = new LocalBilling(apple, memoryStore())) {
    return Object.assign(await people.signUp(nickname, { billing }), { billing });
  }

  const coinsOf = async ({ userId }: Person) => (await balancesOf(server.db, userId)).coins;

  return { server, people, apple, buyer, coinsOf, testerAddress };
}

export const planOf = async ({ api }: Person) => (await api.call(getSubscription, {})).subscription;

export const present = async ({ api }: Person, store: Store, productId: string, receipt: string) =>
  (await api.call(presentReceipt, { store, productId, receipt })).outcome;
