import { pushTokens } from '@waxwing/api/db/schema/push';
import { envelopes } from '@waxwing/api/db/schema/relay';
import { suspensions } from '@waxwing/api/db/schema/support';
import { groupChat } from '@waxwing/client/groups/shelves';
import { registerPush } from '@waxwing/shared/push/endpoints';
import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { makeGroup, post } from '../../support/groups';
import { chatWith, isAsleep, say, startPushTests } from './setup';

const { server, signUp, link, pair, lock, acked, sweep } = await startPushTests();

const alertsTo = ({ phone }) => phone.pushes.filter(({ type }) => type === 'alert');

const registrationOf = async ({ deviceId }) =>
  (await server.db.select().from(pushTokens).where(eq(pushTokens.deviceId, deviceId)))[0];

const knowsMuted = (device, chatId) =>
  expect.poll(async () => (await registrationOf(device)).mutedUntil).toHaveProperty(chatId);

test('a push that says nothing wakes the app, which fetches, notifies and sleeps again', async () => {
  const [ana, ben] = await pair();
  await lock(ben);
  const id = await say(ana, ben, 'Are you up?');
  await ben.phone.shows(['Ana', 'Are you up?']);
  expect(ben.phone.pushes).toEqual([{ type: 'alert' }]);
  await expect
    .poll(() => ana.messenger.messages.get(ben.userId, id))
    .toMatchObject({ status: 'delivered' });
  await expect.poll(() => isAsleep(ben)).toBe(true);

  ben.phone.system.setLocked(false);
  await ben.connected();
});

test('nobody is woken for what they acked, for a receipt, or for their own message', async () => {
  const [ana, ben] = await pair();
  const tablet = await link(ana);
  const groupId = await makeGroup(ana, [ben]);
  await lock(tablet);
  await say(ana, ben, 'Hello');
  await post(ana, groupId, 'Hello all');
  await lock(ana);
  await acked(ben);
  ben.phone.pushes.length = 0;
  await ben.messenger.conversations.markRead(chatWith(ana));
  await expect
    .poll(() => server.db.$count(envelopes, eq(envelopes.streamId, ana.deviceId)))
    .toBeGreaterThan(0);
  await sweep();
  expect([ana.phone.pushes, ben.phone.pushes, alertsTo(tablet)]).toEqual([[], [], []]);
});

test('every direct message alerts a phone that stays away, but a group does so once', async () => {
  const [ana, ben] = await pair();
  const groupId = await makeGroup(ana, [ben]);
  await lock(ben);
  ben.phone.isWakeable = false;
  for (const text of ['One', 'Two', 'Three']) {
    await post(ana, groupId, text);
    await sweep();
  }
  await expect.poll(() => alertsTo(ben)).toHaveLength(1);
  for (const count of [2, 3]) {
    await say(ana, ben, 'Hello?');
    await sweep();
    await expect.poll(() => alertsTo(ben)).toHaveLength(count);
  }

  ben.phone.system.setLocked(false);
  await lock(ben);
  await post(ana, groupId, 'Four');
  await sweep();
  await expect.poll(() => alertsTo(ben)).toHaveLength(1);
});

test('a muted chat wakes nobody, not even once the mute has run out', async () => {
  const [ana, ben] = await pair();
  const groupId = await makeGroup(ana, [ben]);
  for (const chat of [chatWith(ana), groupChat(groupId)]) {
    await ben.messenger.conversations.mute(chat, server.clock() + 2 * MINUTE_MS);
    await knowsMuted(ben, chat.id);
  }
  await lock(ben);
  await say(ana, ben, 'Muted');
  await post(ana, groupId, 'Muted too');
  await sweep();
  await server.skip(2 * MINUTE_MS);
  expect(ben.phone.pushes).toEqual([]);

  await say(ana, ben, 'Heard');
  await sweep();
  await expect.poll(() => alertsTo(ben)).toHaveLength(1);
});

test('a suspended account is not woken, since it could fetch nothing', async () => {
  const [ana, ben] = await pair();
  await lock(ben);
  await server.db.insert(suspensions).values({ userId: ben.userId, since: server.clock() });
  await say(ana, ben, 'Still there?');
  await sweep();
  expect(ben.phone.pushes).toEqual([]);
});

test('a mute made on my tablet reaches my sleeping phone', async () => {
  const [ana, ben] = await pair();
  const tablet = await link(ben);
  await lock(ben);
  await tablet.messenger.conversations.mute(chatWith(ana), server.clock() + HOUR_MS);
  await knowsMuted(ben, ana.userId);
  expect(alertsTo(ben)).toEqual([]);
});

test('a phone is told whether it can be woken', async () => {
  const ana = await signUp('Ana');
  const reach = () => ana.messenger.pushReach.getState().reachable;
  ana.phone.push.switches.setState({ hasChannel: false });
  await expect.poll(reach).toBe(false);
  expect(await registrationOf(ana)).toBeUndefined();
  ana.phone.push.switches.setState({ hasChannel: true });
  await expect.poll(reach).toBe(true);

  const notSetUp = { channel: 'apns', address: 'ab'.repeat(32), sandbox: false };
  expect(await ana.api.call(registerPush, { token: notSetUp, mutes: [] })).toEqual({
    reachable: false,
  });
});

test("a phone's address serves its latest account only, and goes when that signs out", async () => {
  const [ana, ben] = await pair();
  const { token } = await registrationOf(ana);
  await ben.api.call(registerPush, { token, mutes: [] });
  expect(await registrationOf(ana)).toBeUndefined();
  const { deviceId } = await registrationOf(ben);
  await ben.client.signOut();
  expect(await registrationOf({ deviceId })).toBeUndefined();
});

test('a malformed token is refused, and the good one stays', async () => {
  const ana = await signUp('Ana');
  const { token } = await registrationOf(ana);
  const flaws = [
    { address: 'http://push.waxwing.test/plain' },
    { address: `https://push.waxwing.test/${'x'.repeat(1000)}` },
    { publicKey: 'short' },
    { channel: 'apns', address: '../device', sandbox: false },
  ];
  for (const flaw of flaws) {
    const registering = ana.api.call(registerPush, { token: { ...token, ...flaw }, mutes: [] });
    await expect(registering).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  }
  expect(await registrationOf(ana)).toMatchObject({ token });
});
