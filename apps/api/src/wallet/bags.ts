import { Refusal } from '@waxwing/shared/errors';
import { checkBagCoins, checkShares } from '@waxwing/shared/wallet/bag';
import type { BagClaims, BagOrder } from '@waxwing/shared/wallet/endpoints';
import { BAG_LIFETIME_MS } from '@waxwing/shared/wallet/limits';
import { and, eq, lt } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { luckyBagClaims, luckyBags } from '../db/schema/wallet';
import { requireMember } from '../groups/membership';
import { admitGiver, deliver } from './delivery';
import { credit } from './ledger';
import { fillOnce } from './orders';

export type LuckyBag = typeof luckyBags.$inferSelect;

export function sendBag(context: Context, { userId }: Caller, order: BagOrder) {
  const { orderId, groupId } = order;
  return fillOnce(context, { kind: 'bag', userId, orderId, streamIds: [groupId] }, async (sale) => {
    const { tx, id } = sale;
    const { giver, memberCount } = await admitGiver(context, tx, groupId, userId);
    const shares = checkShares(order.shares, memberCount);
    const totalCoins = checkBagCoins(order.totalCoins, shares);

    const bag = { totalCoins, shares, expiresAt: context.clock() + BAG_LIFETIME_MS };
    const present = { type: 'luckybag', ...bag } as const;
    await tx.insert(luckyBags).values({
      ...bag,
      id,
      groupId,
      senderId: userId,
      remainingCoins: totalCoins,
      remainingShares: shares,
      state: 'open',
      createdAt: await deliver(context, sale, { orderId, groupId, present, giver }),
    });
    await sale.pay({ coins: totalCoins, ...credit('bag', id) });
  });
}

/** A bag expires on the dot, although the job that refunds it may be up to a minute behind. */
export async function readBag(db: Database, bagId: string, now: number): Promise<LuckyBag> {
  const [bag] = await db.select().from(luckyBags).where(eq(luckyBags.id, bagId));
  if (!bag) throw new Refusal('NOT_FOUND');
  return bag.state === 'open' && now >= bag.expiresAt ? { ...bag, state: 'expired' } : bag;
}

export async function listClaims(
  { db, clock }: Context,
  caller: Caller,
  bagId: string,
): Promise<BagClaims> {
  const bag = await readBag(db, bagId, clock());
  await requireMember(db, bag.groupId, caller);
  const isCounted = lt(luckyBagClaims.position, bag.shares - bag.remainingShares);
  const claims = await db
    .select()
    .from(luckyBagClaims)
    .where(and(eq(luckyBagClaims.bagId, bagId), isCounted))
    .orderBy(luckyBagClaims.position);
  const luckiest = bag.state === 'open' ? undefined : maxBy(claims, ({ coins }) => coins);
  return {
    ...bag,
    won: claims.find(({ userId }) => userId === caller.userId)?.coins,
    claims: claims.map((claim) => ({ ...claim, luckiest: claim === luckiest })),
  };
}
