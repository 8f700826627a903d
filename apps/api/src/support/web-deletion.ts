import type { EnteredCode } from '@waxwing/shared/support/endpoints';
import { eq } from 'drizzle-orm';
import { proveAddress } from '../auth/sign-in';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { eraseAccount } from '../users/deletion';

/** For someone without their phone. Whoever holds the address could start over and delete anyway. */
export async function eraseByCode(context: Context, entered: EnteredCode) {
  const address = await proveAddress(context, 'deletion', entered);
  const [user] = await context.db.select().from(users).where(eq(users.address, address.value));
  if (user) await eraseAccount(context, user.id);
  return { hadAccount: user !== undefined };
}
