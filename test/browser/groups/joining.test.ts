import { expect, test } from 'vitest';
import { allSee, joinByLink } from '../../support/groups';
import { reviewScreen } from '../access';
import { button, choose, field, message, send, words } from '../gestures';
import {
  act,
  checkbox,
  goToChats,
  goToConversation,
  goToInfo,
  GROUP,
  NARROW,
  row,
  startCast,
  toggle,
  WIDE_AND_DARK,
} from './steps';

const { phones, people } = await startCast();
const [ana, ben, cleo, dev, eli, fay] = await Promise.all([
  phones.signUp('Ana', WIDE_AND_DARK),
  phones.install(NARROW),
  ...['Cleo', 'Spam one', 'Spam two', 'Wilhelmina Wainright'].map((name) => people.signUp(name)),
]);
const groupId = await ana.run(
  ({ signedIn }, name) => signedIn().messenger.groups.create(name),
  GROUP,
);

const openLink = (phone, link) => phone.page.goto(`${phones.siteUrl}/phone#${link}`);

async function copyLink() {
  await button(ana, 'Copy link').click();
  return ana.run(({ platform }) => platform.clipboard.read());
}

// One story: each test goes on from the one before.
let link;

test('an admin makes a link, and copies and shares it', async () => {
  await goToInfo(ana, 'Invite link');
  await reviewScreen(ana, 'no-link');
  await button(ana, 'Create link').click();
  await ana.page.getByRole('img', { name: 'QR code of the invite link' }).waitFor();
  await reviewScreen(ana, 'invite-link');
  link = await copyLink();
  expect(link).toMatch(/^waxwing:\/\/join\//);

  const shared = ana.page.waitForEvent('dialog').then(async (sheet) => {
    await sheet.dismiss();
    return sheet.defaultValue();
  });
  await button(ana, 'Share link').click();
  expect(await shared).toContain(link);
});

test('a link that starts the app waits for the sign-in, and then leads into the group', async () => {
  await goToConversation(ana);
  await send(ana, 'Before Ben');
  await ben.page.goto('about:blank');
  await openLink(ben, link);
  await button(ben, 'Send code').waitFor();
  await ben.run(({ signUp }) => void signUp({ address: 'ben@example.com', nickname: 'Ben' }));

  await words(ben, '1 member').waitFor();
  await reviewScreen(ben, 'invitation');
  await button(ben, 'Join group').click();
  await send(ben, 'Hello all');
  await message(ana, 'Hello all').waitFor();
  expect(await message(ben, 'Before Ben').count()).toBe(0);
});

test('a link in a message opens in the app', async () => {
  await send(ana, `Pass it on: ${link}`);
  await ben.page.getByRole('link', { name: link }).click();
  await words(ben, 'You are already in this group.').waitFor();
  await button(ben, 'Open chat').click();
  await expect.poll(() => message(ben, 'Hello all').isVisible()).toBe(true);
});

test('a pasted link that is cut short or was reset is refused', async () => {
  await goToInfo(ben);
  await act(ben, 'Leave group', 'Leave group');
  await message(ana, 'Ben left').waitFor();
  await goToInfo(ana);
  await toggle(ana, 'Approve joins').click();
  await row(ana, 'Invite link').click();
  await act(ana, 'Reset link', 'Reset');
  await expect.poll(copyLink).not.toBe(link);

  await goToChats(ben);
  await act(ben, 'Start a chat', 'Join with a link');
  await field(ben, 'Invite link').fill(link.slice(0, -5));
  await button(ben, 'Continue').click();
  await words(ben, /not a whole invite link/).waitFor();
  await reviewScreen(ben, 'paste-link');
  await field(ben, 'Invite link').fill(link);
  await button(ben, 'Continue').click();
  await words(ben, /no longer works/).waitFor();
});

test('with Approve joins, a newcomer waits, also over a restart, and hears when declined', async () => {
  link = await copyLink();
  await ben.run(({ platform }, text) => platform.clipboard.copy(text), `Come along! ${link}`);
  await button(ben, 'Paste').click();
  await expect.poll(() => field(ben, 'Invite link').inputValue()).toContain(link);
  await button(ben, 'Continue').click();
  await button(ben, 'Ask to join').click();
  await button(ben, 'Withdraw request').waitFor();
  await reviewScreen(ben, 'waiting');
  await ben.restart();
  await words(ben, 'Waiting for an admin').waitFor();
  await reviewScreen(ben, 'waiting-in-chats');

  await goToConversation(ana);
  await button(ana, '1 join request').click();
  await button(ana, 'Decline Ben').click();
  await words(ana, 'Nobody is waiting').waitFor();
  await words(ben, 'Not let in').click();
  await button(ben, 'Dismiss').click();
  await expect.poll(() => words(ben, 'Not let in').count()).toBe(0);
});

test('an admin declines all requests at once', async () => {
  for (const person of [dev, eli]) await person.messenger.groups.joining.join(link);
  await act(ana, 'Decline all', 'Decline');
  for (const { messenger } of [dev, eli]) {
    await expect.poll(messenger.groups.joining.pending).toMatchObject([{ state: 'declined' }]);
  }
});

test('an admin approves one request, and then all the others', async () => {
  await openLink(ben, link);
  await button(ben, 'Ask to join').click();
  for (const person of [cleo, dev, eli, fay]) await person.messenger.groups.joining.join(link);
  await ana.page.getByRole('heading', { name: '5 join requests' }).waitFor();
  await reviewScreen(ana, 'join-requests');

  await button(ana, 'Approve Ben').click();
  await field(ben, 'Message').waitFor();
  await act(ana, 'Approve all', 'Approve all');
  await words(ana, 'Nobody is waiting').waitFor();
  await expect.poll(() => row(ben, GROUP).innerText()).toMatch(/6 members/i);
});

test('an admin finds several members, removes them at once and resets the link', async () => {
  await goToInfo(ana, 'Members');
  await row(ana, 'Cleo').waitFor();
  await reviewScreen(ana, 'members');
  await button(ana, 'Select').click();
  await field(ana, 'Search by name or ID').fill(' SPAM');
  await checkbox(ana, 'Select these 2').click();
  await reviewScreen(ana, 'members-selected');
  await button(ana, 'Remove 2 members').click();
  await reviewScreen(ana, 'remove-menu');
  await choose(ana, 'Remove and reset the link');

  await words(ana, 'No member matches that').waitFor();
  await allSee([dev, eli], groupId, { state: 'removed' });
  await openLink(ben, link);
  await expect.poll(() => words(ben, /no longer works/).count()).toBe(1);
  await reviewScreen(ben, 'link-revoked');
});

test('after a Start over, a member is back in only once an admin confirms the new key', async () => {
  await cleo.reinstall();
  await allSee([cleo], groupId, { state: 'awaiting-admin' });
  await field(ana, 'Search by name or ID').fill(cleo.publicId);
  await row(ana, 'Cleo').click();
  await button(ana, 'Reject new key').waitFor();
  await reviewScreen(ana, 'key-claim');
  await act(ana, 'Reject new key', 'Reject');
  await expect.poll(() => button(ana, 'Reject new key').count()).toBe(0);

  await act(ana, 'Confirm new key', 'Confirm');
  await allSee([cleo], groupId, { state: 'active' });
});

test('revoking the last link leaves none open', async () => {
  await goToInfo(ana, 'Invite link');
  link = await copyLink();
  await act(ana, 'Revoke$', 'Revoke');
  await button(ana, 'Create link').waitFor();
  await expect(fay.messenger.groups.joining.preview(link)).rejects.toMatchObject({
    code: 'LINK_REVOKED',
  });
});

test('a full group says so, and offers no way in', async () => {
  const { groups } = dev.messenger;
  const linkToPair = await groups.links.create(await groups.create('Table for two', 2));
  await joinByLink(eli, linkToPair);
  await openLink(ben, linkToPair);
  await words(ben, 'Group is full').waitFor();
  expect(await button(ben, 'Join group').count()).toBe(0);
  await reviewScreen(ben, 'group-full');
});
