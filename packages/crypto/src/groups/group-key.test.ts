import * as nodeCrypto from 'node:crypto';
import { toBase64 } from '@waxwing/shared/bytes';
import { expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import {
  openDescription,
  sealDescription,
  unwrapDescriptionKey,
  wrapDescriptionKey,
} from './description';
import {
  commitTo,
  followKeyPath,
  generateGroupKey,
  sealGroupKey,
  stepKey,
  stepSalt,
} from './group-key';
import { generateSeatKeys, signSealingKey } from './seat';

const primitives = createNodePrimitives(nodeCrypto);
const groupId = nodeCrypto.randomUUID();
const groupKey = generateGroupKey(primitives);
const mine = await generateSeatKeys(primitives);
const theirs = await generateSeatKeys(primitives);
const seat = { id: nodeCrypto.randomUUID(), signingKey: toBase64(mine.signing.publicKey) };

const sealTo = (to, sealingKey, checked) =>
  sealGroupKey(primitives, { groupId, groupKey, checked }, to, sealingKey);
const sealWith = async (seatKeys) =>
  sealTo(seat, await signSealingKey(primitives, groupId, seatKeys));

async function follow(committed, path, { sealing } = mine) {
  const roster = { groupId, key: { commitment: await commitTo(primitives, committed) } };
  return followKeyPath(primitives, roster, { seatId: seat.id, sealing }, path);
}

it('reaches the key from a seal and the steps since, for that seat alone', async () => {
  const salts = [await stepSalt(primitives, 'a', []), await stepSalt(primitives, 'b', [])];
  const stepped = await stepKey(
    primitives,
    await stepKey(primitives, groupKey, salts[0]),
    salts[1],
  );
  const path = { seal: await sealWith(mine), salts };
  expect(await follow(stepped, path)).toEqual(stepped);
  expect(await follow(stepped, path, theirs)).toBeUndefined();
});

it('takes no key but the one that the log commits everyone to', async () => {
  const path = { seal: await sealWith(mine), salts: [] };
  expect(await follow(generateGroupKey(primitives), path)).toBeUndefined();
});

it('steps to another key for other newcomers, so a refused step gives nothing away', async () => {
  const saltFor = (signingKey) => stepSalt(primitives, 'head', [{ signingKey }]);
  expect(await saltFor('one')).not.toBe(await saltFor('other'));
});

it('seals to no key that the seat did not sign, or that would give the secret away', async () => {
  const lowOrder = { ...mine.sealing, publicKey: new Uint8Array(32) };
  expect(await sealWith(theirs)).toBeUndefined();
  expect(await sealWith({ ...mine, sealing: lowOrder })).toBeUndefined();
});

it('skips the check only for the very keys of the very seat that it has checked', async () => {
  const checked = new Map();
  const seal = (to, sealingKey) => sealTo(to, sealingKey, checked);
  const signed = await signSealingKey(primitives, groupId, mine);
  const unsigned = { ...signed, signature: toBase64(new Uint8Array(64)) };
  expect(await seal(seat, unsigned)).toBeUndefined();
  await seal(seat, signed);

  const replaced = { ...seat, signingKey: toBase64(theirs.signing.publicKey) };
  expect(await seal(seat, unsigned)).toBeDefined();
  expect(await seal(replaced, signed)).toBeUndefined();
  expect(await seal(seat, await signSealingKey(primitives, groupId, theirs))).toBeUndefined();
});

it('opens a description under each key that wraps it, and under no other', async () => {
  const { text, key } = await sealDescription(primitives, { groupId, groupKey }, 'Be kind 🐦');
  const later = { groupId, groupKey: generateGroupKey(primitives) };
  expect(await unwrapDescriptionKey(primitives, later, key)).toBeUndefined();

  const descriptionKey = await unwrapDescriptionKey(primitives, { groupId, groupKey }, key);
  const wrapped = await wrapDescriptionKey(primitives, later, descriptionKey);
  const unwrapped = await unwrapDescriptionKey(primitives, later, wrapped);
  expect(await openDescription(primitives, groupId, unwrapped, text)).toBe('Be kind 🐦');
});
