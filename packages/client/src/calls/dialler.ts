import { SECOND_MS } from '@waxwing/shared/time';
import { Mutex } from 'async-mutex';
import type { Core } from '../core';
import type { Peer, PeerListener, Picture } from './media';
import type { Situation } from './phase';
import type { Signal, SignalLine } from './signal-line';

/** Room for TLS, TURN, ICE and DTLS over a path with a round trip of half a second. */
export const REDIAL_EVERY_MS = 12 * SECOND_MS;

/** A path that has only stumbled is back within this. */
const STUMBLE_MS = 2 * SECOND_MS;

export interface DiallerHost extends Pick<Core, 'now' | 'inBackground'> {
  /** With credentials for the relay that are still good. */
  connect: (listener: PeerListener) => Promise<Peer>;
  onChange: () => void;
}

/**
 * Keeps a connection to one other leg. Only one of the two ever offers, so offers never cross. Each
 * attempt is a new connection, which mends a lost signal, a new network and old credentials alike.
 */
export class Dialler {
  peer: Peer | undefined;
  picture: Picture | undefined;
  connected = false;
  hasDescribed = false;
  relay: Situation['relay'] = 'reached';
  private readonly turns = new Mutex();
  private attempt = 0;
  private redialAt = 0;
  private closed = false;

  constructor(
    private readonly host: DiallerHost,
    private readonly line: SignalLine,
    private readonly offers: boolean,
  ) {}

  dialIfDue() {
    if (this.host.now() >= this.redialAt) this.dial();
  }

  dial() {
    if (!this.offers || this.connected) return;
    this.redialAt = this.host.now() + REDIAL_EVERY_MS;
    this.inTurn(async () => {
      const attempt = this.attempt + 1;
      const peer = await this.begin(attempt);
      this.describe({ type: 'offer', attempt, sdp: await peer.offer() });
    });
  }

  take(signal: Extract<Signal, { attempt: number }>) {
    const { attempt } = signal;
    this.inTurn(async () => {
      if (signal.type === 'offer') {
        if (this.offers) return;
        const peer = await this.begin(attempt);
        this.describe({ type: 'answer', attempt, sdp: await peer.answer(signal.sdp) });
      } else if (attempt === this.attempt) {
        if (signal.type === 'answer') await this.takeAnswer(signal.sdp);
        else await this.peer?.addCandidate(signal);
      }
    });
  }

  close() {
    this.closed = true;
    this.peer?.close();
    this.peer = undefined;
  }

  private describe(description: Signal) {
    this.line.send(description);
    this.hasDescribed = true;
    this.host.onChange();
  }

  /** An attempt that is getting on has its time again, or two slow phones would redial for ever. */
  private async takeAnswer(sdp: string) {
    this.redialAt = this.host.now() + REDIAL_EVERY_MS;
    await this.peer?.takeAnswer(sdp);
  }

  private async begin(attempt: number) {
    const peer = await this.host.connect({
      onCandidate: (candidate) => {
        this.relay = 'reached';
        this.inTurn(() => this.line.send({ type: 'candidate', attempt, ...candidate }));
      },
      onGathered: () => {
        if (this.relay === 'silent') this.relay = 'unreachable';
        this.host.onChange();
      },
      onConnection: (connected) => {
        if (this.connected) this.redialAt = this.host.now() + STUMBLE_MS;
        this.connected = connected;
        this.host.onChange();
      },
      onPicture: (picture) => {
        this.picture = picture;
        this.host.onChange();
      },
    });
    this.peer?.close();
    this.peer = peer;
    this.attempt = attempt;
    this.connected = false;
    this.picture = undefined;
    this.relay = 'silent';
    if (this.closed) this.close();
    else this.host.onChange();
    return peer;
  }

  /** Closing cuts a step short, and how that step then fails is no news. */
  private inTurn(step: () => Promise<void> | void) {
    const running = this.turns.runExclusive(() => (this.closed ? undefined : step()));
    this.host.inBackground(
      running.catch((error: unknown) => {
        if (!this.closed) throw error;
      }),
    );
  }
}
