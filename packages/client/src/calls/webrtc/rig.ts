import type { RelayAccess } from '@waxwing/shared/calls/session';
import { Mutex } from 'async-mutex';
import type { CallMedia, Capturing, Facing, PeerListener, Rig } from '../media';
import type { Configuration, Constraints, Engine, Sound } from './engine';
import { WebRtcPeer, type Feeds } from './peer';

/** The largest picture that any budget allows. */
export const CAMERA_SIZE = { width: 960, height: 540 };

const FACING_MODES = { front: 'user', back: 'environment' } as const;

class WebRtcRig implements Rig {
  private readonly sound: Sound;
  private readonly feeds: Feeds = {};
  private readonly turns = new Mutex();
  private peers: WebRtcPeer[] = [];
  private facing: Facing | undefined;
  private closed = false;

  constructor(private readonly engine: Engine) {
    this.sound = engine.openSound();
  }

  get hasHeadset() {
    return this.sound.hasHeadset;
  }

  capture({ microphone, camera }: Capturing) {
    return this.turns.runExclusive(async () => {
      if (!this.feeds.audio) await this.record('audio', { audio: true });
      if (this.feeds.audio) this.feeds.audio.track.enabled = microphone;
      if (camera !== this.facing) await this.turnCamera(camera);
      await this.send();
      return this.feeds.video?.picture;
    });
  }

  /** Only through the relay, so that nobody learns another's IP address. */
  connect(iceServers: RelayAccess['servers'], listener: PeerListener) {
    const configuration: Configuration = {
      iceServers,
      iceTransportPolicy: 'relay',
      bundlePolicy: 'max-bundle',
    };
    const peer = new WebRtcPeer(this.engine, configuration, this.feeds, listener);
    this.peers = [...this.peers.filter(({ closed }) => !closed), peer];
    return peer;
  }

  setSpeaker(on: boolean) {
    this.sound.setSpeaker(on);
  }

  setRingback(on: boolean) {
    this.sound.setRingback(on);
  }

  close() {
    this.closed = true;
    for (const peer of this.peers) peer.close();
    this.take('audio')?.release();
    this.take('video')?.release();
    this.sound.close();
  }

  /** Most phones cannot open a second camera until the first is released. */
  private async turnCamera(facing: Facing | undefined) {
    const before = this.take('video');
    this.facing = undefined;
    await this.send().finally(() => before?.release());
    if (!facing) return;
    await this.record('video', { video: { ...CAMERA_SIZE, facingMode: FACING_MODES[facing] } });
    this.facing = facing;
  }

  /** A device takes a moment to start, in which the call may end. */
  private async record(kind: keyof Feeds, constraints: Constraints) {
    const feed = this.closed ? undefined : await this.engine.record(constraints);
    if (this.closed) feed?.release();
    else this.feeds[kind] = feed;
  }

  private take(kind: keyof Feeds) {
    const feed = this.feeds[kind];
    this.feeds[kind] = undefined;
    return feed;
  }

  private send() {
    return Promise.all(this.peers.map((peer) => peer.send()));
  }
}

export const webRtcMedia = (engine: Engine): CallMedia => ({ open: () => new WebRtcRig(engine) });
