import { EventEmitter } from 'node:events';
import { loadPhoneLibrary } from './phone-library';

// react-native-webrtc's own JavaScript, over a native module that remembers what it is told.

type Listener = (event: unknown) => void;

class Emitter {
  private readonly events = new EventEmitter();

  emit = (name: string, event: unknown) => this.events.emit(name, event);

  addListener = (name: string, listener: Listener) => {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  };
}

function transceiverOf(peerConnectionId: number, kind: string, direction: string) {
  const rtpParameters = {
    codecs: [],
    headerExtensions: [],
    rtcp: {},
    encodings: [{ active: true }],
  };
  const track = { id: `their ${kind}`, kind, remote: true, enabled: true, peerConnectionId };
  return {
    transceiverOrder: Number(kind === 'video'),
    transceiver: {
      peerConnectionId,
      direction,
      sender: { id: kind, peerConnectionId, rtpParameters },
      receiver: { id: `${kind} receiver`, peerConnectionId, rtpParameters, track },
    },
  };
}

function captureMethods(live: Map<string, boolean>, streams: Map<string, string>) {
  return {
    requestPermission: () => Promise.resolve(true),
    getUserMedia(
      { video }: { video?: { facingMode: string; width: number; height: number } },
      succeed: (streamId: string, tracks: object[]) => void,
    ) {
      const [id, kind] = video ? [`${video.facingMode} camera`, 'video'] : ['microphone', 'audio'];
      live.set(id, true);
      streams.set(`stream of ${id}`, id);
      succeed(`stream of ${id}`, [{ id, kind, enabled: true, remote: false, settings: video }]);
    },
    mediaStreamCreate: (id: string) => streams.set(id, ''),
    mediaStreamAddTrack: (id: string, _: number, trackId: string) => streams.set(id, trackId),
    mediaStreamRemoveTrack: (id: string) => streams.set(id, ''),
    mediaStreamRelease: (id: string) => streams.delete(id),
    mediaStreamTrackSetEnabled: (_: number, id: string, on: boolean) => live.set(id, on),
    mediaStreamTrackRelease: (id: string) => live.delete(id),
  };
}

export function fakeWebRtc() {
  const events = new Emitter();
  /** By id, whether each track is enabled. */
  const tracks = new Map<string, boolean>();
  /** By id, the track that each stream holds. */
  const streams = new Map<string, string>();
  const senders: Record<string, { direction?: string; trackId?: unknown; encoding?: unknown }> = {};
  const connection: { configuration?: unknown; isOpen?: boolean; stats?: unknown[] } = {};
  const change = (kind: string, facts: object) => {
    senders[kind] = { ...senders[kind], ...facts };
    return Promise.resolve();
  };

  const WebRTCModule = {
    ...captureMethods(tracks, streams),
    peerConnectionInit: (configuration: unknown) =>
      Object.assign(connection, { configuration, isOpen: true }),
    peerConnectionClose: () => (connection.isOpen = false),
    peerConnectionGetStats: () => Promise.resolve(JSON.stringify(connection.stats)),
    peerConnectionAddTransceiver(id: number, { type, init }: { type: string; init: object }) {
      void change(type, init);
      return transceiverOf(id, type, 'sendrecv');
    },
    peerConnectionSetLocalDescription: () =>
      Promise.resolve({ sdpInfo: { type: 'offer', sdp: 'mine' }, transceiversInfo: [] }),
    peerConnectionSetRemoteDescription(pcId: number, sdpInfo: { type: string }) {
      const both = ['audio', 'video'].map((kind) => transceiverOf(pcId, kind, 'recvonly'));
      for (const { transceiver } of both) {
        const { receiver } = transceiver;
        events.emit('peerConnectionOnTrack', { pcId, transceiver, receiver, streams: [] });
      }
      const newTransceivers = sdpInfo.type === 'offer' ? both : [];
      return Promise.resolve({ sdpInfo, newTransceivers, transceiversInfo: [] });
    },
    transceiverSetDirection: (_: number, id: string, direction: string) =>
      change(id, { direction }),
    senderReplaceTrack: (_: number, id: string, trackId: unknown) => change(id, { trackId }),
    senderSetParameters: (_: number, id: string, parameters: { encodings: unknown[] }) =>
      change(id, { encoding: parameters.encodings[0] }).then(() => parameters),
  };

  const library = loadPhoneLibrary('react-native-webrtc', {
    'react-native': {
      NativeModules: { WebRTCModule },
      NativeEventEmitter: class {
        addListener = events.addListener;
      },
      Platform: { OS: 'ios' },
      requireNativeComponent: (name: string) => name,
    },
    'react-native/Libraries/vendor/emitter/EventEmitter': Emitter,
    debug: Object.assign(() => () => undefined, { enable: () => undefined }),
  });
  return { library, events, tracks, streams, senders, connection };
}
