import { seedAccounts } from '@waxwing/dev/accounts/seed';
import { serveOnLoopback } from '@waxwing/dev/loopback';
import { requestCode } from '@waxwing/shared/accounts/endpoints';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { startTestServer } from '../../support/server';

const spare = await serveOnLoopback(createServer());
await spare.close();

const server = await startTestServer({
  settings: {
    METRICS_PORT: new URL(spare.url).port,
    DRAIN_SECONDS: '0.3',
    TRUSTED_PROXIES: '127.0.0.1',
    PEOPLE_PER_ADDRESS: '1',
  },
});
afterAll(() => server.close());

const statusOf = async (path, options?) => (await fetch(server.url + path, options)).status;

test('metrics are on their own port, and name nobody', async () => {
  const [ana, ben] = await seedAccounts(server.context, 2);
  await (await openRawSocket(server, ana.token)).ask(envelopeTo(ben.deviceId));
  await statusOf(`/users/${ben.userId}/device-lists`);

  const metrics = await (await fetch(`${spare.url}/metrics`)).text();
  expect(metrics).toContain('waxwing_sockets 1');
  expect(metrics).toContain('waxwing_envelope_seconds_count{outcome="NOT_A_CONTACT"} 1');
  expect(metrics).toContain('route="GET /users/:userId/device-lists",status="401"');
  expect(metrics).not.toContain(ben.userId);
  expect(await statusOf('/metrics')).toBe(404);
});

test('behind a proxy each address has its own rate, and cannot claim another', async () => {
  const askFrom = (forwardedFor) =>
    statusOf(requestCode.path, { method: 'POST', headers: { 'x-forwarded-for': forwardedFor } });

  for (let asked = 0; asked < requestCode.rate.count; asked++)
    expect(await askFrom('203.0.113.1')).toBe(400);

  expect(await askFrom('203.0.113.1')).toBe(429);
  expect(await askFrom('203.0.113.9, 203.0.113.1')).toBe(429);
  expect(await askFrom('203.0.113.2')).toBe(400);
});

test('a draining server is alive but not ready, and sends its devices away', async () => {
  const accounts = await seedAccounts(server.context, 5);
  const sockets = await Promise.all(accounts.map(({ token }) => openRawSocket(server, token)));
  expect(await statusOf('/ready')).toBe(200);

  await server.drain();

  expect([await statusOf('/health'), await statusOf('/ready')]).toEqual([200, 503]);
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual(Array(5).fill(1001));
  await expect(openRawSocket(server)).rejects.toThrow();
});
