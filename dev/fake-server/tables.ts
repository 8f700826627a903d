import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import type { Account } from '@waxwing/shared/accounts/profile';
import type { PrekeyUpload } from '@waxwing/shared/direct/endpoints';
import { Refusal } from '@waxwing/shared/errors';

export interface User {
  account: Account;
  device?: { id: string; list: SignedDeviceList };
  prekeys?: PrekeyUpload;
}

export class Tables {
  readonly usersByAddress = new Map<string, User>();
  readonly accessTokens = new Map<string, User>();
  readonly refreshTokens = new Map<string, User>();

  get users() {
    return [...this.usersByAddress.values()];
  }
}

export function holderOf(tokens: Map<string, User>, token: string): User {
  const user = tokens.get(token);
  if (!user) throw new Refusal('UNAUTHORIZED');
  return user;
}
