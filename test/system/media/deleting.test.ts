import { users } from '@waxwing/api/db/schema/accounts';
import { groupChat } from '@waxwing/client/groups/shelves';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { makeGroup, settled } from '../../support/groups';
import { chatWith, filesOf, image, receives, startMedia, voiceNote } from './setup';

const { server, people, pairWithLink, isOnServer } = await startMedia();

async function share(sender, reader, chat = chatWith(reader)) {
  const id = await sender.messenger.media.sendImage(chat, image());
  await expect.poll(() => filesOf(reader, id)).toHaveLength(1);
  await settled(sender, chat.id, id);
  return id;
}

async function expectNoFiles(...phones) {
  for (const { files } of phones) await expect.poll(files.paths).toEqual([]);
}

test('a wipe takes the files of both sides off the server and both phones, even one that is away', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const imageId = await share(ben, ana);
  ben.goOffline();
  const noteId = await ana.messenger.media.sendVoiceNote(chatWith(ben), voiceNote());
  await settled(ana, ben.userId, noteId);

  await ana.messenger.conversations.wipe(chatWith(ben));

  for (const id of [imageId, noteId]) await expect.poll(() => isOnServer(id)).toBe(false);
  ben.goOnline();
  await expectNoFiles(ana, ben);
  expect(await ben.messenger.media.findImage(ana.userId, imageId)).toBeUndefined();
});

test('a wipe spares other chats, and an image that is still on its way', async () => {
  const { ana, ben, link } = await pairWithLink();
  const elsewhere = await share(ana, ben, groupChat(await makeGroup(ana, [ben])));
  const wiped = await share(ana, ben);
  const photo = image(300_000);
  link.cut(/parts\/1/);
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await expect.poll(() => link.dropped).not.toEqual([]);

  await ben.messenger.conversations.wipe(chatWith(ana));
  await expect.poll(() => filesOf(ana, wiped)).toEqual([]);
  expect(await isOnServer(id)).toBe(true);
  link.mend();

  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
  expect(await ana.messenger.media.findImage(ben.userId, id)).toMatchObject({
    previousId: undefined,
  });
  expect(await isOnServer(elsewhere)).toBe(true);
  expect(await filesOf(ben, elsewhere)).toHaveLength(1);
});

test("the owner's wipe of a group takes every member's files", async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const chat = groupChat(await makeGroup(ana, [ben]));
  const id = await share(ben, ana, chat);

  await ana.messenger.conversations.wipe(chat);

  expect(await isOnServer(id)).toBe(false);
  await expectNoFiles(ana, ben);
});

test('an unsend takes the file off the server and both phones', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const id = await share(ana, ben);

  await ana.messenger.messages.unsend(chatWith(ben), id);

  await expect.poll(() => isOnServer(id)).toBe(false);
  await expectNoFiles(ana, ben);
});

test('deleting for me takes my file, and leaves theirs to arrive', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const photo = image();
  ben.goOffline();
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await settled(ana, ben.userId, id);

  await ana.messenger.messages.deleteForMe(chatWith(ben), id);

  await expectNoFiles(ana);
  ben.goOnline();
  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
});

test('a disappearing image takes its file with it', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  await ana.messenger.conversations.setLifetime(chatWith(ben), 1);
  const id = await ana.messenger.media.sendImage(chatWith(ben), image());
  await expect.poll(() => filesOf(ben, id)).toHaveLength(1);

  await ben.messenger.conversations.markRead(chatWith(ana));

  await expectNoFiles(ana, ben);
});

test('files that a crash left without a message go at the next start', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const id = await share(ana, ben);
  const never = () => new Promise(() => undefined);
  const working = { ana: { ...ana.files }, ben: { ...ben.files } };
  ben.files.remove = never;
  ana.files.write = (path, bytes) => working.ana.write(path, bytes).then(never);

  await ben.messenger.messages.deleteForMe(chatWith(ana), id);
  void ana.messenger.media.sendImage(chatWith(ben), image());
  await expect.poll(ana.files.paths).toHaveLength(2);
  await ana.restart(() => Object.assign(ana.files, working.ana));
  await ben.restart(() => Object.assign(ben.files, working.ben));

  await expect.poll(ana.files.paths).toEqual([expect.stringContaining(id)]);
  await expectNoFiles(ben);
});

test("a new installation keeps none of the last one's files", async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  await share(ana, ben);

  await ben.restart(() => ben.keyStore.entries.clear());
  await ben.signIn();

  expect(await ben.files.paths()).toEqual([]);
});

test("an account's attachments go with it", async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const id = await share(ana, ben);

  await server.db.delete(users).where(eq(users.id, ana.userId));

  expect(await isOnServer(id)).toBe(false);
});

test("a group's files outlast a deleted account, since their going would show whose they were", async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const id = await share(ben, ana, groupChat(await makeGroup(ana, [ben])));

  await ben.client.deleteAccount();

  expect(await isOnServer(id)).toBe(true);
});
