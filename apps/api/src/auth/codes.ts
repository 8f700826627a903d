import { createHmac, randomInt } from 'node:crypto';
import type { Address } from '@waxwing/shared/accounts/address';
import {
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  DAILY_CODES_PER_ADDRESS,
  DAILY_CODES_PER_NETWORK,
  HOURLY_CODES_PER_NETWORK,
  MAX_CODE_GUESSES,
} from '@waxwing/shared/accounts/limits';
import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { signInCodes } from '../db/schema/accounts';

/** A code opens only what it was asked for, so that one given away for less cannot do more. */
export type CodePurpose = 'sign-in' | 'back office' | 'deletion';

/** Holds one code at a time. */
interface Slot {
  purpose: CodePurpose;
  address: Address;
  askerId?: string;
}

/** Keyed, because a plain hash of six digits or of a phone number is undone by trying them all. */
const digest = ({ settings }: Context, ...parts: string[]) =>
  createHmac('sha256', settings.AUTH_SECRET).update(JSON.stringify(parts)).digest('base64');

const keyOf = (context: Context, { purpose, address, askerId = '' }: Slot) =>
  digest(context, purpose, address.value, askerId);

/** The network's share comes first, so that what it is refused costs the address nothing. */
async function countCode(context: Context, address: Address, network: string) {
  const { limiter } = context;
  const fromNetwork = digest(context, 'address', address.value, network);
  await limiter.spend('hourly codes', fromNetwork, HOURLY_CODES_PER_NETWORK);
  await limiter.spend('daily codes', fromNetwork, DAILY_CODES_PER_NETWORK);
  const fromAnywhere = digest(context, 'address', address.value);
  await limiter.spend('all codes', fromAnywhere, DAILY_CODES_PER_ADDRESS);
}

export async function issueCode(context: Context, slot: Slot, network: string) {
  const { address } = slot;
  await countCode(context, address, network);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: digest(context, 'code', address.value, code),
    wrongGuesses: 0,
    usedByAttempt: null,
    expiresAt: context.clock() + CODE_LIFETIME_MS,
  };
  await context.db
    .insert(signInCodes)
    .values({ addressHash: keyOf(context, slot), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  return code;
}

export async function spendCode(context: Context, slot: Slot, code: string, attemptId: string) {
  const { address } = slot;
  const ofAddress = eq(signInCodes.addressHash, keyOf(context, slot));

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
