import type { Urgency } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { isUnmuted, mayConnect } from './tokens';

/** A connected device has acked a row by this age. Shorter is prompter, and wakes slow ones. */
const DIRECT_PATIENCE_MS = 1.5 * SECOND_MS;

/** The same, where devices gather their acks for two seconds. */
const GROUP_PATIENCE_MS = 4 * SECOND_MS;

/** A process that has not reported on a push by then has died, and another sends it. */
const CLAIM_MS = MINUTE_MS;

export const MAX_CLAIMS = 1000;

export interface DuePush extends Record<string, unknown> {
  deviceId: string;
  streamId: string;
  urgency: Urgency;
  /** A bigint, which the driver gives as text. */
  seq: string;
  /** Zero for a device's own stream. */
  groupSize: number;
  token: PushToken;
}

/** Each sender's last row in each stream. Of a group's, two will do: one is not the reader's own. */
const news = (since: number, now: number) => sql`
  SELECT stream_id, urgency, seq, sent_at,
    coalesce((groups.roster -> 'size')::integer, 0) AS group_size,
    coalesce(groups.id, sender_id) AS chat_id,
    coalesce(group_members.user_id, sender_id) AS author_id
  FROM (
    SELECT stream_id, urgency, sender_id, streams.kind, max(seq) AS seq, max(sent_at) AS sent_at,
      rank() OVER (PARTITION BY stream_id, urgency ORDER BY max(seq) DESC) AS recency
    FROM (
      SELECT * FROM envelopes WHERE lasting UNION ALL SELECT * FROM envelopes WHERE NOT lasting
    ) by_either_index
    JOIN streams ON streams.id = stream_id
    WHERE urgency IS NOT NULL AND sent_at > ${since} AND sent_at <= CASE streams.kind
      WHEN 'group' THEN ${now - GROUP_PATIENCE_MS}::bigint ELSE ${now - DIRECT_PATIENCE_MS} END
    GROUP BY 1, 2, 3, 4
  ) latest
  LEFT JOIN groups ON groups.id = stream_id
  LEFT JOIN group_members ON group_id = stream_id AND seat_id = sender_id
  WHERE kind = 'device' OR recency <= 2`;

/** A group pushes again only to a device that came for what the last push announced. */
const unannounced = (now: number) => sql`
  SELECT cursors.device_id, news.stream_id, news.urgency, group_size, max(news.seq) AS seq
  FROM news
  JOIN cursors ON cursors.stream_id = news.stream_id AND cursors.seq < news.seq AND until IS NULL
  JOIN push_tokens ON push_tokens.device_id = cursors.device_id
  JOIN sessions ON sessions.device_id = cursors.device_id AND ${mayConnect(now)}
  WHERE (
      news.urgency = 'silent' AND group_size = 0
      OR user_id IS DISTINCT FROM author_id AND ${isUnmuted(sql`chat_id`, sql`sent_at`)}
    )
    AND NOT EXISTS (
      SELECT FROM pushes
      WHERE (device_id, stream_id, urgency) = (cursors.device_id, news.stream_id, news.urgency)
        AND (seq >= news.seq OR rests_until > ${now} OR group_size > 0 AND seq > cursors.seq)
    )
  GROUP BY 1, 2, 3, 4
  ORDER BY group_size
  LIMIT ${MAX_CLAIMS}`;

/**
 * Finds the devices that have not acked a recent row, and takes on waking them. Acks tell who is
 * away, so this needs no list of sockets, sees through a line that died silently, and locks nothing
 * that the relay uses.
 */
export async function claimDue({ db, clock }: Context, lookBackMs: number) {
  const now = clock();
  const { rows } = await db.execute<DuePush>(sql`
    WITH news AS MATERIALIZED (${news(now - lookBackMs, now)}),
    due AS (${unannounced(now)}),
    claimed AS (
      INSERT INTO pushes (device_id, stream_id, urgency, rests_until)
      SELECT device_id, stream_id, urgency, ${now + CLAIM_MS}::bigint FROM due ORDER BY 1, 2, 3
      ON CONFLICT (device_id, stream_id, urgency) DO UPDATE SET rests_until = excluded.rests_until
      WHERE pushes.rests_until <= ${now}
      RETURNING device_id, stream_id, urgency
    )
    SELECT device_id AS "deviceId", stream_id AS "streamId", urgency, seq, token,
      group_size AS "groupSize"
    FROM claimed JOIN due USING (device_id, stream_id, urgency) JOIN push_tokens USING (device_id)
    ORDER BY group_size`);
  return rows;
}
