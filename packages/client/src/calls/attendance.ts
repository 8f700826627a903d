import { STAY_EVERY_MS } from '@waxwing/shared/calls/limits';
import {
  joinCall,
  leaveCall,
  placeCall,
  stayInCall,
  type SealedSignal,
} from '@waxwing/shared/calls/requests';
import {
  callFailure,
  type Admission,
  type CallView,
  type NewLeg,
} from '@waxwing/shared/calls/session';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { SECOND_MS } from '@waxwing/shared/time';
import { isEqual } from 'es-toolkit';
import { isLive, type Call } from './call';
import type { CallContext } from './context';
import type { Capturing, Rig } from './media';
import { Mesh } from './mesh';
import { advance, ended, type EndReason } from './phase';
import { makeLeg, myStanding } from './trust';

/** Quicker would mark the speaker sooner, but each tick reads every connection's statistics. */
const TICK_MS = SECOND_MS;

const SILENT: Capturing = { microphone: false, camera: undefined };

/** This device's part in one call, from opening the microphone to letting go of it. */
export class Attendance {
  private readonly ticker = setInterval(() => this.tick(), TICK_MS);
  private readonly heartbeat = setInterval(() => this.stay(), STAY_EVERY_MS);
  private mesh: Mesh | undefined;
  private view: CallView | undefined;
  /** A notice may overtake the answer that admits me. */
  private readonly early: CallView[] = [];

  constructor(
    private readonly context: CallContext,
    private readonly rig: Rig,
    private call: Call,
  ) {
    rig.setSpeaker(call.speaker);
  }

  /** Nobody is rung until the microphone and the camera work. */
  async place() {
    const { chat, kind } = this.call;
    await this.checkStanding();
    await this.capture({});
    await this.enter((leg) => this.context.socket.request(placeCall, { chat, kind, leg }));
  }

  /** Connects while the camera is still starting. */
  async join(callId: string) {
    await this.checkStanding();
    await Promise.all([
      this.capture({}),
      this.enter((leg) => this.context.socket.request(joinCall, { callId, leg })),
    ]);
  }

  async capture(change: Partial<Capturing>) {
    const { mutedUntil: until } = this.call;
    if (until && (change.microphone ?? change.camera)) throw new Refusal('MUTED', { until });
    if (!isLive(this.call)) return;
    this.update(change);
    this.refresh();
    try {
      this.update({ picture: await this.rig.capture(this.call) });
    } catch {
      this.update({ camera: undefined, picture: undefined });
      throw new Refusal('CAPTURE_FAILED');
    }
  }

  setSpeaker(speaker: boolean) {
    if (isLive(this.call)) this.rig.setSpeaker(speaker);
    this.update({ speaker });
  }

  end(reason: EndReason) {
    this.update({ phase: ended(reason) });
  }

  see(view: CallView) {
    const { mesh } = this;
    if (!mesh) return void this.early.push(view);
    if (view.id !== mesh.place.callId || view.revision < (this.view?.revision ?? 0)) return;
    this.view = view;
    if (view.outcome) this.end(view.outcome);
    else if (!view.legs.some(({ id }) => id === mesh.place.legId)) this.end('lost');
    else this.context.inBackground(mesh.follow(view.legs));
    this.refresh();
  }

  hear(signal: SealedSignal) {
    if (this.mesh) this.context.inBackground(this.mesh.hear(signal));
  }

  /** After a change to a roster or to my contacts. */
  async recheck() {
    await this.checkStanding();
    if (this.view) this.see(this.view);
  }

  /** After the socket has come back. */
  resume() {
    this.mesh?.resume();
    this.stay();
  }

  private async enter(ask: (leg: NewLeg) => Promise<Admission>) {
    const { chat } = this.call;
    const { leg, keys } = await makeLeg(this.context, chat);
    if (!isLive(this.call)) return;
    const { view, relay } = await ask(leg);
    const place = { chat, callId: view.id, legId: leg.id, keys, relay };
    this.mesh = new Mesh(this.context, place, this.rig, () => this.refresh());
    const { phase } = this.call;
    if (phase.status === 'ended') this.leave(phase.reason);
    else for (const each of [view, ...this.early.splice(0)]) this.see(each);
  }

  /** When a mute is over, the microphone stays off until I turn it on. */
  private async checkStanding() {
    const { chat } = this.call;
    const standing = await myStanding(this.context, chat);
    if (!standing && this.mesh) this.end(chat.kind === 'group' ? 'removed' : 'completed');
    const { mutedUntil = 0 } = standing ?? {};
    const isMuted = this.context.now() < mutedUntil;
    this.update({ mutedUntil: isMuted ? mutedUntil : undefined });
    if (isMuted) await this.capture(SILENT);
  }

  private stay() {
    if (!this.mesh) return;
    const { socket, inBackground } = this.context;
    inBackground(
      socket.request(stayInCall, { callId: this.mesh.place.callId }).then(
        (view) => this.see(view),
        (error: unknown) => {
          if (isRefusal(error, 'CALL_OVER')) this.end('lost');
          if (isRefusal(error, 'NOT_A_MEMBER')) this.end('removed');
        },
      ),
    );
  }

  private tick() {
    const { now, inBackground } = this.context;
    if (now() >= (this.call.mutedUntil ?? Infinity)) this.update({ mutedUntil: undefined });
    this.refresh();
    if (this.mesh) inBackground(this.mesh.tick());
  }

  private refresh() {
    const { mesh, view, call } = this;
    if (!mesh || !view) return;
    mesh.adjust(call);
    const situation = { ...mesh.health, now: this.context.now(), hasCompany: view.legs.length > 1 };
    this.update({ ...mesh.company, phase: advance(call.phase, situation) });
  }

  private update(change: Partial<Call>) {
    const before = this.call;
    const after = { ...before, ...change };
    if (!isLive(before) || isEqual(before, after)) return;
    const { phase } = after;
    const isRinging = phase.status === 'ringing';
    if (isRinging !== (before.phase.status === 'ringing')) this.rig.setRingback(isRinging);
    this.call = after;
    if (phase.status === 'ended') {
      this.call = { ...after, others: [], picture: undefined };
      clearInterval(this.ticker);
      clearInterval(this.heartbeat);
      this.leave(phase.reason);
      this.rig.close();
    }
    this.context.current.setState(this.call, true);
  }

  private leave(reason: EndReason) {
    if (!this.mesh) return;
    this.mesh.close();
    if (this.view?.outcome) return;
    const { socket, inBackground } = this.context;
    const { callId, legId } = this.mesh.place;
    const failure = callFailure.safeParse(reason).data;
    inBackground(socket.request(leaveCall, { callId, legId, failure }));
  }
}
