import { randomUUID } from 'node:crypto';
import type { Inbox } from '@waxwing/dev/inbox/inbox';
import type { BrowserPhone } from './phone';

export type BrowserPerson = Awaited<ReturnType<typeof asPerson>>;

const newAddress = () => `${randomUUID()}@example.com`;

async function asPerson(phone: BrowserPhone, address: string) {
  const { id: userId, publicId, nickname } = await phone.account();
  return { ...phone, address, userId, publicId, nickname };
}

export async function signUpThroughClient(phone: BrowserPhone, nickname: string) {
  const address = newAddress();
  await phone.run(
    async ({ signUp }, login) => {
      await signUp(login);
    },
    { address, nickname },
  );
  return asPerson(phone, address);
}

export async function signUpThroughScreens(
  phone: BrowserPhone,
  inbox: Inbox,
  nickname: string,
  address = newAddress(),
) {
  const field = (name: string) => phone.page.getByRole('textbox', { name, exact: true });
  const press = (name: string) => phone.page.getByRole('button', { name, exact: true }).click();

  await field('Phone number or e-mail').fill(address);
  await press('Send code');
  await field('Code').waitFor();
  await field('Code').fill(inbox.codeFor(address) ?? '');
  await press('Continue');
  await field('Nickname').fill(nickname);
  await press('Continue');
  await phone.page.getByRole('heading', { name: 'Chats', exact: true }).waitFor();
  return asPerson(phone, address);
}

/** Makes two people contacts, without the screens. */
export async function befriend(one: BrowserPerson, other: BrowserPerson) {
  const ask = (asker: BrowserPerson, { publicId }: BrowserPerson) =>
    asker.run((phone, id) => phone.befriend(id), publicId);
  await Promise.all([ask(one, other), ask(other, one)]);
}
