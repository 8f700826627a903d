import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { Locator } from 'playwright-core';
import { expect } from 'vitest';
import type { BrowserPerson } from '../../support/browser/people';
import { button, chatRow, choose, longPress, message } from '../gestures';

export const directChat = ({ userId }: BrowserPerson): ConversationRef => ({
  kind: 'direct',
  id: userId,
});

export const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

/** Sends texts through the client, for a history that a test only needs to have. */
export const say = (person: BrowserPerson, chat: ConversationRef, texts: string[]) =>
  person.run(
    async ({ signedIn }, given) => {
      const { messages } = signedIn().messenger;
      await Promise.all(given.texts.map((text) => messages.sendText(given.chat, text)));
    },
    { chat, texts },
  );

export const gone = (locator: Locator) => locator.waitFor({ state: 'detached' });

export const back = (phone: BrowserPerson) => button(phone, 'Back').click();

export const rowText = (phone: BrowserPerson, name: string) =>
  expect.poll(() => chatRow(phone, name).innerText());

export async function fromChatMenu(phone: BrowserPerson, choice: string) {
  await button(phone, 'More options').click();
  await choose(phone, choice);
}

/** The list is drawn newest first, so a message comes after any quote of it. */
export async function fromMessageMenu(phone: BrowserPerson, text: string, choice: string) {
  await longPress(message(phone, text).last());
  await choose(phone, choice);
}
