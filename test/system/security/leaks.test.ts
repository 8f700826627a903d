import { groupChat } from '@waxwing/client/groups/shelves';
import { HOUR_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee, makeGroup, settled } from '../../support/groups';
import { chatWith, image, startMedia } from '../media/setup';

const { people, isOnServer } = await startMedia();

test('deleting an account does not show which anonymous posts were its own', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const groupId = await makeGroup(ana, [ben]);
  const { groups } = ana.messenger;
  await groups.changeSettings(groupId, { anonymousAllowed: true });
  const postId = await ben.messenger.media.sendImage(groupChat(groupId), image(), {
    anonymous: true,
  });
  const directId = await ben.messenger.media.sendImage(chatWith(ana), image());
  const { anonymousAlias: alias, sentAt } = await settled(ana, groupId, postId);
  await settled(ana, ben.userId, directId);

  await ben.client.deleteAccount();
  await allSee([ana], groupId, { memberCount: 1 });
  expect([await isOnServer(postId), await isOnServer(directId)]).toEqual([true, false]);
  expect(await groups.muteAlias(groupId, { alias, sentAt }, HOUR_MS)).toEqual({});

  await groups.wipe(groupId);
  expect(await isOnServer(postId)).toBe(false);
});

test('a link is announced on every device that had no part in it, until I take note', async () => {
  const phone = await people.signUp('Ana');
  const tablet = await people.link(phone);
  const newlyLinkedOn = (...devices) =>
    Promise.all(devices.map(({ messenger }) => messenger.ownDevices.countNewlyLinked()));

  phone.goOffline();
  const third = await people.link(tablet);
  phone.goOnline();
  await expect.poll(() => newlyLinkedOn(phone, tablet, third)).toEqual([1, 0, 0]);

  await phone.messenger.ownDevices.noteNewlyLinked();
  await phone.restart();
  expect(await newlyLinkedOn(phone)).toEqual([0]);
});
