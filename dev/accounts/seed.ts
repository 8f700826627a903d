import { randomUUID } from 'node:crypto';
import { signTokens } from '@waxwing/api/auth/tokens';
import type { Context } from '@waxwing/api/context';
import { contacts, devices, sessions, users } from '@waxwing/api/db/schema/accounts';
import { cursors, streams } from '@waxwing/api/db/schema/relay';
import { DAY_MS } from '@waxwing/shared/time';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { chunk, range } from 'es-toolkit';

export interface SeededAccount {
  userId: string;
  deviceId: string;
  token: string;
}

export type Pair = [sender: SeededAccount, reader: SeededAccount];

/** Keeps a statement under PostgreSQL's 65,535 parameters. */
const ROWS_PER_INSERT = 2000;

async function insertEach<Item, Table extends PgTable>(
  { db }: Context,
  table: Table,
  items: Item[],
  toRow: (item: Item) => PgInsertValue<Table>,
) {
  for (const some of chunk(items, ROWS_PER_INSERT)) await db.insert(table).values(some.map(toRow));
}

/** Signed-in accounts of one device each, written straight into the tables. They have no keys. */
export async function seedAccounts(
  context: Context,
  count: number,
  nameOf = (userId: string) => userId.slice(0, 8),
): Promise<SeededAccount[]> {
  const now = context.clock();
  const logins = range(count).map(() => ({
    id: randomUUID(),
    userId: randomUUID(),
    deviceId: randomUUID(),
    rotationId: randomUUID(),
  }));

  await insertEach(context, users, logins, ({ userId }) => ({
    id: userId,
    address: `${userId}@example.com`,
    publicId: userId.replaceAll('-', '').slice(-20),
    nickname: nameOf(userId),
    createdAt: now,
  }));
  await insertEach(context, devices, logins, ({ userId, deviceId }) => ({
    id: deviceId,
    userId,
    identityKey: '',
    lastSeenAt: now,
  }));
  await insertEach(context, sessions, logins, (login) => ({ ...login, expiresAt: now + DAY_MS }));
  await insertEach(context, streams, logins, ({ deviceId }) => ({
    id: deviceId,
    kind: 'device' as const,
  }));
  await insertEach(context, cursors, logins, ({ deviceId }) => ({
    deviceId,
    streamId: deviceId,
    seq: 0,
  }));

  return Promise.all(
    logins.map(async ({ userId, deviceId, ...session }) => {
      const { accessToken } = await signTokens(context, session);
      return { userId, deviceId, token: accessToken };
    }),
  );
}

export function seedContacts(context: Context, pairs: Pair[]) {
  const bothWays = pairs.flatMap(([one, other]): Pair[] => [
    [one, other],
    [other, one],
  ]);
  return insertEach(context, contacts, bothWays, ([owner, contact]) => ({
    ownerId: owner.userId,
    contactId: contact.userId,
    state: 'accepted' as const,
    createdAt: context.clock(),
  }));
}
