import { z } from 'zod';

// The fields that we read of the Play Developer API's resources.

const time = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const identifiers = z.object({ obfuscatedExternalAccountId: z.string().optional() });

export const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: time.optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: identifiers.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: identifiers.optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: time.optional(),
      offerDetails: z.object({ basePlanId: z.string() }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
export type SubscriptionPurchase = z.infer<typeof subscriptionPurchase>;

export const productPurchase = identifiers.extend({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  testPurchaseContext: z.object({}).optional(),
  productLineItem: z.tuple([
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({
        quantity: z.int().positive().default(1),
        consumptionState: z.string().optional(),
      }),
    }),
  ]),
});
export type ProductPurchase = z.infer<typeof productPurchase>;

/** Without a quantity, the whole purchase is void. */
const voidedPurchase = z.object({ purchaseToken: z.string(), voidedQuantity: z.int().optional() });
export type VoidedPurchase = z.infer<typeof voidedPurchase>;

export const voidedPage = z.object({
  voidedPurchases: z.array(voidedPurchase).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});
