import type { Billing } from '@waxwing/client/billing/billing';
import type { PhoneParts } from '@waxwing/client/push/phone-client';
import type { Locales } from './i18n/locale';
import type { CallParts } from './media/call-parts';
import type { MediaParts } from './media/parts';

export interface Clipboard {
  copy: (text: string) => void;
  read: () => Promise<string>;
}

export interface Links {
  /** Hears the link that started the app, and each one that is opened while it runs. */
  onOpen: (listener: (link: string) => void) => void;
  /** Opens the system's share sheet. */
  share: (message: string) => Promise<void>;
}

export interface Haptics {
  play: (feel: 'tap' | 'success' | 'warning') => void;
}

export interface DeviceInfo {
  appVersion: string;
  /** What the list of my devices calls this one, such as "Pixel 9". */
  model: string;
}

/** Everything that differs between a phone and a browser. An entry point hands it to the app. */
export interface Platform extends Omit<PhoneParts, 'permissions'>, MediaParts {
  billing: Billing;
  callMedia: CallParts;
  clipboard: Clipboard;
  links: Links;
  locales: Locales;
  haptics: Haptics;
  deviceInfo: DeviceInfo;
}
