import { Refusal } from '@waxwing/shared/errors';
import type { NewReport } from '@waxwing/shared/support/endpoints';
import type { TicketQuery } from '@waxwing/shared/support/operator-endpoints';
import type { ReportTarget } from '@waxwing/shared/support/report';
import { checkReportWords } from '@waxwing/shared/support/typed';
import { eq, getTableColumns } from 'drizzle-orm';
import { alias as tableAlias } from 'drizzle-orm/pg-core';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { users } from '../db/schema/accounts';
import { groups } from '../db/schema/groups';
import { reports } from '../db/schema/support';
import { findStanding } from '../groups/membership';
import { newestPage, personOf } from './queries';
import { checkDailyLimit, isAskedFor } from './tickets';

type Subject = Pick<typeof reports.$inferInsert, 'accusedId' | 'groupId' | 'groupName' | 'alias'>;

/**
 * Either side may have left the group by now: leaving must not shield one or silence the other.
 * An alias is kept as the number that the reporter saw. Who holds it is never looked up.
 */
async function findSubject(db: Database, caller: Caller, target: ReportTarget): Promise<Subject> {
  if (target.kind === 'contact') {
    if ((await db.$count(users, eq(users.id, target.userId))) === 0) throw new Refusal('NOT_FOUND');
    return { accusedId: target.userId };
  }
  const { groupId } = target;
  const own = await findStanding(db, groupId, caller);
  if (!own) throw new Refusal('NOT_A_MEMBER');
  const group = { groupId, groupName: own.roster.settings.name };
  if (target.kind === 'group') return group;
  if (target.kind === 'alias') return { ...group, alias: target.alias };

  const theirs = await findStanding(db, groupId, target);
  if (!theirs) throw new Refusal('NO_SUCH_MEMBER');
  return { ...group, accusedId: theirs.member.userId };
}

export function saveReport(context: Context, caller: Caller, { target, ...sent }: NewReport) {
  const text = checkReportWords(sent.reason, sent.text);
  const ticket = { ...sent, userId: caller.userId, text, createdAt: context.clock() };
  return context.transact(async (tx) => {
    await checkDailyLimit(context, tx, 'reports', ticket);
    const subject = await findSubject(tx, caller, target);
    await tx
      .insert(reports)
      .values({ ...ticket, ...subject, kind: target.kind })
      .onConflictDoNothing();
  });
}

export function readReports({ db }: Context, asked: TicketQuery) {
  const accused = tableAlias(users, 'accused');
  const owner = tableAlias(users, 'owner');
  const query = db
    .select({
      ...getTableColumns(reports),
      author: personOf(users),
      accused: personOf(accused),
      groupOwner: personOf(owner),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .leftJoin(accused, eq(accused.id, reports.accusedId))
    .leftJoin(groups, eq(groups.id, reports.groupId))
    .leftJoin(owner, eq(owner.id, groups.ownerId))
    .where(isAskedFor('reports', asked));
  return newestPage(reports.number, query);
}
