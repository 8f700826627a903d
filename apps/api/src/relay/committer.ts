import { Refusal } from '@waxwing/shared/errors';
import type { AckFrame } from '@waxwing/shared/relay/frames';
import { sumBy } from 'es-toolkit';
import type { Context } from '../context';
import { batched } from '../db/batcher';
import type { Transaction } from '../db/transaction';
import { asRefusal } from '../refusals';
import { AckBook } from './ack-book';
import type { Bus } from './bus';
import { addresseesOf, copiesOf, type Gate, type Submission } from './gate';
import { StreamWriter } from './stream-writer';

/** More envelopes share a commit's cost; fewer hold their streams' locks for less time. */
const MAX_BATCH_ENVELOPES = 500;

/** A large envelope counts as several, which keeps a batch's statement to a few megabytes. */
const weightOf = ({ envelope }: Submission) =>
  Math.max(1, sumBy(copiesOf(envelope), ({ ciphertext }) => ciphertext.length) / 8192);

/** Answers with an ack once the envelope is committed, or with the reason that it was not. */
export type Commit = (submission: Submission) => Promise<AckFrame | Refusal>;

export function createCommitter(context: Context, bus: Bus, gate: Gate): Commit {
  async function commit(tx: Transaction, submissions: Submission[]) {
    const streamIds = submissions.flatMap(({ envelope }) => addresseesOf(envelope));
    // One round trip. The lock is sent first, so PostgreSQL answers the others under it.
    const [writer, book, judge] = await Promise.all([
      StreamWriter.lock(tx, streamIds),
      AckBook.open(tx, submissions),
      gate(tx, submissions),
    ]);

    function accept(submission: Submission): AckFrame {
      const { caller, envelope } = submission;
      const repeated = book.find(caller.userId, envelope.id);
      if (repeated) return repeated;
      if (envelope.after && !book.find(caller.userId, envelope.after)) {
        throw new Refusal('OUT_OF_ORDER');
      }
      const { deliveries, sentAfter = 0, alias } = judge.admit(submission);
      const earliest = Math.max(context.clock(), sentAfter + 1);
      const sentAt = writer.timeAfter(addresseesOf(envelope), earliest);
      for (const delivery of deliveries) writer.add(delivery, sentAt);
      const ack: AckFrame = { type: 'ack', id: envelope.id, sentAt, alias };
      book.add(caller.userId, ack);
      return ack;
    }

    const answers = submissions.map((submission) => {
      try {
        return accept(submission);
      } catch (error) {
        return asRefusal(error, context.log);
      }
    });
    await judge.finish?.();
    writer.flush(bus);
    book.save(tx);
    return answers;
  }

  async function answerAll(submissions: Submission[]) {
    try {
      return await context.transact((tx) => commit(tx, submissions));
    } catch (error) {
      const refusal = asRefusal(error, context.log);
      return submissions.map(() => refusal);
    }
  }

  return batched(MAX_BATCH_ENVELOPES, answerAll, weightOf);
}
