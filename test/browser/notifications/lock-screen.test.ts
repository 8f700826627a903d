import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { reviewScreen } from '../access';
import { button, chatRow, choose, message, sendWithoutScreens, tab, words } from '../gestures';

const phones = await startPhones();
const [ana, ben] = await Promise.all([phones.signUp('Ana'), phones.signUp('Ben')]);
await befriend(ana, ben);

const lockScreen = ben.page.getByRole('dialog', { name: 'Lock screen' });
const NO_CHANNEL = 'This phone rings only while Waxwing is open';

async function lockBensPhone() {
  await ben.run(({ platform }) => platform.system.setLocked(true));
  await expect
    .poll(() => ben.run(({ signedIn }) => signedIn().messenger.connection.getState().status))
    .toBe('offline');
}

test('notifications are offered with the first chat, and a refusal leads to Settings', async () => {
  await ben.run(({ platform }) => platform.system.state.setState({ permission: 'unasked' }));
  await sendWithoutScreens(ana, ben, 'Hello');
  await button(ben, 'Turn on notifications').waitFor();
  await reviewScreen(ben, 'notifications-offer');

  ben.page.once('dialog', (question) => question.dismiss());
  await button(ben, 'Turn on notifications').click();
  await button(ben, 'Open settings').waitFor();
  ben.page.once('dialog', (question) => question.accept());
  await choose(ben, 'Open settings');
  await expect
    .poll(() => ben.run(({ platform }) => platform.notifications.areAllowed()))
    .toBe(true);
});

test('a push wakes a locked phone, and a tap on its notification opens the chat', async () => {
  await lockBensPhone();
  await sendWithoutScreens(ana, ben, 'Are you <b>up</b>?');
  const note = lockScreen.getByRole('button', { name: 'Are you <b>up</b>?' });
  await note.waitFor();
  await reviewScreen(ben, 'lock-screen');
  await note.click();
  await message(ben, 'Are you <b>up</b>?').waitFor();
  await button(ben, 'Back').click();
  await chatRow(ben, 'Ana').waitFor();
  expect(await button(ben, 'Turn on notifications').count()).toBe(0);
});

test('a phone with no push service is told so, on Chats until dismissed and in Settings', async () => {
  await ben.run(({ platform }) => platform.push.switches.setState({ hasChannel: false }));
  await words(ben, NO_CHANNEL).waitFor();
  await button(ben, 'Dismiss').click();
  await words(ben, NO_CHANNEL).waitFor({ state: 'detached' });

  await tab(ben, 'Me').click();
  await button(ben, 'Settings').click();
  await button(ben, 'Notifications').click();
  await words(ben, NO_CHANNEL).waitFor();
  await reviewScreen(ben, 'notification-settings');
  await ben.run(({ platform }) => platform.push.switches.setState({ hasChannel: true }));
  await words(ben, NO_CHANNEL).waitFor({ state: 'detached' });
});

test('with previews off, the lock screen shows no name and no message', async () => {
  await ben.page.getByRole('radio', { name: 'No name or message' }).click();
  await lockBensPhone();
  await sendWithoutScreens(ana, ben, 'A secret');
  await lockScreen.getByText('New message').waitFor();
  expect(await lockScreen.innerText()).not.toMatch(/Ana|secret/);
});
