import { z } from 'zod';
import { Refusal } from '../errors';
import { cleanName, fitsGraphemes, foldTyped } from '../text';
import { idInLink } from './id-link';
import {
  CODE_DIGITS,
  MAX_NICKNAME_GRAPHEMES,
  MAX_PUBLIC_ID_LENGTH,
  MIN_PUBLIC_ID_LENGTH,
} from './limits';

/** A field as it was typed. Form and server read it with the same parser, which names the fault. */
export const typedText = z.string().max(1000);

const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);
const PUBLIC_ID = new RegExp(`^[a-z0-9_]{${MIN_PUBLIC_ID_LENGTH},${MAX_PUBLIC_ID_LENGTH}}$`);

export function parseCode(typed: string): string {
  const code = foldTyped(typed).replace(/[\s\p{Pd}.]/gu, '');
  if (!CODE.test(code)) throw new Refusal('BAD_CODE');
  return code;
}

export function parsePublicId(typed: string): string {
  const publicId = foldTyped(idInLink(typed) ?? typed).replace(/^@\s*/, '');
  if (!PUBLIC_ID.test(publicId)) throw new Refusal('BAD_ID');
  return publicId;
}

export function parseNickname(typed: string): string {
  const nickname = cleanName(typed);
  if (!nickname || !fitsGraphemes(nickname, MAX_NICKNAME_GRAPHEMES)) {
    throw new Refusal('BAD_NICKNAME');
  }
  return nickname;
}
