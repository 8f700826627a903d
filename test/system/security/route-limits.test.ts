import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { findSession } from '@waxwing/api/auth/authenticate';
import { DEFAULT_MAX_BODY_BYTES, MAX_BODY_VALUES } from '@waxwing/shared/contracts';
import { MAX_NESTING } from '@waxwing/shared/fields';
import { MAX_CALL_SIGNAL_BYTES } from '@waxwing/shared/calls/limits';
import {
  MAX_MUTE_MS,
  MAX_SEATS_PER_ENTRY,
  MAX_SLOW_MODE_MS,
  MEMBER_CAP,
} from '@waxwing/shared/groups/limits';
import { MAX_MESSAGE_LIFETIME_MS } from '@waxwing/shared/messages/limits';
import { MAX_MUTED_CHATS } from '@waxwing/shared/push/endpoints';
import { CONNECT_RATE, MAX_ENVELOPE_COPIES, MAX_FRAME_VALUES } from '@waxwing/shared/relay/limits';
import { expect, test } from 'vitest';
import { openRawSocket } from '../../support/raw-socket';
import { tryAs } from './surface';
import { ROWS } from './table/rows';
import { junk, startWorld } from './world';

const world = await startWorld();
const { actors, owner, server, surface, groupId } = world;
const { limiter, settings } = server.context;
const { admin, operator } = actors;
const session = await findSession(server.context, admin.token);

const rowOf = (name) => ROWS.find((row) => row.name === name);
const times = (count, value) => Array(count).fill(value);
const changing = (change) => ({ entry: { ...owner.moderation, change } });
const LOG = 'POST /groups/:groupId/log';

/** Sends broken JSON, so that nothing is carried out, or with `isHeld` only announces it. */
async function sendBytes(name, byteCount, isHeld = false) {
  const { method, path } = surface.get(name);
  const { token } = rowOf(name).expected.operator === 'UNAUTHORIZED' ? admin : operator;
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': byteCount,
  };
  const asking = request(server.url + path, { method, headers });
  if (isHeld) asking.flushHeaders();
  else asking.end(' '.repeat(byteCount));
  const [response] = await once(asking, 'response');
  const { code } = await json(response);
  asking.destroy();
  return code;
}

test.each([
  ['values in a body', 'PUT /push', MAX_BODY_VALUES, (n) => ({ mutes: [], more: times(n - 3, 0) })],
  [
    'levels in a body',
    'PUT /push',
    MAX_NESTING,
    (n) => ({ more: JSON.parse('['.repeat(n - 1) + ']'.repeat(n - 1)) }),
  ],
  ['values in a frame', 'ping', MAX_FRAME_VALUES, (n) => ({ more: times(n - 4, 0) })],
  [
    'muted chats',
    'PUT /push',
    MAX_MUTED_CHATS,
    (n) => ({ mutes: times(n, { chatId: groupId, until: 1 }) }),
  ],
  [
    'copies',
    'envelope',
    MAX_ENVELOPE_COPIES,
    (n) => ({ copies: times(n, { to: owner.deviceId, ciphertext: '', nonce: '' }) }),
  ],
  [
    'bytes of a call signal',
    'call.signal',
    MAX_CALL_SIGNAL_BYTES,
    (n) => ({ ciphertext: junk(n) }),
  ],
  ['seals', LOG, MEMBER_CAP, (n) => ({ seals: times(n, [owner.seatId, junk(80)]) })],
  [
    'seats in an entry',
    LOG,
    MAX_SEATS_PER_ENTRY,
    (n) => changing({ type: 'remove', seatIds: times(n, owner.seatId) }),
  ],
  [
    'a mute',
    LOG,
    MAX_MUTE_MS,
    (durationMs) => changing({ type: 'mute', seatId: owner.seatId, durationMs }),
  ],
  [
    'slow mode',
    LOG,
    MAX_SLOW_MODE_MS,
    (slowModeMs) => changing({ type: 'settings', settings: { slowModeMs } }),
  ],
  [
    'a lifetime',
    LOG,
    MAX_MESSAGE_LIFETIME_MS,
    (lifetimeMs) => changing({ type: 'settings', settings: { lifetimeMs } }),
  ],
])('the limit on %s is exact', async (_, name, limit, fieldsAt) => {
  async function isMalformedAt(size) {
    const input = { ...rowOf(name).input(world, admin), ...fieldsAt(size) };
    return ['BAD_REQUEST', 'BAD_FRAME'].includes((await tryAs(world, admin, name, input)).code);
  }
  expect([await isMalformedAt(limit), await isMalformedAt(limit + 1)]).toEqual([false, true]);
});

test.each(['"text"', '[0]'])('a body of %s is refused, even where none is needed', async (body) => {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/link`, { method: 'DELETE', headers, body });
  expect(await response.json()).toEqual({ code: 'BAD_REQUEST', message: 'Expected an object' });
});

test('each route reads a body of its declared size, and refuses one byte more unread', async () => {
  for (const [name, { method = 'GET', maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = {}] of surface) {
    if (method === 'GET') continue;
    expect(await sendBytes(name, maxBodyBytes), name).toBe('BAD_REQUEST');
    expect(await sendBytes(name, maxBodyBytes + 1, true), name).toBe('TOO_LARGE');
  }
});

test('each route and request takes the last use of its declared rate, and no more', async () => {
  for (const [name, { rate, method } = {}] of surface) {
    if (!rate) continue;
    const isPublic = rowOf(name).expected.nobody !== 'UNAUTHORIZED' || name.endsWith('refresh');
    const count = rate.count * (isPublic ? settings.PEOPLE_PER_ADDRESS : 1);
    for (const who of isPublic ? ['127.0.0.1'] : [admin.userId, session.id, operator.email]) {
      await limiter.counterFor(name, { ...rate, count }).set(who, count - 1, 600);
    }
    const ask = async () =>
      method ? sendBytes(name, 0) : (await tryAs(world, admin, name, {})).code;
    expect(await ask(), name).not.toBe('RATE_LIMITED');
    expect(await ask(), name).toBe('RATE_LIMITED');
  }
});

test('a device connects up to its rate', async () => {
  const { deviceId, token } = actors.stranger;
  await limiter.counterFor('connect', CONNECT_RATE).set(deviceId, CONNECT_RATE.count - 1, 600);
  await openRawSocket(server, token);
  expect(await tryAs(world, { token }, 'ping', {})).toMatchObject({ code: 'RATE_LIMITED' });
});
