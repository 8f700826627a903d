import { groupChat } from '@waxwing/client/groups/shelves';
import { memoryStore } from '@waxwing/dev/stand-ins/memory-store';
import { LocalBilling } from '@waxwing/dev/stores/local-billing';
import { until } from '@waxwing/dev/until';
import { invariant } from 'es-toolkit';
import sharp from 'sharp';
import type { BrowserPhone } from '../../support/browser/phone';
import { queueCrowd } from '../../support/group-crowd';
import { allSee, makeGroup, post, settled } from '../../support/groups';
import type { Person } from '../../support/people';
import { ScriptedMedia } from '../../support/scripted-media';
import { giveCoins } from '../../support/wallet';
import { photo } from '../../system/devices/setup';
import { voiceNote } from '../../system/media/setup';
import { ITEMS } from '../../system/wallet/setup';
import { GROUP, type startCast } from '../groups/steps';
import { landscapePng } from '../media/steps';

type World = Awaited<ReturnType<typeof startCast>>;
type Friends = Awaited<ReturnType<typeof signUpFriends>>;

export const GREETING = 'Happy new year';
export const QUESTION = 'Who is coming on Saturday?';

/** One of each tier, the longest name that there can be, and one that runs right to left. */
export async function signUpFriends({ phones, people }: World) {
  async function signUp(nickname: string, plan?: 'vip_1m' | 'svip_12m' | 'blackgold_1m') {
    const billing = new LocalBilling(phones.appStore, memoryStore());
    const person = await people.signUp(nickname, { billing, callMedia: new ScriptedMedia() });
    if (plan) await person.messenger.shop.buy(plan);
    await giveCoins(phones.server, person, 1000);
    return person;
  }
  const [mei, tomas, layla, wilhelmina, jonas] = await Promise.all([
    signUp('Mei', 'svip_12m'),
    signUp('Tomás', 'blackgold_1m'),
    signUp('ليلى', 'vip_1m'),
    signUp('Wilhelmina Wainright'),
    signUp('Jonas'),
  ]);
  return { mei, tomas, layla, wilhelmina, jonas };
}

async function addContacts(phone: BrowserPhone, contacts: Person[]) {
  const { id, publicId } = await phone.account();
  for (const { messenger, publicId: theirs } of contacts) {
    await messenger.contacts.request(publicId);
    await phone.run(({ befriend }, asker) => befriend(asker), theirs);
    await until('accepted', async () => (await messenger.contacts.get(id))?.state === 'accepted');
  }
}

async function writeDirectly(id: string, { mei, tomas, layla, wilhelmina }: Friends) {
  const chat = { kind: 'direct', id } as const;
  const bytes = await sharp(await landscapePng())
    .jpeg()
    .toBuffer();
  const sunset = { ...photo(0), bytes: new Uint8Array(bytes), width: 900, height: 500 };
  invariant(ITEMS.lantern, 'The Lantern is for sale.');
  await wilhelmina.messenger.messages.sendText(chat, 'See you at the gate');
  await layla.messenger.messages.sendText(chat, 'وصلتُ الآن، أين أنتم؟');
  await tomas.messenger.media.sendImage(chat, sunset, { caption: 'From the ferry' });
  await tomas.messenger.messages.sendText(chat, 'Times are at example.com/ferry');
  await tomas.messenger.media.sendVoiceNote(chat, voiceNote(42_000));
  await mei.messenger.wallet.sendGift(chat, { item: ITEMS.lantern, note: 'For the festival' });
}

/** A lively group that the phone owns, with people at its door. */
async function openMarket(world: World, phone: BrowserPhone, friends: Friends) {
  const { mei, tomas, layla, wilhelmina } = friends;
  const members = [mei, tomas, layla, wilhelmina];
  const { groupId, link } = await phone.run(
    async ({ signedIn }, { name, userIds }) => {
      const { groups } = signedIn().messenger;
      const id = await groups.create(name);
      await groups.add(id, userIds);
      await groups.changeSettings(id, { anonymousAllowed: true, approveJoins: true });
      return { groupId: id, link: await groups.links.create(id) };
    },
    { name: GROUP, userIds: members.map(({ userId }) => userId) },
  );
  await allSee(members, groupId, { state: 'active', approveJoins: true });
  await queueCrowd(world.phones.server, link, 12);

  const chat = groupChat(groupId);
  const { id: replyTo } = await post(mei, groupId, QUESTION);
  for (const person of [layla, wilhelmina]) await settled(person, groupId, replyTo);
  await layla.messenger.messages.react(chat, replyTo, '🏮');
  const answer = await wilhelmina.messenger.messages.sendText(chat, 'Count me in', { replyTo });
  await settled(wilhelmina, groupId, answer);
  await tomas.messenger.wallet.sendBag(groupId, { totalCoins: 88, shares: 5, note: GREETING });
  await post(layla, groupId, 'The dumpling stall is back', { anonymous: true });
}

/** Fills a new account's phone through the real protocol. */
export async function setScene(world: World, phone: BrowserPhone, friends: Friends) {
  const { id, publicId } = await phone.account();
  const { jonas, ...contacts } = friends;
  await giveCoins(world.phones.server, { userId: id }, 240);
  await addContacts(phone, Object.values(contacts));
  await jonas.messenger.contacts.request(publicId);
  const familyId = await makeGroup(friends.mei, [], 'Family');
  await friends.mei.messenger.groups.add(familyId, [id]);
  await writeDirectly(id, friends);
  await openMarket(world, phone, friends);
}

/** The link of someone else's group, whose admin must let each newcomer in. */
export async function inviteFrom(owner: Person) {
  const groupId = await makeGroup(owner, [], 'Birders of the northern coast');
  await owner.messenger.groups.changeSettings(groupId, { approveJoins: true });
  return owner.messenger.groups.links.create(groupId);
}
