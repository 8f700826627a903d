import type { AccountChanges } from '@waxwing/shared/accounts/endpoints';
import { profileChanged } from '@waxwing/shared/accounts/events';
import { account, type Account } from '@waxwing/shared/accounts/profile';
import { parseNickname, parsePublicId } from '@waxwing/shared/accounts/typed';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { users } from '../db/schema/accounts';
import { databaseErrorOf, type Transaction } from '../db/transaction';
import { lockUser, profileOf, watcherDeviceIds, type User } from './queries';

export async function readAccount({ db }: Context, userId: string): Promise<Account> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('UNAUTHORIZED');
  return account.parse(user);
}

function revise(user: User, changes: AccountChanges) {
  const publicId = parsePublicId(changes.publicId ?? user.publicId);
  const keepsId = publicId === user.publicId;
  if (!keepsId && !user.canChangeId) throw new Refusal('ID_ALREADY_CHANGED');
  return {
    publicId,
    canChangeId: user.canChangeId && keepsId,
    nickname: changes.nickname === undefined ? user.nickname : parseNickname(changes.nickname),
    whoCanAddMe: changes.whoCanAddMe ?? user.whoCanAddMe,
  };
}

function refuseTakenId(error: unknown): never {
  const isTaken = databaseErrorOf(error)?.constraint === 'users_public_id_key';
  throw isTaken ? new Refusal('ID_TAKEN') : error;
}

export const changeAccount = (context: Context, { userId }: Caller, changes: AccountChanges) =>
  reviseUser(context, userId, (user) => revise(user, changes));

type Revise = (user: User, tx: Transaction) => Partial<User> | Promise<Partial<User>>;

export const reviseUser = (context: Context, userId: string, revisionOf: Revise) =>
  context.transact((tx) => reviseUserWithin(context, tx, userId, revisionOf));

/** Changes an account, and tells those who list it if they can see the change. */
export async function reviseUserWithin(
  { relay }: Context,
  tx: Transaction,
  userId: string,
  revisionOf: Revise,
): Promise<Account> {
  const before = await lockUser(tx, userId);
  const revision = await revisionOf(before, tx);
  await tx.update(users).set(revision).where(eq(users.id, userId)).catch(refuseTakenId);

  const after = { ...before, ...revision };
  if (!isEqual(profileOf(before), profileOf(after))) {
    await relay.append(tx, await watcherDeviceIds(tx, userId), profileChanged, profileOf(after));
  }
  return account.parse(after);
}
