import { expect, test } from 'vitest';
import { button, chatRow, field, history, message, sendWithoutScreens } from '../gestures';
import { startChattingPair } from '../pair';

const { ana, ben } = await startChattingPair();
const { page } = ben;
const sheet = page.getByRole('dialog');

const focused = () =>
  page.evaluate(() => {
    const element = document.activeElement as HTMLElement;
    return element.ariaLabel ?? element.innerText.split('\n')[0];
  });

async function stopsAfter(key: string, count: number) {
  const stops = [];
  while (stops.length < count) {
    await page.keyboard.press(key);
    stops.push(await focused());
  }
  return stops;
}

test('Tab goes down a chat as it is drawn: the bar, the messages from the oldest, the composer', async () => {
  for (const text of ['First', 'Second', 'Third']) await sendWithoutScreens(ana, ben, text);
  await message(ben, 'Third').waitFor();
  await button(ben, 'Back').focus();
  expect(await stopsAfter('Tab', 10)).toEqual([
    'Ana',
    'Voice call',
    'Video call',
    'More options',
    'Chat history',
    'First',
    'Second',
    'Third',
    'Add a photo',
    'Message',
  ]);
});

test('a sheet takes the focus, keeps it in both directions, and gives it back', async () => {
  await button(ben, 'More options').press('Enter');
  await sheet.waitFor();
  const choices = await sheet.getByRole('button').allInnerTexts();
  for (const key of ['Tab', 'Shift+Tab']) {
    expect(new Set(await stopsAfter(key, choices.length + 1))).toEqual(new Set(choices));
  }
  await page.keyboard.press('Escape');
  await expect.poll(focused).toBe('More options');
});

test('a tap beside a sheet closes it', async () => {
  await button(ben, 'More options').click();
  await sheet.waitFor();
  await page.mouse.click(10, 10);
  await expect.poll(() => sheet.count()).toBe(0);
});

test('what a long press offers is there for a keyboard too', async () => {
  await history(ben).getByRole('article').filter({ hasText: 'Second' }).press('Shift+Enter');
  await sheet.getByRole('button', { name: 'Reply' }).press('Enter');
  await expect.poll(focused).toBe('Message');
  await page.keyboard.type('By keys alone');
  await field(ben, 'Message').press('Enter');
  await message(ana, 'By keys alone').waitFor();

  await button(ben, 'Back').press('Enter');
  await chatRow(ben, 'Ana').press('ContextMenu');
  await sheet.getByRole('button', { name: 'Pin chat' }).press('Enter');
  await chatRow(ben, 'Ana').getByRole('img', { name: 'Pinned' }).waitFor();
});
