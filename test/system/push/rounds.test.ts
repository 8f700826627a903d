import { groups } from '@waxwing/api/db/schema/groups';
import { pushes, pushTokens } from '@waxwing/api/db/schema/push';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { noop, range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { makeGroup, post } from '../../support/groups';
import { createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';

const send = vi.fn();
const parts = { pushGateways: { webPush: { send } } };
const server = await startTestServer({ parts });
const { DATABASE_URL } = server.context.settings;
const second = await startTestServer({ settings: { DATABASE_URL }, parts });
const people = createPeople(server);
const ana = await people.signUp('Ana');
const { context, db } = server;

beforeEach(async () => {
  await db.delete(pushTokens);
  send.mockReset().mockResolvedValue({ status: 'sent' });
});

afterAll(async () => {
  for (const part of [people, second, server]) await part.close();
});

const skip = (ms) => Promise.all([server.skip(ms), second.skip(ms)]);

/** A group of Ana's, read by devices that never connect. */
async function groupWithAbsent(count) {
  const groupId = await makeGroup(ana);
  await db.execute(sql`
    WITH ids AS (SELECT gen_random_uuid() AS id FROM generate_series(1, ${count})),
    u AS (INSERT INTO users (id, address, public_id, created_at) SELECT id, id, id, 0 FROM ids),
    d AS (INSERT INTO devices (id, user_id, identity_key, last_seen_at) SELECT id, id, '', 0 FROM ids),
    s AS (INSERT INTO sessions SELECT id, id, id, id, ${server.clock() + DAY_MS} FROM ids),
    c AS (INSERT INTO cursors SELECT id, ${groupId}, 0 FROM ids)
    INSERT INTO push_tokens
    SELECT id, id, jsonb_build_object('channel', 'webPush', 'address', id), '{}' FROM ids`);
  return groupId;
}

const allReported = () => expect.poll(() => db.$count(pushes, eq(pushes.seq, 0))).toBe(0);

async function postAndPush(groupId, times) {
  await post(ana, groupId, 'Hello');
  await skip(5 * SECOND_MS);
  await expect.poll(() => send.mock.calls).toHaveLength(times);
}

test('a large group lets a phone that did come rest for ten minutes', async () => {
  const groupId = await groupWithAbsent(1);
  const roster = sql`jsonb_set(roster, '{size}', '10000')`;
  await db.update(groups).set({ roster }).where(eq(groups.id, groupId));
  await postAndPush(groupId, 1);
  await allReported();
  await db.execute(sql`UPDATE cursors SET seq = head FROM streams WHERE id = stream_id`);

  await postAndPush(groupId, 1);
  await skip(8 * MINUTE_MS);
  expect(send).toHaveBeenCalledTimes(1);
  await skip(2 * MINUTE_MS);
  await expect.poll(() => send.mock.calls).toHaveLength(2);
});

test('a postponed push goes again after its wait, and no sooner', async () => {
  send.mockResolvedValueOnce({ status: 'postponed', reason: 'Shutdown', waitMs: 15 * MINUTE_MS });
  await postAndPush(await groupWithAbsent(1), 1);
  const restsUntil = async () => (await db.select().from(pushes))[0].restsUntil;
  await expect.poll(restsUntil).toBeGreaterThan(server.clock() + 14 * MINUTE_MS);
  await skip(14 * MINUTE_MS);
  expect(send).toHaveBeenCalledTimes(1);
  await skip(MINUTE_MS);
  await expect.poll(() => send.mock.calls).toHaveLength(2);
});

test('a refused push is not repeated, and a token that is gone is dropped', async () => {
  send.mockResolvedValueOnce({ status: 'refused', reason: 'BadDeviceToken' });
  send.mockResolvedValueOnce({ status: 'gone' });
  await postAndPush(await groupWithAbsent(2), 2);
  await allReported();
  await skip(20 * MINUTE_MS);
  expect(send).toHaveBeenCalledTimes(2);
  expect(await db.$count(pushTokens)).toBe(1);
});

test('an unreachable service is tried again, and its endpoint stays out of the log', async () => {
  send.mockRejectedValueOnce(
    Object.assign(new Error('at secret-endpoint'), { code: 'ECONNRESET' }),
  );
  await postAndPush(await groupWithAbsent(1), 1);
  await expect.poll(() => skip(2 * MINUTE_MS).then(() => send.mock.calls)).toHaveLength(2);
  expect(server.log() + second.log()).toContain('ECONNRESET');
  expect(server.log() + second.log()).not.toContain('secret-endpoint');
});

test('a push that never ends holds up no post and no other push, and is taken over', async () => {
  send.mockReturnValueOnce(new Promise(noop));
  await postAndPush(await groupWithAbsent(1), 1);
  await postAndPush(await groupWithAbsent(1), 2);
  await skip(MINUTE_MS);
  await expect.poll(() => send.mock.calls[2]).toEqual(send.mock.calls[0]);
});

test("pushing needs none of the relay's locks", async () => {
  const groupId = await groupWithAbsent(1);
  await post(ana, groupId, 'Hello');
  await context.transact(async (tx) => {
    await context.relay.lock(tx, [groupId]);
    await expect.poll(() => send.mock.calls).toHaveLength(1);
  });
});

test('two processes wake each of 10,000 absent readers of a busy group once', async () => {
  const groupId = await groupWithAbsent(10_000);
  for (const burst of range(3)) {
    await Promise.all(range(10).map((index) => post(ana, groupId, `Post ${burst}.${index}`)));
    await skip(5 * SECOND_MS);
  }
  await allReported();
  await skip(20 * MINUTE_MS);
  const woken = send.mock.calls.map(([{ address }]) => address);
  expect([woken.length, new Set(woken).size]).toEqual([10_000, 10_000]);
});
