import type { Notice, StreamEvent } from '@waxwing/shared/contracts';
import type { Clock } from '@waxwing/shared/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { isAnyOf } from '../db/many';
import { cursors, envelopes, streams } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import type { Bus, WakeUp } from './bus';
import { StreamWriter, type Delivery } from './stream-writer';

interface AppendOptions extends Pick<Delivery, 'senderId' | 'urgency'> {
  /** Waits for its readers however long they take, where other rows expire. */
  lasting?: boolean;
  /** Devices that read up to this row and no further, such as a removed member's. */
  lastFor?: readonly string[];
}

/** How the other subjects speak to devices, inside their own transactions. */
export class Relay {
  constructor(
    private readonly bus: Bus,
    private readonly clock: Clock,
  ) {}

  async openDevice(tx: Transaction, deviceId: string) {
    await tx.insert(streams).values({ id: deviceId, kind: 'device' });
    await tx.insert(cursors).values({ deviceId, streamId: deviceId, seq: 0 });
  }

  async openGroup(tx: Transaction, groupId: string) {
    await tx.insert(streams).values({ id: groupId, kind: 'group' });
  }

  async closeGroup(tx: Transaction, groupId: string) {
    await tx.delete(streams).where(eq(streams.id, groupId));
    await tx.delete(cursors).where(eq(cursors.streamId, groupId));
    await tx.delete(envelopes).where(eq(envelopes.streamId, groupId));
  }

  /** Holds back every writer of these streams, so that a change to who may write holds at once. */
  async lock(tx: Transaction, streamIds: readonly string[]) {
    await StreamWriter.lock(tx, streamIds);
  }

  /** Adds one event to each stream, and answers with its `sentAt`. */
  async append<Data extends z.ZodType>(
    tx: Transaction,
    streamIds: readonly string[],
    { event: name }: StreamEvent<Data>,
    data: z.input<Data>,
    options: AppendOptions = {},
  ) {
    const writer = await StreamWriter.lock(tx, streamIds);
    const sentAt = writer.timeAfter(streamIds, this.clock());
    for (const stream of streamIds) {
      writer.add({ stream, frame: { type: 'event', name, data }, ...options }, sentAt);
    }
    writer.flush(this.bus);
    if (options.lastFor) await endReading(tx, streamIds, options.lastFor);
    return sentAt;
  }

  /**
   * Makes the devices readers of all that the group's stream gets from now on. One that had not
   * reached the end of an earlier reading still gets the rest of that.
   */
  async follow(tx: Transaction, groupId: string, deviceIds: readonly string[]) {
    await this.lock(tx, [groupId, ...deviceIds]);
    await tx.execute(sql`
      WITH revised AS (
        UPDATE streams SET revision = revision + 1
        WHERE ${isAnyOf(streams.id, deviceIds)} RETURNING id
      )
      INSERT INTO cursors (device_id, stream_id, seq)
      SELECT revised.id, streams.id, head FROM revised, streams WHERE streams.id = ${groupId}
      ON CONFLICT (device_id, stream_id) DO UPDATE SET until = NULL,
        absences = cursors.absences || jsonb_build_array(ARRAY[cursors.until, excluded.seq])
      WHERE cursors.until IS NOT NULL`);
    this.wake(tx, deviceIds, { type: 'follows-changed' });
  }

  /** Drops the posts that a group's stream still holds, as a wipe does. */
  async dropPosts(tx: Transaction, groupId: string) {
    await tx
      .delete(envelopes)
      .where(and(eq(envelopes.streamId, groupId), eq(envelopes.kind, 'msg')));
  }

  /** Closes the devices' sockets, so that they must prove themselves again. */
  disconnect(tx: Transaction, deviceIds: readonly string[]) {
    this.wake(tx, deviceIds, { type: 'signed-out' });
  }

  /** Tells whoever is reading these streams now: all, or a random `sample` in each process. */
  notify<Data extends z.ZodType>(
    streamIds: readonly string[],
    { notice: name }: Notice<Data>,
    data: z.input<Data>,
    { sample }: { sample?: number } = {},
  ) {
    const frame = JSON.stringify({ type: 'notice', name, data });
    for (const stream of streamIds) this.bus.publish(stream, { type: 'notice', frame, sample });
  }

  private wake(tx: Transaction, deviceIds: readonly string[], wakeUp: WakeUp) {
    tx.afterCommit(() => deviceIds.forEach((id) => this.bus.publish(id, wakeUp)));
  }
}

const endReading = (tx: Transaction, streamIds: readonly string[], deviceIds: readonly string[]) =>
  tx
    .update(cursors)
    .set({ until: streams.head })
    .from(streams)
    .where(
      and(
        eq(streams.id, cursors.streamId),
        isAnyOf(cursors.streamId, streamIds),
        isAnyOf(cursors.deviceId, deviceIds),
        isNull(cursors.until),
      ),
    );
