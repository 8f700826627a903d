import { findListed, type CoinPack, type Plan } from '@waxwing/shared/billing/products';
import { Refusal } from '@waxwing/shared/errors';
import type { CoinsReport, PlanReport, Report } from '../report';
import { WHOLE_REVOCATION, type AppStoreTransaction, type RenewalInfo } from './verifier';

const sourceOf = ({ appAccountToken, environment, signedDate }: AppStoreTransaction) => ({
  store: 'app_store' as const,
  buyerId: appAccountToken,
  isTest: environment !== 'Production',
  reportedAt: signedDate,
});

function coinsReport(transaction: AppStoreTransaction, pack: CoinPack): CoinsReport {
  const { quantity, revocationDate, revocationPercentage = WHOLE_REVOCATION } = transaction;
  const coins = pack.coins * quantity;
  const revoked = revocationDate === undefined ? 0 : revocationPercentage;
  return {
    ...sourceOf(transaction),
    kind: 'coins',
    id: transaction.transactionId,
    quantity,
    coins,
    refundedCoins: Math.floor((coins * revoked) / WHOLE_REVOCATION),
  };
}

function planReport(transaction: AppStoreTransaction, plan: Plan, info?: RenewalInfo): PlanReport {
  const { purchaseDate, signedDate, expiresDate = purchaseDate, isUpgraded } = transaction;
  return {
    ...sourceOf(transaction),
    kind: 'plan',
    id: transaction.originalTransactionId,
    plan,
    // A renewal is charged up to a day before its date, and an upgrade may follow within that day.
    boughtAt: isUpgraded ? 0 : Math.min(purchaseDate, signedDate),
    expiresAt: isUpgraded ? Math.min(expiresDate, signedDate) : expiresDate,
    revoked: transaction.revocationDate !== undefined,
    renewal: info && {
      autoRenew: info.autoRenewStatus === 1,
      nextProductId: info.autoRenewProductId ?? null,
      graceEndsAt: info.gracePeriodExpiresDate ?? null,
    },
  };
}

export function reportOf(transaction: AppStoreTransaction, info?: RenewalInfo): Report {
  const product = findListed('app_store', transaction);
  if (!product) throw new Refusal('BAD_RECEIPT');
  return 'coins' in product
    ? coinsReport(transaction, product)
    : planReport(transaction, product, info);
}
