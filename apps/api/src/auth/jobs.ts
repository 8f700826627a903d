import { HOUR_MS } from '@waxwing/shared/time';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions, signInCodes } from '../db/schema/accounts';
import type { Job } from '../jobs';

async function deleteExpired({ db, clock }: Context) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock()));
  await db.delete(sessions).where(lte(sessions.expiresAt, clock()));
}

export const authJobs = (context: Context): Job[] => [
  {
    name: 'delete expired codes and sessions',
    everyMs: HOUR_MS,
    run: () => deleteExpired(context),
  },
];
