import { attachmentParts } from '@waxwing/api/db/schema/media';
import { groupChat } from '@waxwing/client/groups/shelves';
import { MAX_ATTACHMENT_BYTES, MAX_VOICE_NOTE_MS } from '@waxwing/shared/media/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { expect, onTestFinished, test } from 'vitest';
import { allSee, makeGroup, messagesIn, post, seatOf, settled } from '../../support/groups';
import { startTestServer } from '../../support/server';
import { chatWith, filesOf, image, receives, startMedia, voiceNote } from './setup';

const { server, people, isOnServer } = await startMedia();

async function groupWithAnonymousChat() {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const groupId = await makeGroup(ana, [ben]);
  await ana.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await allSee([ben], groupId, { anonymousAllowed: true });
  return { ana, ben, groupId, chat: groupChat(groupId) };
}

test('an image with its caption, and a voice note that answers it, reach the other side', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const [photo, note] = [image(600_000), voiceNote()];

  const photoId = await ana.messenger.media.sendImage(chatWith(ben), photo, { caption: ' Look ' });
  expect(await receives(ben, ana.userId, photoId, photo.bytes)).toBe(true);
  const noteId = await ben.messenger.media.sendVoiceNote(chatWith(ana), note, { replyTo: photoId });
  expect(await receives(ana, ben.userId, noteId, note.bytes)).toBe(true);

  expect((await settled(ben, ana.userId, photoId)).content).toMatchObject({
    body: 'Look',
    width: 800,
    placeholder: photo.placeholder,
  });
  expect((await settled(ana, ben.userId, noteId)).content).toMatchObject({
    durationMs: 4200,
    waveform: note.waveform,
    replyTo: photoId,
  });
});

test('neither the server nor either phone stores the file or its key in the clear', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const photo = image();
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await expect.poll(() => filesOf(ben, id)).toHaveLength(1);

  const stored = (await server.db.select().from(attachmentParts)).map(({ bytes }) => bytes);
  for (const person of [ana, ben])
    stored.push(await person.files.read((await filesOf(person, id))[0]));
  expect(Buffer.concat(stored).includes(photo.bytes.subarray(0, 16))).toBe(false);

  const { key } = (await settled(ben, ana.userId, id)).content.attachment;
  for (const dump of [server.dump(), ana.dumpStorage(), ben.dumpStorage()]) {
    expect((await dump).includes(key)).toBe(false);
  }
});

test('a group shares one upload', async () => {
  const [ana, ...members] = await people.contacts('Ana', 'Ben', 'Cleo');
  const groupId = await makeGroup(ana, members);
  const partsBefore = await server.db.$count(attachmentParts);
  const photo = image();

  const id = await ana.messenger.media.sendImage(groupChat(groupId), photo);

  for (const member of members) expect(await receives(member, groupId, id, photo.bytes)).toBe(true);
  expect(await server.db.$count(attachmentParts)).toBe(partsBefore + 1);
});

test("an anonymous image holds nothing of its author's, even for the owner", async () => {
  const { ana, ben, groupId, chat } = await groupWithAnonymousChat();
  const photo = image();
  const namedId = await ben.messenger.media.sendImage(chat, photo);
  const id = await ben.messenger.media.sendImage(chat, photo, { anonymous: true });

  expect(await receives(ana, groupId, id, photo.bytes)).toBe(true);
  const seen = await settled(ana, groupId, id);
  const { key, digest } = (await settled(ana, groupId, namedId)).content.attachment;
  expect(seen.anonymousAlias).toBeDefined();
  for (const mark of [ben.userId, ben.deviceId, await seatOf(ben, groupId), key, digest]) {
    expect(JSON.stringify(seen)).not.toContain(mark);
  }
});

test('an anonymous voice note is refused to its sender, and dropped if an app sends one anyway', async () => {
  const { ana, ben, groupId, chat } = await groupWithAnonymousChat();
  const { media } = ben.messenger;
  await expect(media.sendVoiceNote(chat, voiceNote(), { anonymous: true })).rejects.toMatchObject({
    code: 'VOICE_NOTE_ANONYMOUS',
  });

  const forcedId = await media.sendImage(
    chat,
    { ...voiceNote(), type: 'voice' },
    { anonymous: true },
  );
  expect((await settled(ben, groupId, forcedId)).status).toBe('sent');
  await settled(ana, groupId, (await post(ben, groupId, 'after')).id);

  expect((await messagesIn(ana, groupId)).map(({ id }) => id)).not.toContain(forcedId);
});

test('the largest file travels; a larger one, or too long a note or caption, leaves nothing', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const { media } = ana.messenger;
  const chat = chatWith(ben);
  const codeOf = (sending) => sending.catch(({ code }) => code);

  expect(await codeOf(media.sendImage(chat, image(MAX_ATTACHMENT_BYTES + 1)))).toBe(
    'FILE_TOO_LARGE',
  );
  expect(await codeOf(media.sendVoiceNote(chat, voiceNote(MAX_VOICE_NOTE_MS + 1)))).toBe(
    'VOICE_NOTE_TOO_LONG',
  );
  expect(await codeOf(media.sendImage(chat, image(), { caption: 'x'.repeat(10_001) }))).toBe(
    'TEXT_TOO_LONG',
  );
  expect(await messagesIn(ana, ben.userId)).toEqual([]);
  expect(await ana.files.paths()).toEqual([]);

  const largest = image(MAX_ATTACHMENT_BYTES);
  expect(await receives(ben, ana.userId, await media.sendImage(chat, largest), largest.bytes)).toBe(
    true,
  );
});

test('a file uploaded through one server process is downloaded through another', async () => {
  const other = await startTestServer({
    settings: { DATABASE_URL: server.context.settings.DATABASE_URL },
  });
  onTestFinished(other.close);
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const id = await ana.messenger.media.sendImage(chatWith(ben), image());
  await expect.poll(() => filesOf(ben, id)).toHaveLength(1);

  const answer = await fetch(`${other.url}/attachments/${id}/parts/0`, {
    headers: { authorization: `Bearer ${await ben.api.accessToken()}` },
  });

  expect(answer.headers.get('cache-control')).toBe('no-store');
  expect(new Uint8Array(await answer.arrayBuffer())).toEqual(
    await ben.files.read((await filesOf(ben, id))[0]),
  );
});

test("a file that nobody opened is on the phone after the server's copy has expired", async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const photo = image();
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await expect.poll(() => filesOf(ben, id)).toHaveLength(1);

  await server.skip(6 * DAY_MS);
  expect(await isOnServer(id)).toBe(true);
  await server.skip(DAY_MS);
  expect(await server.db.$count(attachmentParts)).toBe(0);

  ben.goOffline();
  await ben.restart();
  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
});
