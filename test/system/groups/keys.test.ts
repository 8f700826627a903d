import { groups as groupTable } from '@waxwing/api/db/schema/groups';
import { keyrings, readKeys } from '@waxwing/client/groups/keyring';
import { groupChat } from '@waxwing/client/groups/shelves';
import { writeEntry } from '@waxwing/shared/groups/endpoints';
import { CLAIM_WAIT_MS, KEY_PERIOD_MS, REKEY_TURN_MS } from '@waxwing/shared/groups/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  allSee,
  joinByLink,
  linesIn,
  makeGroup,
  post,
  seatOf,
  settled,
  textsIn,
} from '../../support/groups';
import { befriend } from '../../support/people';
import { codeOf, modifiedApp, startGroupTests, storeOf } from './setup';

const { server, people, signUp, logOf } = await startGroupTests();
let ana, ben, cleo, groupId;

beforeEach(async () => {
  [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(signUp));
  await Promise.all([befriend(ben, ana), befriend(cleo, ana)]);
  groupId = await makeGroup(ana, [ben, cleo]);
});
afterEach(people.close);

const countOf = async (type) => (await logOf(groupId)).filter((logged) => logged === type).length;

describe('the group key', () => {
  it('is changed by a member whom the server asks, if a removal stalls, and posts wait', async () => {
    const app = await modifiedApp(ana, groupId);
    const entry = await app.signEntry({ type: 'remove', seatIds: [await seatOf(cleo, groupId)] });
    await ana.api.call(writeEntry, { groupId, entry });
    expect(await app.send(await app.sealText('too soon'))).toMatchObject({ code: 'REKEY_DUE' });
    ana.goOffline();
    cleo.goOffline();
    await allSee([ben], groupId, { state: 'awaiting-key' });
    const id = await ben.messenger.messages.sendText(groupChat(groupId), 'patient');

    await server.skip(REKEY_TURN_MS);

    expect(await settled(ben, groupId, id)).toMatchObject({ status: 'sent' });
    expect(await countOf('rekey')).toBe(1);
  });

  it('is changed after a week in which someone posted, and never because of a post', async () => {
    await server.skip(KEY_PERIOD_MS);
    await post(ben, groupId, 'awake');
    await server.skip(KEY_PERIOD_MS - DAY_MS);
    await settled(ana, groupId, (await post(ben, groupId, 'still awake')).id);
    expect([ana, ben, cleo].map(({ tap }) => tap.heard).join()).not.toContain('group.chore');
    await server.skip(DAY_MS);
    await expect.poll(() => countOf('rekey')).toBe(1);
  });
});

describe("a seat's keys", () => {
  const sealingKeysOf = async (person) =>
    (await readKeys(await storeOf(person), groupId)).sealing.map(({ publicKey }) => publicKey);

  it('include a sealing key that is replaced weekly, and erased once a rekey has passed it', async () => {
    const before = await sealingKeysOf(ben);
    await ben.restart(() => server.skip(KEY_PERIOD_MS));
    const published = () => ben.tap.asked.find(({ path }) => path.endsWith('/sealing-keys/mine'));
    await expect.poll(published).toBeDefined();
    const { publicKey } = published().body.sealingKey;
    await expect.poll(server.dump).toContain(publicKey);

    await ana.messenger.groups.remove(groupId, [await seatOf(cleo, groupId)]);
    await settled(ben, groupId, (await post(ana, groupId, 'under the new key')).id);
    await ben.restart(() => server.skip(DAY_MS));

    expect(before).not.toContain(publicKey);
    await expect.poll(() => sealingKeysOf(ben)).toEqual([publicKey]);
  });

  it('are replaced, with the group key, when a device that held them is no longer listed', async () => {
    const revoked = await modifiedApp(ben, groupId);
    const signing = revoked.keys.signing.map((key) => ({ ...key, holders: [randomUUID()] }));
    const store = await storeOf(ben);
    const keyring = { groupId, keys: { ...revoked.keys, signing } };

    await ben.restart(() => store.write((tx) => tx.put(keyrings, keyring)));

    await expect
      .poll(async () => (await logOf(groupId)).slice(-2))
      .toEqual(['replaceKey', 'rekey']);
    await post(ben, groupId, 'safe again');
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['safe again']);
    const entry = await revoked.signEntry({ type: 'leave' });
    expect(await codeOf(ben.api.call(writeEntry, { groupId, entry }))).toBe('BAD_ENTRY');
  });
});

describe('the invite links that a lost device knew', () => {
  const opens = (link) => codeOf(cleo.messenger.groups.joining.preview(link));

  it("end when it is revoked, even if their maker is no longer an admin, and others' stay", async () => {
    const links = [await ana.messenger.groups.links.create(groupId)];
    const dora = await people.signUp('Dora');
    const seatId = await seatOf(dora, await joinByLink(dora, links[0]));
    await ana.messenger.groups.appointAdmin(groupId, seatId);
    const tablet = await people.link(dora);
    await allSee([dora, tablet], groupId, { state: 'active', myRole: 'admin' });
    for (const { messenger } of [dora, tablet]) {
      links.push(await messenger.groups.links.create(groupId));
    }
    await ana.messenger.groups.demoteAdmin(groupId, seatId);

    await dora.messenger.ownDevices.revoke(tablet.deviceId);

    const answers = await Promise.all(links.map(opens));
    expect(answers).toEqual(['accepted', 'LINK_REVOKED', 'LINK_REVOKED']);
  });

  it('end when its holder starts over', async () => {
    const link = await ana.messenger.groups.links.create(groupId);
    await ana.reinstall();
    await expect.poll(() => opens(link)).toBe('LINK_REVOKED');
  });

  it("are no excuse for a member to revoke an admin's", async () => {
    await ana.messenger.groups.links.create(groupId);
    await settled(ben, groupId, (await post(ana, groupId, 'the link is up')).id);
    const { roster, seat, signEntry } = await modifiedApp(ben, groupId);
    const revoke = roster.links.map(({ key }) => key);
    const entry = await signEntry({ type: 'replaceKey', signingKey: seat.signingKey, revoke });
    const { sealingKey } = ben.tap.asked.findLast(({ body }) => body?.sealingKey).body;
    const attempt = ben.api.call(writeEntry, { groupId, entry, sealingKey });
    expect(await codeOf(attempt)).toBe('BAD_ENTRY');
  });
});

describe('after weeks away', () => {
  it('a member has one line about the gap, the present roster, and every post still kept', async () => {
    const { groups } = ana.messenger;
    await settled(ben, groupId, (await post(ana, groupId, 'wiped meanwhile')).id);
    ben.goOffline();
    await groups.wipe(groupId);
    await groups.remove(groupId, [await seatOf(cleo, groupId)]);
    await groups.describe(groupId, 'Winter visitors');
    await groups.add(groupId, [cleo.userId]);
    await post(ana, groupId, 'expired');
    await server.skip(20 * DAY_MS);
    await post(ana, groupId, 'kept');

    ben.goOnline();

    await expect.poll(() => textsIn(ben, groupId)).toEqual(['kept']);
    await allSee([ben], groupId, {
      state: 'active',
      memberCount: 3,
      description: 'Winter visitors',
    });
    const kinds = (await linesIn(ben, groupId)).map(({ kind }) => kind);
    expect(kinds).toEqual(['wiped', 'removed', 'described', 'added', 'expired']);
  });

  it('a member learns of their removal', async () => {
    ben.goOffline();
    await ana.messenger.groups.remove(groupId, [await seatOf(ben, groupId)]);
    await ana.messenger.groups.changeSettings(groupId, { name: 'Without Ben' });
    await server.skip(20 * DAY_MS);
    ben.goOnline();
    await allSee([ben], groupId, { state: 'removed', name: 'Birders' });
  });

  it('a member learns that the group is gone, though the server has erased it', async () => {
    ben.goOffline();
    await ana.messenger.groups.dissolve(groupId);
    await server.skip(20 * DAY_MS);
    ben.goOnline();
    await allSee([ben], groupId, { state: 'dissolved' });
    expect(await server.db.$count(groupTable, eq(groupTable.id, groupId))).toBe(0);
  });
});

describe('starting over', () => {
  it('gives a member their seat back, in plain sight, without the earlier posts', async () => {
    const seatId = await seatOf(ben, groupId);
    await post(ana, groupId, 'before');
    await ben.reinstall();
    await allSee([ben], groupId, { state: 'active', mySeatId: seatId });
    await post(ben, groupId, 'new phone');

    await expect.poll(() => textsIn(ana, groupId)).toEqual(['before', 'new phone']);
    expect(await textsIn(ben, groupId)).toEqual(['new phone']);
    expect(await linesIn(ana, groupId)).toContainEqual({
      kind: 'startedOver',
      seatId,
      awaitsAdmin: false,
    });
  });

  it('withholds the key under "Approve joins" until an admin confirms', async () => {
    await ana.messenger.groups.changeSettings(groupId, { approveJoins: true });
    await ben.reinstall();
    await allSee([ben], groupId, { state: 'awaiting-admin' });
    await post(ana, groupId, 'is that you?');

    await ana.messenger.groups.confirmKey(groupId, await seatOf(ben, groupId));
    await post(ana, groupId, 'it is');
    await expect.poll(() => textsIn(ben, groupId)).toEqual(['it is']);
  });

  it('gives the owner their role back after 48 hours', async () => {
    await ana.reinstall();
    await allSee([ana], groupId, { state: 'active', myRole: 'member' });
    expect(await codeOf(ana.messenger.groups.dissolve(groupId))).toBe('OWNER_ONLY');
    await ana.restart(() => server.skip(CLAIM_WAIT_MS));
    await allSee([ana], groupId, { myRole: 'owner' });
  });

  it("does not, after an admin's veto, until the old phone takes the seat back", async () => {
    const seatId = await seatOf(ana, groupId);
    await ana.messenger.groups.appointAdmin(groupId, await seatOf(ben, groupId));
    const usurper = await people.signUp('Ana', { address: ana.address });
    await allSee([usurper], groupId, { state: 'active' });
    await ben.messenger.groups.vetoKey(groupId, seatId);
    await server.skip(CLAIM_WAIT_MS);
    expect(await codeOf(usurper.messenger.groups.confirmKey(groupId, seatId))).toBe('ADMINS_ONLY');

    await expect.poll(() => ana.state.status).toBe('signedOut');
    await ana.signIn();

    await expect.poll(() => countOf('reclaim')).toBe(1);
    await post(ana, groupId, 'that was not me');
    await allSee([ana], groupId, { myRole: 'owner' });
    await expect.poll(() => textsIn(cleo, groupId)).toEqual(['that was not me']);
  });
});
