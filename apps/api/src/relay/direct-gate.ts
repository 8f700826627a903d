import { Refusal } from '@waxwing/shared/errors';
import { and, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { given } from '../db/many';
import { envelopes } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import { dropAttachmentsBetween } from '../media/discard';
import { addresseesOf, type Gate, type Submission } from './gate';
import type { Delivery } from './stream-writer';

/** How a sender stands with the account that owns the device in `to`. */
interface Standing extends Record<string, unknown> {
  index: number;
  recipientId: string;
  senderDevices: string[];
  recipientDevices: string[];
  senderView: string | null;
  recipientView: string | null;
  lastHeardAt: string | null;
}

async function readStandings(tx: Transaction, submissions: readonly Submission[]) {
  const asked = submissions.map(({ caller, envelope: { to } }, index) => ({
    index,
    to,
    ...caller,
  }));
  const { rows } = await tx.execute<Standing>(sql`
    WITH pairs AS MATERIALIZED (
      SELECT given.*, (SELECT user_id FROM devices WHERE id = given."to") AS "recipientId"
      FROM ${given(asked, { index: 'integer', userId: 'uuid', deviceId: 'uuid', to: 'uuid' })}
    )
    SELECT index, "recipientId",
      to_json(ARRAY(SELECT id FROM devices WHERE user_id = "userId")) AS "senderDevices",
      to_json(ARRAY(SELECT id FROM devices WHERE user_id = "recipientId")) AS "recipientDevices",
      (SELECT state FROM contacts WHERE owner_id = "userId" AND contact_id = "recipientId")
        AS "senderView",
      (SELECT state FROM contacts WHERE owner_id = "recipientId" AND contact_id = "userId")
        AS "recipientView",
      (SELECT last_sent_at FROM streams WHERE id = "deviceId") AS "lastHeardAt"
    FROM pairs WHERE "recipientId" IS NOT NULL`);
  return new Map(rows.map((row) => [submissions[row.index], row]));
}

function checkContact({ caller }: Submission, standing: Standing) {
  if (standing.recipientId === caller.userId) return;
  const seemsMutual = standing.recipientView === 'accepted' || standing.recipientView === 'blocked';
  if (standing.senderView !== 'accepted' || !seemsMutual) throw new Refusal('NOT_A_CONTACT');
}

function checkAddressees({ caller, envelope }: Submission, standing: Standing) {
  const unreached = new Set([...standing.recipientDevices, ...standing.senderDevices]);
  if (!unreached.delete(caller.deviceId)) throw new Refusal('UNAUTHORIZED');
  const allListed = addresseesOf(envelope).every((deviceId) => unreached.delete(deviceId));
  if (!allListed || (unreached.size > 0 && !envelope.partial)) throw new Refusal('STALE_DEVICES');
}

function deliveriesOf({ caller, envelope }: Submission, standing: Standing): Delivery[] {
  const { id, kind, copies = [] } = envelope;
  const { userId: from, deviceId: fromDevice } = caller;
  const blocked = standing.recipientView === 'blocked';
  const lasting = envelope.lasting ?? kind === 'wipe';
  // What lasts is a wipe, an unsend, a setting or a key: it needs the app, but not its owner.
  const urgency = lasting ? 'silent' : kind === 'msg' ? 'alert' : undefined;
  return [envelope, ...copies]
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

function dropQueuedMessages(tx: Transaction, senderId: string, standing: Standing) {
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
export const directGate: Gate = async (tx, submissions) => {
  const standings = await readStandings(tx, submissions);
  const wipes: [senderId: string, Standing][] = [];
  return {
    admit(submission) {
      const standing = standings.get(submission);
      if (!standing) throw new Refusal('STALE_DEVICES');
      checkContact(submission, standing);
      checkAddressees(submission, standing);
      if (submission.envelope.kind === 'wipe' && standing.recipientView !== 'blocked') {
        wipes.push([submission.caller.userId, standing]);
      }
      // An answer must sort after what it answers, which went through the sender's own stream.
      const sentAfter = Number(standing.lastHeardAt);
      return { deliveries: deliveriesOf(submission, standing), sentAfter };
    },
    async finish() {
      for (const [senderId, standing] of wipes) {
        await dropQueuedMessages(tx, senderId, standing);
        await dropAttachmentsBetween(tx, senderId, standing.recipientId);
      }
    },
  };
};
