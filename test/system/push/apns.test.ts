import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { apnsGateway } from '@waxwing/api/push/apns/gateway';
import { pushSettings } from '@waxwing/api/push/settings';
import { listenOnLoopback } from '@waxwing/dev/loopback';
import { MINUTE_MS } from '@waxwing/shared/time';
import { noop, uniq } from 'es-toolkit';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
const key = pushSettings.APNS_KEY.parse(`TEAM123456, KEY1234567, ${pem.replaceAll('\n', '\\n')}`);

const token = {
  channel: 'apns',
  address: 'aa'.repeat(32),
  voipAddress: 'bb'.repeat(32),
  sandbox: false,
};
const ALERT = { type: 'alert' };
const CALL = { type: 'call', callId: randomUUID() };
const START_S = 1_800_000_000;

/** Gives these answers in turn, and then takes everything. */
async function startService(answers = []) {
  const requests = [];
  const sessions = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    const [status, reason] = answers.shift() ?? [200];
    if (status === 'drop') request.stream.session.destroy();
    else response.writeHead(status).end(reason && JSON.stringify({ reason }));
  }).on('session', (session) => sessions.push(session.on('error', noop)));
  function stop() {
    server.close();
    for (const session of sessions) session.destroy();
  }
  onTestFinished(stop);
  return { url: `http://${await listenOnLoopback(server)}`, requests, sessions, stop };
}

async function setUp(...answers) {
  const [production, sandbox] = await Promise.all([startService(answers), startService()]);
  const time = { now: START_S * 1000 };
  const origins = { production: production.url, sandbox: sandbox.url };
  const proofs = () => uniq(production.requests.map(({ headers }) => headers.authorization));
  return { ...production, sandbox, time, proofs, ...apnsGateway(key, origins, () => time.now) };
}

test('an alert is signed, names nobody, and replaces the one before it', async () => {
  const { send, requests } = await setUp();
  expect(await send(token, ALERT)).toEqual({ status: 'sent' });
  const [{ headers, payload }] = requests;
  expect(payload).toEqual({
    type: 'alert',
    aps: { alert: { 'loc-key': 'New message' }, sound: 'default', 'content-available': 1 },
  });
  expect(headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${token.address}`,
    'apns-topic': 'app.waxwing',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(START_S + 7 * 86_400),
    'apns-collapse-id': 'waiting',
  });
  expect(await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: START_S },
  });
});

test('a call goes to the VoIP token and soon expires, or without one comes as an alert', async () => {
  const { send, requests } = await setUp();
  await send(token, CALL);
  await send({ ...token, voipAddress: undefined }, CALL);
  expect(requests[0].payload).toEqual(CALL);
  expect(requests[0].headers).toMatchObject({
    ':path': `/3/device/${token.voipAddress}`,
    'apns-topic': 'app.waxwing.voip',
    'apns-push-type': 'voip',
    'apns-expiration': String(START_S + 30),
  });
  expect(requests[1]).toMatchObject({
    headers: { 'apns-push-type': 'alert' },
    payload: { ...CALL, aps: { alert: { 'loc-key': 'Incoming call' } } },
  });
});

test("a silent push shows nothing, and a debug build's goes to the sandbox", async () => {
  const { send, requests, sandbox } = await setUp();
  await send({ ...token, sandbox: true }, { type: 'silent' });
  expect(requests).toEqual([]);
  const [{ headers, payload }] = sandbox.requests;
  expect(payload).toEqual({ type: 'silent', aps: { 'content-available': 1 } });
  expect(headers).toMatchObject({ 'apns-push-type': 'background', 'apns-priority': '5' });
});

test.each([
  [410, 'Unregistered', { status: 'gone' }],
  [400, 'BadDeviceToken', { status: 'refused', reason: 'BadDeviceToken' }],
  [400, 'DeviceTokenNotForTopic', { status: 'refused' }],
  [413, 'PayloadTooLarge', { status: 'refused' }],
  [429, 'TooManyRequests', { status: 'postponed', waitMs: MINUTE_MS }],
  [503, undefined, { status: 'postponed', waitMs: 15 * MINUTE_MS }],
])('%i %s is asked once, and means %o', async (status, reason, outcome) => {
  const { send, requests } = await setUp([status, reason]);
  expect(await send(token, ALERT)).toMatchObject(outcome);
  expect(requests).toHaveLength(1);
});

test('one connection and one signature serve until the signature is due', async () => {
  const { send, sessions, time, proofs } = await setUp();
  await Promise.all([send(token, ALERT), send(token, ALERT)]);
  time.now += 20 * MINUTE_MS;
  await send(token, ALERT);
  expect(proofs()).toHaveLength(1);
  time.now += 30 * MINUTE_MS;
  await send(token, ALERT);
  expect([proofs().length, sessions.length]).toEqual([2, 1]);
});

test('pushes that meet an expired signature together share one new one', async () => {
  const expired = [403, 'ExpiredProviderToken'];
  const { send, proofs } = await setUp(expired, expired);
  const outcomes = await Promise.all([send(token, ALERT), send(token, ALERT)]);
  expect(outcomes).toEqual([{ status: 'sent' }, { status: 'sent' }]);
  expect(proofs()).toHaveLength(2);
});

test('a dropped connection is opened again, and a service that is down is an error', async () => {
  const { send, sessions, stop } = await setUp(['drop']);
  expect(await send(token, CALL)).toEqual({ status: 'sent' });
  expect(sessions).toHaveLength(2);
  stop();
  await expect(send(token, CALL)).rejects.toThrow();
});

test.each(['TEAM123456,KEY1234567', `KEY1234567,${pem}`, `team,KEY1234567,${pem}`])(
  'an incomplete key setting is refused (%#)',
  (setting) => {
    expect(pushSettings.APNS_KEY.safeParse(setting).error.message).toContain('.p8 file');
  },
);
