import type { Push } from '@waxwing/client/push/parts';
import { pushMessage, type PushMessage } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

const collected = z.object({ messages: z.array(pushMessage) });

/** A channel from the local push service. Nothing is sealed on it, so its keys are blanks. */
export class LocalPush implements Push {
  readonly switches = createStore(() => ({ hasChannel: true }));
  readonly address: string;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  constructor(phoneName: string) {
    this.address = `https://push.waxwing.test/${encodeURIComponent(phoneName)}`;
  }

  register = () => {
    const blanks = { publicKey: 'A'.repeat(87), authSecret: 'A'.repeat(22) };
    const token: PushToken = { channel: 'webPush', address: this.address, ...blanks };
    return Promise.resolve(this.switches.getState().hasChannel ? token : undefined);
  };

  onMessage = (listener: (message: PushMessage) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  onTokenChange = (listener: () => void) => this.switches.subscribe(listener);

  fire(message: PushMessage) {
    for (const listener of this.listeners) listener(message);
  }

  /** Fires whatever the dev site holds for this phone. */
  async collect(siteUrl: string) {
    const response = await fetch(`${siteUrl}/dev/pushes?to=${encodeURIComponent(this.address)}`);
    for (const message of collected.parse(await response.json()).messages) this.fire(message);
  }
}
