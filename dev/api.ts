import { smtpMail } from '@waxwing/api/auth/mail';
import { gatewaySms } from '@waxwing/api/auth/sms';
import { createLog } from '@waxwing/api/log';
import { startServer } from '@waxwing/api/server';
import { readSettings } from '@waxwing/api/settings';
import type { Inbox } from './inbox/inbox';
import { startMailCatcher } from './inbox/mail-catcher';
import { startSmsGateway } from './inbox/sms-gateway';
import { LOOPBACK } from './loopback';
import { LocalPushService } from './push/local-push-service';
import type { Resources } from './resources';
import { TEST_OPERATOR } from './samples/operator';
import { createLocalAppStore, serveCounter } from './stores/local-app-store';

/** The real server. Its mail and texts end in the inbox, and it believes the local store. */
export async function startApi(
  { own }: Resources,
  databaseUrl: string,
  inbox: Inbox,
  pagesDirectory?: string,
) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    // Fixed, so that a restart signs no phone out.
    AUTH_SECRET: 'for development on loopback, and nothing else',
    MAIL_FROM: 'codes@waxwing.test',
    CONTACT_EMAIL: 'hello@waxwing.test',
    OPERATOR_EMAILS: TEST_OPERATOR,
    SMTP_URL: own(await startMailCatcher(inbox)).url,
    SMS_GATEWAY_URL: own(await startSmsGateway(inbox)).url,
  });
  const store = await createLocalAppStore();
  const pushService = new LocalPushService();
  const parts = {
    clock: Date.now,
    log: createLog(settings.LOG_LEVEL),
    mail: smtpMail(settings),
    sms: gatewaySms(settings),
    pagesDirectory,
    appStore: store.verifier,
    pushGateways: { webPush: pushService },
  };
  const server = own(await startServer(settings, parts));
  const counter = own(await serveCounter(store.counterFor(server.url, parts.clock)));
  return { ...server, storeUrl: counter.url, pushService };
}
