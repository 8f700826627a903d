import { noop } from 'es-toolkit';
import type { Redis } from 'ioredis';
import { randomUUID } from 'node:crypto';

export interface Row {
  seq: number;
  frame: string;
  lastFor?: readonly string[] | null;
}

export type DeviceChange = 'follows-changed' | 'signed-out' | 'replaced';

/** Word to the sockets that read a stream. It may be lost: PostgreSQL holds what matters. */
export type WakeUp =
  | { type: 'rows'; rows: Row[] }
  | { type: 'notice'; frame: string; sample?: number }
  | { type: 'moved'; head: number }
  | { type: DeviceChange };

type Listener = (wakeUp: WakeUp) => void;

/** Carries wake-ups within this process and, through Redis, to those that hold the same stream. */
export class Bus {
  private readonly origin = randomUUID();
  private readonly listeners = new Map<string, Listener>();
  private readonly subscriber: Redis | undefined;

  constructor(private readonly redis?: Redis) {
    // We subscribe again ourselves, because the streams that we hold change while Redis is away.
    this.subscriber = redis?.duplicate({ autoResubscribe: false, lazyConnect: false });
    this.subscriber
      ?.on('error', noop)
      .on('ready', () => this.listeners.forEach((_, stream) => void this.join(stream)))
      .on('message', (stream, message) => {
        if (message.startsWith(this.origin)) return;
        this.listeners.get(stream)?.(JSON.parse(message.slice(this.origin.length)) as WakeUp);
      });
  }

  publish(stream: string, wakeUp: WakeUp) {
    this.redis?.publish(stream, this.origin + JSON.stringify(wakeUp)).catch(noop);
    this.listeners.get(stream)?.(wakeUp);
  }

  async subscribe(stream: string, listener: Listener) {
    this.listeners.set(stream, listener);
    await this.join(stream);
  }

  unsubscribe(stream: string) {
    this.listeners.delete(stream);
    this.subscriber?.unsubscribe(stream).catch(noop);
  }

  close() {
    this.subscriber?.disconnect();
  }

  private async join(stream: string) {
    await this.subscriber?.subscribe(stream).catch(noop);
  }
}
