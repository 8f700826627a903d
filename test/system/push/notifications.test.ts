import { groupChat } from '@waxwing/client/groups/shelves';
import { PLACEHOLDER_ID } from '@waxwing/shared/push/message';
import { HOUR_MS } from '@waxwing/shared/time';
import { GIFT_ITEMS } from '@waxwing/shared/wallet/gift-items';
import { expect, test } from 'vitest';
import { allSee, makeGroup, post, textsIn } from '../../support/groups';
import { befriend } from '../../support/people';
import { giveCoins } from '../../support/wallet';
import { chatWith, isAsleep, say, startPushTests } from './setup';

const { server, signUp, link, pair, lock, sweep } = await startPushTests();

async function notified(text = 'Hello') {
  const [ana, ben] = await pair();
  await lock(ben);
  const id = await say(ana, ben, text);
  await sweep();
  await ben.phone.shows(['Ana', text]);
  return { ana, ben, id };
}

const sleeps = (owner) => expect.poll(() => isAsleep(owner)).toBe(true);

test('a wipe takes its text out of a sleeping phone’s notification', async () => {
  const { ana, ben } = await notified('Forget this');
  await sleeps(ben);
  await ana.messenger.conversations.wipe(chatWith(ben));
  await ben.phone.shows();
  expect(ben.phone.pushes.at(-1)).toEqual({ type: 'silent' });
});

test('an edit and an unsend change the notification without a sound', async () => {
  const { ana, ben, id } = await notified('Frist');
  const secondId = await say(ana, ben, 'Second');
  await ana.messenger.messages.edit(chatWith(ben), id, 'First');
  await ben.phone.shows(['Ana', 'First', 'Second']);
  await sleeps(ben);

  await ana.messenger.messages.unsend(chatWith(ben), secondId);
  await ben.phone.shows(['Ana', 'First']);
  expect(ben.phone.system.now.notes).toMatchObject([{ silent: true }]);
  await ana.messenger.messages.unsend(chatWith(ben), id);
  await ben.phone.shows();
});

test('a group names its authors, keeps an alias anonymous, and is cleared by its wipe', async () => {
  const [ana, ben] = await pair();
  const groupId = await makeGroup(ana, [ben]);
  await ana.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await allSee([ana, ben], groupId, { anonymousAllowed: true });
  await lock(ben);
  await post(ana, groupId, 'Named');
  const { anonymousAlias } = await post(ana, groupId, 'Masked', { anonymous: true });
  await sweep();
  await ben.phone.shows(['Birders', 'Ana: Named', `Anonymous #${anonymousAlias}: Masked`]);
  expect(ben.phone.system.now.notes).toMatchObject([{ summary: '2 new messages' }]);

  await sleeps(ben);
  await ana.messenger.conversations.wipe(groupChat(groupId));
  await sweep();
  await ben.phone.shows();
});

test('reading clears a notification, also after a restart or on another device', async () => {
  const { ana, ben } = await notified();
  expect(ben.phone.system.now.notes).toMatchObject([{ silent: false }]);
  ben.phone.system.setLocked(false);
  await ben.restart();
  await ben.messenger.conversations.markRead(chatWith(ana));
  await ben.phone.shows();

  await ben.connected();
  const tablet = await link(ben);
  await lock(ben);
  await say(ana, ben, 'Again');
  await ben.phone.shows(['Ana', 'Again']);
  await expect.poll(() => textsIn(tablet, ana.userId)).toContain('Again');
  await tablet.messenger.conversations.markRead(chatWith(ana));
  ben.phone.system.setLocked(false);
  await ben.phone.shows();
});

test('the preview setting holds at once, and signing out clears everything', async () => {
  const { ben } = await notified('A secret');
  await ben.messenger.news.setPreview('name');
  await ben.phone.shows(['Ana', 'New message']);
  await ben.messenger.news.setPreview('nothing');
  await ben.phone.shows(['Waxwing', 'New message']);
  ben.phone.system.setLocked(false);
  await ben.client.signOut();
  await ben.phone.shows();
});

test('an open app and a muted chat notify of nothing, while a contact request does', async () => {
  const [[ana, ben], cleo] = await Promise.all([pair(), signUp('Cleo')]);
  await say(ana, ben, 'While open');
  await lock(ben);
  expect(ben.phone.system.now.notes).toEqual([]);

  await ben.messenger.conversations.mute(chatWith(ana), server.clock() + HOUR_MS);
  await say(ana, ben, 'While muted');
  await cleo.messenger.contacts.request(ben.publicId);
  await sweep();
  await ben.phone.shows(['Cleo', 'New contact request']);
  expect(await textsIn(ben, ana.userId)).toEqual(['While open', 'While muted']);
  ben.phone.system.setLocked(false);
  await ben.messenger.contacts.accept(cleo.userId);
  await ben.phone.shows();
});

test('news from two chats that a phone fetches together makes one sound', async () => {
  const [[ana, ben], cleo] = await Promise.all([pair(), signUp('Cleo')]);
  await befriend(cleo, ben);
  await lock(ben);
  ben.phone.isWakeable = false;
  await Promise.all([say(ana, ben, 'One'), say(cleo, ben, 'Two')]);
  ben.phone.push.fire({ type: 'alert' });
  await expect
    .poll(() => ben.phone.system.now.notes)
    .toMatchObject([{ silent: true }, { silent: false }]);
});

test('a gift takes the place of the placeholder that iOS has sounded for', async () => {
  const [ana, ben] = await pair();
  await giveCoins(server, ana, 100);
  await lock(ben);
  const placeholder = { id: PLACEHOLDER_ID, title: '', lines: ['New message'], silent: false };
  await ben.phone.system.notifications.show(placeholder);
  await ana.messenger.wallet.sendGift(chatWith(ben), { item: GIFT_ITEMS[0] });
  await sweep();
  await ben.phone.shows(['Ana', expect.stringMatching(/^Sent an? \w+/)]);
  expect(ben.phone.system.now.notes).toMatchObject([{ silent: true }]);
});
