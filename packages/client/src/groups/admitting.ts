import { keepVouched, mayAdmit, seatsFor } from '@waxwing/crypto/groups/rules/arrivals';
import { isRefusal } from '@waxwing/shared/errors';
import { listWaiting } from '@waxwing/shared/groups/endpoints';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import { retry } from 'es-toolkit';
import { amendFrom, fromMySeat, type Vantage } from './amend';
import type { GroupContext } from './context';
import type { Holding } from './holding';
import { welcoming } from './key-change';

/** Whatever the server lists, the key is sealed only to those whom the log would let me seat. */
async function admissible({ parts }: GroupContext, holding: Holding, listed: Newcomer[]) {
  const { primitives } = parts;
  const allowed = listed.filter((newcomer) => mayAdmit(holding, holding.seat, newcomer));
  const vouched = await keepVouched(primitives, holding, allowed);
  const arriving = await seatsFor(primitives, vouched);
  const seated = await holding.seats.find(arriving.map(({ id }) => id));
  const taken = new Set(seated.map(({ id }) => id));
  const fresh = new Set(
    arriving.flatMap(({ id, signingKey }) => (taken.has(id) ? [] : signingKey)),
  );
  return vouched.filter(({ signingKey }) => fresh.has(signingKey));
}

/** Seats as many of the listed as there is room for. */
export async function admit(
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
