import type { Profile } from '@waxwing/shared/accounts/profile';
import { parsePublicId } from '@waxwing/shared/accounts/typed';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { contacts, users } from '../db/schema/accounts';
import { profileOf } from '../users/queries';

export const isEntry = (ownerId: string, contactId: string) =>
  and(eq(contacts.ownerId, ownerId), eq(contacts.contactId, contactId));

export async function contactStateOf(db: Database, ownerId: string, contactId: string) {
  const [entry] = await db.select().from(contacts).where(isEntry(ownerId, contactId));
  return entry?.state;
}

export async function readContacts({ db }: Context, { userId }: Caller) {
  const rows = await db
    .select({ ...profileOf(users), state: contacts.state })
    .from(contacts)
    .innerJoin(users, eq(users.id, contacts.contactId))
    .where(eq(contacts.ownerId, userId));
  return { contacts: rows };
}

/** To a stranger, someone who lets nobody add them is no different from an unused ID. */
export async function findByPublicId(
  { db }: Context,
  caller: Caller,
  typedId: string,
): Promise<Profile> {
  const publicId = parsePublicId(typedId);
  const [user] = await db.select().from(users).where(eq(users.publicId, publicId));
  if (!user?.nickname) throw new Refusal('NO_SUCH_USER');
  if (user.id === caller.userId) throw new Refusal('OWN_ID');
  if (user.whoCanAddMe === 'nobody' && !(await contactStateOf(db, caller.userId, user.id))) {
    throw new Refusal('NO_SUCH_USER');
  }
  return profileOf(user);
}
