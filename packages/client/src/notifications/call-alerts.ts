import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { isLive, type Call } from '../calls/call';
import type { Calls } from '../calls/calls';
import { reportFault } from '../faults';
import { WIND_DOWN_MS, type Wakefulness } from '../push/wakefulness';
import type { News } from './news';
import type { CallAction, DisplayedCall, RingingParts, Wording } from './parts';

interface Source {
  calls: Calls;
  news: News;
}

/** Without the microphone it rings on, and the call screen's own Accept explains why. */
async function accept({ permissions }: RingingParts, calls: Calls, { id, kind }: Call) {
  if (!(await permissions.request('microphone'))) return;
  const camera = kind === 'video' && (await permissions.request('camera'));
  if (calls.current.getState()?.id === id) await calls.accept({ camera });
}

async function perform(
  parts: RingingParts,
  calls: Calls,
  call: Call,
  action: CallAction['action'],
) {
  if (action === 'accept') await accept(parts, calls, call);
  else if (action !== 'end') await calls.setMicrophone(action === 'unmute');
  else if (call.phase.status === 'incoming') await calls.decline();
  else calls.hangUp();
}

/** Keeps the system's display of a call in step with the call, and obeys its buttons. */
export class CallAlerts {
  private source: Source | undefined;
  private shown: DisplayedCall | undefined;
  /** iOS rings as the push comes, so its owner can answer before we have heard of the call. */
  private readonly early = new Map<string, CallAction['action'][]>();
  private readonly inTurn = new Mutex();
  private letSleep: (() => void) | undefined;

  constructor(
    private readonly parts: RingingParts,
    private readonly wakefulness: Wakefulness,
    private readonly wording: Wording,
  ) {
    parts.callDisplay.onAction(({ callId, action }) => {
      const earlier = action === 'end' ? [] : (this.early.get(callId) ?? []);
      this.early.set(callId, [...earlier, action]);
      this.update();
    });
  }

  follow(source: Source | undefined) {
    if (source === this.source) return;
    this.source = source;
    source?.calls.current.subscribe(() => this.update());
    this.update();
  }

  /** For a call that a push announced, once the server has had its say. */
  endUnlessLive(callId: string) {
    if (this.liveCall?.id === callId) return;
    this.early.delete(callId);
    this.parts.callDisplay.end(callId).catch(reportFault);
  }

  update() {
    if (this.liveCall) this.letSleep ??= this.wakefulness.hold();
    this.inTurn.runExclusive(() => this.redraw()).catch(reportFault);
  }

  private get liveCall() {
    const call = this.source?.calls.current.getState();
    return isLive(call) ? call : undefined;
  }

  private async redraw() {
    this.obey().catch(reportFault);
    const { shown, liveCall } = this;
    const next = liveCall && (await this.describe(liveCall));
    this.shown = next;
    if (!this.liveCall) this.windDown();
    if (shown && shown.id !== next?.id) await this.parts.callDisplay.end(shown.id);
    if (next && !isEqual(next, shown)) await this.parts.callDisplay.show(next);
  }

  private async obey() {
    const { source, liveCall } = this;
    if (!source || !liveCall) return;
    const actions = this.early.get(liveCall.id) ?? [];
    this.early.delete(liveCall.id);
    for (const action of actions) await perform(this.parts, source.calls, liveCall, action);
  }

  private windDown() {
    if (this.letSleep) setTimeout(this.letSleep, WIND_DOWN_MS);
    this.letSleep = undefined;
    // Or the app would next open on a call that ended hours ago.
    if (this.wakefulness.presence() === 'background') this.source?.calls.dismiss();
  }

  private async describe(call: Call): Promise<DisplayedCall> {
    return {
      id: call.id,
      stage: call.phase.status === 'incoming' ? 'ringing' : 'ongoing',
      ...this.wording.call(call, await this.source?.news.nameOf(call.chat)),
      video: call.camera !== undefined,
      muted: !call.microphone,
      appIsActive: this.wakefulness.presence() === 'active',
    };
  }
}
