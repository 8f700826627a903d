import { deviceLists } from '@waxwing/api/db/schema/accounts';
import { handoverPieces } from '@waxwing/api/db/schema/devices';
import { HANDOVER_PATIENCE_MS, HANDOVER_WINDOW_PIECES } from '@waxwing/shared/devices/limits';
import { ATTACHMENT_LIFETIME_MS, PART_BYTES } from '@waxwing/shared/media/limits';
import { HOUR_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sideOf } from '../conversations/setup';
import { photo, reaches, startDeviceTests } from './setup';

const { server, people, friends, secondPhoneOf, countPieces } = await startDeviceTests();

const handedOver = ({ messenger }) => expect.poll(messenger.ownDevices.handover).toBeUndefined();

/** Links a tablet whose app is closed, so that it fetches nothing until `meanwhile` is over. */
async function linkSlowly(owner, meanwhile) {
  const tablet = await secondPhoneOf(owner);
  const code = await tablet.applyForLink();
  await tablet.restart(async () => {
    await owner.enterLinkCode(code);
    await meanwhile();
  });
  return tablet;
}

async function sendPhoto(sender, chat, image) {
  const id = await sender.messenger.media.sendImage(chat, image);
  await expect.poll(async () => (await sideOf(sender, chat).get(id)).status).not.toBe('sending');
  return { conversationId: chat.id, id };
}

const opensAs = async ({ messenger }, message, { bytes }) =>
  expect(Buffer.compare(await messenger.media.open(message), bytes)).toBe(0);

describe('a handover with history', () => {
  it('brings messages, reactions, unread counts, search and files that the server has dropped', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    const image = photo(PART_BYTES + 1000);
    const sent = await sendPhoto(ana, withBen, image);
    const id = await sideOf(ana, group).say('Herons at dawn');
    await sideOf(ben, group).has(id);
    await ben.messenger.messages.react(group, id, '👍');
    await sideOf(ben, withAna).say('Unread so far');
    await sideOf(ana, group).has(id, { reactions: { counts: { '👍': 1 } } });
    await sideOf(ana, withBen).is({ unread: 1 });
    await server.skip(ATTACHMENT_LIFETIME_MS);

    const tablet = await linkSlowly(ana, async () => {
      await expect.poll(countPieces).toBeGreaterThan(2);
      const pieces = await server.db.select().from(handoverPieces);
      expect(Buffer.concat(pieces.map(({ bytes }) => bytes)).includes('Herons')).toBe(false);
    });
    await tablet.linked();

    for (const chat of [group, withBen]) {
      const { messages, conversations } = ana.messenger;
      expect(await tablet.messenger.messages.page(chat.id)).toEqual(await messages.page(chat.id));
      expect(await tablet.messenger.conversations.get(chat)).toEqual(await conversations.get(chat));
    }
    expect(await tablet.messenger.conversations.countUnread()).toBe(1);
    expect(await sideOf(tablet, group).finds('herons')).toEqual(['Herons at dawn']);
    await opensAs(tablet, sent, image);
    await expect.poll(countPieces).toBe(0);
  });

  it('loses nothing that was on its way, or is sent, edited or rekeyed meanwhile', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    const edited = await sideOf(ben, withAna).say('At 7');
    await sideOf(ana, withBen).shows('At 7');

    // Her socket hears nothing and sends nothing, while her requests still work.
    ana.wire.loses = 'sends';
    ana.network.dropSockets();
    await sideOf(ben, withAna).say('queued');
    await sideOf(ben, group).say('queued');
    const unsent = await ana.messenger.messages.sendText(withBen, 'unsent');

    const tablet = await linkSlowly(ana, async () => {
      ana.wire.loses = 'nothing';
      ana.network.dropSockets();
      await expect.poll(countPieces).toBeGreaterThan(0);
      await handedOver(ana);
      await sideOf(ben, withAna).has(unsent);
      await ben.messenger.messages.edit(withAna, edited, 'At 8');
      await sideOf(ben, withAna).say('meanwhile');
      await sideOf(ben, group).say('meanwhile');
      await ben.messenger.groups.leave(group.id);
      await sideOf(ana, group).say('under the next key');
      for (const sender of [ana, ben]) sender.goOffline();
    });
    await tablet.linked();

    await sideOf(tablet, withBen).shows('At 8', 'queued', 'unsent', 'meanwhile');
    await sideOf(tablet, withBen).has(unsent, { status: 'delivered' });
    await sideOf(tablet, group).shows('queued', 'meanwhile', 'under the next key');
  });

  it('brings nothing back that is wiped meanwhile, and lets messages disappear on time', async () => {
    const { ana, ben, group, withAna, withBen } = await friends();
    await sideOf(ana, withBen).say('Secret');
    await sendPhoto(ana, withBen, photo(1000));
    await ana.messenger.groups.changeSettings(group.id, { lifetimeMs: HOUR_MS });
    await sideOf(ana, group).say('Fleeting');

    const tablet = await linkSlowly(ana, async () => {
      await expect.poll(countPieces).toBeGreaterThan(0);
      await handedOver(ana);
      await ben.messenger.conversations.wipe(withAna);
      await sideOf(ana, withBen).shows('(wiped)');
      await server.skip(HOUR_MS);
    });
    await tablet.linked();

    await sideOf(tablet, withBen).shows('(wiped)');
    await sideOf(tablet, group).shows('(lifetime)');
    expect(await sideOf(tablet, withBen).finds('secret')).toEqual([]);
    await expect.poll(tablet.files.paths).toEqual([]);
    expect(await ana.sql.query('SELECT shelf FROM snapshot', [])).toEqual([]);
  });

  it('keeps only a window of pieces on the server, and goes on after a restart', async () => {
    const { ana, withBen } = await friends();
    const image = photo(HANDOVER_WINDOW_PIECES * PART_BYTES);
    const sent = await sendPhoto(ana, withBen, image);
    await server.skip(ATTACHMENT_LIFETIME_MS);

    const tablet = await linkSlowly(ana, async () => {
      await expect.poll(countPieces).toBe(HANDOVER_WINDOW_PIECES);
      await ana.restart();
      expect(await ana.messenger.ownDevices.handover()).toMatchObject({ progress: {} });
      const code = await (await secondPhoneOf(ana)).applyForLink();
      await expect(ana.enterLinkCode(code)).rejects.toMatchObject({ code: 'HANDOVER_UNDER_WAY' });
      expect(await countPieces()).toBe(HANDOVER_WINDOW_PIECES);
    });
    await tablet.linked();
    await opensAs(tablet, sent, image);
    await handedOver(ana);
  });

  it.each([
    [
      'the server changes a piece',
      async () => {
        const [{ bytes }] = await server.db
          .select()
          .from(handoverPieces)
          .orderBy(handoverPieces.position);
        await server.db.update(handoverPieces).set({ bytes });
      },
    ],
    ['it stands still for a day', () => server.skip(HANDOVER_PATIENCE_MS)],
  ])('breaks off if %s, and the device works without the rest', async (_, mishap) => {
    const { ana, ben, group, withAna, withBen } = await friends();
    await sideOf(ana, withBen).say('old');
    await ana.messenger.receipts.shareReading(false);
    const tablet = await linkSlowly(ana, async () => {
      await expect.poll(countPieces).toBeGreaterThan(0);
      await handedOver(ana);
      await mishap();
    });
    await reaches(tablet, { status: 'inheriting', brokenOff: true });
    await tablet.client.skipHandover();
    await expect.poll(tablet.messenger.receipts.sharesReading).toBe(false);

    await sideOf(ben, withAna).say('new');
    await sideOf(ben, group).say('new');
    await sideOf(tablet, withBen).shows('new');
    await sideOf(tablet, group).shows('new');
  });
});

describe('a handover without history', () => {
  it('brings contacts with their pinned keys, groups and chat settings, and no message', async () => {
    const { ana, ben, group, withBen } = await friends();
    await sideOf(ana, withBen).say('old');
    await sideOf(ana, group).say('old');
    await sendPhoto(ana, withBen, photo(1000));
    await ana.messenger.conversations.pin(group, true);
    const code = await ana.messenger.devices.safetyCode(ben.userId);
    await server.db.delete(deviceLists).where(eq(deviceLists.userId, ben.userId));

    const tablet = await people.link(ana, { withHistory: false });
    const { contacts, devices, conversations, messages } = tablet.messenger;
    expect(await contacts.list()).toMatchObject([{ nickname: 'Ben' }]);
    expect(await devices.safetyCode(ben.userId)).toEqual(code);
    expect(await conversations.list({ limit: 10 })).toMatchObject([{ id: group.id, pinned: true }]);
    expect([await messages.page(group.id), await messages.page(ben.userId)]).toEqual([[], []]);
    expect(await tablet.files.paths()).toEqual([]);

    await sideOf(tablet, group).say('new');
    await sideOf(ben, group).shows('old', 'new');
  });

  it('counts the contact requests that were already waiting', async () => {
    const [ana, ben] = await Promise.all([people.signUp('Ana'), people.signUp('Ben')]);
    await ben.messenger.contacts.request(ana.publicId);
    await ana.sees(ben, 'pending_in');
    const tablet = await people.link(ana, { withHistory: false });
    await expect.poll(tablet.messenger.contacts.countRequests).toBe(1);
  });

  it('is what a phone gets that still has its own', async () => {
    const { ana, ben, group, withBen } = await friends();
    await sideOf(ana, withBen).say('on the first phone');
    const newPhone = await secondPhoneOf(ana);
    await newPhone.signIn();
    await reaches(ana, { status: 'signedOut', cause: 'expired' });
    await sideOf(newPhone, withBen).say('on the second');

    await newPhone.enterLinkCode(await ana.applyForLink());
    await ana.linked();
    await sideOf(newPhone, withBen).say('on both');
    await sideOf(ana, withBen).shows('on the first phone', 'on both');
    await sideOf(ana, group).say('back');
    await sideOf(ben, group).shows('back');
  });
});
