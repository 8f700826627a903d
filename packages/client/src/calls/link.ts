import { isEqual } from 'es-toolkit';
import { budgetFor, judgeUplink, OPENING_SHORT_SIDE_PIXELS, type Uplink } from './budget';
import type { Participant } from './call';
import { Dialler, type DiallerHost } from './dialler';
import type { Capturing } from './media';
import type { SignalLine } from './signal-line';

interface Sending {
  microphone: boolean;
  camera: boolean;
}

/** What I send to one other person in a call, and what I take from them. */
export class Link {
  readonly dialler: Dialler;
  mutedUntil = 0;
  /** To them I am just someone whose microphone and camera are off. */
  blocked: boolean | undefined;
  loudness = 0;
  uplink: Uplink = { state: 'fine' };
  /** Since the connection was last made. The first may come at once, so the second ends its opening. */
  private readings = 0;
  private mine: Sending | undefined;
  private theirs: Sending = { microphone: true, camera: false };

  constructor(
    private readonly host: DiallerHost,
    private readonly line: SignalLine,
    readonly member: string,
    offers: boolean,
  ) {
    this.dialler = new Dialler(host, line, offers);
  }

  /** A mute or a block is applied where the media arrives, so it holds against an app that ignores it. */
  private get isShutOut() {
    return this.blocked === true || this.host.now() < this.mutedUntil;
  }

  get participant(): Participant {
    const { member, theirs, isShutOut, blocked } = this;
    const { connected, picture } = this.dialler;
    return {
      member,
      connected,
      blocked,
      microphone: theirs.microphone && !isShutOut,
      picture: connected && theirs.camera && !isShutOut ? picture : undefined,
    };
  }

  adjust({ microphone, camera }: Capturing, callSize: number) {
    const { peer, hasDescribed } = this.dialler;
    if (!peer) return;
    const mine = {
      microphone: microphone && !this.blocked,
      camera: camera !== undefined && !this.blocked && this.uplink.state !== 'paused',
    };
    const { audioBitsPerSecond, video } = budgetFor(callSize);
    if (this.readings < 2) video.shortSidePixels = OPENING_SHORT_SIDE_PIXELS;
    const budget = {
      ...(mine.microphone && { audioBitsPerSecond }),
      ...(mine.camera && { video }),
    };
    peer.setAudible(!this.isShutOut);
    this.host.inBackground(peer.limit(budget));

    // Sent any sooner, it would hold my description back for a round trip.
    if (!hasDescribed || isEqual(mine, this.mine)) return;
    this.line.send({ type: 'sending', ...mine });
    this.mine = mine;
  }

  async measure() {
    const { peer, connected } = this.dialler;
    const reading = connected ? await peer?.measure() : undefined;
    const estimate = this.mine?.camera ? reading?.uplinkBitsPerSecond : undefined;
    this.readings = reading ? this.readings + 1 : 0;
    this.loudness = this.participant.microphone ? (reading?.loudness ?? 0) : 0;
    this.uplink = judgeUplink(this.uplink, this.host.now(), estimate);
  }

  async hear(ciphertext: string) {
    for (const signal of await this.line.open(ciphertext)) {
      if (signal.type === 'sending') this.theirs = signal;
      else if (signal.type === 'back') this.repeat();
      else this.dialler.take(signal);
    }
  }

  /** After I was cut off from the server. */
  resume() {
    this.line.send({ type: 'back' });
    this.repeat();
  }

  private repeat() {
    if (this.mine) this.line.send({ type: 'sending', ...this.mine });
    this.dialler.dial();
  }
}
