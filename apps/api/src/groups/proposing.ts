import { makerOf } from '@waxwing/crypto/groups/rules/arrivals';
import { Refusal } from '@waxwing/shared/errors';
import { isAdmin } from '@waxwing/shared/groups/roster';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uniqBy } from 'es-toolkit';
import type { Caller, Context } from '../context';
import { isAnyOf } from '../db/many';
import { contacts } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { openDoor } from './eligibility';
import { lockGroup, requireMember } from './membership';
import { enqueue, type Applicant } from './queue';
import { announceRequests } from './requests';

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
