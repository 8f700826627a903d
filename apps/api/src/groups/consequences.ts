import type { Roster } from '@waxwing/shared/groups/roster';
import { checkGroupName } from '@waxwing/shared/groups/typed';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { groupMembers, groups, groupSnapshots } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { dropGroupAttachments } from '../media/discard';
import { refundBags } from '../wallet/expiry';
import type { Accepted } from './log-writer';
import { isIn, isMember, requireMember } from './membership';
import { announceRequests, dropRequests, isSponsoredBy } from './requests';
import { sealingColumns } from './sealing-keys';
import { seatsOf } from './seat-table';

async function passOwnership(tx: Transaction, groupId: string, seatId: string) {
  const { member } = await requireMember(tx, groupId, { seatId });
  await tx.update(groups).set({ ownerId: member.userId }).where(eq(groups.id, groupId));
}

async function keepSnapshot(tx: Transaction, roster: Roster, { logged }: Accepted) {
  const { groupId } = roster;
  await tx
    .update(groupSnapshots)
    .set({ supersededAt: logged.at })
    .where(and(eq(groupSnapshots.groupId, groupId), isNull(groupSnapshots.supersededAt)));
  const snapshot = { roster, seats: await seatsOf(tx, groupId).all() };
  await tx.insert(groupSnapshots).values({ groupId, index: logged.index, snapshot });
}

/** The stream stays until its rows expire, so that members who are away still read to its end. */
async function disband(context: Context, tx: Transaction, groupId: string, at: number) {
  await dropRequests(context, tx, groupId);
  await tx
    .update(groupMembers)
    .set({ state: 'removed', leftAt: at })
    .where(isIn(groupId, 'active'));
  await tx.update(groups).set({ ownerId: null, dissolvedAt: at }).where(eq(groups.id, groupId));
  await refundBags(context, tx, groupId);
}

/** The links and seats whose signatures no longer admit anyone. */
function lapsedSponsors({ logged: { entry }, outcome }: Accepted): string[] {
  const { author, change } = entry;
  switch (change.type) {
    case 'links':
      return change.revoke;
    case 'replaceKey':
    case 'startOver':
    case 'reclaim':
      return [author, ...(change.revoke ?? [])];
    default:
      return outcome.departed.map(({ id }) => id);
  }
}

/** What an entry means for the things that the server keeps outside the log. */
export async function carryOut(
  context: Context,
  tx: Transaction,
  before: Roster,
  accepted: Accepted,
): Promise<unknown> {
  const { groupId } = before;
  const { logged, outcome, sealingKey } = accepted;
  const { author, change } = logged.entry;

  if (outcome.roster.dissolved) return disband(context, tx, groupId, logged.at);

  const owner = outcome.changed.find(({ id, role }) => role === 'owner' && id !== author);
  if (owner) await passOwnership(tx, groupId, owner.id);
  const sponsors = lapsedSponsors(accepted);
  if (sponsors.length > 0) await dropRequests(context, tx, groupId, isSponsoredBy(sponsors));
  if (outcome.joined.length > 0 && before.settings.approveJoins) {
    await announceRequests(context, tx, groupId);
  }

  switch (change.type) {
    case 'accept':
    case 'replaceKey':
    case 'startOver':
    case 'reclaim':
      return tx
        .update(groupMembers)
        .set(await sealingColumns(context, groupId, change.signingKey, sealingKey))
        .where(isMember(groupId, { seatId: author }));
    case 'settings':
      return checkGroupName(outcome.roster.settings.name);
    case 'wipe':
      await context.relay.dropPosts(tx, groupId);
      return dropGroupAttachments(tx, groupId);
    case 'checkpoint':
      return keepSnapshot(tx, before, accepted);
    default:
      return undefined;
  }
}
