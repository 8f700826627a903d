import type { Refusal } from '@waxwing/shared/errors';
import type { WebSocket } from 'ws';
import { asMessage, type Outlet } from '../relay/pump';

/** Past this much unsent data, streams wait for the reader. */
const CONGESTED_BYTES = 256 * 1024;

/** Answers cannot wait, so a peer that asks without ever reading is cut off here. */
const HOPELESS_BYTES = 8 * 1024 * 1024;

const POLICY_VIOLATION = 1008;
const AS_TEXT = { binary: false };

export const errorFrame = (refusal: Refusal, id?: string) =>
  JSON.stringify({ type: 'error', id, ...refusal.body });

export class SocketOutlet implements Outlet {
  private waiting: string[] | undefined;

  constructor(private readonly socket: WebSocket) {}

  get congested() {
    return this.socket.bufferedAmount > CONGESTED_BYTES;
  }

  send(frame: string) {
    if (!this.waiting) process.nextTick(() => this.flush());
    (this.waiting ??= []).push(frame);
  }

  write(message: Buffer | string, onWritten?: () => void) {
    this.socket.send(message, AS_TEXT, onWritten);
  }

  close(reason: Refusal) {
    this.send(errorFrame(reason));
    this.flush();
    this.socket.close(POLICY_VIOLATION, reason.code);
  }

  private flush() {
    if (!this.waiting) return;
    if (this.socket.bufferedAmount > HOPELESS_BYTES) this.socket.terminate();
    else this.write(asMessage(this.waiting));
    this.waiting = undefined;
  }
}
