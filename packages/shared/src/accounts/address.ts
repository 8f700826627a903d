import { parsePhoneNumberFromString, type PhoneNumberType } from 'libphonenumber-js/max';
import { z } from 'zod';
import { Refusal } from '../errors';
import { foldTyped } from '../text';

export interface Address {
  kind: 'email' | 'phone';
  /** The one spelling that names the account: lower case, or E.164. */
  value: string;
  display: string;
}

const email = z.email().max(254);

/** Texts to other kinds are lost or, at premium rates, earn money for whoever asked for them. */
const TEXTABLE: readonly PhoneNumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE', 'VOIP'];

function parseEmail(text: string): Address {
  if (!email.safeParse(text).success) throw new Refusal('BAD_EMAIL');
  return { kind: 'email', value: text, display: text };
}

function parsePhone(text: string): Address {
  const international = text.replace(/^\(?(00|\+)/, '+');
  if (!international.startsWith('+')) throw new Refusal('COUNTRY_NEEDED');
  const phone = parsePhoneNumberFromString(international, { extract: false });
  const type = phone?.getType();
  if (!phone || !type || phone.ext || !TEXTABLE.includes(type)) throw new Refusal('BAD_PHONE');
  return { kind: 'phone', value: phone.number, display: phone.formatInternational() };
}

export function parseAddress(typed: string): Address {
  const text = foldTyped(typed);
  if (text.includes('@')) return parseEmail(text);
  if (/\d/.test(text) && !/\p{L}/u.test(text)) return parsePhone(text);
  throw new Refusal('BAD_ADDRESS');
}
