import { prekeyId } from '@waxwing/shared/direct/endpoints';
import { count } from '@waxwing/shared/fields';
import { z } from 'zod';
import { bytes, bytesOf, decode, encode, KEY_BYTES } from '../encoding';
import { withoutVersion, withVersion } from '../version';

const KEM_CIPHERTEXT_BYTES = 1088;

const handshake = z.strictObject({
  signedId: prekeyId,
  oneTimeId: prekeyId.optional(),
  kemCiphertext: bytesOf(KEM_CIPHERTEXT_BYTES),
});
export type Handshake = z.infer<typeof handshake>;

const header = z.strictObject({
  /** The initiator's ephemeral key. It names the session, so no message is tried against several. */
  baseKey: bytesOf(KEY_BYTES),
  ratchetKey: bytesOf(KEY_BYTES),
  index: count,
  previousLength: count,
  /** Encoded. On every message until one is answered, since any of them may arrive first. */
  handshake: bytes.optional(),
});
export type Header = z.infer<typeof header>;

const message = z.tuple([header, bytes]);

export const encodeMessage = (...parts: z.infer<typeof message>) => withVersion(encode(parts));

export const decodeMessage = (encoded: Uint8Array) => decode(message, withoutVersion(encoded));

export const decodeHandshake = (encoded: Uint8Array) => decode(handshake, encoded);
