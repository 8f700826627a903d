import { shelfOf } from '@waxwing/shared/groups/roster';
import type { Submission } from '@waxwing/shared/groups/endpoints';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import { and, desc, eq, gt, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { groupEntries, groupMembers, groupSeals } from '../db/schema/groups';
import { isMember } from './membership';

export async function saveSeals(
  db: Database,
  groupId: string,
  { index, at, entry }: LoggedEntry,
  seals: Submission['seals'] = [],
) {
  if (entry.change.type === 'rekey') {
    await db
      .update(groupSeals)
      .set({ supersededAt: at })
      .where(and(eq(groupSeals.groupId, groupId), isNull(groupSeals.supersededAt)));
  }
  const shelves = Object.entries(groupBy(seals, ([seatId]) => shelfOf(seatId)));
  if (shelves.length === 0) return;
  await db
    .insert(groupSeals)
    .values(
      shelves.map(([shelf, held]) => ({ groupId, shelf, index, seals: Object.fromEntries(held) })),
    );
}

/** Only its seat can open a seal, so a former member may still ask for one to read their backlog. */
export async function findKeyPath(
  { db }: Context,
  caller: Caller,
  { groupId, index, ...asked }: { groupId: string; index: number; seatId?: string },
) {
  const [member] = await db
    .select({ seatId: groupMembers.seatId, leftAt: groupMembers.leftAt })
    .from(groupMembers)
    .where(isMember(groupId, caller));
  if (!member) return {};
  const { seatId = member.seatId } = asked;

  const salts = db
    .select({ salt: groupEntries.stepSalt })
    .from(groupEntries)
    .where(
      and(
        eq(groupEntries.groupId, groupId),
        gt(groupEntries.index, groupSeals.index),
        lte(groupEntries.index, index),
        isNotNull(groupEntries.stepSalt),
        member.leftAt ? lte(groupEntries.at, member.leftAt) : undefined,
      ),
    )
    .orderBy(groupEntries.index);
  const [path] = await db
    .select({
      seal: sql<string>`${groupSeals.seals} ->> ${seatId}`,
      salts: sql<string[]>`ARRAY${salts}`,
    })
    .from(groupSeals)
    .where(
      and(
        eq(groupSeals.groupId, groupId),
        eq(groupSeals.shelf, shelfOf(seatId)),
        lte(groupSeals.index, index),
        sql`${groupSeals.seals} ? ${seatId}`,
      ),
    )
    .orderBy(desc(groupSeals.index))
    .limit(1);
  return { path };
}
