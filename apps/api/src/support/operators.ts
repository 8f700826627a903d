import { createHmac, randomBytes } from 'node:crypto';
import { parseAddress } from '@waxwing/shared/accounts/address';
import { Refusal } from '@waxwing/shared/errors';
import type { EnteredCode } from '@waxwing/shared/support/endpoints';
import { OPERATOR_SESSION_LIFETIME_MS } from '@waxwing/shared/support/limits';
import { and, eq, gt } from 'drizzle-orm';
import type { Couriers } from '../auth/delivery';
import { proveAddress, sendCode, type Asking } from '../auth/sign-in';
import type { Context } from '../context';
import { operatorSessions } from '../db/schema/support';
import { record, type Operator } from './audit';

const hashOf = ({ settings }: Context, token: string) =>
  createHmac('sha256', settings.AUTH_SECRET).update(token).digest('base64');

const isOperator = ({ settings }: Context, email: string) =>
  settings.OPERATOR_EMAILS.includes(email);

/** Any address gets its code, so that only its holder can learn whether it is an operator's. */
export async function sendOperatorCode(context: Context, couriers: Couriers, asking: Asking) {
  if (parseAddress(asking.address).kind !== 'email') throw new Refusal('BAD_EMAIL');
  await sendCode(context, couriers, 'back office', asking);
}

export async function signOperatorIn(context: Context, entered: EnteredCode) {
  const { value: email } = await proveAddress(context, 'back office', entered);
  if (!isOperator(context, email)) {
    throw new Refusal('FORBIDDEN', { message: 'This address is not on the list of operators.' });
  }
  const token = randomBytes(32).toString('base64url');
  const expiresAt = context.clock() + OPERATOR_SESSION_LIFETIME_MS;
  await context.transact(async (tx) => {
    await tx
      .insert(operatorSessions)
      .values({ tokenHash: hashOf(context, token), email, expiresAt });
    await record(context, tx, { email }, { action: 'signed_in' });
  });
  return { token, email };
}

/** Asks the settings every time, so that taking someone off the list ends their sessions. */
export async function findOperator(context: Context, token: string): Promise<Operator> {
  const { tokenHash, expiresAt, email } = operatorSessions;
  const [operator] = await context.db
    .select({ email })
    .from(operatorSessions)
    .where(and(eq(tokenHash, hashOf(context, token)), gt(expiresAt, context.clock())));
  if (!operator || !isOperator(context, operator.email)) throw new Refusal('UNAUTHORIZED');
  return operator;
}

/** In every browser, so that it is also the remedy for one left open elsewhere. */
export async function signOperatorOut({ db }: Context, { email }: Operator) {
  await db.delete(operatorSessions).where(eq(operatorSessions.email, email));
}
