import type { Client } from '@waxwing/client/client';
import type { Platform } from '@waxwing/mobile/platform';
import type { Login, SignedIn } from '../../accounts/sign-up';
import type { LocalPush } from '../../push/local-push';
import type { LocalSystem } from '../../push/local-system';
import type { filesIn } from '../../stand-ins/memory-files';
import type { SwitchableNetwork } from '../../stand-ins/switchable-network';
import type { LocalBilling } from '../../stores/local-billing';
import type { BrowserCallMedia } from '../parts/call-media';
import type { SwitchablePermissions } from '../parts/permissions';

export interface BrowserPlatform extends Platform {
  network: SwitchableNetwork;
  files: ReturnType<typeof filesIn>;
  permissions: SwitchablePermissions;
  billing: LocalBilling;
  push: LocalPush;
  system: LocalSystem;
  callMedia: BrowserCallMedia;
  /** Everything that this device has stored, as one text. */
  dumpStorage: () => Promise<string>;
}

/** By the names of their routes. */
export interface Screens {
  all: string[];
  current: () => string | undefined;
  returnToChats: () => void;
}

/** What the dev page, tests and benchmarks reach a browser phone by. */
export interface PhoneHandle {
  client: Client;
  platform: BrowserPlatform;
  screens: Screens;
  signUp: (login: Omit<Login, 'readCode'>) => Promise<SignedIn>;
  signedIn: () => SignedIn;
  befriend: (publicId: string) => Promise<void>;
}

/** Fired on the phone's window once `window.phone` is there. */
export const PHONE_STARTED = 'phone-started';

declare global {
  interface Window {
    phone?: PhoneHandle;
  }
}
