import { randomUUID } from 'node:crypto';
import { parseAddress } from '@waxwing/shared/accounts/address';
import type { Verified } from '@waxwing/shared/accounts/endpoints';
import { parseCode } from '@waxwing/shared/accounts/typed';
import { Refusal } from '@waxwing/shared/errors';
import type { Context } from '../context';
import { findOrCreateUser } from '../users/sign-up';
import { issueCode, spendCode } from './codes';
import { courierFor, type Couriers } from './delivery';
import { startSession } from './sessions';

/** Never reads the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode(context: Context, couriers: Couriers, typedAddress: string) {
  const address = parseAddress(typedAddress);
  const deliver = courierFor(couriers, address);
  const code = await issueCode(context, address);
  try {
    await deliver(code);
  } catch (error) {
    // A mail server's refusal quotes the recipient.
    const reason = String(error).replaceAll(address.value, '(address)');
    context.log.warn({ reason, kind: address.kind }, 'could not deliver a sign-in code');
    throw new Refusal('CODE_NOT_SENT');
  }
}

export async function signIn(
  context: Context,
  input: { address: string; code: string; attemptId?: string },
): Promise<Verified> {
  const address = parseAddress(input.address);
  await spendCode(context, address, parseCode(input.code), input.attemptId ?? randomUUID());
  return startSession(context, await findOrCreateUser(context, address));
}
