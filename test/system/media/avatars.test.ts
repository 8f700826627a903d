import { randomBytes } from 'node:crypto';
import { getAvatar } from '@waxwing/shared/media/endpoints';
import { MAX_AVATAR_BYTES } from '@waxwing/shared/media/limits';
import { expect, test } from 'vitest';
import { makeGroup, seatOf } from '../../support/groups';
import { startMedia } from './setup';

const { people } = await startMedia();

const jpeg = (byteCount = 500) =>
  Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(byteCount)]);

const avatarIdOf = async (viewer, { userId }) =>
  (await viewer.messenger.contacts.get(userId)).avatarId;

test('a contact gets a new avatar, keeps it offline, and loses it when it is removed', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const picture = jpeg();
  await ana.client.setAvatar(picture);
  const name = { holderId: ana.userId, avatarId: ana.account.avatarId };

  await expect.poll(() => avatarIdOf(ben, ana)).toBe(name.avatarId);
  expect(await ben.messenger.media.readAvatar(name)).toBe(picture.toString('base64'));
  ben.goOffline();
  await ben.restart();
  expect(await ben.messenger.media.readAvatar(name)).toBe(picture.toString('base64'));

  ben.goOnline();
  await ana.client.setAvatar(undefined);
  await expect.poll(() => avatarIdOf(ben, ana)).toBeNull();
  await expect(ben.api.call(getAvatar, name)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('each group knows an avatar by an id of its own', async () => {
  const [ana, ben, cleo] = await people.contacts('Ana', 'Ben', 'Cleo');
  const picture = jpeg();
  await ben.client.setAvatar(picture);
  const ids = new Set([ben.account.avatarId]);

  for (const groupId of [await makeGroup(ana, [ben, cleo]), await makeGroup(ana, [ben, cleo])]) {
    const holderId = await seatOf(ben, groupId);
    const { members } = await cleo.messenger.groups.members.page(groupId);
    const { avatarId } = members.find(({ seatId }) => seatId === holderId);
    expect(await cleo.messenger.media.readAvatar({ holderId, avatarId })).toBe(
      picture.toString('base64'),
    );
    expect(JSON.stringify(members)).not.toContain(ben.account.avatarId);
    ids.add(avatarId);
  }

  expect(ids.size).toBe(3);
});

test('a bad picture is refused and the old one stays; an unknown id finds nothing', async () => {
  const ana = await people.signUp('Ana');
  await ana.client.setAvatar(jpeg());
  const { avatarId } = ana.account;

  await expect(ana.client.setAvatar(Buffer.from('plain text'))).rejects.toMatchObject({
    code: 'NOT_AN_IMAGE',
  });
  await expect(ana.client.setAvatar(jpeg(MAX_AVATAR_BYTES))).rejects.toMatchObject({
    code: 'TOO_LARGE',
  });
  expect(await ana.api.call(getAvatar, { avatarId })).toHaveLength(503);
  for (const unknown of ['x', 'A'.repeat(75)]) {
    await expect(ana.api.call(getAvatar, { avatarId: unknown })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  }
});
