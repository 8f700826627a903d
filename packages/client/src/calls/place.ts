import { STAY_EVERY_MS } from '@waxwing/shared/calls/limits';
import {
  leaveCall,
  renewRelayAccess,
  sendCallSignal,
  stayInCall,
} from '@waxwing/shared/calls/requests';
import {
  callFailure,
  type Admission,
  type CallView,
  type RelayAccess,
} from '@waxwing/shared/calls/session';
import { isRefusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import type { CallContext } from './context';
import type { EndReason } from './phase';
import type { OwnLeg } from './trust';

/** A new leg and, if it was made while the phone rang, what the server then said it would find. */
export type Entry = OwnLeg & { invitation?: Admission };

interface PlaceListener {
  onView: (view: CallView) => void;
  onEnd: (reason: EndReason) => void;
}

/** One leg's dealings with the server, from asking to be let in until it has left. */
export class Place {
  /** The newest, from the moment that the server lets me in. */
  view: CallView | undefined;
  /** Answers with the call's id. */
  readonly admitted: Promise<string>;
  private readonly heartbeat = setInterval(() => this.stay(), STAY_EVERY_MS);
  private relay: RelayAccess | undefined;

  constructor(
    private readonly context: CallContext,
    readonly entry: Entry,
    admission: Promise<Admission>,
    private readonly listener: PlaceListener,
  ) {
    context.heldLegIds.add(entry.leg.id);
    this.relay = entry.invitation?.relay;
    this.admitted = admission.then(({ view, relay }) => {
      this.relay = relay;
      this.adopt(view);
      return view.id;
    });
  }

  /** A notice may overtake the answer that admits me. Steps keep their order. */
  onceIn(step: (latest: CallView) => unknown) {
    const take = async () => {
      if (this.view) await step(this.view);
    };
    const taking = this.view ? take() : this.admitted.then(take);
    this.context.inBackground(taking);
    return taking;
  }

  see(view: CallView) {
    void this.onceIn(({ id, revision }) => {
      if (view.id === id && view.revision >= revision) this.adopt(view);
    });
  }

  stay() {
    if (!this.view) return;
    const { socket, inBackground } = this.context;
    inBackground(
      socket.request(stayInCall, { callId: this.view.id }).then(
        (view) => this.see(view),
        (error: unknown) => {
          if (isRefusal(error, 'CALL_OVER')) this.listener.onEnd('lost');
          if (isRefusal(error, 'NOT_A_MEMBER')) this.listener.onEnd('removed');
        },
      ),
    );
  }

  /** With credentials that are still good. */
  async relayServers() {
    const { socket, now } = this.context;
    if (!this.relay || this.relay.expiresAt - now() < MINUTE_MS) {
      this.relay = await socket.request(renewRelayAccess, { callId: await this.admitted });
    }
    return this.relay.servers;
  }

  async signal(legId: string, ciphertext: string) {
    const callId = await this.admitted;
    await this.context.socket.request(sendCallSignal, { callId, legId, ciphertext });
  }

  leave(reason: EndReason) {
    const { socket, heldLegIds } = this.context;
    const legId = this.entry.leg.id;
    const failure = callFailure.safeParse(reason).data;
    const letGo = () => heldLegIds.delete(legId);
    clearInterval(this.heartbeat);
    this.onceIn(
      ({ id: callId, outcome }) => outcome ?? socket.request(leaveCall, { callId, legId, failure }),
    ).then(letGo, letGo);
  }

  private adopt(view: CallView) {
    this.view = view;
    if (view.outcome) this.listener.onEnd(view.outcome);
    else if (view.legs.some(({ id }) => id === this.entry.leg.id)) this.listener.onView(view);
    else this.listener.onEnd('lost');
  }
}
