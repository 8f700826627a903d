import type { AckFrame } from '@waxwing/shared/relay/frames';
import { prepared } from '../db/prepared';
import type { Transaction } from '../db/transaction';
import type { Submission } from './gate';

const readAcks = prepared<{ senderId: string; ack: AckFrame }>(
  'read acks',
  `SELECT sender_id AS "senderId", json_strip_nulls(
     json_build_object('type', 'ack', 'id', acks.id, 'sentAt', sent_at, 'alias', alias)
   ) AS ack
   FROM json_to_recordset($1) AS given("senderId" uuid, id uuid), LATERAL (
     SELECT * FROM acks WHERE sender_id = "senderId" AND id = given.id LIMIT 1
   ) acks`,
);

// One id sent to two streams at once meets no lock, and must not fail a whole batch.
const writeAcks = prepared(
  'write acks',
  `INSERT INTO acks (sender_id, id, sent_at, alias)
   SELECT * FROM json_to_recordset($1)
     AS given("senderId" uuid, id uuid, "sentAt" bigint, alias integer)
   ON CONFLICT DO NOTHING`,
);

/** The acks already given for a batch's envelopes and for those that they follow. */
export class AckBook {
  private readonly known = new Map<string, AckFrame>();
  private readonly added: object[] = [];

  static async open(tx: Transaction, submissions: readonly Submission[]) {
    const wanted = [];
    for (const { caller, envelope } of submissions) {
      wanted.push({ senderId: caller.userId, id: envelope.id });
      if (envelope.after) wanted.push({ senderId: caller.userId, id: envelope.after });
    }
    const book = new AckBook();
    for (const { senderId, ack } of await readAcks(tx, wanted)) {
      book.known.set(senderId + ack.id, ack);
    }
    return book;
  }

  find(senderId: string, id: string) {
    return this.known.get(senderId + id);
  }

  add(senderId: string, ack: AckFrame) {
    const { id, sentAt, alias } = ack;
    this.known.set(senderId + id, ack);
    this.added.push({ senderId, id, sentAt, alias });
  }

  save(tx: Transaction) {
    if (this.added.length > 0) tx.sendAhead(writeAcks(tx, this.added));
  }
}
