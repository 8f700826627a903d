import { authenticate } from '@waxwing/api/auth/authenticate';
import { eraseAccount } from '@waxwing/api/users/deletion';
import { deleteAccount } from '@waxwing/shared/devices/endpoints';
import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { allSee, makeGroup } from '../../support/groups';
import { sideOf } from '../conversations/setup';
import { chatOf } from '../direct/chat';
import { expectErased, photo, reaches, startDeviceTests } from './setup';

const { server, people, friends, pair, drained, secondPhoneOf } = await startDeviceTests();

describe('signing out', () => {
  it('erases this device and takes it off my list, and my other one carries on', async () => {
    const { ana, atAna, atBen } = await pair();
    const tablet = await people.link(ana);
    await tablet.client.signOut();

    expect(tablet.state).toEqual({ status: 'signedOut' });
    await expectErased(tablet);
    await expect.poll(ana.messenger.ownDevices.list).toMatchObject([{ isThis: true }]);
    await atBen.say('hi');
    await atAna.shows('hi');
  });

  it('of my only device lets the next sign-in bring contacts and groups back unasked', async () => {
    const { ana, ben, group, withBen } = await friends();
    await sideOf(ana, withBen).say('before');
    await chatOf(ben, ana).shows('before');
    await ana.client.signOut();
    await expectErased(ana);

    await ana.enterCode();
    await ana.sees(ben, 'accepted');
    await allSee([ana], group.id, { state: 'active' });
    await sideOf(ana, group).say('back');
    await sideOf(ben, group).shows('back');
    await chatOf(ben, ana).shows('before', '(keyChanged)');
  });

  it('offline erases at once, and takes the device off my list when it next has a network', async () => {
    const { ana } = await pair();
    const tablet = await people.link(ana);
    const token = await tablet.api.accessToken();
    tablet.goOffline();
    await tablet.client.signOut();

    expect(tablet.state).toEqual({ status: 'signedOut' });
    await expectErased(tablet, ['farewell']);
    expect(await tablet.dumpStorage()).not.toContain(token);
    await tablet.restart();
    tablet.goOnline();
    await expect.poll(ana.messenger.ownDevices.list).toMatchObject([{ isThis: true }]);
    await expect.poll(() => tablet.settingsStore.entries.size).toBe(0);
  });

  it('offline still ends the session if my list changes before the server hears of it', async () => {
    const ana = await people.signUp('Ana');
    const tablet = await people.link(ana);
    const token = await tablet.api.accessToken();
    tablet.goOffline();
    await tablet.client.signOut();
    await expect.poll(ana.messenger.ownDevices.handover).toBeUndefined();
    await people.link(ana);

    tablet.goOnline();
    await expect.poll(() => tablet.settingsStore.entries.size).toBe(0);
    await expect(authenticate(server.context, token)).rejects.toMatchObject({
      code: 'UNAUTHORIZED',
    });
    expect(await ana.messenger.ownDevices.list()).toHaveLength(3);
  });

  it('of my only device offline lets the next sign-in through unasked', async () => {
    const ana = await people.signUp('Ana');
    ana.goOffline();
    await ana.client.signOut();
    ana.goOnline();
    await ana.enterCode();
    expect(ana.state.status).toBe('signedIn');
  });
});

it('starting over signs all my devices out, and brings contacts and groups back', async () => {
  const { ana, ben, group } = await friends();
  const tablet = await people.link(ana);
  const newPhone = await secondPhoneOf(ana);
  await newPhone.signIn();

  for (const lost of [ana, tablet]) await reaches(lost, { status: 'signedOut', cause: 'expired' });
  await newPhone.sees(ben, 'accepted');
  await allSee([newPhone], group.id, { state: 'active' });
  await sideOf(ben, group).say('welcome back');
  await sideOf(newPhone, group).shows('welcome back');
});

describe('deleting my account', () => {
  it('erases it from the server and all my devices, and passes my groups on', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    const { userId, publicId, address } = ana;
    await makeGroup(ana, [], 'Only me');
    await ana.client.updateAccount({ nickname: 'Anastasia Q' });
    await ana.messenger.media.sendImage(withBen, photo(1000));
    await sideOf(ben, withAna).shows('(image)');
    const tablet = await people.link(ana);
    await ana.client.deleteAccount();

    await reaches(ana, { status: 'signedOut', cause: 'deleted' });
    await reaches(tablet, { status: 'signedOut', cause: 'revoked' });
    for (const device of [ana, tablet]) await expectErased(device);
    await expect.poll(ben.messenger.contacts.list).toEqual([]);
    await allSee([ben], group.id, { myRole: 'owner', memberCount: 1 });
    await sideOf(ben, group).has(await sideOf(ben, group).say('mine now'), { status: 'sent' });
    await sideOf(ben, withAna).shows('(image)');

    await drained(ben);
    const traces = async () => {
      await server.skip(0);
      const dump = await server.dump();
      return [userId, publicId, address, 'Anastasia Q'].filter((trace) => dump.includes(trace));
    };
    await expect.poll(traces, { interval: 500 }).toEqual([]);
    await ana.signIn();
    expect(ana.userId).not.toBe(userId);
  });

  it('needs no device, and then dissolves a group that has no other admin', async () => {
    const { ana, ben, group } = await friends();
    await eraseAccount(server.context, ana.userId);
    await allSee([ben], group.id, { state: 'dissolved' });
    await reaches(ana, { status: 'signedOut' });
  });

  it('takes more than a stolen token', async () => {
    const ana = await people.signUp('Ana');
    const proof = randomBytes(64).toString('base64');
    await expect(ana.api.call(deleteAccount, { proof })).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });
});
