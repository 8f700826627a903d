import { linkSponsor, parseInviteLink } from '@waxwing/crypto/groups/invite-link';
import { seatFor } from '@waxwing/crypto/groups/rules/arrivals';
import { sponsorSeat } from '@waxwing/crypto/groups/seat';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import {
  previewLink,
  requestJoin,
  withdrawRequest,
  type JoinState,
} from '@waxwing/shared/groups/endpoints';
import { requestDeclined } from '@waxwing/shared/groups/events';
import { STEP_INTERVAL_MS } from '@waxwing/shared/groups/limits';
import { delay } from 'es-toolkit';
import { isPassing } from '../faults';
import type { Transaction } from '../store/transaction';
import { admitWaiting } from './admitting';
import type { Vantage } from './amend';
import type { GroupContext } from './context';
import { makeSeatKeys } from './key-letters';
import { findKeys, readKeys } from './keyring';
import { Replica } from './replica';
import { groupRecords, pendingJoins, type PendingJoin } from './shelves';

/** How often the server asks another member to step before I rekey, which is far more work. */
const REMINDERS = 2;

/** The log as someone sees it who is not yet on the group's stream. */
async function fromTheDoor(context: GroupContext, pending: PendingJoin): Promise<Vantage> {
  const { groupId, candidate } = pending;
  const { replica } = await Replica.download(context, groupId);
  const seat = await seatFor(context.parts.primitives, candidate.newcomer);
  const keys = await readKeys(context.store, groupId);
  const signing = findKeys(keys.signing, seat.signingKey);
  return {
    look: () => Promise.resolve({ ...replica.state, seat, keys, signing }),
    reach: () => replica.catchUp(),
  };
}

async function revise(tx: Transaction, groupId: string, news: Partial<PendingJoin>) {
  const pending = await tx.get(pendingJoins, groupId);
  if (pending && pending.state !== 'declined') tx.put(pendingJoins, { ...pending, ...news });
}

/** Repeats the request, and says whether it still waits for nothing but the key. */
async function remind({ api, store }: GroupContext, { groupId, candidate }: PendingJoin) {
  try {
    const { state } = await api.call(requestJoin, { groupId, ...candidate });
    if (state !== 'member') await store.write((tx) => revise(tx, groupId, { state }));
    return state === 'awaiting-key';
  } catch (error) {
    if (!(error instanceof Refusal) || isPassing(error)) throw error;
    await store.write((tx) => revise(tx, groupId, { state: 'declined', failure: error.code }));
    await api.call(withdrawRequest, { groupId });
    return false;
  }
}

export async function pursueJoin(context: GroupContext, groupId: string) {
  const { store, signal, keyLock } = context;
  for (let reminders = 0; ; reminders++) {
    await delay(STEP_INTERVAL_MS, { signal });
    const pending = await store.get(pendingJoins, groupId);
    if (!pending || pending.state === 'declined') return;
    if (reminders === REMINDERS) {
      await keyLock(groupId).runExclusive(async () =>
        admitWaiting(context, groupId, await fromTheDoor(context, pending)),
      );
      return;
    }
    if (!(await remind(context, pending))) return;
  }
}

export function createJoining(context: GroupContext) {
  const { api, store, handlers, parts } = context;

  handlers.onEvent(requestDeclined, (tx, { groupId }) =>
    revise(tx, groupId, { state: 'declined' }),
  );

  async function preview(pasted: string) {
    const { groupId, keys } = parseInviteLink(pasted);
    return api.call(previewLink, { groupId, link: toBase64(keys.publicKey) });
  }

  return {
    preview,

    /** Resolves once the server has the request. Until I am seated it is among `pending`. */
    async join(pasted: string): Promise<{ groupId: string; state: JoinState }> {
      const { groupId, name, state: standing, full } = await preview(pasted);
      if (standing === 'member') return { groupId, state: standing };
      if (full) throw new Refusal('FULL');
      const sponsor = linkSponsor(parseInviteLink(pasted));
      const seatKeys = await makeSeatKeys(context, groupId);
      const candidate = await sponsorSeat(parts.primitives, groupId, sponsor, seatKeys);
      const { state } = await api.call(requestJoin, { groupId, ...candidate });
      await store.write(async (tx) => {
        if (state === 'member' || (await tx.get(groupRecords, groupId))?.seat) return;
        tx.put(pendingJoins, { groupId, name, state, candidate });
      });
      if (state === 'awaiting-key') context.inBackground(pursueJoin(context, groupId));
      return { groupId, state };
    },

    pending: () => store.list(pendingJoins),

    /** Takes a request back, or dismisses one that was declined. */
    async withdraw(groupId: string) {
      const pending = await store.get(pendingJoins, groupId);
      if (pending?.state !== 'declined') await api.call(withdrawRequest, { groupId });
      await store.write((tx) => tx.delete(pendingJoins, groupId));
    },
  };
}
