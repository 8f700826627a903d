import type { Clock } from '@waxwing/shared/time';
import type { Logger } from 'pino';

/** What reaches outside the server. An entry point hands these in. */
export interface ServerParts {
  clock: Clock;
  log: Logger;
}
