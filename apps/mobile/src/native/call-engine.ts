import type { Engine, Feed } from '@waxwing/client/calls/webrtc/engine';
import { invariant } from 'es-toolkit';
import type * as WebRtc from 'react-native-webrtc';

/** A received track belongs to its connection, which frees it. */
function feedOf(stream: WebRtc.MediaStream): Feed {
  const [track] = stream.getTracks();
  invariant(track, 'A stream is made with its track.');
  return { track, picture: stream.toURL(), release: () => stream.release(!track.remote) };
}

export function createCallEngine(library: typeof WebRtc, openSound: Engine['openSound']): Engine {
  const { mediaDevices, MediaStream, RTCPeerConnection } = library;
  return {
    connect(configuration, onFeed) {
      const connection = new RTCPeerConnection(configuration);
      connection.addEventListener('track', ({ track }) => {
        if (track) onFeed(feedOf(new MediaStream([track])));
      });
      return connection;
    },
    record: async (constraints) => feedOf(await mediaDevices.getUserMedia(constraints)),
    openSound,
  };
}
