import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee } from '../../support/groups';
import { befriend } from '../../support/people';
import { damage } from '../direct/wire';
import { sideOf, startConversations } from './setup';

const { talk, signUp, addTablet, letTimePass } = await startConversations();

const PAST_THE_HOUR_MS = HOUR_MS + MINUTE_MS;

test.each(['direct', 'group'])(
  'in a %s chat a message goes an hour after I sent it, and an hour after they saw it',
  async (kind) => {
    const { ana, ben, atAna, atBen } = await talk(kind);
    await atAna.say('Lasting');
    await atAna.conversations.setLifetime(atAna.chat, HOUR_MS);
    await atAna.say('Fleeting');
    await atBen.is({ lifetimeMs: HOUR_MS, unread: 2 });

    await letTimePass(PAST_THE_HOUR_MS, ana, ben);
    await atAna.shows('Lasting', '(lifetime)');
    await atBen.conversations.markRead(atBen.chat);
    await ben.restart();
    expect(await atBen.finds('fleeting')).toEqual(['Fleeting']);

    await letTimePass(PAST_THE_HOUR_MS, ben);
    await atBen.shows('Lasting', '(lifetime)');
    expect(await atBen.finds('fleeting')).toEqual([]);
  },
);

test('either side of a direct chat can turn it off', async () => {
  const { atAna, atBen } = await talk('direct');
  await atAna.conversations.setLifetime(atAna.chat, HOUR_MS);
  await atBen.is({ lifetimeMs: HOUR_MS });
  await atBen.conversations.setLifetime(atBen.chat, 0);
  await atAna.is({ lifetimeMs: 0 });
  const id = await atAna.say('Lasting');
  await atBen.has(id);
  expect((await atBen.get(id)).content).toEqual({ type: 'text', body: 'Lasting' });
});

test('reading on one device starts the countdown on the other', async () => {
  const { ana, atAna, atBen } = await talk('direct');
  const atTablet = sideOf(await addTablet(ana), atAna.chat);
  await atBen.conversations.setLifetime(atBen.chat, HOUR_MS);
  const id = await atBen.say('Fleeting');
  await Promise.all([atAna.has(id), atTablet.has(id)]);
  await atTablet.conversations.markRead(atAna.chat);
  await atAna.is({ unread: 0 });
  await letTimePass(PAST_THE_HOUR_MS, ana);
  await atAna.shows('(lifetime)');
});

test('a message that comes after the news of my reading it elsewhere counts down too', async () => {
  const { ana, ben, atAna, atBen } = await talk('direct');
  const atTablet = sideOf(await addTablet(ana), atAna.chat);
  await atBen.conversations.setLifetime(atBen.chat, HOUR_MS);
  await atAna.is({ lifetimeMs: HOUR_MS });
  ana.goOffline();
  const id = await atBen.say('Fleeting');
  ben.goOffline();
  await atTablet.has(id);
  await atTablet.conversations.markRead(atAna.chat);

  ana.wire.meddleOnce(damage);
  ana.goOnline();
  await atAna.is({ seenElsewhereUpTo: expect.any(Number) });
  ben.goOnline();
  await atAna.has(id);
  await letTimePass(PAST_THE_HOUR_MS, ana);
  await atAna.shows('(lifetime)');
});

test('a member cannot set a group’s lifetime by a post', async () => {
  const { atAna, atBen } = await talk('group');
  await atBen.messages.send(atBen.chat, { type: 'lifetime', lifetimeMs: MINUTE_MS });
  await atAna.has(await atBen.say('Done'));
  expect(await atAna.lines()).toEqual(['Done']);
  expect((await atAna.conversations.get(atAna.chat)).lifetimeMs).toBeFalsy();
});

test('only admins set a group’s lifetime, and a newcomer’s posts keep to it', async () => {
  const [{ ana, atAna, atBen }, cleo] = await Promise.all([talk('group'), signUp('Cleo')]);
  const { chat } = atAna;
  await expect(atBen.conversations.setLifetime(chat, HOUR_MS)).rejects.toMatchObject({
    code: 'ADMINS_ONLY',
  });
  await atAna.conversations.setLifetime(chat, HOUR_MS);
  await befriend(cleo, ana);
  await ana.messenger.groups.add(chat.id, [cleo.userId]);
  await allSee([cleo], chat.id, { state: 'active' });
  await atAna.has(await sideOf(cleo, chat).say('Hello'), { content: { lifetimeMs: HOUR_MS } });
});
