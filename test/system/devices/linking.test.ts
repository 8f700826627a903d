import { deviceLists } from '@waxwing/api/db/schema/accounts';
import { deviceLinks } from '@waxwing/api/db/schema/devices';
import { signDeviceList, signRootList, verifyChain } from '@waxwing/crypto/devices/chain';
import { generateDeviceKeys, publicKeysOf } from '@waxwing/crypto/devices/keys';
import { nodePrimitives as primitives } from '@waxwing/dev/stand-ins/node-parts';
import { DEVICE_CHOICE_LIFETIME_MS, MAX_DEVICES } from '@waxwing/shared/accounts/limits';
import { getHandoverWindow } from '@waxwing/shared/devices/endpoints';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { linesIn } from '../../support/groups';
import { sideOf } from '../conversations/setup';
import { chatOf } from '../direct/chat';
import { reaches, startDeviceTests } from './setup';

const { server, people, friends, secondPhoneOf } = await startDeviceTests();

const refusal = (code) => expect.objectContaining({ code });

describe('a linked device', () => {
  it('reads and writes in direct chats and groups, and nobody sees a key change', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    const code = await ben.messenger.devices.safetyCode(ana.userId);
    const lines = await linesIn(ben, group.id);
    const tablet = await people.link(ana);

    await sideOf(tablet, withBen).say('direct');
    await sideOf(tablet, group).say('post');
    await chatOf(ben, ana).shows('direct');
    await sideOf(ben, withAna).say('answer');
    await sideOf(ben, group).say('reply');

    for (const device of [ana, tablet]) {
      await sideOf(device, withBen).shows('direct', 'answer');
      await sideOf(device, group).shows('post', 'reply');
    }
    await sideOf(ben, group).shows('post', 'reply');
    expect(await linesIn(ben, group.id)).toEqual(lines);
    expect(await tablet.messenger.devices.safetyCode(ben.userId)).toEqual(code);
    expect(await tablet.messenger.groups.get(group.id)).toMatchObject({ myRole: 'owner' });
  });

  it('is listed by name on each of my devices, and the server learns no name', async () => {
    const ana = await people.signUp('Ana');
    const tablet = await people.link(ana);
    for (const device of [ana, tablet]) {
      await expect.poll(device.messenger.ownDevices.list).toEqual([
        { id: ana.deviceId, name: 'Phone', isThis: device === ana },
        { id: tablet.deviceId, name: 'Tablet', isThis: device === tablet },
      ]);
    }
    expect(await ana.messenger.ownDevices.lastSeen()).toHaveProperty(tablet.deviceId);
    expect(await server.dump()).not.toContain('Tablet');
  });

  it('takes no name from a contact', async () => {
    const { ana, ben, withAna, withBen } = await friends();
    const names = [{ id: ana.deviceId, name: 'Not yours' }];
    await ben.messenger.messages.send(withAna, { type: 'device-names', names });
    await sideOf(ana, withBen).has(await sideOf(ben, withAna).say('Done'));
    expect(await ana.messenger.ownDevices.list()).toMatchObject([{ name: undefined }]);
  });

  it('can link the next, up to five in all', async () => {
    let newest = await people.signUp('Ana');
    for (let count = 1; count < MAX_DEVICES; count++) newest = await people.link(newest);
    const { ownDevices } = newest.messenger;
    expect(await ownDevices.list()).toHaveLength(MAX_DEVICES);

    const stranger = await people.signUp('Ben');
    const code = await (await secondPhoneOf(stranger)).applyForLink();
    const sixth = await stranger.messenger.ownDevices.findApplicant(code);
    await expect(ownDevices.link(sixth, { ownName: 'Phone' })).rejects.toEqual(
      refusal('TOO_MANY_DEVICES'),
    );
  });
});

describe('a link code', () => {
  async function applied() {
    const ana = await people.signUp('Ana');
    const tablet = await secondPhoneOf(ana);
    return { ana, tablet, code: await tablet.applyForLink() };
  }

  it('links nothing when it is mistyped, or typed on another account, and works only once', async () => {
    const { ana, tablet, code } = await applied();
    const ben = await people.signUp('Ben');
    const mistyped = (code.startsWith('2') ? '3' : '2') + code.slice(1);
    await expect(ana.enterLinkCode(mistyped)).rejects.toEqual(refusal('WRONG_LINK_CODE'));
    await expect(ben.enterLinkCode(code)).rejects.toEqual(refusal('WRONG_LINK_CODE'));
    expect(tablet.state.status).toBe('applying');

    await ana.enterLinkCode(code.toLowerCase().replaceAll(' ', '-'));
    await tablet.linked();
    await expect(ana.enterLinkCode(code)).rejects.toEqual(refusal('WRONG_LINK_CODE'));
  });

  it('picks its own device out of two that wait', async () => {
    const { ana, tablet: intruder } = await applied();
    const tablet = await people.link(ana);
    expect(await ana.messenger.ownDevices.list()).toMatchObject([{}, { id: tablet.deviceId }]);
    expect(intruder.state.status).toBe('applying');
  });

  it('ends when it is cancelled', async () => {
    const { ana, tablet, code } = await applied();
    await tablet.client.cancelSignIn();
    const found = () => ana.messenger.ownDevices.findApplicant(code).catch((error) => error);
    await expect.poll(found).toEqual(refusal('WRONG_LINK_CODE'));
    await tablet.restart();
    expect(tablet.state.status).toBe('signedOut');
  });

  it('stops a grant that the server made up', async () => {
    const { tablet } = await applied();
    await server.db
      .update(deviceLinks)
      .set({ grant: deviceLinks.offer })
      .where(eq(deviceLinks.deviceId, tablet.state.application.deviceId));
    await reaches(tablet, { status: 'signedOut', cause: 'linkFailed' });
  });

  it('stops a chain that the server puts in place of the one in the grant', async () => {
    const { ana, tablet, code } = await applied();
    const { userId, keys } = tablet.state.installation.identity;
    const forger = await generateDeviceKeys(primitives);
    const root = await signRootList(primitives, forger, userId);
    const next = await signDeviceList(primitives, forger, {
      userId,
      previous: (await verifyChain(primitives, userId, [root])).head,
      devices: [forger, keys].map(publicKeysOf),
    });
    await tablet.restart(async () => {
      await ana.enterLinkCode(code);
      await server.db.delete(deviceLists).where(eq(deviceLists.userId, userId));
      const forged = [root, next].map((list, position) => ({ userId, position, list }));
      await server.db.insert(deviceLists).values(forged);
    });
    await reaches(tablet, { status: 'signedOut', cause: 'linkFailed' });
  });

  it('opens a handover to the device that it was typed on, and to no other', async () => {
    const { ana, tablet, code } = await applied();
    const ben = await people.signUp('Ben');
    const { deviceId } = tablet.state.application;
    await tablet.restart(async () => {
      await ana.enterLinkCode(code);
      const windowFor = ({ api }) => api.call(getHandoverWindow, { deviceId });
      expect(await windowFor(ana)).toHaveProperty('next');
      await expect(windowFor(ben)).rejects.toEqual(refusal('HANDOVER_ENDED'));
    });
  });

  it('expires', async () => {
    const { ana, tablet, code } = await applied();
    await server.skip(DEVICE_CHOICE_LIFETIME_MS);
    await expect(ana.enterLinkCode(code)).rejects.toEqual(refusal('WRONG_LINK_CODE'));
    await reaches(tablet, { status: 'signedOut', cause: 'linkExpired' });
  });
});
