import type { RawSocket } from '@waxwing/client/parts';

interface FarEnd {
  onMessage?: (text: string) => void;
  onClose?: () => void;
}

/** A socket whose far end is in this process. Like a real one, it reports everything later. */
export class LocalSocket implements RawSocket {
  readonly #events = new EventTarget();
  readonly #farEnd: FarEnd;
  #closed = false;

  constructor(farEnd: FarEnd = {}) {
    this.#farEnd = farEnd;
  }

  addEventListener(type: string, listener: (event: Event & { data?: unknown }) => void) {
    this.#events.addEventListener(type, listener);
  }

  send(text: string) {
    if (!this.#closed) queueMicrotask(() => this.#farEnd.onMessage?.(text));
  }

  close() {
    if (this.#closed) return;
    this.#report(new Event('close'));
    this.#closed = true;
    this.#farEnd.onClose?.();
  }

  accept() {
    this.#report(new Event('open'));
  }

  refuse() {
    this.#report(new Event('error'));
    this.close();
  }

  deliver(text: string) {
    this.#report(new MessageEvent('message', { data: text }));
  }

  #report(event: Event) {
    if (!this.#closed) queueMicrotask(() => this.#events.dispatchEvent(event));
  }
}
