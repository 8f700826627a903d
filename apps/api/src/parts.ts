import type { Clock } from '@waxwing/shared/time';
import type { Logger } from 'pino';
import type { Couriers } from './auth/delivery';

/** What reaches outside the server. An entry point hands these in. */
export interface ServerParts extends Couriers {
  clock: Clock;
  log: Logger;
}
