import { Refusal } from '@waxwing/shared/errors';
import type { OwnAlias } from '@waxwing/shared/groups/endpoints';
import { ALIAS_LIFETIME_DAYS } from '@waxwing/shared/groups/limits';
import { inForce } from '@waxwing/shared/groups/roster';
import { DAY_MS } from '@waxwing/shared/time';
import { and, eq, lte, max, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { groupAliases, groupMembers } from '../db/schema/groups';
import { isMember, requireAdmin, requireMember } from './membership';

// Nothing here answers with the account or seat behind an alias, except to that account itself.

/** Short enough to remember. Each clash widens the range tenfold. */
const FIRST_ALIAS_RANGE = 1000;
const LAST_ALIAS_RANGE = 1_000_000;

export const dayOf = (time: number) => Math.floor(time / DAY_MS);

const isAliasOf = ({ groupId, userId }: { groupId: string; userId: string }) =>
  and(eq(groupAliases.groupId, groupId), eq(groupAliases.userId, userId));

export async function aliasFor(
  db: Database,
  { groupId, userId, day }: { groupId: string; userId: string; day: number },
) {
  const isOwn = and(isAliasOf({ groupId, userId }), eq(groupAliases.day, day));
  for (let range = FIRST_ALIAS_RANGE; ; range = Math.min(range * 10, LAST_ALIAS_RANGE)) {
    const [held] = await db.select().from(groupAliases).where(isOwn);
    if (held) return held.alias;
    const drawn = { groupId, userId, day, alias: randomInt(1, range) };
    await db.insert(groupAliases).values(drawn).onConflictDoNothing();
  }
}

export async function drawAlias(
  { db, clock }: Context,
  { userId }: Caller,
  groupId: string,
): Promise<OwnAlias> {
  const { member, roster } = await requireMember(db, groupId, { userId });
  if (!roster.settings.anonymousAllowed) throw new Refusal('ANONYMOUS_OFF');
  const day = dayOf(clock());
  return {
    alias: await aliasFor(db, { groupId, userId, day }),
    expiresAt: (day + 1) * DAY_MS,
    mutedUntil: inForce(member.aliasMutedUntil, clock()),
  };
}

interface AliasMute {
  groupId: string;
  alias: number;
  sentAt: number;
  durationMs: number;
}

/** How long its author is muted, once the mute on this alias has changed. */
function muteAfter(db: Database, before: typeof groupAliases.$inferSelect) {
  const { aliasMutedUntil } = groupMembers;
  const longest = db
    .select({ until: max(groupAliases.mutedUntil) })
    .from(groupAliases)
    .where(isAliasOf(before));
  // Any other mute in force may be on an alias that is forgotten by now, and must stand.
  return sql`greatest(${longest}, nullif(${aliasMutedUntil}, ${before.mutedUntil ?? 0}))`;
}

/**
 * A duration of 0 lifts the mute. The answer is the same whether the author is already muted, has
 * left or has been deleted.
 */
export async function muteAlias(
  { db, clock, relay, transact }: Context,
  caller: Caller,
  { groupId, alias, sentAt, durationMs }: AliasMute,
) {
  await requireAdmin(db, groupId, caller);
  if (dayOf(sentAt) <= dayOf(clock()) - ALIAS_LIFETIME_DAYS) throw new Refusal('ALIAS_EXPIRED');
  const isMeant = and(
    eq(groupAliases.groupId, groupId),
    eq(groupAliases.alias, alias),
    lte(groupAliases.day, dayOf(Math.min(sentAt, clock()))),
  );
  await transact(async (tx) => {
    await relay.lock(tx, [groupId]);
    const [before] = await tx.select().from(groupAliases).where(isMeant);
    if (!before) return;
    const mutedUntil = durationMs > 0 ? clock() + durationMs : null;
    await tx.update(groupAliases).set({ mutedUntil }).where(isMeant);
    await tx
      .update(groupMembers)
      .set({ aliasMutedUntil: muteAfter(tx, before) })
      .where(isMember(groupId, { userId: before.userId }));
  });
}

export async function forgetAliases({ db, clock }: Context) {
  await db.delete(groupAliases).where(lte(groupAliases.day, dayOf(clock()) - ALIAS_LIFETIME_DAYS));
  await db
    .update(groupMembers)
    .set({ aliasMutedUntil: null })
    .where(lte(groupMembers.aliasMutedUntil, clock()));
}
