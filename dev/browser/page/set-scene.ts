import type { TestLogin } from '../../samples/cast';
import { SCENE } from '../../samples/scene';
import { fetchDatabaseId } from '../dev-api';
import type { PhoneHandle } from '../phone/handle';
import { randomTag } from './random-tag';

export type Phones = Record<TestLogin, PhoneHandle>;

/**
 * Signs both phones in, plays whatever is left of the sample chats, and answers with their IDs.
 * Keys never leave a device, so each browser profile gets a Noor and a Mei of its own.
 */
export async function setScene(phones: Phones): Promise<Record<TestLogin, string>> {
  const databaseId = await fetchDatabaseId();
  const [tagKey, stepsKey] = [`${databaseId}/tag`, `${databaseId}/steps`];
  const tag = localStorage.getItem(tagKey) ?? randomTag();
  localStorage.setItem(tagKey, tag);

  const signUp = (nickname: TestLogin) =>
    phones[nickname].signUp({ nickname, address: `${nickname}.${tag}@example.com` });
  const [Noor, Mei] = await Promise.all([signUp('Noor'), signUp('Mei')]);

  let stepsTaken = Number(localStorage.getItem(stepsKey));
  for (const step of SCENE.slice(stepsTaken)) {
    await step({ Noor, Mei });
    localStorage.setItem(stepsKey, String(++stepsTaken));
  }
  return { Noor: Noor.account.publicId, Mei: Mei.account.publicId };
}
