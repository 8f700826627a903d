import { Refusal } from '@waxwing/shared/errors';
import { z } from 'zod';
import { BUNDLE_ID, type BillingSettings } from '../settings';
import { openSignedData } from './signed-data';

/** A whole refund, in thousandths of a percent. */
export const WHOLE_REVOCATION = 100_000;

/** Not `Xcode` or `LocalTesting`, whose transactions anyone can make. */
const environment = z.enum(['Production', 'Sandbox']);

const bundleId = z.literal(BUNDLE_ID);

const transaction = z.object({
  bundleId,
  environment,
  signedDate: z.int(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  quantity: z.int().positive(),
  purchaseDate: z.int(),
  expiresDate: z.int().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
  isUpgraded: z.boolean().optional(),
  revocationDate: z.int().optional(),
  revocationPercentage: z.int().min(0).max(WHOLE_REVOCATION).optional(),
});
export type AppStoreTransaction = z.infer<typeof transaction>;

const renewalInfo = z.object({
  environment,
  autoRenewStatus: z.int(),
  autoRenewProductId: z.string().optional(),
  gracePeriodExpiresDate: z.int().optional(),
});
export type RenewalInfo = z.infer<typeof renewalInfo>;

const notificationData = z.object({
  bundleId,
  environment,
  appAppleId: z.int().optional(),
  signedTransactionInfo: z.string().optional(),
  signedRenewalInfo: z.string().optional(),
});

export interface AppStoreVerifier {
  transaction: (jws: string) => Promise<AppStoreTransaction>;
  renewalInfo: (jws: string) => Promise<RenewalInfo>;
  /** Some notifications concern no one purchase, and have no `data`. */
  notification: (jws: string) => Promise<{ data?: z.infer<typeof notificationData> }>;
}

export function appStoreVerifier(
  { APP_STORE_APP_ID: appId }: Pick<BillingSettings, 'APP_STORE_APP_ID'>,
  rootFingerprint: string,
): AppStoreVerifier | undefined {
  if (!appId) return undefined;

  const opening =
    <Payload>(schema: z.ZodType<Payload>) =>
    async (jws: string) => {
      try {
        return schema.parse(await openSignedData(jws, rootFingerprint));
      } catch {
        throw new Refusal('BAD_RECEIPT');
      }
    };

  // The sandbox names no app id.
  const ownData = notificationData.refine(
    (data) => data.environment === 'Sandbox' || data.appAppleId === appId,
  );
  return {
    transaction: opening(transaction),
    renewalInfo: opening(renewalInfo),
    notification: opening(z.object({ data: ownData.optional() })),
  };
}
