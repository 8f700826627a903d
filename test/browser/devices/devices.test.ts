import { expect, it, onTestFinished } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend, signUpThroughClient } from '../../support/browser/people';
import { createPeople } from '../../support/people';
import { reviewScreen } from '../access';
import {
  button,
  choose,
  field,
  message,
  openChat,
  send,
  sendWithoutScreens,
  tab,
  words,
} from '../gestures';

const phones = await startPhones();
const [ana, ben, tablet] = await Promise.all([
  phones.signUp('Ana'),
  phones.signUp('Ben'),
  phones.install({ colorScheme: 'dark', viewport: { width: 320, height: 568 } }),
]);

const press = (phone, name) => button(phone, name).click();

async function review(phone, text, name) {
  await words(phone, text).waitFor();
  await reviewScreen(phone, name);
}

async function openSettings(phone) {
  await tab(phone, 'Me').click();
  await press(phone, 'Settings');
}

it('links a second device by its code, and moves the history', async () => {
  await befriend(ana, ben);
  await sendWithoutScreens(ben, ana, 'From before the link');
  await tab(ana, 'Chats').click();
  await words(ana, 'From before the link').waitFor();

  await field(tablet, 'Phone number or e-mail').fill(ana.address);
  await press(tablet, 'Send code');
  await field(tablet, 'Code').waitFor();
  await field(tablet, 'Code').fill(phones.server.inbox.codeFor(ana.address));
  await press(tablet, 'Continue');
  await review(tablet, 'Link this device', 'link-or-start-over');
  await press(tablet, 'Link this device');
  const shownCode = /^(\w{4}\s){3}\w{4}$/;
  await review(tablet, shownCode, 'link-code');
  const code = await words(tablet, shownCode).innerText();

  await openSettings(ana);
  await review(ana, 'Sign out', 'settings');
  await press(ana, 'Delete account');
  await review(ana, 'Store billing continues', 'delete-account');
  await press(ana, 'Back');
  await press(ana, 'Devices');
  await press(ana, 'Link a device');
  await field(ana, 'Link code').fill('0000 0000 0000 0000');
  await press(ana, 'Continue');
  await review(ana, /^No device is waiting/, 'link-device');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await ana.page.route('**/pieces/1', (route) => released.then(() => route.continue()));
  await field(ana, 'Link code').fill(code.toLowerCase());
  await press(ana, 'Continue');
  await choose(ana, 'Link device');
  await review(tablet, '100%', 'handover');
  await review(ana, '100%', 'devices-handing-over');
  release();

  await openChat(tablet, 'Ben');
  await message(tablet, 'From before the link').waitFor();
  await send(tablet, 'From the tablet');
  await openChat(ben, 'Ana');
  await message(ben, 'From the tablet').waitFor();
  expect(await message(ben, 'Security key changed').count()).toBe(0);
});

it('removes a device, which erases itself', async () => {
  await press(tablet, 'Back');
  await openSettings(tablet);
  await press(tablet, 'Devices');
  await press(tablet, 'Link a device');
  await review(tablet, 'Send my chat history', 'link-device-dark');
  await press(tablet, 'Back');
  await review(tablet, 'Last active: Today', 'devices-dark');
  await press(tablet, /^Remove /);
  await choose(tablet, 'Remove');

  await review(ana, /^This device was removed/, 'welcome-revoked');
  expect(await ana.dumpStorage()).not.toContain(ben.userId);
});

it('deletes the account, after warning that store billing continues', async () => {
  await press(tablet, 'Back');
  await press(tablet, 'Sign out');
  await review(tablet, /^This is your only device/, 'sign-out');
  await choose(tablet, 'Cancel');

  await press(tablet, 'Delete account');
  await review(tablet, 'Store billing continues', 'delete-account-dark');
  await press(tablet, 'Delete account');
  await choose(tablet, 'Delete for good');
  await words(tablet, 'Your account was deleted.').waitFor();
  await expect
    .poll(() => ben.run(({ signedIn }) => signedIn().messenger.contacts.list()))
    .toEqual([]);
});

it('opens the link of an ID once someone has signed in, and offers to add them', async () => {
  await ben.restart();
  await tab(ben, 'Me').click();
  await press(ben, 'My QR code');
  await review(ben, 'Share link', 'my-id');
  await press(ben, 'Copy link');
  const link = await ben.run(({ platform }) => platform.clipboard.read());

  await ana.page.goto(`${phones.siteUrl}/phone#${link}`);
  const cleo = await signUpThroughClient(ana, 'Cleo');
  await review(cleo, 'Ben', 'id-link');
  await press(cleo, 'Send request');
  await press(ben, 'Back');
  await tab(ben, 'Contacts').click();
  await words(ben, 'Cleo').waitFor();
});

it('says above the chats that another device has linked a new one', async () => {
  const people = createPeople(phones.server);
  onTestFinished(people.close);
  const second = await people.install('Ben', { address: ben.address });
  await ben.run(
    async ({ signedIn }, code) => {
      const { ownDevices } = signedIn().messenger;
      await ownDevices.link(await ownDevices.findApplicant(code), { ownName: 'Phone' });
    },
    await second.applyForLink(),
  );
  await second.linked();
  await people.link(second);

  await tab(ben, 'Chats').click();
  await review(ben, 'A new device was linked', 'newly-linked');
  await press(ben, 'Review devices');
  await words(ben, 'Other devices').waitFor();
  await press(ben, 'Back');
  await tab(ben, 'Chats').waitFor();
  await words(ben, 'A new device was linked').waitFor({ state: 'hidden' });
});
