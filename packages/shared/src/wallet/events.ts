import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { count, nothing, timestamp, uuid } from '../fields';
import { seatProfile } from '../groups/post-header';
import { bagProgress, share } from './bag';

// People are named by account in a direct chat, and only ever by seat in a group.

const present = z.discriminatedUnion('type', [
  z.object({ type: z.literal('gift'), giftItemId: z.string(), coins: count, to: uuid }),
  z.object({ type: z.literal('luckybag'), totalCoins: count, shares: count, expiresAt: timestamp }),
]);

/** Something bought with coins that shows in a chat. */
export type Present = z.infer<typeof present>;

const profiles = z.record(uuid, seatProfile).optional();

/** Written by the transaction that takes the coins. Nothing else puts a present in a chat. */
export const presentPaid = defineEvent(
  'present.paid',
  z.object({
    id: uuid,
    groupId: uuid.optional(),
    from: uuid,
    present,
    profiles,
    /** In the copy for a giver's or recipient's own devices: which of the two reads it. */
    you: uuid.optional(),
    /** In those copies: its time in the chat. */
    at: timestamp.optional(),
    /** In the giver's copy. */
    orderId: uuid.optional(),
  }),
);
export type PresentPaid = z.infer<typeof presentPaid.data>;

/** In the group's stream: one for each batch of claims, and one if the bag expires. */
export const bagChanged = defineEvent(
  'bag.changed',
  bagProgress.extend({ bagId: uuid, latest: share.optional(), profiles }),
);

/** To the devices of an account. It holds no figures, since notices can overtake each other. */
export const balancesChanged = defineNotice('wallet.changed', nothing);
