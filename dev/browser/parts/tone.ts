import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { range } from 'es-toolkit';

/** Sounds for one second in every three. Answers with the way to stop it. */
export function playTone(frequency: number) {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency });
  const loudness = new GainNode(audio, { gain: 0 });
  for (const second of range(0, RING_TIMEOUT_MS / SECOND_MS, 3)) {
    loudness.gain.setTargetAtTime(0.05, second, 0.02).setTargetAtTime(0, second + 1, 0.02);
  }
  tone.connect(loudness).connect(audio.destination);
  tone.start();
  return () => void audio.close();
}
