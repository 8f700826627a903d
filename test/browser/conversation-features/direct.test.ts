import { expect, test } from 'vitest';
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
  words,
} from '../gestures';
import { startChattingPair } from '../pair';
import { back, fromMessageMenu, gone, rowText } from './steps';

const { phones, ana, ben } = await startChattingPair();

// One story: each test goes on from the one before.

test('typing shows on the other phone until the message arrives', async () => {
  await field(ana, 'Message').fill('Shall we meet at the café?');
  await words(ben, 'Typing…').waitFor();
  await reviewScreen(ben, 'typing');
  await button(ana, 'Send').click();
  await message(ben, 'Shall we meet at the café?').waitFor();
  expect(await words(ben, 'Typing…').count()).toBe(0);
});

test('a reply quotes its message, and follows an edit of it', async () => {
  await fromMessageMenu(ben, 'Shall we meet at the café?', 'Reply');
  await words(ben, 'Replying to Ana').waitFor();
  await reviewScreen(ben, 'replying');
  await send(ben, 'Yes, at six');
  await button(ana, /^You\sShall we meet/).waitFor();

  await fromMessageMenu(ana, 'Shall we meet at the café?', 'Edit');
  expect(await field(ana, 'Message').inputValue()).toBe('Shall we meet at the café?');
  await field(ana, 'Message').fill('Shall we meet at the Café Olé?');
  await reviewScreen(ana, 'editing');
  await button(ana, 'Save').click();
  await button(ben, /^Ana\s.*Café Olé/).waitFor();
  expect(await message(ben, /^Edited/).count()).toBe(1);
});

test('pulling a message aside starts a reply', async () => {
  const { x, y } = await message(ana, 'Yes, at six').boundingBox();
  await ana.page.mouse.move(x - 6, y + 8);
  await ana.page.mouse.down();
  await ana.page.mouse.move(x + 120, y + 8, { steps: 4 });
  await ana.page.mouse.up();
  await words(ana, 'Replying to Ben').waitFor();
  await button(ana, 'Cancel reply').click();
  await gone(words(ana, 'Replying to Ben'));
});

test('reactions add up, name who made them, and can be taken back', async () => {
  await longPress(message(ana, 'Yes, at six'));
  await reviewScreen(ana, 'reaction-bar');
  await choose(ana, '👍');
  await fromMessageMenu(ben, 'Yes, at six', 'More reactions');
  await ben.page.getByRole('tab', { name: 'Food' }).click();
  await reviewScreen(ben, 'emoji-grid');
  await choose(ben, '🍉');

  await button(ana, '2 reactions: 👍 🍉').click();
  await ana.page.getByRole('dialog').getByText('Ben').waitFor();
  await reviewScreen(ana, 'reactors');
  await choose(ana, /Tap to remove/);
  await button(ben, '1 reaction: 🍉').waitFor();
});

test('a link is not fetched until it is tapped', async () => {
  const address = `${phones.siteUrl}/menu`;
  const requests = [];
  for (const { page } of [ana, ben])
    page.context().on('request', (request) => requests.push(request.url()));
  await send(ana, `The menu is at ${address}.`);
  const link = history(ben).getByRole('link', { name: address, exact: true });
  await link.waitFor();
  await reviewScreen(ben, 'features-dark');
  await reviewScreen(ana, 'features-light');
  expect(requests).not.toContain(address);

  const [opened] = await Promise.all([ben.page.context().waitForEvent('page'), link.click()]);
  await expect.poll(() => requests).toContain(address);
  await opened.close();
});

test('unsending takes a message from the other phone, its open menu and its quote', async () => {
  await longPress(message(ben, 'Shall we meet at the Café Olé?').last());
  await fromMessageMenu(ana, 'Shall we meet at the Café Olé?', 'Delete for everyone');
  await choose(ana, 'Delete');
  await gone(ben.page.getByRole('dialog'));
  await message(ben, 'This message was deleted').waitFor();
  await message(ben, 'Original message not available').waitFor();
  expect(await ben.page.content()).not.toContain('Olé');
  await reviewScreen(ana, 'unsent');
});

test('a draft and its reply outlast a restart, and show in the list', async () => {
  await fromMessageMenu(ana, 'Yes, at six', 'Reply');
  await field(ana, 'Message').fill('Make it seven');
  await back(ana);
  await rowText(ana, 'Ben').toMatch(/Draft:\sMake it seven/);
  await ana.restart();
  await openChat(ana, 'Ben');
  await words(ana, 'Replying to Ben').waitFor();
  await button(ana, 'Send').click();
  await message(ben, 'Make it seven').waitFor();
  await back(ana);
  await rowText(ana, 'Ben').toMatch(/You:\sMake it seven/);
});

test('a chat is pinned and unpinned', async () => {
  const pin = chatRow(ana, 'Ben').getByRole('img', { name: 'Pinned' });
  await longPress(chatRow(ana, 'Ben'));
  await choose(ana, 'Pin chat');
  await pin.waitFor();
  await longPress(chatRow(ana, 'Ben'));
  await reviewScreen(ana, 'chat-row-menu');
  await choose(ana, 'Unpin chat');
  await gone(pin);
});
