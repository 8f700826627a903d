import { setImmediate } from 'node:timers/promises';
import { refreshTokens } from '@waxwing/shared/accounts/endpoints';
import { Refusal } from '@waxwing/shared/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { afterEach, expect, test, vi } from 'vitest';
import { startFakeWorld } from './fake-world';

afterEach(() => vi.useRealTimers());

/** Moves the clock in small steps, letting the clients work between them. */
async function pass(ms) {
  for (const end = Date.now() + ms; Date.now() < end; await setImmediate()) {
    vi.advanceTimersByTime(100);
  }
}

/** Ana and Ben, with a session open so that sending needs no HTTP, on a clock that stands still. */
async function startChat() {
  const { server, join } = await startFakeWorld();
  const [ana, ben] = [await join('Ana'), await join('Ben')];
  const { messages } = ana.messenger;
  const chat = { kind: 'direct', id: ben.account.id };
  const send = (text) => messages.sendText(chat, text);
  const statusOf = async (id) => (await messages.page(chat.id)).find((m) => m.id === id).status;

  const first = await send('hello');
  await expect.poll(() => statusOf(first)).toBe('delivered');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });

  return {
    server,
    emitter: server.emitter,
    network: ana.network,
    send,
    statusOf,
    retry: (id) => messages.retry(chat, id),
    triesOf: (id) => server.emitter.received.filter(({ envelope }) => envelope.id === id),
    benReads: async () =>
      (await ben.messenger.messages.page(ana.account.id)).map((m) => m.content.body).reverse(),
  };
}

test('a send is retried five times with backoff, and then fails', async () => {
  const { emitter, send, statusOf, triesOf } = await startChat();
  emitter.fateOf = () => new Refusal('INTERNAL');
  const id = await send('anyone?');
  await pass(5 * MINUTE_MS);

  expect(await statusOf(id)).toBe('failed');
  const times = triesOf(id).map(({ at }) => at);
  expect(times).toHaveLength(6);
  times.slice(1).forEach((at, retry) => {
    expect(at - times[retry]).toBeGreaterThanOrEqual((2 ** retry * SECOND_MS) / 2);
  });
});

test('a line that drops at every send also gets five retries', async () => {
  const { emitter, send, statusOf, triesOf } = await startChat();
  emitter.fateOf = () => 'lineDropped';
  const id = await send('anyone?');
  await pass(5 * MINUTE_MS);
  expect(await statusOf(id)).toBe('failed');
  expect(triesOf(id)).toHaveLength(6);
});

test('a send to an unreachable server fails, and three taps on retry make one copy', async () => {
  const { emitter, send, statusOf, retry, benReads } = await startChat();
  emitter.reachable = false;
  emitter.dropConnections();
  const id = await send('anyone?');
  await pass(10 * SECOND_MS);
  expect(await statusOf(id)).toBe('sending');
  await pass(5 * MINUTE_MS);
  expect(await statusOf(id)).toBe('failed');

  emitter.reachable = true;
  await pass(MINUTE_MS);
  expect(await benReads()).toEqual(['hello']);
  await Promise.all([retry(id), retry(id), retry(id)]);
  await pass(MINUTE_MS);
  await expect.poll(benReads).toEqual(['hello', 'anyone?']);
});

test('no try is spent without a network', async () => {
  const { emitter, network, send, statusOf, triesOf, benReads } = await startChat();
  network.setOnline(false);
  const id = await send('from the tunnel');
  await pass(HOUR_MS);
  expect(await statusOf(id)).toBe('sending');

  emitter.fateOf = () => (triesOf(id).length <= 5 ? new Refusal('INTERNAL') : 'relayed');
  network.setOnline(true);
  await pass(5 * MINUTE_MS);
  await expect.poll(benReads).toEqual(['hello', 'from the tunnel']);
});

test('a send on a silently dead line is not shown as sent, and goes out later', async () => {
  const { emitter, send, statusOf, benReads } = await startChat();
  emitter.fateOf = () => 'ignored';
  const id = await send('still there?');
  await pass(10 * SECOND_MS);
  expect(await statusOf(id)).toBe('sending');

  emitter.fateOf = () => 'relayed';
  await pass(MINUTE_MS);
  await expect.poll(benReads).toEqual(['hello', 'still there?']);
});

test('a lost ack leaves one copy of each message, in order', async () => {
  const { emitter, send, benReads } = await startChat();
  const fates = ['ackLost'];
  emitter.fateOf = () => fates.shift() ?? 'relayed';
  for (const text of ['one', 'two', 'three']) await send(text);
  await pass(MINUTE_MS);
  await expect.poll(benReads).toEqual(['hello', 'one', 'two', 'three']);
});

test('a socket whose token is refused refreshes it and carries on', async () => {
  const { server, network, send, benReads } = await startChat();
  vi.useRealTimers();
  server.tables.accessTokens.clear();
  network.dropSockets();
  await send('back again');
  await expect.poll(benReads).toEqual(['hello', 'back again']);
  expect(server.countRequests(refreshTokens)).toBe(1);
});
