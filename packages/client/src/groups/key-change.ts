import { wrapDescriptionKey } from '@waxwing/crypto/groups/description';
import {
  commitTo,
  generateGroupKey,
  groupKeySealer,
  stepKey,
  stepSalt,
} from '@waxwing/crypto/groups/group-key';
import { seatFor } from '@waxwing/crypto/groups/rules/arrivals';
import { fromBase64 } from '@waxwing/shared/bytes';
import { findSealingKeys } from '@waxwing/shared/groups/endpoints';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { getsGroupKey, type Seat } from '@waxwing/shared/groups/roster';
import { chunk, noop } from 'es-toolkit';
import type { Core } from '../core';
import { amend, type Draft } from './amend';
import type { GroupContext } from './context';
import type { Holding } from './holding';
import { mapInSlices } from './slices';

export type OnProgress = (progress: { done: number; total: number }) => void;

const holderOf = ({ id, signingKey }: Seat) => id + signingKey;

/** Fetches each batch of sealing keys while the one before it is being sealed. */
async function forEachBatch<Fetched>(
  seats: Seat[],
  fetch: (batch: Seat[]) => Promise<Fetched>,
  work: (batch: Seat[], fetched: Fetched) => Promise<unknown>,
) {
  let busy: Promise<unknown> = Promise.resolve();
  for (const batch of chunk(seats, MAX_SEATS_PER_ENTRY)) {
    const [fetched] = await Promise.all([fetch(batch), busy]);
    busy = work(batch, fetched);
  }
  await busy;
}

/** One new group key, with the seals made of it so far. */
class Sealing {
  private readonly seals = new Map<string, string>();
  private offeredTo: string[] = [];

  constructor(
    private readonly core: Core,
    private readonly groupKey: Uint8Array,
  ) {}

  /** A server that refused the entry still has its seals, and could pass one to a removed seat. */
  wouldLeakBeyond(recipients: Seat[]) {
    const entitled = new Set(recipients.map(holderOf));
    return this.offeredTo.some((holder) => !entitled.has(holder));
  }

  async draft(
    { roster, description }: Holding,
    change: { type: 'step' | 'rekey'; newcomers: Newcomer[] },
    recipients: Seat[],
    onProgress: OnProgress = noop,
  ): Promise<Draft> {
    const { primitives } = this.core.parts;
    const wrapper = { groupId: roster.groupId, groupKey: this.groupKey };
    await this.sealMissing(roster.groupId, recipients, onProgress);
    const commitment = await commitTo(primitives, this.groupKey);
    const descriptionKey =
      description && (await wrapDescriptionKey(primitives, wrapper, fromBase64(description.key)));
    return {
      change: { ...change, commitment, descriptionKey },
      seals: recipients.flatMap((seat): [string, string][] => {
        const seal = this.seals.get(holderOf(seat));
        return seal ? [[seat.id, seal]] : [];
      }),
      onOffer: () => (this.offeredTo = recipients.map(holderOf)),
    };
  }

  private async sealMissing(groupId: string, recipients: Seat[], onProgress: OnProgress) {
    const { api, parts } = this.core;
    const sealTo = await groupKeySealer(parts.primitives, { groupId, groupKey: this.groupKey });
    const missing = recipients.filter((seat) => !this.seals.has(holderOf(seat)));
    const total = recipients.length;
    let done = total - missing.length;
    onProgress({ done, total });
    await forEachBatch(
      missing,
      (batch) => api.call(findSealingKeys, { groupId, seatIds: batch.map(({ id }) => id) }),
      async (batch, { keys }) => {
        const published = new Map(keys.map(({ seatId, sealingKey }) => [seatId, sealingKey]));
        await mapInSlices(parts.clock, batch, async (seat) => {
          const sealingKey = published.get(seat.id);
          const seal = sealingKey && (await sealTo(seat, sealingKey));
          if (seal) this.seals.set(holderOf(seat), seal);
        });
        onProgress({ done: (done += batch.length), total });
      },
    );
  }
}

const seatsFor = ({ parts }: Core, newcomers: Newcomer[]) =>
  Promise.all(newcomers.map((newcomer) => seatFor(parts.primitives, newcomer)));

/** Gives a way to draft a rekey which, asked again after a lost race, seals only what has changed. */
function rekeying(core: Core, onProgress?: OnProgress) {
  let sealing: Sealing | undefined;
  return async (holding: Holding, newcomers: Newcomer[] = []) => {
    const seated = (await holding.seats.all()).filter(getsGroupKey);
    const recipients = [...seated, ...(await seatsFor(core, newcomers))];
    if (!sealing || sealing.wouldLeakBeyond(recipients)) {
      sealing = new Sealing(core, generateGroupKey(core.parts.primitives));
    }
    return sealing.draft(holding, { type: 'rekey', newcomers }, recipients, onProgress);
  };
}

/** Gives a way to draft the entry that seats newcomers: a step, or without the key, a rekey. */
export function welcoming(core: Core) {
  const { primitives } = core.parts;
  const draftRekey = rekeying(core);
  return async (holding: Holding, newcomers: Newcomer[]) => {
    if (!holding.groupKey) return draftRekey(holding, newcomers);
    const salt = await stepSalt(primitives, holding.roster.hash, newcomers);
    const groupKey = await stepKey(primitives, fromBase64(holding.groupKey.secret), salt);
    const recipients = await seatsFor(core, newcomers);
    return new Sealing(core, groupKey).draft(holding, { type: 'step', newcomers }, recipients);
  };
}

export const mayRekey = ({ seat, signing }: Holding) =>
  signing !== undefined && !seat.invitedBy && getsGroupKey(seat);

export function rekeyWhile(
  context: GroupContext,
  groupId: string,
  isNeeded: (holding: Holding) => boolean,
  onProgress?: OnProgress,
) {
  const draftRekey = rekeying(context, onProgress);
  const drafter = (holding: Holding) =>
    mayRekey(holding) && isNeeded(holding) ? draftRekey(holding) : undefined;
  return context.keyLock(groupId).runExclusive(() => amend(context, groupId, drafter));
}

export const rekeyIfDue = (context: GroupContext, groupId: string, onProgress?: OnProgress) =>
  rekeyWhile(context, groupId, ({ roster }) => roster.rekeyDue, onProgress);
