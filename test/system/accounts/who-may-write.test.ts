import { expect, it } from 'vitest';
import { chatOf } from '../direct/chat';
import { startAccountTests } from './setup';

const { people } = await startAccountTests();

it('drops what a blocked contact sends, which looks merely undelivered to them', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const [atAna, atBen] = [chatOf(ana, ben), chatOf(ben, ana)];
  await atBen.marks(await atBen.say('before'), 'delivered');

  await ana.messenger.contacts.block(ben.userId);
  const dropped = await atBen.say('while blocked');
  await atBen.marks(dropped, 'sent');

  await ana.messenger.contacts.unblock(ben.userId);
  await atBen.marks(await atBen.say('after'), 'delivered');
  expect(await atAna.lines()).toEqual(['before', 'after']);
  expect(await atBen.find(dropped)).toMatchObject({ status: 'sent' });
});

it('refuses a message from someone who was removed', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const atBen = chatOf(ben, ana);
  await atBen.marks(await atBen.say('before'), 'delivered');
  await ana.messenger.contacts.remove(ben.userId);
  await atBen.marks(await atBen.say('after'), 'failed');
  expect(await chatOf(ana, ben).lines()).toEqual(['before']);
});

it('refuses a message from someone whose request is unanswered', async () => {
  const [ana, ben] = await Promise.all([people.signUp('Ana'), people.signUp('Ben')]);
  const atBen = chatOf(ben, ana);
  await ben.messenger.contacts.request(ana.publicId);
  await atBen.marks(await atBen.say('let me in'), 'failed');
  expect(await chatOf(ana, ben).lines()).toEqual([]);
});
