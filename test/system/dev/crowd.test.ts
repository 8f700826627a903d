import { gatherCrowd } from '@waxwing/dev/crowd/gather';
import { CROWD_CHAT } from '@waxwing/dev/samples/script';
import { afterAll, expect, it } from 'vitest';
import { allSee, makeGroup, textsIn } from '../../support/groups';
import { createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
const people = createPeople(server);
const ana = await people.signUp('Ana');
const { groups } = ana.messenger;

afterAll(async () => {
  await people.close();
  await server.close();
});

it('fills a group with members whose posts a real client accepts', async () => {
  const groupId = await makeGroup(ana);
  await gatherCrowd(server, { link: await groups.links.create(groupId), size: 20 });
  await allSee([ana], groupId, { memberCount: 20 });
  const named = CROWD_CHAT.filter(({ anonymous }) => !anonymous).map(({ text }) => text);
  await expect.poll(() => textsIn(ana, groupId)).toEqual(named);
});

it('leaves them on the list of requests where joins are approved', async () => {
  const groupId = await makeGroup(ana);
  await groups.changeSettings(groupId, { approveJoins: true });
  const order = { link: await groups.links.create(groupId), size: 5 };
  expect(await gatherCrowd(server, order)).toBe('4 have asked to join.');
  expect((await groups.requests.list(groupId)).total).toBe(4);
});
