import { afterAll, afterEach, expect, it } from 'vitest';
import { allSee, linesIn, makeGroup, post, seatOf, settled, textsIn } from '../../support/groups';
import { befriend, createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
const people = createPeople(server);
afterEach(people.close);
afterAll(server.close);

it('lets three people chat, and leaves no plaintext on the server or at rest', async () => {
  const everyone = await people.contacts('Ana', 'Ben', 'Cleo');
  const [ana, ben, cleo] = everyone;
  const groupId = await makeGroup(ana, [ben, cleo]);

  const texts = ['a waxwing on the rowan', 'where exactly?', 'bringing the long lens'];
  for (const [turn, text] of texts.entries()) await post(everyone[turn], groupId, text);

  for (const person of everyone) await expect.poll(() => textsIn(person, groupId)).toEqual(texts);
  const kept = (await server.dump()) + server.log() + (await ben.dumpStorage());
  for (const text of texts) expect(kept).not.toContain(text);
});

it('names the author of a post by seat, also offline and after a restart', async () => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const groupId = await makeGroup(ana, [ben, cleo]);
  const { id } = await post(ben, groupId, 'hello');
  const { senderId } = await settled(cleo, groupId, id);

  cleo.goOffline();
  await cleo.restart();

  expect(senderId).toBe(await seatOf(ben, groupId));
  expect(await cleo.messenger.groups.profiles(groupId, [senderId])).toMatchObject({
    [senderId]: { nickname: 'Ben' },
  });
  expect(await cleo.messenger.groups.get(groupId)).toMatchObject({
    name: 'Birders',
    memberCount: 3,
    myRole: 'member',
  });
});

it('gives a contact who is added while offline every post from then on', async () => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const groupId = await makeGroup(ana, [ben]);
  await post(ben, groupId, 'before');
  cleo.goOffline();

  await ana.messenger.groups.add(groupId, [cleo.userId]);
  await post(ben, groupId, 'after the add');
  await ana.messenger.groups.remove(groupId, [await seatOf(ben, groupId)]);
  await post(ana, groupId, 'after a rekey');
  cleo.goOnline();

  await expect.poll(() => textsIn(cleo, groupId)).toEqual(['after the add', 'after a rekey']);
  expect(await post(cleo, groupId, 'here')).toMatchObject({ status: 'sent' });
});

it('adds those who are contacts, and says why not the others', async () => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const stranger = await people.signUp('Stranger');
  const groupId = await makeGroup(ana, [ben]);

  const userIds = [ben.userId, cleo.userId, stranger.userId];
  const { refused } = await ana.messenger.groups.add(groupId, userIds);

  expect(Object.fromEntries(refused.map(({ userId, refusal }) => [userId, refusal.code]))).toEqual({
    [ben.userId]: 'ALREADY_A_MEMBER',
    [stranger.userId]: 'NOT_A_CONTACT',
  });
  await allSee([ana, ben, cleo], groupId, { memberCount: 3 });
});

it.each(['left', 'removed'])('ends the conversation for a member who has %s', async (state) => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const groupId = await makeGroup(ana, [ben, cleo]);
  await post(ana, groupId, 'for all three');

  if (state === 'left') await cleo.messenger.groups.leave(groupId);
  else await ana.messenger.groups.remove(groupId, [await seatOf(cleo, groupId)]);
  await post(ben, groupId, 'for the two of us');

  await expect.poll(() => textsIn(ana, groupId)).toEqual(['for all three', 'for the two of us']);
  await allSee([cleo], groupId, { state, postBlock: { code: 'NOT_A_MEMBER' } });
  expect(await post(cleo, groupId, 'wait')).toMatchObject({ failure: 'NOT_A_MEMBER' });
  expect(await textsIn(cleo, groupId)).toEqual(['for all three']);
  for (const person of [ana, ben, cleo]) {
    expect((await linesIn(person, groupId)).at(-1).kind).toBe(state);
  }
});

it('lets a provisional seat lapse when its maker leaves first', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const dev = await people.signUp('Dev');
  await befriend(ben, dev);
  const groupId = await makeGroup(ana, [ben]);
  dev.goOffline();
  await ben.messenger.groups.add(groupId, [dev.userId]);
  await allSee([ana], groupId, { memberCount: 3 });

  await ben.messenger.groups.leave(groupId);
  await post(ana, groupId, 'alone again');
  dev.goOnline();

  await allSee([ana], groupId, { memberCount: 1 });
  await allSee([dev], groupId, { state: 'removed' });
  expect(await textsIn(dev, groupId)).toEqual([]);
});

it('cleans a typed name, and refuses one that is empty or too long', async () => {
  const { groups } = (await people.signUp('Ana')).messenger;
  const groupId = await groups.create('  \u202EGarden\n birds ');
  expect((await groups.get(groupId)).name).toBe('Garden birds');
  for (const name of [' ', '🐦'.repeat(51)]) {
    await expect(groups.create(name)).rejects.toMatchObject({ code: 'BAD_GROUP_NAME' });
  }
});
