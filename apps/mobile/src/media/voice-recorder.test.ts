import { WAVEFORM_BARS } from '@waxwing/client/media/content';
import { MAX_VOICE_NOTE_MS } from '@waxwing/shared/media/limits';
import { expect, test, vi } from 'vitest';
import { recordVoiceNote } from './voice-recorder';

function record() {
  const stop = vi.fn(async () => Uint8Array.of(7));
  const audio = { record: vi.fn(async () => ({ stop })) };
  const recording = recordVoiceNote(audio, () => undefined);
  return { recording, stop, hear: audio.record.mock.calls[0][0] };
}

test('a waveform has the same number of bars for any length, and keeps each peak in its place', async () => {
  const { recording, hear } = record();
  for (let tick = 1; tick <= 1000; tick++)
    hear({ elapsedMs: 100 * tick, decibels: tick === 999 ? 3 : -Infinity });

  const { waveform, durationMs } = await recording.finish();

  expect(durationMs).toBe(100_000);
  expect(waveform).toEqual([...Array(WAVEFORM_BARS - 1).fill(0), 100]);
});

test('at the longest length it lets go of the microphone, and the note can still be sent', async () => {
  const { recording, hear, stop } = record();
  hear({ elapsedMs: MAX_VOICE_NOTE_MS + 40, decibels: -20 });
  await vi.waitFor(() => expect(stop).toHaveBeenCalled());

  expect(await recording.finish()).toMatchObject({
    bytes: Uint8Array.of(7),
    durationMs: MAX_VOICE_NOTE_MS,
  });
  expect(stop).toHaveBeenCalledOnce();
});

test('stopping before the microphone has opened still closes it', async () => {
  const { recording, stop } = record();
  recording.stop();
  await vi.waitFor(() => expect(stop).toHaveBeenCalledOnce());
});
