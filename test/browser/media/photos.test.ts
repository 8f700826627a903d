import { MAX_ATTACHMENT_BYTES } from '@waxwing/shared/media/limits';
import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import {
  button,
  cameraPhoto,
  choosePhotos,
  examine,
  fileShownIn,
  jpegClaiming,
  landscapePng,
  openChat,
  picturesIn,
} from './steps';

const phones = await startPhones();
const [ana, ben] = await Promise.all([
  phones.signUp('Ana'),
  phones.signUp('Ben', { colorScheme: 'dark', viewport: { width: 320, height: 640 } }),
]);
await befriend(ana, ben);
await openChat(ana, ben);
const photo = await cameraPhoto();

const PARTS = '**/attachments/*/parts/*';
const confirmSending = ({ page }) =>
  page.getByRole('dialog').getByRole('button', { name: 'Send', exact: true }).click();
const filesOn = (phone) => phone.run(({ platform }) => platform.files.paths());

/** Holds back a phone's transfers until the function that it answers with is called. */
async function holdTransfers({ page }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(PARTS, (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

test('a photo travels scaled down, upright, and without its GPS and camera data', async () => {
  expect(await examine(photo)).toMatchObject({ hasMetadata: true, upright: false });
  const [releaseUpload, releaseDownload] = [await holdTransfers(ana), await holdTransfers(ben)];
  await choosePhotos(ana, 'Add a photo', photo);
  await ana.page.getByRole('textbox', { name: 'Caption' }).fill('From the ferry, just now');
  await ana.screenshot('photo-sheet');
  await confirmSending(ana);

  await ana.page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  releaseUpload();
  await ben.page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await button(ben, 'Photo').locator('img[src^="data:image/png"]').waitFor();
  await ben.screenshot('photo-placeholder');
  releaseDownload();

  expect(await examine(await fileShownIn(button(ben, 'Photo')))).toEqual({
    width: 1536,
    height: 2048,
    hasMetadata: false,
    upright: true,
  });
  await ben.page.getByText('From the ferry, just now', { exact: true }).waitFor();
});

test.each([
  ['is not an image', async () => Buffer.from('A shopping list')],
  ['is damaged', async () => photo.subarray(0, photo.length / 2)],
  ['is damaged', async () => Buffer.from('ffd8ffe00002ffd9', 'hex')],
  ['is larger than 25 MB', async () => Buffer.concat([photo], MAX_ATTACHMENT_BYTES + 1)],
  ['is larger than 64 megapixels', () => jpegClaiming(9000)],
])('a file that %s is refused in those words, and the draft stays', async (cause, makeFile) => {
  const draft = ana.page.getByRole('textbox', { name: 'Message' });
  await draft.fill('Half a thought');
  await choosePhotos(ana, 'Add a photo', await makeFile());

  await ana.page.getByText(cause).waitFor();
  expect(await draft.inputValue()).toBe('Half a thought');
  expect(await button(ana, 'Photo').count()).toBe(1);
  await draft.clear();
});

test('a photo that could not be fetched says why, and a tap tries again', async () => {
  await ana.page.route(PARTS, (route) => route.fulfill({ body: 'not what was sent' }));
  await choosePhotos(ben, 'Add a photo', await landscapePng());
  await ben.page.getByRole('textbox', { name: 'Caption' }).waitFor();
  await ben.screenshot('photo-sheet-dark');
  await confirmSending(ben);
  await ana.page.getByText('This file arrived damaged.').waitFor();
  await ana.screenshot('photo-failed');

  await ana.page.unroute(PARTS);
  await ana.page.getByText('This file arrived damaged.').click();

  await expect.poll(() => picturesIn(button(ana, 'Photo')).count()).toBe(2);
  await ben.screenshot('photos-dark');
});

test('the viewer turns between photos and zooms', async () => {
  const shown = ben.page.getByLabel('Photo', { exact: true }).filter({ visible: true });
  await button(ben, 'Photo').first().click();
  await button(ben, 'Previous photo').click();
  await expect.poll(() => button(ben, 'Previous photo').isDisabled()).toBe(true);
  expect((await examine(await fileShownIn(shown))).height).toBe(2048);
  await ben.screenshot('photo-viewer');

  await ben.page.mouse.move(260, 300);
  await ben.page.mouse.down();
  await ben.page.mouse.move(60, 300, { steps: 5 });
  await ben.page.mouse.up();
  await expect.poll(async () => (await examine(await fileShownIn(shown))).height).toBe(500);

  await shown.dblclick();
  await expect.poll(async () => (await shown.boundingBox()).width).toBe(800);
});

test('a wipe closes the viewer, and takes the photos and their files from both phones', async () => {
  expect(await filesOn(ben)).toHaveLength(2);

  await ana.run(
    ({ signedIn }, id) => signedIn().messenger.conversations.wipe({ kind: 'direct', id }),
    ben.userId,
  );

  await ben.page.getByRole('textbox', { name: 'Message' }).waitFor();
  for (const phone of [ana, ben]) {
    await expect.poll(() => picturesIn(phone.page.locator('body')).count()).toBe(0);
    await expect.poll(() => filesOn(phone)).toEqual([]);
  }
});

test('several photos go at once', async () => {
  await choosePhotos(ana, 'Add a photo', await landscapePng(), photo);
  await ana.page.getByRole('heading', { name: 'Send 2 photos' }).waitFor();
  await confirmSending(ana);

  await expect.poll(() => picturesIn(button(ben, 'Photo')).count()).toBe(2);
});

test('holding a photo opens its menu, and not the viewer', async () => {
  await button(ben, 'Photo').first().click({ delay: 900 });
  await ben.page.getByText('Delete for me').click();

  await expect.poll(() => button(ben, 'Photo').count()).toBe(1);
  await expect.poll(() => filesOn(ben)).toHaveLength(1);
});
