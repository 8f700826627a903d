import type { Locator, Page } from 'playwright-core';
import type { BrowserPerson } from '../support/browser/people';

interface Phone {
  page: Page;
}

type Name = string | RegExp;

export const button = ({ page }: Phone, name: Name) =>
  page.getByRole('button', { name, exact: true });

export const field = ({ page }: Phone, name: Name) =>
  page.getByRole('textbox', { name, exact: true });

export const words = ({ page }: Phone, text: Name) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const tab = ({ page }: Phone, name: string) => page.getByRole('tab', { name });

export const chatRow = (phone: Phone, name: string) => button(phone, new RegExp(`^${name}`));

export const history = ({ page }: Phone) => page.getByRole('region', { name: 'Chat history' });

/** A bubble or a system line of the open chat. */
export const message = (phone: Phone, text: Name) =>
  history(phone).getByText(text, { exact: true });

/** The mark on my message, once it has that status. */
export const statusMark = (phone: Phone, text: string, status: string) =>
  message(phone, text).locator('../..').getByRole('img', { name: status, exact: true });

export async function openChat(phone: Phone, name: string) {
  await chatRow(phone, name).click();
  await history(phone).waitFor();
}

/** Presses a button of the sheet that is open. */
export async function choose({ page }: Phone, name: Name) {
  const choice = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await choice.click();
  await choice.waitFor({ state: 'detached' });
}

export async function startChat(phone: Phone, nickname: string) {
  await button(phone, 'Start a chat').click();
  await choose(phone, 'New chat');
  await phone.page.getByRole('heading', { name: 'New chat' }).waitFor();
  await openChat(phone, nickname);
}

export async function send(phone: Phone, text: string) {
  await field(phone, 'Message').fill(text);
  await button(phone, 'Send').click();
}

export const sendWithoutScreens = (from: BrowserPerson, to: BrowserPerson, ...texts: string[]) =>
  from.run(
    ({ signedIn }, { chat, bodies }) =>
      Promise.all(bodies.map((body) => signedIn().messenger.messages.sendText(chat, body))),
    { chat: { kind: 'direct', id: to.userId } as const, bodies: texts },
  );

/** Holds until the menu opens. */
export async function longPress(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
