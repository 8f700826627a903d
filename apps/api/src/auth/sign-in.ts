import { randomUUID } from 'node:crypto';
import { parseAddress } from '@waxwing/shared/accounts/address';
import type { CodeRequest, Verified } from '@waxwing/shared/accounts/endpoints';
import { parseCode } from '@waxwing/shared/accounts/typed';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { suspensions } from '../db/schema/support';
import { findOrCreateUser } from '../users/sign-up';
import { codeWording } from './code-wording';
import { issueCode, spendCode, type CodePurpose } from './codes';
import { courierFor, type Couriers } from './delivery';
import { startSession } from './sessions';

export type Asking = CodeRequest & { network: string };

interface CodeAttempt extends CodeRequest {
  code: string;
  attemptId?: string;
}

/** Never reads the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode(
  context: Context,
  couriers: Couriers,
  purpose: CodePurpose,
  { address: typedAddress, askerId, language, network }: Asking,
) {
  const address = parseAddress(typedAddress);
  const deliver = courierFor(couriers, codeWording(purpose, language), address);
  const code = await issueCode(context, { purpose, address, askerId }, network);
  try {
    await deliver(code);
  } catch (error) {
    // A mail server's refusal quotes the recipient.
    const reason = String(error).replaceAll(address.value, '(address)');
    context.log.warn({ reason, kind: address.kind }, 'could not deliver a sign-in code');
    throw new Refusal('CODE_NOT_SENT');
  }
}

/** Spends the code, and answers with the address that it shows the caller to hold. */
export async function proveAddress(context: Context, purpose: CodePurpose, attempt: CodeAttempt) {
  const { code, askerId, attemptId = randomUUID() } = attempt;
  const address = parseAddress(attempt.address);
  await spendCode(context, { purpose, address, askerId }, parseCode(code), attemptId);
  return address;
}

export async function signIn(context: Context, attempt: CodeAttempt): Promise<Verified> {
  const userId = await findOrCreateUser(context, await proveAddress(context, 'sign-in', attempt));
  if ((await context.db.$count(suspensions, eq(suspensions.userId, userId))) > 0) {
    throw new Refusal('ACCOUNT_SUSPENDED');
  }
  return startSession(context, userId);
}
