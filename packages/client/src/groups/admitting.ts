import { keepVouched, mayAdmit, seatFor } from '@waxwing/crypto/groups/rules/arrivals';
import { generateSeatKeys, sponsorSeat } from '@waxwing/crypto/groups/seat';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { listRequests, listWaiting, proposeContacts } from '@waxwing/shared/groups/endpoints';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { isAdmin } from '@waxwing/shared/groups/roster';
import { chunk, retry, uniq } from 'es-toolkit';
import { isPassing } from '../faults';
import { amendFrom, fromMySeat, type Vantage } from './amend';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';
import { welcoming } from './key-change';
import { sendInvitation } from './key-letters';
import { mapInSlices } from './slices';

/** Whatever the server lists, the key is sealed only to those whom the log would let me seat. */
async function admissible({ parts }: GroupContext, holding: Holding, listed: Newcomer[]) {
  const { primitives } = parts;
  const allowed = listed.filter((newcomer) => mayAdmit(holding, holding.seat, newcomer));
  const vouched = await keepVouched(primitives, holding, allowed);
  const arriving = await Promise.all(
    vouched.map(async (newcomer) => ({ newcomer, ...(await seatFor(primitives, newcomer)) })),
  );
  const seated = await holding.seats.find(arriving.map(({ id }) => id));
  const taken = new Set(seated.map(({ id }) => id));
  return arriving.filter(({ id }) => !taken.has(id)).map(({ newcomer }) => newcomer);
}

/** Seats as many of the listed as there is room for. */
async function admit(
  context: GroupContext,
  vantage: Vantage,
  list: (holding: Holding) => Promise<Newcomer[]> | Newcomer[],
) {
  const welcome = welcoming(context);
  const tally = { seated: 0, leftOut: 0 };
  const attempt = () =>
    amendFrom(context, vantage, async (holding) => {
      const { memberCap, size } = holding.roster;
      const wanted = await admissible(context, holding, await list(holding));
      const newcomers = wanted.slice(0, memberCap - size);
      tally.seated = newcomers.length;
      tally.leftOut = wanted.length - newcomers.length;
      return newcomers.length > 0 ? welcome(holding, newcomers) : undefined;
    });
  // Someone may withdraw between the list and the entry.
  await retry(attempt, { retries: 3, shouldRetry: (error) => isRefusal(error, 'NO_SUCH_MEMBER') });
  return tally;
}

/** Those who came by link, where no approval is needed. It happens with nobody watching. */
export const admitWaiting = (
  context: GroupContext,
  groupId: string,
  vantage = fromMySeat(context, groupId),
) =>
  admit(context, vantage, async ({ roster }) => {
    if (roster.settings.approveJoins) return [];
    const { newcomers } = await context.api.call(listWaiting, { groupId });
    return newcomers.filter(({ voucher }) => 'link' in voucher);
  });

/** With no seats named, approves all that are waiting now. `FULL` means that some did not fit. */
export async function approve(context: GroupContext, groupId: string, seatIds?: string[]) {
  let unseen = Infinity;
  async function listChosen() {
    const { requests, total } = await context.api.call(listRequests, { groupId });
    unseen = Math.min(unseen, total);
    const chosen = requests.filter(({ seatId }) => seatIds?.includes(seatId) ?? true);
    return chosen.slice(0, unseen).map(({ newcomer }) => newcomer);
  }
  for (;;) {
    const { seated, leftOut } = await admit(context, fromMySeat(context, groupId), listChosen);
    if (leftOut > 0) throw new Refusal('FULL');
    unseen -= seated;
    if (seatIds || seated === 0 || unseen === 0) return;
  }
}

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
  const { api, store, parts } = context;
  const holding = await readHolding(store, groupId);
  const awaitingApproval = holding.roster.settings.approveJoins && !isAdmin(holding.seat);
  const result: AddResult = { awaitingApproval, refused: [] };

  for (const some of chunk(uniq(userIds), MAX_SEATS_PER_ENTRY)) {
    const inviteOne = (userId: string) => invite(context, holding, userId, result);
    const contacts = (await mapInSlices(parts.clock, some, inviteOne)).flat();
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
