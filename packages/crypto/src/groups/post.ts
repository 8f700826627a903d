import { toBase64 } from '@waxwing/shared/bytes';
import type { Seat } from '@waxwing/shared/groups/roster';
import { z } from 'zod';
import { bytes, bytesOf, decode, encode, KEY_BYTES, SIGNATURE_BYTES } from '../encoding';
import { CryptoError } from '../errors';
import { decrypt, encrypt, sign, verify } from '../labelled';
import { pad, unpad } from '../padding';
import type { KeyPair, Primitives } from '../primitives';
import { withoutVersion, withVersion } from '../version';
import { readBase64 } from './base64';

const SALT_BYTES = 24;

/** Where a post belongs. It opens nowhere else. */
export interface PostPlace {
  groupId: string;
  keyId: string;
  postId: string;
  groupKey: Uint8Array;
}

/** A seat with its keys, or with no `seatId` the one-use keys of an anonymous post. */
export interface Voice {
  seatId?: string;
  keys: KeyPair;
}

export interface SealedPost {
  ciphertext: string;
  nonce: string;
}

export interface OpenedPost {
  content: Uint8Array;
  /** Of an anonymous post: whoever signs with it again is the same author. */
  oneUseKey?: string;
}

const signedPost = z.strictObject({
  content: bytes,
  signature: bytesOf(SIGNATURE_BYTES),
  oneUseKey: bytesOf(KEY_BYTES).optional(),
});

const binding = ({ groupId, keyId, postId }: PostPlace) => [groupId, keyId, postId];

const postKey = (place: PostPlace, salt: Uint8Array) => ({
  secret: place.groupKey,
  label: 'post key',
  salt,
  context: binding(place),
});

const signedValue = (place: PostPlace, seatId: string | undefined, content: Uint8Array) => [
  ...binding(place),
  seatId ?? null,
  content,
];

export async function sealPost(
  primitives: Primitives,
  place: PostPlace,
  { seatId, keys }: Voice,
  content: Uint8Array,
): Promise<SealedPost> {
  const signature = await sign(primitives, keys, 'post', signedValue(place, seatId, content));
  const oneUseKey = seatId ? undefined : keys.publicKey;
  const plaintext = pad(encode({ content, signature, oneUseKey }));
  const salt = primitives.randomBytes(SALT_BYTES);
  const sealed = await encrypt(primitives, postKey(place, salt), plaintext);
  return { ciphertext: toBase64(withVersion(sealed)), nonce: toBase64(salt) };
}

/** `author` is the seat that the server names, and absent when it shows an alias in its place. */
export async function openPost(
  primitives: Primitives,
  place: PostPlace,
  author: Pick<Seat, 'id' | 'signingKey'> | undefined,
  { ciphertext, nonce }: SealedPost,
): Promise<OpenedPost> {
  const sealed = withoutVersion(readBase64(ciphertext));
  const padded = await decrypt(primitives, postKey(place, readBase64(nonce)), sealed);
  const { content, signature, oneUseKey } = decode(signedPost, unpad(padded));
  const signingKey = author ? readBase64(author.signingKey) : oneUseKey;
  if (!signingKey || (author && oneUseKey)) throw new CryptoError('bad-signature');
  const value = signedValue(place, author?.id, content);
  if (!(await verify(primitives, signingKey, 'post', value, signature))) {
    throw new CryptoError('bad-signature');
  }
  return { content, oneUseKey: oneUseKey && toBase64(oneUseKey) };
}
