import type { RelayAccess } from '@waxwing/shared/calls/session';

/** Names a live video to the platform's video view. */
export type Picture = string;

export type Facing = 'front' | 'back';

export interface Capturing {
  microphone: boolean;
  camera?: Facing;
}

export interface Candidate {
  candidate: string;
  sdpMid: string | null;
}

/** The most that one connection may send. What is left out is not sent at all. */
export interface Budget {
  audioBitsPerSecond?: number;
  video?: { bitsPerSecond: number; shortSidePixels: number; framesPerSecond: number };
}

export interface PeerListener {
  onCandidate: (candidate: Candidate) => void;
  /** No more candidates will come. */
  onGathered: () => void;
  onConnection: (connected: boolean) => void;
  onPicture: (picture: Picture) => void;
}

/** One try at a connection to one other device. Once closed, it calls nobody back. */
export interface Peer {
  offer(): Promise<string>;
  answer(offer: string): Promise<string>;
  takeAnswer(answer: string): Promise<void>;
  addCandidate(candidate: Candidate): Promise<void>;
  limit(budget: Budget): Promise<void>;
  setAudible(audible: boolean): void;
  /** Their loudness since it was last asked, from 0 to 1, and what the path to them can carry. */
  measure(): Promise<{ loudness: number; uplinkBitsPerSecond?: number }>;
  close(): void;
}

/** The microphone, camera and loudspeaker, held for one call. */
export interface Rig {
  hasHeadset: boolean;
  /** What it captures goes to every peer, present or future. Answers with my own picture. */
  capture(capturing: Capturing): Promise<Picture | undefined>;
  connect(servers: RelayAccess['servers'], listener: PeerListener): Peer;
  setSpeaker(on: boolean): void;
  setRingback(on: boolean): void;
  close(): void;
}

export interface CallMedia {
  open: () => Rig;
}
