import type { Engine, Feed } from '@waxwing/client/calls/webrtc/engine';
import { webRtcMedia } from '@waxwing/client/calls/webrtc/rig';
import type { CallParts, VideoProps } from '@waxwing/mobile/media/call-parts';
import { invariant } from 'es-toolkit';
import { createElement, useCallback } from 'react';
import { playTone } from './tone';

/** A computer has no earpiece, so this plays one. */
const EARPIECE_VOLUME = 0.3;

const streams = new Map<string, MediaStream>();
const voices = new Set<HTMLAudioElement>();
const connections = new Set<RTCPeerConnection>();
let volume = 1;

function feedOf(stream: MediaStream, voice?: HTMLAudioElement): Feed {
  const [track] = stream.getTracks();
  invariant(track, 'A stream is made with its track.');
  streams.set(stream.id, stream);
  if (voice) voices.add(Object.assign(voice, { srcObject: stream, autoplay: true, volume }));
  return {
    track,
    picture: stream.id,
    release() {
      track.stop();
      streams.delete(stream.id);
      if (voice) voices.delete(Object.assign(voice, { srcObject: null }));
    },
  };
}

function openConnections() {
  for (const each of connections) if (each.connectionState === 'closed') connections.delete(each);
  return [...connections];
}

const engine: Engine = {
  /** Where the server names no relay, browser phones on one machine connect directly. */
  connect(configuration, onFeed) {
    const hasRelay = configuration.iceServers.length > 0;
    const connection = new RTCPeerConnection(
      hasRelay ? configuration : { ...configuration, iceTransportPolicy: 'all' },
    );
    connections.add(connection);
    connection.addEventListener('track', ({ track }) =>
      onFeed(feedOf(new MediaStream([track]), track.kind === 'audio' ? new Audio() : undefined)),
    );
    return connection;
  },

  record: async (constraints) => feedOf(await navigator.mediaDevices.getUserMedia(constraints)),

  openSound() {
    let stopRingback: (() => void) | undefined;
    function setRingback(on: boolean) {
      stopRingback?.();
      stopRingback = on ? playTone(425) : undefined;
    }
    return {
      hasHeadset: false,
      setSpeaker(on) {
        volume = on ? 1 : EARPIECE_VOLUME;
        for (const voice of voices) voice.volume = volume;
      },
      setRingback,
      close: () => setRingback(false),
    };
  },
};

function Video({ picture, mirrored }: VideoProps) {
  const attach = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) video.srcObject = streams.get(picture) ?? null;
    },
    [picture],
  );
  return createElement('video', {
    ref: attach,
    autoPlay: true,
    muted: true,
    playsInline: true,
    'aria-hidden': true,
    style: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: 'cover',
      transform: mirrored ? 'scaleX(-1)' : undefined,
    },
  });
}

export interface BrowserCallMedia extends CallParts {
  /** For reading what really flows. */
  openConnections: () => RTCPeerConnection[];
}

export const callMedia: BrowserCallMedia = {
  ...webRtcMedia(engine),
  ring: () => playTone(660),
  Video,
  openConnections,
};
