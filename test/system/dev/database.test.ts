import { createServer } from 'node:http';
import { databaseUrl, prepareDatabase } from '@waxwing/dev/database';
import { explainDatabaseFault } from '@waxwing/dev/database-advice';
import { serveOnLoopback } from '@waxwing/dev/loopback';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test('a stopped PostgreSQL gets a few lines of advice, without the password', async () => {
  const stopped = await serveOnLoopback(createServer());
  await stopped.close();
  const { host } = new URL(stopped.url);
  const { message } = await prepareDatabase(`postgres://ana:hunter2@${host}/dev`).catch((e) => e);
  expect(message).toContain(`Cannot use PostgreSQL at ${host} as ana`);
  expect(message).toContain('installed and running');
  expect(message).not.toContain('hunter2');
});

test.each([
  ['waxwing:waxwing', '28P01', 'CREATE ROLE waxwing LOGIN CREATEDB'],
  ['ana:hunter2', '28P01', 'Check the name and password'],
  ['ana:hunter2', '42501', 'ALTER ROLE ana CREATEDB'],
])('%s refused with %s is told: %s', (login, code, advice) => {
  const fault = Object.assign(new Error('refused'), { code });
  expect(explainDatabaseFault(`postgres://${login}@localhost/dev`, fault).message).toContain(
    advice,
  );
});

test('a malformed DATABASE_URL is named as the cause', () => {
  vi.stubEnv('DATABASE_URL', 'localhost:5432');
  expect(databaseUrl).toThrow('DATABASE_URL must have the form');
});
