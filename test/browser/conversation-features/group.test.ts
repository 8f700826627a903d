import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { reviewScreen } from '../access';
import {
  button,
  chatRow,
  choose,
  field,
  history,
  longPress,
  message,
  openChat,
  send,
} from '../gestures';

const phones = await startPhones();
const [ana, tomas] = await Promise.all([
  phones.signUp('Ana', { viewport: { width: 430, height: 860 } }),
  phones.signUp('Tomás Ruiz', { viewport: { width: 320, height: 568 }, colorScheme: 'dark' }),
]);
await befriend(ana, tomas);
await ana.run(async ({ signedIn }, userId) => {
  const { groups } = signedIn().messenger;
  const groupId = await groups.create('Night market');
  await groups.changeSettings(groupId, { anonymousAllowed: true });
  await groups.add(groupId, [userId]);
}, tomas.userId);
await openChat(ana, 'Night market');

const mask = ({ page }) => page.getByRole('switch', { name: 'Post anonymously' });

// One story: each test goes on from the one before.

test('a mention is picked while typing, and marks the chat on that member’s list', async () => {
  await chatRow(tomas, 'Night market').waitFor();
  await field(ana, 'Message').pressSequentially('Lanterns, @toma');
  await button(ana, 'Tomás Ruiz').waitFor();
  await reviewScreen(ana, 'mention-picker');
  await button(ana, 'Tomás Ruiz').click();
  await field(ana, 'Message').pressSequentially('please');
  await button(ana, 'Send').click();

  await tomas.page.getByRole('img', { name: 'Mentions you' }).waitFor();
  await reviewScreen(tomas, 'mentioned');
  await openChat(tomas, 'Night market');
  expect(await message(tomas, '@Tomás Ruiz').count()).toBe(1);
});

test('an anonymous post is edited without a name, and a reply to it stays anonymous', async () => {
  await mask(tomas).click();
  await send(tomas, 'The dumplings were cold');
  await mask(tomas).click();
  await longPress(message(tomas, 'The dumplings were cold'));
  await reviewScreen(tomas, 'own-message-menu');
  await choose(tomas, 'Edit');
  await field(tomas, 'Message').fill('The dumplings were lukewarm');
  await button(tomas, 'Save').click();
  await message(ana, 'The dumplings were lukewarm').waitFor();
  expect(await message(ana, /^Anonymous #\d+$/).count()).toBe(1);
  expect(await message(ana, 'Tomás Ruiz').count()).toBe(0);

  await longPress(message(tomas, 'The dumplings were lukewarm'));
  await choose(tomas, 'Reply');
  await expect.poll(() => mask(tomas).isChecked()).toBe(true);
  await reviewScreen(tomas, 'anonymous-reply');
});

test('an admin deletes a member’s message, and a member is offered no such thing', async () => {
  await longPress(message(ana, 'The dumplings were lukewarm'));
  await choose(ana, 'Delete for everyone');
  await choose(ana, 'Delete');
  await message(tomas, 'An admin deleted this message').waitFor();
  await expect.poll(() => tomas.page.content()).not.toContain('lukewarm');
  await reviewScreen(ana, 'group-features');

  await longPress(message(tomas, '@Tomás Ruiz'));
  expect(await button(tomas, 'Delete for everyone').count()).toBe(0);
  await choose(tomas, 'Cancel');
});

test('only the owner is offered the wipe, which leaves one line for everyone', async () => {
  await button(tomas, 'More options').click();
  await button(tomas, 'Group info').waitFor();
  expect(await button(tomas, /^(Delete history|Disappearing)/).count()).toBe(0);
  await choose(tomas, 'Cancel');

  await button(ana, 'More options').click();
  await choose(ana, 'Delete history for everyone');
  await choose(ana, 'Delete history');
  await expect
    .poll(() => history(tomas).textContent())
    .toMatch(/^TodayHistory deleted by AnaEnd-to-end/);
});

test('search finds a group and a contact by name', async () => {
  await button(ana, 'Back').click();
  await button(ana, 'Search').click();
  await field(ana, 'Search').fill('ma');
  await button(ana, 'Tomás Ruiz').waitFor();
  await reviewScreen(ana, 'search-names');
  await button(ana, 'Night market').click();
  await message(ana, 'History deleted by you').waitFor();
});
