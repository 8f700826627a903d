import { z } from 'zod';
import { defineEndpoint, defineSocketRequest } from '../contracts';
import { count, nothing, timestamp, uuid } from '../fields';
import { claimOutcome, share } from './bag';
import { statementEntry, userAccount, userBalances } from './ledger';
import { SPENDING_RATE, WALLET_READ_RATE } from './limits';

export const readBalances = defineEndpoint({
  method: 'GET',
  path: '/wallet',
  input: nothing,
  output: userBalances,
  rate: WALLET_READ_RATE,
});

/** Newest first. `next` is the `before` of the following page. */
export const readStatement = defineEndpoint({
  method: 'GET',
  path: '/wallet/:account/entries',
  input: z.object({ account: userAccount, before: z.coerce.number().pipe(count).optional() }),
  output: z.object({ entries: z.array(statementEntry), next: count.optional() }),
  rate: WALLET_READ_RATE,
});
export type StatementQuery = z.infer<typeof readStatement.input>;

/** An order that is repeated under its id is paid for once. */
const order = z.object({ orderId: uuid });

/** The id of the gift or bag, which is also that of its message. */
const paid = z.object({ id: uuid });

export const sendGift = defineEndpoint({
  method: 'POST',
  path: '/gifts',
  input: order.extend({
    groupId: uuid.optional(),
    /** A seat of the group, or else a contact's account. */
    to: uuid,
    giftItemId: z.string().max(64),
    /** The price that the giver was shown. */
    coins: z.int().positive(),
  }),
  output: paid,
  rate: SPENDING_RATE,
});
export type GiftOrder = z.infer<typeof sendGift.input>;

export const sendBag = defineEndpoint({
  method: 'POST',
  path: '/bags',
  input: order.extend({ groupId: uuid, totalCoins: z.number(), shares: z.number() }),
  output: paid,
  rate: SPENDING_RATE,
});
export type BagOrder = z.infer<typeof sendBag.input>;

const ofBag = z.object({ bagId: uuid });

/** Asking again answers with the same share. */
export const claimShare = defineSocketRequest({
  name: 'bag.claim',
  input: ofBag,
  output: claimOutcome,
  rate: WALLET_READ_RATE,
});

export const listClaims = defineEndpoint({
  method: 'GET',
  path: '/bags/:bagId/claims',
  input: ofBag,
  output: claimOutcome.extend({
    totalCoins: count,
    shares: count,
    remainingCoins: count,
    expiresAt: timestamp,
    /** In the order of claiming. Nobody is the luckiest while the bag is open. */
    claims: z.array(share.extend({ claimedAt: timestamp, luckiest: z.boolean() })),
  }),
  rate: WALLET_READ_RATE,
});
export type BagClaims = z.infer<typeof listClaims.output>;
