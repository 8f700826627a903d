import { createLog } from '@waxwing/api/log';
import type { ServerParts } from '@waxwing/api/parts';
import { startServer } from '@waxwing/api/server';
import { readSettings } from '@waxwing/api/settings';
import { Inbox } from '@waxwing/dev/inbox/inbox';
import { randomBytes } from 'node:crypto';
import { createThrowawayDatabase, dumpDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Options {
  /** With a DATABASE_URL, this becomes one more server on that database. */
  settings?: Record<string, string>;
  parts?: Partial<ServerParts>;
}

export const TEST_SETTINGS = {
  PORT: '0',
  PEOPLE_PER_ADDRESS: '100000',
  AUTH_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'codes@waxwing.test',
  CONTACT_EMAIL: 'hello@waxwing.test',
};

/** Takes the place of both the mail server and the SMS gateway. */
const courierTo = (inbox: Inbox) => ({
  send: ({ to, text }: { to: string; text: string }) => {
    inbox.receive(to, text);
    return Promise.resolve();
  },
});

/** The real server on a throwaway database, with a clock that tests can move. */
export async function startTestServer({ settings = {}, parts }: Options = {}) {
  const database = settings.DATABASE_URL ? undefined : await createThrowawayDatabase();
  const logLines: string[] = [];
  const write = (line: string) => {
    logLines.push(line);
    if (process.env.SERVER_LOG) process.stderr.write(line);
  };
  const inbox = new Inbox();
  const courier = courierTo(inbox);
  let skippedMs = 0;
  const clock = () => Date.now() + skippedMs;

  const server = await startServer(
    readSettings({ ...TEST_SETTINGS, DATABASE_URL: database?.url, ...settings }),
    { clock, log: createLog('debug', { write }), mail: courier, sms: courier, ...parts },
  );

  return {
    ...server,
    db: server.context.db,
    clock,
    inbox,
    log: () => logLines.join(''),
    dump: () => dumpDatabase(server.context.db),
    /** As between two runs of the timed work. */
    moveClock: (ms: number) => void (skippedMs += ms),
    /** Moves the clock on, then does the timed work once. */
    async skip(ms: number) {
      skippedMs += ms;
      for (const job of server.jobs) await job.run();
    },
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}
