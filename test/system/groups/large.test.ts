import { groupSnapshots } from '@waxwing/api/db/schema/groups';
import { REKEY_AFTER_LEAVE_MS } from '@waxwing/shared/groups/limits';
import { expect, it } from 'vitest';
import { queueCrowd } from '../../support/group-crowd';
import {
  allSee,
  joinByLink,
  linesIn,
  makeGroup,
  post,
  settled,
  textsIn,
} from '../../support/groups';
import { startGroupTests } from './setup';

/** More than one entry admits, and than one request fetches keys for. */
const CROWD = 560;

const { server, cast, logOf } = await startGroupTests('Ana', 'Bénédicte 100%', 'Cleo', 'Dev');
const [ana, ben, cleo, dev] = cast;
const { groups } = ana.messenger;
const groupId = await makeGroup(ana, [ben, dev]);
const link = await groups.links.create(groupId);
await queueCrowd(server, link, CROWD);
await groups.requests.approveAll(groupId);
await allSee([ana, ben, dev], groupId, { memberCount: CROWD + 3 });

it('lets a newcomer start from a checkpoint, without the entries before it', async () => {
  await expect.poll(() => server.db.$count(groupSnapshots)).toBe(1);
  await joinByLink(cleo, link);
  await post(cleo, groupId, 'hello all');
  await expect.poll(() => textsIn(ben, groupId)).toContain('hello all');
  expect(cleo.tap.heard).not.toContain('"type":"accept"');
});

it('pages through every member once, and finds one by any part of a name', async () => {
  const seatIds = [];
  for (let offset = 0; offset !== undefined;) {
    const page = await groups.members.page(groupId, { offset });
    seatIds.push(...page.members.map(({ seatId }) => seatId));
    offset = page.nextOffset;
  }
  const { memberCount } = await groups.get(groupId);
  expect([seatIds.length, new Set(seatIds).size]).toEqual([memberCount, memberCount]);

  for (const search of [' NÉDICTE ', 'ne\u0301dicte', '１００%', '%']) {
    const { members } = await groups.members.page(groupId, { search });
    expect(members).toMatchObject([{ nickname: ben.nickname }]);
  }
});

it('sends a post as one small frame, to which no reader answers', async () => {
  const { id } = await post(ben, groupId, 'small');
  await settled(ana, groupId, id);
  await settled(ben, groupId, (await post(dev, groupId, 'later')).id);
  const envelopes = ben.tap.frames.filter(({ type }) => type === 'envelope');
  expect(envelopes).toHaveLength(2);
  expect(JSON.stringify(envelopes[0]).length).toBeLessThan(1000);
  expect([...ben.tap.asked, ...ana.tap.asked]).toEqual([]);
});

it('removes many with one rekey, reports its progress, and counts them in one line', async () => {
  const { members } = await groups.members.page(groupId, { offset: 400 });
  const { memberCount } = await groups.get(groupId);
  const progress = [];
  const seatIds = members.map(({ seatId }) => seatId);

  await groups.remove(groupId, seatIds, (step) => progress.push(step));

  const total = memberCount - 50;
  expect(progress).toEqual([0, 500, total].map((done) => ({ done, total })));
  await allSee([ben], groupId, { state: 'active', memberCount: total });
  const [added, ...counted] = await linesIn(ben, groupId);
  expect(added.kind).toBe('added');
  expect(counted.length).toBeLessThanOrEqual(2);
  expect(counted.at(-1)).toMatchObject({ kind: 'turnover', left: 50 });
});

it('goes on posting after a leave, and changes the key within the hour', async () => {
  await dev.messenger.groups.leave(groupId);
  dev.goOffline();
  expect(await post(ben, groupId, 'carry on')).toMatchObject({ status: 'sent' });
  expect((await logOf(groupId)).at(-1)).toBe('leave');
  await server.skip(REKEY_AFTER_LEAVE_MS);
  await expect.poll(async () => (await logOf(groupId)).at(-1)).toBe('rekey');
});
