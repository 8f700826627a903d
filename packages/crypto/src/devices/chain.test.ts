import * as nodeCrypto from 'node:crypto';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { encode } from 'cborg';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CryptoError } from '../errors';
import { createNodePrimitives } from '../node-primitives';
import { compareChains, signDeviceList, signRootList, verifyChain } from './chain';
import { fingerprint, safetyCode } from './fingerprint';
import { generateDeviceKeys, publicKeysOf } from './keys';

const primitives = createNodePrimitives(nodeCrypto);
const userId = nodeCrypto.randomUUID();
const [phone, tablet, stranger] = await Promise.all(
  [1, 2, 3].map(() => generateDeviceKeys(primitives)),
);

const check = (lists) => verifyChain(primitives, userId, lists);

async function append(lists, signer, devices) {
  const content = {
    userId,
    previous: (await check(lists)).head,
    devices: devices.map(publicKeysOf),
  };
  return [...lists, await signDeviceList(primitives, signer, content)];
}

const alone = [await signRootList(primitives, phone, userId)];
const linked = await append(alone, phone, [phone, tablet]);
const phoneRevoked = await append(linked, tablet, [tablet]);
const startedOver = [await signRootList(primitives, stranger, userId)];

describe('a chain of device lists', () => {
  it('yields the devices of its newest list', async () => {
    expect((await check(linked)).devices).toMatchObject([phone, tablet].map(publicKeysOf));
    expect((await check(phoneRevoked)).devices).toMatchObject([publicKeysOf(tablet)]);
  });

  it('verifies in an independent implementation of the documented bytes', async () => {
    const keys = [phone.signing.publicKey, phone.agreement.publicKey];
    const [{ signer, signature }] = alone;
    const digest = sha256(encode(['waxwing', 1, 'device list', [userId, null, [keys], signer]]));
    const signed = encode(['waxwing', 1, 'device list signature', digest]);
    expect((await check(alone)).root).toBe(toBase64(digest));
    expect(ed25519.verify(fromBase64(signature), signed, keys[0])).toBe(true);
  });

  it.each([
    ['a device that adds itself', () => append(alone, stranger, [phone, stranger])],
    ['a revoked device that signs on', () => append(phoneRevoked, phone, [phone])],
    ['a device listed twice', () => append(alone, phone, [phone, phone])],
    ['a missing link', () => [phoneRevoked[0], phoneRevoked[2]]],
    ['an old list played again', () => [...linked, linked[1]]],
    ['no lists', () => []],
  ])('refuses %s', async (_, makeLists) => {
    await expect(check(await makeLists())).rejects.toThrow(CryptoError);
  });

  it('is not valid for another account', async () => {
    await expect(verifyChain(primitives, nodeCrypto.randomUUID(), alone)).rejects.toThrow(
      CryptoError,
    );
  });

  it('refuses any altered bit of a key or signature', async () => {
    const field = fc.constantFrom('signature', 'signingKey', 'agreementKey');
    const property = fc.asyncProperty(fc.nat(2), field, fc.nat(511), async (index, name, bit) => {
      const lists = structuredClone(phoneRevoked);
      const holder = name === 'signature' ? lists[index] : lists[index].devices.at(-1);
      const bytes = fromBase64(holder[name]);
      bytes[(bit >> 3) % bytes.length] ^= 1 << (bit % 8);
      holder[name] = toBase64(bytes);
      await expect(check(lists)).rejects.toThrow(CryptoError);
    });
    await fc.assert(property, { seed: 1 });
  });

  it('tells growth from a rollback, a fork and a new root', async () => {
    const fork = await append(alone, phone, [phone, stranger]);
    const pinned = await check(linked);
    const offered = await Promise.all([alone, linked, phoneRevoked, fork, startedOver].map(check));
    expect(offered.map((chain) => compareChains(pinned, chain))).toEqual([
      'known',
      'known',
      'extended',
      'replaced',
      'replaced',
    ]);
  });
});

describe('a fingerprint', () => {
  it('is five digits for each five bytes of the root', () => {
    const root = toBase64(Uint8Array.from({ length: 32 }, (_, index) => index));
    expect(fingerprint({ root }).slice(0, 2)).toEqual(['09060', String(0x0506070809 % 100_000)]);
  });

  it('outlasts linking and changes on starting over', async () => {
    const [first, later, fresh] = await Promise.all([alone, phoneRevoked, startedOver].map(check));
    expect(fingerprint(later)).toEqual(fingerprint(first));
    expect(fingerprint(fresh)).not.toEqual(fingerprint(first));
  });

  it('makes a safety code that reads the same on both sides', async () => {
    const [mine, theirs] = await Promise.all([alone, startedOver].map(check));
    expect(safetyCode(mine, theirs)).toEqual(safetyCode(theirs, mine));
    expect(safetyCode(mine, theirs).join('')).toMatch(/^\d{60}$/);
  });
});
