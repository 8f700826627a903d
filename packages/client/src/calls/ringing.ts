import { callTaken, type LoggedCall } from '@waxwing/shared/calls/events';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { declineCall, leaveCall } from '@waxwing/shared/calls/requests';
import type { Admission } from '@waxwing/shared/calls/session';
import { Mutex } from 'async-mutex';
import { isMuted, readConversation } from '../conversations/shelves';
import { reportFault } from '../faults';
import { isLive, newCall } from './call';
import type { CallContext } from './context';
import { keepCallLog, liveCalls, peek } from './log';
import { ended, type EndReason } from './phase';
import type { Entry } from './place';
import { makeLeg, myStanding } from './trust';

/** A stored event may be old, so the phone rings only once the server says that the call still does. */
export class Ringer {
  private readonly turns = new Mutex();
  /** Calls that must not ring again, whatever an answer that was under way says. */
  private readonly settled = new Set<string>();
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private entry: Entry | undefined;

  constructor(private readonly context: CallContext) {
    const { socket, inbox, signal, inBackground } = context;
    keepCallLog(context, ({ id, rings, ending }) => {
      if (ending) this.stop(id, 'missed');
      else if (rings) inBackground(this.refresh());
    });
    socket.onNotice(callTaken, ({ callId }) => this.stop(callId, 'elsewhere'));
    inbox.events.on('caughtUp', () => inBackground(this.refresh()));
    signal.addEventListener('abort', () => clearTimeout(this.timeout));
  }

  refresh() {
    return this.turns.runExclusive(async () => {
      for (const call of await this.context.store.list(liveCalls)) {
        if (call.rings) await this.check(call);
      }
    });
  }

  /** The phone falls silent even if the server cannot be told. The call then rings out. */
  async decline(callId: string) {
    this.stop(callId, 'left');
    await this.context.socket.request(declineCall, { callId }).catch(reportFault);
  }

  /** It serves once, so that no two legs have the same keys. */
  takeEntry(callId: string) {
    const { entry } = this;
    this.dropEntry();
    return entry?.invitation?.view.id === callId ? entry : undefined;
  }

  dropEntry() {
    this.entry = undefined;
  }

  private async check(call: LoggedCall) {
    const { heldLegIds, socket } = this.context;
    const { id } = call;
    const { invitation, myLegId, size } = await peek(this.context, call);
    if (myLegId && !heldLegIds.has(myLegId)) {
      // The app was killed in this call, or hung up with no network.
      await socket.request(leaveCall, { callId: id, legId: myLegId, failure: 'lost' });
    }
    if (!invitation) this.stop(id, size > 0 ? 'elsewhere' : 'missed');
    else if (await this.isWelcome(call)) this.ring(call, invitation);
  }

  /** A person gets through a muted chat, but a group does not. */
  private async isWelcome({ chat }: LoggedCall) {
    const { parts, store, now } = this.context;
    if (!parts.callMedia || !(await myStanding(this.context, chat))) return false;
    return chat.kind === 'direct' || !isMuted(await readConversation(store, chat), now());
  }

  private ring({ id, chat, kind, from, startedAt }: LoggedCall, invitation: Admission) {
    const { current, now, signal, inBackground } = this.context;
    if (isLive(current.getState()) || this.settled.has(id) || signal.aborted) return;
    const until = startedAt + RING_TIMEOUT_MS;
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.stop(id, 'missed'), until - now());
    current.setState(newCall({ id, chat, kind, from, phase: { status: 'incoming', until } }), true);
    inBackground(this.getReady(chat, invitation));
  }

  /** Keys only: nothing is captured, and no connection is made, until the call is accepted. */
  private async getReady(chat: LoggedCall['chat'], invitation: Admission) {
    this.entry = { invitation, ...(await makeLeg(this.context, chat)) };
    if (chat.kind === 'direct') await this.context.devices.known(chat.id);
  }

  private stop(callId: string, reason: EndReason) {
    const { current } = this.context;
    const call = current.getState();
    this.settled.add(callId);
    if (call?.id === callId && call.phase.status === 'incoming') {
      this.dropEntry();
      current.setState({ ...call, phase: ended(reason) }, true);
    }
  }
}
