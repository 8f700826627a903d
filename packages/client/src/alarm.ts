import { SECOND_MS } from '@waxwing/shared/time';

const FIRST_BACKOFF_MS = SECOND_MS;
const LONGEST_BACKOFF_MS = 30 * SECOND_MS;

/** Doubles with each failure, and is spread so that phones cut off together do not return together. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS) * (1 - Math.random() / 2);

/** Lets a loop sleep until it is rung or time runs out. A ring while it is awake is not lost. */
export class Alarm {
  rung = false;
  private wake: (() => void) | undefined;

  ring() {
    this.rung = true;
    this.wake?.();
  }

  /** Forgets earlier rings: for a loop that is about to look at whatever they announced. */
  reset() {
    this.rung = false;
  }

  async sleep(atMostMs?: number) {
    if (this.rung) return;
    const timer = atMostMs === undefined ? undefined : setTimeout(() => this.ring(), atMostMs);
    await new Promise<void>((resolve) => (this.wake = resolve));
    clearTimeout(timer);
  }
}
