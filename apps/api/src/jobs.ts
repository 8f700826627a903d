import { SECOND_MS } from '@waxwing/shared/time';
import { lte } from 'drizzle-orm';
import type { Context } from './context';
import { jobs } from './db/schema/jobs';

/** Timed work. A process can die halfway through, so running it again must be harmless. */
export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
}

const LONGEST_POLL_MS = 30 * SECOND_MS;

/** Of the processes that ask in one period, only the first gets the turn. */
async function takeTurn({ db, clock }: Context, { name, everyMs }: Job) {
  const now = clock();
  const dueAt = now + everyMs;
  const taken = await db
    .insert(jobs)
    .values({ name, dueAt })
    .onConflictDoUpdate({ target: jobs.name, set: { dueAt }, setWhere: lte(jobs.dueAt, now) })
    .returning();
  return taken.length > 0;
}

/** Returns the way to stop, which waits for a run in progress. */
export function schedule(context: Context, job: Job) {
  let running: Promise<void> | undefined;

  async function runIfDue() {
    try {
      if (await takeTurn(context, job)) await job.run();
    } catch (err) {
      context.log.error({ err, job: job.name }, 'a timed job failed');
    }
    running = undefined;
  }

  const pollMs = Math.min(job.everyMs / 2, LONGEST_POLL_MS);
  const timer = setInterval(() => void (running ??= runIfDue()), pollMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
