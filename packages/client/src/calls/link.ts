import { isEqual } from 'es-toolkit';
import { budgetFor, judgeUplink, type Uplink } from './budget';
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
  loudness = 0;
  uplink: Uplink = { state: 'fine' };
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

  /** A mute is applied where the media arrives, so it holds against an app that ignores it. */
  private get isMuted() {
    return this.host.now() < this.mutedUntil;
  }

  get participant(): Participant {
    const { member, theirs, isMuted } = this;
    const { connected, picture } = this.dialler;
    return {
      member,
      connected,
      microphone: theirs.microphone && !isMuted,
      picture: connected && theirs.camera && !isMuted ? picture : undefined,
    };
  }

  adjust({ microphone, camera }: Capturing, callSize: number) {
    const mine = { microphone, camera: camera !== undefined && this.uplink.state !== 'paused' };
    if (!isEqual(mine, this.mine)) this.line.send({ type: 'sending', ...mine });
    this.mine = mine;

    const { peer } = this.dialler;
    if (!peer) return;
    const budget = budgetFor(callSize);
    peer.setAudible(!this.isMuted);
    this.host.inBackground(peer.limit(mine.camera ? budget : { ...budget, video: undefined }));
  }

  async measure() {
    const { peer, connected } = this.dialler;
    const reading = connected ? await peer?.measure() : undefined;
    const estimate = this.mine?.camera ? reading?.uplinkBitsPerSecond : undefined;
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
