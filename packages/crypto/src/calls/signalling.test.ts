import * as nodeCrypto from 'node:crypto';
import { toUtf8 } from '@waxwing/shared/bytes';
import { expect, test } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { agreeOnSecrets, cardHolds, makeCard, openCallSignal, sealCallSignal } from './signalling';

const primitives = createNodePrimitives(nodeCrypto);
const signing = await primitives.generateSigningKeys();
const bearer = { conversationId: 'chat', member: 'seat', legId: 'leg' };
const newCard = () => makeCard(primitives, signing, bearer);
const [ana, ben, cleo] = await Promise.all([newCard(), newCard(), newCard()]);

test('a card holds only for its own chat, member, leg and key', async () => {
  const holds = (change = {}, card = ana.card) =>
    cardHolds(primitives, signing.publicKey, { ...bearer, ...change }, card);
  expect(await holds()).toBe(true);
  for (const field of Object.keys(bearer)) expect(await holds({ [field]: 'other' })).toBe(false);
  expect(await holds({}, { ...ana.card, key: ben.card.key })).toBe(false);
});

test('a signal opens for its addressee, and neither for a third person nor for its sender', async () => {
  const content = toUtf8('an offer');
  const secrets = await agreeOnSecrets(primitives, ana.keys, ben.card);
  const sealed = await sealCallSignal(primitives, secrets, content);
  const open = async (reader: typeof ana, sender: typeof ana) =>
    openCallSignal(primitives, await agreeOnSecrets(primitives, reader.keys, sender.card), sealed);

  expect([...(await open(ben, ana))]).toEqual([...content]);
  await expect(open(cleo, ana)).rejects.toMatchObject({ reason: 'bad-ciphertext' });
  await expect(open(ana, ben)).rejects.toMatchObject({ reason: 'bad-ciphertext' });
});
