import { expect, test } from 'vitest';
import { startBillingTests } from './setup';

const { people, buyer, coinsOf } = await startBillingTests();

const unfinished = async ({ billing }) => (await billing.holdings()).unfinished.length;

test('a purchase is credited and then finished, and a cancelled one costs nothing', async () => {
  const ana = await buyer('Ana');
  expect(await ana.messenger.shop.buy('coins_550')).toBe('delivered');
  ana.billing.switches.setState({ cancel: true });
  expect(await ana.messenger.shop.buy('coins_550')).toBe('cancelled');
  expect([await coinsOf(ana), await unfinished(ana)]).toEqual([550, 0]);
});

test('an app that dies between paying and crediting finishes at its next start', async () => {
  const ana = await buyer('Ana');
  const { userId } = ana;
  await ana.restart(() => ana.billing.purchase('coins_100', userId));
  await expect.poll(() => unfinished(ana)).toBe(0);
  await expect.poll(() => ana.messenger.wallet.balances()).toMatchObject({ coins: 100 });
});

test('a purchase stays unfinished while the server cannot hear of it', async () => {
  const ana = await buyer('Ana');
  const { purchase } = ana.billing;
  ana.billing.purchase = (...order) => purchase(...order).finally(() => ana.goOffline());
  expect(await ana.messenger.shop.buy('coins_100')).toBe('delayed');
  expect([await coinsOf(ana), await unfinished(ana)]).toEqual([0, 1]);

  await expect(ana.messenger.shop.buy('coins_100')).rejects.toMatchObject({ code: 'UNREACHABLE' });
  ana.goOnline();
  await expect.poll(() => unfinished(ana)).toBe(0);
  expect(await coinsOf(ana)).toBe(100);
});

test('a pending purchase arrives when it is approved', async () => {
  const ana = await buyer('Ana');
  await ana.billing.setPending(true);
  expect(await ana.messenger.shop.buy('vip_3m')).toBe('pending');
  expect(await ana.messenger.shop.subscription()).toBeNull();
  await ana.billing.setPending(false);
  await expect.poll(ana.messenger.shop.subscription).toMatchObject({ productId: 'vip_3m' });
});

test('the badge follows the account to a new phone, with no store on it', async () => {
  const ana = await buyer('Ana');
  await ana.messenger.shop.buy('blackgold_1m');
  const newPhone = await people.signUp('Ana', { address: ana.address });
  await expect.poll(newPhone.messenger.shop.subscription).toMatchObject({ tier: 'blackgold' });
});

test('restoring finds a plan that the server never heard of, for its own account only', async () => {
  const ana = await buyer('Ana');
  expect(await ana.messenger.shop.restore()).toBe('nothing');
  const { purchase } = await ana.billing.purchase('vip_6m', ana.userId);
  await purchase.finish();
  expect(await ana.messenger.shop.restore()).toBe('restored');

  const ben = await buyer('Ben', ana.billing);
  const restoring = ben.messenger.shop.restore();
  await expect(restoring).rejects.toMatchObject({ code: 'OTHER_ACCOUNTS_PURCHASE' });
  expect(await ben.messenger.shop.subscription()).toBeNull();
});
