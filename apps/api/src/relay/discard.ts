import { envelopesMissed, envelopesUndelivered } from '@waxwing/shared/relay/events';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { MINUTE_MS } from '@waxwing/shared/time';
import { and, eq, gte, lte, not, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Context } from '../context';
import { given, isAnyOf } from '../db/many';
import { acks, cursors, envelopes, streams } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import type { Job } from '../jobs';

/** More rows a transaction expire faster; fewer keep their streams locked for less time. */
const EXPIRY_BATCH_ROWS = 500;

const LASTING = { lasting: true };

/** The direct messages of one sender that one device never took. */
interface Loss extends Record<string, unknown> {
  deviceId: string;
  senderId: string;
  recipientId: string;
  senderDevices: string[];
  ids: string[];
  sentAt: string;
}

/** Deletes rows that nobody has taken, raises their streams' floors, and tells their senders. */
async function discard({ relay }: Context, tx: Transaction, rows: SQL | undefined) {
  const { rows: losses } = await tx.execute<Loss>(sql`
    WITH gone AS (
      DELETE FROM envelopes WHERE ${rows}
      RETURNING stream_id, seq, kind, id, sender_id, recipient_id, sent_at
    ), raised AS (
      UPDATE streams SET floor = newest.seq, message_floor = greatest(message_floor, newest.message)
      FROM (
        SELECT stream_id, max(seq) AS seq, max(seq) FILTER (WHERE kind = 'msg') AS message
        FROM gone GROUP BY 1
      ) newest
      WHERE streams.id = newest.stream_id
    )
    SELECT stream_id AS "deviceId", sender_id AS "senderId", recipient_id AS "recipientId",
      ARRAY(SELECT devices.id FROM devices WHERE user_id = sender_id) AS "senderDevices",
      array_agg(id) AS ids, max(sent_at) AS "sentAt"
    FROM gone WHERE kind = 'msg' AND sender_id <> recipient_id GROUP BY 1, 2, 3`);

  for (const { senderId, senderDevices, recipientId, ids } of losses) {
    await relay.append(tx, senderDevices, envelopesUndelivered, { to: recipientId, ids }, LASTING);
    // Or a resend would get the first ack again, and go nowhere.
    await tx.delete(acks).where(and(eq(acks.senderId, senderId), isAnyOf(acks.id, ids)));
  }
  return losses;
}

/** Ends the streams of devices that are revoked, replaced or deleted, and closes their sockets. */
export async function closeDevices(
  context: Context,
  tx: Transaction,
  deviceIds: readonly string[],
) {
  await context.relay.lock(tx, deviceIds);
  await tx.delete(streams).where(isAnyOf(streams.id, deviceIds));
  await tx.delete(cursors).where(isAnyOf(cursors.deviceId, deviceIds));
  await discard(context, tx, isAnyOf(envelopes.streamId, deviceIds));
  context.relay.disconnect(tx, deviceIds);
}

async function expireEnvelopes(context: Context) {
  const { db, relay, transact } = context;
  const deadline = context.clock() - ENVELOPE_LIFETIME_MS;
  const isDue = and(not(envelopes.lasting), lte(envelopes.sentAt, deadline));
  for (;;) {
    const due = await db
      .select({ streamId: envelopes.streamId })
      .from(envelopes)
      .where(isDue)
      .limit(EXPIRY_BATCH_ROWS);
    if (due.length === 0) break;
    const streamIds = uniq(due.map(({ streamId }) => streamId));
    await transact(async (tx) => {
      await relay.lock(tx, streamIds);
      const losses = await discard(context, tx, and(isDue, isAnyOf(envelopes.streamId, streamIds)));
      for (const { deviceId, senderId, sentAt } of losses) {
        const missed = { from: senderId, sentAt: Number(sentAt) };
        await relay.append(tx, [deviceId], envelopesMissed, missed, LASTING);
      }
    });
  }
  await db.delete(acks).where(lte(acks.sentAt, deadline));
}

/** A group's row goes once every reader has passed it. */
async function trimGroups({ db }: Context) {
  await db.delete(cursors).where(gte(cursors.seq, cursors.until));
  const { rows: passed } = await db.execute<{ id: string; seq: string }>(sql`
    SELECT id, seq FROM streams,
      LATERAL (SELECT min(seq) AS oldest FROM envelopes WHERE stream_id = streams.id) queued,
      LATERAL (
        SELECT coalesce(min(seq), head) AS seq FROM cursors
        WHERE stream_id = streams.id AND oldest IS NOT NULL
      ) slowest
    WHERE kind = 'group' AND seq >= oldest`);
  // A statement of its own, or the planner would expect every group and scan all envelopes.
  await db.execute(sql`
    DELETE FROM envelopes USING ${given(passed, { id: 'uuid', seq: 'bigint' })}
    WHERE stream_id = given.id AND envelopes.seq <= given.seq`);
}

export const relayJobs = (context: Context): Job[] => [
  { name: 'expire envelopes', everyMs: MINUTE_MS, run: () => expireEnvelopes(context) },
  { name: 'trim groups', everyMs: MINUTE_MS, run: () => trimGroups(context) },
];
