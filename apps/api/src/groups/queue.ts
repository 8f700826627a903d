import { keepVouched, seatFor } from '@waxwing/crypto/groups/rules/arrivals';
import { Refusal } from '@waxwing/shared/errors';
import type { Candidate } from '@waxwing/shared/groups/endpoints';
import type { Roster } from '@waxwing/shared/groups/roster';
import { sql } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import type { Context } from '../context';
import { groupMembers } from '../db/schema/groups';
import { databaseErrorOf, type Transaction } from '../db/transaction';
import { primitives } from '../primitives';
import { sealingColumns } from './sealing-keys';
import { seatsOf } from './seat-table';

// Nobody enters the log by asking. A request waits here until a member's step or rekey seats it,
// so every seat in the log has had the group key from its first moment.

export type Applicant = Candidate & { userId: string };

const requestColumns = pick(groupMembers, [
  'state',
  'seatId',
  'seat',
  'newcomer',
  'sealingKey',
  'sealingKeyAt',
  'joinedAt',
]);

const REPLACED_BY_NEW_REQUEST = mapValues(
  requestColumns,
  ({ name }) => sql`excluded.${sql.identifier(name)}`,
);

export async function enqueue(
  context: Context,
  tx: Transaction,
  roster: Roster,
  applicants: Applicant[],
) {
  const { groupId } = roster;
  const newcomers = applicants.map(({ newcomer }) => newcomer);
  const vouched = await keepVouched(primitives, { roster, seats: seatsOf(tx, groupId) }, newcomers);
  if (vouched.length < newcomers.length) throw new Refusal('BAD_ENTRY');

  const rows = await Promise.all(
    applicants.map(async ({ userId, newcomer, sealingKey }) => {
      const seat = await seatFor(primitives, newcomer);
      const sealing = await sealingColumns(context, groupId, seat.signingKey, sealingKey);
      const request = { state: 'requested', newcomer, joinedAt: context.clock() } as const;
      return { groupId, userId, seatId: seat.id, seat, ...request, ...sealing };
    }),
  );
  const target = [groupMembers.userId, groupMembers.groupId];
  try {
    await tx
      .insert(groupMembers)
      .values(rows)
      .onConflictDoUpdate({ target, set: REPLACED_BY_NEW_REQUEST });
  } catch (error) {
    if (databaseErrorOf(error)?.constraint !== 'one_account_a_seat') throw error;
    throw new Refusal('BAD_ENTRY', { message: 'This seat belongs to another account.' });
  }
}
