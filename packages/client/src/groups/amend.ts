import { signEntry } from '@waxwing/crypto/groups/entry';
import type { KeyPair } from '@waxwing/crypto/primitives';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { writeEntry, type Submission } from '@waxwing/shared/groups/endpoints';
import type { Change } from '@waxwing/shared/groups/entries';
import type { Core } from '../core';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';

/** Each lost race means that someone else's entry landed, so only a flood exhausts these. */
const MAX_ATTEMPTS = 100;

export interface Draft extends Omit<Submission, 'entry'> {
  change: Change;
  /** For the two entries that the seat's listed key does not sign. */
  signWith?: KeyPair;
  /** Called just before the server gets to see it. */
  onOffer?: () => void;
}

/** Called again whenever the log has moved on. It gives nothing once there is nothing left to do. */
export type Drafter = (holding: Holding) => Promise<Draft | undefined> | Draft | undefined;

/** Where an author sees the group. */
export interface Vantage {
  look: () => Promise<Holding>;
  reach: (index: number) => Promise<void>;
}

export const fromMySeat = ({ store, waiting }: GroupContext, groupId: string): Vantage => ({
  look: () => readHolding(store, groupId),
  reach: (index) => waiting.forLog(groupId, index),
});

async function offer({ api, parts }: Core, { roster, seat, signing }: Holding, draft: Draft) {
  const { change, signWith: keys = signing, onOffer, ...attached } = draft;
  if (!keys) throw new Refusal('MEMBER_NOT_READY');
  const entry = await signEntry(parts.primitives, roster, { seatId: seat.id, keys }, change);
  onOffer?.();
  return api.call(writeEntry, { groupId: roster.groupId, entry, ...attached });
}

/** Writes an entry, and resolves once this device has read it back from the log. */
export async function amendFrom(core: Core, vantage: Vantage, drafter: Drafter) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const holding = await vantage.look();
    const { index } = holding.roster;
    const draft = await drafter(holding);
    if (!draft) return;
    if (draft.seals && (await vantage.look()).roster.index > index) continue;
    try {
      await vantage.reach((await offer(core, holding, draft)).index);
      return;
    } catch (error) {
      if (!isRefusal(error, 'STALE_ROSTER')) throw error;
      await vantage.reach(index + 1);
    }
  }
  throw new Refusal('STALE_ROSTER');
}

export const amend = (context: GroupContext, groupId: string, drafter: Drafter) =>
  amendFrom(context, fromMySeat(context, groupId), drafter);

export const enact = (context: GroupContext, groupId: string, change: Change) =>
  amend(context, groupId, () => ({ change }));
