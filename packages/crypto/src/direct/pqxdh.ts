import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import type { PrekeyBundle } from '@waxwing/shared/direct/endpoints';
import type { DeviceKeys, PublicKeys } from '../devices/keys';
import { concatBytes, KEY_BYTES, NO_BYTES } from '../encoding';
import { CryptoError, failWith } from '../errors';
import { derive, hash } from '../labelled';
import type { Primitives } from '../primitives';
import { loadKeys } from '../stored-keys';
import type { Handshake } from './message';
import { checkPrekey, kemKeysOf, type PrekeySecret } from './prekeys';

/** The long-term keys of this device and of the one that it talks to. */
export interface Parties {
  own: DeviceKeys;
  peer: PublicKeys;
}

/** PQXDH's F, which comes before the agreed values. */
const PREFIX = new Uint8Array(KEY_BYTES).fill(0xff);

const ownIdentity = ({ own }: Parties) => [own.signing.publicKey, own.agreement.publicKey];
const peerIdentity = ({ peer }: Parties) => [peer.signingKey, peer.agreementKey];

async function combine(
  primitives: Primitives,
  agreements: Promise<Uint8Array>[],
  kemSecret: Uint8Array,
  transcript: unknown[],
) {
  const agreed = await Promise.all(agreements).catch(failWith('bad-key'));
  const context = await hash(primitives, 'pqxdh transcript', transcript);
  return derive(primitives, concatBytes(PREFIX, ...agreed, kemSecret), 'pqxdh', context);
}

function encapsulate(primitives: Primitives, kemKey: Uint8Array) {
  const randomness = primitives.randomBytes(KEY_BYTES);
  try {
    return ml_kem768.encapsulate(kemKey, randomness);
  } catch (cause) {
    throw new CryptoError('bad-key', { cause });
  }
}

export async function initiate(primitives: Primitives, parties: Parties, bundle: PrekeyBundle) {
  const { own, peer } = parties;
  const signed = await checkPrekey(primitives, peer.signingKey, 'signed prekey', bundle.signed);
  const oneTime =
    bundle.oneTime &&
    (await checkPrekey(primitives, peer.signingKey, 'one-time prekey', bundle.oneTime));
  const { kemKey } = oneTime ?? signed;
  const { cipherText: kemCiphertext, sharedSecret } = encapsulate(primitives, kemKey);
  const base = await primitives.generateAgreementKeys();

  const secret = await combine(
    primitives,
    [
      primitives.agree(own.agreement, signed.curveKey),
      primitives.agree(base, peer.agreementKey),
      primitives.agree(base, signed.curveKey),
      oneTime ? primitives.agree(base, oneTime.curveKey) : Promise.resolve(NO_BYTES),
    ],
    sharedSecret,
    [ownIdentity(parties), peerIdentity(parties), base.publicKey, kemKey, kemCiphertext],
  );
  const handshake: Handshake = {
    signedId: bundle.signed.id,
    oneTimeId: bundle.oneTime?.id,
    kemCiphertext,
  };
  return { secret, handshake, baseKey: base.publicKey, signedPrekey: signed.curveKey };
}

export async function respond(
  primitives: Primitives,
  parties: Parties,
  { signed, oneTime }: { signed: PrekeySecret; oneTime?: PrekeySecret },
  baseKey: Uint8Array,
  { kemCiphertext }: Handshake,
): Promise<Uint8Array> {
  const signedKeys = loadKeys(signed.curveKeys);
  const kemKeys = kemKeysOf(oneTime ?? signed);
  const sharedSecret = ml_kem768.decapsulate(kemCiphertext, kemKeys.secretKey);
  return combine(
    primitives,
    [
      primitives.agree(signedKeys, parties.peer.agreementKey),
      primitives.agree(parties.own.agreement, baseKey),
      primitives.agree(signedKeys, baseKey),
      oneTime ? primitives.agree(loadKeys(oneTime.curveKeys), baseKey) : Promise.resolve(NO_BYTES),
    ],
    sharedSecret,
    [peerIdentity(parties), ownIdentity(parties), baseKey, kemKeys.publicKey, kemCiphertext],
  );
}
