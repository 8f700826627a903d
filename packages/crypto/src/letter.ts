import { concatBytes, SIGNATURE_BYTES } from './encoding';
import { CryptoError } from './errors';
import { hpkeOpen, hpkeSeal } from './hpke';
import { sign, verify } from './labelled';
import { pad, unpad } from './padding';
import type { KeyPair, Primitives } from './primitives';
import { withoutVersion, withVersion } from './version';

// A letter needs no session, so it opens however late. The price is that it has no forward secrecy
// and opens as often as it is replayed: put an id in its context, and remember the id.

const SIGNATURE_LABEL = 'letter signature';
const SEAL_LABEL = 'letter seal';

export interface LetterSealing {
  signingKeys: KeyPair;
  /** The recipient's agreement key. */
  recipientKey: Uint8Array;
  context: unknown;
}

export interface LetterOpening {
  agreementKeys: KeyPair;
  /** The sender's signing key. */
  senderKey: Uint8Array;
  context: unknown;
}

export async function sealLetter(
  primitives: Primitives,
  { signingKeys, recipientKey, context }: LetterSealing,
  content: Uint8Array,
): Promise<Uint8Array> {
  const address = [signingKeys.publicKey, recipientKey, context];
  const signature = await sign(primitives, signingKeys, SIGNATURE_LABEL, [address, content]);
  const plaintext = pad(concatBytes(signature, content));
  return withVersion(await hpkeSeal(primitives, recipientKey, SEAL_LABEL, address, plaintext));
}

export async function openLetter(
  primitives: Primitives,
  { agreementKeys, senderKey, context }: LetterOpening,
  letter: Uint8Array,
): Promise<Uint8Array> {
  const address = [senderKey, agreementKeys.publicKey, context];
  const sealed = withoutVersion(letter);
  const plaintext = unpad(await hpkeOpen(primitives, agreementKeys, SEAL_LABEL, address, sealed));
  const signature = plaintext.subarray(0, SIGNATURE_BYTES);
  const content = plaintext.subarray(SIGNATURE_BYTES);
  if (!(await verify(primitives, senderKey, SIGNATURE_LABEL, [address, content], signature))) {
    throw new CryptoError('bad-signature');
  }
  return content;
}
