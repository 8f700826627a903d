import { Refusal } from '@waxwing/shared/errors';
import { QUEUE_ROOM } from '@waxwing/shared/relay/limits';
import { and, eq, sql } from 'drizzle-orm';
import { given, isAnyOf } from '../db/many';
import { cursors, streams } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import { oneFor } from '../one-for';
import type { Delivery } from './stream-writer';

/** So few rows cannot fill a queue, however large each is, and need no measuring. */
export const ALWAYS_FITTING_ROWS = 100;

/** A device whose tally has made room for another's is counted from its first row again. */
const MAX_TALLIES = 10_000;

/** What one device's stream holds up to `head`, for as long as no row is acked, expired or wiped. */
interface Tally {
  stream: string;
  acked: number;
  floor: number;
  head: number;
  queues: Map<string, { rows: number; bytes: number }>;
}

interface Counted extends Record<string, unknown> {
  stream: string;
  rows: number;
  bytes: number;
  head: number;
  wiped: boolean;
}

/** Without these, each envelope to an absent device would read all that waits for it. */
const tallies = new Map<string, Tally>();

/** Lasting rows have room of their own, so that a wipe still passes a queue full of messages. */
const queueOf = (row: Partial<Record<keyof Delivery, unknown>>) =>
  [row.senderId, row.recipientId, row.lasting].join();

function tallyFor({ stream, acked, floor }: Pick<Tally, 'stream' | 'acked' | 'floor'>): Tally {
  const kept = tallies.get(stream);
  const holds = kept?.acked === acked && kept.floor === floor;
  const tally = holds ? kept : { stream, acked, floor, head: 0, queues: new Map() };
  tallies.delete(stream);
  const [stalest] = tallies.keys();
  if (stalest && tallies.size >= MAX_TALLIES) tallies.delete(stalest);
  tallies.set(stream, tally);
  return tally;
}

/** Adds the rows that any process has committed since each tally was last brought up to date. */
async function countOn(tx: Transaction, behind: Tally[]) {
  const asked = behind.map(({ stream, head }) => ({ stream, head }));
  const { rows: counts } = await tx.execute<Counted>(sql`
    SELECT stream, counted.* FROM ${given(asked, { stream: 'uuid', head: 'bigint' })}, LATERAL (
      SELECT sender_id AS "senderId", recipient_id AS "recipientId", lasting,
        count(*)::float8 AS rows, sum(octet_length(frame))::float8 AS bytes,
        max(seq)::float8 AS head, given.head > 0 AND bool_or(kind = 'wipe') AS wiped
      FROM envelopes WHERE stream_id = stream AND seq > given.head GROUP BY 1, 2, 3
    ) counted`);
  const outdated: Tally[] = [];
  for (const tally of behind) {
    const added = counts.filter(({ stream }) => stream === tally.stream);
    if (added.some(({ wiped }) => wiped)) {
      outdated.push(Object.assign(tally, { head: 0, queues: new Map() }));
      continue;
    }
    for (const count of added) {
      const { rows = 0, bytes = 0 } = tally.queues.get(queueOf(count)) ?? {};
      tally.queues.set(queueOf(count), { rows: rows + count.rows, bytes: bytes + count.bytes });
      tally.head = Math.max(tally.head, count.head);
    }
  }
  if (outdated.length > 0) await countOn(tx, outdated);
}

/** Answers with the way to claim room for an envelope in what each chat has queued for a device. */
export async function measureQueues(tx: Transaction, deviceIds: readonly string[]) {
  const positions = await tx
    .select({ stream: streams.id, acked: cursors.seq, floor: streams.floor })
    .from(streams)
    .innerJoin(cursors, and(eq(cursors.deviceId, streams.id), eq(cursors.streamId, streams.id)))
    .where(isAnyOf(streams.id, deviceIds));
  const measured = new Map(positions.map((position) => [position.stream, tallyFor(position)]));
  await countOn(tx, [...measured.values()]);
  // Claims go to copies, since their transaction may yet fail.
  const copyOf = oneFor((queue: { rows: number; bytes: number }) => ({ ...queue }));

  return (deliveries: readonly Delivery[], bytesEach: number) => {
    const joined = deliveries
      .flatMap((delivery) => measured.get(delivery.stream)?.queues.get(queueOf(delivery)) ?? [])
      .map(copyOf);
    if (joined.some(({ rows, bytes }) => rows >= QUEUE_ROOM.rows || bytes >= QUEUE_ROOM.bytes)) {
      throw new Refusal('QUEUE_FULL');
    }
    for (const queue of joined) {
      queue.rows += 1;
      queue.bytes += bytesEach;
    }
  };
}
