import { createLog } from '@waxwing/api/log';
import { openContext } from '@waxwing/api/server';
import { readSettings } from '@waxwing/api/settings';
import { createIfMissing } from '@waxwing/dev/database';
import { Inbox } from '@waxwing/dev/inbox/inbox';
import { startMailCatcher } from '@waxwing/dev/inbox/mail-catcher';
import { LOOPBACK } from '@waxwing/dev/loopback';
import { Resources } from '@waxwing/dev/resources';
import { range } from 'es-toolkit';
import { afterAll } from 'vitest';
import { createThrowawayDatabase } from '../../support/database';
import { TEST_SETTINGS } from '../../support/server';
import { startServerProcess } from '../../support/server-process';
import { freePort, startProgram } from '../program';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** For one test file: built servers that start together on an empty database and one Redis. */
export async function startCluster(size: number) {
  const resources = new Resources();
  afterAll(() => resources.close());
  return assemble(resources, size).catch(async (error: unknown) => {
    await resources.close();
    throw error;
  });
}

async function assemble({ own }: Resources, size: number) {
  const redisPort = await freePort();
  const redisOptions = ['--bind', LOOPBACK, '--port', String(redisPort), '--save', ''];
  const startRedis = async () => own(await startProgram('redis-server', redisOptions, redisPort));
  let redis = await startRedis();

  const inbox = new Inbox();
  const settings = {
    ...TEST_SETTINGS,
    DATABASE_URL: await createThrowawayDatabase(createIfMissing).then(
      ({ url, drop }) => own({ url, close: drop }).url,
    ),
    DATABASE_POOL_SIZE: '6',
    REDIS_URL: `redis://${LOOPBACK}:${redisPort}`,
    SMTP_URL: own(await startMailCatcher(inbox)).url,
    LOG_LEVEL: 'debug',
    DRAIN_SECONDS: '1',
  };

  async function startServer(changes: Record<string, string> = {}) {
    const server = await startServerProcess('built', { ...settings, ...changes });
    own({ close: () => server.stop('SIGKILL') });
    return server;
  }
  const servers = await Promise.all(range(size).map(() => startServer()));

  const parts = { clock: Date.now, log: createLog('silent') };
  const { context, disconnect } = await openContext(readSettings(settings), parts);
  own({ close: disconnect });

  return {
    own,
    inbox,
    settings,
    servers,
    startServer,
    /** For seeding and looking. It serves nobody, and runs no jobs. */
    context,
    async withoutRedis(meanwhile: () => Promise<unknown>) {
      await redis.close();
      await meanwhile().finally(async () => (redis = await startRedis()));
    },
  };
}
