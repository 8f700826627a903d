import { openCallSignal, sealCallSignal, type PairSecrets } from '@waxwing/crypto/calls/signalling';
import { decode, encode } from '@waxwing/crypto/encoding';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { count } from '@waxwing/shared/fields';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Core } from '../core';
import type { Place } from './place';

const signal = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), attempt: count, sdp: z.string() }),
  z.object({ type: z.literal('answer'), attempt: count, sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    attempt: count,
    candidate: z.string(),
    sdpMid: z.string().nullable(),
  }),
  z.object({ type: z.literal('sending'), microphone: z.boolean(), camera: z.boolean() }),
  /** The sender was cut off from the server, and may have missed signals. */
  z.object({ type: z.literal('back') }),
]);
export type Signal = z.infer<typeof signal>;

const batch = z.object({ number: count, signals: z.array(z.unknown()) });

/** Sealed signals to and from one other leg: in order and at most once, but some may be lost. */
export class SignalLine {
  private readonly waiting: Signal[] = [];
  private readonly turns = new Mutex();
  private sent = 0;
  private received = 0;

  constructor(
    private readonly core: Core,
    private readonly place: Place,
    private readonly legId: string,
    private readonly secrets: PairSecrets,
  ) {}

  /** Whatever gathers while one batch is on its way shares the next. */
  send(signal: Signal) {
    this.waiting.push(signal);
    this.core.inBackground(this.turns.runExclusive(() => this.flush()));
  }

  /** Signals that only a newer app knows are left out. */
  async open(ciphertext: string): Promise<Signal[]> {
    const { primitives } = this.core.parts;
    const content = await openCallSignal(primitives, this.secrets, fromBase64(ciphertext));
    const { number, signals } = decode(batch, content);
    if (number <= this.received) return [];
    this.received = number;
    return signals.flatMap((each) => signal.safeParse(each).data ?? []);
  }

  private async flush() {
    const { primitives } = this.core.parts;
    await this.place.admitted;
    const signals = this.waiting.splice(0);
    if (signals.length === 0) return;
    const content = encode({ number: ++this.sent, signals });
    const sealed = await sealCallSignal(primitives, this.secrets, content);
    await this.place.signal(this.legId, toBase64(sealed));
  }
}
