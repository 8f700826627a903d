import {
  MAX_CIPHERTEXT_BYTES,
  MAX_FRAMES_PER_MESSAGE,
  MAX_SOCKET_MESSAGE_BYTES,
  SOCKET_ALLOWANCE,
} from '@waxwing/shared/relay/limits';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { startRelay } from './setup';

const { server, connect, pair } = await startRelay();

const pings = (count) => Array(count).fill({ type: 'ping' });

test.each([
  ['text that is not JSON', () => '{"type":', 'BAD_FRAME'],
  ['an unknown type', () => '{"type":"sudo"}', 'BAD_FRAME'],
  ['deep nesting', () => '['.repeat(100_000) + ']'.repeat(100_000), 'BAD_FRAME'],
  ['a forged sender', (to) => JSON.stringify({ ...envelopeTo(to), from: to }), 'BAD_FRAME'],
  [
    'an oversized ciphertext',
    (to) => JSON.stringify(envelopeTo(to, 'x'.repeat(MAX_CIPHERTEXT_BYTES + 1))),
    'BAD_FRAME',
  ],
  ['too many frames', () => JSON.stringify(pings(MAX_FRAMES_PER_MESSAGE + 1)), 'TOO_LARGE'],
  [
    'an unknown request',
    (id) => JSON.stringify({ type: 'request', id, name: 'x', data: {} }),
    'NOT_FOUND',
  ],
])('%s is refused, and the same socket carries on', async (_, messageTo, code) => {
  const [ana, ben] = await pair();
  const [sender, reader] = [await connect(ana), await connect(ben)];

  sender.socket.send(messageTo(ben.deviceId));
  expect(await sender.collect('error')).toMatchObject([{ code, message: expect.any(String) }]);

  const largest = envelopeTo(ben.deviceId, 'x'.repeat(MAX_CIPHERTEXT_BYTES));
  await sender.ask(largest);
  expect(await reader.collect('envelope')).toMatchObject([{ id: largest.id }]);
});

test('an oversized message and a flood each close only their own socket', async () => {
  const [[ana, ben], [large, loud]] = [await pair(), await pair()];
  const [bystander, oversized, flooder] = await Promise.all([ana, large, loud].map(connect));

  oversized.socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));
  for (let sent = 0; sent <= SOCKET_ALLOWANCE.frames; sent += 500) flooder.send(pings(500));

  expect(await oversized.closed).toBe(1009);
  expect(await flooder.closed).toBe(1008);
  expect(flooder.all('error')).toMatchObject([{ code: 'RATE_LIMITED' }]);
  expect(await bystander.ask(envelopeTo(ben.deviceId))).toMatchObject([{ type: 'ack' }]);
});

test.each([
  ['a made-up token', { type: 'hello', token: 'letmein' }, 'UNAUTHORIZED'],
  ['an envelope before hello', envelopeTo(crypto.randomUUID()), 'BAD_FRAME'],
])('%s ends the connection', async (_, frame, code) => {
  const stranger = await openRawSocket(server);
  stranger.send(frame);

  await stranger.closed;
  expect(stranger.frames).toMatchObject([{ type: 'error', code }]);
});

test('a stranger is cut off before it has finished a long message', async () => {
  const stranger = await openRawSocket(server);
  stranger.socket.send('x'.repeat(3000), { fin: false });
  stranger.socket.ping();
  await once(stranger.socket, 'pong');

  stranger.socket.send('x'.repeat(3000), { fin: false });
  stranger.socket.ping();
  const outcome = await Promise.race([stranger.closed, once(stranger.socket, 'pong')]);
  expect(outcome).toBe(1006);
});

test.each([
  ['broken JSON', '{"address":', 400, 'BAD_REQUEST'],
  ['a field of the wrong type', '{"address":7}', 400, 'BAD_REQUEST'],
  ['an oversized body', JSON.stringify({ address: 'x'.repeat(20_000) }), 413, 'TOO_LARGE'],
])('a request with %s gets its cause', async (_, body, status, code) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/auth/request-code`, {
    method: 'POST',
    headers,
    body,
  });

  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ code, message: expect.any(String) });
});
