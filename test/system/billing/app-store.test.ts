import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planOf, present, startBillingTests } from './setup';

const { server, people, apple, coinsOf, testerAddress } = await startBillingTests();

const RENEWING = { autoRenewStatus: 1 };

const sell = (person, productId, more) =>
  apple.sell({ productId, appAccountToken: person?.userId, ...more });
const show = async (person, sale) =>
  present(person, 'app_store', sale.productId, await apple.sign(sale));
const refunded = (sale, more) => ({ ...sale, revocationDate: server.clock(), ...more });
const following = ({ originalTransactionId }, more) => ({ originalTransactionId, ...more });

async function notify(notificationType, sale, renewal) {
  expect(await apple.notify({ notificationType, sale, renewal })).toBe(200);
}

describe('coins', () => {
  test('a purchase that the store reports many times is credited once', async () => {
    const ana = await people.signUp('Ana');
    const sale = await sell(ana, 'coins_300', { quantity: 2 });
    await Promise.all([1, 2, 3].flatMap(() => [show(ana, sale), notify('ONE_TIME_CHARGE', sale)]));
    expect(await coinsOf(ana)).toBe(600);
  });

  test('follow a partial refund, a whole one and its reversal, whatever is replayed', async () => {
    const ana = await people.signUp('Ana');
    const sale = await sell(ana, 'coins_100');
    const oldReceipt = await apple.sign(sale);
    const balances = [];
    for (const [type, state] of [
      ['CONSUMPTION_REQUEST', sale],
      ['REFUND', refunded(sale, { revocationPercentage: 25_000 })],
      ['REFUND', refunded(sale)],
      ['REFUND', refunded(sale)],
      ['REFUND_REVERSED', sale],
    ]) {
      await notify(type, state);
      await present(ana, 'app_store', 'coins_100', oldReceipt);
      balances.push(await coinsOf(ana));
    }
    expect(balances).toEqual([100, 75, 0, 0, 100]);
  });

  test('go to their buyer, whoever shows the receipt', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    expect(await show(ben, await sell(ana, 'coins_100'))).toBe('otherAccount');
    expect([await coinsOf(ana), await coinsOf(ben)]).toEqual([100, 0]);
  });

  test('bought outside the app wait for the first phone, unless refunded meanwhile', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const [kept, returned] = [await sell(null, 'coins_100'), await sell(null, 'coins_300')];
    await notify('ONE_TIME_CHARGE', kept);
    const oldReceipt = await apple.sign({ ...returned, signedDate: server.clock() - HOUR_MS });
    await notify('REFUND', refunded(returned));
    await present(ana, 'app_store', 'coins_300', oldReceipt);
    expect([await show(ana, kept), await show(ben, kept)]).toEqual(['recorded', 'otherAccount']);
    expect([await coinsOf(ana), await coinsOf(ben)]).toEqual([100, 0]);
  });
});

test('a sandbox purchase counts only for a listed tester', async () => {
  const ana = await people.signUp('Ana');
  const tester = await people.signUp('Tess', { address: testerAddress });
  for (const productId of ['coins_100', 'vip_1m']) {
    const free = await sell(ana, productId, { environment: 'Sandbox' });
    await expect(show(ana, free)).rejects.toMatchObject({ code: 'TEST_PURCHASE' });
    await notify('SUBSCRIBED', free);
    await show(tester, await sell(tester, productId, { environment: 'Sandbox' }));
  }
  expect([await coinsOf(ana), await planOf(ana)]).toEqual([0, null]);
  expect([await coinsOf(tester), await planOf(tester)]).toMatchObject([100, { tier: 'vip' }]);
});

test('an unsigned notification and an unknown product are refused', async () => {
  const ana = await people.signUp('Ana');
  expect(await apple.post('a.b.c')).toBe(400);
  const unknown = show(ana, await sell(ana, 'coins_1000000'));
  await expect(unknown).rejects.toMatchObject({ code: 'BAD_RECEIPT' });
});

test("after an account's deletion its plan can be restored, and its coins cannot", async () => {
  const [ana, anew] = [await people.signUp('Ana'), await people.signUp('Ana')];
  const sales = [await sell(ana, 'coins_100'), await sell(ana, 'vip_3m')];
  for (const sale of sales) await show(ana, sale);
  await ana.client.deleteAccount();
  await notify('DID_RENEW', sales[1], RENEWING);
  for (const sale of sales) await show(anew, sale);
  await notify('REFUND', refunded(sales[0]));
  expect([await coinsOf(anew), await planOf(anew)]).toMatchObject([0, { state: 'active' }]);
});

describe('a plan', () => {
  test('renews, falls into grace, outlasts a fresh receipt there, and expires', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const seenByBen = () => ben.messenger.contacts.get(ana.userId);
    const first = await sell(ana, 'vip_1m');
    await notify('SUBSCRIBED', first, RENEWING);
    await server.skip(first.expiresDate - server.clock() - HOUR_MS);
    const purchaseDate = first.expiresDate;
    const second = await sell(ana, 'vip_1m', following(first, { purchaseDate }));
    await notify('DID_RENEW', second, RENEWING);
    await notify('REFUND', refunded(first), RENEWING);
    expect(await planOf(ana)).toMatchObject({ state: 'active', expiresAt: second.expiresDate });

    await server.skip(second.expiresDate - server.clock());
    const gracePeriodExpiresDate = second.expiresDate + 16 * DAY_MS;
    await notify('DID_FAIL_TO_RENEW', second, { ...RENEWING, gracePeriodExpiresDate });
    await show(ana, second);
    await expect.poll(ana.messenger.shop.subscription).toMatchObject({ state: 'grace' });
    await expect
      .poll(seenByBen)
      .toMatchObject({ tier: 'vip', tierExpiresAt: gracePeriodExpiresDate });

    await server.skip(16 * DAY_MS);
    expect(await planOf(ana)).toMatchObject({ state: 'expired' });
    await expect.poll(seenByBen).toMatchObject({ tier: 'none' });
  });

  test('upgrades at once, downgrades at renewal, and ends with a refund', async () => {
    const ana = await people.signUp('Ana');
    const vip = await sell(ana, 'vip_1m', { purchaseDate: server.clock() + HOUR_MS });
    await show(ana, vip);
    const gold = await sell(ana, 'blackgold_1m', following(vip));
    await notify('DID_CHANGE_RENEWAL_PREF', gold, RENEWING);
    await show(ana, { ...vip, isUpgraded: true });
    await notify('DID_CHANGE_RENEWAL_PREF', gold, { ...RENEWING, autoRenewProductId: 'vip_6m' });
    expect(await planOf(ana)).toMatchObject({ tier: 'blackgold', nextProductId: 'vip_6m' });
    await notify('DID_CHANGE_RENEWAL_STATUS', gold, { autoRenewStatus: 0 });
    expect(await planOf(ana)).toMatchObject({ state: 'active', autoRenew: false });
    await notify('REFUND', refunded(gold));
    expect(await planOf(ana)).toMatchObject({ state: 'revoked' });
    await notify('REFUND_REVERSED', gold);
    expect(await planOf(ana)).toMatchObject({ state: 'active' });
  });

  test('moves when the same Apple Account subscribes in another account', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const first = await sell(ana, 'vip_1m');
    await show(ana, first);
    await show(ben, await sell(ben, 'svip_12m', following(first)));
    expect(await show(ana, first)).toBe('otherAccount');
    expect([await planOf(ana), await planOf(ben)]).toMatchObject([null, { tier: 'svip' }]);
  });

  test('ends in the same state in whatever order its notifications come', async () => {
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
    const property = fc.asyncProperty(orders, async (order) => {
      const ana = await people.signUp('Ana');
      const daysAgo = (days) => server.clock() - days * DAY_MS;
      const first = await sell(ana, 'vip_1m', { purchaseDate: daysAgo(40) });
      const second = await sell(ana, 'svip_12m', following(first, { purchaseDate: daysAgo(20) }));
      const history = [
        ['SUBSCRIBED', { ...first, signedDate: daysAgo(40) }, RENEWING],
        ['DID_CHANGE_RENEWAL_PREF', { ...second, signedDate: daysAgo(20) }, RENEWING],
        ['REFUND', refunded(first, { signedDate: daysAgo(10) }), RENEWING],
        [
          'DID_CHANGE_RENEWAL_STATUS',
          { ...second, signedDate: daysAgo(5) },
          { autoRenewStatus: 0 },
        ],
      ];
      for (const index of order) await notify(...history[index]);
      expect(await planOf(ana)).toMatchObject({ tier: 'svip', state: 'active', autoRenew: false });
    });
    await fc.assert(property, { seed: 5, numRuns: 5 });
  });
});
