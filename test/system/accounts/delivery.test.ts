import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { smtpMail } from '@waxwing/api/auth/mail';
import { gatewaySms } from '@waxwing/api/auth/sms';
import { readSettings } from '@waxwing/api/settings';
import { Inbox } from '@waxwing/dev/inbox/inbox';
import { startMailCatcher } from '@waxwing/dev/inbox/mail-catcher';
import { serveOnLoopback } from '@waxwing/dev/loopback';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startAccountTests } from './setup';

const BOUNCING = 'nobody@example.com';

const inbox = new Inbox();
const catcher = await startMailCatcher(inbox);
afterAll(catcher.close);

const smtp = smtpMail({ SMTP_URL: catcher.url, MAIL_FROM: 'Waxwing <codes@waxwing.test>' });
const mail = {
  async send(message) {
    if (message.to === BOUNCING) throw new Error(`550 <${message.to}>: no such mailbox`);
    await smtp.send(message);
  },
};
const { server, ask } = await startAccountTests({ parts: { mail, sms: gatewaySms({}) } });

async function startGateway(status) {
  const received = [];
  const gateway = await serveOnLoopback(
    createServer(async (request, response) => {
      received.push({ authorization: request.headers.authorization, body: await json(request) });
      response.writeHead(status, { location: '/elsewhere' }).end();
    }),
  );
  onTestFinished(gateway.close);
  return { received, sms: gatewaySms({ SMS_GATEWAY_URL: gateway.url, SMS_GATEWAY_TOKEN: 'key' }) };
}

it('signs in with a code that travelled by SMTP', async () => {
  const address = 'noor@example.com';
  await ask('POST /auth/request-code', { address });
  const answer = await ask('POST /auth/verify', { address, code: inbox.codeFor(address) });
  expect(answer.status).toBe(200);
});

it('says that mail failed, and logs why without the address', async () => {
  expect(await ask('POST /auth/request-code', { address: BOUNCING })).toMatchObject({
    code: 'CODE_NOT_SENT',
  });
  expect(server.log()).toContain('no such mailbox');
  expect(server.log()).not.toContain(BOUNCING);
});

it('asks for an e-mail address when it has no SMS gateway', async () => {
  expect(await ask('POST /auth/request-code', { address: '+447400123456' })).toMatchObject({
    code: 'SMS_UNAVAILABLE',
  });
});

it('posts a text to the gateway with its token', async () => {
  const { received, sms } = await startGateway(202);
  const body = { to: '+447400123456', text: '123456' };
  await sms.send(body);
  expect(received).toEqual([{ authorization: 'Bearer key', body }]);
});

it.each([307, 500])('takes a gateway’s %i as a failure', async (status) => {
  const { received, sms } = await startGateway(status);
  await expect(sms.send({ to: '+447400123456', text: '123456' })).rejects.toThrow(String(status));
  expect(received).toHaveLength(1);
});

it('lists a weak secret, missing mail and a gateway without TLS at once', () => {
  const environment = {
    DATABASE_URL: 'postgres://localhost/waxwing',
    AUTH_SECRET: 'short',
    SMS_GATEWAY_URL: 'http://sms.invalid',
  };
  expect(() => readSettings(environment)).toThrow(
    /AUTH_SECRET.*SMTP_URL.*MAIL_FROM.*SMS_GATEWAY_URL: must use https/s,
  );
});
