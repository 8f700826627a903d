import { accountErrors } from './accounts/errors';
import { billingErrors } from './billing/errors';
import { callErrors } from './calls/errors';
import { deviceErrors } from './devices/errors';
import { groupErrors } from './groups/errors';
import { mediaErrors } from './media/errors';
import { messageErrors } from './messages/errors';
import { relayErrors } from './relay/errors';
import { supportErrors } from './support/errors';
import { walletErrors } from './wallet/errors';

/** Each code with its HTTP status and a line for developers. The app words its own, by code. */
const ERRORS = {
  BAD_REQUEST: [400, 'The request is malformed.'],
  UNAUTHORIZED: [401, 'Sign in again.'],
  FORBIDDEN: [403, 'You may not do this.'],
  NOT_FOUND: [404, 'There is no such thing.'],
  TOO_LARGE: [413, 'The request is too large.'],
  RATE_LIMITED: [429, 'Too many requests.'],
  INTERNAL: [500, 'The server failed.'],
  UNREACHABLE: [503, 'The server cannot be reached.'],
  ...accountErrors,
  ...deviceErrors,
  ...relayErrors,
  ...messageErrors,
  ...groupErrors,
  ...mediaErrors,
  ...callErrors,
  ...walletErrors,
  ...billingErrors,
  ...supportErrors,
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface RefusalDetails {
  message?: string;
  /** When the cause ends, by the server's clock. */
  until?: number;
  retryAfterMs?: number;
}

/** A refusal as it travels: an HTTP error's body, or the rest of an `error` frame. */
export interface RefusalBody extends RefusalDetails {
  code: string;
}

const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(ERRORS, code);

/** An expected "no" with one cause, thrown alike by the server's rules and the client's. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(details.message ?? ERRORS[code][1]);
  }

  /** A code that only a newer server knows is still a final no. */
  static from({ code, message, until, retryAfterMs }: RefusalBody): Refusal {
    return new Refusal(isErrorCode(code) ? code : 'FORBIDDEN', { message, until, retryAfterMs });
  }

  get status(): number {
    return ERRORS[this.code][0];
  }

  get body(): RefusalBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): boolean =>
  error instanceof Refusal && codes.includes(error.code);
