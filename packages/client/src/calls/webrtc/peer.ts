import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import type { Budget, Candidate, Peer, PeerListener } from '../media';
import type { Configuration, Connection, Encoding, Engine, Feed, Report, Track } from './engine';

const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];

export type Feeds = Partial<Record<Kind, Feed>>;

function encodingFor(kind: Kind, { audioBitsPerSecond, video }: Budget, track?: Track): Encoding {
  if (kind === 'audio') {
    return audioBitsPerSecond
      ? { active: true, maxBitrate: audioBitsPerSecond }
      : { active: false };
  }
  if (!video || !track) return { active: false };
  const { width = 0, height = 0 } = track.getSettings();
  return {
    active: true,
    maxBitrate: video.bitsPerSecond,
    maxFramerate: video.framesPerSecond,
    scaleResolutionDownBy: Math.max(Math.min(width, height) / video.shortSidePixels, 1),
  };
}

/** Audio and video are both negotiated from the start, so turning a camera on needs no new offer. */
export class WebRtcPeer implements Peer {
  closed = false;
  private readonly connection: Connection;
  private readonly received: Feed[] = [];
  private readonly turns = new Mutex();
  private readonly sent: Partial<Record<Kind, { track?: Track; encoding: Encoding }>> = {};
  private budget: Budget | undefined;
  private negotiated = false;
  private audible = false;
  private heard = { energy: 0, seconds: 0 };

  constructor(
    engine: Engine,
    configuration: Configuration,
    private readonly captured: Feeds,
    listener: PeerListener,
  ) {
    const connection = engine.connect(configuration, (feed) => {
      if (this.closed) {
        feed.release();
        return;
      }
      this.received.push(feed);
      this.setAudible(this.audible);
      if (feed.track.kind === 'video') listener.onPicture(feed.picture);
    });
    connection.addEventListener('connectionstatechange', () => {
      if (!this.closed) listener.onConnection(connection.connectionState === 'connected');
    });
    connection.addEventListener('icecandidate', ({ candidate: found }) => {
      if (this.closed) return;
      const { candidate, sdpMid = null } = found ?? {};
      if (candidate) listener.onCandidate({ candidate, sdpMid });
      else listener.onGathered();
    });
    this.connection = connection;
  }

  offer() {
    for (const kind of KINDS) this.connection.addTransceiver(kind, { direction: 'sendrecv' });
    return this.describe();
  }

  async answer(sdp: string) {
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    const answer = await this.describe();
    await this.startSending();
    return answer;
  }

  async takeAnswer(sdp: string) {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
    await this.startSending();
  }

  addCandidate({ candidate, sdpMid }: Candidate) {
    return this.connection.addIceCandidate({ candidate, sdpMid });
  }

  async limit(budget: Budget) {
    if (isEqual(budget, this.budget)) return;
    this.budget = budget;
    await this.send();
  }

  /** Brings what is sent up to date with what is captured, and with the budget. */
  async send() {
    try {
      await this.turns.runExclusive(async () => {
        if (this.negotiated && !this.closed) await Promise.all(KINDS.map(this.sendKind));
      });
    } catch (error) {
      if (!this.closed) throw error;
    }
  }

  setAudible(audible: boolean) {
    this.audible = audible;
    for (const { track } of this.received) if (track.kind === 'audio') track.enabled = audible;
  }

  async measure() {
    const reports: Report[] = [];
    (await this.connection.getStats()).forEach((report) => reports.push(report));
    const voice = reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio');
    const path = reports.find((report) => report.availableOutgoingBitrate !== undefined);

    const before = this.heard;
    const { totalAudioEnergy: energy = 0, totalSamplesDuration: seconds = 0 } = voice ?? {};
    this.heard = { energy, seconds };
    const power = (energy - before.energy) / (seconds - before.seconds);
    return {
      loudness: Math.sqrt(power) || 0,
      uplinkBitsPerSecond: path?.availableOutgoingBitrate,
    };
  }

  close() {
    if (this.closed) return;
    this.closed = true;
    for (const feed of this.received.splice(0)) feed.release();
    this.connection.close();
  }

  private async describe() {
    await this.connection.setLocalDescription();
    return this.connection.localDescription?.sdp ?? '';
  }

  private startSending() {
    this.negotiated = true;
    return this.send();
  }

  private readonly sendKind = async (kind: Kind) => {
    const transceivers = this.connection.getTransceivers();
    const sender = transceivers.find(({ receiver }) => receiver.track?.kind === kind)?.sender;
    if (!sender || !this.budget) return;
    const track = this.captured[kind]?.track;
    const encoding = encodingFor(kind, this.budget, track);

    if (!isEqual(encoding, this.sent[kind]?.encoding)) {
      const parameters = sender.getParameters();
      for (const each of parameters.encodings) Object.assign(each, encoding);
      await sender.setParameters(parameters);
    }
    if (track !== this.sent[kind]?.track) await sender.replaceTrack(track ?? null);
    this.sent[kind] = { track, encoding };
  };
}
