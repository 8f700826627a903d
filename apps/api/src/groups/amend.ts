import { extendLog } from '@waxwing/crypto/groups/roster-log';
import { Refusal } from '@waxwing/shared/errors';
import type { Submission } from '@waxwing/shared/groups/endpoints';
import type { RosterEntry } from '@waxwing/shared/groups/entries';
import { MEMBER_ENTRY_RATE, MUTE_RATE } from '@waxwing/shared/groups/limits';
import { isAdmin } from '@waxwing/shared/groups/roster';
import { desc, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { groupEntries, groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { primitives } from '../primitives';
import { carryOut } from './consequences';
import { publishEntry, type Accepted } from './log-writer';
import { findStanding, lockGroup, type GroupRow, type MemberRow } from './membership';
import { scheduleRekey } from './rekey-schedule';
import { saveSeats, seatsOf } from './seat-table';

/** How far back a repeated request finds its entry. Repeats come within seconds. */
const REPEAT_WINDOW_ENTRIES = 100;

type Addressed = Submission & { groupId: string };

async function spendAllowance(
  { limiter, clock }: Context,
  group: GroupRow,
  member: MemberRow,
  { change }: RosterEntry,
) {
  const who = `${group.id}:${member.userId}`;
  if (change.type === 'mute' && change.durationMs > 0) await limiter.spend('mute', who, MUTE_RATE);
  const rekeyWanted = group.roster.rekeyDue || (group.rekeyAt ?? Infinity) <= clock();
  const servesOthers =
    ('newcomers' in change && change.newcomers.length > 0) ||
    (change.type === 'rekey' && rekeyWanted);
  if (isAdmin(member.seat) || servesOthers || change.type === 'leave') return;
  await limiter.spend('group entry', who, MEMBER_ENTRY_RATE);
}

export async function checkEntry(
  tx: Transaction,
  { id, roster, now }: GroupRow & { now: number },
  { entry, ...attached }: Submission,
): Promise<Accepted> {
  const logged = { index: roster.index + 1, at: now, entry };
  const outcome = await extendLog(primitives, { roster, seats: seatsOf(tx, id) }, logged);
  return { logged, outcome, ...attached };
}

export async function commitEntry(
  context: Context,
  tx: Transaction,
  group: GroupRow,
  accepted: Accepted,
) {
  const { logged, outcome } = accepted;
  await tx
    .update(groups)
    .set({ roster: outcome.roster, ...scheduleRekey(context, tx, group, accepted) })
    .where(eq(groups.id, group.id));
  await publishEntry(context, tx, accepted, await saveSeats(tx, logged, outcome));
  await carryOut(context, tx, group.roster, accepted);
}

function append(context: Context, caller: Caller, { groupId, ...submission }: Addressed) {
  const { entry } = submission;
  return context.transact(async (tx) => {
    const group = await lockGroup(context, tx, groupId);
    const member = (await findStanding(tx, groupId, caller))?.member;
    if (!member || member.state === 'removed') throw new Refusal('NOT_A_MEMBER');
    if (member.seatId !== entry.author || entry.change.type === 'vacate') {
      throw new Refusal('BAD_ENTRY', { message: 'This account may not write that entry.' });
    }
    const accepted = await checkEntry(tx, group, submission);
    await spendAllowance(context, group, member, entry);
    await commitEntry(context, tx, group, accepted);
    return { index: accepted.logged.index };
  });
}

async function findRepeated({ db }: Context, { groupId, entry }: Addressed) {
  if (!entry.signature) return undefined;
  const recent = db
    .select({ index: groupEntries.index, entry: groupEntries.entry })
    .from(groupEntries)
    .where(eq(groupEntries.groupId, groupId))
    .orderBy(desc(groupEntries.index))
    .limit(REPEAT_WINDOW_ENTRIES)
    .as('recent');
  const [repeated] = await db
    .select({ index: recent.index })
    .from(recent)
    .where(eq(sql`${recent.entry} ->> 'signature'`, entry.signature));
  return repeated;
}

/** An entry that is already in the log gets its first answer again. */
export async function amendRoster(context: Context, caller: Caller, amendment: Addressed) {
  try {
    return await append(context, caller, amendment);
  } catch (error) {
    const repeated = error instanceof Refusal && (await findRepeated(context, amendment));
    if (repeated) return repeated;
    throw error;
  }
}
