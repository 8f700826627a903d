import { z } from 'zod';
import { bytesOf, decode, encode, KEY_BYTES } from '../encoding';
import { decrypt, derive, encrypt } from '../labelled';
import { pad, unpad } from '../padding';
import type { KeyPair, Primitives } from '../primitives';
import { withoutVersion, withVersion } from '../version';

// The link code goes from one screen to the other and never through the server, so what opens under
// it comes from the other device. It guards no history: that goes under a key from one-use keys.

const SALT_BYTES = 16;

interface Lock {
  secret: Uint8Array;
  context: unknown;
}

/** One kind of value that two of my devices seal for each other. */
export const sealedFormat = <Schema extends z.ZodType>(label: string, schema: Schema) => ({
  async seal(primitives: Primitives, lock: Lock, value: z.input<Schema>) {
    const salt = primitives.randomBytes(SALT_BYTES);
    const plaintext = pad(encode(value));
    return withVersion(salt, await encrypt(primitives, { ...lock, label, salt }, plaintext));
  },

  async open(primitives: Primitives, lock: Lock, sealed: Uint8Array) {
    const body = withoutVersion(sealed);
    const key = { ...lock, label, salt: body.subarray(0, SALT_BYTES) };
    return decode(schema, unpad(await decrypt(primitives, key, body.subarray(SALT_BYTES))));
  },
});

const publicKey = bytesOf(KEY_BYTES);

const offer = z.object({
  signingKey: publicKey,
  agreementKey: publicKey,
  oneUseKey: publicKey,
  name: z.string(),
  storeFormat: z.int(),
  /** It holds chats from an earlier time on this account, and keeps them. */
  hasHistory: z.boolean(),
});
export type LinkOffer = z.infer<typeof offer>;

export const linkOffer = sealedFormat('link offer', offer);

/** `head` tells the new device which chain is really the account's. */
export const linkGrant = sealedFormat(
  'link grant',
  z.object({ head: z.string(), giverId: z.string(), oneUseKey: publicKey }),
);

export const deriveHandoverKey = async (
  primitives: Primitives,
  code: Uint8Array,
  own: KeyPair,
  theirs: Uint8Array,
) => derive(primitives, await primitives.agree(own, theirs), 'handover key', code);
