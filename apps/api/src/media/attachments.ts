import { Refusal } from '@waxwing/shared/errors';
import { QUOTA_PARTS } from '@waxwing/shared/media/limits';
import { HOUR_MS } from '@waxwing/shared/time';
import { and, eq, lt, sum } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { attachmentParts, attachments } from '../db/schema/media';
import type { Transaction } from '../db/transaction';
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
async function requireOwn(tx: Transaction, caller: Caller, id: string) {
  const [attachment] = await tx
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

export const savePart = (
  { transact }: Context,
  caller: Caller,
  { id, position, bytes }: PartName & { bytes: Uint8Array },
) =>
  transact(async (tx) => {
    const { partCount } = await requireOwn(tx, caller, id);
    if (position >= partCount) {
      throw new Refusal('BAD_REQUEST', { message: `The attachment has ${partCount} parts.` });
    }
    await tx
      .insert(attachmentParts)
      .values({ attachmentId: id, position, bytes })
      .onConflictDoNothing();
  });

/** Knowing the random id is the right to read it. No answer says whose it is. */
export async function readPart({ db }: Context, { id, position }: PartName) {
  const [part] = await db
    .select({ bytes: attachmentParts.bytes })
    .from(attachmentParts)
    .where(and(eq(attachmentParts.attachmentId, id), eq(attachmentParts.position, position)));
  if (!part) throw new Refusal('ATTACHMENT_GONE');
  return part.bytes;
}

export async function deleteOwnAttachment({ db }: Context, caller: Caller, id: string) {
  await db.delete(attachments).where(isOwn(caller, id));
}
