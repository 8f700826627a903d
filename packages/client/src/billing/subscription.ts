import { getSubscription, isRunning, type Subscription } from '@waxwing/shared/billing/endpoints';
import { subscriptionChanged } from '@waxwing/shared/billing/events';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import type { Core } from '../core';
import { slot } from '../store/shelf';

export const ownSubscription = slot<{ subscription: Subscription | null }>('subscription');

/** A local copy of my subscription, so that its badge and status show offline. */
export function mirrorSubscription(core: Core) {
  const { api, store, socket } = core;
  const inTurn = new Mutex();
  const saved = async () => (await store.get(ownSubscription))?.subscription ?? null;

  const refresh = () =>
    inTurn.runExclusive(async () => {
      const answer = await api.call(getSubscription, {});
      if (isEqual(answer.subscription, await saved())) return;
      await store.write((tx) => tx.put(ownSubscription, answer));
    });

  socket.events.on('ready', () => core.inBackground(refresh()));
  socket.onNotice(subscriptionChanged, () => core.inBackground(refresh()));

  async function read(): Promise<Subscription | null> {
    const held = await saved();
    const hasLapsed = held && isRunning(held) && held.expiresAt <= core.now();
    return hasLapsed ? { ...held, state: 'expired' } : held;
  }

  return { read, refresh };
}
