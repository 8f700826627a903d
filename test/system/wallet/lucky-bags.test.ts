import { reverseTransfer } from '@waxwing/api/wallet/reversal';
import { HOUR_MS } from '@waxwing/shared/time';
import { maxBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { allSee } from '../../support/groups';
import { befriend, chatWith } from '../../support/people';
import { codeOf } from '../groups/setup';
import { holds, ITEMS, shows, startWallets } from './setup';

const { server, people, group, coinsOf } = await startWallets();
const { context } = server;

/** The first sends a bag to a group of them all. */
async function bagAmong(nicknames: string[], totalCoins: number, shares: number) {
  const { members, groupId } = await group(...nicknames);
  await members[0].messenger.wallet.sendBag(groupId, {
    totalCoins,
    shares,
    note: 'Happy new year',
  });
  const card = { state: 'open', remainingShares: shares, body: 'Happy new year' };
  const [[{ id: bagId }]] = await Promise.all(
    members.map((member) => shows(member, groupId, card)),
  );
  return {
    members,
    groupId,
    bagId,
    claim: (person) => person.messenger.wallet.claim(groupId, bagId),
  };
}

test('when all tap twice at once, each share goes to one of them, and the luckiest is named', async () => {
  const { members, groupId, bagId, claim } = await bagAmong(['Ana', 'Ben', 'Cleo', 'Dev'], 10, 3);
  const outcomes = await Promise.all([...members, ...members].map(claim));
  const winnings = outcomes.map(({ won }) => won).slice(0, 4);

  expect(outcomes.map(({ won }) => won).slice(4)).toEqual(winnings);
  expect(winnings.filter((won) => won >= 1)).toHaveLength(3);
  expect(sumBy(winnings, (won) => won ?? 0)).toBe(10);
  for (const [index, member] of members.entries()) {
    const [{ content }] = await shows(member, groupId, { state: 'emptied', remainingShares: 0 });
    expect(content.won).toBe(winnings[index]);
    await holds(member, (index === 0 ? 90 : 0) + (winnings[index] ?? 0));
  }
  const { claims } = await members[1].messenger.wallet.claimsOf(bagId);
  expect(claims.filter(({ luckiest }) => luckiest)).toEqual([maxBy(claims, ({ coins }) => coins)]);

  await context.transact(async (tx) => {
    await context.relay.lock(tx, [groupId]);
    expect(await claim(members[3]), 'an emptied bag waits for no lock').toMatchObject({
      state: 'emptied',
    });
  });
});

test('a bag outside the limits is refused with its cause', async () => {
  const { members, groupId } = await group('Ana', 'Ben');
  const send = (totalCoins, shares) =>
    codeOf(members[0].messenger.wallet.sendBag(groupId, { totalCoins, shares }));

  for (const amount of [0, -1, 1.5, 1e30, 100_001])
    expect(await send(amount, 1)).toBe('BAD_BAG_COINS');
  for (const amount of [0, -1, 1.5, 1e30, 101])
    expect(await send(100, amount)).toBe('BAD_BAG_SHARES');
  expect(await send(10, 3)).toBe('MORE_SHARES_THAN_MEMBERS');
  expect(await send(1, 2)).toBe('FEWER_COINS_THAN_SHARES');
  expect(await send(101, 2)).toBe('NOT_ENOUGH_COINS');
  expect(await send(100, 2)).toBe('accepted');
  await shows(members[1], groupId, { totalCoins: 100 });
});

test('a muted member may claim, and a stranger, a newcomer and someone who left may not', async () => {
  const { members, groupId, bagId, claim } = await bagAmong(['Ana', 'Ben', 'Cleo'], 3, 3);
  const [ana, ben, cleo] = members;
  const dev = await people.signUp('Dev');
  expect(await codeOf(claim(dev))).toBe('BAG_NOT_FOR_YOU');
  expect(await codeOf(dev.messenger.wallet.claimsOf(bagId))).toBe('NOT_A_MEMBER');

  await befriend(dev, ana);
  await ana.messenger.groups.add(groupId, [dev.userId]);
  await allSee([dev], groupId, { state: 'active' });
  await cleo.messenger.groups.leave(groupId);
  for (const outsider of [dev, cleo]) expect(await codeOf(claim(outsider))).toBe('BAG_NOT_FOR_YOU');

  await ana.messenger.groups.mute(
    groupId,
    (await ben.messenger.groups.get(groupId)).mySeatId,
    HOUR_MS,
  );

  expect(await claim(ben)).toEqual({ state: 'open', remainingShares: 2, won: 1 });
});

test('after 24 hours, what is unclaimed goes back to the sender, once', async () => {
  const { members, groupId, claim } = await bagAmong(['Ana', 'Ben', 'Cleo'], 60, 3);
  const [ana, ben, cleo] = members;
  await server.skip(23 * HOUR_MS);
  const { won } = await claim(ben);
  expect(await coinsOf(ana)).toBe(40);

  await Promise.all([server.skip(HOUR_MS), server.skip(0)]);
  await holds(ana, 100 - won);
  await shows(cleo, groupId, { state: 'expired', remainingShares: 2 });
  expect(await claim(cleo)).toEqual({ state: 'expired', remainingShares: 2 });
  expect((await ana.messenger.wallet.statement({ account: 'coins' })).entries).toMatchObject([
    { kind: 'bag_refund', coins: 60 - won, groupName: 'Birders' },
    { kind: 'bag', coins: -60 },
    { kind: 'purchase' },
  ]);
});

test('a bag gives nothing from the moment that it expires, before its refund', async () => {
  const { members, claim } = await bagAmong(['Ana', 'Ben'], 6, 2);
  server.moveClock(24 * HOUR_MS);
  expect(await claim(members[1])).toEqual({ state: 'expired', remainingShares: 2 });
});

test('a share that the sender won from their own bag cannot be reversed', async () => {
  const { members, claim } = await bagAmong(['Ana', 'Ben'], 6, 2);
  await claim(members[0]);
  const [{ id }] = (await members[0].messenger.wallet.statement({ account: 'coins' })).entries;
  const reversing = context.transact((tx) => reverseTransfer(context, tx, { id, reason: 'Odd' }));
  expect(await codeOf(reversing)).toBe('NOT_REVERSIBLE');
});

test('dissolving a group refunds its bags, and a reversed claim goes to the sender too', async () => {
  const { members, groupId, claim } = await bagAmong(['Ana', 'Ben'], 60, 2);
  const [ana, ben] = members;
  const { won } = await claim(ben);
  await ana.messenger.groups.dissolve(groupId);
  await holds(ana, 100 - won);

  const [{ id }] = (await ben.messenger.wallet.statement({ account: 'coins' })).entries;
  await context.transact((tx) => reverseTransfer(context, tx, { id, reason: 'Sent by a child' }));
  expect([await coinsOf(ana), await coinsOf(ben)]).toEqual([100, 0]);
});

test('deleting an account leaves the ledger balanced, and others keep what it gave them', async () => {
  const { members, groupId, claim } = await bagAmong(['Ana', 'Ben', 'Cleo'], 3, 3);
  const [ana, ben] = members;
  await ana.messenger.wallet.sendGift(chatWith(ben), { item: ITEMS.cake });
  await claim(ana);
  await ana.messenger.groups.transferOwnership(
    groupId,
    (await ben.messenger.groups.get(groupId)).mySeatId,
  );
  await ana.client.deleteAccount();

  expect(await claim(ben)).toMatchObject({ won: 1 });
  await server.skip(24 * HOUR_MS);
  await shows(ben, groupId, { state: 'expired' });
  await holds(ben, 1, 10);
  expect((await ben.messenger.wallet.statement({ account: 'gifts' })).entries).toMatchObject([
    { giftItemId: 'cake', nickname: null },
  ]);
});

test('a win whose answer was lost shows once the phone is back', async () => {
  const { members, groupId, claim } = await bagAmong(['Ana', 'Ben'], 7, 1);
  const [, ben] = members;
  ben.tap.alter = (frame) => (frame.type === 'reply' ? [] : frame);
  const claiming = codeOf(claim(ben));
  await shows(ben, groupId, { state: 'emptied' });
  ben.goOffline();
  expect(await claiming).toBe('UNREACHABLE');

  ben.tap.reset();
  await ben.restart(() => ben.goOnline());
  await shows(ben, groupId, { state: 'emptied', won: 7 });
});
