import { randomUUID } from 'node:crypto';
import { attachmentParts, attachments } from '@waxwing/api/db/schema/media';
import { sealAttachment } from '@waxwing/crypto/media/attachment';
import { nodePrimitives } from '@waxwing/dev/stand-ins/node-parts';
import { fromBase64 } from '@waxwing/shared/bytes';
import {
  beginUpload,
  downloadPart,
  uploadPart,
  withdrawAttachment,
} from '@waxwing/shared/media/endpoints';
import {
  MAX_PARTS,
  MAX_SEALED_PART_BYTES,
  PART_BYTES,
  QUOTA_PARTS,
} from '@waxwing/shared/media/limits';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { messagesIn, settled } from '../../support/groups';
import { chatWith, filesOf, image, receives, startMedia } from './setup';

const { server, people, pairWithLink, isOnServer } = await startMedia();

const EIGHT_PARTS = 8 * PART_BYTES - 1;
const partsIn = (requests) => requests.filter((request) => request.includes('/parts/'));
const codeOf = (answer) =>
  answer.then(
    () => 'accepted',
    ({ code }) => code,
  );

test('a broken upload resumes after a restart, and keeps its place between two texts', async () => {
  const { ana, ben, link } = await pairWithLink();
  const photo = image(EIGHT_PARTS);
  link.cut(/parts\/[4-7]/);
  ana.goOffline();
  const before = await ana.messenger.messages.sendText(chatWith(ben), 'before');
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  const after = await ana.messenger.messages.sendText(chatWith(ben), 'after');
  ana.goOnline();

  await settled(ben, ana.userId, before);
  await expect.poll(() => ana.messenger.media.progress.getState()[id]).toBe(0.5);
  await expect.poll(() => link.dropped.length).toBeGreaterThanOrEqual(4);
  await ana.restart(link.mend);

  await settled(ben, ana.userId, after);
  expect((await messagesIn(ben, ana.userId)).map((message) => message.id)).toEqual([
    before,
    id,
    after,
  ]);
  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
  expect(link.passed.filter((request) => /parts\/[0-3]/.test(request))).toHaveLength(4);
  expect(ana.messenger.media.progress.getState()).toEqual({});
});

test('a broken download resumes by itself after a restart', async () => {
  const { ana, ben, link } = await pairWithLink();
  const photo = image(EIGHT_PARTS);
  link.cut(/parts\/[4-7]/);
  const id = await ben.messenger.media.sendImage(chatWith(ana), photo);
  await expect.poll(() => filesOf(ana, id)).toHaveLength(4);

  await ana.restart(link.mend);

  await expect.poll(() => filesOf(ana, id)).toHaveLength(8);
  expect(await receives(ana, ben.userId, id, photo.bytes)).toBe(true);
  expect(partsIn(link.passed).filter((request) => request.endsWith('/0'))).toHaveLength(1);
});

test('deleting a message in mid-upload takes it off the server and lets the next one go', async () => {
  const { ana, ben, link } = await pairWithLink();
  link.cut(/parts\/[4-7]/);
  const id = await ana.messenger.media.sendImage(chatWith(ben), image(EIGHT_PARTS));
  const next = await ana.messenger.messages.sendText(chatWith(ben), 'next');
  await expect.poll(() => link.dropped).not.toEqual([]);

  await ana.messenger.messages.deleteForMe(chatWith(ben), id);

  await settled(ben, ana.userId, next);
  expect(await messagesIn(ben, ana.userId)).toHaveLength(1);
  await expect.poll(() => isOnServer(id)).toBe(false);
  expect(await ana.files.paths()).toEqual([]);
});

test('a part that arrives after its message was deleted is not kept', async () => {
  const { ana, ben, link } = await pairWithLink();
  await settled(ana, ben.userId, await ben.messenger.messages.sendText(chatWith(ana), 'first'));
  const release = link.hold();
  const id = await ben.messenger.media.sendImage(chatWith(ana), image());
  const opening = codeOf(ana.messenger.media.open(await settled(ana, ben.userId, id)));
  await expect.poll(() => partsIn(link.passed)).toHaveLength(1);

  await ana.messenger.messages.deleteForMe(chatWith(ben), id);
  release();

  expect(await opening).toBe('ATTACHMENT_GONE');
  expect(await ana.files.paths()).toEqual([]);
});

test('an upload resumes within two hours and then starts again, and a part stands once', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const upload = { id: randomUUID(), conversationId: ben.userId, partCount: 2 };
  const first = { id: upload.id, position: 0 };
  await ana.api.call(beginUpload, upload);
  await ana.api.call(uploadPart, { ...first, bytes: Uint8Array.of(9, 1, 9).subarray(1, 2) });
  await ana.api.call(uploadPart, { ...first, bytes: Uint8Array.of(2) });
  expect([...(await ben.api.call(downloadPart, first))]).toEqual([1]);

  await server.skip(HOUR_MS);
  expect(await ana.api.call(beginUpload, upload)).toEqual({ held: [0] });
  await server.skip(2 * HOUR_MS);
  expect(await ana.api.call(beginUpload, upload)).toEqual({ held: [] });
});

test('past the quota an image fails with the cause, texts still go, and a retry later works', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const filler = { id: randomUUID(), ownerId: ana.userId, conversationId: ben.userId };
  await server.db
    .insert(attachments)
    .values({ ...filler, partCount: QUOTA_PARTS, createdAt: server.clock() });
  const photo = image();
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await settled(ben, ana.userId, await ana.messenger.messages.sendText(chatWith(ben), 'hi'));
  expect(await settled(ana, ben.userId, id)).toMatchObject({
    status: 'failed',
    failure: 'QUOTA_EXCEEDED',
  });

  await ana.api.call(withdrawAttachment, filler);
  await ana.messenger.messages.retry(chatWith(ben), id);

  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
});

test('another file under the same key is refused as damaged, and is not kept', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  ben.goOffline();
  const id = await ana.messenger.media.sendImage(chatWith(ben), image());
  const { key } = (await settled(ana, ben.userId, id)).content.attachment;
  await sealAttachment(
    { ...nodePrimitives, randomBytes: () => fromBase64(key) },
    id,
    image().bytes,
    (_, bytes) =>
      server.db.update(attachmentParts).set({ bytes }).where(eq(attachmentParts.attachmentId, id)),
  );

  ben.goOnline();

  expect(await codeOf(ben.messenger.media.open(await settled(ben, ana.userId, id)))).toBe(
    'ATTACHMENT_DAMAGED',
  );
  await expect.poll(() => ben.files.paths()).toEqual([]);
});

test('only its owner can add to an attachment or delete it, and only within its size', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const upload = { id: randomUUID(), conversationId: ben.userId, partCount: 1 };
  const part = { id: upload.id, position: 0, bytes: Uint8Array.of(1) };
  await ana.api.call(beginUpload, upload);

  const answers = [
    ben.api.call(beginUpload, upload),
    ben.api.call(uploadPart, part),
    ben.api.call(downloadPart, { id: upload.id, position: 0 }),
    ana.api.call(uploadPart, { ...part, position: 1 }),
    ana.api.call(uploadPart, { ...part, bytes: new Uint8Array(MAX_SEALED_PART_BYTES + 1) }),
    ana.api.call(beginUpload, { ...upload, partCount: MAX_PARTS + 1 }),
  ];
  expect(await Promise.all(answers.map(codeOf))).toEqual([
    'ATTACHMENT_GONE',
    'ATTACHMENT_GONE',
    'ATTACHMENT_GONE',
    'BAD_REQUEST',
    'TOO_LARGE',
    'BAD_REQUEST',
  ]);
  await ben.api.call(withdrawAttachment, upload);
  expect(await isOnServer(upload.id)).toBe(true);
  expect((await fetch(`${server.url}/attachments/${upload.id}/parts/0`)).status).toBe(401);
});

test('resending an image that expired undelivered uploads it again', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const photo = image();
  ben.goOffline();
  const id = await ana.messenger.media.sendImage(chatWith(ben), photo);
  await settled(ana, ben.userId, id);
  await server.skip(8 * DAY_MS);
  await expect.poll(async () => (await settled(ana, ben.userId, id)).failure).toBe('EXPIRED');
  expect(await isOnServer(id)).toBe(false);

  ben.goOnline();
  await ana.messenger.messages.retry(chatWith(ben), id);

  expect(await receives(ben, ana.userId, id, photo.bytes)).toBe(true);
});
