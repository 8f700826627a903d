import { MAX_TEXT_GRAPHEMES } from '@waxwing/shared/messages/limits';
import { DAY_MS } from '@waxwing/shared/time';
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
  sendWithoutScreens,
  startChat,
  statusMark,
  words,
} from '../gestures';
import { startChattingPair } from '../pair';

const { phones, ana, ben } = await startChattingPair();

test('a message written offline waits under the banner, then is sent, delivered and read', async () => {
  await button(ben, 'Back').click();
  await Promise.all([ana.goOffline(), ben.goOffline()]);
  await words(ana, 'Offline').waitFor();
  await send(ana, 'On the train');
  await statusMark(ana, 'On the train', 'Sending').waitFor();

  await ana.goOnline();
  await statusMark(ana, 'On the train', 'Sent').waitFor();
  expect(await words(ana, 'Offline').count()).toBe(0);
  await ben.goOnline();
  await statusMark(ana, 'On the train', 'Delivered').waitFor();
  await openChat(ben, 'Ana');
  await statusMark(ana, 'On the train', 'Read').waitFor();
});

test('history survives a reload', async () => {
  await send(ana, 'Remember this');
  await message(ben, 'Remember this').waitFor();
  await ben.restart();
  await openChat(ben, 'Ana');
  expect(await message(ben, 'Remember this').count()).toBe(1);
  expect(await message(ben, 'Today').count()).toBe(1);
});

test('Copy puts the exact text on the clipboard', async () => {
  const text = '<b>Gate 4</b> & {{name}} 👩‍👩‍👧';
  await send(ana, text);
  await longPress(message(ben, text));
  await reviewScreen(ben, 'message-menu');
  await choose(ben, 'Copy');
  await expect.poll(() => ben.run(({ platform }) => platform.clipboard.read())).toBe(text);
});

test('Delete for me takes a message from my chat and its preview, and leaves theirs', async () => {
  await send(ana, 'Keep this');
  await send(ana, 'Forget this');
  await longPress(message(ben, 'Forget this'));
  await choose(ben, 'Delete for me');
  await message(ben, 'Forget this').waitFor({ state: 'detached' });

  await button(ben, 'Back').click();
  await expect.poll(() => chatRow(ben, 'Ana').innerText()).toContain('Keep this');
  await openChat(ben, 'Ana');
  expect(await message(ben, 'Forget this').count()).toBe(0);
  expect(await message(ana, 'Forget this').count()).toBe(1);
});

test('an over-long text is refused with the limit, and stays in the box', async () => {
  const essay = 'a'.repeat(MAX_TEXT_GRAPHEMES + 1);
  await send(ana, essay);
  await words(ana, /up to 10,000 characters/).waitFor();
  expect(await field(ana, 'Message').inputValue()).toBe(essay);
  await reviewScreen(ana, 'conversation-too-long');
});

test('a draft is still there after leaving the chat', async () => {
  await field(ana, 'Message').fill('Half a thought');
  await button(ana, 'Back').click();
  await startChat(ana, 'Ben');
  expect(await field(ana, 'Message').inputValue()).toBe('Half a thought');
});

test('on a full keyboard Enter sends, and Shift+Enter breaks the line', async () => {
  await field(ana, 'Message').fill('1');
  for (const key of ['Shift+Enter', '2', 'Enter']) await field(ana, 'Message').press(key);
  expect(await message(ben, '1 2').innerText()).toBe('1\n2');
});

test('each message runs in its own direction', async () => {
  const directionOf = (text) =>
    message(ben, text).evaluate((node) => getComputedStyle(node).direction);
  await send(ana, 'שלום Ben!');
  await send(ana, 'Say שלום!');
  expect(await directionOf('שלום Ben!')).toBe('rtl');
  expect(await directionOf('Say שלום!')).toBe('ltr');
  await statusMark(ana, 'Say שלום!', 'Read').waitFor();
});

test('a message that expired on the way offers a retry, which delivers it once', async () => {
  await ben.goOffline();
  await send(ana, 'Are you there?');
  await statusMark(ana, 'Are you there?', 'Sent').waitFor();
  await phones.server.skip(8 * DAY_MS);
  await button(ana, /Tap to retry/).waitFor();
  await reviewScreen(ana, 'conversation-failed');

  await ben.goOnline();
  await message(ben, /messages expired/).waitFor();
  await button(ana, /Tap to retry/).click();
  await statusMark(ana, 'Are you there?', 'Read').waitFor();
  expect(await message(ben, 'Are you there?').count()).toBe(1);
});

test('a long chat opens on its newest page, and scrolls back to its beginning', async () => {
  await button(ana, 'Back').click();
  await ana.goOffline();
  await sendWithoutScreens(
    ana,
    ben,
    ...Array.from({ length: 60 }, (_, index) => `Line ${index + 1}`),
  );
  await openChat(ana, 'Ben');
  await message(ana, 'Line 60').waitFor();
  expect(await message(ana, 'Line 1').count()).toBe(0);

  await history(ana).hover();
  while ((await message(ana, 'Line 1').count()) === 0) await ana.page.mouse.wheel(0, -500);
});
