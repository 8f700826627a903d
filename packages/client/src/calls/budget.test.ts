import { MAX_CALL_SIZE } from '@waxwing/shared/calls/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { budgetFor, judgeUplink } from './budget';

const HEADER_BITS = 70 * 8;
const AUDIO_PACKETS_PER_SECOND = 50;
const VIDEO_PACKET_BITS = 1000 * 8;

/** Reports on what arrives, keep-alives and an encoder's overshoot, as measured in a call of nine. */
const EXTRA_BITS_PER_SECOND = 20_000;

test.each(range(2, MAX_CALL_SIZE + 1))('a call of %i uploads under 1.5 Mbit/s', (size) => {
  const { audioBitsPerSecond, video } = budgetFor(size);
  const videoPackets = Math.max(video.framesPerSecond, video.bitsPerSecond / VIDEO_PACKET_BITS);
  const headers = (AUDIO_PACKETS_PER_SECOND + videoPackets) * HEADER_BITS;
  const toEach = audioBitsPerSecond + video.bitsPerSecond + headers + EXTRA_BITS_PER_SECOND;
  expect((size - 1) * toEach).toBeLessThan(1_500_000);
  expect(video.shortSidePixels).toBeLessThanOrEqual(budgetFor(size - 1).video.shortSidePixels);
});

test('a short dip in the uplink pauses nothing', () => {
  const dipped = judgeUplink({ state: 'fine' }, 0, 30_000);
  const recovered = judgeUplink(dipped, 3000, 500_000);
  expect(judgeUplink(recovered, 5000, 30_000).state).toBe('starved');
  expect(judgeUplink(dipped, 5000, 30_000).state).toBe('paused');
});
