import { setImmediate } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { eq, notExists, sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import type { Context } from '../context';
import { batched } from '../db/batcher';
import { given } from '../db/many';
import { pushes } from '../db/schema/push';
import { streams } from '../db/schema/relay';
import type { Job } from '../jobs';
import { claimDue, MAX_CLAIMS, type DuePush } from './due';
import { LONGEST_BACKOFF_MS } from './gateway';
import { sendPush } from './send';

/** A family's group wakes a phone for every post, and one of 10,000 every ten minutes at most. */
const REST_PER_MEMBER_MS = 60;
const SHORTEST_REST_MS = SECOND_MS;

/** Slower answers are awaited in the background, so that one bad endpoint delays nobody else. */
const ROUND_PATIENCE_MS = SECOND_MS;

/** Covers a few turns of the prompt job, so that a late one skips nothing. */
const PROMPT_LOOK_BACK_MS = 10 * SECOND_MS;

/** Outlasts every rest and back-off. */
const THOROUGH_LOOK_BACK_MS = 2 * LONGEST_BACKOFF_MS + 5 * MINUTE_MS;

type Report = Pick<DuePush, 'deviceId' | 'streamId' | 'urgency'> & {
  seq?: string;
  restsUntil: number;
};

const REPORT_TYPES = {
  deviceId: 'uuid',
  streamId: 'uuid',
  urgency: 'text',
  seq: 'bigint',
  restsUntil: 'bigint',
};

function createWaker(context: Context) {
  const { db, clock, log } = context;

  const record = batched(MAX_CLAIMS, async (reports: Report[]) => {
    await db.execute(sql`
      UPDATE pushes SET seq = coalesce(given.seq, pushes.seq), rests_until = "restsUntil"
      FROM ${given(reports, REPORT_TYPES)}
      WHERE (device_id, stream_id, pushes.urgency) = ("deviceId", "streamId", given.urgency)`);
    return reports;
  });

  async function wake({ deviceId, streamId, urgency, seq, groupSize, token }: DuePush) {
    const outcome = await sendPush(context, token, { type: urgency });
    const result =
      outcome.status === 'postponed'
        ? { restsUntil: clock() + outcome.waitMs }
        : { restsUntil: clock() + Math.max(groupSize * REST_PER_MEMBER_MS, SHORTEST_REST_MS), seq };
    await record({ deviceId, streamId, urgency, ...result });
  }

  return async function wakeAbsent(lookBackMs: number): Promise<void> {
    const round = await claimDue(context, lookBackMs);
    const underWay = [];
    for (const due of round) {
      underWay.push(wake(due).catch((err: unknown) => log.warn({ err }, 'could not push')));
      // Sealing a push takes the processor, so sockets get a turn after each.
      await setImmediate();
    }
    await Promise.race([Promise.all(underWay), delay(ROUND_PATIENCE_MS)]);
    if (round.length === MAX_CLAIMS) await wakeAbsent(THOROUGH_LOOK_BACK_MS);
  };
}

const forgetClosedStreams = ({ db }: Context) =>
  db
    .delete(pushes)
    .where(notExists(db.select().from(streams).where(eq(streams.id, pushes.streamId))));

export function pushJobs(context: Context): Job[] {
  const wakeAbsent = createWaker(context);
  return [
    { name: 'push news', everyMs: SECOND_MS, run: () => wakeAbsent(PROMPT_LOOK_BACK_MS) },
    {
      name: 'push what had to wait',
      everyMs: 30 * SECOND_MS,
      run: () => wakeAbsent(THOROUGH_LOOK_BACK_MS),
    },
    { name: 'forget old pushes', everyMs: DAY_MS, run: () => forgetClosedStreams(context) },
  ];
}
