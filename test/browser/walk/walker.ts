import { createI18n } from '@waxwing/mobile/i18n/create-i18n';
import { escapeRegExp } from 'es-toolkit';
import { expect } from 'vitest';
import { isApiTraffic } from '../../support/browser/page-errors';
import type { BrowserPhone } from '../../support/browser/phone';
import { reviewScreen } from '../access';
import { button, choose, field } from '../gestures';
import { layoutFaults, orderFaults } from './layout';

const ROLES = ['button', 'tab', 'switch', 'radio', 'checkbox'] as const;

/** Chromium's remarks on drawing without a graphics card. */
const ABOUT_THE_MACHINE = /WebGL|GL Driver/;

/** Uses a phone by the words on its screens, in any language, and checks each one that it stops at. */
export function createWalker(phone: BrowserPhone, locale: string) {
  const { page } = phone;
  const { t } = createI18n(locale);
  const walked: string[] = [];
  page.on('console', (message) => {
    const isWarning = message.type() === 'warning' && !ABOUT_THE_MACHINE.test(message.text());
    if (isWarning && !isApiTraffic(message)) phone.errors.push(message.text());
  });

  function control(firstWords: string) {
    const name = new RegExp(`^${escapeRegExp(firstWords)}([\\s,،、，]|$)`);
    return ROLES.map((role) => page.getByRole(role, { name }))
      .reduce((others, one) => others.or(one))
      .last();
  }

  async function press(...labels: string[]) {
    for (const label of labels) await control(label).click();
  }

  const read = (words: string | RegExp) =>
    page.getByText(words).filter({ visible: true }).first().innerText();

  /** Stops at a screen once it has loaded and, if there are any, shows those words. */
  async function see(screen: string, words?: string | RegExp) {
    await page.waitForFunction((name) => window.phone?.screens.current() === name, screen);
    if (words) await read(words);
    else await page.getByLabel(t('common.loading')).first().waitFor({ state: 'hidden' });
    walked.push(screen);
    const name = `${locale.slice(0, 2)}-${String(walked.length).padStart(2, '0')}-${screen}`;
    await reviewScreen(phone, name);
    const faults = [...(await layoutFaults(page)), ...(await orderFaults(page))];
    expect.soft(faults, `faults on ${name}`).toEqual([]);
  }

  const back = () => button(phone, t('common.back')).click();

  return {
    t,
    walked,
    control,
    press,
    read,
    see,
    back,
    type: (label: string, text: string) => field(phone, label).fill(text),
    choose: (label: string) => choose(phone, label),
    /** Opens a screen, stops there, and comes back. */
    visit: async (label: string, screen: string, words?: string | RegExp) => {
      await press(label);
      await see(screen, words);
      await back();
    },
    home: async () => {
      await page.keyboard.press('Escape');
      await phone.run(({ screens }) => screens.returnToChats());
    },
  };
}
