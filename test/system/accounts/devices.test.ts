import { deviceLists } from '@waxwing/api/db/schema/accounts';
import { signDeviceList, signRootList, verifyChain } from '@waxwing/crypto/devices/chain';
import { generateDeviceKeys, publicKeysOf } from '@waxwing/crypto/devices/keys';
import { nodePrimitives as primitives } from '@waxwing/dev/stand-ins/node-parts';
import { DEVICE_CHOICE_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { chatOf } from '../direct/chat';
import { startAccountTests } from './setup';

const { server, people } = await startAccountTests();

async function secondPhoneOf({ nickname, address }) {
  const phone = await people.install(nickname, { address });
  await phone.enterCode();
  return phone;
}

describe('a code on a second phone', () => {
  it('gives a choice, and changes nothing until it is made', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    expect((await secondPhoneOf(ana)).state.status).toBe('otherDevice');
    await chatOf(ben, ana).say('hi');
    await chatOf(ana, ben).shows('hi');
  });

  it('returns to Welcome if the choice comes too late', async () => {
    const phone = await secondPhoneOf(await people.signUp('Ana'));
    await server.skip(DEVICE_CHOICE_LIFETIME_MS);
    await expect(phone.client.startOver()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
    expect(phone.state.status).toBe('signedOut');
  });
});

describe('starting over', () => {
  it('keeps the account and its contacts, and signs the old phone out', async () => {
    const [ana] = await people.contacts('Ana', 'Ben');
    const { account } = ana;
    const phone = await secondPhoneOf(ana);
    await phone.client.startOver();

    expect(phone.account).toEqual(account);
    await expect.poll(phone.messenger.contacts.list).toMatchObject([{ nickname: 'Ben' }]);
    await expect.poll(() => ana.state.status).toBe('signedOut');
  });

  it('changes the safety code on both sides, and tells the contact once', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const codeAt = (me, other) => me.messenger.devices.safetyCode(other.userId);
    const before = await codeAt(ben, ana);
    expect(await codeAt(ana, ben)).toEqual(before);
    expect(before.join()).toContain((await ana.messenger.devices.fingerprint()).join());

    await ana.reinstall();
    await chatOf(ben, ana).shows('(keyChanged)');
    await ben.messenger.devices.refresh(ana.userId);
    expect(await chatOf(ben, ana).lines()).toEqual(['(keyChanged)']);
    expect(await codeAt(ben, ana)).not.toEqual(before);
    expect(await codeAt(ben, ana)).toEqual(await codeAt(ana, ben));
  });

  it('works again from the old phone, which has kept its history', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const [atAna, atBen] = [chatOf(ana, ben), chatOf(ben, ana)];
    await atBen.marks(await atBen.say('hi'), 'delivered');
    await (await secondPhoneOf(ana)).client.startOver();
    await atBen.shows('hi', '(keyChanged)');
    await expect.poll(() => ana.state.status).toBe('signedOut');

    await ana.signIn();
    await atAna.say('back');
    await atBen.shows('hi', '(keyChanged)', '(keyChanged)', 'back');
    await atBen.say('good');
    await atAna.shows('hi', 'back', 'good');
  });
});

describe('a server that lists a device of its own', async () => {
  const intruder = await generateDeviceKeys(primitives);

  async function listIntruder({ userId, identity }, rootKeys) {
    const root = await signRootList(primitives, rootKeys, userId);
    const added = await signDeviceList(primitives, intruder, {
      userId,
      previous: (await verifyChain(primitives, userId, [root])).head,
      devices: [intruder, identity.keys].map(publicKeysOf),
    });
    await server.db.delete(deviceLists).where(eq(deviceLists.userId, userId));
    await server.db
      .insert(deviceLists)
      .values([root, added].map((list, position) => ({ userId, position, list })));
  }

  it('is not believed about a contact', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    await listIntruder(ana, ana.identity.keys);
    await expect(ben.messenger.devices.refresh(ana.userId)).rejects.toMatchObject({
      reason: 'bad-signature',
    });
  });

  it('is not believed about me, even with a chain that verifies', async () => {
    const ana = await people.signUp('Ana');
    await listIntruder(ana, intruder);
    const { devices } = ana.messenger;
    await expect(devices.refresh(ana.userId)).rejects.toMatchObject({ code: 'BAD_DEVICE_LIST' });
    expect((await devices.known(ana.userId)).devices).toMatchObject([{ id: ana.deviceId }]);
  });
});
