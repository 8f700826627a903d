import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { CallCard } from '@waxwing/shared/calls/session';
import { failWith } from '../errors';
import { decrypt, derive, encrypt, sign, verify } from '../labelled';
import { pad, unpad } from '../padding';
import type { KeyPair, Primitives } from '../primitives';
import { withoutVersion, withVersion } from '../version';

const CARD_LABEL = 'call card';
const SIGNAL_LABEL = 'call signal';
const SALT_BYTES = 16;

/** Who a card speaks for, and where. */
export interface Bearer {
  conversationId: string;
  member: string;
  legId: string;
}

const statement = ({ conversationId, member, legId }: Bearer, key: Uint8Array) => [
  conversationId,
  member,
  legId,
  key,
];

export async function makeCard(primitives: Primitives, signingKeys: KeyPair, bearer: Bearer) {
  const keys = await primitives.generateAgreementKeys();
  const signed = statement(bearer, keys.publicKey);
  const signature = await sign(primitives, signingKeys, CARD_LABEL, signed);
  return { keys, card: { key: toBase64(keys.publicKey), signature: toBase64(signature) } };
}

export function cardHolds(
  primitives: Primitives,
  signingKey: Uint8Array,
  bearer: Bearer,
  { key, signature }: CallCard,
) {
  const signed = statement(bearer, fromBase64(key));
  return verify(primitives, signingKey, CARD_LABEL, signed, fromBase64(signature));
}

/** One secret for each direction, so that nothing can be played back to its sender. */
export interface PairSecrets {
  sending: Uint8Array;
  receiving: Uint8Array;
}

export async function agreeOnSecrets(
  primitives: Primitives,
  mine: KeyPair,
  theirs: CallCard,
): Promise<PairSecrets> {
  const theirKey = fromBase64(theirs.key);
  const shared = await primitives.agree(mine, theirKey).catch(failWith('bad-key'));
  const between = (...keys: Uint8Array[]) => derive(primitives, shared, 'call pair', keys);
  const [sending, receiving] = await Promise.all([
    between(mine.publicKey, theirKey),
    between(theirKey, mine.publicKey),
  ]);
  return { sending, receiving };
}

export async function sealCallSignal(
  primitives: Primitives,
  { sending: secret }: PairSecrets,
  content: Uint8Array,
) {
  const salt = primitives.randomBytes(SALT_BYTES);
  const key = { secret, label: SIGNAL_LABEL, salt, context: null };
  return withVersion(salt, await encrypt(primitives, key, pad(content)));
}

export async function openCallSignal(
  primitives: Primitives,
  { receiving: secret }: PairSecrets,
  sealed: Uint8Array,
) {
  const body = withoutVersion(sealed);
  const key = { secret, label: SIGNAL_LABEL, salt: body.subarray(0, SALT_BYTES), context: null };
  return unpad(await decrypt(primitives, key, body.subarray(SALT_BYTES)));
}
