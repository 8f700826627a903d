import { contacts } from '@waxwing/api/db/schema/accounts';
import { envelopes } from '@waxwing/api/db/schema/relay';
import { READ_WINDOW_ROWS } from '@waxwing/shared/relay/limits';
import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { seedAccounts, seedContacts } from '@waxwing/dev/accounts/seed';
import { startTestServer } from '../../support/server';
import { startRelay } from './setup';

const { server, connect, pair } = await startRelay();

const texts = (frames) => frames.map(({ ciphertext }) => atob(ciphertext));
const queued = ({ deviceId }) => server.db.$count(envelopes, eq(envelopes.streamId, deviceId));

async function startSecondServer() {
  const second = await startTestServer({
    settings: { DATABASE_URL: server.context.settings.DATABASE_URL },
  });
  onTestFinished(() => second.close());
  return second;
}

test('an envelope waits until its device acks it, and names its true sender', async () => {
  const [ana, ben] = await pair();
  const [ack] = await (await connect(ana)).ask(envelopeTo(ben.deviceId, 'one'));

  await (await connect(ben)).collect('envelope');
  const reader = await connect(ben);
  const [again] = await reader.collect('envelope');
  expect(again).toMatchObject({ id: ack.id, sentAt: ack.sentAt, from: ana.userId, seq: 1 });

  reader.send({ type: 'ack', stream: again.stream, seq: again.seq });
  await expect.poll(() => queued(ben)).toBe(0);
});

test('a resend gets the first ack and is not delivered twice', async () => {
  const [ana, ben] = await pair();
  const envelope = envelopeTo(ben.deviceId, 'once');
  const [first] = await (await connect(ana)).ask(envelope, envelope);
  const [later] = await (await connect(ana)).ask(envelope);

  expect(later).toEqual(first);
  expect(await queued(ben)).toBe(1);
});

test('a refusal holds back what follows it, and nothing else in its batch', async () => {
  const [ana, ben] = await pair();
  const stale = envelopeTo(ben.deviceId, 'first', {
    copies: [{ to: crypto.randomUUID(), ciphertext: '', nonce: '' }],
  });
  const follower = envelopeTo(ben.deviceId, 'second', { after: stale.id });

  const answers = await (
    await connect(ana)
  ).ask(stale, follower, envelopeTo(ben.deviceId, 'apart'));

  expect(answers.map(({ code, type }) => code ?? type)).toEqual([
    'STALE_DEVICES',
    'OUT_OF_ORDER',
    'ack',
  ]);
});

test('a stranger is refused, and a blocked sender is acked and dropped', async () => {
  const [[ana, ben], [stranger]] = [await pair(), await pair()];
  await server.db
    .update(contacts)
    .set({ state: 'blocked' })
    .where(eq(contacts.ownerId, ben.userId));

  expect(await (await connect(stranger)).ask(envelopeTo(ben.deviceId))).toMatchObject([
    { code: 'NOT_A_CONTACT' },
  ]);
  expect(await (await connect(ana)).ask(envelopeTo(ben.deviceId))).toMatchObject([{ type: 'ack' }]);
  expect(await queued(ben)).toBe(0);
});

test('an envelope that waited for a stream is judged by what changed meanwhile', async () => {
  const [ana, ben] = await pair();
  const sender = await connect(ana);
  const { relay, transact } = server.context;
  const waiters = sql`SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  await transact(async (tx) => {
    await relay.lock(tx, [ben.deviceId]);
    sender.send(envelopeTo(ben.deviceId));
    await expect.poll(async () => (await server.db.execute(waiters)).rowCount).toBe(1);
    await tx.update(contacts).set({ state: 'blocked' }).where(eq(contacts.ownerId, ben.userId));
  });

  await sender.collect('ack');
  expect(await queued(ben)).toBe(0);
});

test('an envelope whose write fails is neither acked nor delivered', async () => {
  const [ana, ben] = await pair();
  const [sender, reader] = [await connect(ana), await connect(ben)];
  const [lost, next] = [envelopeTo(ben.deviceId, 'lost'), envelopeTo(ben.deviceId, 'next')];
  await server.db.execute(sql.raw(`ALTER TABLE acks ADD CHECK (id <> '${lost.id}')`));

  expect(await sender.ask(lost)).toMatchObject([{ code: 'INTERNAL' }]);
  expect(await sender.ask(next)).toMatchObject([{ type: 'ack' }]);
  expect(await reader.collect('envelope')).toMatchObject([{ id: next.id, seq: 1 }]);
});

test('a wipe takes the queued messages of both sides with it, and says nothing of expiry', async () => {
  const [ana, ben] = await pair();
  await (await connect(ben)).ask(envelopeTo(ana.deviceId, 'to Ana'));
  const sender = await connect(ana);
  await sender.ask(envelopeTo(ben.deviceId, 'to Ben'));
  await sender.ask(envelopeTo(ben.deviceId, 'wipe', { kind: 'wipe' }));

  const reader = await connect(ben);
  expect(texts(await reader.collect('envelope'))).toEqual(['wipe']);
  expect(reader.all('gap')).toMatchObject([{ seq: 1, expired: false }]);
  expect(await queued(ana)).toBe(0);
});

test('writers on two servers leave no hole, though no wake-up passes between them', async () => {
  const [reader, ...senders] = await seedAccounts(server.context, 5);
  await seedContacts(
    server.context,
    senders.map((sender) => [sender, reader]),
  );
  const servers = [server, await startSecondServer()];
  const socket = await connect(reader);

  await Promise.all(
    senders.map(async ({ token }, index) => {
      const sender = await openRawSocket(servers[index % 2], token);
      for (const n of range(25)) await sender.ask(envelopeTo(reader.deviceId, String(n)));
    }),
  );

  const received = await socket.collect('envelope', 100);
  expect(received.map(({ seq }) => seq)).toEqual(range(1, 101));
  expect(received.every(({ sentAt }, n) => n === 0 || sentAt > received[n - 1].sentAt)).toBe(true);
  for (const { userId } of senders) {
    expect(texts(received.filter(({ from }) => from === userId))).toEqual(range(25).map(String));
  }
});

test('a reader that does not ack gets a window, and the rest once it does', async () => {
  const [ana, ben] = await pair();
  const [sender, reader] = [await connect(ana), await connect(ben)];
  const total = READ_WINDOW_ROWS + 1000;
  for (let sent = 0; sent < total; sent += 500)
    await sender.ask(...range(500).map(() => envelopeTo(ben.deviceId)));

  reader.send({ type: 'ping' });
  await reader.collect('pong');
  expect(await reader.collect('envelope', READ_WINDOW_ROWS)).toHaveLength(READ_WINDOW_ROWS);

  // It cannot ack what it has not been sent.
  reader.send({ type: 'ack', stream: ben.deviceId, seq: total });
  expect((await reader.collect('envelope', total)).map(({ seq }) => seq)).toEqual(
    range(1, total + 1),
  );
  await expect.poll(() => queued(ben)).toBe(1000);
});
