import type { Gateway } from '@waxwing/api/push/gateway';
import type { PushMessage } from '@waxwing/shared/push/message';
import type { WebPushToken } from '@waxwing/shared/push/token';

/** Takes the place of a push service: it keeps the server's pushes until their phones ask. */
export class LocalPushService implements Gateway<WebPushToken> {
  private readonly waiting = new Map<string, PushMessage[]>();

  send = ({ address }: WebPushToken, message: PushMessage) => {
    this.waiting.set(address, [...this.take(address), message]);
    return Promise.resolve({ status: 'sent' } as const);
  };

  take(address: string) {
    const messages = this.waiting.get(address) ?? [];
    this.waiting.delete(address);
    return messages;
  }
}
