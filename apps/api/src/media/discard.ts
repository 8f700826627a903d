import { ATTACHMENT_LIFETIME_MS } from '@waxwing/shared/media/limits';
import { MINUTE_MS } from '@waxwing/shared/time';
import { and, eq, exists, inArray, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { attachments } from '../db/schema/media';
import { acks } from '../db/schema/relay';
import type { Job } from '../jobs';

const SWEEP_EVERY_MS = MINUTE_MS;

/** Keeps each transaction short, even after the server was down for days. */
const SWEEP_BATCH = 100;

/** A message that is still in its outbox goes out after the wipe, so its attachment stays. */
async function dropSent(db: Database, which: SQL | undefined) {
  const itsAck = db
    .select()
    .from(acks)
    .where(and(eq(acks.senderId, attachments.ownerId), eq(acks.id, attachments.id)));
  await db.delete(attachments).where(and(which, exists(itsAck)));
}

const wentFrom = (senderId: string, recipientId: string) =>
  and(eq(attachments.ownerId, senderId), eq(attachments.conversationId, recipientId));

export const dropAttachmentsBetween = (db: Database, oneId: string, otherId: string) =>
  dropSent(db, or(wentFrom(oneId, otherId), wentFrom(otherId, oneId)));

export const dropGroupAttachments = (db: Database, groupId: string) =>
  dropSent(db, eq(attachments.conversationId, groupId));

async function dropExpired({ db, clock }: Context) {
  const dueBeforeNextSweep = db
    .select({ id: attachments.id })
    .from(attachments)
    .where(lte(attachments.createdAt, clock() + SWEEP_EVERY_MS - ATTACHMENT_LIFETIME_MS))
    .limit(SWEEP_BATCH);
  for (;;) {
    const { rowCount } = await db
      .delete(attachments)
      .where(inArray(attachments.id, dueBeforeNextSweep));
    if (rowCount !== SWEEP_BATCH) return;
  }
}

export const mediaJobs = (context: Context): Job[] => [
  { name: 'delete expired attachments', everyMs: SWEEP_EVERY_MS, run: () => dropExpired(context) },
];
