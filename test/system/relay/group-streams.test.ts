import { envelopes } from '@waxwing/api/db/schema/relay';
import { defineEvent, defineNotice } from '@waxwing/shared/contracts';
import { DAY_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startRelay } from './setup';

const { server, connect, pair } = await startRelay();
const { relay, transact } = server.context;

const said = defineEvent('said', z.string());
const words = (frames) => frames.map(({ data }) => data);

async function streamFor(readers) {
  const id = crypto.randomUUID();
  await transact((tx) => relay.openGroup(tx, id));
  const follow = (reader) => transact((tx) => relay.follow(tx, id, [reader.deviceId]));
  for (const reader of readers) await follow(reader);
  const say = (word, options) => transact((tx) => relay.append(tx, [id], said, word, options));
  return { id, follow, say, rows: eq(envelopes.streamId, id) };
}

test('a row is stored once, and trimmed when the last reader has passed it', async () => {
  const [ana, ben] = await pair();
  const stream = await streamFor([ana, ben]);
  await stream.say('hello');
  const rowsAfterTrim = () => server.skip(0).then(() => server.db.$count(envelopes, stream.rows));

  for (const reader of [ana, ben]) {
    expect(await rowsAfterTrim()).toBe(1);
    const socket = await connect(reader);
    expect(words(await socket.collect('event'))).toEqual(['hello']);
    socket.send({ type: 'ack', stream: stream.id, seq: 1 });
  }
  await expect.poll(rowsAfterTrim).toBe(0);
});

test('a device reads from when it follows until its last row, connected or not', async () => {
  const [online, offline] = await pair();
  const stream = await streamFor([]);
  const live = await connect(online);
  await stream.say('before');
  await Promise.all([online, offline].map(stream.follow));
  await stream.say('during');
  await stream.say('last', { lastFor: [online.deviceId, offline.deviceId] });
  await stream.say('after');
  await live.collect('event', 2);
  await stream.follow(online);
  await stream.say('again');

  expect(words(await live.collect('event', 3))).toEqual(['during', 'last', 'again']);
  expect(words(await (await connect(offline)).collect('event', 2))).toEqual(['during', 'last']);
});

test('a device that follows again while away gets each span that it followed, and no more', async () => {
  const [reader] = await pair();
  const stream = await streamFor([reader]);
  const lastFor = [reader.deviceId];
  await stream.say('first');
  await stream.say('out', { lastFor });
  await stream.say('unseen');
  await stream.follow(reader);
  await stream.say('out again', { lastFor });
  await stream.follow(reader);
  await stream.say('out for good', { lastFor });
  await stream.say('unseen');

  const socket = await connect(reader);
  const heard = await socket.collect('event', 4);
  expect(words(heard)).toEqual(['first', 'out', 'out again', 'out for good']);
  expect(socket.all('ready')).toMatchObject([{ backlog: [{ stream: stream.id, seq: 5 }] }]);
});

test('a notice does not reach a device that has had its last row', async () => {
  const [leaver, stayer] = await pair();
  const stream = await streamFor([leaver, stayer]);
  const [left, stayed] = [await connect(leaver), await connect(stayer)];
  await stream.say('out', { lastFor: [leaver.deviceId] });
  await left.collect('event');

  relay.notify([stream.id], defineNotice('typing', z.null()), null);
  await stayed.collect('notice');
  left.send({ type: 'ping' });
  await left.collect('pong');
  expect(left.all('notice')).toEqual([]);
});

test('after seven days a gap stands for what expired, and a lasting row still waits', async () => {
  const [reader] = await pair();
  const stream = await streamFor([reader]);
  await stream.say('old');
  await stream.say('lasting', { lasting: true });
  await server.db
    .update(envelopes)
    .set({ sentAt: sql`sent_at - ${7 * DAY_MS + 1000}` })
    .where(stream.rows);
  await stream.say('fresh');
  await server.skip(0);

  const socket = await connect(reader);
  expect(words(await socket.collect('event', 2))).toEqual(['lasting', 'fresh']);
  expect(socket.all('gap')).toMatchObject([{ stream: stream.id, seq: 1, expired: true }]);
});
