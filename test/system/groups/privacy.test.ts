import { groupAliases } from '@waxwing/api/db/schema/groups';
import { primitives } from '@waxwing/api/primitives';
import { groupChat } from '@waxwing/client/groups/shelves';
import { DAY_MS, MINUTE_MS } from '@waxwing/shared/time';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  allSee,
  joinByLink,
  makeGroup,
  post,
  seatOf,
  settled,
  textsIn,
} from '../../support/groups';
import { codeOf, modifiedApp, startGroupTests } from './setup';

const { server, people, cast, signUp, logOf } = await startGroupTests('Ana', 'Ben', 'Cleo');
const [ana, ben, cleo] = cast;
const { groups } = ana.messenger;

describe('member protection', () => {
  it("puts nobody's ID or account in any byte that a member receives", async () => {
    const groupId = await makeGroup(ana, [ben]);
    await groups.changeSettings(groupId, { protection: true });
    const eve = await signUp('Eve');
    const { members } = eve.messenger.groups;

    await joinByLink(eve, await groups.links.create(groupId));
    await groups.add(groupId, [cleo.userId]);
    await allSee([cleo], groupId, { state: 'active' });
    const seatIds = await Promise.all(cast.map((person) => seatOf(person, groupId)));
    for (const person of cast) await post(person, groupId, 'hello');
    for (const seatId of seatIds) {
      expect(await members.get(groupId, seatId)).not.toHaveProperty('account');
      expect(await codeOf(members.addAsContact(groupId, seatId))).toBe('PROTECTED');
    }
    expect((await members.page(groupId)).members).toHaveLength(4);
    expect((await members.page(groupId, { search: ben.publicId })).members).toEqual([]);
    await groups.mute(groupId, seatIds[1], MINUTE_MS);
    await groups.remove(groupId, [seatIds[2]]);
    await allSee([eve], groupId, { memberCount: 3, state: 'active' });

    expect(eve.tap.heard).toContain(seatIds[1]);
    for (const { userId, publicId, deviceId } of cast) {
      for (const id of [userId, publicId, deviceId]) expect(eve.tap.heard).not.toContain(id);
    }
    expect(
      (await groups.members.page(groupId, { search: ` @${ben.publicId.toUpperCase()}` })).members,
    ).toMatchObject([{ account: { id: ben.userId, publicId: ben.publicId } }]);
  });

  it('when off, lets a member add another from their card, if that one allows it', async () => {
    const groupId = await makeGroup(ana, [ben, cleo]);
    const seatId = await seatOf(cleo, groupId);
    const add = () => codeOf(ben.messenger.groups.members.addAsContact(groupId, seatId));
    await cleo.client.updateAccount({ whoCanAddMe: 'id_only' });
    expect(await add()).toBe('NOT_FROM_GROUPS');
    await cleo.client.updateAccount({ whoCanAddMe: 'anyone' });
    expect(await add()).toBe('accepted');
    await cleo.sees(ben, 'pending_in');
  });
});

describe('anonymous chat', () => {
  let groupId;
  const whisper = (person, text = 'psst') => post(person, groupId, text, { anonymous: true });
  const skipToNextDay = () => server.skip(DAY_MS - (server.clock() % DAY_MS));

  beforeEach(async () => {
    await skipToNextDay();
    groupId = await makeGroup(ana, [ben, cleo]);
    await groups.changeSettings(groupId, { anonymousAllowed: true });
    await allSee(cast, groupId, { anonymousAllowed: true });
  });

  it('shows an alias that lasts for the day, and is forgotten after eight', async () => {
    const { alias } = await ben.messenger.groups.myAlias(groupId);
    const posts = [await whisper(ben), await whisper(ben), await whisper(cleo)];
    await skipToNextDay();
    posts.push(await whisper(ben));

    const seen = await Promise.all(posts.map(({ id }) => settled(ana, groupId, id)));
    expect(seen.map(({ anonymousAlias }) => anonymousAlias === alias)).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(seen.filter(({ senderId }) => senderId)).toEqual([]);
    expect(new Set(seen.map(({ authorKey }) => authorKey)).size).toBe(4);
    expect(posts[0]).toMatchObject({ mine: true, anonymousAlias: alias });
    await server.skip(8 * DAY_MS);
    expect(await server.db.$count(groupAliases)).toBe(0);
  });

  it('gives an admin the same bytes whichever of two members wrote, but for random ones', async () => {
    const RANDOM = ['id', 'ciphertext', 'nonce'];
    const COUNTED = ['alias', 'seq', 'sentAt'];
    async function record(author) {
      ana.tap.reset();
      const { anonymousAlias: alias, sentAt } = await settled(
        ana,
        groupId,
        (await whisper(author)).id,
      );
      await groups.muteAlias(groupId, { alias, sentAt }, DAY_MS);
      await groups.members.page(groupId);
      await groups.requests.list(groupId);
      const frames = ana.tap.frames.filter(({ type }) => type !== 'pong');
      return JSON.stringify([ana.tap.answers, frames], (name, value) => {
        if (COUNTED.includes(name)) return typeof value;
        return RANDOM.includes(name) ? value.length : value;
      });
    }
    const log = await logOf(groupId);
    const bens = await record(ben);
    expect(bens).toContain('"ciphertext"');
    expect(await record(cleo)).toBe(bens);
    expect(await logOf(groupId)).toEqual(log);
  });

  it("puts no alias on an edit, which would link one day's to the next", async () => {
    await server.skip(DAY_MS - 5 * MINUTE_MS);
    const { id } = await whisper(ben);
    await skipToNextDay();
    await ben.messenger.messages.edit(groupChat(groupId), id, 'reworded');
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['reworded']);
    const edit = ana.tap.frames.findLast(({ post }) => post?.amendment);
    expect([edit.alias, edit.from, edit.post.profile]).toEqual([undefined, undefined, undefined]);
  });

  it("does not let a modified app use another's alias or add a name", async () => {
    const { anonymousAlias: bens } = await whisper(ben);
    const app = await modifiedApp(cleo, groupId);
    const frame = await app.sealText('it is me', { keys: await primitives.generateSigningKeys() });

    expect(await app.send({ ...frame, alias: bens })).toMatchObject({ code: 'BAD_FRAME' });
    await app.send({ ...frame, post: { ...frame.post, alias: bens, nickname: 'Impostor' } });

    const { alias: cleos } = await cleo.messenger.groups.myAlias(groupId);
    expect(await settled(ana, groupId, frame.id)).toMatchObject({ anonymousAlias: cleos });
    expect(ana.tap.heard).not.toContain('Impostor');
  });

  it('mutes an alias past the day, leaving its author free under their name', async () => {
    const { anonymousAlias: alias, sentAt } = await whisper(ben);
    const mute = (by, post) => codeOf(by.messenger.groups.muteAlias(groupId, post, 2 * DAY_MS));
    expect(await mute(cleo, { alias, sentAt })).toBe('ADMINS_ONLY');
    expect(await mute(ana, { alias, sentAt: sentAt - 9 * DAY_MS })).toBe('ALIAS_EXPIRED');
    expect(await mute(ana, { alias, sentAt })).toBe('accepted');
    await skipToNextDay();

    expect(await whisper(ben)).toMatchObject({ failure: 'ALIAS_MUTED' });
    expect(await ben.messenger.groups.myAlias(groupId)).toHaveProperty('mutedUntil');
    expect(await post(ben, groupId, 'as myself')).toMatchObject({ status: 'sent' });
    expect(await whisper(cleo)).toMatchObject({ status: 'sent' });
  });

  it('is no way around a mute, and is paced apart from named posts', async () => {
    await groups.mute(groupId, await seatOf(cleo, groupId), DAY_MS);
    await groups.changeSettings(groupId, { slowModeMs: 30 * MINUTE_MS });
    expect(await whisper(cleo)).toMatchObject({ failure: 'MUTED' });
    for (const person of [ben, ana]) {
      const posts = [
        await whisper(person),
        await post(person, groupId, 'me'),
        await whisper(person),
      ];
      expect(posts.map(({ failure }) => failure)).toEqual([undefined, undefined, 'SLOW_MODE']);
    }
  });

  it("lifts an alias's mute early, but not one on another alias of its author", async () => {
    const aliasOf = ({ anonymousAlias: alias, sentAt }) => ({ alias, sentAt });
    const yesterdays = aliasOf(await whisper(ben));
    await skipToNextDay();
    const todays = aliasOf(await whisper(ben));
    await groups.muteAlias(groupId, yesterdays, DAY_MS);
    await groups.muteAlias(groupId, todays, 7 * DAY_MS);

    expect(await codeOf(ben.messenger.groups.unmuteAlias(groupId, todays))).toBe('ADMINS_ONLY');
    await groups.unmuteAlias(groupId, todays);
    expect(await whisper(ben, 'still muted')).toMatchObject({ failure: 'ALIAS_MUTED' });
    await groups.unmuteAlias(groupId, yesterdays);
    await whisper(ben, 'back');
    await expect.poll(() => textsIn(cleo, groupId)).toEqual(['psst', 'psst', 'back']);
  });

  it('lets an author take a post back under a muted alias, and after it is turned off', async () => {
    const { id, anonymousAlias: alias, sentAt } = await whisper(ben, 'rash');
    await whisper(ben, 'fair');
    await groups.muteAlias(groupId, { alias, sentAt }, DAY_MS);
    await groups.changeSettings(groupId, { anonymousAllowed: false });
    await ben.messenger.messages.unsend(groupChat(groupId), id);
    await expect.poll(() => textsIn(cleo, groupId)).toEqual(['fair']);
  });

  it("is mine on my other devices, and to others no different from one device's", async () => {
    const dora = await people.signUp('Dora');
    await joinByLink(dora, await groups.links.create(groupId));
    const tablet = await people.link(dora);
    await allSee([tablet], groupId, { state: 'active' });
    const chat = groupChat(groupId);
    async function shapeOf(author) {
      ana.tap.reset();
      await settled(ana, groupId, (await whisper(author)).id);
      return ana.tap.frames
        .filter(({ type }) => type !== 'pong')
        .map((frame) => [Object.keys(frame), frame.post, frame.ciphertext.length]);
    }

    const { id, anonymousAlias } = await whisper(dora, 'mine');
    const copy = await settled(tablet, groupId, id);
    expect(copy).toMatchObject({ mine: true, anonymous: true, anonymousAlias });
    expect(await tablet.messenger.conversations.get(chat)).toMatchObject({ unread: 0 });
    await tablet.messenger.messages.edit(chat, id, 'still mine');
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['still mine']);
    expect(await settled(ana, groupId, id)).toMatchObject({ mine: false });

    expect(await shapeOf(dora)).toEqual(await shapeOf(cleo));
  });

  it('fails a waiting post when it is turned off, and never sends it under a name', async () => {
    ben.goOffline();
    const chat = groupChat(groupId);
    const id = await ben.messenger.messages.sendText(chat, 'secret', { anonymous: true });
    await groups.changeSettings(groupId, { anonymousAllowed: false });
    ben.goOnline();

    expect(await settled(ben, groupId, id)).toMatchObject({ failure: 'ANONYMOUS_OFF' });
    await ben.messenger.messages.retry(chat, id);
    await post(ben, groupId, 'in the open');
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['in the open']);
  });
});
