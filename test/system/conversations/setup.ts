import { wordsOf, type Message } from '@waxwing/client/conversations/message';
import { groupChat } from '@waxwing/client/groups/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { Messenger } from '@waxwing/client/messenger';
import { expect } from 'vitest';
import { makeGroup } from '../../support/groups';
import { befriend, chatWith, type Person } from '../../support/people';
import { startChats } from '../direct/chat';

/** Of the system lines, only those that these tests are about. */
function describe({ content }: Message) {
  if (content.type !== 'system') return wordsOf(content)?.body ?? `(${content.type})`;
  const { kind } = content.line;
  return ['wiped', 'lifetime', 'expired'].includes(kind) ? `(${kind})` : [];
}

/** One device's side of a chat of either kind. */
export function sideOf(device: { messenger: Messenger }, chat: ConversationRef) {
  const lines = async () =>
    (await device.messenger.messages.page(chat.id)).reverse().flatMap(describe);
  const get = (id: string) => device.messenger.messages.get(chat.id, id);
  return {
    chat,
    get,
    lines,
    get messages() {
      return device.messenger.messages;
    },
    get conversations() {
      return device.messenger.conversations;
    },
    shows: (...expected: string[]) => expect.poll(lines).toEqual(expected),
    has: (id: string, expected: object = {}) =>
      expect.poll(() => get(id)).toMatchObject({ id, ...expected }),
    is: (expected: object) =>
      expect.poll(() => device.messenger.conversations.get(chat)).toMatchObject(expected),

    /** Answers with its id, once the server has taken or refused it. */
    async say(text: string, options?: Parameters<Messenger['messages']['sendText']>[2]) {
      const id = await device.messenger.messages.sendText(chat, text, options);
      await expect.poll(async () => (await get(id))?.status).not.toBe('sending');
      return id;
    },

    async finds(typed: string, limit = 1000) {
      const results = await device.messenger.messages.search(typed, { limit });
      return results.flatMap(({ message }) => describe(message));
    },
  };
}

export async function startConversations() {
  const chats = await startChats();

  /** Ana and Ben, in their direct chat or in a group that Ana owns. */
  async function talk(kind: ConversationRef['kind']) {
    const { ana, ben } = await chats.pair();
    const group = kind === 'group' ? groupChat(await makeGroup(ana, [ben])) : undefined;
    const [atAna, atBen] = [
      sideOf(ana, group ?? chatWith(ben)),
      sideOf(ben, group ?? chatWith(ana)),
    ];
    return { ana, ben, atAna, atBen };
  }

  /** Ana's group with Ben and Cleo, in which anonymous posts are allowed. */
  async function trio() {
    const [{ ana, ben }, cleo] = await Promise.all([chats.pair(), chats.signUp('Cleo')]);
    await befriend(cleo, ana);
    const chat = groupChat(await makeGroup(ana, [ben, cleo]));
    await ana.messenger.groups.changeSettings(chat.id, { anonymousAllowed: true });
    return {
      chat,
      ana,
      ben,
      cleo,
      atAna: sideOf(ana, chat),
      atBen: sideOf(ben, chat),
      atCleo: sideOf(cleo, chat),
    };
  }

  /** Moves the server's clock, and reconnects these phones so that they learn of it. */
  async function letTimePass(ms: number, ...people: Person[]) {
    for (const person of people) person.goOffline();
    await chats.server.skip(ms);
    for (const person of people) person.goOnline();
    await Promise.all(people.map((person) => person.connected()));
  }

  return { ...chats, talk, trio, letTimePass };
}
