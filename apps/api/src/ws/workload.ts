import type { WebSocket } from 'ws';

/** More keeps one fast sender busier; less shortens what the others wait behind. */
const MAX_FRAMES = 100;
const MAX_BYTES = 1024 * 1024;

/** Stops reading a socket while too much of it is unanswered, so a flood waits at its sender. */
export class Workload {
  private frames = 0;
  private bytes = 0;

  constructor(private readonly socket: WebSocket) {}

  async carry(answers: readonly Promise<void>[], bytes: number) {
    this.add(answers.length, bytes);
    for (const answer of answers) await answer;
    this.add(-answers.length, -bytes);
  }

  private add(frames: number, bytes: number) {
    this.frames += frames;
    this.bytes += bytes;
    if (this.frames >= MAX_FRAMES || this.bytes >= MAX_BYTES) this.socket.pause();
    else if (this.socket.isPaused) this.socket.resume();
  }
}
