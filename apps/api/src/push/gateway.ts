import type { PushMessage } from '@waxwing/shared/push/message';
import type { ApnsToken, WebPushToken } from '@waxwing/shared/push/token';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';

export type Outcome =
  | { status: 'sent' }
  /** The app was uninstalled, or gave the token up. */
  | { status: 'gone' }
  | { status: 'refused'; reason: string }
  | { status: 'postponed'; reason: string; waitMs: number };

export interface Gateway<Token> {
  /** Rejects if the service cannot be reached. */
  send: (token: Token, message: PushMessage) => Promise<Outcome>;
}

/** A device whose channel is left out is told that it cannot be woken. */
export interface PushGateways {
  apns?: Gateway<ApnsToken>;
  webPush?: Gateway<WebPushToken>;
}

export const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;

/** For a service that is busy or away, and does not say for how long. */
export const BACKOFF_MS = MINUTE_MS;

/** What Apple asks for after a fault of its own. No service is given longer. */
export const LONGEST_BACKOFF_MS = 15 * MINUTE_MS;

/** A phone that is reached later than this could hardly answer before the caller gives up. */
const CALL_LIFETIME_MS = 30 * SECOND_MS;

/** How long a service should keep the push for a phone that is out of reach. */
export const lifetimeOf = ({ type }: PushMessage) =>
  type === 'call' ? CALL_LIFETIME_MS : ENVELOPE_LIFETIME_MS;

export const inSeconds = (ms: number) => Math.floor(ms / SECOND_MS);
