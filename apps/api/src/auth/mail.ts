import { SECOND_MS } from '@waxwing/shared/time';
import { createTransport } from 'nodemailer';
import { isLoopback, type AuthSettings } from './settings';

export interface Mail {
  send: (message: { to: string; subject: string; text: string }) => Promise<void>;
}

/** Shorter than the app waits, so that it hears of a failure before it asks again. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function smtpMail(settings: Pick<AuthSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mail {
  const url = new URL(settings.SMTP_URL);
  const login = { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) };
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback(url),
    auth: login.user ? login : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...message });
    },
  };
}
