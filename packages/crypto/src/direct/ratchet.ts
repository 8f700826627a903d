import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { KEY_BYTES, NO_BYTES } from '../encoding';
import { CryptoError, failWith } from '../errors';
import { labelled } from '../labelled';
import type { KeyPair, Primitives } from '../primitives';
import { loadKeys, storeKeys, type StoredKeyPair } from '../stored-keys';
import type { Header } from './message';

/**
 * Bounds the work that one message can ask of its reader. A sender who is still unanswered after
 * this many starts a new session, so no absence is too long to catch up from.
 */
export const MAX_CHAIN_LENGTH = 2000;

/** The relay keeps order, so these are seldom used, and each is saved again with every message. */
export const MAX_SKIPPED_KEYS = 100;

/** A skipped key opens its message for whoever steals it, so it goes after this many turns. */
export const SKIPPED_KEY_TURNS = 10;

interface Chain {
  key: string;
  length: number;
}

interface SkippedKey {
  ratchetKey: string;
  index: number;
  messageKey: string;
  turn: number;
}

/** The Double Ratchet's state. Keys are in base64. */
export interface Ratchet {
  rootKey: string;
  theirKey: string;
  /** Absent from their turn until our next message, so that a new key is made as late as can be. */
  sending?: Chain & { ratchetKeys: StoredKeyPair };
  receiving?: Chain;
  previousLength: number;
  /** How often their ratchet key has changed. */
  turn: number;
  skipped: SkippedKey[];
}

type Position = Pick<Header, 'ratchetKey' | 'index' | 'previousLength'>;

const ROOT_INFO = labelled('ratchet root', null);
const CHAIN_INFO = labelled('ratchet chain', null);

const halves = (both: Uint8Array) =>
  [toBase64(both.subarray(0, KEY_BYTES)), toBase64(both.subarray(KEY_BYTES))] as const;

async function stepRoot({ agree, hkdf }: Primitives, root: string, own: KeyPair, theirKey: string) {
  const agreed = await agree(own, fromBase64(theirKey)).catch(failWith('bad-key'));
  const [rootKey, key] = halves(await hkdf(agreed, fromBase64(root), ROOT_INFO, 2 * KEY_BYTES));
  return { rootKey, chain: { key, length: 0 } };
}

async function stepChain({ hkdf }: Primitives, chain: Chain) {
  const both = await hkdf(fromBase64(chain.key), NO_BYTES, CHAIN_INFO, 2 * KEY_BYTES);
  const [key, messageKey] = halves(both);
  return { chain: { key, length: chain.length + 1 }, messageKey };
}

export const initiatorRatchet = (secret: Uint8Array, theirKey: Uint8Array): Ratchet => ({
  rootKey: toBase64(secret),
  theirKey: toBase64(theirKey),
  previousLength: 0,
  turn: 0,
  skipped: [],
});

export async function responderRatchet(
  primitives: Primitives,
  secret: Uint8Array,
  signedPrekey: KeyPair,
  theirKey: Uint8Array,
): Promise<Ratchet> {
  const blank = initiatorRatchet(secret, theirKey);
  const root = await stepRoot(primitives, blank.rootKey, signedPrekey, blank.theirKey);
  return { ...blank, rootKey: root.rootKey, receiving: root.chain };
}

export const isExhausted = ({ sending }: Ratchet) => (sending?.length ?? 0) >= MAX_CHAIN_LENGTH;

async function takeOurTurn(primitives: Primitives, ratchet: Ratchet) {
  const keys = await primitives.generateAgreementKeys();
  const { rootKey, chain } = await stepRoot(primitives, ratchet.rootKey, keys, ratchet.theirKey);
  return { rootKey, sending: { ...chain, ratchetKeys: storeKeys(keys) } };
}

export async function nextSendingKey(
  primitives: Primitives,
  ratchet: Ratchet,
): Promise<{ ratchet: Ratchet; position: Position; messageKey: Uint8Array }> {
  const { rootKey, sending } = ratchet.sending
    ? { rootKey: ratchet.rootKey, sending: ratchet.sending }
    : await takeOurTurn(primitives, ratchet);
  const { chain, messageKey } = await stepChain(primitives, sending);
  return {
    ratchet: { ...ratchet, rootKey, sending: { ...sending, ...chain } },
    position: {
      ratchetKey: fromBase64(sending.ratchetKeys.publicKey),
      index: sending.length,
      previousLength: ratchet.previousLength,
    },
    messageKey: fromBase64(messageKey),
  };
}

/** Runs the receiving chain on to `length`, setting aside each key that it passes. */
async function advance(primitives: Primitives, ratchet: Ratchet, length: number): Promise<Ratchet> {
  const { theirKey: ratchetKey, turn } = ratchet;
  const skipped = [...ratchet.skipped];
  let { receiving } = ratchet;
  while (receiving && receiving.length < length) {
    const { chain, messageKey } = await stepChain(primitives, receiving);
    skipped.push({ ratchetKey, index: receiving.length, messageKey, turn });
    receiving = chain;
  }
  return { ...ratchet, receiving, skipped };
}

async function takeTheirTurn(
  primitives: Primitives,
  { sending, ...ratchet }: Ratchet,
  theirKey: string,
  theirPreviousLength: number,
): Promise<Ratchet> {
  // They make a new key only in answer to one of ours, so without one this key is an old one.
  if (!sending) throw new CryptoError('key-spent');
  const { skipped } = await advance(primitives, ratchet, theirPreviousLength);
  const own = loadKeys(sending.ratchetKeys);
  const { rootKey, chain } = await stepRoot(primitives, ratchet.rootKey, own, theirKey);
  const turn = ratchet.turn + 1;
  return {
    rootKey,
    theirKey,
    receiving: chain,
    previousLength: sending.length,
    turn,
    skipped: skipped.filter((key) => turn - key.turn <= SKIPPED_KEY_TURNS),
  };
}

/** The position is not yet authenticated: keep the new ratchet only if the key opens the message. */
export async function receivingKeyAt(
  primitives: Primitives,
  before: Ratchet,
  { index, previousLength, ...position }: Position,
): Promise<{ ratchet: Ratchet; messageKey: Uint8Array }> {
  if (index >= MAX_CHAIN_LENGTH || previousLength > MAX_CHAIN_LENGTH) {
    throw new CryptoError('too-far-ahead');
  }
  const ratchetKey = toBase64(position.ratchetKey);
  const isWanted = (key: SkippedKey) => key.index === index && key.ratchetKey === ratchetKey;

  let ratchet = before;
  if (!ratchet.skipped.some(isWanted)) {
    if (ratchetKey !== ratchet.theirKey) {
      ratchet = await takeTheirTurn(primitives, ratchet, ratchetKey, previousLength);
    }
    ratchet = await advance(primitives, ratchet, index + 1);
  }
  const wanted = ratchet.skipped.find(isWanted);
  if (!wanted) throw new CryptoError('key-spent');
  const skipped = ratchet.skipped.filter((key) => key !== wanted).slice(-MAX_SKIPPED_KEYS);
  return { ratchet: { ...ratchet, skipped }, messageKey: fromBase64(wanted.messageKey) };
}
