import { Refusal } from '@waxwing/shared/errors';
import {
  DAILY_FEEDBACK,
  DAILY_REPORTS,
  HANDLED_TICKET_LIFETIME_MS,
} from '@waxwing/shared/support/limits';
import type { TicketChange, TicketQuery } from '@waxwing/shared/support/operator-endpoints';
import type { Queue } from '@waxwing/shared/support/records';
import { DAY_MS } from '@waxwing/shared/time';
import { and, eq, gt, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { feedback, reports } from '../db/schema/support';
import type { Transaction } from '../db/transaction';
import { lockUser } from '../users/queries';
import { record, type Operator } from './audit';
import { isBefore } from './queries';

const QUEUES = {
  feedback: { table: feedback, noun: 'feedback', daily: DAILY_FEEDBACK, full: 'FEEDBACK_LIMIT' },
  reports: { table: reports, noun: 'report', daily: DAILY_REPORTS, full: 'REPORT_LIMIT' },
} as const;

/**
 * Refuses a new ticket past the daily limit, and lets a repeat through. It counts rows under the
 * account's lock, so the limit holds across devices, processes and restarts.
 */
export async function checkDailyLimit(
  { clock }: Context,
  tx: Transaction,
  queue: Queue,
  { id, userId }: { id: string; userId: string },
) {
  const { table, daily, full } = QUEUES[queue];
  await lockUser(tx, userId);
  const recent = await tx
    .select({ id: table.id, createdAt: table.createdAt })
    .from(table)
    .where(and(eq(table.userId, userId), gt(table.createdAt, clock() - DAY_MS)))
    .orderBy(table.createdAt);
  const blocker = recent.at(-daily);
  if (blocker && !recent.some((ticket) => ticket.id === id)) {
    throw new Refusal(full, { until: blocker.createdAt + DAY_MS });
  }
}

export function isAskedFor(queue: Queue, { state, before }: TicketQuery) {
  const { handledAt, number } = QUEUES[queue].table;
  return and(state === 'open' ? isNull(handledAt) : isNotNull(handledAt), isBefore(number, before));
}

export async function countOpen({ db }: Context) {
  const countIn = (queue: Queue) =>
    db.$count(QUEUES[queue].table, isAskedFor(queue, { state: 'open' }));
  return { feedback: await countIn('feedback'), reports: await countIn('reports') };
}

export function changeTicket(context: Context, operator: Operator, change: TicketChange) {
  const { table, noun } = QUEUES[change.queue];
  const isHandled = change.state === 'handled';
  const isThis = eq(table.number, change.number);
  return context.transact(async (tx) => {
    const [ticket] = await tx
      .select({ handledAt: table.handledAt })
      .from(table)
      .where(isThis)
      .for('update');
    if (!ticket) throw new Refusal('NOT_FOUND');
    if (isHandled === (ticket.handledAt !== null)) return;

    const handling = isHandled
      ? { handledAt: context.clock(), handledBy: operator.email }
      : { handledAt: null, handledBy: null };
    await tx.update(table).set(handling).where(isThis);
    const action = `${noun}_${isHandled ? 'handled' : 'reopened'}` as const;
    await record(context, tx, operator, { action, reference: change.number });
  });
}

export async function deleteLongHandled({ db, clock }: Context) {
  for (const { table } of Object.values(QUEUES)) {
    await db.delete(table).where(lte(table.handledAt, clock() - HANDLED_TICKET_LIFETIME_MS));
  }
}
