import { DAY_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { befriend } from '../../support/browser/people';
import { reviewScreen } from '../access';
import { button, choose, field, longPress, message, send, words } from '../gestures';
import {
  act,
  checkbox,
  goToConversation,
  goToInfo,
  GROUP,
  NARROW,
  row,
  startCast,
  toggle,
  WIDE_AND_DARK,
} from './steps';

const { phones } = await startCast();
const [ana, ben, cleo] = await Promise.all([
  phones.signUp('Ana', NARROW),
  phones.signUp('Ben', WIDE_AND_DARK),
  phones.signUp('Cleo', NARROW),
]);
await befriend(ana, ben);
await befriend(ana, cleo);

/** What a modified app could do: post with no composer. */
const forceSend = (phone, text) =>
  phone.run(async ({ signedIn }, body) => {
    const { conversations, messages } = signedIn().messenger;
    const { kind, id } = (await conversations.list({ limit: 9 })).find((c) => c.kind === 'group');
    await messages.sendText({ kind, id }, body);
  }, text);

// One story: each test goes on from the one before.

test('a new group needs a name, and its members chat under their own', async () => {
  await act(ana, 'Start a chat', 'New group');
  await checkbox(ana, 'Ben').click();
  await checkbox(ana, 'Cleo').click();
  await button(ana, 'Create group').click();
  await words(ana, /name of 1 to 50/).waitFor();
  await reviewScreen(ana, 'new-group');
  await field(ana, 'Group name').fill(GROUP);
  await act(ana, 'Back', 'Cancel');
  await button(ana, 'Create group').click();
  await message(ana, /^You added (Ben and Cleo|Cleo and Ben)$/).waitFor();
  await send(ana, 'Who is coming on Saturday?');

  await goToConversation(ben);
  await goToConversation(cleo);
  await message(cleo, 'Who is coming on Saturday?').waitFor();
  await send(cleo, 'Me! I will bring the lanterns');
  await message(ben, 'Me! I will bring the lanterns').waitFor();
  expect(await row(ben, GROUP).innerText()).toMatch(/3 members/i);
});

test('the owner describes the group and appoints an admin', async () => {
  await goToInfo(ana, 'Edit group');
  await field(ana, 'Description').fill('x'.repeat(501));
  await button(ana, 'Save').click();
  await words(ana, /holds up to 500/).waitFor();
  await field(ana, 'Description').fill('Street food by the river, every Saturday from six.');
  await reviewScreen(ana, 'edit-group');
  await button(ana, 'Save').click();
  await row(ana, 'Members').waitFor();
  await reviewScreen(ana, 'group-info-owner');

  await row(ana, 'Members').click();
  await row(ana, 'Ben').click();
  await act(ana, 'Make admin', 'Make admin');
  await row(ana, 'Dismiss as admin').waitFor();
  await reviewScreen(ana, 'member-card-owner');
  await message(ben, 'Ana made you an admin').waitFor();

  await goToInfo(cleo);
  await words(cleo, /^Street food/).waitFor();
  expect(await cleo.page.getByRole('switch').count()).toBe(0);
  await goToConversation(cleo);
});

test('acceptance 6: a member muted for 10 minutes has no composer, and a forced send is refused', async () => {
  await button(ben, 'Cleo').click();
  await button(ben, 'Mute member').click();
  await reviewScreen(ben, 'mute-menu');
  await choose(ben, '10 minutes');

  await words(cleo, /^Muted until \d\d:\d\d/).waitFor();
  expect(await field(cleo, 'Message').count()).toBe(0);
  await forceSend(cleo, 'Let me speak');
  await words(cleo, 'You are muted in this group.').waitFor();
  await reviewScreen(cleo, 'muted');
  await reviewScreen(ben, 'member-card-muted');

  await button(ben, 'Unmute member').click();
  await send(cleo, 'Thank you');
  await goToConversation(ben);
  await message(ben, 'Thank you').waitFor();
  expect(await message(ben, 'Let me speak').count()).toBe(0);
});

test('acceptance 7: an anonymous post shows as Anonymous #k, and Group info does not tell whose', async () => {
  await goToInfo(ana);
  await toggle(ana, 'Anonymous chat').click();
  await reviewScreen(ana, 'group-controls');
  const readMembers = async () => {
    await goToInfo(ana, 'Members');
    await row(ana, 'Cleo').waitFor();
    return ana.page.getByRole('main').ariaSnapshot();
  };
  const membersBefore = await readMembers();

  await words(cleo, 'Posting as Cleo').waitFor();
  await toggle(cleo, 'Post anonymously').click();
  const notice = await words(cleo, /^Posting as Anonymous #\d+$/).innerText();
  await send(cleo, 'The dumpling stall is back');

  await message(ben, 'The dumpling stall is back').waitFor();
  await message(ben, notice.replace('Posting as ', '')).waitFor();
  await reviewScreen(cleo, 'anonymous-composer');
  await reviewScreen(ben, 'group-conversation');
  expect(await readMembers()).toBe(membersBefore);
});

test('an admin mutes an alias and deletes its post, and its author can still post by name', async () => {
  await longPress(message(ben, 'The dumpling stall is back'));
  await choose(ben, /^Mute Anonymous #\d+$/);
  await choose(ben, '1 hour');
  await words(ben, /is muted for 1 hour$/).waitFor();
  await longPress(message(ben, 'The dumpling stall is back'));
  await choose(ben, 'Delete for everyone');
  await choose(ben, /^Delete/);
  await message(cleo, 'The dumpling stall is back').waitFor({ state: 'detached' });

  await send(cleo, 'Who did that?');
  await words(cleo, /^Your anonymous posts are muted until/).waitFor();
  await field(cleo, 'Message').fill('Still here');
  expect(await button(cleo, 'Send').isDisabled()).toBe(true);
  await reviewScreen(cleo, 'alias-muted');
  await toggle(cleo, 'Post anonymously').click();
  await button(cleo, 'Send').click();
  await message(ben, 'Still here').waitFor();
});

test('an admin lifts the mute of an alias early, from what is left of its post', async () => {
  await longPress(message(ben, 'An admin deleted this message'));
  await choose(ben, /^Mute Anonymous #\d+$/);
  await choose(ben, 'Unmute');
  await words(ben, /is no longer muted$/).waitFor();
  await button(cleo, /Tap to retry.*anonymous/).click();
  await message(ben, 'Who did that?').waitFor();
});

test('offline, Members lists those whom the phone knows, and all of them once it is back', async () => {
  await goToInfo(ana);
  await ana.goOffline();
  await row(ana, 'Members').click();
  await words(ana, /^These are the members that your phone knows/).waitFor();
  await row(ana, 'Cleo').waitFor();
  await reviewScreen(ana, 'members-offline');
  await ana.goOnline();
  await words(ana, cleo.publicId).waitFor();
});

test('a mute that outlasts today gives its date, and the composer returns when it runs out', async () => {
  await goToInfo(ana, 'Members', 'Cleo');
  await act(ana, 'Mute member', '1 day');
  await words(cleo, /^Muted until \d\d:\d\d on \d+ \w+/).waitFor();

  await phones.server.skip(DAY_MS);
  // A phone sets its clock by the server's as it connects.
  for (const phone of [ana, ben, cleo])
    await phone.run(({ platform }) => platform.network.dropSockets());
  await expect.poll(() => field(cleo, 'Message').count()).toBe(1);
});

test('words typed behind the mask stay unsent when anonymous chat is turned off', async () => {
  await toggle(cleo, 'Post anonymously').click();
  await field(cleo, 'Message').fill('A secret');
  await words(cleo, /^Posting as Anonymous #/).waitFor();
  await goToInfo(ana);
  await toggle(ana, 'Anonymous chat').click();

  await words(cleo, /^Anonymous posts are off/).waitFor();
  await field(cleo, 'Message').press('Enter');
  expect(await field(cleo, 'Message').inputValue()).toBe('A secret');
  await toggle(cleo, 'Post anonymously').click();
});

test('slow mode holds the next post, and only-admins-post closes the composer', async () => {
  await row(ana, 'Slow mode').click();
  await ana.page.getByRole('radio', { name: '5 minutes', exact: true }).click();
  await message(cleo, 'Ana set Slow mode to 5 minutes').waitFor();
  await send(cleo, 'One');
  await words(cleo, 'Slow mode: you can post in 5 minutes').waitFor();
  await field(cleo, 'Message').fill('Two');
  expect(await button(cleo, 'Send').isDisabled()).toBe(true);
  await reviewScreen(cleo, 'slow-mode');

  await toggle(ana, 'Only admins post').click();
  await words(cleo, 'Only admins can post in this group.').waitFor();
  await send(ben, 'Doors open at six');
  await message(cleo, 'Doors open at six').waitFor();
});

test("a member's card offers Add contact, and under Protection shows no ID", async () => {
  await toggle(ana, 'Protection').click();
  await message(cleo, 'Ana turned on Protection').waitFor();
  await button(cleo, 'Ben').click();
  await words(cleo, /^Protection is on/).waitFor();
  expect(await cleo.page.content()).not.toContain(ben.publicId);
  await reviewScreen(cleo, 'member-card-protected');

  await toggle(ana, 'Protection').click();
  await button(cleo, 'Add contact').click();
  await button(cleo, 'Withdraw request').waitFor();
  await goToInfo(ben);
  await reviewScreen(ben, 'group-info-admin');
  await row(ben, 'Members').click();
  await row(ben, 'Cleo').click();
  await button(ben, 'Accept').waitFor();
});

test('a removed member is told, and once added back reads on from there', async () => {
  await goToConversation(cleo);
  await act(ben, 'Remove member', 'Remove');
  await words(ben, 'Removed Cleo').waitFor();
  await words(cleo, 'You were removed from this group').waitFor();
  await goToConversation(ben);
  await send(ben, 'Just us now');
  await goToConversation(ana);
  await message(ana, 'Just us now').waitFor();

  await goToInfo(ana, 'Add members');
  await checkbox(ana, 'Cleo').click();
  await button(ana, 'Add to group').click();
  await message(ben, 'Ana added Cleo').waitFor();
  await send(ben, 'Welcome back');
  await message(cleo, 'Welcome back').waitFor();
  expect(await message(cleo, 'Just us now').count()).toBe(0);
});

test('the owner leaves only after handing over, and the new owner dissolves the group', async () => {
  await act(ana, 'Leave group', 'Show members');
  await row(ana, 'Ben').click();
  await act(ana, 'Dismiss as admin', 'Dismiss');
  await message(ben, 'Ana made you an ordinary member').waitFor();
  await act(ana, 'Make owner', 'Hand over');
  await message(ben, 'Ana made you the owner').waitFor();
  await goToInfo(ana);
  await act(ana, 'Leave group', 'Leave group');
  await message(ben, 'Ana left').waitFor();

  await goToInfo(ben);
  await act(ben, 'Dissolve', 'Dissolve');
  await words(cleo, 'This group was dissolved').waitFor();
  expect(await message(cleo, 'Welcome back').count()).toBe(1);
  await reviewScreen(ben, 'dissolved');
});
