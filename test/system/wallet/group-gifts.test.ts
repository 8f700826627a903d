import { DAY_MS, MINUTE_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee, post, seatOf, settled } from '../../support/groups';
import { giveCoins } from '../../support/wallet';
import { codeOf } from '../groups/setup';
import { holds, ITEMS, shows, startWallets } from './setup';

const { server, group, coinsOf } = await startWallets();

/** Ana owns the group, in which Ben has 50 coins to spend on Cleo. */
async function trio() {
  const { members, groupId, chat } = await group('Ana', 'Ben', 'Cleo');
  const [ana, ben, cleo] = members;
  await giveCoins(server, ben, 50);
  const [benSeat, cleoSeat] = [await seatOf(ben, groupId), await seatOf(cleo, groupId)];
  const give = (more = {}) =>
    ben.messenger.wallet.sendGift(chat, { item: ITEMS.tea, seatId: cleoSeat, ...more });
  const sendBag = () => ben.messenger.wallet.sendBag(groupId, { totalCoins: 4, shares: 2 });
  return { ana, ben, cleo, groupId, chat, benSeat, cleoSeat, give, sendBag };
}

test('under protection, gifts, bags, claims and histories name seats and no account', async () => {
  const { ana, ben, cleo, groupId, benSeat, cleoSeat, give, sendBag } = await trio();
  await ana.messenger.groups.changeSettings(groupId, { protection: true });
  await allSee([ben, cleo], groupId, { protection: true });
  for (const { tap } of [ben, cleo]) tap.reset();

  await give({ note: 'Get well' });
  await sendBag();
  const presents = [{ to: cleoSeat, body: 'Get well' }, { type: 'luckybag' }];
  const [gift, bag] = await shows(cleo, groupId, ...presents);
  expect(gift).toMatchObject({ senderId: benSeat, mentionsMe: true });
  await shows(ana, groupId, ...presents);
  expect((await shows(ben, groupId, ...presents))[0].editedAt).toBeUndefined();
  expect(
    await ana.messenger.wallet.celebrations.due(groupId),
    'a bystander gets no effect',
  ).toBeUndefined();

  for (const [one, other] of [
    [ben, cleo],
    [cleo, ben],
    [ben, cleo],
  ]) {
    const { wallet } = one.messenger;
    await wallet.claim(groupId, bag.id);
    await Promise.all([
      wallet.claimsOf(bag.id),
      wallet.statement({ account: 'coins' }),
      wallet.statement({ account: 'gifts' }),
    ]);
    for (const secret of [other.userId, other.publicId, other.deviceId])
      expect(one.tap.heard).not.toContain(secret);
  }
});

test('paying gets nobody around a mute, slow mode, "only admins post" or a removal', async () => {
  const { ana, ben, cleo, groupId, benSeat, give, sendBag } = await trio();
  const { groups } = ana.messenger;
  const bothAre = async (code) =>
    expect([await codeOf(give()), await codeOf(sendBag())]).toEqual([code, code]);

  expect(await codeOf(give({ seatId: benSeat }))).toBe('GIFT_TO_SELF');
  expect(await codeOf(give({ seatId: cleo.userId }))).toBe('NO_SUCH_MEMBER');
  await groups.mute(groupId, benSeat, 10 * MINUTE_MS);
  await bothAre('MUTED');
  await groups.unmute(groupId, benSeat);
  await groups.changeSettings(groupId, { onlyAdminsPost: true });
  await bothAre('ONLY_ADMINS_POST');

  await groups.changeSettings(groupId, { onlyAdminsPost: false, slowModeMs: 5 * MINUTE_MS });
  await allSee([ben], groupId, { onlyAdminsPost: false });
  await give({ note: 'Slowly' });
  await shows(cleo, groupId, { body: 'Slowly' });
  await bothAre('SLOW_MODE');
  await allSee([ben], groupId, { postBlock: { code: 'SLOW_MODE' } });

  await groups.remove(groupId, [benSeat]);
  await bothAre('NOT_A_MEMBER');
  expect(await coinsOf(ben)).toBe(45);
});

test('an admin deletes a note for good, and the gift stays', async () => {
  const { ana, ben, cleo, groupId, chat, give } = await trio();
  await give({ note: 'Rude words' });
  const [{ id }] = await shows(ana, groupId, { body: 'Rude words' });
  ben.goOffline();
  const editing = ben.messenger.messages.edit(chat, id, 'Ruder words');
  await ana.messenger.groups.deletePost(groupId, id);
  ben.goOnline();
  await editing;

  await settled(cleo, groupId, (await post(ana, groupId, 'Behave')).id);
  await shows(cleo, groupId, { giftItemId: 'tea', body: '' });
});

test('a gift in a group waits for a recipient who is away past 7 days', async () => {
  const { ana, cleo, groupId, benSeat, give } = await trio();
  cleo.goOffline();
  await give();
  const [{ sentAt }] = await shows(ana, groupId, {});
  await server.skip(8 * DAY_MS);
  cleo.goOnline();

  expect(await shows(cleo, groupId, { giftItemId: 'tea' })).toMatchObject([
    { sentAt, senderId: benSeat },
  ]);
  await holds(cleo, 0, 5);
});
