import { AUDIO_TICK_MS, type Audio } from '@waxwing/mobile/media/parts';

function meter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    close: () => context.close(),
  };
}

export const audio: Audio = {
  async record(onTick) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const levels = meter(stream);
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    const startedAt = performance.now();
    const tick = () =>
      onTick({ elapsedMs: performance.now() - startedAt, decibels: levels.decibels() });
    const timer = setInterval(tick, AUDIO_TICK_MS);
    recorder.start();
    return {
      async stop() {
        clearInterval(timer);
        recorder.stop();
        for (const track of stream.getTracks()) track.stop();
        await levels.close();
        return new Uint8Array(await (await recorded).data.arrayBuffer());
      },
    };
  },

  async play(sound, { onPosition, onEnd }) {
    const player = document.createElement('audio');
    player.src = URL.createObjectURL(new Blob([sound.slice()]));
    player.onended = onEnd;
    await player.play();
    const timer = setInterval(() => {
      if (!player.paused) onPosition(1000 * player.currentTime);
    }, AUDIO_TICK_MS);
    const soon = (act: () => unknown) => Promise.resolve().then(act);
    return {
      pause: () => soon(() => player.pause()),
      resume: () => player.play(),
      seek: (positionMs) => soon(() => (player.currentTime = positionMs / 1000)),
      stop: () =>
        soon(() => {
          clearInterval(timer);
          player.pause();
          URL.revokeObjectURL(player.src);
        }),
    };
  },
};
