import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';

const phones = await startPhones();

async function phoneWithNotes() {
  const phone = await phones.install();
  await phone.run(async ({ platform }) => {
    await platform.settingsStore.set('note', 'in the settings');
    await platform.sql.batch([
      ['CREATE TABLE notes (body TEXT)', []],
      ['INSERT INTO notes VALUES (?)', ['in the database']],
    ]);
  });
  return phone;
}

test('a browser phone keeps its storage through a reload', async () => {
  const phone = await phoneWithNotes();
  await phone.restart();
  expect(await phone.dumpStorage()).toMatch(/in the database.*in the settings/s);
});

test('another device name is a fresh install', async () => {
  const phone = await phoneWithNotes();
  await phone.page.goto(`${phones.siteUrl}/phone?device=${encodeURIComponent('../other one')}`);
  expect(await phone.dumpStorage()).not.toMatch(/in the (database|settings)/);
});

test('a second tab on the same device waits for the first to close', async () => {
  const { page } = await phones.install();
  const second = await page.context().newPage();
  await second.goto(page.url());
  const notice = second.getByText('This phone is open in another tab');
  await notice.waitFor();
  await page.close();
  await expect.poll(() => second.evaluate(() => 'phone' in window)).toBe(true);
});
