import { sessions } from '@waxwing/api/db/schema/accounts';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startPhones } from '../../support/browser';
import { reviewScreen } from '../access';
import { controlsOf } from './controls';

const phones = await startPhones();
const { inbox, db } = phones.server;

const EMPTY_CHATS = 'No chats yet – add a contact by ID';

async function enterCode({ field, press }, address) {
  await field('Phone number or e-mail').fill(address);
  await press('Send code');
  await field('Code').waitFor();
  await field('Code').fill(inbox.codeFor(address));
  await press('Continue');
}

it('acceptance 1: a new number signs in, sets a nickname and finds no chats', async () => {
  const phone = await phones.install();
  const { field, press, sees } = controlsOf(phone);
  await field('Phone number or e-mail').fill('+44 7400 123456');
  await reviewScreen(phone, 'welcome');
  await press('Send code');
  await field('Code').waitFor();
  await field('Code').fill(inbox.codeFor('+447400123456'));
  await reviewScreen(phone, 'code');
  await press('Continue');
  await field('Nickname').fill('Noor');
  await reviewScreen(phone, 'profile-setup');
  await press('Continue');
  await sees(EMPTY_CHATS);

  await phone.restart();
  await sees(EMPTY_CHATS);
  expect(await phone.account()).toMatchObject({ nickname: 'Noor', canChangeId: true });
});

it('names the fault at each step, and keeps what was typed', async () => {
  const phone = await phones.install({ viewport: { width: 320, height: 568 } });
  const { field, press, sees } = controlsOf(phone);
  const address = field('Phone number or e-mail');
  await address.fill('07400 654321');
  await press('Send code');
  await sees('Start with + and your country code');
  await reviewScreen(phone, 'welcome-error');

  await address.fill('0044 7400 654321');
  await phone.goOffline();
  await press('Send code');
  await sees('Waxwing cannot be reached');
  await phone.goOnline();
  await press('Send code');

  await sees('+44 7400 654321');
  const code = inbox.codeFor('+447400654321');
  await field('Code').fill(code === '000000' ? '000001' : '000000');
  await press('Continue');
  await sees('That code is wrong');
  await reviewScreen(phone, 'code-error');
  await field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Continue');

  await field('Nickname').fill('字'.repeat(21));
  await press('Continue');
  await sees('A nickname has 1 to 20 characters');
  await field('Nickname').fill('Mei');
  await field('User ID').fill('mei');
  await press('Continue');
  await sees('An ID has 4 to 20 characters');
  await reviewScreen(phone, 'profile-setup-error');
  await field('User ID').fill('@Mei_Lin');
  await press('Continue');
  await sees(EMPTY_CHATS);
  expect(await phone.account()).toMatchObject({ nickname: 'Mei', publicId: 'mei_lin' });
});

it('lets a second phone start over, which returns the first to Welcome', async () => {
  const [first, second] = await Promise.all([phones.signUp('Noor'), phones.install()]);
  const controls = controlsOf(second);
  await enterCode(controls, first.address);
  await controls.sees('This account is on another device');
  await reviewScreen(second, 'other-device');
  await controls.press('I no longer have it');
  await controls.sees('Start over with new keys?');
  await reviewScreen(second, 'start-over');
  await controls.press('Start over');

  await controls.sees(EMPTY_CHATS);
  expect(await second.account()).toMatchObject({ id: first.userId });
  await controlsOf(first).sees('You were signed out');
  await reviewScreen(first, 'welcome-signed-out');
});

it('asks before another account erases the phone', async () => {
  const phone = await phones.signUp('Noor');
  const controls = controlsOf(phone);
  await db.delete(sessions).where(eq(sessions.userId, phone.userId));
  await phone.restart();
  await enterCode(controls, 'someone.else@example.com');
  await controls.sees('Switch to another account?');
  await reviewScreen(phone, 'other-account');
  await controls.press('Erase and switch');
  await controls.sees('Set up your profile');
});
