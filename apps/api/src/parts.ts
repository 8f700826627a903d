import type { Clock } from '@waxwing/shared/time';
import type { Logger } from 'pino';
import type { Couriers } from './auth/delivery';
import type { Stores } from './billing/stores';
import type { PushGateways } from './push/gateway';

/** What reaches outside the server. An entry point hands these in. */
export interface ServerParts extends Couriers, Stores {
  clock: Clock;
  log: Logger;
  pushGateways?: PushGateways;
  /** A build of apps/backoffice. Without one, the server has no web pages. */
  pagesDirectory?: string;
}
