import type { Address } from '@waxwing/shared/accounts/address';
import { Refusal } from '@waxwing/shared/errors';
import type { CodeWording } from './code-wording';
import type { Mail } from './mail';
import type { Sms } from './sms';

export interface Couriers {
  mail: Mail;
  sms?: Sms;
}

/** The way to get a code to this address. */
export function courierFor(
  { mail, sms }: Couriers,
  { subject, message, unasked }: CodeWording,
  { kind, value: to }: Address,
) {
  if (kind === 'email') {
    return (code: string) => mail.send({ to, subject, text: `${message(code)}\n\n${unasked}` });
  }
  if (!sms) throw new Refusal('SMS_UNAVAILABLE');
  return (code: string) => sms.send({ to, text: message(code) });
}
