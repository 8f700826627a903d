import { choreOffered } from '@waxwing/shared/groups/events';
import {
  KEY_PERIOD_MS,
  MEMBER_ENTRY_RATE,
  REKEY_AFTER_LEAVE_MS,
  REKEY_TURN_MS,
} from '@waxwing/shared/groups/limits';
import { getsGroupKey } from '@waxwing/shared/groups/roster';
import { HOUR_MS } from '@waxwing/shared/time';
import { and, between, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import type { Accepted } from './log-writer';
import { requireMember, type GroupRow } from './membership';

/** After this nobody is online, and the first member to connect is told instead. */
const KEEP_ASKING_MS = HOUR_MS;

/** More than the devices of one account, since those of a member who just left may be among them. */
const ASKED_AT_ONCE = 8;

/** Whoever makes a rekey due gets the first turn at it, unless they may not know the new key. */
function patienceAfter({ logged, outcome }: Accepted): number | undefined {
  const hasLeft = ['leave', 'vacate'].includes(logged.entry.change.type);
  if (!outcome.roster.rekeyDue) return hasLeft ? REKEY_AFTER_LEAVE_MS : undefined;
  return hasLeft || !outcome.changed.every(getsGroupKey) ? 0 : REKEY_TURN_MS;
}

/** The columns that say when the next rekey is wanted. If that is now, it asks for one. */
export function scheduleRekey(
  { relay }: Context,
  tx: Transaction,
  { id: groupId, rekeyAt }: GroupRow,
  accepted: Accepted,
): Partial<GroupRow> {
  const { entry, index, at } = accepted.logged;
  if (entry.change.type === 'rekey' || accepted.outcome.roster.dissolved) {
    const keyPeriodEndsAt = at + KEY_PERIOD_MS;
    return { rekeyAt: null, rekeyTurnEndsAt: 0, keyUsed: false, keyPeriodEndsAt };
  }
  const patienceMs = patienceAfter(accepted);
  if (patienceMs === 0) {
    const offer = { groupId, index, chore: 'rekeyInTurn' } as const;
    tx.afterCommit(() => relay.notify([groupId], choreOffered, offer, { sample: ASKED_AT_ONCE }));
  }
  return patienceMs === undefined
    ? {}
    : { rekeyAt: Math.min(rekeyAt ?? Infinity, at + patienceMs) };
}

/** If the member then stalls, others are asked. Asking when none is wanted counts as an entry. */
export async function takeRekeyTurn(
  context: Context,
  caller: Caller,
  { groupId, keyId }: { groupId: string; keyId: string },
) {
  const { db, clock, limiter } = context;
  await requireMember(db, groupId, caller);
  const hasThatKey = and(eq(groups.id, groupId), eq(sql`${groups.roster} #>> '{key,id}'`, keyId));
  if ((await db.$count(groups, and(hasThatKey, isNull(groups.rekeyAt)))) > 0) {
    await limiter.spend('group entry', `${groupId}:${caller.userId}`, MEMBER_ENTRY_RATE);
  }
  const rekeyTurnEndsAt = clock() + REKEY_TURN_MS;
  const taken = await db
    .update(groups)
    .set({ rekeyTurnEndsAt, rekeyAt: sql`least(${groups.rekeyAt}, ${rekeyTurnEndsAt})` })
    .where(and(hasThatKey, lte(groups.rekeyTurnEndsAt, clock())))
    .returning({ id: groups.id });
  return { granted: taken.length > 0 };
}

/**
 * Use of a key is judged only when its period ends. Were the first post in a sleeping group to
 * bring on a rekey, its author would be the one member online to do it, and an alias no cover.
 */
export function endKeyPeriods({ db, clock }: Context) {
  const now = clock();
  return db
    .update(groups)
    .set({
      rekeyAt: sql`least(${groups.rekeyAt}, CASE WHEN ${groups.keyUsed} THEN ${now}::bigint END)`,
      keyPeriodEndsAt: now + KEY_PERIOD_MS,
    })
    .where(and(lte(groups.keyPeriodEndsAt, now), isNull(groups.dissolvedAt)));
}

export async function askForRekeys({ db, clock, relay }: Context) {
  const due = await db
    .select({ groupId: groups.id, index: sql<number>`${groups.roster} -> 'index'` })
    .from(groups)
    .where(between(groups.rekeyAt, clock() - KEEP_ASKING_MS, clock()));
  for (const { groupId, index } of due) {
    relay.notify([groupId], choreOffered, { groupId, index, chore: 'rekey' }, { sample: 1 });
  }
}
