import { and, ne } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { groupMembers } from '../db/schema/groups';
import { isSeatedIn } from '../groups/membership';
import type { Standing } from './place-in-chat';
import type { CallSession, Party } from './queries';

export type Invitee = Pick<Party, 'userId' | 'member'>;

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
  return db
    .select({ userId, member: seatId })
    .from(groupMembers)
    .where(and(isSeatedIn(chat.id), ne(userId, starter.userId)));
}
