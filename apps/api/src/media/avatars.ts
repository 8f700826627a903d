import { randomUUID } from 'node:crypto';
import { Refusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { imageKindOf } from '@waxwing/shared/media/image-kind';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { avatars } from '../db/schema/media';
import { reviseUser } from '../users/account';
import { unwrapAvatarId } from './seat-avatars';

/** With no bytes, the account goes back to its drawn avatar. */
export function replaceAvatar(context: Context, { userId }: Caller, bytes?: Uint8Array) {
  if (bytes && imageKindOf(bytes) !== 'jpeg') throw new Refusal('NOT_AN_IMAGE');
  return reviseUser(context, userId, async (_, tx) => {
    await tx.delete(avatars).where(eq(avatars.userId, userId));
    if (!bytes) return { avatarId: null };
    const avatarId = randomUUID();
    await tx.insert(avatars).values({ id: avatarId, userId, bytes });
    return { avatarId };
  });
}

export async function readAvatar({ db, settings }: Context, avatarId: string) {
  const id = uuid.safeParse(avatarId).data ?? unwrapAvatarId(settings, avatarId);
  const [avatar] = id ? await db.select().from(avatars).where(eq(avatars.id, id)) : [];
  if (!avatar) throw new Refusal('NOT_FOUND');
  return avatar.bytes;
}
