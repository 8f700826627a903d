import { Refusal } from '@waxwing/shared/errors';
import type { OutgoingEnvelope } from '@waxwing/shared/relay/frames';
import { MAX_LASTING_BYTES } from '@waxwing/shared/relay/limits';
import { and, eq, inArray, ne, not } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { envelopes } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import { addresseesOf, copiesOf, type Judge, type Submission } from './gate';
import { ALWAYS_FITTING_ROWS, measureQueues } from './queue-room';
import type { Delivery } from './stream-writer';

const MAX_LASTING_BASE64 = (MAX_LASTING_BYTES / 3) * 4;

/** Deletes whatever else the server holds of the chat between two accounts. */
type OnWipe = (tx: Transaction, oneId: string, otherId: string) => Promise<void>;

/** How a sender stands with the account that owns the device in `to`. */
interface Standing {
  recipientId: string | null;
  senderDevices: string[];
  recipientDevices: string[];
  senderView: string | null;
  recipientView: string | null;
  lastHeardAt: number | null;
  /** The most rows that any of the addressees has yet to ack. */
  longestQueue: number | null;
}

/** In the order asked, and as one value, since the driver reads rows far more slowly than JSON. */
const readStandings = prepared<{ standings: Standing[] }>(
  'read standings',
  `SELECT json_agg(standing ORDER BY ordinality) AS standings
   FROM ROWS FROM (json_to_recordset($1) AS ("userId" uuid, "deviceId" uuid, addressees uuid[]))
     WITH ORDINALITY
   LEFT JOIN devices recipient ON recipient.id = addressees[1], LATERAL (
     SELECT recipient.user_id AS "recipientId",
       ARRAY(SELECT id FROM devices WHERE user_id = "userId") AS "senderDevices",
       ARRAY(SELECT id FROM devices WHERE user_id = recipient.user_id) AS "recipientDevices",
       (SELECT state FROM contacts WHERE owner_id = "userId" AND contact_id = recipient.user_id)
         AS "senderView",
       (SELECT state FROM contacts WHERE owner_id = recipient.user_id AND contact_id = "userId")
         AS "recipientView",
       (SELECT last_sent_at FROM streams WHERE id = "deviceId") AS "lastHeardAt",
       (
         SELECT max(
           (SELECT head FROM streams WHERE id = addressee) -
           (SELECT seq FROM cursors WHERE device_id = addressee AND stream_id = addressee)
         )
         FROM unnest(addressees) addressee
       ) AS "longestQueue"
   ) standing`,
);

type Known = Standing & { recipientId: string };

const isKnown = (standing?: Standing): standing is Known => Boolean(standing?.recipientId);

async function standingsOf(tx: Transaction, submissions: readonly Submission[]) {
  const asked = submissions.map(({ caller: { userId, deviceId }, envelope }) => ({
    userId,
    deviceId,
    addressees: addresseesOf(envelope),
  }));
  const [found] = await readStandings(tx, asked);
  return new Map(submissions.map((submission, index) => [submission, found?.standings[index]]));
}

function checkContact({ caller }: Submission, standing: Known) {
  if (standing.recipientId === caller.userId) return;
  const seemsMutual = standing.recipientView === 'accepted' || standing.recipientView === 'blocked';
  if (standing.senderView !== 'accepted' || !seemsMutual) throw new Refusal('NOT_A_CONTACT');
}

function checkAddressees({ caller, envelope }: Submission, standing: Known) {
  const unreached = new Set([...standing.recipientDevices, ...standing.senderDevices]);
  if (!unreached.delete(caller.deviceId)) throw new Refusal('UNAUTHORIZED');
  const allListed = addresseesOf(envelope).every((deviceId) => unreached.delete(deviceId));
  if (!allListed || (unreached.size > 0 && !envelope.partial)) throw new Refusal('STALE_DEVICES');
}

const isLasting = ({ lasting, kind }: OutgoingEnvelope) => lasting ?? kind === 'wipe';

function checkSize({ envelope }: Submission) {
  if (!isLasting(envelope)) return;
  if (copiesOf(envelope).every(({ ciphertext }) => ciphertext.length <= MAX_LASTING_BASE64)) return;
  const message = `A lasting envelope holds at most ${MAX_LASTING_BYTES} bytes.`;
  throw new Refusal('TOO_LARGE', { message });
}

function deliveriesOf({ caller, envelope }: Submission, standing: Known): Delivery[] {
  const { id, kind } = envelope;
  const { userId: from, deviceId: fromDevice } = caller;
  const blocked = standing.recipientView === 'blocked';
  const lasting = isLasting(envelope);
  // What lasts is a wipe, an unsend, a setting or a key: it needs the app, but not its owner.
  const urgency = lasting ? 'silent' : kind === 'msg' ? 'alert' : undefined;
  return copiesOf(envelope)
    .filter(({ to }) => !blocked || standing.senderDevices.includes(to))
    .map(({ to, ciphertext, nonce }) => ({
      stream: to,
      frame: { type: 'envelope', id, kind, to, from, fromDevice, ciphertext, nonce },
      lasting,
      senderId: from,
      recipientId: standing.recipientId,
      urgency,
    }));
}

function dropQueuedMessages(tx: Transaction, senderId: string, standing: Known) {
  const both = [senderId, standing.recipientId];
  return tx
    .delete(envelopes)
    .where(
      and(
        inArray(envelopes.streamId, [...standing.senderDevices, ...standing.recipientDevices]),
        inArray(envelopes.senderId, both),
        inArray(envelopes.recipientId, both),
        ne(envelopes.senderId, envelopes.recipientId),
        eq(envelopes.kind, 'msg'),
        not(envelopes.lasting),
      ),
    );
}

/** Admits envelopes between contacts. A blocked sender gets the usual ack, so learns nothing. */
export async function directGate(
  tx: Transaction,
  submissions: readonly Submission[],
  onWipe: OnWipe,
): Promise<Judge> {
  const standings = await standingsOf(tx, submissions);
  const crowded = submissions
    .filter((submission) => (standings.get(submission)?.longestQueue ?? 0) > ALWAYS_FITTING_ROWS)
    .flatMap(({ envelope }) => addresseesOf(envelope));
  const claimRoom = crowded.length > 0 ? await measureQueues(tx, crowded) : undefined;
  const wipes: [senderId: string, Known][] = [];
  return {
    admit(submission) {
      const standing = standings.get(submission);
      if (!isKnown(standing)) throw new Refusal('STALE_DEVICES');
      checkContact(submission, standing);
      checkAddressees(submission, standing);
      checkSize(submission);
      const deliveries = deliveriesOf(submission, standing);
      claimRoom?.(deliveries, submission.envelope.ciphertext.length);
      if (submission.envelope.kind === 'wipe' && standing.recipientView !== 'blocked') {
        wipes.push([submission.caller.userId, standing]);
      }
      // An answer must sort after what it answers, which went through the sender's own stream.
      return { deliveries, sentAfter: standing.lastHeardAt ?? 0 };
    },
    async finish() {
      for (const [senderId, standing] of wipes) {
        await dropQueuedMessages(tx, senderId, standing);
        await onWipe(tx, senderId, standing.recipientId);
      }
    },
  };
}
