import type { OutgoingEnvelope } from '@waxwing/shared/relay/frames';
import type { Caller } from '../context';
import type { Transaction } from '../db/transaction';
import type { Delivery } from './stream-writer';

export interface Submission {
  caller: Caller;
  envelope: OutgoingEnvelope;
}

export interface Admission {
  deliveries: Delivery[];
  /** A time that the envelope must follow, besides all that its own streams hold. */
  sentAfter?: number;
  alias?: number;
}

export interface Judge {
  /** Called in order, once for each envelope that is new. Throws a `Refusal` to turn one away. */
  admit: (submission: Submission) => Admission;
  /** Writes whatever the admissions changed, before their rows are written. */
  finish?: () => Promise<void>;
}

/** Reads what decides a batch of envelopes. Their streams are locked by then. */
export type Gate = (tx: Transaction, submissions: readonly Submission[]) => Promise<Judge>;

export const copiesOf = (envelope: OutgoingEnvelope) => [envelope, ...(envelope.copies ?? [])];

export const addresseesOf = (envelope: OutgoingEnvelope) => copiesOf(envelope).map(({ to }) => to);
