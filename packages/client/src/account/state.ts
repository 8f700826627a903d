import type { Verified } from '@waxwing/shared/accounts/endpoints';
import type { Account } from '@waxwing/shared/accounts/profile';
import type { Api } from '../api/api';
import type { Messenger } from '../messenger';
import type { Store } from '../store/store';
import type { Installation } from './installation';
import type { Application, Inheritance } from './link-records';
import type { AccountSession } from './session';

/** A sign-in whose code was right, and the keys that it will register. */
export interface Attempt {
  verified: Verified;
  installation: Installation;
  /** The keys were made for this attempt, so no chain has had them before. */
  hasNewKeys: boolean;
}

/** `expired`: the server ended the session. Signing in again brings the same chats back. */
export type SignOutCause = 'expired' | 'revoked' | 'deleted' | 'linkExpired' | 'linkFailed';

export type ClientState =
  /** With a `fault`, storage could not be read, and the client keeps trying. */
  | { status: 'starting'; fault?: unknown }
  | { status: 'signedOut'; cause?: SignOutCause }
  /** This device holds another account's history, which going on would erase. */
  | { status: 'otherAccount'; verified: Verified }
  | { status: 'otherDevice'; attempt: Attempt }
  /** It shows a code, and waits for another of my devices to link it. */
  | {
      status: 'applying';
      installation: Installation;
      store: Store;
      api: Api;
      application: Application;
    }
  /** It is linked, and takes in what that device hands over. `brokenOff`: no more will come. */
  | {
      status: 'inheriting';
      session: AccountSession;
      store: Store;
      inheritance: Inheritance;
      brokenOff: boolean;
    }
  | { status: 'settingUp'; session: AccountSession; account: Account }
  | { status: 'signedIn'; session: AccountSession; account: Account; messenger: Messenger };

export type Status = ClientState['status'];
export type StateOf<Some extends Status> = Extract<ClientState, { status: Some }>;

export const SIGNED_OUT: ClientState = { status: 'signedOut' };
export const WITH_SESSION = ['settingUp', 'signedIn'] as const;
