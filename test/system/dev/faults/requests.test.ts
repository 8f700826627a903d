import { refreshTokens, requestCode, updateAccount } from '@waxwing/shared/accounts/endpoints';
import { expect, test } from 'vitest';
import { startFakeWorld } from './fake-world';

const ADDRESS = 'ana@example.com';
const DROPPED = { kind: 'dropped' };
const UNREACHABLE = { code: 'UNREACHABLE' };

test('a slow answer is waited for, and holds up no other request', async () => {
  const { server, install } = await startFakeWorld();
  const { client } = await install();
  let answer;
  server.failNext(requestCode, { kind: 'slow', until: new Promise((done) => (answer = done)) });

  const slow = client.requestCode(ADDRESS);
  await expect.poll(() => server.countRequests(requestCode)).toBe(1);
  await client.requestCode('ben@example.com');
  expect(server.inbox.codeFor(ADDRESS)).toBeUndefined();

  answer();
  await slow;
  expect(server.inbox.codeFor(ADDRESS)).toBeDefined();
  expect(server.countRequests(requestCode)).toBe(2);
});

test('a request is repeated past a dropped connection and a bad gateway', async () => {
  const { server, install } = await startFakeWorld();
  const { client } = await install();
  server.failNext(requestCode, DROPPED, { kind: 'status', status: 502 });
  await client.requestCode(ADDRESS);
  expect(server.countRequests(requestCode)).toBe(3);
  expect(server.inbox.codes).toHaveLength(1);
});

test('a server that stays unreachable is given up on', async () => {
  const { server, install } = await startFakeWorld();
  const { client } = await install();
  server.failNext(requestCode, ...Array(10).fill(DROPPED));
  await expect(client.requestCode(ADDRESS)).rejects.toMatchObject(UNREACHABLE);
  expect(server.countRequests(requestCode)).toBe(4);
});

test('without a network, no request is tried', async () => {
  const { server, install } = await startFakeWorld();
  const { client, network } = await install();
  network.setOnline(false);
  await expect(client.requestCode(ADDRESS)).rejects.toMatchObject(UNREACHABLE);
  expect(server.countRequests(requestCode)).toBe(0);
});

test('five requests that meet a 401 together share one refresh', async () => {
  const { server, join } = await startFakeWorld();
  const { client } = await join('Ana');
  server.tables.accessTokens.clear();
  await Promise.all(Array.from({ length: 5 }, () => client.updateAccount({ nickname: 'Anna' })));
  expect(server.countRequests(refreshTokens)).toBe(1);
  expect(client.state.getState().account.nickname).toBe('Anna');
});

test('a refused refresh signs the client out', async () => {
  const { server, join } = await startFakeWorld();
  const { client } = await join('Ana');
  server.tables.accessTokens.clear();
  server.tables.refreshTokens.clear();
  await expect(client.updateAccount({ nickname: 'Anna' })).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
  await expect.poll(() => client.state.getState().status).toBe('signedOut');
  expect(server.countRequests(refreshTokens)).toBe(1);
});

test("a hotspot's own 401 signs nobody out", async () => {
  const { server, join } = await startFakeWorld();
  const { client } = await join('Ana');
  server.failNext(updateAccount, { kind: 'status', status: 401 });
  await expect(client.updateAccount({ nickname: 'Anna' })).rejects.toMatchObject(UNREACHABLE);
  expect(server.countRequests(refreshTokens)).toBe(0);
  expect(client.state.getState().status).toBe('signedIn');
});
