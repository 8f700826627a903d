import { sessions } from '@waxwing/api/db/schema/accounts';
import { revocations } from '@waxwing/api/db/schema/devices';
import { findKeyPath } from '@waxwing/api/groups/seals';
import { unlockStore } from '@waxwing/client/account/installation';
import { readSessions } from '@waxwing/client/direct/shelves';
import { readHolding } from '@waxwing/client/groups/holding';
import { signDeviceList, signRootList } from '@waxwing/crypto/devices/chain';
import { generateDeviceKeys, publicKeysOf } from '@waxwing/crypto/devices/keys';
import { followKeyPath } from '@waxwing/crypto/groups/group-key';
import { loadKeys } from '@waxwing/crypto/stored-keys';
import { nodePrimitives as primitives } from '@waxwing/dev/stand-ins/node-parts';
import { getAccount } from '@waxwing/shared/accounts/endpoints';
import { revokeDevices } from '@waxwing/shared/devices/endpoints';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sideOf } from '../conversations/setup';
import { chatOf } from '../direct/chat';
import { expectErased, photo, reaches, startDeviceTests } from './setup';

const { server, people, friends, pair } = await startDeviceTests();

const storeOf = ({ parts, state }) => unlockStore(parts, state.session.installation.storageKey);

/** Whether any of these keys opens the seat's seal of the group's present key. */
async function leadToKey({ sealing }, caller, { roster, seat }) {
  const { groupId, key } = roster;
  const { path } = await findKeyPath(server.context, caller, { groupId, index: key.index });
  const follow = (held) =>
    followKeyPath(primitives, roster, { seatId: seat.id, sealing: loadKeys(held) }, path);
  return (await Promise.all(sealing.map(follow))).some(Boolean);
}

it('a revocation is refused if it adds a device, or if another device signed it', async () => {
  const ana = await people.signUp('Ana');
  const tablet = await people.link(ana);
  const { userId, keys } = ana.identity;
  const { head: previous } = await ana.messenger.devices.refresh(userId);
  async function submit(signer, ...listed) {
    const devices = listed.map(publicKeysOf);
    const list = await signDeviceList(primitives, signer, { userId, previous, devices });
    return ana.api.call(revokeDevices, { list });
  }

  const refusal = { code: 'BAD_DEVICE_LIST' };
  const newcomer = await generateDeviceKeys(primitives);
  await expect(submit(keys, keys, newcomer)).rejects.toMatchObject(refusal);
  await expect(submit(tablet.identity.keys, keys)).rejects.toMatchObject(refusal);
  await submit(keys, keys);
  await reaches(tablet, { status: 'signedOut', cause: 'revoked' });
});

describe('a revoked device', () => {
  it('is believed for what it sent before, and for nothing later', async () => {
    const { ana, ben } = await pair();
    const { deviceId } = await people.link(ana);
    const { devices } = ben.messenger;
    await devices.refresh(ana.userId);
    const before = server.clock();
    await ana.messenger.ownDevices.revoke(deviceId);
    await devices.refresh(ana.userId);

    expect(await devices.writer(ana.userId, deviceId, before)).toMatchObject({ id: deviceId });
    expect(await devices.writer(ana.userId, deviceId, before + HOUR_MS)).toBeUndefined();
  });

  it('reads nothing new, even with all its keys and the server’s help', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    const tablet = await people.link(ana);
    await sideOf(ben, withAna).say('before');
    await sideOf(tablet, group).say('before');
    const { deviceId, api } = tablet;
    const stolen = await readHolding(await storeOf(tablet), group.id);
    expect(await leadToKey(stolen.keys, ana.identity, stolen)).toBe(true);

    await ana.messenger.ownDevices.revoke(deviceId);
    const ids = [await sideOf(ben, withAna).say('after'), await sideOf(ana, withBen).say('yes')];
    const postId = await sideOf(ben, group).say('after');
    await sideOf(ana, group).shows('before', 'after');
    await chatOf(ben, ana).shows('before', 'after', 'yes');

    const lastSent = (id) => [...ana.wire.sent, ...ben.wire.sent].findLast((one) => one.id === id);
    expect(JSON.stringify(ids.map(lastSent))).not.toContain(deviceId);
    const present = await readHolding(await storeOf(ana), group.id);
    expect(lastSent(postId).post.keyId).toBe(present.roster.key.id);
    expect(present.groupKey.secret).not.toBe(stolen.groupKey.secret);
    expect(await leadToKey(stolen.keys, ana.identity, present)).toBe(false);
    expect(JSON.stringify(stolen.keys)).not.toContain(present.seat.signingKey);
    await expect(api.call(getAccount, {})).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('erases itself, even after a month away, and even if it was the first', async () => {
    const { ana, ben, atAna } = await pair();
    await atAna.marks(await ana.messenger.media.sendImage(atAna.ref, photo(1000)), 'delivered');
    const tablet = await people.link(ana);
    const { deviceId } = ana;
    await ana.restart(async () => {
      await tablet.messenger.ownDevices.revoke(deviceId);
      await server.skip(30 * DAY_MS);
    });

    await reaches(ana, { status: 'signedOut', cause: 'revoked' });
    await expectErased(ana);
    await chatOf(ben, tablet).say('still there?');
    await chatOf(tablet, ben).shows('(image)', 'still there?');
  });

  it('erases nothing for a revocation that none of my devices signed', async () => {
    const { ana, atAna } = await pair();
    await atAna.marks(await atAna.say('keep me'), 'delivered');
    const { userId, deviceId } = ana;
    const lists = [await signRootList(primitives, await generateDeviceKeys(primitives), userId)];
    const expiresAt = server.clock() + DAY_MS;
    await ana.restart(async () => {
      await server.db.insert(revocations).values({ deviceId, lists, expiresAt });
      await server.db.delete(sessions).where(eq(sessions.deviceId, deviceId));
    });

    await reaches(ana, { status: 'signedOut', cause: 'expired' });
    await ana.signIn();
    await atAna.shows('keep me');
  });

  it('leaves no session behind on a contact’s phone', async () => {
    const { ana, ben, atBen } = await pair();
    const tablet = await people.link(ana);
    const { deviceId } = tablet;
    await chatOf(tablet, ben).say('hi');
    await atBen.shows('hi');
    const held = async () => readSessions(await storeOf(ben), ben.identity, deviceId);
    expect(await held()).not.toEqual([]);

    await ana.messenger.ownDevices.revoke(deviceId);
    await ben.messenger.devices.refresh(ana.userId);
    await ben.restart(() => server.skip(ENVELOPE_LIFETIME_MS + DAY_MS));
    await expect.poll(held).toEqual([]);
  });
});
