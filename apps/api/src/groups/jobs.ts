import { JOIN_REQUEST_LIFETIME_MS, REKEY_TURN_MS } from '@waxwing/shared/groups/limits';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { groupMembers, groups, groupSeals, groupSnapshots } from '../db/schema/groups';
import type { Job } from '../jobs';
import { forgetAliases } from './aliases';
import { askForRekeys, endKeyPeriods } from './rekey-schedule';
import { dropRequests } from './requests';

/** An hour beyond the last post that could need it, for a device that is midway in its backlog. */
const KEEP_FOR_BACKLOG_MS = ENVELOPE_LIFETIME_MS + HOUR_MS;

async function expireRequests(context: Context) {
  const isOld = lte(groupMembers.joinedAt, context.clock() - JOIN_REQUEST_LIFETIME_MS);
  const affected = await context.db
    .selectDistinct({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(and(eq(groupMembers.state, 'requested'), isOld));
  for (const { groupId } of affected) {
    await context.transact((tx) => dropRequests(context, tx, groupId, isOld));
  }
}

async function dropSuperseded({ db, clock }: Context) {
  for (const table of [groupSeals, groupSnapshots]) {
    await db.delete(table).where(lte(table.supersededAt, clock() - KEEP_FOR_BACKLOG_MS));
  }
}

async function eraseDissolved({ db, clock, relay, transact }: Context) {
  const isDue = lte(groups.dissolvedAt, clock() - KEEP_FOR_BACKLOG_MS);
  for (const { id } of await db.select({ id: groups.id }).from(groups).where(isDue)) {
    await transact(async (tx) => {
      await relay.closeGroup(tx, id);
      await tx.delete(groups).where(eq(groups.id, id));
    });
  }
}

export const groupJobs = (context: Context): Job[] => [
  { name: 'end key periods', everyMs: 10 * MINUTE_MS, run: () => endKeyPeriods(context) },
  { name: 'ask for rekeys', everyMs: REKEY_TURN_MS, run: () => askForRekeys(context) },
  { name: 'forget aliases', everyMs: 10 * MINUTE_MS, run: () => forgetAliases(context) },
  { name: 'expire join requests', everyMs: HOUR_MS, run: () => expireRequests(context) },
  { name: 'drop superseded seals', everyMs: HOUR_MS, run: () => dropSuperseded(context) },
  { name: 'erase dissolved groups', everyMs: HOUR_MS, run: () => eraseDissolved(context) },
];
