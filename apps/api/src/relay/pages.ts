import type { GapFrame } from '@waxwing/shared/relay/frames';
import { ENVELOPE_LIFETIME_MS, MAX_FRAMES_PER_MESSAGE } from '@waxwing/shared/relay/limits';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Row } from './bus';

/** A reader that has stopped reading holds one page of our memory. */
const PAGE_BYTES = 256 * 1024;

interface Found extends Record<string, unknown> {
  head: string;
  floor: string;
  messageFloor: string;
  seq: string | null;
  frame: string | null;
  lastFor: string[] | null;
}

async function readPage({ db, clock }: Context, stream: string, after: number) {
  const { rows: found } = await db.execute<Found>(sql`
    SELECT head, floor, message_floor AS "messageFloor", seq, frame, last_for AS "lastFor"
    FROM streams LEFT JOIN LATERAL (
      SELECT seq, frame, last_for,
        sum(octet_length(frame)) OVER (ORDER BY seq) - octet_length(frame) AS bytes_before
      FROM envelopes WHERE stream_id = streams.id AND seq > ${after}
      ORDER BY seq LIMIT ${MAX_FRAMES_PER_MESSAGE}
    ) page ON bytes_before < ${PAGE_BYTES}
    WHERE streams.id = ${stream} ORDER BY seq`);

  const page: Row[] = [];
  for (const { head, floor, messageFloor, seq, frame, lastFor } of found) {
    const reached = page.at(-1)?.seq ?? after;
    const goneUpTo = frame === null ? Number(head) : Number(seq) - 1;
    if (goneUpTo > reached) {
      const expired = Number(floor) > reached;
      const lostMessages = Number(messageFloor) > reached;
      const sentAt = clock() - ENVELOPE_LIFETIME_MS;
      const gap: GapFrame = { type: 'gap', stream, seq: goneUpTo, expired, lostMessages, sentAt };
      page.push({ seq: goneUpTo, frame: JSON.stringify(gap) });
    }
    if (frame !== null) page.push({ seq: Number(seq), frame, lastFor });
  }
  return page;
}

export type ReadPage = (stream: { id: string; head: number }, after: number) => Promise<Row[]>;

/** Reads the rows that follow a position, with a gap frame for each hole. Readers share a query. */
export function createPageReader(context: Context): ReadPage {
  const underWay = new Map<string, Promise<Row[]>>();
  return ({ id, head }, after) => {
    // With the head, so that nobody shares a query that began before the rows that they heard of.
    const key = `${id}:${after}:${head}`;
    const page =
      underWay.get(key) ?? readPage(context, id, after).finally(() => underWay.delete(key));
    underWay.set(key, page);
    return page;
  };
}
