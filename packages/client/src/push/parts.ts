import type { PushMessage } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';

/** The phone's own channel for waking an app. Each `on…` returns the way to stop. */
export interface Push {
  /** Answers with nothing on a phone that has no channel, and rejects if it may have one later. */
  register: (serverKey: string) => Promise<PushToken | undefined>;
  /** Also hears the push that started the app. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  onTokenChange: (listener: () => void) => () => void;
}

/** An `inactive` app is on the screen, but under something else. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Calls back with the present state and then with each change. Returns the way to stop. */
  watch: (listener: (presence: Presence) => void) => () => void;
  /** Asks the system to run the app and its timers although it is in the background. */
  keepRunning: (on: boolean) => void;
  /** How long the system grants that once the app has left the screen. */
  graceMs: number;
}
