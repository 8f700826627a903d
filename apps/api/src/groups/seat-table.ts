import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { SeatSource } from '@waxwing/crypto/groups/rules/scene';
import { Refusal } from '@waxwing/shared/errors';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import type { Seat } from '@waxwing/shared/groups/roster';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection';
import { given, isAnyOf } from '../db/many';
import { groupMembers } from '../db/schema/groups';
import { isIn, isSeatedIn, type MemberRow } from './membership';

export function seatsOf(db: Database, groupId: string): SeatSource {
  async function seatsWhere(condition?: SQL) {
    const rows = await db
      .select({ seat: groupMembers.seat })
      .from(groupMembers)
      .where(and(isIn(groupId, 'active'), condition));
    return rows.map(({ seat }) => seat);
  }
  return {
    find: async (ids) => (ids.length > 0 ? seatsWhere(isAnyOf(groupMembers.seatId, ids)) : []),
    invitedBy: (ids) => seatsWhere(isAnyOf(sql`${groupMembers.seat} ->> 'invitedBy'`, ids)),
    all: () => seatsWhere(isSeatedIn(groupId)),
  };
}

/** Writes the seats that an entry touched, and answers with the accounts that came and went. */
export async function saveSeats(db: Database, { entry, at }: LoggedEntry, outcome: Outcome) {
  async function save(
    seats: Seat[],
    from: MemberRow['state'],
    fields: PgUpdateSetSource<typeof groupMembers> = {},
  ) {
    if (seats.length === 0) return [];
    const rows = seats.map((seat) => ({ id: seat.id, seat }));
    const saved = await db
      .update(groupMembers)
      .set({ seat: sql`given.seat`, ...fields })
      .from(given(rows, { id: 'uuid', seat: 'jsonb' }))
      .where(
        and(
          isIn(outcome.roster.groupId, from),
          eq(groupMembers.seatId, sql`given.id`),
          // The planner cannot count the rows of `given`, and might read the whole group.
          isAnyOf(
            groupMembers.seatId,
            rows.map(({ id }) => id),
          ),
        ),
      )
      .returning({ userId: groupMembers.userId });
    if (saved.length < seats.length) throw new Refusal('NO_SUCH_MEMBER');
    return saved.map(({ userId }) => userId);
  }

  const removed = entry.change.type === 'remove' ? entry.change.seatIds : [];
  await save(outcome.changed, 'active');
  return {
    arrived: await save(outcome.joined, 'requested', {
      state: 'active',
      newcomer: null,
      banned: false,
      joinedAt: at,
      leftAt: null,
    }),
    departed: await save(outcome.departed, 'active', {
      state: 'removed',
      banned: isAnyOf(groupMembers.seatId, removed),
      leftAt: at,
    }),
  };
}
