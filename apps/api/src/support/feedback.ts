import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { imageKindOf } from '@waxwing/shared/media/image-kind';
import type { NewFeedback } from '@waxwing/shared/support/endpoints';
import type { TicketQuery } from '@waxwing/shared/support/operator-endpoints';
import { checkFeedback } from '@waxwing/shared/support/typed';
import { eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { users } from '../db/schema/accounts';
import { feedback } from '../db/schema/support';
import { newestPage, personOf } from './queries';
import { checkDailyLimit, isAskedFor } from './tickets';

export function saveFeedback(context: Context, { userId }: Caller, sent: NewFeedback) {
  const text = checkFeedback(sent.text);
  const screenshot = sent.screenshot === undefined ? null : fromBase64(sent.screenshot);
  if (screenshot && imageKindOf(screenshot) !== 'jpeg') throw new Refusal('NOT_AN_IMAGE');
  const ticket = { ...sent, userId, text, screenshot, createdAt: context.clock() };
  return context.transact(async (tx) => {
    await checkDailyLimit(context, tx, 'feedback', ticket);
    await tx.insert(feedback).values(ticket).onConflictDoNothing();
  });
}

export function readFeedback({ db }: Context, asked: TicketQuery) {
  const { screenshot, ...columns } = getTableColumns(feedback);
  const hasScreenshot = isNotNull(screenshot).mapWith(Boolean);
  const query = db
    .select({ ...columns, hasScreenshot, author: personOf(users) })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .where(isAskedFor('feedback', asked));
  return newestPage(feedback.number, query);
}

export async function readScreenshot({ db }: Context, number: number) {
  const [ticket] = await db.select().from(feedback).where(eq(feedback.number, number));
  if (!ticket?.screenshot) throw new Refusal('NOT_FOUND');
  return { jpeg: toBase64(ticket.screenshot) };
}
