import { balancesOf } from '@waxwing/api/wallet/statement';
import { groupChat } from '@waxwing/client/groups/shelves';
import { isPresent } from '@waxwing/client/wallet/content';
import { GIFT_ITEMS } from '@waxwing/shared/wallet/gift-items';
import { keyBy } from 'es-toolkit';
import { afterAll, afterEach, expect } from 'vitest';
import { Wiretap } from '../../support/group-wiretap';
import { makeGroup, messagesIn } from '../../support/groups';
import { befriend, createPeople, type Person } from '../../support/people';
import { startTestServer } from '../../support/server';
import { giveCoins } from '../../support/wallet';
import { expectBalancedBooks } from './books';

export const ITEMS = keyBy(GIFT_ITEMS, ({ id }) => id);

export const presentsIn = async (person: Person, conversationId: string) =>
  (await messagesIn(person, conversationId)).filter(({ content }) => isPresent(content));

/** Waits until a phone shows exactly these presents in a chat, and answers with their messages. */
export async function shows(person: Person, conversationId: string, ...contents: object[]) {
  await expect
    .poll(() => presentsIn(person, conversationId))
    .toMatchObject(contents.map((content) => ({ content })));
  return presentsIn(person, conversationId);
}

export const holds = (person: Person, coins: number, gifts = 0) =>
  expect.poll(() => person.messenger.wallet.balances()).toEqual({ coins, gifts });

/** One server for a file. Each test has people of its own, and must leave the books balanced. */
export async function startWallets() {
  const server = await startTestServer();
  const people = createPeople(server);
  afterEach(() => people.close().then(() => expectBalancedBooks(server)));
  afterAll(() => server.close());

  async function signUp(nickname: string) {
    const tap = new Wiretap(server);
    return Object.assign(await people.signUp(nickname, await tap.open()), { tap });
  }

  /** The first has 100 coins, and knows all the others. */
  async function cast(...nicknames: string[]) {
    const [first, ...others] = await Promise.all(nicknames.map(signUp));
    if (!first) throw new Error('A cast needs someone.');
    await Promise.all([
      giveCoins(server, first, 100),
      ...others.map((other) => befriend(other, first)),
    ]);
    return [first, ...others] as const;
  }

  async function group(...nicknames: string[]) {
    const members = await cast(...nicknames);
    const groupId = await makeGroup(members[0], members.slice(1));
    return { members, groupId, chat: groupChat(groupId) };
  }

  const coinsOf = async ({ userId }: { userId: string }) =>
    (await balancesOf(server.db, userId)).coins;

  return { server, people, cast, group, coinsOf };
}
