import { createHmac, randomInt } from 'node:crypto';
import type { Address } from '@waxwing/shared/accounts/address';
import {
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  DAILY_CODES_PER_ADDRESS,
  HOURLY_CODES_PER_ADDRESS,
  MAX_CODE_GUESSES,
} from '@waxwing/shared/accounts/limits';
import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { signInCodes } from '../db/schema/accounts';

/** A code opens only what it was asked for, so that one given away for less cannot do more. */
export type CodePurpose = 'sign-in' | 'back office' | 'deletion';

/** Keyed, because a plain hash of six digits or of a phone number is undone by trying them all. */
const digest = ({ settings }: Context, ...parts: string[]) =>
  createHmac('sha256', settings.AUTH_SECRET).update(JSON.stringify(parts)).digest('base64');

/** Makes a code that replaces any earlier one for the address and purpose. */
export async function issueCode(context: Context, purpose: CodePurpose, address: Address) {
  const addressHash = digest(context, 'address', address.value);
  await context.limiter.spend('hourly codes', addressHash, HOURLY_CODES_PER_ADDRESS);
  await context.limiter.spend('daily codes', addressHash, DAILY_CODES_PER_ADDRESS);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: digest(context, 'code', address.value, code),
    wrongGuesses: 0,
    usedByAttempt: null,
    expiresAt: context.clock() + CODE_LIFETIME_MS,
  };
  await context.db
    .insert(signInCodes)
    .values({ addressHash: digest(context, purpose, address.value), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  return code;
}

export async function spendCode(
  context: Context,
  purpose: CodePurpose,
  address: Address,
  code: string,
  attemptId: string,
) {
  const ofAddress = eq(signInCodes.addressHash, digest(context, purpose, address.value));

  // The fault is thrown after the commit, or a wrong guess would be rolled back uncounted.
  const fault = await context.transact(async (tx): Promise<ErrorCode | undefined> => {
    const [issued] = await tx.select().from(signInCodes).where(ofAddress).for('update');
    if (!issued || issued.expiresAt <= context.clock()) return 'CODE_EXPIRED';
    if (issued.wrongGuesses >= MAX_CODE_GUESSES) return 'TOO_MANY_GUESSES';
    if (issued.codeHash !== digest(context, 'code', address.value, code)) {
      // As if there were no code, or a guess would show who has just signed in.
      if (issued.usedByAttempt) return 'CODE_EXPIRED';
      const wrongGuesses = issued.wrongGuesses + 1;
      await tx.update(signInCodes).set({ wrongGuesses }).where(ofAddress);
      return 'WRONG_CODE';
    }
    if (issued.usedByAttempt && issued.usedByAttempt !== attemptId) return 'CODE_USED';
    await tx.update(signInCodes).set({ usedByAttempt: attemptId }).where(ofAddress);
    return undefined;
  });
  if (fault) throw new Refusal(fault);
}
