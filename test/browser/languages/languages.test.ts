import { WORDS } from '@waxwing/mobile/i18n/create-i18n';
import { LANGUAGE_NAMES } from '@waxwing/mobile/i18n/locale';
import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { button, chatRow, field, sendWithoutScreens, tab, words } from '../gestures';
import { NARROW, row } from '../groups/steps';

const texts = [];
const phones = await startPhones({
  parts: { sms: { send: async ({ text }) => void texts.push(text) } },
});

const isOnTheRight = async (locator) => (await locator.boundingBox()).x > NARROW.viewport.width / 2;

test('a phone set to Arabic signs in from right to left, and gets its text in Arabic', async () => {
  const { common, onboarding } = WORDS.ar;
  const phone = await phones.install({ ...NARROW, locale: 'ar-EG' });
  await field(phone, onboarding.address).fill('+20 100 123 4567');
  await phone.screenshot('ar-welcome');
  await button(phone, onboarding.sendCode).click();
  await words(phone, onboarding.codeTitle).waitFor();
  await phone.screenshot('ar-code');

  expect(await isOnTheRight(button(phone, common.back))).toBe(true);
  expect(texts).toEqual([expect.stringContaining('رمزك في Waxwing')]);
});

test('the switch in Settings changes the language at once, and outlasts a restart', async () => {
  const [ana, ben] = await Promise.all([phones.signUp('Ana', NARROW), phones.signUp('Ben')]);
  await befriend(ana, ben);
  await sendWithoutScreens(ben, ana, 'Shall we meet at eight?', 'إلى اللقاء!');
  await sendWithoutScreens(ana, ben, 'See you there!');
  await tab(ana, 'Me').click();
  await row(ana, 'Settings').click();

  let shown = WORDS.en;
  for (const language of ['es', 'pt', 'ar', 'zh', 'ja']) {
    await row(ana, shown.me.language).click();
    await ana.page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
    await ana.page.getByRole('dialog').waitFor({ state: 'detached' });
    shown = WORDS[language];
    const back = button(ana, shown.common.back);
    expect(await isOnTheRight(back)).toBe(language === 'ar');
    await ana.screenshot(`${language}-settings`);

    await back.click();
    await tab(ana, shown.tabs.Chats).click();
    await chatRow(ana, 'Ben').click();
    await field(ana, shown.conversation.message).waitFor();
    await ana.screenshot(`${language}-conversation`);
    await back.click();
    await tab(ana, shown.tabs.Me).click();
    await row(ana, shown.me.settings).click();
  }

  await ana.restart();
  await tab(ana, WORDS.ja.tabs.Chats).waitFor();
});
