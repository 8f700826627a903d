import type { Context } from '@waxwing/api/context';
import { groupMembers } from '@waxwing/api/db/schema/groups';
import { isIn, lockGroup } from '@waxwing/api/groups/membership';
import { enqueue } from '@waxwing/api/groups/queue';
import { announceRequests } from '@waxwing/api/groups/requests';
import { parseInviteLink } from '@waxwing/crypto/groups/invite-link';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { choreOffered } from '@waxwing/shared/groups/events';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import type { Roster } from '@waxwing/shared/groups/roster';
import { chunk, range, retry } from 'es-toolkit';
import { until } from '../until';
import { makeExtras, type Extra } from './extras';

/** Puts their requests on the server's list all at once, and answers with the roster. */
export const queueExtras = (context: Context, groupId: string, extras: Extra[]) =>
  context.transact(async (tx) => {
    const { roster } = await lockGroup(context, tx, groupId);
    for (const some of chunk(extras, MAX_SEATS_PER_ENTRY)) await enqueue(context, tx, roster, some);
    if (roster.settings.approveJoins) await announceRequests(context, tx, groupId);
    return roster;
  });

function haveSeated({ db, relay }: Context, { groupId, index }: Roster) {
  const isDone = async () => (await db.$count(groupMembers, isIn(groupId, 'requested'))) === 0;
  const askOne = () => {
    relay.notify([groupId], choreOffered, { groupId, index, chore: 'admit' }, { sample: 1 });
    return until('a member who is online lets the newcomers in', isDone);
  };
  return retry(askOne, { retries: 2 });
}

/**
 * Brings a group up to `size` through its invite link. A member's phone must be online to seat the
 * newcomers. Under "Approve joins" they are left on the list of requests.
 */
export async function fillGroup(context: Context, link: string, size: number): Promise<Extra[]> {
  const invite = parseInviteLink(link);
  const { groupId } = invite;
  const roster = await queueExtras(context, groupId, []);
  const isOpen = roster.links.some(({ key }) => key === toBase64(invite.keys.publicKey));
  if (!isOpen) throw new Refusal('LINK_REVOKED');
  if (size > roster.memberCap) throw new Refusal('FULL');
  const asking = await context.db.$count(groupMembers, isIn(groupId, 'requested'));

  const extras: Extra[] = [];
  for (const { length } of chunk(
    range(Math.max(size - roster.size - asking, 0)),
    MAX_SEATS_PER_ENTRY,
  )) {
    const some = await makeExtras(context, invite, length);
    const latest = await queueExtras(context, groupId, some);
    if (!latest.settings.approveJoins) await haveSeated(context, latest);
    extras.push(...some);
  }
  return extras;
}
