import { LOOPBACK } from '@waxwing/dev/loopback';
import { Resources } from '@waxwing/dev/resources';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { afterAll, expect, test } from 'vitest';
import { befriend, createPeople } from '../../support/people';
import { ScriptedMedia } from '../../support/scripted-media';
import { startTestServer } from '../../support/server';
import { allAre, callLinesIn, dial, endsAs } from '../../system/calls/setup';
import { freePort, startProgram } from '../program';

const resources = new Resources();
const { own } = resources;
afterAll(() => resources.close());

const port = await freePort();
own(
  await startProgram('redis-server', ['--bind', LOOPBACK, '--port', `${port}`, '--save', ''], port),
);
const REDIS_URL = `redis://${LOOPBACK}:${port}`;
const one = own(await startTestServer({ settings: { REDIS_URL } }));
const { DATABASE_URL } = one.context.settings;
const other = own(await startTestServer({ settings: { REDIS_URL, DATABASE_URL } }));

const ana = await own(createPeople(one)).signUp('Ana', { callMedia: new ScriptedMedia() });
const ben = await own(createPeople(other)).signUp('Ben', { callMedia: new ScriptedMedia() });
await befriend(ana, ben);

test('two who call each other at once through different servers get one call', async () => {
  await Promise.all([dial(ana, ben), dial(ben, ana)]);
  await allAre('connected', ana, ben);
  ana.messenger.calls.hangUp();
  await endsAs('completed', ben);
  await expect.poll(() => callLinesIn(ben, ana.userId)).toHaveLength(1);
});

test('one server times out a call that another started', async () => {
  await dial(ana, ben);
  await allAre('incoming', ben);
  await other.skip(RING_TIMEOUT_MS);
  await endsAs('missed', ana, ben);
});
