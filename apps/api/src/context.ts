import type { Clock } from '@waxwing/shared/time';
import type { Logger } from 'pino';
import type { Database } from './db/connection';
import type { Transaction } from './db/transaction';
import type { PushGateways } from './push/gateway';
import type { RateLimiter } from './rate-limiter';
import type { Relay } from './relay/relay';
import type { Settings } from './settings';

/** What every subject's rules work with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Database;
  transact: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
  relay: Relay;
  limiter: RateLimiter;
  pushGateways: PushGateways;
}

export interface Caller {
  userId: string;
  deviceId: string;
}
