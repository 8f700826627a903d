import { Refusal } from '@waxwing/shared/errors';
import { and, between, desc, eq, lt, lte, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { groupEntries, groupSnapshots } from '../db/schema/groups';
import { joinStateOf } from './join-state';
import { findStanding } from './membership';

const PAGE_ENTRIES = 1000;
const PAGE_BYTES = 512 * 1024;

const logged = { index: groupEntries.index, at: groupEntries.at, entry: groupEntries.entry };

interface LogQuery {
  groupId: string;
  before?: number;
}

/** Members, someone who may have to seat themselves, and former members as far as their leaving. */
async function requireReader(db: Database, groupId: string, caller: Caller) {
  const standing = await findStanding(db, groupId, caller);
  if (!standing) throw new Refusal('NOT_A_MEMBER');
  const { roster, member } = standing;
  const { seatId, leftAt } = member;
  const state = joinStateOf(roster, member);
  if (state === 'member' || state === 'awaiting-key') return { roster, seatId };
  if (leftAt) return { roster, seatId, readsUntil: leftAt };
  throw new Refusal('NOT_A_MEMBER');
}

/** Those who may have to seal a group key: readers, but for former members. */
export async function requireSealer(db: Database, groupId: string, caller: Caller) {
  const { roster, readsUntil } = await requireReader(db, groupId, caller);
  if (readsUntil) throw new Refusal('NOT_A_MEMBER');
  return roster;
}

const isWithin = ({ groupId, before }: LogQuery, readsUntil?: number) =>
  and(
    eq(groupEntries.groupId, groupId),
    before === undefined ? undefined : lt(groupEntries.at, before),
    readsUntil === undefined ? undefined : lte(groupEntries.at, readsUntil),
  );

export async function readLog({ db }: Context, caller: Caller, query: LogQuery & { from: number }) {
  const { readsUntil } = await requireReader(db, query.groupId, caller);
  const bytes = sql`pg_column_size(${groupEntries.entry})`;
  const bytesBefore = sql`sum(${bytes}) OVER (ORDER BY ${groupEntries.index}) - ${bytes}`;
  const followed = sql<boolean>`lead(true, 1, false) OVER (ORDER BY ${groupEntries.index})`;
  // Bounded at both ends, or a reader who must stop early would scan all the rest of the log.
  const isOnPage = between(
    groupEntries.index,
    query.from,
    sql`${query.from + PAGE_ENTRIES}::bigint`,
  );
  const page = db
    .select({ ...logged, bytesBefore: bytesBefore.as('bytes'), followed: followed.as('followed') })
    .from(groupEntries)
    .where(and(isWithin(query, readsUntil), isOnPage))
    .orderBy(groupEntries.index)
    .limit(PAGE_ENTRIES)
    .as('page');
  const entries = await db
    .select()
    .from(page)
    .where(lt(page.bytesBefore, PAGE_BYTES))
    .orderBy(page.index);
  return { entries, more: entries.at(-1)?.followed ?? false };
}

export async function readCheckpoint({ db }: Context, caller: Caller, query: LogQuery) {
  const { groupId } = query;
  const { seatId, readsUntil } = await requireReader(db, groupId, caller);
  const [latest] = await db
    .select({ snapshot: groupSnapshots.snapshot, signed: logged })
    .from(groupSnapshots)
    .innerJoin(groupEntries, eq(groupEntries.index, groupSnapshots.index))
    .where(and(eq(groupSnapshots.groupId, groupId), isWithin(query, readsUntil)))
    .orderBy(desc(groupSnapshots.index))
    .limit(1);
  if (!latest) return { seatId };

  const { snapshot, signed } = latest;
  const links = await db
    .select({ entry: groupEntries.entry })
    .from(groupEntries)
    .where(and(isWithin({ groupId, before: signed.at }), groupEntries.inLineage))
    .orderBy(groupEntries.index);
  return { seatId, checkpoint: { ...snapshot, signed, lineage: links.map(({ entry }) => entry) } };
}
