import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { Prekey, PrekeyStock, PrekeyUpload } from '@waxwing/shared/direct/endpoints';
import { ONE_TIME_PREKEY_STOCK, SIGNED_PREKEY_LIFETIME_MS } from '@waxwing/shared/direct/limits';
import { range, uniq } from 'es-toolkit';
import { CryptoError } from '../errors';
import { sign, verify } from '../labelled';
import type { KeyPair, Primitives } from '../primitives';
import { storeKeys, type StoredKeyPair } from '../stored-keys';

/** A replaced one lasts four more weeks, and an envelope waits one at most. */
export const SIGNED_PREKEYS_KEPT = 5;

/** Bounds those that were claimed and never used, and leaves room for many that are on their way. */
const ONE_TIME_PREKEYS_KEPT = 10 * ONE_TIME_PREKEY_STOCK;

/** Past this many, a replayed first message is stopped only by its id. */
const HANDSHAKES_REMEMBERED = 500;

const KEM_SEED_BYTES = 64;

type PrekeyLabel = 'signed prekey' | 'one-time prekey';

export interface PrekeySecret {
  id: number;
  createdAt: number;
  curveKeys: StoredKeyPair;
  kemSeed: string;
}

/** The private halves of a device's prekeys, oldest first. */
export interface PrekeyVault {
  highestId: number;
  signed: PrekeySecret[];
  oneTime: PrekeySecret[];
  /** Sessions that began with no one-time prekey, which nothing else stops from beginning twice. */
  acceptedSessions: string[];
}

export const EMPTY_VAULT: PrekeyVault = {
  highestId: 0,
  signed: [],
  oneTime: [],
  acceptedSessions: [],
};

export const kemKeysOf = ({ kemSeed }: PrekeySecret) => ml_kem768.keygen(fromBase64(kemSeed));

async function createSecret(primitives: Primitives, id: number, createdAt: number) {
  const curveKeys = storeKeys(await primitives.generateAgreementKeys());
  return { id, createdAt, curveKeys, kemSeed: toBase64(primitives.randomBytes(KEM_SEED_BYTES)) };
}

async function signPrekey(
  primitives: Primitives,
  signingKeys: KeyPair,
  label: PrekeyLabel,
  secret: PrekeySecret,
): Promise<Prekey> {
  const { id } = secret;
  const curveKey = secret.curveKeys.publicKey;
  const kemKey = kemKeysOf(secret).publicKey;
  const signature = await sign(primitives, signingKeys, label, [id, fromBase64(curveKey), kemKey]);
  return { id, curveKey, kemKey: toBase64(kemKey), signature: toBase64(signature) };
}

export async function checkPrekey(
  primitives: Primitives,
  signingKey: Uint8Array,
  label: PrekeyLabel,
  prekey: Prekey,
) {
  const curveKey = fromBase64(prekey.curveKey);
  const kemKey = fromBase64(prekey.kemKey);
  const signature = fromBase64(prekey.signature);
  if (!(await verify(primitives, signingKey, label, [prekey.id, curveKey, kemKey], signature))) {
    throw new CryptoError('bad-signature');
  }
  return { curveKey, kemKey };
}

export interface Restocking {
  signingKeys: KeyPair;
  stock: PrekeyStock;
  now: number;
}

/** What the server lacks, if anything. Save the vault before sending the upload. */
export async function restock(
  primitives: Primitives,
  vault: PrekeyVault,
  { signingKeys, stock, now }: Restocking,
): Promise<{ vault: PrekeyVault; upload: PrekeyUpload } | undefined> {
  const newest = vault.signed.at(-1);
  const isFresh = newest && now - newest.createdAt < SIGNED_PREKEY_LIFETIME_MS;
  // A vault restored from an old copy lacks secrets of what the server holds.
  const current = isFresh && stock.highestId <= vault.highestId ? newest : undefined;
  const held = current?.id === stock.signedId ? stock.oneTimeCount : 0;
  if (held > ONE_TIME_PREKEY_STOCK / 2) return undefined;

  let highestId = Math.max(vault.highestId, stock.highestId);
  const create = () => createSecret(primitives, ++highestId, now);
  const signed = current ?? (await create());
  const oneTime = await Promise.all(range(ONE_TIME_PREKEY_STOCK - held).map(create));
  const keptSigned = uniq([...vault.signed, signed]).slice(-SIGNED_PREKEYS_KEPT);
  const keptOneTime = [...vault.oneTime, ...oneTime]
    .filter((secret) => keptSigned.some(({ id }) => id < secret.id))
    .slice(-ONE_TIME_PREKEYS_KEPT);
  return {
    vault: { ...vault, highestId, signed: keptSigned, oneTime: keptOneTime },
    upload: {
      signed: await signPrekey(primitives, signingKeys, 'signed prekey', signed),
      oneTime: await Promise.all(
        oneTime.map((secret) => signPrekey(primitives, signingKeys, 'one-time prekey', secret)),
      ),
    },
  };
}

/** The secrets that a handshake names, and the vault in which it cannot be accepted again. */
export function spendPrekeys(
  vault: PrekeyVault,
  sessionId: string,
  { signedId, oneTimeId }: { signedId: number; oneTimeId?: number },
): { vault: PrekeyVault; signed: PrekeySecret; oneTime?: PrekeySecret } {
  const signed = vault.signed.find(({ id }) => id === signedId);
  if (!signed) throw new CryptoError('unknown-prekey');

  if (oneTimeId === undefined) {
    if (vault.acceptedSessions.includes(sessionId)) throw new CryptoError('key-spent');
    const acceptedSessions = [...vault.acceptedSessions, sessionId].slice(-HANDSHAKES_REMEMBERED);
    return { vault: { ...vault, acceptedSessions }, signed };
  }

  const oneTime = vault.oneTime.find(({ id }) => id === oneTimeId);
  if (!oneTime) throw new CryptoError('unknown-prekey');
  const unspent = vault.oneTime.filter((secret) => secret !== oneTime);
  return { vault: { ...vault, oneTime: unspent }, signed, oneTime };
}
