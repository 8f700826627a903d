import { Refusal } from '@waxwing/shared/errors';
import { QUEUE_ROOM } from '@waxwing/shared/relay/limits';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../db/many';
import { envelopes } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import type { Delivery } from './stream-writer';

/** So few rows cannot fill a queue, however large each is, and need no measuring. */
export const ALWAYS_FITTING_ROWS = 100;

/** Lasting rows have room of their own, so that a wipe still passes a queue full of messages. */
const queueOf = (row: Partial<Record<keyof Delivery, unknown>>) =>
  [row.stream, row.senderId, row.recipientId, row.lasting].join();

/** Answers with the way to claim room for an envelope in what each chat has queued for a device. */
export async function measureQueues(tx: Transaction, deviceIds: readonly string[]) {
  const { streamId: stream, senderId, recipientId, lasting, frame } = envelopes;
  const rows = sql`count(*)`.mapWith(Number);
  const bytes = sql`sum(octet_length(${frame}))`.mapWith(Number);
  const measured = await tx
    .select({ stream, senderId, recipientId, lasting, rows, bytes })
    .from(envelopes)
    .where(isAnyOf(stream, deviceIds))
    .groupBy(stream, senderId, recipientId, lasting);
  const queues = new Map(measured.map((queue) => [queueOf(queue), queue]));

  return (deliveries: readonly Delivery[], bytesEach: number) => {
    const joined = deliveries.flatMap((delivery) => queues.get(queueOf(delivery)) ?? []);
    if (joined.some(({ rows, bytes }) => rows >= QUEUE_ROOM.rows || bytes >= QUEUE_ROOM.bytes)) {
      throw new Refusal('QUEUE_FULL');
    }
    for (const queue of joined) {
      queue.rows += 1;
      queue.bytes += bytesEach;
    }
  };
}
