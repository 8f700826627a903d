import { EDIT_WINDOW_MS } from '@waxwing/shared/messages/limits';
import { DAY_MS, MINUTE_MS } from '@waxwing/shared/time';
import { describe, expect, test } from 'vitest';
import { seatOf } from '../../support/groups';
import { startConversations } from './setup';

const { talk, trio, letTimePass } = await startConversations();

describe.each(['direct', 'group'])('in a %s chat', (kind) => {
  test('an edit and an unsend change the message, its quote and what search finds', async () => {
    const { atAna, atBen } = await talk(kind);
    const id = await atAna.say('Gate 4');
    await atBen.has(id);
    const reply = await atBen.say('On my way', { replyTo: id });
    await atAna.has(reply, { quote: { id, mine: true } });

    await atAna.messages.edit(atAna.chat, id, ' Pier 9 ');
    await atBen.has(reply, {
      quote: { content: { body: 'Pier 9' }, editedAt: expect.any(Number) },
    });
    expect([await atBen.finds('gate'), await atBen.finds('pier')]).toEqual([[], ['Pier 9']]);

    await atAna.messages.unsend(atAna.chat, id);
    for (const side of [atAna, atBen]) {
      await side.shows('(retracted)', 'On my way');
      expect(JSON.stringify(await side.messages.page(side.chat.id))).not.toContain('Pier');
      expect(await side.finds('pier')).toEqual([]);
    }
    await atBen.is({ unread: 0 });
  });

  test('each person has one reaction to a message, and can change or take it back', async () => {
    const { atAna, atBen } = await talk(kind);
    const id = await atAna.say('Done!');
    await atBen.has(id);
    await atBen.messages.react(atBen.chat, id, '👍');
    await atAna.messages.react(atAna.chat, id, '👍');
    await atBen.has(id, { reactions: { counts: { '👍': 2 }, mine: '👍' } });

    await atBen.messages.react(atBen.chat, id, '🇫🇮');
    await atAna.messages.react(atAna.chat, id);
    await expect.poll(async () => (await atAna.get(id)).reactions.counts).toEqual({ '🇫🇮': 1 });
    expect(await atAna.messages.reactions(atAna.chat.id, id)).toMatchObject([
      { emoji: '🇫🇮', by: { mine: false } },
    ]);
    await atAna.is({ unread: 0 });
  });

  test('nobody changes another’s message or reacts with words, whatever their app sends', async () => {
    const { atAna, atBen } = await talk(kind);
    const target = await atAna.say('Mine');
    await atBen.has(target);
    await expect(atBen.messages.unsend(atBen.chat, target)).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
    await expect(atBen.messages.react(atBen.chat, target, 'no')).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });

    await atBen.messages.send(atBen.chat, { type: 'edit', target, body: 'Theirs' });
    await atBen.messages.send(atBen.chat, { type: 'unsend', target });
    await atBen.messages.send(atBen.chat, { type: 'reaction', target, emoji: 'x' });
    await atBen.say('Done');
    await atAna.shows('Mine', 'Done');
    expect((await atAna.get(target)).reactions).toBeUndefined();
  });

  test('changes made offline show at once, and go out after a restart', async () => {
    const { ana, atAna, atBen } = await talk(kind);
    const id = await atAna.say('Frist');
    ana.goOffline();
    void atAna.messages.edit(atAna.chat, id, 'First');
    void atAna.messages.react(atAna.chat, id, '🎉');
    const changed = { content: { body: 'First' }, reactions: { counts: { '🎉': 1 } } };
    await atAna.has(id, changed);

    await ana.restart();
    ana.goOnline();
    await atBen.has(id, changed);
  });

  test('a message unsent before it left leaves no mark anywhere', async () => {
    const { ana, atAna, atBen } = await talk(kind);
    ana.goOffline();
    await atAna.messages.unsend(atAna.chat, await atAna.messages.sendText(atAna.chat, 'Oops'));
    ana.goOnline();
    await atAna.say('Hello');
    for (const side of [atAna, atBen]) await side.shows('Hello');
  });
});

test('an old message can be unsent but not edited, and the unsend outwaits a long absence', async () => {
  const { ana, ben, atAna, atBen } = await talk('direct');
  const id = await atAna.say('Yesterday');
  await atAna.has(id, { status: 'delivered' });
  ben.goOffline();
  await letTimePass(EDIT_WINDOW_MS + MINUTE_MS, ana);
  await expect(atAna.messages.edit(atAna.chat, id, 'Today')).rejects.toMatchObject({
    code: 'TOO_LATE_TO_EDIT',
  });
  await atAna.messages.unsend(atAna.chat, id);
  await letTimePass(10 * DAY_MS, ben);
  await atBen.has(id, { content: { type: 'retracted', by: 'author' } });
});

test('an edit that a modified app sends too late changes nothing', async () => {
  const { ana, atAna, atBen } = await talk('direct');
  const target = await atAna.say('Yesterday');
  await atBen.has(target);
  await letTimePass(EDIT_WINDOW_MS + MINUTE_MS, ana);
  await atAna.messages.send(atAna.chat, { type: 'edit', target, body: 'Today' });
  await atBen.has(await atAna.say('Done'));
  expect(await atBen.lines()).toEqual(['Yesterday', 'Done']);
});

test('a change that the server refuses leaves the message as the others have it', async () => {
  const { ana, ben, atBen } = await talk('group');
  const id = await atBen.say('As it was');
  await ana.messenger.groups.mute(atBen.chat.id, await seatOf(ben, atBen.chat.id), 10 * MINUTE_MS);
  await expect(atBen.messages.edit(atBen.chat, id, 'Changed')).rejects.toMatchObject({
    code: 'MUTED',
  });
  expect(await atBen.lines()).toEqual(['As it was']);
});

test('slow mode holds back no reaction', async () => {
  const { ana, atAna, atBen } = await talk('group');
  await ana.messenger.groups.changeSettings(atAna.chat.id, { slowModeMs: MINUTE_MS });
  const id = await atBen.say('One a minute');
  await atBen.messages.react(atBen.chat, id, '🐌');
  await atAna.has(id, { reactions: { counts: { '🐌': 1 } } });
});

test('an admin’s deletion leaves the same mark as an unsend, and takes the reactions', async () => {
  const { chat, ana, atBen, atCleo } = await trio();
  const id = await atBen.say('Buy now');
  await atBen.messages.react(chat, id, '💰');
  await ana.messenger.groups.deletePost(chat.id, id);
  await atCleo.has(id, { content: { type: 'retracted', by: 'admin' } });
  expect((await atCleo.get(id)).reactions).toBeUndefined();
});

describe('an anonymous post', () => {
  test('is edited and unsent with neither a seat nor an alias, also on another day', async () => {
    const { chat, ben, cleo, atBen, atCleo } = await trio();
    const id = await atBen.say('Unsigned', { anonymous: true });
    await atBen.messages.edit(chat, id, 'Still unsigned');
    await atCleo.has(id, { content: { body: 'Still unsigned' } });
    await letTimePass(DAY_MS, ben);
    await atBen.messages.unsend(chat, id);
    await atCleo.shows('(retracted)');

    const amendments = cleo.wire.received.filter((envelope) => envelope.post && envelope.id !== id);
    expect(amendments.map(({ from, alias }) => [from, alias])).toEqual([
      [undefined, undefined],
      [undefined, undefined],
    ]);
    expect(JSON.stringify(await atCleo.get(id))).not.toContain(await seatOf(ben, chat.id));
  });

  test('answers to no other anonymous author, and takes no anonymous reaction', async () => {
    const { chat, atAna, atBen, atCleo } = await trio();
    const target = await atBen.say('Unsigned', { anonymous: true });
    await atCleo.messages.send(chat, { type: 'unsend', target }, { anonymous: true });
    await atCleo.messages.send(
      chat,
      { type: 'reaction', target, emoji: '👍' },
      { anonymous: true },
    );
    await atCleo.say('Done');
    await atAna.shows('Unsigned', 'Done');
    expect((await atAna.get(target)).reactions).toBeUndefined();
  });
});
