import { MINUTE_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { reviewScreen } from '../access';
import { button, choose, field, history, message, openChat, send, words } from '../gestures';
import { startChattingPair } from '../pair';
import {
  back,
  directChat,
  fromChatMenu,
  fromMessageMenu,
  gone,
  numbered,
  rowText,
  say,
} from './steps';

const { phones, ana, ben } = await startChattingPair();

const inSight = (phone, text) =>
  expect
    .poll(async () => {
      const [list, row] = await Promise.all(
        [history(phone), message(phone, text).last()].map((part) => part.boundingBox()),
      );
      return row.y >= list.y && row.y + row.height <= list.y + list.height;
    })
    .toBe(true);

// One story: each test goes on from the one before.

test('a chat opens at its first unread message, with a jump to the latest', async () => {
  await send(ben, 'At six?');
  await message(ana, 'At six?').waitFor();
  await send(ana, 'Make it seven');
  await message(ben, 'Make it seven').waitFor();
  await Promise.all([back(ana), back(ben)]);
  await say(ben, directChat(ana), numbered('Note', 60));
  await rowText(ana, 'Ben').toContain('Note 60');
  await Promise.all([openChat(ana, 'Ben'), openChat(ben, 'Ana')]);
  await inSight(ana, '60 unread messages');
  await inSight(ana, 'Note 1');
  await button(ana, 'Jump to latest').waitFor();
  await reviewScreen(ana, 'unread-divider');

  await history(ana).hover();
  for (const note of [8, 16, 24, 32]) {
    await ana.page.mouse.wheel(0, 320);
    await inSight(ana, `Note ${note + 4}`);
  }
  await button(ana, 'Jump to latest').click();
  await inSight(ana, 'Note 60');
  await gone(button(ana, 'Jump to latest'));
});

test('a search result opens the chat at its message, and a quote leads back there', async () => {
  await back(ana);
  await button(ana, 'Search').click();
  await reviewScreen(ana, 'search-empty');
  await field(ana, 'Search').fill('SEVEN máke');
  await button(ana, /Make it seven/).click();
  await inSight(ana, 'Make it seven');
  await reviewScreen(ana, 'search-arrival');
  expect(await message(ana, 'Note 60').count()).toBe(0);

  await fromMessageMenu(ana, 'Make it seven', 'Reply');
  await send(ana, 'Or eight');
  await inSight(ana, 'Or eight');
  await button(ben, /^Ana\sMake it seven/).click();
  await inSight(ben, 'At six?');

  await send(ana, 'Are you still there?');
  await ben.page.getByRole('img', { name: '1 unread' }).waitFor();
  await reviewScreen(ben, 'scrolled-up');
  await button(ben, 'Jump to latest').click();
  await inSight(ben, 'Are you still there?');

  await back(ana);
  await button(ana, /Make it seven/).waitFor();
  await back(ana);
  await openChat(ana, 'Ben');
});

test('messages disappear from both phones once their time is up', async () => {
  await fromChatMenu(ben, 'Disappearing messages');
  await ben.page.getByRole('radio', { name: '5 minutes' }).waitFor();
  await reviewScreen(ben, 'lifetimes');
  await ben.page.getByRole('radio', { name: '5 minutes' }).click();
  await message(ana, 'Ben set new messages to disappear after 5 minutes').waitFor();
  await send(ana, 'The door code is 4417');
  await history(ben).getByRole('img', { name: 'Disappearing message' }).waitFor();
  await reviewScreen(ana, 'disappearing');

  await phones.server.skip(6 * MINUTE_MS);
  for (const phone of [ana, ben]) {
    await phone.goOffline();
    await words(phone, 'Offline').waitFor();
    await phone.goOnline();
    await gone(message(phone, 'The door code is 4417'));
    expect(await message(phone, 'Are you still there?').count()).toBe(1);
  }
});

test('acceptance 4: after "Delete history for both sides", both phones show only the system line', async () => {
  await say(ana, directChat(ben), numbered('Secret of Ana', 20));
  await say(ben, directChat(ana), numbered('Secret of Ben', 20));
  await message(ana, 'Secret of Ben 20').waitFor();
  await fromChatMenu(ben, 'Search this chat');
  await field(ben, 'Search this chat').fill('secret');
  await button(ben, /Secret of Ben 20/).waitFor();
  await reviewScreen(ben, 'search-results');

  await button(ana, 'More options').click();
  await reviewScreen(ana, 'chat-menu');
  await choose(ana, 'Delete history for both sides');
  await button(ana, 'Delete history').waitFor();
  await reviewScreen(ana, 'wipe-question');
  await choose(ana, 'Delete history');

  await words(ben, 'Nothing found').waitFor();
  await back(ben);
  for (const [phone, by] of [
    [ana, 'you'],
    [ben, 'Ana'],
  ]) {
    const onlyTheLine = new RegExp(`^TodayHistory deleted by ${by}End-to-end encrypted[^.]*\\.$`);
    await expect.poll(() => history(phone).textContent()).toMatch(onlyTheLine);
    await reviewScreen(phone, `wiped-${phone.nickname}`);
    await back(phone);
    await words(phone, `History deleted by ${by}`).waitFor();
    expect(await phone.page.content()).not.toContain('Secret');
  }
});
