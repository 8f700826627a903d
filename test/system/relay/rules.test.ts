import { contacts, devices } from '@waxwing/api/db/schema/accounts';
import { cursors, envelopes, streams } from '@waxwing/api/db/schema/relay';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { envelopeTo } from '../../support/raw-socket';
import { startRelay } from './setup';

const { server, connect, pair } = await startRelay();
const { db } = server;
const { relay, transact } = server.context;

const queued = ({ deviceId }) => db.$count(envelopes, eq(envelopes.streamId, deviceId));

test.each([
  ['its own stream holds', 1],
  ['its sender has been sent', 0],
])('an envelope is later than all that %s, though another clock ran ahead', async (_, whose) => {
  const both = await pair();
  const [ana, ben] = both;
  const lastSentAt = server.clock() + DAY_MS;
  await db.update(streams).set({ lastSentAt }).where(eq(streams.id, both[whose].deviceId));

  const answers = await (await connect(ana)).ask(envelopeTo(ben.deviceId));
  expect(answers).toMatchObject([{ sentAt: lastSentAt + 1 }]);
});

test('an envelope that leaves a device out is refused, unless it says that it means to', async () => {
  const [ana, ben] = await pair();
  const tablet = { id: randomUUID(), userId: ben.userId, identityKey: '', lastSeenAt: 0 };
  await db.insert(devices).values(tablet);
  await transact((tx) => relay.openDevice(tx, tablet.id));

  const answers = await (
    await connect(ana)
  ).ask(
    envelopeTo(ben.deviceId),
    envelopeTo(ben.deviceId, '', { partial: true }),
    envelopeTo(ben.deviceId, '', { copies: [{ to: tablet.id, ciphertext: '', nonce: '' }] }),
  );
  expect(answers).toMatchObject([{ code: 'STALE_DEVICES' }, { type: 'ack' }, { type: 'ack' }]);
});

test('a revoked device sends nothing, even while its socket is still open', async () => {
  const [ana, ben] = await pair();
  const socket = await connect(ana);
  await db.delete(devices).where(eq(devices.id, ana.deviceId));

  expect(await socket.ask(envelopeTo(ben.deviceId))).toMatchObject([{ code: 'UNAUTHORIZED' }]);
});

test('a wipe leaves keys in the queue, and a blocked sender’s leaves everything', async () => {
  const [ana, ben] = await pair();
  const socket = await connect(ana);
  const wipe = () => socket.ask(envelopeTo(ben.deviceId, '', { kind: 'wipe' }));

  await socket.ask(envelopeTo(ben.deviceId, 'key', { lasting: true }));
  await wipe();
  expect(await queued(ben)).toBe(2);

  await socket.ask(envelopeTo(ben.deviceId, 'a threat'));
  await db.update(contacts).set({ state: 'blocked' }).where(eq(contacts.ownerId, ben.userId));
  await wipe();
  expect(await queued(ben)).toBe(3);
});

test('a device’s ack that could not be stored is stored later', async () => {
  const [ana, ben] = await pair();
  await (await connect(ana)).ask(envelopeTo(ben.deviceId));
  const reader = await connect(ben);
  await reader.collect('envelope');
  const killWaiter = sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  await transact(async (tx) => {
    await tx.select().from(cursors).where(eq(cursors.deviceId, ben.deviceId)).for('update');
    reader.send({ type: 'ack', stream: ben.deviceId, seq: 1 });
    await expect.poll(async () => (await db.execute(killWaiter)).rowCount).toBe(1);
  });
  await expect.poll(() => queued(ben)).toBe(0);
});

test('the resend of what was discarded is a new envelope', async () => {
  const [ana, ben] = await pair();
  const socket = await connect(ana);
  const envelope = envelopeTo(ben.deviceId);
  await socket.ask(envelope);
  // Only the row is old. Its ack would be remembered for another week.
  const sentAt = server.clock() - ENVELOPE_LIFETIME_MS;
  await db.update(envelopes).set({ sentAt }).where(eq(envelopes.id, envelope.id));
  await server.skip(0);
  expect(await socket.collect('event')).toMatchObject([{ data: { ids: [envelope.id] } }]);

  await socket.ask(envelope);
  expect(await db.$count(envelopes, eq(envelopes.id, envelope.id))).toBe(1);
});
