import { eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../db/connection';
import { given, isAnyOf } from '../db/many';
import { cursors, streams } from '../db/schema/relay';

export type Follow = Awaited<ReturnType<typeof readFollows>>[number][number];

/** For each device, every stream that it reads: where it stands, and where the stream does. */
export async function readFollows(db: Database, deviceIds: readonly string[]) {
  const rows = await db
    .select({
      deviceId: cursors.deviceId,
      streamId: cursors.streamId,
      seq: cursors.seq,
      until: cursors.until,
      absences: cursors.absences,
      head: streams.head,
      revision: streams.revision,
    })
    .from(cursors)
    .innerJoin(streams, eq(streams.id, cursors.streamId))
    .where(isAnyOf(cursors.deviceId, deviceIds))
    // A device's own stream comes first, because it brings the keys to its groups.
    .orderBy(streams.kind);
  const byDevice = groupBy(rows, ({ deviceId }) => deviceId);
  return deviceIds.map((deviceId) => byDevice[deviceId] ?? []);
}

export async function readHeads(db: Database, streamIds: readonly string[]) {
  const rows = await db
    .select({ id: streams.id, head: streams.head, revision: streams.revision })
    .from(streams)
    .where(isAnyOf(streams.id, streamIds));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return streamIds.map((id) => byId.get(id));
}

/** The streams that have moved on, been revised or gone. */
export async function findChanged(
  db: Database,
  known: readonly { id: string; head: number; revision: number | undefined }[],
) {
  const { rows } = await db.execute<{ id: string }>(sql`
    SELECT id FROM ${given(known, { id: 'uuid', head: 'bigint', revision: 'integer' })}
    LEFT JOIN streams USING (id)
    WHERE streams.head IS DISTINCT FROM given.head OR streams.revision <> given.revision`);
  return new Set(rows.map(({ id }) => id));
}
