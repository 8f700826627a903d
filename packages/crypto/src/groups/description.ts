import { toBase64 } from '@waxwing/shared/bytes';
import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { z } from 'zod';
import { decode, encode, KEY_BYTES } from '../encoding';
import { decrypt, encrypt } from '../labelled';
import { pad, unpad } from '../padding';
import type { Primitives } from '../primitives';
import { withoutVersion, withVersion } from '../version';
import { readBase64 } from './base64';
import { unlessForged } from './unless-forged';

// Each description has a key of its own. Wrapping that key under every new group key lets
// newcomers read the text, at a cost that does not depend on its length.

const SALT_BYTES = 16;

interface Wrapper {
  groupId: string;
  groupKey: Uint8Array;
}

const wrapping = ({ groupId, groupKey }: Wrapper, salt: Uint8Array) => ({
  secret: groupKey,
  label: 'description key',
  salt,
  context: groupId,
});

const sealing = (groupId: string, secret: Uint8Array) => ({
  secret,
  label: 'description',
  context: groupId,
});

export async function wrapDescriptionKey(
  primitives: Primitives,
  wrapper: Wrapper,
  descriptionKey: Uint8Array,
): Promise<string> {
  const salt = primitives.randomBytes(SALT_BYTES);
  const wrapped = await encrypt(primitives, wrapping(wrapper, salt), descriptionKey);
  return toBase64(withVersion(salt, wrapped));
}

export const unwrapDescriptionKey = (primitives: Primitives, wrapper: Wrapper, wrapped: string) =>
  unlessForged(() => {
    const body = withoutVersion(readBase64(wrapped));
    const salt = body.subarray(0, SALT_BYTES);
    return decrypt(primitives, wrapping(wrapper, salt), body.subarray(SALT_BYTES));
  });

export async function sealDescription(
  primitives: Primitives,
  wrapper: Wrapper,
  text: string,
): Promise<ChangeOf<'describe'>> {
  const key = primitives.randomBytes(KEY_BYTES);
  const sealed = await encrypt(primitives, sealing(wrapper.groupId, key), pad(encode(text)));
  return {
    type: 'describe',
    text: toBase64(withVersion(sealed)),
    key: await wrapDescriptionKey(primitives, wrapper, key),
  };
}

export const openDescription = (
  primitives: Primitives,
  groupId: string,
  descriptionKey: Uint8Array,
  sealed: string,
) =>
  unlessForged(async () => {
    const ciphertext = withoutVersion(readBase64(sealed));
    const padded = await decrypt(primitives, sealing(groupId, descriptionKey), ciphertext);
    return decode(z.string(), unpad(padded));
  });
