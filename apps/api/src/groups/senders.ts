import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import { and, eq, sql } from 'drizzle-orm';
import { given } from '../db/many';
import { users } from '../db/schema/accounts';
import { groupAliases, groupMembers, groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { occupantColumns, type Occupant } from './seat-profile';

export interface SenderId {
  groupId: string;
  userId: string;
}

/** All that decides whether a member's posts are taken. */
export interface Sender extends SenderId, Occupant {
  seat: Seat;
  roster: Omit<Roster, 'links' | 'description'>;
  keyUsed: boolean;
  alias: number | null;
  aliasMutedUntil: number | null;
  lastNamedAt: number;
  lastAnonymousAt: number | null;
}

type PacedTable = typeof groupMembers | typeof groupAliases;

const asGiven = (senders: SenderId[]) =>
  given(
    senders.map(({ groupId, userId }) => ({ groupId, userId })),
    { groupId: 'uuid', userId: 'uuid' },
  );

const isGiven = (table: PacedTable) =>
  and(eq(table.groupId, sql`given."groupId"`), eq(table.userId, sql`given."userId"`));

/** One query, which looks each sender up by key whatever the size of the group. */
export async function readSenders(
  tx: Transaction,
  ids: SenderId[],
  day: number,
): Promise<Sender[]> {
  const { groupId, userId, seat, aliasMutedUntil } = groupMembers;
  const roster = sql<Sender['roster']>`${groups.roster} - 'links' - 'description'`;
  const sender = tx
    .select({
      ...occupantColumns,
      userId,
      seat,
      roster: roster.as('roster'),
      keyUsed: groups.keyUsed,
      alias: groupAliases.alias,
      aliasMutedUntil,
      lastNamedAt: groupMembers.lastPostAt,
      lastAnonymousAt: sql`${groupAliases.lastPostAt}`.mapWith(Number).as('last_anonymous_at'),
    })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupId))
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(groupAliases, and(isGiven(groupAliases), eq(groupAliases.day, day)))
    .where(and(isGiven(groupMembers), eq(groupMembers.state, 'active')))
    .limit(1)
    .as('sender');
  const rows = await tx.select().from(asGiven(ids)).crossJoinLateral(sender);
  return rows.map((row) => row.sender);
}

export async function notePosts(
  tx: Transaction,
  table: PacedTable,
  senders: SenderId[],
  lastPostAt: number,
) {
  if (senders.length === 0) return;
  await tx.update(table).set({ lastPostAt }).from(asGiven(senders)).where(isGiven(table));
}
