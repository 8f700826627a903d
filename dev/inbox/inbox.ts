import { parseAddress, type Address } from '@waxwing/shared/accounts/address';
import { CODE_DIGITS } from '@waxwing/shared/accounts/limits';

export interface DeliveredCode {
  to: Address;
  code: string;
}

const CODE = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

/** Holds the sign-in codes that would have reached people's mailboxes and phones. */
export class Inbox {
  /** Newest first. */
  readonly codes: DeliveredCode[] = [];

  receive(to: string, text: string) {
    const code = CODE.exec(text)?.[0];
    if (code) this.codes.unshift({ to: parseAddress(to), code });
  }

  /** The newest code for an address, in any of its spellings. */
  codeFor(address: string): string | undefined {
    const { value } = parseAddress(address);
    return this.codes.find(({ to }) => to.value === value)?.code;
  }
}
