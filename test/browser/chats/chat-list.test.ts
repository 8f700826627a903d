import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { reviewScreen } from '../access';
import {
  button,
  chatRow,
  choose,
  field,
  longPress,
  openChat,
  sendWithoutScreens,
  tab,
  words,
} from '../gestures';

const phones = await startPhones();
const [ana, ben, cleo] = await Promise.all(
  ['Ana', 'Ben', 'Cleo'].map((name) => phones.signUp(name)),
);
await befriend(ana, ben);
await befriend(ana, cleo);

const mark = (chat, name) => chatRow(ana, chat).getByRole('img', { name });
const order = async () =>
  (await chatRow(ana, '(Ben|Cleo)').allInnerTexts()).map((row) => row.split('\n')[0]);

test('chats are sorted by last activity, and count what is unread until it is opened', async () => {
  await sendWithoutScreens(ben, ana, 'Lunch?');
  await mark('Ben', '1 unread').waitFor();
  await sendWithoutScreens(cleo, ana, 'I found the tickets');
  await expect.poll(order).toEqual(['Cleo', 'Ben']);
  await sendWithoutScreens(ben, ana, 'At the usual place');
  await expect.poll(order).toEqual(['Ben', 'Cleo']);
  await mark('Ben', '2 unread').waitFor();
  await tab(ana, 'Chats 2 unread').waitFor();

  await openChat(ana, 'Ben');
  await button(ana, 'Back').click();
  await mark('Ben', 'unread').waitFor({ state: 'detached' });
  await tab(ana, 'Chats 1 unread').waitFor();
});

test('a muted chat shows its icon and leaves the count on the tab', async () => {
  await longPress(chatRow(ana, 'Cleo'));
  await choose(ana, 'Mute chat');
  await choose(ana, 'For 8 hours');
  await mark('Cleo', 'Muted').waitFor();
  await expect.poll(() => tab(ana, 'unread').count()).toBe(0);
  await reviewScreen(ana, 'chats');

  await openChat(ana, 'Cleo');
  await button(ana, 'More options').click();
  await choose(ana, 'Unmute chat');
  await button(ana, 'Back').click();
  await chatRow(ana, 'Cleo').waitFor();
  await expect.poll(() => mark('Cleo', 'Muted').count()).toBe(0);
});

test('a chat with a former contact keeps its name, says why I cannot write, and offers the way back', async () => {
  await ben.run(({ signedIn }, id) => signedIn().messenger.contacts.remove(id), ana.userId);
  await openChat(ana, 'Ben');
  await words(ana, 'You can write once you are contacts.').waitFor();
  expect(await field(ana, 'Message').count()).toBe(0);
  await reviewScreen(ana, 'conversation-former-contact');

  await button(ana, 'Send request').click();
  await button(ana, 'Withdraw request').waitFor();
  await ben.run(({ signedIn }, id) => signedIn().messenger.contacts.accept(id), ana.userId);
  await field(ana, 'Message').waitFor();
});

test('what arrives while another screen covers its chat stays unread', async () => {
  await button(ana, 'More options').click();
  await choose(ana, 'View contact');
  for (const text of ['Still there?', 'Hello?']) {
    await sendWithoutScreens(ben, ana, text);
    await ana.page.locator('[role=region]').getByText(text).waitFor({ state: 'attached' });
  }
  await ana.run(({ screens }) => screens.returnToChats());
  await expect.poll(() => mark('Ben', '2 unread').count()).toBe(1);
});
