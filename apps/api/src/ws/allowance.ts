import { Refusal } from '@waxwing/shared/errors';
import { SOCKET_ALLOWANCE } from '@waxwing/shared/relay/limits';

/** What one socket has sent in the present period. Kept beside it, since every frame counts. */
export class Allowance {
  private endsAt = 0;
  private frames = 0;
  private bytes = 0;

  /** Answers with a refusal once the socket is over either limit. */
  spend(now: number, frames: number, bytes: number) {
    if (now >= this.endsAt) {
      this.endsAt = now + SOCKET_ALLOWANCE.perMs;
      this.frames = this.bytes = 0;
    }
    this.frames += frames;
    this.bytes += bytes;
    const over = this.frames > SOCKET_ALLOWANCE.frames || this.bytes > SOCKET_ALLOWANCE.bytes;
    return over ? new Refusal('RATE_LIMITED', { retryAfterMs: this.endsAt - now }) : undefined;
  }
}
