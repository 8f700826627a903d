import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee } from '../../support/groups';
import { befriend } from '../../support/people';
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
