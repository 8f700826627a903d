import { wrapDescriptionKey } from '@waxwing/crypto/groups/description';
import { commitTo, sealGroupKey, type CheckedKeys } from '@waxwing/crypto/groups/group-key';
import { fromBase64 } from '@waxwing/shared/bytes';
import { findSealingKeys } from '@waxwing/shared/groups/endpoints';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import type { Seat } from '@waxwing/shared/groups/roster';
import { mapInSlices } from '@waxwing/shared/slices';
import { chunk, noop } from 'es-toolkit';
import type { Core } from '../core';
import type { Draft } from './amend';
import type { Holding } from './holding';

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
export class Sealing {
  private readonly seals = new Map<string, string>();
  private offeredTo: string[] = [];

  constructor(
    private readonly core: Core,
    private readonly groupKey: Uint8Array,
    readonly checked: CheckedKeys = new Map(),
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
    const { core, groupKey, checked } = this;
    const { api, parts } = core;
    const key = { groupId, groupKey, checked };
    const missing = recipients.filter((seat) => !this.seals.has(holderOf(seat)));
    const total = recipients.length;
    let done = total - missing.length;
    onProgress({ done, total });
    await forEachBatch(
      missing,
      (batch) => api.call(findSealingKeys, { groupId, seatIds: batch.map(({ id }) => id) }),
      async (batch, { keys }) => {
        const published = new Map(keys.map(({ seatId, sealingKey }) => [seatId, sealingKey]));
        await mapInSlices(batch, async (seat) => {
          const sealingKey = published.get(seat.id);
          const seal = sealingKey && (await sealGroupKey(parts.primitives, key, seat, sealingKey));
          if (seal) this.seals.set(holderOf(seat), seal);
        });
        onProgress({ done: (done += batch.length), total });
      },
    );
  }
}
