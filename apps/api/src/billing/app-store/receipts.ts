import { isRefusal } from '@waxwing/shared/errors';
import type { Context } from '../../context';
import { recordReport } from '../record';
import { reportOf } from './reports';
import type { AppStoreVerifier } from './verifier';

export async function takeTransaction(
  context: Context,
  verify: AppStoreVerifier,
  jws: string,
  presenterId: string,
) {
  return recordReport(context, reportOf(await verify.transaction(jws)), presenterId);
}

/** Each notification carries its purchase's whole state, so its type need not be read. */
export async function takeNotification(context: Context, verify: AppStoreVerifier, jws: string) {
  const { data } = await verify.notification(jws);
  if (!data?.signedTransactionInfo) return;
  const transaction = await verify.transaction(data.signedTransactionInfo);
  const renewal = data.signedRenewalInfo
    ? await verify.renewalInfo(data.signedRenewalInfo)
    : undefined;
  try {
    await recordReport(context, reportOf(transaction, renewal));
  } catch (error) {
    if (!isRefusal(error, 'TEST_PURCHASE')) throw error;
  }
}
