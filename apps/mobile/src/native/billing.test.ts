import { expect, test, vi } from 'vitest';
import { createBilling } from './billing';

const coins = { id: '7', productId: 'coins_100', receipt: 'coins-receipt' };
const svip = { id: '8', productId: 'svip', receipt: 'plan-receipt' };

function setUp(store) {
  const remove = vi.fn();
  const native = {
    start: vi.fn(),
    offers: vi.fn().mockResolvedValue([]),
    purchase: vi.fn().mockResolvedValue(coins),
    unfinished: vi.fn().mockResolvedValue([coins]),
    heldPlans: vi.fn().mockResolvedValue([svip]),
    sync: vi.fn().mockResolvedValue(null),
    finish: vi.fn().mockResolvedValue(null),
    onPurchase: vi.fn(() => ({ remove })),
  };
  const appState = { addEventListener: vi.fn(() => ({ remove })) };
  return { native, appState, remove, billing: createBilling(native, store, appState) };
}

const failure = (code) => Object.assign(new Error('from the store'), { code });

test("Play's base plans become our products, and unknown ones are left out", async () => {
  const { native, billing } = setUp('play');
  await expect(billing.listProducts()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  expect(native.offers.mock.lastCall[0]).toEqual(['vip', 'svip', 'blackgold']);
  native.offers.mockResolvedValue([
    { productId: 'vip', basePlanId: 'p3m', price: '7,99 €' },
    { productId: 'vip', basePlanId: 'p1w', price: '0,99 €' },
    { productId: 'coins_100', price: '1,09 €' },
  ]);
  expect(await billing.listProducts()).toEqual([
    { id: 'vip_3m', price: '7,99 €' },
    { id: 'coins_100', price: '1,09 €' },
  ]);
});

test('a purchase names the account, and is not finished until its holder says so', async () => {
  const { native, billing } = setUp('app_store');
  const { purchase } = await billing.purchase('vip_1m', 'ana');
  expect(native.purchase).toHaveBeenCalledWith({ productId: 'vip_1m', accountId: 'ana' });
  expect(native.finish).not.toHaveBeenCalled();
  await purchase.finish();
  expect(native.finish).toHaveBeenCalledWith('7');
});

test.each([
  ['blackgold_1m', { productId: 'svip', receipt: 'plan-receipt', deferred: false }],
  ['vip_6m', { productId: 'svip', receipt: 'plan-receipt', deferred: true }],
  ['coins_100', undefined],
])('on Play, a super member who buys %s replaces %o', async (productId, replacing) => {
  const { native, billing } = setUp('play');
  await billing.purchase(productId, 'ana');
  expect(native.purchase.mock.lastCall[0].replacing).toEqual(replacing);
});

test('Ask to Buy is pending, and backing out is no error', async () => {
  const { native, billing } = setUp('app_store');
  native.purchase.mockResolvedValueOnce(null).mockRejectedValueOnce(failure('cancelled'));
  native.sync.mockRejectedValueOnce(failure('cancelled'));
  expect(await billing.purchase('coins_100', 'ana')).toEqual({ status: 'pending' });
  expect(await billing.purchase('coins_100', 'ana')).toEqual({ status: 'cancelled' });
  expect(await billing.restore()).toBe('cancelled');
  expect(await billing.restore()).toMatchObject([
    { receipt: svip.receipt },
    { receipt: coins.receipt },
  ]);
});

test.each([
  ['not_allowed', 'PURCHASES_NOT_ALLOWED'],
  ['already_owned', 'ALREADY_OWNED'],
  ['unavailable', 'STORE_UNAVAILABLE'],
  [undefined, 'STORE_UNAVAILABLE'],
])('the native code %s is refused as %s', async (nativeCode, code) => {
  const { native, billing } = setUp('play');
  native.purchase.mockRejectedValue(failure(nativeCode));
  await expect(billing.purchase('coins_100', 'ana')).rejects.toMatchObject({ code });
});

test('a listener hears unfinished purchases at once and on resuming, and never prompts', async () => {
  const { native, appState, remove, billing } = setUp('play');
  const heard = [];
  const stop = billing.onUpdate(({ productId }) => heard.push(productId));
  await expect.poll(() => heard).toEqual(['coins_100']);
  native.onPurchase.mock.lastCall[0](svip);
  ['background', 'active'].forEach(appState.addEventListener.mock.lastCall[1]);
  await expect.poll(() => heard).toEqual(['coins_100', 'svip', 'coins_100']);
  stop();
  expect(remove).toHaveBeenCalledTimes(2);
  expect(native.sync).not.toHaveBeenCalled();
});
