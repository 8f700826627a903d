import { wordsOf } from '@waxwing/client/conversations/message';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { befriend } from '../accounts/befriend';
import type { SignedIn } from '../accounts/sign-up';
import { orderCrowd } from '../crowd/order';
import { until } from '../until';
import { SAMPLE_PEOPLE, TEST_LOGINS, type TestLogin } from './cast';
import { CROWD, DIRECT_CHAT, GROUP_CHAT, GROUP_NAME, type Line } from './script';

type Players = Record<TestLogin, SignedIn>;

async function perform(players: Players, chats: Record<TestLogin, ConversationRef>, lines: Line[]) {
  const untilBothRead = async (text: string) => {
    for (const name of TEST_LOGINS) {
      await until(`${name} has "${text}"`, async () =>
        (await players[name].messenger.messages.page(chats[name].id)).some(
          ({ content }) => wordsOf(content)?.body === text,
        ),
      );
    }
  };
  for (const { speaker, text, gift, bag, answer } of lines) {
    const { conversations, messages, wallet } = players[speaker].messenger;
    const chat = chats[speaker];
    await conversations.markRead(chat);
    if (gift) await wallet.sendGift(chat, { item: gift, note: text });
    else if (bag) await wallet.sendBag(chat.id, { ...bag, note: text });
    else await messages.sendText(chat, text);
    await untilBothRead(answer?.text ?? text);
  }
}

async function meet({ Noor, Mei }: Players) {
  await Promise.all([
    ...[Mei.account, ...SAMPLE_PEOPLE].map((other) => befriend(Noor, other)),
    ...[Noor.account, ...SAMPLE_PEOPLE.slice(0, 1)].map((other) => befriend(Mei, other)),
  ]);
}

async function buyCoins(players: Players) {
  await Promise.all(TEST_LOGINS.map((name) => players[name].messenger.shop.buy('coins_550')));
}

function chatDirectly(players: Players) {
  const chatWith = ({ account }: SignedIn) => ({ kind: 'direct', id: account.id }) as const;
  const chats = { Noor: chatWith(players.Mei), Mei: chatWith(players.Noor) };
  return perform(players, chats, DIRECT_CHAT);
}

async function chatInGroup(players: Players) {
  const { contacts, groups } = players.Noor.messenger;
  const memberIds = (await contacts.list()).map(({ id }) => id);
  const group = { kind: 'group', id: await groups.create(GROUP_NAME) } as const;
  await groups.add(group.id, memberIds);
  await perform(players, { Noor: group, Mei: group }, GROUP_CHAT);
}

async function drawCrowd({ Noor, Mei }: Players) {
  const { groups } = Noor.messenger;
  const groupId = await groups.create(CROWD.name);
  await groups.describe(groupId, CROWD.description);
  await groups.changeSettings(groupId, { anonymousAllowed: true });
  await groups.add(groupId, [Mei.account.id]);
  await orderCrowd('', { link: await groups.links.create(groupId), size: CROWD.size });
}

/** The sample chats, as steps that the two test logins take through the real protocol. */
export const SCENE = [meet, buyCoins, drawCrowd, chatInGroup, chatDirectly];
