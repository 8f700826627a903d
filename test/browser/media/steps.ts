import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { BrowserPerson } from '../../support/browser/people';
import type { Tab } from '../../support/browser/phone';

export const button = ({ page }: Tab, name: string) =>
  page.getByRole('button', { name, exact: true });

/** Starts a chat between two contacts, and opens it on both phones. */
export async function openChat(one: BrowserPerson, other: BrowserPerson) {
  await one.run(
    ({ signedIn }, id) => signedIn().messenger.messages.sendText({ kind: 'direct', id }, 'Hello'),
    other.userId,
  );
  for (const { page } of [one, other]) await page.getByText('Hello').click();
}

async function saveForPicking(file: Buffer) {
  const path = join(tmpdir(), `waxwing-${randomUUID()}.jpg`);
  await writeFile(path, file);
  onTestFinished(() => rm(path));
  return path;
}

export async function choosePhotos(tab: Tab, opener: string, ...files: Buffer[]) {
  const paths = await Promise.all(files.map(saveForPicking));
  const chooser = tab.page.waitForEvent('filechooser');
  await button(tab, opener).click();
  await tab.page.getByText('Choose a photo').click();
  await (await chooser).setFiles(paths);
}

const SUNSET = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2400" viewBox="0 0 3 4">
  <path d="M0 0h3v4H0z" fill="#f0a060"/><circle cx="2" cy="1.4" r=".4" fill="#ffe9a0"/>
  <path d="M0 2.4l1-.8 1 .9 1-.5v2H0z" fill="#406070"/><path d="M0 3h3v1H0z" fill="#103060"/></svg>`;

const CAMERA_MARK = 'Snapmaster 9000';

export const landscapePng = () => sharp(Buffer.from(SUNSET)).resize(900, 500).png().toBuffer();

/** As a camera saves a portrait: on its side, with a tag that turns it, and with where it was taken. */
export async function cameraPhoto() {
  const sideways = await sharp(Buffer.from(SUNSET)).rotate(-90).jpeg().toBuffer();
  return sharp(sideways)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Model: CAMERA_MARK },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${CAMERA_MARK}</x:xmpmeta>`)
    .toBuffer();
}

/** A tiny file whose header promises a square of that many pixels a side. */
export async function jpegClaiming(side: number) {
  const file = await sharp(Buffer.from(SUNSET)).resize(8, 8).jpeg().toBuffer();
  const frameHeader = file.indexOf('ffc0', 0, 'hex');
  for (const offset of [5, 7]) file.writeUInt16BE(side, frameHeader + offset);
  return file;
}

/** What a file of the sunset gives away, and whether its pixels have the sky on top. */
export async function examine(file: Buffer) {
  const { width, height, exif, xmp, iptc } = await sharp(file).metadata();
  const pixels = await sharp(file).raw().toBuffer();
  const isSky = (pixel: number) => (pixels[3 * pixel] ?? 0) > 200;
  return {
    width,
    height,
    hasMetadata: Boolean(exif ?? xmp ?? iptc) || file.includes(CAMERA_MARK),
    upright: isSky(0) && isSky(width - 1) && !isSky(width * height - 1),
  };
}

export const picturesIn = (area: Locator) => area.locator('img[src^="data:image/jpeg"]');

/** The very file that a phone is showing there. */
export async function fileShownIn(area: Locator) {
  const uri = await picturesIn(area).first().getAttribute('src');
  return Buffer.from(uri?.split(',')[1] ?? '', 'base64');
}
