import { envelopes } from '@waxwing/api/db/schema/relay';
import { DAY_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sideOf, startConversations } from './setup';

const { server, talk, addTablet, letTimePass } = await startConversations();

const storedFor = async ({ sql }, { chat }) =>
  (await sql.query('SELECT shelf FROM records', []))
    .map(({ shelf }) => shelf)
    .filter(
      (shelf) =>
        /^(messages|search|reactions|direct-amendments)\//.test(shelf) && shelf.endsWith(chat.id),
    );

describe.each(['direct', 'group'])('a wipe of a %s chat', (kind) => {
  test('takes messages, previews, quotes, reactions and search results from both phones', async () => {
    const { ana, ben, atAna, atBen } = await talk(kind);
    const id = await atAna.say('The secret');
    await atBen.has(id);
    await atBen.say('What a secret', { replyTo: id });
    await atBen.messages.react(atBen.chat, id, '😮');
    expect(await atBen.finds('secret')).toHaveLength(2);

    await atAna.conversations.wipe(atAna.chat);
    for (const [person, side] of [
      [ben, atBen],
      [ana, atAna],
    ]) {
      await side.shows('(wiped)');
      const by = { mine: person === ana };
      expect(await side.conversations.list()).toMatchObject([
        { unread: 0, lastMessage: { content: { line: { kind: 'wiped', by } } } },
      ]);
      expect(await side.finds('secret')).toEqual([]);
      expect(await storedFor(person, side)).toEqual([`messages/${side.chat.id}`]);
    }

    const reply = await atBen.say('Too late', { replyTo: id });
    await atAna.shows('(wiped)', 'Too late');
    expect((await atAna.get(reply)).quote).toBeUndefined();
  });

  test('takes the queued envelopes, and reaches a phone that was off for a month', async () => {
    const { ana, ben, atAna, atBen } = await talk(kind);
    await atBen.has(await atAna.say('Read before leaving'));
    ben.goOffline();
    const queued = await atAna.say('Never read');
    const copiesOnServer = () => server.db.$count(envelopes, eq(envelopes.id, queued));
    expect(await copiesOnServer()).toBe(1);

    await atAna.conversations.wipe(atAna.chat);
    await expect.poll(copiesOnServer).toBe(0);
    await letTimePass(31 * DAY_MS, ana, ben);
    await atBen.shows('(wiped)');
    await atAna.say('Welcome back');
    await atBen.shows('(wiped)', 'Welcome back');
  });

  test('spares a message that the other side has yet to send', async () => {
    const { ben, atAna, atBen } = await talk(kind);
    ben.goOffline();
    await atBen.messages.sendText(atBen.chat, 'From the tunnel');
    await atAna.conversations.wipe(atAna.chat);
    await atAna.say('A clean slate');
    ben.goOnline();
    for (const side of [atAna, atBen])
      await side.shows('(wiped)', 'A clean slate', 'From the tunnel');
    expect(await atBen.finds('tunnel')).toEqual(['From the tunnel']);
  });
});

test('an older message that comes after the wipe brings nothing back', async () => {
  const { ben, atAna, atBen } = await talk('direct');
  await atBen.has(await atAna.say('First'));
  const held = new Promise((resolve) => ben.wire.meddleOnce((envelope) => (resolve(envelope), [])));
  await atAna.say('Held up on the way');
  const late = await held;
  await atAna.conversations.wipe(atAna.chat);
  await atBen.shows('(wiped)');

  ben.wire.meddleOnce(({ seq }) => ({ ...late, seq }));
  await atAna.say('Its place is taken');
  await atAna.say('After');
  await atBen.shows('(wiped)', 'After');
});

test('a wipe made offline with a wrong clock empties this phone at once, and swallows nothing later', async () => {
  const { ana, ben, atAna, atBen } = await talk('direct');
  await atAna.has(await atBen.say('Before'));
  ana.goOffline();
  ana.skewClock(3 * DAY_MS);
  const unsent = await atAna.messages.sendText(atAna.chat, 'Never sent');
  await atAna.conversations.wipe(atAna.chat);
  expect(await atAna.messages.page(ben.userId)).toMatchObject([{ status: 'sending' }]);
  await atAna.messages.sendText(atAna.chat, 'After');

  await ana.restart();
  ana.goOnline();
  await atBen.shows('(wiped)', 'After');
  await atBen.say('Answer');
  await atAna.shows('(wiped)', 'After', 'Answer');
  expect(ana.wire.sent.map(({ id }) => id)).not.toContain(unsent);
});

test('two wipes at once leave one line, on every device', async () => {
  const { ana, atAna, atBen } = await talk('direct');
  const atTablet = sideOf(await addTablet(ana), atAna.chat);
  await atTablet.has(await atBen.say('Before'));
  await Promise.all([atAna, atBen].map((side) => side.conversations.wipe(side.chat)));
  await Promise.all([atAna.say('Flush'), atBen.say('Flush')]);
  const last = await atAna.say('After');
  await Promise.all([atBen.has(last), atTablet.has(last)]);

  const lines = await atAna.lines();
  expect(lines.filter((line) => line !== 'Flush')).toEqual(['(wiped)', 'After']);
  for (const side of [atBen, atTablet]) await side.shows(...lines);
});

test('a wipe that could not reach the other side is refused, and deletes nothing', async () => {
  const { ana, ben, atAna } = await talk('direct');
  await atAna.say('Stays');
  await ana.messenger.contacts.block(ben.userId);
  await expect(atAna.conversations.wipe(atAna.chat)).rejects.toMatchObject({
    code: 'NOT_A_CONTACT',
  });
  expect(await atAna.lines()).toEqual(['Stays']);
});

test('a member cannot wipe a group, by its log or by a post', async () => {
  const { atAna, atBen } = await talk('group');
  await atAna.say('Stays');
  await expect(atBen.conversations.wipe(atBen.chat)).rejects.toMatchObject({ code: 'OWNER_ONLY' });
  await atBen.messages.send(atBen.chat, { type: 'wipe' });
  await atBen.say('Done');
  await atAna.shows('Stays', 'Done');
});
