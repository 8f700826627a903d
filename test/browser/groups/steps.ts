import type { Page } from 'playwright-core';
import { afterAll } from 'vitest';
import { startPhones } from '../../support/browser';
import { createPeople } from '../../support/people';
import { button, choose, history, tab } from '../gestures';

interface Phone {
  page: Page;
}

export const GROUP = 'Night market';

export { NARROW, WIDE_AND_DARK } from '../pair';

/** Phones with screens, and `people` with none for the parts that nobody watches. */
export async function startCast() {
  const phones = await startPhones();
  const people = createPeople(phones.server);
  afterAll(people.close);
  return { phones, people };
}

const startingWith = (name: string) => new RegExp(`^${name}`);

export const row = (phone: Phone, name: string) => button(phone, startingWith(name));

export const checkbox = ({ page }: Phone, name: string) =>
  page.getByRole('checkbox', { name: startingWith(name) });

export const toggle = ({ page }: Phone, name: string) =>
  page.getByRole('switch', { name: startingWith(name) });

/** Presses a row or a button, and then answers the sheet that it opens. */
export async function act(phone: Phone, name: string, answer: string) {
  await row(phone, name).click();
  await choose(phone, answer);
}

export async function goToChats(phone: Phone) {
  while (!(await tab(phone, 'Chats').isVisible())) await button(phone, 'Back').click();
}

/** From wherever the phone is. */
export async function goToConversation(phone: Phone) {
  await goToChats(phone);
  await row(phone, GROUP).click();
  await history(phone).waitFor();
}

/** To Group info, and from there through each of these rows. */
export async function goToInfo(phone: Phone, ...rows: string[]) {
  await goToConversation(phone);
  for (const name of [GROUP, ...rows]) await row(phone, name).click();
}
