import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';
import { Refusal } from '../errors';
import { foldTyped } from '../text';
import { LINK_CODE_BYTES } from './limits';

/** Crockford's base 32 has no U, and reads O as 0, and I and L as 1. */
const LINK_CODE = new RegExp(`^[0-9a-tv-z]{${(LINK_CODE_BYTES * 8) / 5}}$`);

export const formatLinkCode = (code: Uint8Array): string =>
  toBase32crockford(code).replace(/.{4}(?=.)/g, '$& ');

export function parseLinkCode(typed: string): Uint8Array {
  const characters = foldTyped(typed).replace(/[\s\p{Pd}.]/gu, '');
  if (!LINK_CODE.test(characters)) throw new Refusal('BAD_LINK_CODE');
  return fromBase32crockford(characters);
}
