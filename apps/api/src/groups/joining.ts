import { makerOf } from '@waxwing/crypto/groups/rules/arrivals';
import { Refusal } from '@waxwing/shared/errors';
import type { Candidate, LinkPreview } from '@waxwing/shared/groups/endpoints';
import { choreOffered } from '@waxwing/shared/groups/events';
import { MEMBER_ENTRY_RATE, STEP_INTERVAL_MS } from '@waxwing/shared/groups/limits';
import { isAdmin, type Roster } from '@waxwing/shared/groups/roster';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uniqBy } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { isAnyOf } from '../db/many';
import { contacts } from '../db/schema/accounts';
import { groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { openDoor } from './eligibility';
import { joinStateOf, waitOf } from './join-state';
import { findStanding, lockGroup, requireMember, type GroupRow } from './membership';
import { enqueue, type Applicant } from './queue';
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

async function mutualContacts(tx: Transaction, userId: string, others: string[]) {
  const theirs = alias(contacts, 'theirs');
  const rows = await tx
    .select({ id: contacts.contactId })
    .from(contacts)
    .innerJoin(theirs, and(eq(theirs.ownerId, contacts.contactId), eq(theirs.contactId, userId)))
    .where(
      and(
        eq(contacts.ownerId, userId),
        isAnyOf(contacts.contactId, others),
        eq(contacts.state, 'accepted'),
        eq(theirs.state, 'accepted'),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}

export function proposeContacts(
  context: Context,
  caller: Caller,
  proposal: { groupId: string; contacts: Applicant[] },
) {
  const { groupId } = proposal;
  const applicants = uniqBy(proposal.contacts, ({ userId }) => userId);
  const userIds = applicants.map(({ userId }) => userId);
  return context.transact(async (tx) => {
    const group = await lockGroup(context, tx, groupId);
    const { seat } = (await requireMember(tx, groupId, caller)).member;
    if (applicants.some(({ newcomer }) => makerOf(newcomer) !== seat.id)) {
      throw new Refusal('BAD_ENTRY');
    }
    const mutual = await mutualContacts(tx, caller.userId, userIds);
    const refuse = await openDoor(tx, group, { userIds, byAdmin: isAdmin(seat) });
    const refusals = userIds.map((userId) =>
      mutual.has(userId) ? refuse(userId) : new Refusal('NOT_A_CONTACT'),
    );

    const allowed = applicants.filter((_, position) => !refusals[position]);
    if (allowed.length > 0) await enqueue(context, tx, group.roster, allowed);
    if (group.roster.settings.approveJoins && !isAdmin(seat)) {
      await announceRequests(context, tx, groupId);
    }
    const refused = userIds.flatMap((userId, position) => {
      const refusal = refusals[position];
      return refusal ? { userId, ...refusal.body } : [];
    });
    return { refused };
  });
}
