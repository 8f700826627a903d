import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { smtpMail } from './auth/mail';
import { gatewaySms } from './auth/sms';
import { realStores } from './billing/stores';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { realGateways } from './push/real-gateways';
import { startServer } from './server';
import { BadSettings, readSettings } from './settings';

const MIGRATIONS = fileURLToPath(new URL('../../../infra/migrations', import.meta.url));
const PAGES = fileURLToPath(new URL('../../backoffice/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  if (!settings.TURN_URLS) log.warn('TURN_URLS is not set, so no phone can connect a call');
  await migrate(settings.DATABASE_URL, MIGRATIONS);
  const server = await startServer(settings, {
    clock: Date.now,
    log,
    mail: smtpMail(settings),
    sms: gatewaySms(settings),
    pushGateways: realGateways(settings),
    pagesDirectory: PAGES,
    ...realStores(settings),
  });
  log.info({ url: server.url }, 'listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('draining');
  await server.drain();
  await server.close();
} catch (error) {
  if (!(error instanceof BadSettings)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
