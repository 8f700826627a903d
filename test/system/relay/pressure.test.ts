import { sessions } from '@waxwing/api/db/schema/accounts';
import { envelopes } from '@waxwing/api/db/schema/relay';
import {
  ENVELOPE_LIFETIME_MS,
  MAX_CIPHERTEXT_BYTES,
  MAX_LASTING_BYTES,
  POST_BYTES_RATE,
  POST_OVERHEAD_BYTES,
  QUEUE_ROOM,
} from '@waxwing/shared/relay/limits';
import { MINUTE_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { startTestServer } from '../../support/server';
import { startRelay } from './setup';

const { server, connect, pair } = await startRelay();
const { limiter, relay, transact, settings } = server.context;

/** Together 30 MB: within a socket's allowance, and more than the system's buffers hold. */
const heavyEnvelopesTo = ({ deviceId }) =>
  range(60).map(() => envelopeTo(deviceId, 'x'.repeat(MAX_CIPHERTEXT_BYTES)));

const queue = (sender, reader, rows, bytesEach) =>
  server.db.execute(sql`
    WITH moved AS (UPDATE streams SET head = ${rows} WHERE id = ${reader.deviceId} RETURNING *)
    INSERT INTO envelopes (stream_id, seq, kind, sent_at, lasting, sender_id, recipient_id, frame)
    SELECT id, seq, 'msg', ${server.clock()}, false, ${sender.userId}, ${reader.userId},
      repeat('0', ${bytesEach})
    FROM moved, generate_series(1, head) seq`);

test.each([
  ['rows', QUEUE_ROOM.rows - 1, 1],
  ['bytes', 128, QUEUE_ROOM.bytes / 128 - 1],
])('a chat queues only so many %s for a device, and a wipe still passes', async (_, ...size) => {
  const [ana, ben] = await pair();
  await queue(ana, ben, ...size);
  const socket = await connect(ana);
  const letter = (more?) => envelopeTo(ben.deviceId, 'x'.repeat(200), more);

  expect(await socket.ask(letter(), letter(), letter({ kind: 'wipe' }))).toMatchObject([
    { type: 'ack' },
    { code: 'QUEUE_FULL' },
    { type: 'ack' },
  ]);
  expect(await socket.ask(letter())).toMatchObject([{ type: 'ack' }]);
});

test('a queue fills one commit at a time, and has room again once some of it expires', async () => {
  const [ana, ben] = await pair();
  await queue(ana, ben, QUEUE_ROOM.rows - 200, 1);
  await server.skip(10 * MINUTE_MS);
  const socket = await connect(ana);
  const send = (count) => socket.ask(...range(count).map(() => envelopeTo(ben.deviceId)));
  for (const count of [1, 198, 1])
    expect((await send(count)).at(-1)).toMatchObject({ type: 'ack' });
  expect(await send(1)).toMatchObject([{ code: 'QUEUE_FULL' }]);

  await server.skip(ENVELOPE_LIFETIME_MS - 5 * MINUTE_MS);
  expect(await send(1)).toMatchObject([{ type: 'ack' }]);
});

test('an account posts only so many bytes an hour', async () => {
  const [ana, ben] = await pair();
  const post = envelopeTo(randomUUID(), 'abc', { post: { keyId: btoa('k'.repeat(32)) } });
  const left = post.ciphertext.length + POST_OVERHEAD_BYTES;
  await limiter.spend('post-bytes', ana.userId, POST_BYTES_RATE, POST_BYTES_RATE.count - left);
  const socket = await connect(ana);

  expect(await socket.ask(post)).toMatchObject([{ code: 'NOT_A_MEMBER' }]);
  expect(await socket.ask(post)).toMatchObject([{ code: 'RATE_LIMITED' }]);
  expect(await socket.ask(envelopeTo(ben.deviceId))).toMatchObject([{ type: 'ack' }]);
});

test('what never expires must be small', async () => {
  const [ana, ben] = await pair();
  const sized = (over, more) =>
    envelopeTo(ben.deviceId, 'x'.repeat(MAX_LASTING_BYTES + over), more);
  const answers = await (
    await connect(ana)
  ).ask(sized(0, { lasting: true }), sized(1, { lasting: true }), sized(1, { kind: 'wipe' }));
  expect(answers).toMatchObject([{ type: 'ack' }, { code: 'TOO_LARGE' }, { code: 'TOO_LARGE' }]);
});

test('a flood waits at its sender while the database is slow, and none of it is lost', async () => {
  const [ana, ben] = await pair();
  const [flooder, bystander] = [await connect(ana), await connect((await pair())[0])];
  const flood = heavyEnvelopesTo(ben);

  await transact(async (tx) => {
    await relay.lock(tx, [ben.deviceId]);
    flood.forEach(flooder.send);
    flooder.send({ type: 'ping' });
    for (const turn of range(1, 200)) {
      bystander.send({ type: 'ping' });
      await bystander.collect('pong', turn);
    }
    expect(flooder.all('pong')).toEqual([]);
  });

  const acks = await flooder.collect('ack', flood.length);
  expect(acks.map(({ id }) => id)).toEqual(flood.map(({ id }) => id));
});

test('what a reader does not read waits in the database, and not in memory', async () => {
  const [ana, ben] = await pair();
  const [sender, reader] = [await connect(ana), await connect(ben)];
  const sent = heavyEnvelopesTo(ben);
  reader.socket.pause();
  for (const envelope of sent) await sender.ask(envelope);

  // Whatever still arrives after this had been buffered.
  await server.db.delete(envelopes).where(eq(envelopes.streamId, ben.deviceId));
  reader.socket.resume();

  expect(await reader.collect('gap')).toMatchObject([{ seq: sent.length }]);
  expect(reader.all('envelope').length).toBeLessThan(sent.length / 2);
});

async function connectWithHeartbeatInHand(account) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const other = await startTestServer({ settings: { DATABASE_URL: settings.DATABASE_URL } });
  onTestFinished(() => other.close().finally(() => vi.useRealTimers()));
  return openRawSocket(other, account.token);
}

test('a socket that answers no ping is closed', async () => {
  const socket = await connectWithHeartbeatInHand((await pair())[0]);
  vi.advanceTimersByTime(2 * MINUTE_MS);
  expect(await socket.closed).toBe(1006);
});

test('a socket whose session has ended is closed, even if word of it was lost', async () => {
  const [ana] = await pair();
  const socket = await connectWithHeartbeatInHand(ana);

  await server.db.delete(sessions).where(eq(sessions.userId, ana.userId));
  vi.advanceTimersByTime(MINUTE_MS);

  await socket.closed;
  expect(socket.all('error')).toMatchObject([{ code: 'UNAUTHORIZED' }]);
});

test('a connection that dies as its transaction begins gives its place in the pool back', async () => {
  const pool = server.db.$client;
  const cutOff = (client) => client.connection.stream.destroy();
  pool.on('acquire', cutOff);
  for (let lost = 0; lost < settings.DATABASE_POOL_SIZE; lost++) {
    await expect(transact((tx) => tx.execute(sql`SELECT`))).rejects.toThrow();
  }
  pool.off('acquire', cutOff);
  expect(await transact((tx) => tx.execute(sql`SELECT`))).toMatchObject({ rowCount: 1 });
});
