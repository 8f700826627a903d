import { schedule } from '@waxwing/api/jobs';
import { seedAccounts, seedContacts } from '@waxwing/dev/accounts/seed';
import { findUser } from '@waxwing/shared/contacts/endpoints';
import { MINUTE_MS } from '@waxwing/shared/time';
import { sendBag } from '@waxwing/shared/wallet/endpoints';
import { sql } from 'drizzle-orm';
import { range, sum } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { makeGroup, post, seatOf, settled, textsIn } from '../../support/groups';
import { befriend, createPeople } from '../../support/people';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { giveCoins } from '../../support/wallet';
import { chatWith, image, receives } from '../../system/media/setup';
import { expectBalancedBooks } from '../../system/wallet/books';
import { startCluster } from './cluster';

const { own, inbox, settings, servers, context, withoutRedis } = await startCluster(3);
const peopleAt = servers.map(({ url }) => own(createPeople({ url, inbox })));
const everyone = await Promise.all(
  ['Ana', 'Ben', 'Cleo'].map((nickname, index) => peopleAt[index].signUp(nickname)),
);
const [ana, ben, cleo] = everyone;
await Promise.all([befriend(ben, ana), befriend(cleo, ana)]);
const groupId = await makeGroup(ana, [ben, cleo]);

const say = async (from, to, text) =>
  settled(from, to.userId, await from.messenger.messages.sendText(chatWith(to), text));

function processesHearingOf(stream) {
  const command = ['-u', settings.REDIS_URL, 'pubsub', 'numsub', stream];
  return Number(execFileSync('redis-cli', command).toString().split('\n')[1]);
}

describe('with each person on another process', () => {
  test('messages, receipts and attachments arrive', async () => {
    const photo = image(600_000);
    const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
    expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
    await expect.poll(() => settled(ana, ben.userId, id)).toMatchObject({ status: 'delivered' });
  });

  test('posts that are sent at once take one order for all', async () => {
    const postFive = (person) => range(5).map((n) => post(person, groupId, person.nickname + n));
    await Promise.all(everyone.flatMap(postFive));
    await expect.poll(() => textsIn(ana, groupId)).toHaveLength(15);
    for (const person of [ben, cleo]) {
      await expect.poll(() => textsIn(person, groupId)).toEqual(await textsIn(ana, groupId));
    }
  });

  test('three who claim two shares at once get the whole bag, and no more', async () => {
    await giveCoins({ context }, ana, 10);
    const order = { orderId: randomUUID(), groupId, totalCoins: 10, shares: 2 };
    const { id } = await ana.api.call(sendBag, order);
    const claims = everyone.map(({ messenger }) => messenger.wallet.claim(groupId, id));
    const shares = (await Promise.all(claims)).flatMap(({ won }) => won ?? []);
    expect([shares.length, sum(shares)]).toEqual([2, 10]);
    await expectBalancedBooks(context);
  });

  test('a mute holds at once', async () => {
    await ana.messenger.groups.mute(groupId, await seatOf(cleo, groupId), 10 * MINUTE_MS);
    expect(await post(cleo, groupId, 'forced')).toMatchObject({ failure: 'MUTED' });
  });

  test('a block holds at once', async () => {
    await ana.messenger.contacts.block(cleo.userId);
    await say(cleo, ana, 'dropped');
    await ana.messenger.contacts.unblock(cleo.userId);
    await say(cleo, ana, 'let through');
    await expect.poll(() => textsIn(ana, cleo.userId)).toEqual(['let through']);
  });

  test('a device is linked, and then revoked', async () => {
    const tablet = await peopleAt[2].link(ana);
    await say(ben, ana, 'to both');
    await expect.poll(() => textsIn(tablet, ben.userId)).toEqual(['to both']);
    await ana.messenger.ownDevices.revoke(tablet.deviceId);
    await expect.poll(() => tablet.state.status).toBe('signedOut');
  });
});

test('a process hears only of the devices and groups that it holds', async () => {
  const hearing = () => [groupId, ana.deviceId, cleo.deviceId].map(processesHearingOf);
  await expect.poll(hearing).toEqual([3, 1, 1]);
  cleo.goOffline();
  await expect.poll(hearing).toEqual([2, 1, 0]);
});

test('a newer socket closes the one that another process holds', async () => {
  const [{ token, deviceId }] = await seedAccounts(context, 1);
  const older = await openRawSocket(servers[0], token);
  await expect.poll(() => processesHearingOf(deviceId)).toBe(1);
  await openRawSocket(servers[1], token);
  expect(await older.collect('error')).toMatchObject([{ code: 'REPLACED' }]);
});

test('a rate counts the requests to all processes together', async () => {
  const [{ token }] = await seedAccounts(context, 1);
  const request = { method: findUser.method, headers: { authorization: `Bearer ${token}` } };
  const statuses = [];
  for (const turn of range(findUser.rate.count + 1)) {
    statuses.push((await fetch(servers[turn % 3].url + findUser.path, request)).status);
  }
  expect(statuses.indexOf(429)).toBe(findUser.rate.count);
});

test('of all who schedule a job, one runs it in each period', async () => {
  let [now, polls, runs] = [0, 0, 0];
  const clock = () => ++polls && now;
  const job = { name: 'count', everyMs: 20, run: () => Promise.resolve(++runs) };
  const stops = range(3).map(() => schedule({ ...context, clock }, job));
  for (const period of [1, 2, 3]) {
    [now, polls] = [period * job.everyMs, 0];
    await expect.poll(() => polls > 30 && runs).toBe(period);
  }
  await Promise.all(stops.map((stop) => stop()));
  expect(runs).toBe(3);
});

test('processes that start together on an empty database run each migration once', async () => {
  const { rows } = await context.db.execute(sql`SELECT name FROM migrations ORDER BY id`);
  const files = await readdir(new URL('../../../infra/migrations', import.meta.url));
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(files.sort());
});

test('messages still cross while Redis is away, and the processes find it again', async () => {
  const [sender, reader] = await seedAccounts(context, 2);
  await seedContacts(context, [[sender, reader]]);

  await withoutRedis(async () => {
    const reading = await openRawSocket(servers[1], reader.token);
    await (await openRawSocket(servers[0], sender.token)).ask(envelopeTo(reader.deviceId));
    expect(await reading.collect('envelope')).toMatchObject([{ from: sender.userId }]);
  });

  await expect.poll(() => [reader.deviceId, groupId].map(processesHearingOf)).toEqual([1, 2]);
});
