import { z } from 'zod';
import { defineEndpoint } from '../contracts';
import { nothing, timestamp } from '../fields';
import { MINUTE_MS } from '../time';
import { store } from './products';
import { tier } from './tiers';

/** About twice an App Store transaction with its three certificates. */
const MAX_RECEIPT_LENGTH = 12_000;

/** A notification wraps two more signed values, each with the same certificates. */
const MAX_NOTIFICATION_BYTES = 64 * 1024;

const subscription = z.object({
  store,
  productId: z.string(),
  tier: tier.exclude(['none']),
  state: z.enum(['active', 'grace', 'expired', 'revoked']),
  /** During grace, the end of the grace. */
  expiresAt: timestamp,
  autoRenew: z.boolean(),
  /** The plan that the next renewal buys, where the store has said. */
  nextProductId: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscription>;

export const isRunning = ({ state }: Subscription) => state === 'active' || state === 'grace';

/** The one that gives the badge or, if none does, the last that did. */
export const getSubscription = defineEndpoint({
  method: 'GET',
  path: '/billing/subscription',
  input: nothing,
  output: z.object({ subscription: subscription.nullable() }),
  rate: { count: 120, perMs: MINUTE_MS },
});

/** `otherAccount`: it is recorded too, but for the account that made it. */
const receiptOutcome = z.enum(['recorded', 'pending', 'otherAccount']);
export type ReceiptOutcome = z.infer<typeof receiptOutcome>;

export const presentReceipt = defineEndpoint({
  method: 'POST',
  path: '/billing/receipts',
  input: z.object({
    store,
    /** Only says where to ask Play. What was bought is the store's word. */
    productId: z.string().max(100),
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^\w[\w.-]*$/, 'Expected a signed transaction or a purchase token'),
  }),
  output: z.object({ outcome: receiptOutcome }),
  rate: { count: 30, perMs: MINUTE_MS },
});

export const appStoreNotification = defineEndpoint({
  method: 'POST',
  path: '/billing/app-store/notifications',
  input: z.object({ signedPayload: z.string() }),
  output: nothing,
  maxBodyBytes: MAX_NOTIFICATION_BYTES,
  rate: { count: 600, perMs: MINUTE_MS },
});
