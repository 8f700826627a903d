import { and, eq, exists, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection';
import { isAnyOf } from '../db/many';
import { contacts } from '../db/schema/accounts';
import { groups } from '../db/schema/groups';
import type { CallSession } from './queries';

export type HasBlocked = (ownerId: string, contactId: string) => boolean;

const theirs = alias(contacts, 'theirs');

/**
 * Obeying a block shows its owner which seat it concerns. So under protection it counts only against
 * someone who has the owner on their own list, or blocking a stranger's ID would find their seat.
 */
function mayBeObeyed(db: Database, groupId: string) {
  const protection = db
    .select()
    .from(groups)
    .where(and(eq(groups.id, groupId), sql`${groups.roster} #> '{settings,protection}' = 'true'`));
  const theirEntry = db
    .select()
    .from(theirs)
    .where(and(eq(theirs.ownerId, contacts.contactId), eq(theirs.contactId, contacts.ownerId)));
  return or(not(exists(protection)), exists(theirEntry));
}

/**
 * Who has blocked whom in a group's call. Both keep their places, so that the one who is blocked
 * cannot tell which seat did it. A direct call has no place for the two together.
 */
export async function blocksAmong(
  db: Database,
  { chat, startedBy }: CallSession,
  people: { userId: string }[],
): Promise<HasBlocked> {
  if (chat.kind === 'direct') return () => false;
  const userIds = [startedBy, ...people.map(({ userId }) => userId)];
  const { ownerId, contactId, state } = contacts;
  const isAmongThem = and(isAnyOf(ownerId, userIds), isAnyOf(contactId, userIds));
  const blocks = await db
    .select({ ownerId, contactId })
    .from(contacts)
    .where(and(isAmongThem, eq(state, 'blocked'), mayBeObeyed(db, chat.id)));
  return (owner, contact) =>
    blocks.some((block) => block.ownerId === owner && block.contactId === contact);
}
