import { Refusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import type { Report } from './report';

/** The first of the candidates that is still an account. With none, the purchase waits for one. */
export async function chooseOwner(
  { settings }: Context,
  tx: Transaction,
  { isTest }: Report,
  candidateIds: (string | null | undefined)[],
) {
  const owner = await firstAccount(tx, candidateIds);
  const isTester = owner && settings.STORE_TESTERS.includes(owner.address);
  if (isTest && !isTester) throw new Refusal('TEST_PURCHASE');
  return owner?.id ?? null;
}

async function firstAccount(tx: Transaction, ids: unknown[]) {
  for (const id of ids.flatMap((candidate) => uuid.safeParse(candidate).data ?? [])) {
    const [user] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
    if (user) return user;
  }
  return undefined;
}
