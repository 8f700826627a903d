import { tierAt } from '@waxwing/shared/billing/tiers';
import { DAY_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee, makeGroup, post, seatOf, settled } from '../../support/groups';
import { befriend } from '../../support/people';
import { startBillingTests } from './setup';

const { server, people, buyer } = await startBillingTests();

test('a group learns a badge from named posts only, keeps it fresh, and loses it at expiry', async () => {
  const [ana, ben] = [await buyer('Ana'), await people.signUp('Ben')];
  await befriend(ana, ben);
  const groupId = await makeGroup(ben, [ana]);
  await ben.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await allSee([ana], groupId, { anonymousAllowed: true });
  const seatId = await seatOf(ana, groupId);
  const profile = async () => (await ben.messenger.groups.profiles(groupId, [seatId]))[seatId];
  const tierSeen = async () => tierAt(await profile(), server.clock());
  const benReads = async (options) =>
    settled(ben, groupId, (await post(ana, groupId, 'Hi', options)).id);

  await ana.messenger.shop.buy('vip_1m');
  expect((await benReads({ anonymous: true })).senderId).toBeUndefined();
  expect(await tierSeen()).toBe('none');

  await benReads();
  expect(await tierSeen()).toBe('vip');
  expect((await profile()).tierExpiresAt % DAY_MS, 'an end that all members share').toBe(0);

  await server.skip(3 * DAY_MS);
  await ben.restart();
  await expect.poll(tierSeen).toBe('vip');
  await server.skip(30 * DAY_MS);
  expect(await tierSeen()).toBe('none');
  expect((await ben.messenger.groups.members.get(groupId, seatId)).tier).toBeUndefined();
});
