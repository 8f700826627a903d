import { restock } from '@waxwing/crypto/direct/prekeys';
import { getPrekeyStock, uploadPrekeys, type PrekeyStock } from '@waxwing/shared/direct/endpoints';
import { HOUR_MS } from '@waxwing/shared/time';
import { Mutex } from 'async-mutex';
import { invariant } from 'es-toolkit';
import type { Core } from '../core';
import { readVault, vaultOf } from './shelves';

/** Catches prekeys that aged, or were claimed and never used. Using one prompts a check at once. */
const CHECK_EVERY_MS = HOUR_MS;

type Maker = Pick<Core, 'store' | 'parts' | 'identity' | 'now'>;

const makeMissing = ({ store, parts, identity, now }: Maker, stock: PrekeyStock) =>
  store.write(async (tx) => {
    const restocking = { signingKeys: identity.keys.signing, stock, now: now() };
    const plan = await restock(parts.primitives, await readVault(tx, identity), restocking);
    if (plan) tx.put(vaultOf(identity), plan.vault);
    return plan?.upload;
  });

/** For a device that has not connected yet. Knowing no time, it dates them as due for replacing. */
export async function makeFirstPrekeys(maker: Omit<Maker, 'now'>) {
  const none = { signedId: 0, highestId: 0, oneTimeCount: 0 };
  const upload = await makeMissing({ ...maker, now: () => 0 }, none);
  invariant(upload, 'An empty stock lacks prekeys.');
  return upload;
}

async function topUp(core: Core) {
  const upload = await makeMissing(core, await core.api.call(getPrekeyStock, {}));
  if (upload) await core.api.call(uploadPrekeys, upload);
}

/** Keeps the server supplied while the device is connected. Returns the way to check at once. */
export function keepPrekeysStocked(core: Core): () => Promise<void> {
  const mutex = new Mutex();
  let dueAt = 0;

  const checkIfDue = () =>
    mutex.runExclusive(async () => {
      if (core.now() < dueAt) return;
      dueAt = core.now() + CHECK_EVERY_MS;
      try {
        await topUp(core);
      } catch (error) {
        dueAt = 0;
        throw error;
      }
    });

  core.socket.events.on('serverTime', () => core.inBackground(checkIfDue()));
  return () => {
    dueAt = 0;
    return checkIfDue();
  };
}
