import { DAY_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { sideOf, startConversations } from './setup';

const { talk, addTablet, letTimePass } = await startConversations();

async function withTablet() {
  const pair = await talk('direct');
  const tablet = await addTablet(pair.ana);
  return { ...pair, tablet, atTablet: sideOf(tablet, pair.atAna.chat) };
}

test('what I read on one device is read on the other, and no more than that', async () => {
  const { ana, atAna, atBen, atTablet } = await withTablet();
  await ana.messenger.receipts.shareReading(false);
  await atAna.has(await atBen.say('Seen on the phone'));
  ana.goOffline();
  await atAna.conversations.markRead(atAna.chat);
  await atBen.say('Seen nowhere');
  await atTablet.is({ unread: 2 });
  ana.goOnline();
  await atTablet.is({ unread: 1 });
});

test('a message sent from one device is edited, reacted to and unsent from the other', async () => {
  const { atAna, atBen, atTablet } = await withTablet();
  const id = await atAna.say('From the phone');
  await atTablet.has(id, { mine: true });
  await atTablet.messages.edit(atAna.chat, id, 'From the tablet');
  await atAna.messages.react(atAna.chat, id, '📱');
  await atTablet.messages.react(atAna.chat, id, '💻');
  for (const side of [atAna, atBen, atTablet]) {
    await expect.poll(async () => (await side.get(id))?.reactions?.counts).toEqual({ '💻': 1 });
    await side.shows('From the tablet');
  }
  await atTablet.messages.unsend(atAna.chat, id);
  await atAna.shows('(retracted)');
});

test('muting and pinning reach my other device, and the choice that the server took last wins', async () => {
  const { ana, atAna, atBen, atTablet } = await withTablet();
  const mutedUntil = Date.now() + DAY_MS;
  await atAna.conversations.mute(atAna.chat, mutedUntil);
  await atTablet.is({ mutedUntil });

  ana.goOffline();
  await atAna.conversations.pin(atAna.chat, true);
  await atTablet.conversations.pin(atAna.chat, false);
  await atTablet.is({ chosenAt: { pinned: expect.any(Number) } });
  ana.goOnline();
  await atTablet.is({ pinned: true });
  await atAna.is(await atTablet.conversations.get(atAna.chat));
  expect(await atBen.conversations.list()).toEqual([]);
});

test('deleting for me covers my devices, and leaves the other person’s alone', async () => {
  const { atAna, atBen, atTablet } = await withTablet();
  const first = await atBen.say('One');
  await atAna.has(await atBen.say('Two'));
  await atAna.messages.deleteForMe(atAna.chat, first);
  await atTablet.shows('Two');

  await atAna.conversations.deleteForMe(atAna.chat);
  await expect.poll(() => atTablet.conversations.list()).toEqual([]);
  await atBen.say('Three');
  await atTablet.shows('Three');
  expect(await atTablet.conversations.list()).toHaveLength(1);
  await atBen.shows('One', 'Two', 'Three');
});

test('deleting a chat for me takes the reactions to its last message', async () => {
  const { ana, atAna, atBen } = await talk('direct');
  const id = await atAna.say('Last');
  await atBen.has(id);
  await atBen.messages.react(atBen.chat, id, '👍');
  await atAna.has(id, { reactions: { counts: { '👍': 1 } } });
  await atAna.conversations.deleteForMe(atAna.chat);
  expect(await ana.dumpStorage()).not.toContain('reactions/');
});

test('what I delete for me also goes from a device that is away for a month', async () => {
  const { ana, ben, tablet, atAna, atBen, atTablet } = await withTablet();
  await atBen.say('One');
  const second = await atBen.say('Two');
  await atTablet.has(second);
  await atAna.has(second);

  tablet.goOffline();
  await atAna.messages.deleteForMe(atAna.chat, second);
  await ana.sentAll();
  await letTimePass(30 * DAY_MS, ana, ben, tablet);
  await atTablet.shows('One');

  tablet.goOffline();
  await atAna.conversations.deleteForMe(atAna.chat);
  await ana.sentAll();
  await letTimePass(30 * DAY_MS, ana, ben, tablet);
  await atTablet.shows();
});

test('turning read receipts off holds on my other device, however long it is away', async () => {
  const { ana, ben, tablet, atAna, atBen, atTablet } = await withTablet();
  tablet.goOffline();
  await ana.messenger.receipts.shareReading(false);
  await ana.sentAll();
  await letTimePass(30 * DAY_MS, ana, ben, tablet);

  const id = await atBen.say('Read in secret');
  await atTablet.has(id);
  await atTablet.conversations.markRead(atAna.chat);
  await atBen.has(await atTablet.say('Sent after any receipt'));
  await atBen.has(id, { status: 'delivered' });

  await tablet.messenger.receipts.shareReading(true);
  await expect.poll(ana.messenger.receipts.sharesReading).toBe(true);
});

test('of two choices about read receipts, the one that the server took last wins', async () => {
  const { ana, tablet } = await withTablet();
  ana.goOffline();
  await ana.messenger.receipts.shareReading(false);
  await tablet.messenger.receipts.shareReading(true);
  await tablet.sentAll();
  ana.goOnline();
  await expect.poll(tablet.messenger.receipts.sharesReading).toBe(false);
  await ana.sentAll();
  expect(await ana.messenger.receipts.sharesReading()).toBe(false);
});

test('a contact cannot speak as one of my devices', async () => {
  const { ana, atAna, atBen } = await talk('direct');
  await atBen.say('Stays');
  const { chat } = atAna;
  await atBen.messages.send(atBen.chat, { type: 'chat-pinned', chat, pinned: true });
  await atBen.messages.send(atBen.chat, {
    type: 'chat-cleared',
    chat,
    news: { upTo: Date.now() + DAY_MS },
  });
  await atBen.messages.send(atBen.chat, { type: 'read-receipts', shared: false });
  await atBen.say('Done');
  await atAna.shows('Stays', 'Done');
  expect((await atAna.conversations.get(chat)).pinned).toBeUndefined();
  expect(await ana.messenger.receipts.sharesReading()).toBe(true);
});
