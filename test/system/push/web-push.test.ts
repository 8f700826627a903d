import 'reflect-metadata';
import { createECDH, KeyObject, randomBytes, randomUUID, subtle } from 'node:crypto';
import { Agent, createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { webPushGateway } from '@waxwing/api/push/web/gateway';
import { serverKeysFrom } from '@waxwing/api/push/web/server-keys';
import { listenOnLoopback, LOOPBACK } from '@waxwing/dev/loopback';
import { MINUTE_MS } from '@waxwing/shared/time';
import ece from 'http_ece';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const NOW = Date.UTC(2027, 0, 1);
const ALERT = { type: 'alert' };
const settings = { AUTH_SECRET: randomUUID(), CONTACT_EMAIL: 'hello@waxwing.test' };

const tlsKeys = await subtle.generateKey(P256, true, ['sign']);
const certificate = await X509CertificateGenerator.createSelfSigned({
  name: 'CN=Local push service',
  keys: tlsKeys,
  signingAlgorithm: P256,
  extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: LOOPBACK }])],
});
const tls = {
  cert: certificate.toString('pem'),
  key: KeyObject.from(tlsKeys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
};

const phoneKeys = createECDH('prime256v1');
const publicKey = phoneKeys.generateKeys('base64url');
const authSecret = randomBytes(16).toString('base64url');
const tokenAt = (host) => ({
  channel: 'webPush',
  address: `https://${host}/up/1`,
  publicKey,
  authSecret,
});

const { send } = webPushGateway(settings, () => NOW, new Agent({ ca: tls.cert }));

async function startService(status = 201, headers = {}) {
  const seen = { connections: 0, requests: [] };
  const server = createServer(tls, async (request, response) => {
    seen.requests.push({ headers: request.headers, body: await buffer(request) });
    response.writeHead(status, headers).end();
  }).on('connection', () => seen.connections++);
  onTestFinished(() => server.close().closeAllConnections());
  return { host: await listenOnLoopback(server), seen };
}

test('a push is sealed to the phone, and signed with the key that it subscribed to', async () => {
  const { host, seen } = await startService();
  const call = { type: 'call', callId: randomUUID() };
  expect(await send(tokenAt(host), call)).toEqual({ status: 'sent' });

  const [{ headers, body }] = seen.requests;
  const opened = ece.decrypt(body, { version: 'aes128gcm', privateKey: phoneKeys, authSecret });
  expect(JSON.parse(opened)).toEqual(call);
  expect(headers).toMatchObject({ 'content-encoding': 'aes128gcm', ttl: '30', urgency: 'high' });

  const [, jwt, serverKey] = headers.authorization.match(/^vapid t=(.+), k=([\w-]{87})$/);
  expect(serverKey).toBe(serverKeysFrom(settings.AUTH_SECRET).publicKey);
  const key = await subtle.importKey('raw', Buffer.from(serverKey, 'base64url'), P256, false, [
    'verify',
  ]);
  const { payload } = await jwtVerify(jwt, key);
  expect(payload).toMatchObject({ aud: `https://${host}`, sub: 'mailto:hello@waxwing.test' });
});

test('a silent push is less urgent than an alert, and cannot replace one', async () => {
  const { host, seen } = await startService();
  await send(tokenAt(host), ALERT);
  await send(tokenAt(host), { type: 'silent' });
  const [alert, silent] = seen.requests.map(({ headers }) => headers);
  expect([alert.urgency, silent.urgency, alert.ttl]).toEqual(['high', 'normal', '604800']);
  expect(alert.topic).not.toBe(silent.topic);
});

const inFiveMinutes = new Date(NOW + 5 * MINUTE_MS).toUTCString();

test.each([
  [404, {}, { status: 'gone' }],
  [410, {}, { status: 'gone' }],
  [403, {}, { status: 'refused' }],
  [413, {}, { status: 'refused' }],
  [307, { location: '/elsewhere' }, { status: 'refused' }],
  [429, { 'retry-after': '120' }, { status: 'postponed', waitMs: 2 * MINUTE_MS }],
  [429, { 'retry-after': '999999' }, { status: 'postponed', waitMs: 15 * MINUTE_MS }],
  [503, { 'retry-after': inFiveMinutes }, { status: 'postponed', waitMs: 5 * MINUTE_MS }],
  [500, {}, { status: 'postponed', waitMs: MINUTE_MS }],
])('%i with %o is asked once, and means %o', async (status, headers, outcome) => {
  const { host, seen } = await startService(status, headers);
  expect(await send(tokenAt(host), ALERT)).toMatchObject(outcome);
  expect(seen.requests).toHaveLength(1);
});

test.each([LOOPBACK, 'localhost', '[::ffff:127.0.0.1]', '2130706433', '0x7f.1'])(
  'the server will not connect to a private address spelt %s',
  async (spelling) => {
    const { host, seen } = await startService();
    const guarded = webPushGateway(settings, () => NOW);
    const token = tokenAt(host.replace(LOOPBACK, spelling));
    await expect(guarded.send(token, ALERT)).rejects.toThrow('private IP address');
    expect(seen.connections).toBe(0);
  },
);
