import type { AckFrame } from '@waxwing/shared/relay/frames';
import { sql } from 'drizzle-orm';
import { given } from '../db/many';
import type { Transaction } from '../db/transaction';
import type { Submission } from './gate';

const ACK_TYPES = { senderId: 'uuid', id: 'uuid', sentAt: 'bigint', alias: 'integer' };

/** The acks already given for a batch's envelopes and for those that they follow. */
export class AckBook {
  private readonly known = new Map<string, AckFrame>();
  private readonly added: (AckFrame & { senderId: string })[] = [];

  static async open(tx: Transaction, submissions: readonly Submission[]) {
    const wanted = submissions.flatMap(({ caller, envelope: { id, after } }) =>
      (after ? [id, after] : [id]).map((id) => ({ senderId: caller.userId, id })),
    );
    // The LIMIT keeps this a lookup by key when the table has outgrown its statistics.
    const { rows } = await tx.execute<{ senderId: string; ack: AckFrame }>(sql`
      SELECT given."senderId", found.ack
      FROM ${given(wanted, { senderId: 'uuid', id: 'uuid' })}, LATERAL (
        SELECT json_strip_nulls(
          json_build_object('type', 'ack', 'id', id, 'sentAt', sent_at, 'alias', alias)
        ) AS ack
        FROM acks WHERE sender_id = given."senderId" AND id = given.id LIMIT 1
      ) found`);
    const book = new AckBook();
    for (const { senderId, ack } of rows) book.known.set(senderId + ack.id, ack);
    return book;
  }

  find(senderId: string, id: string) {
    return this.known.get(senderId + id);
  }

  add(senderId: string, ack: AckFrame) {
    this.known.set(senderId + ack.id, ack);
    this.added.push({ senderId, ...ack });
  }

  async save(tx: Transaction) {
    if (this.added.length === 0) return;
    // One id sent to two streams at once meets no lock, and must not fail a whole batch.
    await tx.execute(sql`
      INSERT INTO acks (sender_id, id, sent_at, alias)
      SELECT * FROM ${given(this.added, ACK_TYPES)} ON CONFLICT DO NOTHING`);
  }
}
