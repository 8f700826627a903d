import { parseAddress } from '@waxwing/shared/accounts/address';
import { parsePublicId } from '@waxwing/shared/accounts/typed';
import { Refusal } from '@waxwing/shared/errors';
import type { AccountRecord } from '@waxwing/shared/support/records';
import { eq, or } from 'drizzle-orm';
import { attempt, compact } from 'es-toolkit';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { reports, suspensions } from '../db/schema/support';
import { balancesOf } from '../wallet/statement';
import { viewOnRecord, type Operator } from './audit';

export async function findAccount(context: Context, operator: Operator, name: string) {
  const [, hasId] = attempt(() => eq(users.publicId, parsePublicId(name)));
  const [, hasAddress] = attempt(() => eq(users.address, parseAddress(name).value));
  const readings = compact([hasId, hasAddress]);
  if (readings.length === 0) {
    const message = 'Type a user ID, an e-mail address, or a mobile number that starts with +.';
    throw new Refusal('BAD_REQUEST', { message });
  }

  const [found, another] = await context.db
    .select({ userId: users.id })
    .from(users)
    .where(or(...readings));
  if (!found) throw new Refusal('NOT_FOUND', { message: 'No account has this ID or address.' });
  // Digits that start with 00 can be one account's ID and another's number.
  if (another) {
    const message = 'This is both an ID and a phone number. Start it with @ or with +.';
    throw new Refusal('BAD_REQUEST', { message });
  }
  await viewOnRecord(context, operator, found.userId);
  return found;
}

export async function readAccountRecord(
  context: Context,
  operator: Operator,
  userId: string,
): Promise<AccountRecord> {
  const { db } = context;
  const { id, publicId, nickname, createdAt } = await viewOnRecord(context, operator, userId);
  const [[suspension], timesReported, balances] = await Promise.all([
    db.select().from(suspensions).where(eq(suspensions.userId, userId)),
    db.$count(reports, eq(reports.accusedId, userId)),
    balancesOf(db, userId),
  ]);
  const suspendedSince = suspension?.since ?? null;
  return { id, publicId, nickname, createdAt, suspendedSince, timesReported, balances };
}
