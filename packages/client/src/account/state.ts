import type { Verified } from '@waxwing/shared/accounts/endpoints';
import type { Account } from '@waxwing/shared/accounts/profile';
import type { Messenger } from '../messenger';
import type { Installation } from './installation';
import type { AccountSession } from './session';

/** A sign-in whose code was right, and the keys that it will register. */
export interface Attempt {
  verified: Verified;
  installation: Installation;
  /** The keys were made for this attempt, so no chain has had them before. */
  hasNewKeys: boolean;
}

export type ClientState =
  /** With a `fault`, storage could not be read, and the client keeps trying. */
  | { status: 'starting'; fault?: unknown }
  /** `expired`: the server ended the session. Signing in again brings the same chats back. */
  | { status: 'signedOut'; expired: boolean }
  /** This device holds another account's history, which going on would erase. */
  | { status: 'otherAccount'; verified: Verified }
  | { status: 'otherDevice'; attempt: Attempt }
  | { status: 'settingUp'; session: AccountSession; account: Account }
  | { status: 'signedIn'; session: AccountSession; account: Account; messenger: Messenger };

export type Status = ClientState['status'];
export type StateOf<Some extends Status> = Extract<ClientState, { status: Some }>;

export const SIGNED_OUT: ClientState = { status: 'signedOut', expired: false };
export const WITH_SESSION = ['settingUp', 'signedIn'] as const;
