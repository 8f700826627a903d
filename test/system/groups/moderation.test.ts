import { users } from '@waxwing/api/db/schema/accounts';
import { forgetMember } from '@waxwing/api/groups/forget-member';
import { groupChat } from '@waxwing/client/groups/shelves';
import { MUTE_RATE } from '@waxwing/shared/groups/limits';
import { DAY_MS, MINUTE_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  allSee,
  linesIn,
  makeGroup,
  messagesIn,
  post,
  seatOf,
  settled,
  textsIn,
} from '../../support/groups';
import { befriend } from '../../support/people';
import { codeOf, startGroupTests } from './setup';

const { server, cast, signUp } = await startGroupTests('Ana', 'Ben', 'Cleo', 'Dev');
const [ana, ben, cleo, dev] = cast;
await befriend(cleo, dev);
const [owner, admin, member] = cast.map(({ messenger }) => messenger.groups);
let groupId, bensSeat, cleosSeat, devsSeat;

beforeEach(async () => {
  groupId = await makeGroup(ana, [ben, cleo, dev]);
  [, bensSeat, cleosSeat, devsSeat] = await Promise.all(cast.map((one) => seatOf(one, groupId)));
  await owner.appointAdmin(groupId, bensSeat);
  await allSee([ben], groupId, { myRole: 'admin' });
});

describe('roles', () => {
  it('lists the owner and admins first, and takes the rights of a demoted admin', async () => {
    const { members } = await member.members.page(groupId);
    expect(members.map(({ nickname, role, mine }) => [nickname, role, mine])).toEqual([
      ['Ana', 'owner', false],
      ['Ben', 'admin', false],
      ['Cleo', 'member', true],
      ['Dev', 'member', false],
    ]);
    await owner.demoteAdmin(groupId, bensSeat);
    expect(await codeOf(admin.changeSettings(groupId, { name: 'Mine' }))).toBe('ADMINS_ONLY');
  });

  it('lets the owner leave only once ownership has passed on', async () => {
    expect(await codeOf(owner.leave(groupId))).toBe('OWNER_MUST_STAY');
    await owner.transferOwnership(groupId, cleosSeat);
    await owner.leave(groupId);
    await allSee([cleo], groupId, { myRole: 'owner', memberCount: 3 });
  });

  it("passes a deleted account's groups to an admin or to its chosen heir, or dissolves them", async () => {
    const eve = await signUp('Eve');
    await befriend(eve, ben);
    const handedOver = await makeGroup(eve, [ben]);
    await eve.messenger.groups.handOverAll();
    const [withAdmin, without] = [await makeGroup(eve, [ben]), await makeGroup(eve, [ben])];
    await eve.messenger.groups.appointAdmin(withAdmin, await seatOf(ben, withAdmin));
    eve.goOffline();

    await server.context.transact((tx) => forgetMember(server.context, tx, eve.userId));

    for (const id of [handedOver, withAdmin]) {
      await allSee([ben], id, { myRole: 'owner', memberCount: 1, state: 'active' });
    }
    await allSee([ben], without, { state: 'dissolved' });
    const deleted = await server.db.delete(users).where(eq(users.id, eve.userId)).returning();
    expect(deleted).toHaveLength(1);
  });

  it('dissolves for everyone, after the last post, and keeps their history', async () => {
    const link = await owner.links.create(groupId);
    dev.goOffline();
    await post(ana, groupId, 'farewell');
    expect(await codeOf(admin.dissolve(groupId))).toBe('OWNER_ONLY');
    await owner.dissolve(groupId);
    dev.goOnline();

    await allSee(cast, groupId, { state: 'dissolved', name: 'Birders' });
    expect(await post(dev, groupId, 'hello?')).toMatchObject({ failure: 'DISSOLVED' });
    expect(await textsIn(dev, groupId)).toEqual(['farewell']);
    expect(await codeOf(member.joining.join(link))).toBe('LINK_REVOKED');
    expect(await codeOf(owner.members.page(groupId))).toBe('NOT_A_MEMBER');
  });
});

describe('a mute', () => {
  it('blocks the composer, has the server answer MUTED, and ends by itself', async () => {
    await admin.mute(groupId, cleosSeat, 10 * MINUTE_MS);
    const { mutedUntil: until } = await admin.members.get(groupId, cleosSeat);

    await allSee([cleo], groupId, { mutedUntil: until, postBlock: { code: 'MUTED', until } });
    expect(await post(cleo, groupId, 'forced')).toMatchObject({ failure: 'MUTED' });
    expect(cleo.tap.frames).toContainEqual(expect.objectContaining({ code: 'MUTED', until }));
    await expect
      .poll(() => linesIn(dev, groupId))
      .toContainEqual({ kind: 'muted', by: bensSeat, seatId: cleosSeat, until });

    await server.skip(10 * MINUTE_MS);
    await post(cleo, groupId, 'back');
    await expect.poll(() => textsIn(dev, groupId)).toEqual(['back']);
  });

  it('can be lifted, but not by leaving and coming back', async () => {
    const link = await owner.links.create(groupId);
    for (const seatId of [cleosSeat, devsSeat]) await admin.mute(groupId, seatId, DAY_MS);
    await admin.unmute(groupId, devsSeat);
    await member.leave(groupId);
    expect(await post(dev, groupId, 'thanks')).toMatchObject({ status: 'sent' });
    expect(await codeOf(member.joining.join(link))).toBe('MUTED');
  });

  it('lets its subject take a post back, but neither edit nor react', async () => {
    const { id } = await post(cleo, groupId, 'rash');
    await post(cleo, groupId, 'fair');
    await admin.mute(groupId, cleosSeat, DAY_MS);
    const [{ messages }, chat] = [cleo.messenger, groupChat(groupId)];

    expect(await codeOf(messages.edit(chat, id, 'ruder'))).toBe('MUTED');
    expect(await codeOf(messages.react(chat, id, '😡'))).toBe('MUTED');
    await messages.unsend(chat, id);
    await expect.poll(() => textsIn(dev, groupId)).toEqual(['fair']);
  });

  it('is limited in rate, which lifting one is not', async () => {
    const who = `${groupId}:${ben.userId}`;
    await server.context.limiter.spend('mute', who, MUTE_RATE, MUTE_RATE.count - 1);
    await admin.mute(groupId, cleosSeat, DAY_MS);
    expect(await codeOf(admin.mute(groupId, devsSeat, DAY_MS))).toBe('RATE_LIMITED');
    expect(await codeOf(admin.unmute(groupId, cleosSeat))).toBe('accepted');
  });
});

describe('a removal', () => {
  it('keeps the member out by link and by contact, until an admin adds them back', async () => {
    const link = await owner.links.create(groupId);
    await admin.remove(groupId, [devsSeat]);

    expect(await codeOf(dev.messenger.groups.joining.join(link))).toBe('REMOVED_FROM_GROUP');
    expect((await member.add(groupId, [dev.userId])).refused).toMatchObject([
      { refusal: { code: 'REMOVED_FROM_GROUP' } },
    ]);
    expect(await codeOf(dev.messenger.groups.members.page(groupId))).toBe('NOT_A_MEMBER');

    await owner.add(groupId, [dev.userId]);
    await allSee([dev], groupId, { state: 'active', memberCount: 4 });
  });

  it('and a return, both while offline, cost the member only the posts in between', async () => {
    dev.goOffline();
    await post(ana, groupId, 'unread');
    await owner.remove(groupId, [cleosSeat]);
    await post(ana, groupId, 'under a key not yet fetched');
    await owner.remove(groupId, [devsSeat]);
    const { id: withheld } = await post(ana, groupId, 'while out');
    await owner.changeSettings(groupId, { lifetimeMs: DAY_MS });
    await owner.add(groupId, [dev.userId]);
    await post(ana, groupId, 'welcome back');
    dev.goOnline();
    await expect
      .poll(() => textsIn(dev, groupId))
      .toEqual(['unread', 'under a key not yet fetched', 'welcome back']);
    expect(dev.tap.heard).not.toContain(withheld);
    const chat = await dev.messenger.conversations.get(groupChat(groupId));
    expect(chat).toMatchObject({ lifetimeMs: DAY_MS });
    expect(await post(dev, groupId, 'thanks')).toMatchObject({ status: 'sent' });
  });

  it('by two admins at once takes effect once', async () => {
    await Promise.all([
      owner.remove(groupId, [cleosSeat, devsSeat]),
      admin.remove(groupId, [devsSeat]),
    ]);
    await allSee([ana, ben], groupId, { state: 'active', memberCount: 2 });
  });
});

it('lets an admin, and no other member, delete a post for everyone', async () => {
  const { id } = await post(dev, groupId, 'spam');
  await post(dev, groupId, 'fine');
  expect(await codeOf(member.deletePost(groupId, id))).toBe('ADMINS_ONLY');
  await admin.deletePost(groupId, id);
  for (const person of cast) await expect.poll(() => textsIn(person, groupId)).toEqual(['fine']);
});

it('lets only admins post when that is set', async () => {
  await admin.changeSettings(groupId, { onlyAdminsPost: true });
  await allSee([cleo], groupId, { postBlock: { code: 'ONLY_ADMINS_POST' } });
  expect(await post(cleo, groupId, 'me too')).toMatchObject({ failure: 'ONLY_ADMINS_POST' });
  expect(await post(ben, groupId, 'notice')).toMatchObject({ status: 'sent' });
});

it('spaces the posts of members in slow mode, even those sent together', async () => {
  await admin.changeSettings(groupId, { slowModeMs: 5 * MINUTE_MS });
  await allSee([cleo], groupId, { slowModeMs: 5 * MINUTE_MS });
  cleo.goOffline();
  const send = (text) => cleo.messenger.messages.sendText(groupChat(groupId), text);
  const ids = [await send('one'), await send('two')];
  cleo.goOnline();

  const { sentAt } = await settled(cleo, groupId, ids[0]);
  expect(await settled(cleo, groupId, ids[1])).toMatchObject({ failure: 'SLOW_MODE' });
  await allSee([cleo], groupId, {
    postBlock: { code: 'SLOW_MODE', until: sentAt + 5 * MINUTE_MS },
  });
  for (const text of ['a', 'b']) expect((await post(ben, groupId, text)).status).toBe('sent');
  await server.skip(5 * MINUTE_MS);
  expect(await post(cleo, groupId, 'three')).toMatchObject({ status: 'sent' });
});

it('shows everyone the latest description, which the server cannot read', async () => {
  await admin.describe(groupId, 'Rowan berries first');
  await admin.describe(groupId, '  Cotoneaster second ');
  await owner.remove(groupId, [devsSeat]);
  await allSee([ana, cleo], groupId, { description: 'Cotoneaster second', memberCount: 3 });
  expect(await server.dump()).not.toMatch(/Rowan|Cotoneaster/);
  expect(await codeOf(admin.describe(groupId, 'x'.repeat(501)))).toBe('DESCRIPTION_TOO_LONG');
});

it("leaves only one line after the owner's wipe, also on a phone that was offline", async () => {
  await settled(dev, groupId, (await post(cleo, groupId, 'seen')).id);
  dev.goOffline();
  await post(cleo, groupId, 'still queued');
  await owner.wipe(groupId);
  dev.goOnline();
  for (const person of cast) {
    await expect
      .poll(() => messagesIn(person, groupId))
      .toMatchObject([{ content: { line: { kind: 'wiped' } } }]);
  }
});
