import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Database } from '../db/connection';
import { isAnyOf } from '../db/many';
import { contacts, devices, users } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';

export type User = typeof users.$inferSelect;

/** What others may see of a user: of a row, or of the table as a selection. */
export const profileOf = <Source extends User | typeof users>(user: Source) =>
  pick(user, ['id', 'publicId', 'nickname', 'avatarId', 'tier', 'tierExpiresAt']);

/** Changes to an account's profile, devices and contacts take turns on its row. */
export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new Refusal('NOT_FOUND');
  return user;
}

export async function deviceIdsOf(db: Database, userIds: readonly string[]) {
  const rows = await db
    .select({ id: devices.id })
    .from(devices)
    .where(isAnyOf(devices.userId, userIds));
  return rows.map(({ id }) => id);
}

/** The devices of all who list this user, blocked or not: silence would give a block away. */
export async function watcherDeviceIds(db: Database, userId: string) {
  const rows = await db
    .select({ id: devices.id })
    .from(contacts)
    .innerJoin(devices, eq(devices.userId, contacts.ownerId))
    .where(eq(contacts.contactId, userId));
  return rows.map(({ id }) => id);
}
