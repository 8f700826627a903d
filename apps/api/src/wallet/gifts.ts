import { Refusal } from '@waxwing/shared/errors';
import type { GiftOrder } from '@waxwing/shared/wallet/endpoints';
import { findGiftItem, maySend } from '@waxwing/shared/wallet/gift-items';
import { tierOf } from '../billing/badges';
import { contactStateOf } from '../contacts/queries';
import type { Caller, Context } from '../context';
import { giftTransfers } from '../db/schema/wallet';
import type { Transaction } from '../db/transaction';
import { requireMember } from '../groups/membership';
import { deviceIdsOf } from '../users/queries';
import { admitGiver, deliver, type Party } from './delivery';
import { credit } from './ledger';
import { fillOnce, type Sale } from './orders';

interface Parties {
  giver: Party;
  recipient: Party;
  blocked?: boolean;
}

async function findParties(
  context: Context,
  tx: Transaction,
  userId: string,
  { groupId, to }: GiftOrder,
): Promise<Parties> {
  // Blocks do not reach into groups, where a refusal would tie a seat to an account.
  if (groupId) {
    const { giver } = await admitGiver(context, tx, groupId, userId);
    return { giver, recipient: (await requireMember(tx, groupId, { seatId: to })).member };
  }
  if ((await contactStateOf(tx, userId, to)) !== 'accepted') throw new Refusal('NOT_A_CONTACT');
  const blocked = (await contactStateOf(tx, to, userId)) !== 'accepted';
  return { giver: { userId }, recipient: { userId: to }, blocked };
}

async function giveGift(context: Context, sale: Sale, userId: string, order: GiftOrder) {
  const { tx, id } = sale;
  const { orderId, groupId, to, giftItemId, coins } = order;
  const item = findGiftItem(giftItemId);
  if (item?.coinCost !== coins) throw new Refusal('GIFT_UNAVAILABLE');
  if (!maySend(await tierOf(tx, userId, context.clock()), item)) throw new Refusal('GIFT_RESERVED');
  const { giver, recipient, blocked } = await findParties(context, tx, userId, order);
  const toId = recipient.userId;
  if (toId === userId) throw new Refusal('GIFT_TO_SELF');

  const present = { type: 'gift', giftItemId, coins, to } as const;
  const createdAt = await deliver(context, sale, { orderId, groupId, present, giver, recipient });
  await tx
    .insert(giftTransfers)
    .values({ id, fromId: userId, toId, groupId, giftItemId, coins, createdAt });
  await sale.pay({ coins, ...credit('gifts', toId) });
  // This undoes it all. It comes last, so that an empty wallet cannot be used to look for a block.
  if (blocked) throw new Refusal('GIFT_UNDELIVERABLE');
}

export async function sendGift(context: Context, { userId }: Caller, order: GiftOrder) {
  const { orderId, groupId, to } = order;
  const streamIds = groupId ? [groupId] : await deviceIdsOf(context.db, [userId, to]);
  return fillOnce(context, { kind: 'gift', userId, orderId, streamIds }, (sale) =>
    giveGift(context, sale, userId, order),
  );
}
