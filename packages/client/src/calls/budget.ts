import { SECOND_MS } from '@waxwing/shared/time';
import type { Budget } from './media';

const budget = (audioKbps: number, videoKbps: number, pixels: number, frames: number) => ({
  audioBitsPerSecond: audioKbps * 1000,
  video: { bitsPerSecond: videoKbps * 1000, shortSidePixels: pixels, framesPerSecond: frames },
});

/** For each connection, so that all of them and their packets' headers stay under 1.5 Mbit/s. */
export function budgetFor(callSize: number): Required<Budget> {
  if (callSize <= 2) return budget(32, 1100, 540, 30);
  if (callSize === 3) return budget(32, 550, 360, 24);
  if (callSize === 4) return budget(32, 350, 360, 20);
  if (callSize <= 6) return budget(24, 200, 270, 15);
  return budget(24, 100, 180, 15);
}

/**
 * A new connection assumes 300 kbit/s. WebRTC drops frames that are too large for that, one after
 * another, until it has scaled them down to this.
 */
export const OPENING_SHORT_SIDE_PIXELS = 180;

/** Below this, even the poorest picture would crowd out the voice. */
const STARVED_BITS_PER_SECOND = 70_000;

/** An estimate needs a few seconds to recover from a dip. */
const STARVED_FOR_MS = 4 * SECOND_MS;

/** Only sending video shows whether a path can carry it again, so a pause ends by itself. */
export const VIDEO_PAUSE_MS = 20 * SECOND_MS;

export type Uplink =
  { state: 'fine' } | { state: 'starved'; since: number } | { state: 'paused'; until: number };

/** Video gives way to audio. The estimate is left out while no video is sent. */
export function judgeUplink(uplink: Uplink, now: number, bitsPerSecond = Infinity): Uplink {
  if (uplink.state === 'paused') return now < uplink.until ? uplink : { state: 'fine' };
  if (bitsPerSecond >= STARVED_BITS_PER_SECOND) return { state: 'fine' };
  if (uplink.state === 'fine') return { state: 'starved', since: now };
  const isLasting = now - uplink.since >= STARVED_FOR_MS;
  return isLasting ? { state: 'paused', until: now + VIDEO_PAUSE_MS } : uplink;
}
