import type { RelayAccess } from '@waxwing/shared/calls/session';
import type { Candidate, Picture, Rig } from '../media';

// The corner of the WebRTC API that react-native-webrtc and browsers have in common.

export interface Track {
  readonly kind: string;
  enabled: boolean;
  getSettings(): { width?: number; height?: number };
}

export interface Encoding {
  active?: boolean;
  maxBitrate?: number | null;
  maxFramerate?: number | null;
  scaleResolutionDownBy?: number | null;
}

interface Transceiver {
  direction: string;
  receiver: { track: Track | null };
  sender: {
    replaceTrack(track: Track | null): Promise<void>;
    getParameters(): { encodings: Encoding[] };
    setParameters(parameters: { encodings: Encoding[] }): Promise<void>;
  };
}

export interface Report {
  type: string;
  kind?: string;
  totalAudioEnergy?: number;
  totalSamplesDuration?: number;
  availableOutgoingBitrate?: number;
}

export interface Connection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTransceiver(kind: 'audio' | 'video', options: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  getStats(): Promise<{ forEach(visit: (report: Report) => void): void }>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: Partial<Candidate> | null }) => void,
  ): void;
  close(): void;
}

export interface Configuration {
  iceServers: RelayAccess['servers'];
  iceTransportPolicy: 'relay';
  bundlePolicy: 'max-bundle';
}

export type Constraints =
  | { audio: true }
  | { video: { facingMode: 'user' | 'environment'; width: number; height: number } };

/** A track that can be seen or heard until it is released. */
export interface Feed {
  track: Track;
  picture: Picture;
  release: () => void;
}

export type Sound = Pick<Rig, 'hasHeadset' | 'setSpeaker' | 'setRingback' | 'close'>;

/** What differs between platforms. */
export interface Engine {
  connect: (configuration: Configuration, onFeed: (feed: Feed) => void) => Connection;
  record: (constraints: Constraints) => Promise<Feed>;
  openSound: () => Sound;
}
