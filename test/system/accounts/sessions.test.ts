import { randomUUID } from 'node:crypto';
import { sessions } from '@waxwing/api/db/schema/accounts';
import { signRootList } from '@waxwing/crypto/devices/chain';
import { generateDeviceKeys, proveSession } from '@waxwing/crypto/devices/keys';
import { nodePrimitives as primitives } from '@waxwing/dev/stand-ins/node-parts';
import { getAccount } from '@waxwing/shared/accounts/endpoints';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  DEVICE_CHOICE_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '@waxwing/shared/accounts/limits';
import { toBase64 } from '@waxwing/shared/bytes';
import { MINUTE_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { openRawSocket } from '../../support/raw-socket';
import { startAccountTests } from './setup';

const { server, people, ask } = await startAccountTests();

async function verified(address = `${randomUUID()}@example.com`) {
  await ask('POST /auth/request-code', { address });
  return ask('POST /auth/verify', { address, code: server.inbox.codeFor(address) });
}

async function register({ userId, sessionId, accessToken }, changes, ownKeys) {
  const keys = ownKeys ?? (await generateDeviceKeys(primitives));
  const list = await signRootList(primitives, keys, userId);
  const proof = toBase64(await proveSession(primitives, keys, sessionId));
  return ask('POST /devices', { list, proof, startOver: false, ...changes }, accessToken);
}

async function registered() {
  const session = await verified();
  await register(session);
  return session;
}

const refresh = ({ refreshToken }, rotationId = randomUUID()) =>
  ask('POST /auth/refresh', { refreshToken, rotationId });
const statusWith = async (token) => (await ask('GET /me', undefined, token)).status;

describe('tokens', () => {
  it('serve one purpose each, and cannot be made up', async () => {
    const { accessToken, refreshToken } = await registered();
    const unsigned = `${btoa('{"alg":"none"}')}.${accessToken.split('.')[1]}.`;
    const tokens = [accessToken, refreshToken, unsigned, 'nonsense', undefined];
    expect(await Promise.all(tokens.map(statusWith))).toEqual([200, 401, 401, 401, 401]);
    expect(await refresh({ refreshToken: accessToken })).toMatchObject({ status: 401 });
  });

  it('can be asked for again after a lost answer', async () => {
    const [session, rotationId] = [await registered(), randomUUID()];
    await refresh(session, rotationId);
    const next = await refresh(await refresh(session, rotationId));
    expect(await statusWith(next.accessToken)).toBe(200);
  });

  it('all stop working once a second party uses the same refresh token', async () => {
    const session = await registered();
    const first = await refresh(session);
    const { socket } = await openRawSocket(server, first.accessToken);
    expect(await refresh(session)).toMatchObject({ status: 401 });
    expect(await statusWith(first.accessToken)).toBe(401);
    expect(await refresh(first)).toMatchObject({ status: 401 });
    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });

  it('cannot be refreshed into themselves, which would hide a second party', async () => {
    const session = await registered();
    const { jti } = decodeJwt(session.refreshToken);
    expect(await refresh(session, jti)).toMatchObject({ code: 'BAD_REQUEST' });
  });

  it('of a device stop working when it signs in again', async () => {
    const [address, keys] = ['again@example.com', await generateDeviceKeys(primitives)];
    const [earlier, later] = [await verified(address), await verified(address)];
    for (const session of [earlier, later]) await register(session, {}, keys);
    expect(await statusWith(later.accessToken)).toBe(200);
    expect(await refresh(earlier)).toMatchObject({ status: 401 });
  });

  it('last while they are refreshed, and lapse when they are not', async () => {
    const [used, idle] = [await registered(), await registered()];
    await server.skip(SESSION_IDLE_LIFETIME_MS / 2);
    expect(await statusWith(used.accessToken)).toBe(401);
    const renewed = await refresh(used);
    await server.skip(SESSION_IDLE_LIFETIME_MS / 2);
    expect([(await refresh(renewed)).status, (await refresh(idle)).status]).toEqual([200, 401]);
  });
});

describe('a right code alone', () => {
  it.each(['GET /me', 'GET /contacts'])('does not open %s', async (route) => {
    const { accessToken } = await verified((await people.signUp('Ana')).address);
    expect(await ask(route, undefined, accessToken)).toMatchObject({ code: 'DEVICE_NEEDED' });
  });

  it('registers no device once the time to choose is over, even with a fresh token', async () => {
    const session = await verified();
    await server.skip(DEVICE_CHOICE_LIFETIME_MS - MINUTE_MS);
    const renewed = await refresh(session);
    server.moveClock(2 * MINUTE_MS);
    expect(await register({ ...session, ...renewed })).toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('cannot pass as the account’s device', async () => {
    const ana = await people.signUp('Ana');
    const list = await signRootList(primitives, ana.identity.keys, ana.userId);
    expect(await register(await verified(ana.address), { list })).toMatchObject({
      code: 'BAD_DEVICE_LIST',
    });
  });
});

it('lets no token start over without a fresh code', async () => {
  expect(await register(await registered(), { startOver: true })).toMatchObject({
    code: 'FORBIDDEN',
  });
});

it('gives a new account to only one of two phones that register at once', async () => {
  const both = [await verified('twice@example.com'), await verified('twice@example.com')];
  const answers = await Promise.all(both.map((session) => register(session)));
  expect(answers.map(({ code = 'ok' }) => code).sort()).toEqual(['OTHER_DEVICE', 'ok']);
});

describe('a phone whose access token has expired', () => {
  it('answers five requests at once and stays signed in', async () => {
    const ana = await people.signUp('Ana');
    await server.skip(ACCESS_TOKEN_LIFETIME_MS);
    const answers = await Promise.all(range(5).map(() => ana.api.call(getAccount, {})));
    expect(answers).toEqual(Array(5).fill(ana.account));
  });

  it('stays signed in when it dies before saving the new tokens', async () => {
    const ana = await people.signUp('Ana');
    const { entries, set } = ana.settingsStore;
    const saves = [];
    ana.settingsStore.set = (name, value) => (saves.push([name, value]), set(name, value));
    await server.skip(ACCESS_TOKEN_LIFETIME_MS);
    await ana.api.call(getAccount, {});
    expect(saves).toHaveLength(2);

    await ana.restart(() => entries.set(...saves[0]));
    expect(await ana.api.call(getAccount, {})).toEqual(ana.account);
    expect(await server.db.$count(sessions, eq(sessions.userId, ana.userId))).toBe(1);
  });
});
