import { Refusal } from '@waxwing/shared/errors';
import { QUOTA_PARTS } from '@waxwing/shared/media/limits';
import { HOUR_MS } from '@waxwing/shared/time';
import { and, eq, lt, sql, sum } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { attachmentParts, attachments } from '../db/schema/media';
import type { Transaction } from '../db/transaction';
import { oneFor } from '../one-for';
import { lockUser } from '../users/queries';

/** An older upload starts again, or it would expire long before the message that announces it. */
const RESUMABLE_MS = 2 * HOUR_MS;

interface Upload {
  id: string;
  conversationId: string;
  partCount: number;
}

interface PartName {
  id: string;
  position: number;
}

const isOwn = ({ userId }: Caller, id: string) =>
  and(eq(attachments.id, id), eq(attachments.ownerId, userId));

/** Also keeps the attachment from being deleted until the transaction ends. */
async function requireOwn(db: Database, caller: Caller, id: string) {
  const [attachment] = await db
    .select()
    .from(attachments)
    .where(isOwn(caller, id))
    .for('key share');
  if (!attachment) throw new Refusal('ATTACHMENT_GONE');
  return attachment;
}

async function checkQuota(tx: Transaction, { userId }: Caller) {
  const [used] = await tx
    .select({ parts: sum(attachments.partCount).mapWith(Number) })
    .from(attachments)
    .where(eq(attachments.ownerId, userId));
  if (used && used.parts > QUOTA_PARTS) throw new Refusal('QUOTA_EXCEEDED');
}

export const openUpload = ({ transact, clock }: Context, caller: Caller, upload: Upload) =>
  transact(async (tx) => {
    await lockUser(tx, caller.userId);
    await tx
      .delete(attachments)
      .where(and(isOwn(caller, upload.id), lt(attachments.createdAt, clock() - RESUMABLE_MS)));
    await tx
      .insert(attachments)
      .values({ ...upload, ownerId: caller.userId, createdAt: clock() })
      .onConflictDoNothing();
    await requireOwn(tx, caller, upload.id);
    await checkQuota(tx, caller);
    const parts = await tx
      .select({ position: attachmentParts.position })
      .from(attachmentParts)
      .where(eq(attachmentParts.attachmentId, upload.id));
    return { held: parts.map(({ position }) => position) };
  });

/** One statement, since a large file has a hundred parts. */
export async function savePart(
  { db }: Context,
  caller: Caller,
  { id, position, bytes }: PartName & { bytes: Uint8Array },
) {
  const { rowCount } = await db.execute(sql`
    INSERT INTO attachment_parts (attachment_id, position, bytes)
    SELECT id, ${position}::integer, ${bytes}::bytea FROM attachments
    WHERE id = ${id} AND owner_id = ${caller.userId} AND part_count > ${position} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
  if (rowCount) return;
  const { partCount } = await requireOwn(db, caller, id);
  if (position >= partCount) {
    throw new Refusal('BAD_REQUEST', { message: `The attachment has ${partCount} parts.` });
  }
}

const partQueryFor = oneFor((db: Database) => {
  const { attachmentId, position, bytes } = attachmentParts;
  return db
    .select({ bytes })
    .from(attachmentParts)
    .where(and(eq(attachmentId, sql.placeholder('id')), eq(position, sql.placeholder('position'))))
    .prepare('read_attachment_part');
});

/** Knowing the random id is the right to read it. No answer says whose it is. */
export async function readPart({ db }: Context, { id, position }: PartName) {
  const [part] = await partQueryFor(db).execute({ id, position });
  if (!part) throw new Refusal('ATTACHMENT_GONE');
  return part.bytes;
}

export async function deleteOwnAttachment({ db }: Context, caller: Caller, id: string) {
  await db.delete(attachments).where(isOwn(caller, id));
}
