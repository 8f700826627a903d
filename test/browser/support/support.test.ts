import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { feedback } from '@waxwing/api/db/schema/support';
import { buildPages } from '@waxwing/dev/site/pages';
import { sendGift } from '@waxwing/shared/wallet/endpoints';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { allSee, makeGroup, post } from '../../support/groups';
import { createPeople } from '../../support/people';
import { giveCoins } from '../../support/wallet';
import { reviewScreen } from '../access';
import { button, choose, field, longPress, message, openChat, tab, words } from '../gestures';

// Noor's phone and an operator's desk through one story: each test follows the last.

const OPERATOR = 'olu@waxwing.test';
const MARKUP = '<img src=x onerror=alert(1)> shows up in <b>bold</b> when I paste it';

const pagesDirectory = await mkdtemp(join(tmpdir(), 'waxwing-pages-'));
await buildPages(pagesDirectory);
const phones = await startPhones({
  settings: { OPERATOR_EMAILS: OPERATOR },
  parts: { pagesDirectory },
});
const { server } = phones;
const people = createPeople(server);
afterAll(() => Promise.all([people.close(), rm(pagesDirectory, { recursive: true })]));

const [noor, tomas, desk] = await Promise.all([
  phones.signUp('Noor'),
  people.signUp('Tomás'),
  phones.newTab({ viewport: { width: 1200, height: 800 } }),
]);

const link = ({ page }, name) => page.getByRole('link', { name });
const sees = ({ page }, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const pageUrl = (name) => `${phones.siteUrl}/api/${name}`;

async function enterCode(visitor, label, address) {
  await field(visitor, label).fill(address);
  await button(visitor, 'Send code').click();
  await field(visitor, 'Code').waitFor();
  await field(visitor, 'Code').fill(server.inbox.codeFor(address));
}

async function giveReason(reason, action) {
  await field(desk, 'Reason').fill(reason);
  await choose(desk, action);
}

async function report(reason, text) {
  await noor.page.getByRole('radio', { name: reason }).click();
  await field(noor, 'In your own words').fill(text);
  await button(noor, 'Send report').click();
  await button(noor, 'Send report').waitFor({ state: 'detached' });
}

test('acceptance 12: feedback of 20 characters brings a thank-you toast and a row', async () => {
  await tab(noor, 'Me').click();
  await button(noor, 'About').click();
  await words(noor, 'hello@waxwing.test').waitFor();
  await reviewScreen(noor, 'about');
  await button(noor, 'Feedback').click();
  await field(noor, 'Your feedback').fill('Stickers');
  await button(noor, 'Submit').click();
  await words(noor, 'Write at least 10 characters.').waitFor();
  await noor.screenshot('feedback-short');

  await field(noor, 'Your feedback').fill('Please add stickers!');
  await words(noor, '20 of 1,000').waitFor();
  await Promise.all([
    words(noor, 'Thank you for your feedback').waitFor(),
    button(noor, 'Submit').click(),
  ]);
  expect(await server.db.select().from(feedback)).toMatchObject([
    { userId: noor.userId, text: 'Please add stickers!', appVersion: '1.0.0', screenshot: null },
  ]);
});

test('a screenshot goes without its metadata, and a failed send loses nothing', async () => {
  const buffer = await sharp(await noor.page.screenshot())
    .withExif({ IFD0: { Artist: 'Noor at home' } })
    .jpeg()
    .toBuffer();
  await noor.page.setViewportSize({ width: 320, height: 568 });
  await noor.page.emulateMedia({ colorScheme: 'dark' });
  await button(noor, 'Feedback').click();
  await field(noor, 'Your feedback').fill(MARKUP);
  const chooser = noor.page.waitForEvent('filechooser');
  await button(noor, 'Add a screenshot').click();
  await (await chooser).setFiles({ name: 'screen.jpg', mimeType: 'image/jpeg', buffer });
  await button(noor, 'Remove screenshot').waitFor();

  await noor.goOffline();
  await button(noor, 'Submit').click();
  await sees(noor, 'Waxwing cannot be reached');
  await reviewScreen(noor, 'feedback-offline');
  await noor.goOnline();
  await button(noor, 'Submit').click();
  await button(noor, 'Submit').waitFor({ state: 'detached' });

  const [, { text, screenshot }] = await server.db.select().from(feedback).orderBy(feedback.number);
  expect(text).toBe(MARKUP);
  const { width, exif } = await sharp(screenshot).metadata();
  expect({ width, exif }).toEqual({ width: 390, exif: undefined });
});

test('a contact, an alias, a group and a member can each be reported', async () => {
  await tomas.messenger.contacts.request(noor.publicId);
  await noor.run((phone, id) => phone.befriend(id), tomas.publicId);
  await tomas.sees(noor, 'accepted');
  const groupId = await makeGroup(tomas, [], 'Night market');
  await tomas.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await tomas.messenger.groups.add(groupId, [noor.userId]);
  await allSee([tomas], groupId, { memberCount: 2, anonymousAllowed: true });
  await post(tomas, groupId, 'Cheap coins here', { anonymous: true });

  await noor.page.setViewportSize({ width: 390, height: 780 });
  await button(noor, 'Back').click();
  await tab(noor, 'Contacts').click();
  await button(noor, /^Tomás/).click();
  await button(noor, 'Report').click();
  await report('Scam or fraud', 'He asked me for my sign-in code.');
  await button(noor, 'Back').click();

  await tab(noor, 'Chats').click();
  await openChat(noor, 'Night market');
  await longPress(message(noor, 'Cheap coins here'));
  await choose(noor, /^Report Anonymous #\d+$/);
  await sees(noor, 'The author stays anonymous');
  await reviewScreen(noor, 'report');
  await report('Spam', 'The same advert, every ten minutes.');

  await button(noor, /Night market/).click();
  await button(noor, 'Report group').click();
  await report('A child is at risk', 'Some members say that they are eleven.');
  await button(noor, /^Members/).click();
  await button(noor, /^Tomás/).click();
  await button(noor, 'Report').click();
  await report('Harassment', '');
  expect(await server.dump()).toContain('The same advert');
  expect(await server.dump()).not.toContain('Cheap coins here');
});

test('an operator signs in, reads what users wrote as text, and marks it handled', async () => {
  const response = await desk.page.goto(pageUrl('backoffice/'));
  expect(response.headers()['content-security-policy']).toMatch(
    /^default-src 'none';script-src 'self';/,
  );
  await enterCode(desk, 'E-mail', OPERATOR);
  await reviewScreen(desk, 'office-sign-in');
  await button(desk, 'Sign in').click();

  const tickets = desk.page.getByRole('article');
  await words(desk, MARKUP).waitFor();
  await tickets.locator('img').waitFor();
  await reviewScreen(desk, 'office-feedback');
  await button(desk, 'Open screenshot').click();
  const enlarged = desk.page.getByRole('dialog').getByRole('img');
  await expect.poll(() => enlarged.evaluate((image) => image.naturalWidth)).toBe(390);
  await desk.screenshot('office-screenshot');
  await choose(desk, 'Close');
  await tickets
    .filter({ hasText: 'stickers' })
    .getByRole('button', { name: 'Mark handled' })
    .click();
  await link(desk, 'Feedback 1').waitFor();
  await button(desk, 'Handled').click();
  await sees(desk, `Handled by ${OPERATOR}`);

  await link(desk, /^Reports/).click();
  await sees(desk, 'He asked me for my sign-in code.');
  await reviewScreen(desk, 'office-reports');
  expect(await tickets.allTextContents()).toEqual([
    expect.stringContaining(`Harassment Tomás ${tomas.publicId} in the group Night market`),
    expect.stringContaining('Child at risk The group Night market'),
    expect.stringMatching(/Spam Anonymous #\d+ in the group Night market/),
    expect.stringContaining(`Scam Tomás ${tomas.publicId}`),
  ]);
});

test('an operator settles a dispute over a gift, and both phones follow', async () => {
  const noorsGifts = () =>
    noor.run(async ({ signedIn }) => (await signedIn().messenger.wallet.balances())?.gifts);
  await giveCoins(server, tomas, 600);
  await tomas.api.call(sendGift, {
    orderId: randomUUID(),
    to: noor.userId,
    giftItemId: 'crown',
    coins: 520,
  });
  await expect.poll(noorsGifts).toBe(520);

  await link(desk, 'Accounts').click();
  await field(desk, /^User ID/).fill('nobody_at_all');
  await button(desk, 'Look up').click();
  await sees(desk, 'No account has this ID or address.');
  await reviewScreen(desk, 'office-look-up');
  await field(desk, /^User ID/).fill(tomas.publicId);
  await button(desk, 'Look up').click();

  const gift = desk.page.getByRole('row').filter({ hasText: 'Crown to Noor' });
  await gift.getByRole('button', { name: 'Reverse' }).click();
  await button(desk, 'Reverse entry').click();
  await sees(desk, 'Give a reason');
  await reviewScreen(desk, 'office-reverse');
  await giveReason('Meant to send a rose', 'Reverse entry');

  await gift.getByText('Reversed').waitFor();
  await sees(desk, /Reversed entry #\d+/);
  await reviewScreen(desk, 'office-account');
  await expect.poll(() => tomas.messenger.wallet.balances()).toMatchObject({ coins: 600 });
  await expect.poll(noorsGifts).toBe(0);
});

test('the app says that its account is suspended, until it is restored', async () => {
  await desk.page.emulateMedia({ colorScheme: 'dark' });
  await noor.page.emulateMedia({ colorScheme: 'light' });
  await noor.restart();
  await link(desk, /^Feedback/).click();
  await words(desk, MARKUP).waitFor();
  await link(desk, 'Noor').click();
  await button(desk, 'Suspend account').click();
  await giveReason('False reports', 'Suspend');
  await reviewScreen(desk, 'office-suspended');

  await button(noor, 'Your account is suspended').waitFor();
  await reviewScreen(noor, 'suspended-banner');
  await button(noor, 'Your account is suspended').click();
  await words(noor, 'hello@waxwing.test').waitFor();
  await reviewScreen(noor, 'suspended');

  await button(desk, 'Restore account').click();
  await giveReason('The reports were true', 'Restore');
  // A change of network spares the wait for the next try.
  await noor.goOffline();
  await noor.goOnline();
  await tab(noor, 'Chats').waitFor();
  expect(await words(noor, 'Your account is suspended').count()).toBe(0);

  await link(desk, 'Audit trail').click();
  await desk.page.reload();
  await sees(desk, 'The reports were true');
  await reviewScreen(desk, 'office-audit');
  await desk.page.setViewportSize({ width: 390, height: 780 });
  await desk.screenshot('narrow-office');
  await button(desk, 'Sign out').click();
  await field(desk, 'E-mail').waitFor();
});

test('the web page deletes an account, whose phone is back at the terms', async () => {
  await desk.page.emulateMedia({ colorScheme: 'light' });
  await desk.page.goto(pageUrl('delete-account'));
  await enterCode(desk, 'Phone number or e-mail', noor.address);
  await reviewScreen(desk, 'delete-account');
  await button(desk, 'Delete for good').click();
  await sees(desk, 'Your account is deleted');
  expect(await server.dump()).not.toContain(noor.address);

  await noor.page.setViewportSize({ width: 320, height: 568 });
  await words(noor, 'By continuing, you accept:').waitFor();
  await reviewScreen(noor, 'welcome');
  await desk.page.setViewportSize({ width: 1200, height: 1600 });
  for (const [name, title] of Object.entries({
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  })) {
    const [opened] = await Promise.all([
      noor.page.context().waitForEvent('page'),
      link(noor, title).click(),
    ]);
    await opened.getByRole('heading', { name: title }).waitFor();
    await opened.close();

    await desk.page.goto(pageUrl(name));
    await sees(desk, '7 days');
    expect(await link(desk, 'hello@').first().getAttribute('href')).toBe(
      'mailto:hello@waxwing.test',
    );
    await reviewScreen(desk, `page-${name}`);
  }
});
