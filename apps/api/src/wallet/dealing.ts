import { rangeOfNextShare } from '@waxwing/shared/wallet/bag';
import { bagChanged } from '@waxwing/shared/wallet/events';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { luckyBagClaims, luckyBags } from '../db/schema/wallet';
import type { Transaction } from '../db/transaction';
import { seatProfiles } from '../groups/members';
import type { LuckyBag } from './bags';
import { credit, debit, post, type Transfer } from './ledger';

export interface Claimant {
  userId: string;
  seatId: string;
}

function draw(bag: LuckyBag, claimants: Claimant[]) {
  let { remainingCoins, remainingShares } = bag;
  const claims = claimants.slice(0, remainingShares).map(({ userId, seatId }) => {
    const { least, most } = rangeOfNextShare(remainingCoins, remainingShares);
    const coins = randomInt(least, most + 1);
    const position = bag.shares - remainingShares;
    remainingCoins -= coins;
    remainingShares -= 1;
    return { bagId: bag.id, position, userId, seatId, coins };
  });
  const state = remainingShares > 0 ? 'open' : 'emptied';
  return { claims, remainingCoins, progress: { state, remainingShares } as const };
}

const payout = ({
  bagId,
  userId,
  coins,
}: {
  bagId: string;
  userId: string;
  coins: number;
}): Transfer => ({
  kind: 'claim',
  key: `${bagId}:${userId}`,
  subjectId: bagId,
  coins,
  ...debit('bag', bagId),
  ...credit('coins', userId),
});

/** Gives the claimants a share each, in order and while shares last. The bag's group is locked. */
export async function deal(
  context: Context,
  tx: Transaction,
  bag: LuckyBag,
  claimants: Claimant[],
) {
  const { id: bagId, groupId } = bag;
  const { claims, remainingCoins, progress } = draw(bag, claimants);
  const last = claims.at(-1);
  if (!last) return { claims, progress };

  const claimedAt = context.clock();
  await tx.insert(luckyBagClaims).values(claims.map((claim) => ({ ...claim, claimedAt })));
  await tx
    .update(luckyBags)
    .set({ ...progress, remainingCoins })
    .where(eq(luckyBags.id, bagId));
  await context.relay.append(tx, [groupId], bagChanged, {
    ...progress,
    bagId,
    latest: { seatId: last.seatId, coins: last.coins },
    profiles: await seatProfiles(context, tx, groupId, [last.seatId]),
  });
  await post(context, tx, ...claims.map(payout));
  return { claims, progress };
}
