import { Refusal } from '@waxwing/shared/errors';
import type { BagProgress, ClaimOutcome } from '@waxwing/shared/wallet/bag';
import { and, eq, lte } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { batched } from '../db/batcher';
import type { Database } from '../db/connection';
import { isAnyOf } from '../db/many';
import { groupMembers } from '../db/schema/groups';
import { luckyBagClaims } from '../db/schema/wallet';
import { isIn } from '../groups/membership';
import { readBag, type LuckyBag } from './bags';
import { deal } from './dealing';

/** More claims share a transaction; fewer hold the group's posts back for less time. */
const MAX_BATCH_CLAIMS = 2000;

/** Of some accounts, those that may claim from a bag, and of all accounts, those that have. */
interface Standings {
  seatIds: Map<string, string>;
  winnings: Map<string | null, number>;
}

async function readStandings(db: Database, bag: LuckyBag, userIds: string[]): Promise<Standings> {
  const { userId, seatId, joinedAt } = groupMembers;
  const members = await db
    .select({ userId, seatId })
    .from(groupMembers)
    .where(
      and(isIn(bag.groupId, 'active'), isAnyOf(userId, userIds), lte(joinedAt, bag.createdAt)),
    );
  const claims = await db
    .select({ userId: luckyBagClaims.userId, coins: luckyBagClaims.coins })
    .from(luckyBagClaims)
    .where(eq(luckyBagClaims.bagId, bag.id));
  return {
    seatIds: new Map(members.map((member) => [member.userId, member.seatId])),
    winnings: new Map(claims.map((claim) => [claim.userId, claim.coins])),
  };
}

const outcomesFor = (
  userIds: string[],
  { state, remainingShares }: BagProgress,
  { seatIds, winnings }: Standings,
) =>
  userIds.map((userId) =>
    seatIds.has(userId) ? { state, remainingShares, won: winnings.get(userId) } : undefined,
  );

async function claimTogether(context: Context, bagId: string, userIds: string[]) {
  const { db, clock, relay } = context;
  // A closed bag never opens again, so those who come too late need no lock.
  const seen = await readBag(db, bagId, clock());
  if (seen.state !== 'open')
    return outcomesFor(userIds, seen, await readStandings(db, seen, userIds));

  return context.transact(async (tx) => {
    await relay.lock(tx, [seen.groupId]);
    const bag = await readBag(tx, bagId, clock());
    const standings = await readStandings(tx, bag, userIds);
    if (bag.state !== 'open') return outcomesFor(userIds, bag, standings);

    const claimants = uniq(userIds).flatMap((userId) => {
      const seatId = standings.seatIds.get(userId);
      return seatId && !standings.winnings.has(userId) ? { userId, seatId } : [];
    });
    const { claims, progress } = await deal(context, tx, bag, claimants);
    for (const { userId, coins } of claims) standings.winnings.set(userId, coins);
    return outcomesFor(userIds, progress, standings);
  });
}

/** Claims on one bag share a transaction. Each bag has its own line, so no group delays another. */
export function createClaiming(context: Context) {
  const openLine = (bagId: string) => ({
    waiting: 0,
    join: batched(MAX_BATCH_CLAIMS, (userIds: string[]) => claimTogether(context, bagId, userIds)),
  });
  const lines = new Map<string, ReturnType<typeof openLine>>();

  return async ({ userId }: Caller, bagId: string): Promise<ClaimOutcome> => {
    const line = lines.get(bagId) ?? openLine(bagId);
    lines.set(bagId, line);
    line.waiting += 1;
    const outcome = await line.join(userId).finally(() => {
      line.waiting -= 1;
      if (line.waiting === 0) lines.delete(bagId);
    });
    if (!outcome) throw new Refusal('BAG_NOT_FOR_YOU');
    return outcome;
  };
}
