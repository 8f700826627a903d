import { randomBytes } from 'node:crypto';
import { groupChat } from '@waxwing/client/groups/shelves';
import { databaseUrl, prepareDatabase, runSql, siblingUrl } from '@waxwing/dev/database';
import { HOUR_MS } from '@waxwing/shared/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../support/database';
import { joinByLink, linesIn, messagesIn } from '../../support/groups';
import { chatWith, createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';
import { planOf } from '../billing/setup';
import { sideOf } from '../conversations/setup';
import { expectBalancedBooks } from '../wallet/books';
import { holds } from '../wallet/setup';
import { AUTH_SECRET, PHOTO, readSample, restoreStorage, sampledVersions, shownOn } from './sample';

const ROW_COUNTS = `
  SELECT tablename, query_to_xml('SELECT count(*) FROM ' || tablename, true, true, '') AS count
  FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`;

const SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) AS item
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexname FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT conname FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND contype <> 'n'
  UNION SELECT prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  ORDER BY 1`;

describe.each(sampledVersions())('what version %s stored', (version) => {
  const { recordedAt, groupId, phones, database } = readSample(version);
  // An hour on, so that access tokens have lapsed and nothing that waits has.
  const skewMs = recordedAt + HOUR_MS - Date.now();
  const name = `waxwing_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(databaseUrl(), name);
  const restored = [];
  let server, people, rowCounts;

  beforeAll(async () => {
    await runSql(
      siblingUrl(url, 'postgres'),
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
    await runSql(url, database);
    const before = await runSql(url, ROW_COUNTS);
    await prepareDatabase(url);
    rowCounts = { before, after: await runSql(url, ROW_COUNTS) };
    server = await startTestServer({
      settings: { DATABASE_URL: url, AUTH_SECRET },
      parts: { clock: () => Date.now() + skewMs },
    });
    people = createPeople(server);
    for (const { nickname, address, storage } of phones) {
      const phone = await people.install(nickname, { address });
      phone.goOffline();
      phone.skewClock(skewMs);
      await phone.restart(() => restoreStorage(phone, storage));
      restored.push(phone);
    }
  });

  afterAll(async () => {
    await people?.close();
    await server?.close();
    await runSql(siblingUrl(url, 'postgres'), `DROP DATABASE ${name}`);
  });

  test('migrates to the schema of a fresh database, with every row', async () => {
    const fresh = await createThrowawayDatabase();
    onTestFinished(fresh.drop);
    expect(await runSql(url, SCHEMA)).toEqual(await runSql(fresh.url, SCHEMA));
    expect(rowCounts.after).toEqual(expect.arrayContaining(rowCounts.before));
  });

  test('shows on each phone as it did, with no network', async () => {
    expect(await Promise.all(restored.map(shownOn))).toMatchObject(
      phones.map(({ shown }) => shown),
    );
  });

  test('delivers what was waiting, and carries on under the same keys', async () => {
    const [ana, ben, tablet] = restored;
    for (const phone of restored) phone.goOnline();
    const direct = [
      sideOf(ana, chatWith(ben)),
      sideOf(ben, chatWith(ana)),
      sideOf(tablet, chatWith(ben)),
    ];
    const group = restored.map((phone) => sideOf(phone, groupChat(groupId)));
    for (const { lines } of direct) {
      await expect
        .poll(lines)
        .toEqual(expect.arrayContaining(['From the outbox', 'From the queue']));
    }
    for (const { lines } of group) await expect.poll(lines).toContain('From the stream');

    const cleo = await people.signUp('Cleo');
    await joinByLink(cleo, await ana.messenger.groups.links.create(groupId));
    for (const sides of [direct, [...group, sideOf(cleo, groupChat(groupId))]]) {
      const ids = await Promise.all(sides.map(({ say }) => say('After the update')));
      await Promise.all(sides.flatMap(({ has }) => ids.map((id) => has(id))));
    }
    expect(await linesIn(ben, ana.userId)).toEqual([]);
  });

  test('still holds its photos, coins and membership', async () => {
    const [ana, ben] = restored;
    const ofType = async (chatId, type) =>
      (await messagesIn(ben, chatId)).filter(({ content }) => content.type === type);
    const photos = await ofType(ana.userId, 'image');
    const opened = await Promise.all(photos.map((photo) => ben.messenger.media.open(photo)));
    expect(opened.map((bytes) => new Uint8Array(bytes))).toEqual([PHOTO, PHOTO]);

    const [bag] = await ofType(groupId, 'luckybag');
    await ben.messenger.wallet.claim(groupId, bag.id);
    await holds(ben, 7, 10);
    await holds(ana, 83);
    await expectBalancedBooks(server);
    expect(await planOf(ana)).toMatchObject({ tier: 'svip', state: 'active' });
  });
});
