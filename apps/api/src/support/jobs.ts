import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { operatorSessions } from '../db/schema/support';
import type { Job } from '../jobs';
import { disconnectNewlySuspended } from './suspension';
import { deleteLongHandled } from './tickets';

const deleteExpiredSessions = ({ db, clock }: Context) =>
  db.delete(operatorSessions).where(lte(operatorSessions.expiresAt, clock()));

export const supportJobs = (context: Context): Job[] => [
  { name: 'delete handled tickets', everyMs: HOUR_MS, run: () => deleteLongHandled(context) },
  { name: 'end operator sessions', everyMs: HOUR_MS, run: () => deleteExpiredSessions(context) },
  { name: 'enforce suspensions', everyMs: MINUTE_MS, run: () => disconnectNewlySuspended(context) },
];
