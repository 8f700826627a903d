import { randomUUID } from 'node:crypto';
import { signInCodes } from '@waxwing/api/db/schema/accounts';
import {
  CODE_LIFETIME_MS,
  HOURLY_CODES_PER_NETWORK,
  MAX_CODE_GUESSES,
} from '@waxwing/shared/accounts/limits';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { startAccountTests } from './setup';

const { server, people, ask } = await startAccountTests();

const newAddress = () => `${randomUUID()}@example.com`;
const verify = (address, code, attemptId) => ask('POST /auth/verify', { address, code, attemptId });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(address) {
  expect(await ask('POST /auth/request-code', { address })).toEqual({ status: 200 });
  return server.inbox.codeFor(address);
}

describe('an address', () => {
  it.each([
    [
      [
        '+44 7400 123456',
        '+44 (0)7400-123456',
        '0044 7400 123456',
        '＋４４７４００１２３４５６',
        '+٤٤٧٤٠٠١٢٣٤٥٦',
      ],
    ],
    [['name@example.com', ' Name@Example.COM ']],
  ])('names one account in every spelling: %j', async (spellings) => {
    const userIds = new Set();
    for (const address of spellings)
      userIds.add((await verify(address, await codeFor(address))).userId);
    expect([...userIds]).toEqual([expect.any(String)]);
  });

  it.each([
    ['07400 123456', 'COUNTRY_NEEDED'],
    ['+44 909 8790000', 'BAD_PHONE'],
    ['a@example.com,b@example.com', 'BAD_EMAIL'],
    [42, 'BAD_REQUEST'],
  ])('such as %j is refused with %s, and nothing is sent', async (address, code) => {
    const sent = server.inbox.codes.length;
    expect(await ask('POST /auth/request-code', { address })).toMatchObject({ status: 400, code });
    expect(server.inbox.codes).toHaveLength(sent);
  });

  it('gets the same answers with and without an account', async () => {
    const answersFor = async (address) => [
      await ask('POST /auth/request-code', { address }),
      await verify(address, otherThan(server.inbox.codeFor(address))),
    ];
    const { address } = await people.signUp('Ana');
    expect(await answersFor(address)).toEqual(await answersFor(newAddress()));
  });

  it('does not show a guesser that it has just signed in', async () => {
    const { address } = await people.signUp('Ana');
    const guess = otherThan(server.inbox.codeFor(address));
    expect(await verify(address, guess)).toEqual(await verify(newAddress(), guess));
  });

  it('gets a limited number of codes, however it is spelled', async () => {
    const address = newAddress();
    await Promise.all(range(HOURLY_CODES_PER_NETWORK.count).map(() => codeFor(address)));
    expect(await ask('POST /auth/request-code', { address: address.toUpperCase() })).toMatchObject({
      code: 'RATE_LIMITED',
      retryAfterMs: expect.any(Number),
    });
  });
});

describe('a code', () => {
  it('works when pasted with a space', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    expect(await verify(address, `${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
    });
  });

  it('takes five wrong guesses, even all at once, and then not the right one', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const answers = await Promise.all(range(20).map(() => verify(address, otherThan(code))));
    expect(countBy(answers, (answer) => answer.code)).toEqual({
      WRONG_CODE: MAX_CODE_GUESSES,
      TOO_MANY_GUESSES: 20 - MAX_CODE_GUESSES,
    });
    expect(await verify(address, code)).toMatchObject({ code: 'TOO_MANY_GUESSES' });
  });

  it('is used once, even by two at the same moment', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const answers = await Promise.all([verify(address, code), verify(address, code)]);
    expect(answers.map((answer) => answer.code ?? 'ok').sort()).toEqual(['CODE_USED', 'ok']);
  });

  it('still works for the attempt whose answer was lost', async () => {
    const [address, attemptId] = [newAddress(), randomUUID()];
    const code = await codeFor(address);
    const { userId } = await verify(address, code, attemptId);
    expect(await verify(address, code, attemptId)).toMatchObject({ status: 200, userId });
  });

  it('expires on time, and is then deleted', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    await server.db.update(signInCodes).set({ expiresAt: server.clock() });
    expect(await verify(address, code)).toMatchObject({ code: 'CODE_EXPIRED' });

    await codeFor(address);
    await server.skip(CODE_LIFETIME_MS);
    expect(await server.db.$count(signInCodes)).toBe(0);
  });

  it('is neither stored nor logged, and nor is the address that it went to', async () => {
    const address = newAddress();
    const code = await codeFor(address);
    const kept = (await server.dump()) + server.log();
    expect(kept).toContain('code_hash');
    expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(kept).not.toContain(address);
  });
});
