import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Resources } from '@waxwing/dev/resources';
import { SAMPLE_PEOPLE } from '@waxwing/dev/samples/cast';
import { DIRECT_CHAT, GROUP_CHAT, GROUP_NAME } from '@waxwing/dev/samples/script';
import { serveBuild } from '@waxwing/dev/site/site';
import { startDev } from '@waxwing/dev/start';
import { afterAll, afterEach, expect, inject, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../support/browser/chromium';
import { signUpThroughClient } from '../../support/browser/people';
import { openPhone, openTab } from '../../support/browser/phone';
import { createThrowawayDatabase } from '../../support/database';

// One developer's browser through several runs of `npm run dev`: each test follows the last.

const [tomas] = SAMPLE_PEOPLE;
const chromium = await launchChromium();
const dataDirectory = await mkdtemp(join(tmpdir(), 'waxwing-samples-'));
const running = new Resources();
let database = await createThrowawayDatabase();

const run = (port) =>
  startDev(running, {
    databaseUrl: database.url,
    port,
    dataDirectory,
    serveSite: (options) => serveBuild(inject('siteDirectory'), options),
  });

async function newProfile() {
  const context = await chromium.newContext({ colorScheme: 'dark' });
  // One wait here covers the work of five clients, so only the test's own limit applies.
  context.setDefaultTimeout(0);
  return openTab(context);
}

const url = await run(0);
const profile = await newProfile();

afterEach(() => expect(profile.errors.splice(0)).toEqual([]));

afterAll(async () => {
  await chromium.close();
  await running.close();
  await database.drop();
  await rm(dataDirectory, { recursive: true });
});

async function runAgain(meanwhile) {
  await profile.page.goto('about:blank');
  await running.close();
  await meanwhile?.();
  await run(Number(new URL(url).port));
}

const phoneOf = (page, name) => page.getByTitle(`${name}'s phone`).contentFrame();

async function visit({ page }) {
  await page.goto(url);
  const status = page.getByRole('status');
  await status.filter({ hasNotText: 'Signing in' }).waitFor();
  expect(await status.textContent()).toContain('Every message is sealed');
  const ids = await page.locator('figcaption code').allTextContents();
  return { noor: phoneOf(page, 'Noor'), mei: phoneOf(page, 'Mei'), ids };
}

const openChat = (phone, name) => phone.getByText(name, { exact: true }).click();
const sees = (phone, text) => phone.getByText(text).filter({ visible: true }).waitFor();

async function say(phone, text) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
}

let first;

test('the dev page shows two signed-in phones with the sample chats', async () => {
  first = await visit(profile);
  await sees(first.noor, DIRECT_CHAT.at(-1).text);
  await openChat(first.mei, GROUP_NAME);
  await sees(first.mei, GROUP_CHAT[0].answer.text);
  await profile.screenshot('dev-page');
});

test('the Offline switch holds a message until it is turned off', async () => {
  const offline = profile.page.getByRole('switch', { name: 'Offline: Noor' });
  await offline.check();
  await openChat(first.noor, GROUP_NAME);
  await say(first.noor, 'From the tunnel');
  await sees(first.noor, 'From the tunnel');
  await profile.screenshot('dev-page-offline');
  expect(await first.mei.getByText('From the tunnel').count()).toBe(0);
  await offline.uncheck();
  await sees(first.mei, 'From the tunnel');
});

test('Test push brings a notification to a locked phone', async () => {
  await profile.page.getByRole('button', { name: 'Test push' }).click();
  await sees(first.mei.getByRole('dialog', { name: 'Lock screen' }), 'Did this wake your phone?');
  await profile.screenshot('dev-page-push');
  await profile.page.getByRole('switch', { name: 'Locked: Mei' }).uncheck();
});

test.each(['Ana@Example.com', '+447400123456'])(
  'a code for %s reaches the inbox',
  async (address) => {
    const { request } = profile.page;
    const inbox = () => request.get(`${url}/dev/inbox?to=${address}`);
    expect((await inbox()).status()).toBe(404);
    await request.post(`${url}/api/auth/request-code`, { data: { address } });
    const { code } = await (await inbox()).json();
    await sees(profile.page.getByRole('region', { name: 'Code inbox' }), code);
    expect((await request.post(`${url}/api/auth/verify`, { data: { address, code } })).ok()).toBe(
      true,
    );
  },
);

test('a second run keeps the logins, the chats and the keys of the sample people', async () => {
  await runAgain();
  const { noor, ids } = await visit(profile);
  expect(ids).toEqual(first.ids);
  await sees(noor, GROUP_NAME);
  await openChat(noor, tomas.nickname);
  await say(noor, 'Still there?');
  await sees(noor, tomas.smallTalk[1]);
  expect(await noor.getByText('Security key changed').count()).toBe(0);
});

test('a fresh checkout and a fresh profile work with an old database', async () => {
  await runAgain(() => rm(dataDirectory, { recursive: true }));
  const fresh = await newProfile();
  onTestFinished(fresh.close);
  await fresh.page.goto(url);
  await sees(phoneOf(fresh.page, 'Noor'), tomas.greeting);
  expect(fresh.errors).toEqual([]);
});

test('an old profile works with a fresh database', async () => {
  await runAgain(async () => {
    await database.drop();
    database = await createThrowawayDatabase();
  });
  onTestFinished(profile.close);
  await profile.page.goto(url);
  await sees(phoneOf(profile.page, 'Noor'), tomas.greeting);
});

test('a fresh install adds a sample person by ID and gets an answer', async () => {
  const ana = await signUpThroughClient(await openPhone(await newProfile(), url), 'Ana');
  await ana.run((phone, id) => phone.befriend(id), tomas.publicId);
  await ana.page.getByText(tomas.greeting).click();
  await say(ana.page, 'Hello');
  await sees(ana.page, tomas.smallTalk[1]);
  expect(ana.errors).toEqual([]);
});
