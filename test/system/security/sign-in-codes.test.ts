import { randomUUID } from 'node:crypto';
import {
  DAILY_CODES_PER_ADDRESS,
  HOURLY_CODES_PER_NETWORK,
  MAX_CODE_GUESSES,
} from '@waxwing/shared/accounts/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startAccountTests } from '../accounts/setup';

const { server, people, ask } = await startAccountTests({
  settings: { TRUSTED_PROXIES: '127.0.0.1' },
});

const newAddress = () => `${randomUUID()}@example.com`;

/** Asks once as each of the proxy's clients, and answers with how many got a code. */
async function askFrom(clients, address) {
  const answers = await Promise.all(
    clients.map((client) =>
      fetch(`${server.url}/auth/request-code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': client },
        body: JSON.stringify({ address }),
      }),
    ),
  );
  return answers.filter(({ ok }) => ok).length;
}

test('a stranger can neither use up my codes, nor replace mine, nor spend its guesses', async () => {
  const ana = await people.install('Ana');
  const { address } = ana;
  await askFrom(Array(DAILY_CODES_PER_ADDRESS.count).fill('192.0.2.1'), address);

  await ana.client.requestCode(address);
  const code = server.inbox.codeFor(address);
  await askFrom(['192.0.2.2'], address);
  for (const guess of range(MAX_CODE_GUESSES)) {
    await ask('POST /auth/verify', { address, code: `00000${guess}` });
  }

  await ana.client.verifyCode(address, code);
  expect(ana.state.status).not.toBe('signedOut');
});

test.each([
  ['one IPv6 prefix', (index) => `2001:db8:0:${index}::${index}`, HOURLY_CODES_PER_NETWORK],
  ['many IPv6 prefixes', (index) => `2001:db8:${index}::1`, DAILY_CODES_PER_ADDRESS],
  [
    'many IPv4 addresses in IPv6 form',
    (index) => `::ffff:192.0.2.${index}`,
    DAILY_CODES_PER_ADDRESS,
  ],
])('codes asked for from %s stop at their limit', async (_, clientAt, { count }) => {
  expect(await askFrom(range(count + 1).map(clientAt), newAddress())).toBe(count);
});
