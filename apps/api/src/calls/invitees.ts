import { and, eq, ne, notExists } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { contacts } from '../db/schema/accounts';
import { groupMembers } from '../db/schema/groups';
import { isIn } from '../groups/membership';
import type { CallSession, Party } from './queries';
import type { Standing } from './place-in-chat';

export type Invitee = Pick<Party, 'userId' | 'member'>;

/** Nobody is rung by someone they have blocked, unless silence would show whose a protected seat is. */
export async function inviteesOf(
  db: Database,
  { chat, rings }: CallSession,
  starter: Standing,
): Promise<Invitee[]> {
  if (starter.kind === 'direct') {
    return starter.isBlocked ? [] : [{ userId: chat.id, member: chat.id }];
  }
  if (!rings) return [];
  const { userId, seatId } = groupMembers;
  const blocks = db
    .select()
    .from(contacts)
    .where(
      and(
        eq(contacts.ownerId, userId),
        eq(contacts.contactId, starter.userId),
        eq(contacts.state, 'blocked'),
      ),
    );
  const isWilling = starter.roster.settings.protection ? undefined : notExists(blocks);
  return db
    .select({ userId, member: seatId })
    .from(groupMembers)
    .where(and(isIn(chat.id, 'active'), ne(userId, starter.userId), isWilling));
}
