import { randomUUID } from 'node:crypto';
import type {
  Budget,
  CallMedia,
  Candidate,
  Capturing,
  Peer,
  PeerListener,
  Rig,
} from '@waxwing/client/calls/media';
import type { RelayAccess } from '@waxwing/shared/calls/session';
import { invariant } from 'es-toolkit';

const byDescription = new Map<string, ScriptedPeer>();

/** Like a real one, it connects only when each end has the other's description and then candidate. */
class ScriptedPeer implements Peer {
  readonly description = `a=fingerprint:${randomUUID()}`;
  remote: ScriptedPeer | undefined;
  budget: Budget | undefined;
  audible = false;
  connected = false;
  closed = false;
  private hasCandidate = false;

  constructor(
    readonly media: ScriptedMedia,
    readonly servers: RelayAccess['servers'],
    private readonly listener: PeerListener,
  ) {
    byDescription.set(this.description, this);
  }

  offer() {
    const candidate = `candidate of ${this.description}`;
    if (this.media.reachesRelay) this.listener.onCandidate({ candidate, sdpMid: '0' });
    this.listener.onGathered();
    return Promise.resolve(this.description);
  }

  async answer(offer: string) {
    await this.takeAnswer(offer);
    return this.offer();
  }

  takeAnswer(description: string) {
    this.remote = byDescription.get(description);
    this.listener.onPicture(description);
    return Promise.resolve();
  }

  addCandidate({ candidate }: Candidate) {
    const { remote } = this;
    invariant(remote, 'A candidate came before its description.');
    this.hasCandidate = candidate.endsWith(remote.description);
    if (this.hasCandidate && remote.hasCandidate && !remote.closed) this.setPath(true);
    return Promise.resolve();
  }

  limit(budget: Budget) {
    this.budget = budget;
    return Promise.resolve();
  }

  setAudible(audible: boolean) {
    this.audible = audible;
  }

  measure() {
    const { uplinkBitsPerSecond } = this.media;
    return Promise.resolve({ loudness: this.remote?.media.loudness ?? 0, uplinkBitsPerSecond });
  }

  close() {
    this.closed = true;
    if (this.connected) this.setPath(false);
  }

  setPath(connected: boolean) {
    for (const end of [this, this.remote]) {
      if (end) end.connected = connected;
      if (end && !end.closed) end.listener.onConnection(connected);
    }
  }
}

/** Call media that carries nothing. A test sets its conditions, and reads what it was told. */
export class ScriptedMedia implements CallMedia {
  reachesRelay = true;
  hasDevices = true;
  loudness = 0;
  uplinkBitsPerSecond = 2_000_000;
  capturing: Capturing | undefined;
  speaker = false;
  ringback = false;
  private readonly made: ScriptedPeer[] = [];

  get peers() {
    return this.made.filter(({ closed }) => !closed);
  }

  peerTo(other: ScriptedMedia) {
    return this.peers.find(({ remote }) => remote?.media === other);
  }

  /** As when the phone's address changes: the old paths never come back. */
  breakPaths() {
    for (const peer of this.peers) peer.setPath(false);
  }

  open(): Rig {
    return {
      hasHeadset: false,
      capture: ({ microphone, camera }) => {
        if (!this.hasDevices) return Promise.reject(new Error('The device is in use.'));
        this.capturing = { microphone, camera };
        return Promise.resolve(camera);
      },
      connect: (servers, listener) => {
        const peer = new ScriptedPeer(this, servers, listener);
        this.made.push(peer);
        return peer;
      },
      setSpeaker: (on) => void (this.speaker = on),
      setRingback: (on) => void (this.ringback = on),
      close: () => (this.capturing = undefined),
    };
  }
}
