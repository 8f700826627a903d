import { Refusal } from '@waxwing/shared/errors';
import type { Candidate, LinkPreview } from '@waxwing/shared/groups/endpoints';
import { choreOffered } from '@waxwing/shared/groups/events';
import { MEMBER_ENTRY_RATE, STEP_INTERVAL_MS } from '@waxwing/shared/groups/limits';
import type { Roster } from '@waxwing/shared/groups/roster';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { openDoor } from './eligibility';
import { joinStateOf, waitOf } from './join-state';
import { findStanding, lockGroup, type GroupRow } from './membership';
import { enqueue } from './queue';
import { announceRequests } from './requests';

const isOpen = ({ links }: Roster, link: string) => links.some(({ key }) => key === link);

export async function previewLink(
  { db }: Context,
  caller: Caller,
  { groupId, link }: { groupId: string; link: string },
): Promise<LinkPreview> {
  const [group] = await db.select().from(groups).where(eq(groups.id, groupId));
  if (!group || !isOpen(group.roster, link)) throw new Refusal('LINK_REVOKED');
  const member = (await findStanding(db, groupId, caller))?.member;
  if (member?.banned) throw new Refusal('REMOVED_FROM_GROUP');
  const { size, memberCap, settings } = group.roster;
  return {
    groupId,
    name: settings.name,
    memberCount: size,
    full: size >= memberCap,
    approveJoins: settings.approveJoins,
    state: joinStateOf(group.roster, member),
  };
}

async function askForStep({ relay, clock }: Context, tx: Transaction, group: GroupRow) {
  if (clock() < group.stepAskedAt + STEP_INTERVAL_MS) return;
  await tx.update(groups).set({ stepAskedAt: clock() }).where(eq(groups.id, group.id));
  const chore = { groupId: group.id, index: group.roster.index, chore: 'admit' } as const;
  tx.afterCommit(() => relay.notify([group.id], choreOffered, chore, { sample: 1 }));
}

export function requestJoin(
  context: Context,
  { userId }: Caller,
  { groupId, ...candidate }: Candidate & { groupId: string },
) {
  return context.transact(async (tx) => {
    const group = await lockGroup(context, tx, groupId);
    const { roster } = group;
    const { voucher, signingKey } = candidate.newcomer;
    const member = (await findStanding(tx, groupId, { userId }))?.member;
    if (member?.state === 'active') return { state: 'member' } as const;
    if (!('link' in voucher) || !isOpen(roster, voucher.link)) throw new Refusal('LINK_REVOKED');
    const refusal = (await openDoor(tx, group, { userIds: [userId], byAdmin: false }))(userId);
    if (refusal) throw refusal;

    const state = waitOf(roster, candidate.newcomer);
    if (member?.newcomer?.signingKey !== signingKey) {
      await context.limiter.spend('group join', `${groupId}:${userId}`, MEMBER_ENTRY_RATE);
      await enqueue(context, tx, roster, [{ userId, ...candidate }]);
      if (state === 'awaiting-approval') await announceRequests(context, tx, groupId);
    }
    if (state === 'awaiting-key') await askForStep(context, tx, group);
    return { state };
  });
}
