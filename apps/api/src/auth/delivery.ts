import type { Address } from '@waxwing/shared/accounts/address';
import { CODE_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import type { Mail } from './mail';
import type { Sms } from './sms';

export interface Couriers {
  mail: Mail;
  sms?: Sms;
}

const wordCode = (code: string) =>
  `${code} is your Waxwing code. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. ` +
  'Never share it. If you did not ask for it, ignore this message.';

/** The way to get a code to this address. */
export function courierFor({ mail, sms }: Couriers, { kind, value: to }: Address) {
  if (kind === 'email') {
    return (code: string) => mail.send({ to, subject: 'Your Waxwing code', text: wordCode(code) });
  }
  if (!sms) throw new Refusal('SMS_UNAVAILABLE');
  return (code: string) => sms.send({ to, text: wordCode(code) });
}
