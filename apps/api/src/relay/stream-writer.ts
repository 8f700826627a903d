import type { Urgency } from '@waxwing/shared/push/message';
import type { EventFrame, IncomingEnvelope } from '@waxwing/shared/relay/frames';
import { sumBy } from 'es-toolkit';
import { prepared } from '../db/prepared';
import type { envelopes } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import type { Bus, Row } from './bus';

/** More than this is fetched by the page, or it would swell Redis's buffers and slow readers'. */
const MAX_WAKE_UP_BYTES = 1024 * 1024;

type Unplaced<Frame> = Omit<Frame, 'stream' | 'seq' | 'sentAt'>;

/** A row for a stream, before it has a number and a time. */
export interface Delivery {
  stream: string;
  frame: Unplaced<IncomingEnvelope> | Unplaced<EventFrame>;
  lasting?: boolean;
  lastFor?: readonly string[];
  /** An account in a direct chat, and a seat in a group. */
  senderId?: string;
  recipientId?: string;
  /** How a reader who is away is woken for it. Without this, nobody is. */
  urgency?: Urgency;
}

type Columns = Omit<typeof envelopes.$inferInsert, 'frame'>;

interface Head {
  id: string;
  head: number;
  lastSentAt: number;
  added: Row[];
}

/** Everyone locks in one order, groups before devices, so that writers do not deadlock. */
const lockHeads = prepared<Omit<Head, 'added'>>(
  'lock heads',
  `SELECT id, head::float8, last_sent_at::float8 AS "lastSentAt" FROM streams
   WHERE id = ANY(ARRAY(SELECT json_array_elements_text($1)::uuid))
   ORDER BY kind DESC, id FOR NO KEY UPDATE`,
);

/** Frames come one a line, since JSON within JSON would be escaped and parsed twice over. */
const writeRows = prepared(
  'write rows',
  `WITH added AS (
     INSERT INTO envelopes
       (stream_id, seq, kind, sent_at, lasting, id, sender_id, recipient_id, last_for, urgency, frame)
     SELECT * FROM ROWS FROM (
       json_to_recordset($1) AS (
         "streamId" uuid, seq bigint, kind text, "sentAt" bigint, lasting boolean, id uuid,
         "senderId" uuid, "recipientId" uuid, "lastFor" uuid[], urgency text
       ),
       string_to_table($2, chr(10))
     )
     RETURNING stream_id, seq, sent_at
   )
   UPDATE streams SET head = newest.seq, last_sent_at = newest.sent_at
   FROM (SELECT stream_id, max(seq) AS seq, max(sent_at) AS sent_at FROM added GROUP BY 1) newest
   WHERE streams.id = newest.stream_id`,
);

/** Numbers and writes rows for the streams that a transaction has locked. */
export class StreamWriter {
  private readonly columns: Columns[] = [];
  private readonly frames: string[] = [];

  private constructor(
    private readonly tx: Transaction,
    private readonly heads: Map<string, Head>,
  ) {}

  static async lock(tx: Transaction, ids: readonly string[]) {
    const heads = new Map<string, Head>();
    for (const { id, head, lastSentAt } of await lockHeads(tx, ids)) {
      heads.set(id, { id, head, lastSentAt, added: [] });
    }
    return new StreamWriter(tx, heads);
  }

  /** Later than all that these streams hold, so that `sentAt` orders them whatever clocks do. */
  timeAfter(ids: readonly string[], earliest: number) {
    return ids.reduce(
      (at, id) => Math.max(at, (this.heads.get(id)?.lastSentAt ?? 0) + 1),
      earliest,
    );
  }

  /** Does nothing for a stream that is gone, such as a revoked device's. */
  add(delivery: Delivery, sentAt: number) {
    const { stream, frame, lasting = false, lastFor, senderId, recipientId, urgency } = delivery;
    const head = this.heads.get(stream);
    if (!head) return;
    const seq = ++head.head;
    head.lastSentAt = sentAt;
    const text = JSON.stringify({ stream, seq, sentAt, ...frame });
    head.added.push({ seq, frame: text, lastFor });
    this.frames.push(text);
    this.columns.push({
      streamId: stream,
      seq,
      kind: frame.type === 'event' ? 'event' : frame.kind,
      id: frame.type === 'event' ? undefined : frame.id,
      senderId,
      recipientId,
      urgency,
      sentAt,
      lasting,
      lastFor: lastFor?.slice(),
    });
  }

  flush(bus: Bus) {
    const moved = [...this.heads.values()].filter(({ added }) => added.length > 0);
    if (moved.length === 0) return;
    this.tx.sendAhead(writeRows(this.tx, this.columns, this.frames.join('\n')));
    // A turn later, because a sender's ack must not wait for 10,000 readers.
    this.tx.afterCommit(() => setImmediate(() => announce(bus, moved)));
  }
}

function announce(bus: Bus, moved: readonly Head[]) {
  for (const { id, head, added: rows } of moved) {
    const fits = sumBy(rows, ({ frame }) => frame.length) <= MAX_WAKE_UP_BYTES;
    bus.publish(id, fits ? { type: 'rows', rows } : { type: 'moved', head });
  }
}
