import type { Address } from '@waxwing/shared/accounts/address';
import { CODE_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import type { CodePurpose } from './codes';
import type { Mail } from './mail';
import type { Sms } from './sms';

export interface Couriers {
  mail: Mail;
  sms?: Sms;
}

const CODE_NAMES: Record<CodePurpose, string> = {
  'sign-in': 'Waxwing code',
  'back office': 'code for the Waxwing back office',
  deletion: 'code to delete your Waxwing account',
};

const wordCode = (name: string, code: string) =>
  `${code} is your ${name}. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. ` +
  'Never share it. If you did not ask for it, ignore this message.';

/** The way to get a code to this address. */
export function courierFor(
  { mail, sms }: Couriers,
  purpose: CodePurpose,
  { kind, value: to }: Address,
) {
  const name = CODE_NAMES[purpose];
  if (kind === 'email') {
    return (code: string) => mail.send({ to, subject: `Your ${name}`, text: wordCode(name, code) });
  }
  if (!sms) throw new Refusal('SMS_UNAVAILABLE');
  return (code: string) => sms.send({ to, text: wordCode(name, code) });
}
