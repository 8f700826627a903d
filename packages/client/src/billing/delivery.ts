import { presentReceipt } from '@waxwing/shared/billing/endpoints';
import { isRefusal } from '@waxwing/shared/errors';
import { delay } from 'es-toolkit';
import { backoffMs } from '../alarm';
import type { Core } from '../core';
import { isPassing, reportFault } from '../faults';
import type { Billing, Purchase } from './billing';

export const mayPassLater = (error: unknown) =>
  isPassing(error) || isRefusal(error, 'STORE_UNAVAILABLE');

/**
 * Takes purchases to the server. The store keeps each until it is finished, and it is finished
 * only once the server has it, so a crash at any point loses nothing.
 */
export function createDelivery(core: Core, billing: Billing) {
  const { api, signal } = core;
  const beingRetried = new Set<string>();

  async function deliver({ productId, receipt, finish }: Purchase) {
    const { outcome } = await api.call(presentReceipt, {
      store: billing.store,
      productId,
      receipt,
    });
    // If finishing fails the store reports the purchase again, which is harmless.
    if (outcome !== 'pending') await finish().catch(reportFault);
    return outcome;
  }

  async function keepTrying(purchase: Purchase) {
    for (let failures = 1; ; failures++) {
      try {
        return await deliver(purchase);
      } catch (error) {
        // The next connection starts over with whatever is unfinished.
        const isOnline = core.socket.connection.getState().status === 'online';
        if (!isOnline || !mayPassLater(error)) throw error;
        await delay(backoffMs(failures), { signal });
      }
    }
  }

  function deliverInBackground(purchase: Purchase) {
    const { receipt } = purchase;
    if (beingRetried.has(receipt)) return;
    beingRetried.add(receipt);
    core.inBackground(keepTrying(purchase).finally(() => beingRetried.delete(receipt)));
  }

  let stopListening: (() => void) | undefined;
  core.socket.events.on('ready', () => {
    stopListening?.();
    stopListening = billing.onUpdate(deliverInBackground);
  });
  signal.addEventListener('abort', () => stopListening?.());

  return { deliver, deliverInBackground };
}
