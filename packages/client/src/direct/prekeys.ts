import { restock } from '@waxwing/crypto/direct/prekeys';
import { getPrekeyStock, uploadPrekeys } from '@waxwing/shared/direct/endpoints';
import { HOUR_MS } from '@waxwing/shared/time';
import { Mutex } from 'async-mutex';
import type { Core } from '../core';
import { readVault, vaultOf } from './shelves';

/** Catches prekeys that aged, or were claimed and never used. Using one prompts a check at once. */
const CHECK_EVERY_MS = HOUR_MS;

async function topUp({ api, store, parts, identity, now }: Core) {
  const stock = await api.call(getPrekeyStock, {});
  const upload = await store.write(async (tx) => {
    const restocking = { signingKeys: identity.keys.signing, stock, now: now() };
    const plan = await restock(parts.primitives, await readVault(tx, identity), restocking);
    if (plan) tx.put(vaultOf(identity), plan.vault);
    return plan?.upload;
  });
  if (upload) await api.call(uploadPrekeys, upload);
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
