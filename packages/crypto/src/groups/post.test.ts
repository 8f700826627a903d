import * as nodeCrypto from 'node:crypto';
import { fromBase64, toBase64, toUtf8 } from '@waxwing/shared/bytes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CryptoError } from '../errors';
import { createNodePrimitives } from '../node-primitives';
import { generateGroupKey } from './group-key';
import { openPost, sealPost } from './post';

const primitives = createNodePrimitives(nodeCrypto);
const content = toUtf8('a waxwing on the rowan');
const place = { groupId: 'g', keyId: 'k', postId: 'p', groupKey: generateGroupKey(primitives) };

async function member(seatId) {
  const keys = await primitives.generateSigningKeys();
  return { seatId, keys, seat: { id: seatId, signingKey: toBase64(keys.publicKey) } };
}

const [ana, ben, nobody] = await Promise.all(['ana', 'ben', undefined].map(member));
const named = await sealPost(primitives, place, ana, content);
const anonymous = await sealPost(primitives, place, nobody, content);

it('opens a named post for its seat, and an anonymous one with its one-use key', async () => {
  expect(await openPost(primitives, place, ana.seat, named)).toEqual({ content });
  expect(await openPost(primitives, place, undefined, anonymous)).toEqual({
    content,
    oneUseKey: nobody.seat.signingKey,
  });
});

it.each([
  ['group', { groupId: 'h' }],
  ['key period', { keyId: 'l' }],
  ['id', { postId: 'q' }],
  ['key', { groupKey: generateGroupKey(primitives) }],
])('does not open under another %s', async (_, moved) => {
  await expect(openPost(primitives, { ...place, ...moved }, ana.seat, named)).rejects.toThrow(
    CryptoError,
  );
});

it('cannot be credited to anyone but its author', async () => {
  const impersonation = await sealPost(primitives, place, { ...ben, seatId: 'ana' }, content);
  for (const [author, post] of [
    [ana.seat, impersonation],
    [ben.seat, named],
    [undefined, named],
    [ana.seat, anonymous],
  ]) {
    await expect(openPost(primitives, place, author, post)).rejects.toThrow(CryptoError);
  }
});

it('notices any changed bit', async () => {
  const field = fc.constantFrom('ciphertext', 'nonce');
  const holds = fc.asyncProperty(field, fc.nat(), fc.nat(7), async (name, position, bit) => {
    const bytes = fromBase64(named[name]);
    bytes[position % bytes.length] ^= 1 << bit;
    const altered = { ...named, [name]: toBase64(bytes) };
    await expect(openPost(primitives, place, ana.seat, altered)).rejects.toThrow(CryptoError);
  });
  await fc.assert(holds, { seed: 20270108 });
});
