import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { settleExpiredTiers } from './membership';
import type { PlayApi } from './play/api';
import { runDueChecks } from './play/checks';
import { takeBackVoided } from './play/voided';
import type { Stores } from './stores';

const playJobs = (context: Context, play: PlayApi): Job[] => [
  { name: 'check Play purchases', everyMs: MINUTE_MS, run: () => runDueChecks(context, play) },
  {
    name: 'take back voided purchases',
    everyMs: HOUR_MS,
    run: () => takeBackVoided(context, play),
  },
];

export const billingJobs = (context: Context, { play }: Stores): Job[] => [
  ...(play ? playJobs(context, play) : []),
  { name: 'settle expired tiers', everyMs: MINUTE_MS, run: () => settleExpiredTiers(context) },
];
