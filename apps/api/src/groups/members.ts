import { Refusal } from '@waxwing/shared/errors';
import type { MemberProfile } from '@waxwing/shared/groups/endpoints';
import { MEMBER_PAGE_SIZE } from '@waxwing/shared/groups/limits';
import { seesAccounts } from '@waxwing/shared/groups/roster';
import { cleanName, foldTyped } from '@waxwing/shared/text';
import { and, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { keyBy, mapValues, omit } from 'es-toolkit';
import { changeContact } from '../contacts/change';
import { request } from '../contacts/pair';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { isAnyOf } from '../db/many';
import { users } from '../db/schema/accounts';
import { groupMembers } from '../db/schema/groups';
import { findStanding, isSeatedIn, requireMember } from './membership';
import { occupantColumns, profileOf } from './seat-profile';

export const profileColumns = {
  ...occupantColumns,
  state: groupMembers.state,
  account: { id: users.id, publicId: users.publicId },
};

const selectProfiles = (db: Database) =>
  db.select(profileColumns).from(groupMembers).innerJoin(users, eq(users.id, groupMembers.userId));

type ProfileRow = Awaited<ReturnType<typeof selectProfiles>>[number];

/** The one place that decides what a member learns of the account in another seat. */
export function disclose(context: Context, row: ProfileRow, withAccount: boolean): MemberProfile {
  const { seatId, nickname } = row;
  if (row.state === 'removed') return { seatId, nickname };
  const account = withAccount ? row.account : undefined;
  return { seatId, ...profileOf(context, row), account };
}

const profilesOf = (db: Database, groupId: string, seatIds: string[]) =>
  selectProfiles(db).where(
    and(
      eq(groupMembers.groupId, groupId),
      isAnyOf(groupMembers.seatId, seatIds),
      ne(groupMembers.state, 'requested'),
    ),
  );

/** By seat, and fit for every member to see. */
export async function seatProfiles(
  context: Context,
  db: Database,
  groupId: string,
  seatIds: string[],
) {
  const rows = keyBy(await profilesOf(db, groupId, seatIds), ({ seatId }) => seatId);
  return mapValues(rows, (row) => omit(disclose(context, row, false), ['seatId']));
}

/** A former member may ask too, to put names to the history that they keep. */
export async function findMembers(
  context: Context,
  caller: Caller,
  { groupId, seatIds }: { groupId: string; seatIds: string[] },
) {
  const { db } = context;
  const standing = await findStanding(db, groupId, caller);
  const active = standing?.member.state === 'active';
  if (!active && !standing?.member.leftAt) throw new Refusal('NOT_A_MEMBER');
  const withAccounts = active && seesAccounts(standing.roster, standing.member.seat);
  const rows = await profilesOf(db, groupId, seatIds);
  return { members: rows.map((row) => disclose(context, row, withAccounts)) };
}

/** Under protection an ID finds nobody, or searching would tell whether its holder is a member. */
function matches(search: string, withAccounts: boolean) {
  const typed = cleanName(search);
  if (!typed) return undefined;
  const fold = (text: unknown) => sql`lower(normalize(${text}, NFKC) COLLATE "und-x-icu")`;
  const byNickname = sql`strpos(${fold(users.nickname)}, ${fold(typed)}) > 0`;
  const byId = eq(users.publicId, foldTyped(typed).replace(/^@/, ''));
  return withAccounts ? or(byNickname, byId) : byNickname;
}

/** The owner, the admins, those whose new key awaits an admin, and then the rest by name. */
export async function listMembers(
  context: Context,
  caller: Caller,
  { groupId, search, offset }: { groupId: string; search: string; offset: number },
) {
  const { db } = context;
  const { member, roster } = await requireMember(db, groupId, caller);
  const withAccounts = seesAccounts(roster, member.seat);
  const rows = await selectProfiles(db)
    .where(and(isSeatedIn(groupId), matches(search, withAccounts)))
    .orderBy(
      desc(eq(groupMembers.role, 'owner')),
      desc(eq(groupMembers.role, 'admin')),
      desc(isNotNull(sql`${groupMembers.seat} -> 'claim'`)),
      sql`${users.nickname} COLLATE "und-x-icu"`,
      groupMembers.seatId,
    )
    .limit(MEMBER_PAGE_SIZE + 1)
    .offset(offset);
  return {
    members: rows.slice(0, MEMBER_PAGE_SIZE).map((row) => disclose(context, row, withAccounts)),
    nextOffset: rows.length > MEMBER_PAGE_SIZE ? offset + MEMBER_PAGE_SIZE : undefined,
  };
}

export async function addMemberAsContact(
  context: Context,
  caller: Caller,
  { groupId, seatId }: { groupId: string; seatId: string },
) {
  const { db } = context;
  const { member, roster } = await requireMember(db, groupId, caller);
  if (!seesAccounts(roster, member.seat)) throw new Refusal('PROTECTED');
  const { userId } = (await requireMember(db, groupId, { seatId })).member;
  const isOpenToGroups = and(eq(users.id, userId), eq(users.whoCanAddMe, 'anyone'));
  if ((await db.$count(users, isOpenToGroups)) === 0) throw new Refusal('NOT_FROM_GROUPS');
  await changeContact(context, caller, userId, request);
}
