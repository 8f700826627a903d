import { users } from '@waxwing/api/db/schema/accounts';
import { refundPurchase } from '@waxwing/api/wallet/purchases';
import { reverseTransfer } from '@waxwing/api/wallet/reversal';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { sendGift } from '@waxwing/shared/wallet/endpoints';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeGroup, messagesIn, textsIn } from '../../support/groups';
import { giveCoins } from '../../support/wallet';
import { chatWith } from '../../support/people';
import { codeOf } from '../groups/setup';
import { holds, ITEMS, presentsIn, shows, startWallets } from './setup';

const { server, people, cast, coinsOf } = await startWallets();
const { context } = server;

const give = (giver, recipient, item, note?) =>
  giver.messenger.wallet.sendGift(chatWith(recipient), { item, note });
const entriesOf = async (person, account) =>
  (await person.messenger.wallet.statement({ account })).entries;

test('a gift shows on both sides, with a note that the server never sees', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');

  await give(ana, ben, ITEMS.lantern, ' For the festival ');

  const lantern = { giftItemId: 'lantern', coins: 20, body: 'For the festival' };
  expect(await shows(ben, ana.userId, lantern)).toMatchObject([{ mine: false }]);
  expect(await shows(ana, ben.userId, lantern)).toMatchObject([{ mine: true }]);
  await holds(ana, 80);
  await holds(ben, 0, 20);
  expect(await ben.messenger.wallet.celebrations.due(ana.userId)).toMatchObject({
    content: lantern,
  });
  expect(await entriesOf(ben, 'gifts')).toMatchObject([
    { coins: 20, giftItemId: 'lantern', nickname: 'Ana' },
  ]);
  expect(await entriesOf(ana, 'coins')).toMatchObject([
    { coins: -20, nickname: 'Ben' },
    { coins: 100, nickname: null },
  ]);
  expect(JSON.stringify(ana.tap.asked) + ben.tap.heard + (await server.dump())).not.toContain(
    'festival',
  );
  expect(await codeOf(give(ben, ana, ITEMS.rose)), 'a gift cannot be spent').toBe(
    'NOT_ENOUGH_COINS',
  );
});

test('my other device shows my gift and my share of a bag, and gets no second share', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const groupId = await makeGroup(ana, [ben]);
  const tablet = await people.link(ana);
  await giveCoins(server, ana, 10);
  await give(ana, ben, ITEMS.tea, 'Drink it hot');
  await ana.messenger.wallet.sendBag(groupId, { totalCoins: 2, shares: 2 });
  const [{ id }] = await shows(ana, groupId, { type: 'luckybag' });
  await ana.messenger.wallet.claim(groupId, id);

  expect(await shows(tablet, ben.userId, { body: 'Drink it hot' })).toMatchObject([{ mine: true }]);
  await shows(tablet, groupId, { won: 1 });
  expect(await tablet.messenger.wallet.claim(groupId, id)).toMatchObject({ remainingShares: 1 });
  await holds(tablet, 4);
});

test('a gift that is refused costs nothing and shows nowhere', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  const order = (change) =>
    codeOf(
      ana.api.call(sendGift, {
        orderId: randomUUID(),
        to: ben.userId,
        giftItemId: 'cake',
        coins: 10,
        ...change,
      }),
    );

  expect(await codeOf(give(ana, ben, ITEMS.crown))).toBe('NOT_ENOUGH_COINS');
  expect(await codeOf(give(ana, ben, ITEMS.rose, 'x'.repeat(101)))).toBe('NOTE_TOO_LONG');
  expect(await order({ coins: 1 })).toBe('GIFT_UNAVAILABLE');
  expect(await order({ giftItemId: 'yacht' })).toBe('GIFT_UNAVAILABLE');
  for (const to of [randomUUID(), ana.userId]) expect(await order({ to })).toBe('NOT_A_CONTACT');
  for (const coins of [0, -1, 1.5, 1e30]) expect(await order({ coins })).toBe('BAD_REQUEST');
  ana.goOffline();
  expect(await codeOf(give(ana, ben, ITEMS.tea))).toBe('UNREACHABLE');
  ana.goOnline();

  await give(ana, ben, ITEMS.rose);
  await shows(ben, ana.userId, { giftItemId: 'rose' });
  await holds(ana, 99);
});

test('a modified app cannot make a gift or a bag show without paying', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  const { messages } = ben.messenger;
  await messages.send(chatWith(ana), {
    type: 'gift',
    giftItemId: 'crown',
    coins: 520,
    to: ana.userId,
  });
  await messages.send(chatWith(ana), {
    type: 'luckybag',
    totalCoins: 9,
    shares: 1,
    remainingShares: 1,
    state: 'open',
    expiresAt: 2e12,
  });
  await messages.sendText(chatWith(ana), 'Like them?');

  await expect.poll(() => textsIn(ana, ben.userId)).toEqual(['Like them?']);
  expect(await messagesIn(ana, ben.userId)).toHaveLength(1);
});

test('with every answer lost, sending again after a restart pays once and keeps the note', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  ana.tap.alter = (frame) => (frame.type === 'event' ? [] : frame);
  ana.tap.answer = async ({ path }, honestly) => {
    const answer = await honestly();
    if (path === '/gifts') throw new Error('The line drops.');
    return answer;
  };
  expect(await codeOf(give(ana, ben, ITEMS.cake, 'Happy birthday'))).toBe('UNREACHABLE');
  expect(ana.tap.asked.filter(({ path }) => path === '/gifts').length).toBeGreaterThan(1);

  await ana.restart(() => (ana.tap.answer = (_, honestly) => honestly()));
  await give(ana, ben, ITEMS.cake, 'Happy birthday');
  await ana.restart(() => ana.tap.reset());
  await shows(ben, ana.userId, { body: 'Happy birthday' });
  await holds(ana, 90);

  await give(ana, ben, ITEMS.cake);
  await give(ana, ben, ITEMS.cake);
  expect(await coinsOf(ana), 'orders that were answered are new ones').toBe(70);
});

test('a gift waits for a device that is away for a month', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  ben.goOffline();
  await give(ana, ben, ITEMS.tea);
  const [sent] = await shows(ana, ben.userId, {});
  await server.skip(30 * DAY_MS);
  ben.goOnline();

  expect(await shows(ben, ana.userId, { giftItemId: 'tea' })).toMatchObject([
    { sentAt: sent.sentAt },
  ]);
  await holds(ben, 0, 5);
});

test('unsending takes back only the note, and a wipe leaves the value', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  await give(ana, ben, ITEMS.heart, 'Too soon?');
  const [{ id }] = await shows(ana, ben.userId, { body: 'Too soon?' });
  await ana.messenger.messages.unsend(chatWith(ben), id);
  await shows(ben, ana.userId, { giftItemId: 'heart', body: '' });

  await ana.messenger.conversations.wipe(chatWith(ben));
  await shows(ben, ana.userId);
  await holds(ben, 0, 14);
});

test('someone who is blocked pays nothing, and nothing arrives', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  await ben.messenger.contacts.block(ana.userId);

  expect(await codeOf(give(ana, ben, ITEMS.rose))).toBe('GIFT_UNDELIVERABLE');
  expect(await codeOf(give(ana, ben, ITEMS.crown))).toBe('NOT_ENOUGH_COINS');
  await ben.messenger.contacts.unblock(ana.userId);
  await give(ana, ben, ITEMS.tea);
  await shows(ben, ana.userId, { giftItemId: 'tea' });
  await holds(ana, 95);
});

test('a reserved gift needs its tier or a higher one, for as long as that lasts', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  const become = (tier) =>
    server.db
      .update(users)
      .set({ tier, tierExpiresAt: server.clock() + HOUR_MS })
      .where(eq(users.id, ana.userId));

  expect(await codeOf(give(ana, ben, ITEMS.crane))).toBe('GIFT_RESERVED');
  await become('svip');
  expect(await codeOf(give(ana, ben, ITEMS.diamond))).toBe('GIFT_RESERVED');
  await give(ana, ben, ITEMS.crane);
  await server.skip(HOUR_MS);
  expect(await codeOf(give(ana, ben, ITEMS.crane))).toBe('GIFT_RESERVED');
  await shows(ben, ana.userId, { giftItemId: 'crane' });
});

test('a refund of spent coins blocks spending, and reversing the gift settles it', async () => {
  const [ana, ben] = await cast('Ana', 'Ben');
  await give(ana, ben, ITEMS.rocket);
  await context.transact((tx) =>
    refundPurchase(context, tx, { key: randomUUID(), userId: ana.userId, coins: 100 }),
  );
  await holds(ana, -88);
  expect(await codeOf(give(ana, ben, ITEMS.rose))).toBe('NOT_ENOUGH_COINS');

  await holds(ben, 0, 88);
  const [{ id }] = await entriesOf(ben, 'gifts');
  await context.transact((tx) => reverseTransfer(context, tx, { id, reason: 'Stolen card' }));
  await Promise.all([holds(ana, 0), holds(ben, 0, 0)]);
  expect(await entriesOf(ben, 'gifts')).toMatchObject([
    { kind: 'reversal', coins: -88 },
    { coins: 88 },
  ]);
  expect(ben.tap.heard).not.toContain('Stolen card');
  expect(await presentsIn(ben, ana.userId)).toHaveLength(1);
});
