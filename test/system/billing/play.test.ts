import { randomUUID } from 'node:crypto';
import { startLocalPlay } from '@waxwing/dev/stores/local-play';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { planOf, present, startBillingTests } from './setup';

const play = await startLocalPlay();
afterAll(play.close);
afterEach(() => play.failing.clear());
const { server, people, apple, buyer, coinsOf } = await startBillingTests({ play: play.api });

const inDays = (days) => new Date(server.clock() + days * DAY_MS).toISOString();

function sellCoins(person, { quantity = 1, purchaseState = 'PURCHASED', ...more } = {}) {
  const token = randomUUID();
  const offer = { quantity, consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED' };
  const purchaseStateContext = { purchaseState };
  play.productsv2.set(token, {
    obfuscatedExternalAccountId: person.userId,
    purchaseStateContext,
    productLineItem: [{ productId: 'coins_100', productOfferDetails: offer }],
    ...more,
  });
  return {
    token,
    show: (presenter = person) => present(presenter, 'play', 'coins_6500', token),
    pay: () => (purchaseStateContext.purchaseState = 'PURCHASED'),
    isConsumed: () => offer.consumptionState === 'CONSUMPTION_STATE_CONSUMED',
  };
}

const lineItem = (productId, basePlanId, expiryTime) => ({
  productId,
  expiryTime,
  offerDetails: { basePlanId },
  autoRenewingPlan: { autoRenewEnabled: true },
});

function sellPlan(person, more) {
  const token = randomUUID();
  const resource = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: inDays(0),
    externalAccountIdentifiers: { obfuscatedExternalAccountId: person.userId },
    lineItems: [lineItem('vip', 'p3m', inDays(2))],
    ...more,
  };
  play.subscriptionsv2.set(token, resource);
  function become(state, expiryTime) {
    resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    resource.lineItems[0].expiryTime = expiryTime;
    if (state === 'CANCELED') resource.lineItems[0].autoRenewingPlan = {};
  }
  return { token, resource, become, show: (who = person) => present(who, 'play', 'vip', token) };
}

describe('coins', () => {
  test("are credited once, by Play's word and not the phone's, and then consumed", async () => {
    const ana = await people.signUp('Ana');
    const sale = sellCoins(ana);
    await Promise.all([sale.show(), sale.show(), sale.show()]);
    expect([await coinsOf(ana), sale.isConsumed()]).toEqual([100, true]);
  });

  test('that are pending give nothing, and arrive without the phone once paid', async () => {
    const ana = await people.signUp('Ana');
    const sale = sellCoins(ana, { purchaseState: 'PENDING' });
    expect(await sale.show()).toBe('pending');
    await server.skip(HOUR_MS);
    expect([await coinsOf(ana), sale.isConsumed()]).toEqual([0, false]);
    sale.pay();
    await server.skip(HOUR_MS);
    expect([await coinsOf(ana), sale.isConsumed()]).toEqual([100, true]);
  });

  test('that are pending stay unfinished on the phone', async () => {
    const finished = [];
    const billing = { store: 'play', onUpdate: () => noop };
    const ana = await buyer('Ana', billing);
    const { token: receipt, pay } = sellCoins(ana, { purchaseState: 'PENDING' });
    const purchase = {
      productId: 'coins_100',
      receipt,
      finish: async () => finished.push(receipt),
    };
    billing.purchase = async () => ({ status: 'purchased', purchase });

    expect([await ana.messenger.shop.buy('coins_100'), finished]).toEqual(['pending', []]);
    pay();
    expect([await ana.messenger.shop.buy('coins_100'), finished]).toEqual(['delivered', [receipt]]);
  });

  test('survive an outage of Play, before the credit and after it', async () => {
    const ana = await people.signUp('Ana');
    const sale = sellCoins(ana);
    play.failing.add('GET').add('POST');
    await expect(sale.show()).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
    play.failing.delete('GET');
    await sale.show();
    expect([await coinsOf(ana), sale.isConsumed()]).toEqual([100, false]);
    play.failing.clear();
    await server.skip(HOUR_MS);
    expect([await coinsOf(ana), sale.isConsumed()]).toEqual([100, true]);
    expect(server.log()).not.toContain(sale.token);
  });

  test('that are voided, wholly or in part, are taken back once', async () => {
    const ana = await people.signUp('Ana');
    const [whole, part] = [sellCoins(ana), sellCoins(ana, { quantity: 3 })];
    await Promise.all([whole.show(), part.show()]);
    play.voided.push(
      { purchaseToken: whole.token },
      { purchaseToken: part.token, voidedQuantity: 1 },
    );
    await server.skip(HOUR_MS);
    await Promise.all([whole.show(), part.show()]);
    expect(await coinsOf(ana)).toBe(200);
    await server.skip(HOUR_MS);
    expect(await coinsOf(ana)).toBe(200);
  });

  test("that are unknown, cancelled, a test or another's give the presenter nothing", async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const show = (token) => present(ben, 'play', 'coins_100', token);
    await expect(show('made-up')).rejects.toMatchObject({ code: 'BAD_RECEIPT' });
    await expect(show('not a token')).rejects.toMatchObject({ code: 'BAD_REQUEST' });
    const free = sellCoins(ben, { testPurchaseContext: { fopType: 'TEST' } });
    await expect(free.show()).rejects.toMatchObject({ code: 'TEST_PURCHASE' });
    await sellCoins(ben, { purchaseState: 'CANCELLED' }).show();
    expect(await sellCoins(ana).show(ben)).toBe('otherAccount');
    expect([await coinsOf(ana), await coinsOf(ben)]).toEqual([100, 0]);
  });
});

describe('a plan', () => {
  test('is acknowledged, and followed by polling through each of its states', async () => {
    const ana = await people.signUp('Ana');
    const sale = sellPlan(ana);
    await sale.show();
    expect(sale.resource.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    for (const [playState, days, expected] of [
      ['ACTIVE', 90, { productId: 'vip_3m', state: 'active', autoRenew: true }],
      ['IN_GRACE_PERIOD', 7, { state: 'grace' }],
      ['ON_HOLD', 0, { state: 'expired' }],
      ['ACTIVE', 90, { state: 'active' }],
      ['PAUSED', 30, { state: 'expired' }],
      ['CANCELED', 30, { state: 'active', autoRenew: false }],
      ['EXPIRED', 0, { state: 'expired' }],
    ]) {
      sale.become(playState, inDays(days));
      await server.skip(DAY_MS);
      expect(await planOf(ana), playState).toMatchObject(expected);
    }
  });

  test('is revoked by a refund only if Play has ended it', async () => {
    const ana = await people.signUp('Ana');
    const sale = sellPlan(ana);
    await sale.show();
    play.voided.push({ purchaseToken: sale.token });
    await server.skip(HOUR_MS);
    expect(await planOf(ana)).toMatchObject({ state: 'active' });
    sale.become('EXPIRED', inDays(0));
    await server.skip(HOUR_MS);
    expect(await planOf(ana)).toMatchObject({ state: 'revoked' });
  });

  test('retires the one that it replaces, but not while it is pending', async () => {
    const ana = await people.signUp('Ana');
    const old = sellPlan(ana, { lineItems: [lineItem('blackgold', 'p1m', inDays(20))] });
    await old.show();
    const next = sellPlan(ana, { linkedPurchaseToken: old.token });
    next.become('PENDING');
    expect(await next.show()).toBe('pending');
    expect(await planOf(ana)).toMatchObject({ tier: 'blackgold' });
    next.become('ACTIVE', inDays(90));
    await next.show();
    await old.show();
    expect(await planOf(ana)).toMatchObject({ tier: 'vip', state: 'active' });
  });

  test('keeps its tier until a deferred change begins', async () => {
    const ana = await people.signUp('Ana');
    const lineItems = [lineItem('vip', 'p1m'), lineItem('svip', 'p12m', inDays(200))];
    await sellPlan(ana, { lineItems }).show();
    expect(await planOf(ana)).toMatchObject({ tier: 'svip', nextProductId: 'vip_1m' });
  });

  test('taken up again in the Play Store stays with its account', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: ana.userId };
    const sale = sellPlan(ana, {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
    });
    expect(await sale.show(ben)).toBe('otherAccount');
    expect([await planOf(ana), await planOf(ben)]).toMatchObject([{ state: 'active' }, null]);
  });

  test('is not sold twice across stores, and the highest that runs gives the badge', async () => {
    const ana = await buyer('Ana');
    await sellPlan(ana, { lineItems: [lineItem('blackgold', 'p1m', inDays(1))] }).show();
    const second = ana.messenger.shop.buy('vip_6m');
    await expect(second).rejects.toMatchObject({ code: 'PLAN_IN_OTHER_STORE' });

    const sale = await apple.sell({ productId: 'vip_6m', appAccountToken: ana.userId });
    await apple.notify({ notificationType: 'SUBSCRIBED', sale });
    const tier = async () => {
      await ana.client.refreshAccount();
      return ana.account.tier;
    };
    expect(await tier()).toBe('blackgold');
    await server.skip(2 * DAY_MS);
    expect(await tier()).toBe('vip');
  });
});
