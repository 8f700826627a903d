import { Refusal } from '@waxwing/shared/errors';
import { clientFrame, type OutgoingEnvelope, type ServerFrame } from '@waxwing/shared/relay/frames';
import { LocalSocket } from '../stand-ins/local-socket';
import type { Tables, User } from './tables';

/** What becomes of an envelope. With `ackLost` it is delivered and then the line drops. */
export type Fate = 'relayed' | 'ignored' | 'lineDropped' | 'ackLost' | Refusal;

/** Carries the relay's frames between clients in this process. It queues nothing for the absent. */
export class Emitter {
  reachable = true;
  fateOf: (envelope: OutgoingEnvelope) => Fate = () => 'relayed';
  /** Every envelope that reached it, repeats included. */
  readonly received: { envelope: OutgoingEnvelope; at: number }[] = [];

  readonly #users = new Map<LocalSocket, User>();
  readonly #heads = new Map<string, number>();

  constructor(private readonly tables: Tables) {}

  readonly openSocket = () => {
    const socket: LocalSocket = new LocalSocket({
      onMessage: (text) => this.#take(socket, text),
      onClose: () => this.#users.delete(socket),
    });
    if (this.reachable) socket.accept();
    else socket.refuse();
    return socket;
  };

  dropConnections() {
    for (const socket of this.#users.keys()) socket.close();
  }

  #take(socket: LocalSocket, text: string) {
    const frame = clientFrame.parse(JSON.parse(text));
    if (frame.type === 'hello') this.#greet(socket, frame.token);
    if (frame.type === 'ping') emit(socket, { type: 'pong', now: Date.now() });
    if (frame.type === 'envelope') this.#submit(socket, frame);
  }

  #greet(socket: LocalSocket, token: string) {
    const user = this.tables.accessTokens.get(token);
    if (user) {
      this.#users.set(socket, user);
      emit(socket, { type: 'ready', now: Date.now(), backlog: [] });
    } else {
      emit(socket, { type: 'error', ...new Refusal('UNAUTHORIZED').body });
      socket.close();
    }
  }

  #submit(socket: LocalSocket, envelope: OutgoingEnvelope) {
    const sender = this.#users.get(socket);
    if (!sender) return;
    const { id } = envelope;
    // Readers sort by it, so it never repeats.
    const sentAt = Math.max(Date.now(), (this.received.at(-1)?.at ?? 0) + 1);
    this.received.push({ envelope, at: sentAt });

    const fate = this.fateOf(envelope);
    if (fate instanceof Refusal) emit(socket, { type: 'error', id, ...fate.body });
    if (fate === 'relayed' || fate === 'ackLost') this.#deliver(sender, envelope, sentAt);
    if (fate === 'relayed') emit(socket, { type: 'ack', id, sentAt });
    if (fate === 'lineDropped' || fate === 'ackLost') socket.close();
  }

  #deliver(sender: User, { id, kind, to, ciphertext, nonce }: OutgoingEnvelope, sentAt: number) {
    const [socket] = [...this.#users].find(([, { device }]) => device?.id === to) ?? [];
    if (!socket) return;
    const seq = (this.#heads.get(to) ?? 0) + 1;
    this.#heads.set(to, seq);
    const routing = { stream: to, seq, from: sender.account.id, fromDevice: sender.device?.id };
    emit(socket, { type: 'envelope', ...routing, id, kind, to, ciphertext, nonce, sentAt });
  }
}

const emit = (socket: LocalSocket, frame: ServerFrame) => socket.deliver(JSON.stringify(frame));
