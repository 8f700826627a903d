import { joinCall, placeCall, type SealedSignal } from '@waxwing/shared/calls/requests';
import type { Admission, CallView, NewLeg } from '@waxwing/shared/calls/session';
import { Refusal } from '@waxwing/shared/errors';
import { SECOND_MS } from '@waxwing/shared/time';
import { isEqual } from 'es-toolkit';
import { isLive, type Call } from './call';
import type { CallContext } from './context';
import type { Capturing, Rig } from './media';
import { Mesh } from './mesh';
import { advance, ended, type EndReason } from './phase';
import { Place, type Entry } from './place';
import { makeLeg, myStanding } from './trust';

/** Quicker would mark the speaker sooner, but each tick reads every connection's statistics. */
const TICK_MS = SECOND_MS;

const SILENT: Capturing = { microphone: false, camera: undefined };

/** This device's part in one call, from opening the microphone to letting go of it. */
export class Attendance {
  private readonly ticker = setInterval(() => this.tick(), TICK_MS);
  private place: Place | undefined;
  private mesh: Mesh | undefined;

  constructor(
    private readonly context: CallContext,
    private readonly rig: Rig,
    private call: Call,
  ) {
    rig.setSpeaker(call.speaker);
  }

  /** Nobody is rung until the microphone and the camera work. */
  async start() {
    const { chat, kind } = this.call;
    await this.openDevices();
    await this.enter((leg) => this.context.socket.request(placeCall, { chat, kind, leg }));
  }

  /** Connects while the camera is still starting. */
  async join(callId: string, entry?: Entry) {
    await Promise.all([
      this.enter((leg) => this.context.socket.request(joinCall, { callId, leg }), entry),
      this.openDevices(),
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
    this.place?.see(view);
  }

  hear(signal: SealedSignal) {
    void this.place?.onceIn(() => this.mesh?.hear(signal));
  }

  async followRoster() {
    await this.checkStanding();
    if (this.place?.view) this.follow(this.place.view);
  }

  /** Only the server knows which seat in a group is someone whom I have just blocked. */
  async followContacts() {
    if (this.call.chat.kind === 'group') this.place?.stay();
    else await this.checkStanding();
  }

  /** After the socket has come back. */
  resume() {
    this.mesh?.resume();
    this.place?.stay();
  }

  private async openDevices() {
    await this.checkStanding();
    await this.capture({});
  }

  private async enter(ask: (leg: NewLeg) => Promise<Admission>, prepared?: Entry) {
    const { context, rig, call } = this;
    const entry: Entry = prepared ?? (await makeLeg(context, call.chat));
    if (!isLive(this.call)) return;
    this.place = new Place(context, entry, ask(entry.leg), {
      onView: (view) => this.follow(view),
      onEnd: (reason) => this.end(reason),
    });
    this.mesh = new Mesh(context, call.chat, this.place, rig, () => this.refresh());
    // My offers are made while the server lets me in.
    if (entry.invitation) this.follow(entry.invitation.view);
    await this.place.admitted;
  }

  private follow({ legs }: CallView) {
    if (this.mesh) this.context.inBackground(this.mesh.follow(legs));
    this.refresh();
  }

  /** When a mute is over, the microphone stays off until I turn it on. */
  private async checkStanding() {
    const { chat } = this.call;
    const standing = await myStanding(this.context, chat);
    if (!standing && this.place?.view) this.end(chat.kind === 'group' ? 'removed' : 'completed');
    const { mutedUntil = 0 } = standing ?? {};
    const isMuted = this.context.now() < mutedUntil;
    this.update({ mutedUntil: isMuted ? mutedUntil : undefined });
    if (isMuted) await this.capture(SILENT);
  }

  private tick() {
    const { now, inBackground } = this.context;
    if (now() >= (this.call.mutedUntil ?? Infinity)) this.update({ mutedUntil: undefined });
    this.refresh();
    if (this.mesh) inBackground(this.mesh.tick());
  }

  private refresh() {
    const { mesh, call } = this;
    const view = this.place?.view;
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
      this.place?.leave(phase.reason);
      this.mesh?.close();
      this.rig.close();
    }
    this.context.current.setState(this.call, true);
  }
}
