import { noop } from 'es-toolkit';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createPeople } from '../../support/people';
import { envelopeTo, openRawSocket } from '../../support/raw-socket';
import { startCluster } from './cluster';

const { own, inbox, settings, servers, startServer, context, withoutRedis } = await startCluster(1);
const [server] = servers;

test('a server with bad settings names them all and does not start', async () => {
  const starting = startServer({ AUTH_SECRET: 'short', REDIS_URL: 'nowhere' });
  await expect(starting).rejects.toThrow(/REDIS_URL: must.*AUTH_SECRET: must/s);
});

test('the built server drains on SIGTERM, and even its failures log nothing private', async () => {
  const people = own(createPeople({ url: server.url, inbox }));
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const token = await ana.api.accessToken();
  ana.goOffline();
  const socket = await openRawSocket(server, token);
  const letter = () => envelopeTo(ben.deviceId, 'what only Ben may open');
  expect(await socket.ask(letter())).toMatchObject([{ type: 'ack' }]);

  // PostgreSQL and Drizzle both quote the row that they failed on.
  await context.db.execute(sql`ALTER TABLE envelopes ADD CHECK (false) NOT VALID`);
  await context.db.execute(sql`ALTER TABLE users ADD CHECK (false) NOT VALID`);
  expect(await socket.ask(letter())).toMatchObject([{ code: 'INTERNAL' }]);
  await people.signUp('Cleo').catch(noop);
  await withoutRedis(async () => {
    await expect.poll(server.log).toContain('cannot reach Redis');
  });

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await socket.closed).toBe(1001);

  const log = server.log().replace(/"(time|pid)":\d+|"hostname":"[^"]*"/g, '');
  expect(log).toMatch(/INSERT INTO envelopes.*insert into \W+users.*draining/s);
  expect(inbox.codes).toHaveLength(3);
  const secrets = [
    ...inbox.codes.flatMap(({ to, code }) => [to.value, code]),
    ...[ana, ben].flatMap(({ userId, deviceId }) => [userId, deviceId]),
    token,
    letter().ciphertext,
    settings.AUTH_SECRET,
    settings.DATABASE_URL,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
