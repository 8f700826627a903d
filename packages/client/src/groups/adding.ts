import { generateSeatKeys, sponsorSeat } from '@waxwing/crypto/groups/seat';
import { Refusal } from '@waxwing/shared/errors';
import { proposeContacts } from '@waxwing/shared/groups/endpoints';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { isAdmin } from '@waxwing/shared/groups/roster';
import { mapInSlices } from '@waxwing/shared/slices';
import { chunk, uniq } from 'es-toolkit';
import { isPassing } from '../faults';
import { admit } from './admitting';
import { fromMySeat } from './amend';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';
import { sendInvitation } from './key-letters';

export interface AddResult {
  /** True if those not refused must now wait for an admin. */
  awaitingApproval: boolean;
  refused: { userId: string; refusal: Refusal }[];
}

async function invite(context: GroupContext, holding: Holding, userId: string, result: AddResult) {
  const { primitives } = context.parts;
  const { roster, seat, signing } = holding;
  if (!signing || seat.invitedBy) throw new Refusal('MEMBER_NOT_READY');
  const seatKeys = await generateSeatKeys(primitives);
  try {
    await sendInvitation(context, userId, roster.groupId, seatKeys);
  } catch (refusal) {
    if (!(refusal instanceof Refusal) || isPassing(refusal)) throw refusal;
    result.refused.push({ userId, refusal });
    return [];
  }
  const sponsor = { voucher: { seat: seat.id }, keys: signing };
  return [{ userId, ...(await sponsorSeat(primitives, roster.groupId, sponsor, seatKeys)) }];
}

/** Each contact gets a provisional seat and its keys, so one who is offline misses nothing. */
export async function addContacts(context: GroupContext, groupId: string, userIds: string[]) {
  const { api, store } = context;
  const holding = await readHolding(store, groupId);
  const awaitingApproval = holding.roster.settings.approveJoins && !isAdmin(holding.seat);
  const result: AddResult = { awaitingApproval, refused: [] };

  for (const some of chunk(uniq(userIds), MAX_SEATS_PER_ENTRY)) {
    const inviteOne = (userId: string) => invite(context, holding, userId, result);
    const contacts = (await mapInSlices(some, inviteOne)).flat();
    if (contacts.length === 0) continue;
    const { refused } = await api.call(proposeContacts, { groupId, contacts });
    for (const { userId, ...body } of refused) {
      result.refused.push({ userId, refusal: Refusal.from(body) });
    }
    const turnedAway = new Set(refused.map(({ userId }) => userId));
    const proposed = contacts.filter(({ userId }) => !turnedAway.has(userId));
    const newcomers = proposed.map(({ newcomer }) => newcomer);
    const { leftOut } = await admit(context, fromMySeat(context, groupId), () => newcomers);
    if (leftOut > 0) throw new Refusal('FULL');
  }
  return result;
}
