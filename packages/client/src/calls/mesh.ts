import { agreeOnSecrets } from '@waxwing/crypto/calls/signalling';
import { unlessForged } from '@waxwing/crypto/groups/unless-forged';
import type { SealedSignal } from '@waxwing/shared/calls/requests';
import type { Leg } from '@waxwing/shared/calls/session';
import { Mutex } from 'async-mutex';
import { maxBy, takeWhile } from 'es-toolkit';
import type { ConversationRef } from '../messaging/channel';
import type { Call } from './call';
import type { CallContext } from './context';
import { Link } from './link';
import type { Capturing, PeerListener, Rig } from './media';
import type { Situation } from './phase';
import type { Place } from './place';
import { SignalLine } from './signal-line';
import { vet } from './trust';

/** Above a quiet room after noise suppression, and below soft speech. */
const SPEECH_LOUDNESS = 0.01;

/** A link to every other leg that belongs in the call. */
export class Mesh {
  private readonly byLeg = new Map<string, Link>();
  /** They outlive their links, so that a leg which is listed again cannot be replayed. */
  private readonly lines = new Map<string, SignalLine>();
  /** A newcomer's offer must wait until their card has been checked. */
  private readonly turns = new Mutex();
  private closed = false;

  constructor(
    private readonly context: CallContext,
    private readonly chat: ConversationRef,
    private readonly place: Place,
    private readonly rig: Rig,
    private readonly onChange: () => void,
  ) {}

  private get links() {
    return [...this.byLeg.values()];
  }

  get health(): Pick<Situation, 'hasMedia' | 'relay'> {
    const diallers = this.links.map(({ dialler }) => dialler);
    const isOnline = this.context.socket.connection.getState().status === 'online';
    const best = (['reached', 'silent', 'unreachable'] as const).find((state) =>
      diallers.some(({ relay }) => relay === state),
    );
    return {
      hasMedia: diallers.some(({ connected }) => connected),
      // With no network at all, the relay is not to blame.
      relay: isOnline && best ? best : 'reached',
    };
  }

  get company(): Pick<Call, 'others' | 'speaking' | 'videoPaused'> {
    const { links } = this;
    const speakers = links.filter(({ loudness }) => loudness >= SPEECH_LOUDNESS);
    return {
      others: links.map(({ participant }) => participant),
      speaking: maxBy(speakers, ({ loudness }) => loudness)?.member,
      videoPaused: links.some(({ uplink }) => uplink.state === 'paused'),
    };
  }

  /** Of any two, the one who joined later offers. If I am not listed yet, I come last. */
  follow(legs: Leg[]) {
    const myIndex = takeWhile(legs, ({ id }) => id !== this.place.entry.leg.id).length;
    return this.turns.runExclusive(async () => {
      for (const legId of this.byLeg.keys()) {
        if (!legs.some(({ id }) => id === legId)) this.drop(legId);
      }
      for (const [index, leg] of legs.entries()) {
        if (index !== myIndex) await unlessForged(() => this.review(leg, index < myIndex));
      }
      this.onChange();
    });
  }

  hear({ legId, ciphertext }: SealedSignal) {
    return this.turns.runExclusive(async () => {
      await this.byLeg.get(legId)?.hear(ciphertext);
      this.onChange();
    });
  }

  adjust(capturing: Capturing) {
    for (const link of this.links) link.adjust(capturing, this.byLeg.size + 1);
  }

  tick() {
    for (const link of this.links) link.dialler.dialIfDue();
    return Promise.allSettled(this.links.map((link) => link.measure())).then(this.onChange);
  }

  resume() {
    for (const link of this.links) link.resume();
  }

  close() {
    this.closed = true;
    for (const legId of this.byLeg.keys()) this.drop(legId);
  }

  private async review(leg: Leg, offers: boolean) {
    const standing = await vet(this.context, this.chat, leg);
    const isRenamed = (this.byLeg.get(leg.id) ?? leg).member !== leg.member;
    if (!standing || isRenamed) {
      this.drop(leg.id);
      return;
    }
    const line = await this.lineTo(leg);
    if (this.closed) return;

    const { now, inBackground } = this.context;
    const host = { now, inBackground, onChange: this.onChange, connect: this.connect };
    const link = this.byLeg.get(leg.id) ?? new Link(host, line, leg.member, offers);
    this.byLeg.set(leg.id, link);
    link.mutedUntil = standing.mutedUntil ?? 0;
    link.blocked = leg.blocked;
    link.dialler.dialIfDue();
  }

  private drop(legId: string) {
    this.byLeg.get(legId)?.dialler.close();
    this.byLeg.delete(legId);
  }

  private async lineTo({ id: legId, card }: Leg) {
    const name = `${legId} ${card.key}`;
    const known = this.lines.get(name);
    if (known) return known;
    const { context, place } = this;
    const secrets = await agreeOnSecrets(context.parts.primitives, place.entry.keys, card);
    const line = new SignalLine(context, place, legId, secrets);
    this.lines.set(name, line);
    return line;
  }

  private readonly connect = async (listener: PeerListener) =>
    this.rig.connect(await this.place.relayServers(), listener);
}
