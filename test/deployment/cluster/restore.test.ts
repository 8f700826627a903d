import { createIfMissing } from '@waxwing/dev/database';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../support/database';
import { makeGroup, post, textsIn } from '../../support/groups';
import { createPeople } from '../../support/people';
import { startBalancer } from './balancer';
import { startCluster } from './cluster';

const AFTER_RESTORE = fileURLToPath(new URL('../../../infra/after-restore.sql', import.meta.url));

const { own, inbox, settings, servers, startServer } = await startCluster(1);

async function restore(backup) {
  await servers[0].kill();
  const { url, drop } = await createThrowawayDatabase(createIfMissing);
  own({ close: drop });
  execFileSync('pg_restore', ['--single-transaction', '--dbname', url], { input: backup });
  execFileSync('psql', ['--set', 'ON_ERROR_STOP=1', '--file', AFTER_RESTORE, url]);
  servers[0] = await startServer({ DATABASE_URL: url });
}

test('phones that have seen more than a backup holds miss nothing sent after its restore', async () => {
  const people = own(createPeople({ url: own(await startBalancer(servers)).url, inbox }));
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const groupId = await makeGroup(ana, [ben]);
  const said = [];
  async function say(text) {
    said.push(text);
    await ana.messenger.messages.sendText({ kind: 'direct', id: ben.userId }, text);
    await post(ana, groupId, text);
    for (const chatId of [ana.userId, groupId]) {
      await expect.poll(() => textsIn(ben, chatId)).toEqual(said);
    }
  }

  await say('before the backup');
  const backup = execFileSync('pg_dump', ['--format=custom', settings.DATABASE_URL], {
    maxBuffer: Infinity,
  });
  await say('after the backup');

  for (const text of ['after the restore', 'after restoring the same backup again']) {
    for (const person of [ana, ben]) person.goOffline();
    await restore(backup);
    for (const person of [ana, ben]) person.goOnline();
    await say(text);
  }
});
