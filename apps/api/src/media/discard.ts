import { ATTACHMENT_LIFETIME_MS } from '@waxwing/shared/media/limits';
import { MINUTE_MS } from '@waxwing/shared/time';
import { and, eq, exists, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { groups } from '../db/schema/groups';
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
  await db.delete(attachments).where(and(which, or(exists(itsAck), isNull(attachments.ownerId))));
}

const wentFrom = (senderId: string, recipientId: string) =>
  and(eq(attachments.ownerId, senderId), eq(attachments.conversationId, recipientId));

export const dropAttachmentsBetween = (db: Database, oneId: string, otherId: string) =>
  dropSent(db, or(wentFrom(oneId, otherId), wentFrom(otherId, oneId)));

export const dropGroupAttachments = (db: Database, groupId: string) =>
  dropSent(db, eq(attachments.conversationId, groupId));

/** An anonymous image that vanished with an account would show whose it was. */
export async function disownGroupAttachments(db: Database, userId: string) {
  const itsGroup = db.select().from(groups).where(eq(groups.id, attachments.conversationId));
  await db
    .update(attachments)
    .set({ ownerId: null })
    .where(and(eq(attachments.ownerId, userId), exists(itsGroup)));
}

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
