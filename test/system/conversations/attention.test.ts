import { MAX_MENTIONS } from '@waxwing/shared/messages/limits';
import { sendSignal } from '@waxwing/shared/messages/signals';
import { DAY_MS } from '@waxwing/shared/time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { seatOf } from '../../support/groups';
import { befriend, chatWith } from '../../support/people';
import { openRawSocket } from '../../support/raw-socket';
import { sideOf, startConversations } from './setup';

const { server, talk, trio, signUp, queued, drained } = await startConversations();

describe('a mention', () => {
  test('gets through a mute, for that member only', async () => {
    const { chat, ben, atAna, atBen, atCleo } = await trio();
    for (const side of [atBen, atCleo]) await side.conversations.mute(chat, Date.now() + DAY_MS);
    const mentions = [{ seatId: await seatOf(ben, chat.id), name: 'Ben' }];
    await atAna.say('Lanterns, @Ben?', { mentions });
    await atAna.say('The name was deleted from this one', { mentions });

    await atBen.is({ unread: 2, unreadMentions: 1 });
    await atCleo.is({ unread: 2, unreadMentions: 0 });
    expect(await atBen.conversations.countUnread()).toBe(1);
    expect(await atCleo.conversations.countUnread()).toBe(0);
  });

  test('is what a reply to my post counts as', async () => {
    const { atAna, atBen } = await talk('group');
    await atAna.say('Agreed', { replyTo: await atBen.say('Saturday?') });
    await atBen.is({ unreadMentions: 1 });
  });

  test('of too many members is refused', async () => {
    const { atAna } = await talk('group');
    const mentions = Array.from({ length: MAX_MENTIONS + 1 }, () => ({
      seatId: randomUUID(),
      name: 'all',
    }));
    await expect(atAna.say('@all', { mentions })).rejects.toMatchObject({
      code: 'TOO_MANY_MENTIONS',
    });
  });
});

describe('typing', () => {
  const typistsAt = ({ messenger }) => messenger.typing.typists.getState();

  test('shows until the message comes, and is never stored', async () => {
    const { ana, ben, atAna, atBen } = await talk('direct');
    await drained(ben);
    ben.wire.loses = 'sends';
    ana.messenger.typing.announce(atAna.chat);
    await expect.poll(() => typistsAt(ben)).toEqual([ana.userId]);
    expect(await queued(ben)).toBe(0);

    await atBen.has(await atAna.say('Here it is'));
    expect(typistsAt(ben)).toEqual([]);
  });

  test('reaches no device but those of the contact that it names', async () => {
    const [{ ana, ben }, cleo] = await Promise.all([talk('direct'), signUp('Cleo')]);
    const openAs = async (person) => {
      const token = await person.api.accessToken();
      person.goOffline();
      return openRawSocket(server, token);
    };
    const [atAna, atBen, atCleo] = await Promise.all([ana, ben, cleo].map(openAs));
    const copies = [cleo, ben].map(({ deviceId }) => ({ to: deviceId, ciphertext: 'AAAA' }));
    const data = { userId: ben.userId, copies };
    await atAna.ask({ type: 'request', id: randomUUID(), name: sendSignal.name, data });

    await atBen.collect('notice');
    atCleo.send({ type: 'ping' });
    await atCleo.collect('pong');
    expect(atCleo.all('notice')).toEqual([]);
  });

  test.each([
    ['is blocked', (ana, ben) => ben.messenger.contacts.block(ana.userId)],
    ['hides their reading', (ana) => ana.messenger.receipts.shareReading(false)],
  ])('does not show for someone who %s', async (_, arrange) => {
    const [{ ana, ben, atAna }, cleo] = await Promise.all([talk('direct'), signUp('Cleo')]);
    await befriend(cleo, ben);
    await arrange(ana, ben);
    const shown = new Set();
    ben.messenger.typing.typists.subscribe((userIds) => userIds.forEach((id) => shown.add(id)));
    ana.messenger.typing.announce(atAna.chat);
    await atAna.say('After the typing');
    cleo.messenger.typing.announce(chatWith(ben));
    await expect.poll(() => [...shown]).toEqual([cleo.userId]);
  });
});

test('a pinned chat stays above newer ones', async () => {
  const { chat, ana, ben, atAna, atBen } = await trio();
  const order = async () => (await atAna.conversations.list()).map(({ kind }) => kind);
  await sideOf(ana, chatWith(ben)).say('Older');
  await atAna.has(await atBen.say('Newer'));
  expect(await order()).toEqual([chat.kind, 'direct']);
  await atAna.conversations.pin(chatWith(ben), true);
  expect(await order()).toEqual(['direct', chat.kind]);
});

test('a draft is sealed at rest, lists its chat, and outlasts a restart', async () => {
  const { ana, atAna } = await talk('direct');
  await atAna.conversations.saveDraft(atAna.chat, { text: 'Half a thought ' });
  await ana.restart();
  expect(await atAna.conversations.readDraft(atAna.chat)).toEqual({ text: 'Half a thought ' });
  expect(await atAna.conversations.list()).toMatchObject([{ draftText: 'Half a thought' }]);
  expect(await ana.dumpStorage()).not.toContain('thought');
});
