import { requestDeclined, requestsChanged } from '@waxwing/shared/groups/events';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { and, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { isAnyOf } from '../db/many';
import { users } from '../db/schema/accounts';
import { groupMembers } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { deviceIdsOf } from '../users/queries';
import { requireSealer } from './log-reader';
import { disclose, profileColumns } from './members';
import { isIn, requireAdmin } from './membership';

const sponsoringLink = sql`${groupMembers.newcomer} #>> '{voucher,link}'`;
const sponsoringSeat = sql`${groupMembers.newcomer} #>> '{voucher,seat}'`;

export const isSponsoredBy = (linksOrSeats: string[]) =>
  isAnyOf(sql`coalesce(${sponsoringLink}, ${sponsoringSeat})`, linksOrSeats);

const accountsOf = (rows: { userId: string }[]) => rows.map(({ userId }) => userId);

export async function announceRequests({ relay }: Context, tx: Transaction, groupId: string) {
  const admins = await tx
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(and(isIn(groupId, 'active'), ne(groupMembers.role, 'member')));
  const deviceIds = await deviceIdsOf(tx, accountsOf(admins));
  tx.afterCommit(() => relay.notify(deviceIds, requestsChanged, { groupId }));
}

export async function dropRequests(
  context: Context,
  tx: Transaction,
  groupId: string,
  which?: SQL,
) {
  await context.relay.lock(tx, [groupId]);
  const isDropped = and(isIn(groupId, 'requested'), which);
  const account = { userId: groupMembers.userId };
  const strangers = await tx
    .delete(groupMembers)
    .where(and(isDropped, isNull(groupMembers.leftAt)))
    .returning(account);
  const formerMembers = await tx
    .update(groupMembers)
    .set({ state: 'removed', newcomer: null })
    .where(isDropped)
    .returning(account);
  const userIds = accountsOf([...strangers, ...formerMembers]);
  if (userIds.length === 0) return;
  const deviceIds = await deviceIdsOf(tx, userIds);
  await context.relay.append(tx, deviceIds, requestDeclined, { groupId }, { lasting: true });
  await announceRequests(context, tx, groupId);
}

export const withdrawRequest = (context: Context, { userId }: Caller, groupId: string) =>
  context.transact((tx) => dropRequests(context, tx, groupId, eq(groupMembers.userId, userId)));

export async function declineRequests(
  context: Context,
  caller: Caller,
  { groupId, seatIds }: { groupId: string; seatIds: string[] },
) {
  await requireAdmin(context.db, groupId, caller);
  const which = isAnyOf(groupMembers.seatId, seatIds);
  await context.transact((tx) => dropRequests(context, tx, groupId, which));
}

async function oldestRequests(context: Context, groupId: string, which?: SQL) {
  const rows = await context.db
    .select({
      ...profileColumns,
      newcomer: groupMembers.newcomer,
      requestedAt: groupMembers.joinedAt,
    })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(isIn(groupId, 'requested'), which))
    .orderBy(groupMembers.joinedAt)
    .limit(MAX_SEATS_PER_ENTRY);
  return rows.flatMap(({ newcomer, requestedAt, ...row }) =>
    newcomer ? { ...disclose(context, row, true), newcomer, requestedAt } : [],
  );
}

export async function listRequests(context: Context, caller: Caller, groupId: string) {
  const { db } = context;
  await requireAdmin(db, groupId, caller);
  const requests = await oldestRequests(context, groupId);
  return { requests, total: await db.$count(groupMembers, isIn(groupId, 'requested')) };
}

export async function listWaiting(context: Context, caller: Caller, groupId: string) {
  const roster = await requireSealer(context.db, groupId, caller);
  if (roster.settings.approveJoins) return { newcomers: [] };
  const waiting = await oldestRequests(context, groupId, isNotNull(sponsoringLink));
  return { newcomers: waiting.map(({ newcomer }) => newcomer) };
}
