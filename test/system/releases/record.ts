import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { memoryStore } from '@waxwing/dev/stand-ins/memory-store';
import { createLocalAppStore } from '@waxwing/dev/stores/local-app-store';
import { LocalBilling } from '@waxwing/dev/stores/local-billing';
import { makeGroup, post, settled } from '../../support/groups';
import { befriend, chatWith, createPeople, type Person } from '../../support/people';
import { startTestServer } from '../../support/server';
import { AUTH_SECRET, copyStorage, PHOTO, shownOn, writeSample } from './sample';

const { version } = createRequire(import.meta.url)('../../../package.json') as { version: string };

async function say(from: Person, to: Person, text: string) {
  const id = await from.messenger.messages.sendText(chatWith(to), text);
  return (await settled(to, from.userId, id)).id;
}

async function sendPhoto(from: Person, to: Person, caption: string) {
  const photo = { bytes: PHOTO, width: 4, height: 3, placeholder: '' };
  return settled(
    from,
    to.userId,
    await from.messenger.media.sendImage(chatWith(to), photo, { caption }),
  );
}

async function chat(ana: Person, ben: Person) {
  const { messages, conversations, shop, wallet, support } = ana.messenger;
  await ana.client.setAvatar(Uint8Array.of(0xff, 0xd8, 0xff));
  await shop.buy('coins_100');
  await shop.buy('svip_12m');
  await messages.edit(chatWith(ben), await say(ana, ben, 'Waxwigns!'), 'Waxwings!');
  await messages.react(chatWith(ben), await say(ben, ana, 'Where?'), '👍');
  await sendPhoto(ana, ben, 'In the rowan');
  await wallet.sendGift(chatWith(ben), { item: { id: 'cake', coinCost: 10 } });
  await conversations.pin(chatWith(ben), true);
  await conversations.saveDraft(chatWith(ben), { text: 'Half a thought' });
  await support.sendFeedback({ text: 'More birds, please.', appVersion: version });
}

async function gather(ana: Person, ben: Person) {
  const groupId = await makeGroup(ana, [ben]);
  await ana.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await ana.messenger.groups.describe(groupId, 'Sightings');
  await ana.messenger.wallet.sendBag(groupId, { totalCoins: 7, shares: 1 });
  await post(ben, groupId, 'Guess who', { anonymous: true });
  await settled(ben, groupId, (await post(ana, groupId, 'Forty waxwings')).id);
  return groupId;
}

/** Leaves something waiting on the server for each kind of stream, and something in an outbox. */
async function breakOff(ana: Person, ben: Person, groupId: string) {
  ben.goOffline();
  await ben.messenger.messages.sendText(chatWith(ana), 'From the outbox');
  await sendPhoto(ana, ben, 'From the queue');
  await post(ana, groupId, 'From the stream');
}

/** Without the lines that only psql, or only the same version of PostgreSQL, would take. */
const dumpOf = (url: string) =>
  execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', url], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }).replace(/^(\\|SET transaction_timeout).*$/gm, '');

const store = await createLocalAppStore();
const server = await startTestServer({
  settings: { AUTH_SECRET },
  parts: { appStore: store.verifier },
});
const people = createPeople(server);
try {
  const billing = new LocalBilling(store.counterFor(server.url, server.clock), memoryStore());
  const [ana, ben] = await Promise.all([people.signUp('Ana', { billing }), people.signUp('Ben')]);
  await befriend(ana, ben);
  await chat(ana, ben);
  const groupId = await gather(ana, ben);
  const tablet = await people.link(ana);
  await breakOff(ana, ben, groupId);

  const phones = [];
  for (const phone of [ana, ben, tablet]) {
    await phone.restart(() => phone.goOffline());
    const { nickname, address } = phone;
    phones.push({
      nickname,
      address,
      shown: await shownOn(phone),
      storage: await copyStorage(phone),
    });
  }
  const database = dumpOf(server.context.settings.DATABASE_URL);
  writeSample(version, { recordedAt: server.clock(), groupId, phones, database });
  console.log(`Recorded the stored data of version ${version}.`);
} finally {
  await people.close();
  await server.close();
}
