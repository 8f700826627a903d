import { Refusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { clientFrame, type ClientFrame, type ServerFrame } from '@waxwing/shared/relay/frames';
import { CONNECT_RATE, MAX_FRAMES_PER_MESSAGE } from '@waxwing/shared/relay/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { attempt, compact } from 'es-toolkit';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { callerOf, findSession, readSession } from '../auth/authenticate';
import type { Caller, Context } from '../context';
import { asRefusal, parseOrRefuse } from '../refusals';
import type { Commit } from '../relay/committer';
import type { Hub } from '../relay/hub';
import { Allowance } from './allowance';
import type { SocketRequests } from './requests';
import { errorFrame, SocketOutlet } from './socket-outlet';
import { Workload } from './workload';

const HELLO_TIMEOUT_MS = 30 * SECOND_MS;

/** A stranger must not make us hold or parse more than a token. */
const MAX_HELLO_BYTES = 4096;

const compiledFrame = z.compile(clientFrame, { strict: true });
const identified = z.object({ id: uuid });

/** Counts bytes as they come, because ws would gather megabytes before it showed us a message. */
function watchStranger(socket: WebSocket, transport: Duplex) {
  let bytes = 0;
  const count = ({ length }: Buffer) => {
    if ((bytes += length) > MAX_HELLO_BYTES) socket.terminate();
  };
  transport.prependListener('data', count);
  return () => void transport.off('data', count);
}

export interface SocketServices {
  context: Context;
  hub: Hub;
  requests: SocketRequests;
  commit: Commit;
}

/** Reads one socket's frames and answers each. A bad frame costs only itself. */
export class Connection {
  /** Whether the peer has shown life since the last heartbeat. */
  private heard = true;
  private readonly outlet;
  private readonly workload;
  private readonly allowance = new Allowance();
  private caller: Caller | undefined;
  private sessionId: string | undefined;
  private helloTimer: NodeJS.Timeout | undefined;
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly socket: WebSocket,
    transport: Duplex,
    private readonly services: SocketServices,
  ) {
    this.outlet = new SocketOutlet(socket);
    this.workload = new Workload(socket);
    this.helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    this.stopWatching = watchStranger(socket, transport);
  }

  onMessage(message: Buffer) {
    if (this.socket.readyState !== this.socket.OPEN) return;
    const [, parsed] = attempt((): unknown => JSON.parse(message.toString()));
    const frames: unknown[] = Array.isArray(parsed) ? parsed : [parsed];
    if (!this.hear(Math.max(frames.length, 1), message.length)) return;
    if (frames.length > MAX_FRAMES_PER_MESSAGE) {
      const message = `A message holds at most ${MAX_FRAMES_PER_MESSAGE} frames.`;
      this.outlet.send(errorFrame(new Refusal('TOO_LARGE', { message })));
    } else {
      const answers = compact(frames.map((frame) => this.onFrame(frame)));
      if (answers.length > 0) void this.workload.carry(answers, message.length);
    }
  }

  onPing(data: Buffer) {
    if (this.hear(1, data.length) && !this.outlet.congested) this.socket.pong(data);
  }

  onPong() {
    this.hear(1, 0);
  }

  /** Also checks the session again, in case word of its end was lost with Redis. */
  onHeartbeat() {
    if (this.heard) this.socket.ping();
    else this.socket.terminate();
    this.heard = false;
    if (!this.sessionId) return;
    readSession(this.services.context, this.sessionId).catch((error: unknown) => {
      if (error instanceof Refusal) this.outlet.close(error);
    });
  }

  onClose() {
    clearTimeout(this.helloTimer);
    if (this.caller) this.services.hub.detach(this.caller.deviceId, this.outlet);
  }

  /** Counts what has arrived, and says whether the socket may go on. */
  private hear(frames: number, bytes: number) {
    this.heard = true;
    const flood = this.allowance.spend(this.services.context.clock(), frames, bytes);
    if (flood) this.outlet.close(flood);
    return !flood;
  }

  /** Answers with a promise only for a frame that takes time. */
  private onFrame(input: unknown) {
    try {
      return this.answer(parseOrRefuse(compiledFrame, input, 'BAD_FRAME'))
        ?.then((answer) => {
          if (answer instanceof Refusal) this.refuse(input, answer);
          else if (answer) this.outlet.send(JSON.stringify(answer));
        })
        .catch((error: unknown) => this.refuse(input, error));
    } catch (error) {
      this.refuse(input, error);
      return undefined;
    }
  }

  private refuse(input: unknown, error: unknown) {
    const refusal = asRefusal(error, this.services.context.log);
    if (this.caller) this.outlet.send(errorFrame(refusal, identified.safeParse(input).data?.id));
    else this.outlet.close(refusal);
  }

  private answer(frame: ClientFrame): Promise<ServerFrame | Refusal | undefined> | undefined {
    const { caller } = this;
    const { context, hub, requests, commit } = this.services;
    if (frame.type === 'hello') return this.greet(frame.token);
    if (!caller) throw new Refusal('BAD_FRAME', { message: 'Say hello, and wait for ready.' });
    switch (frame.type) {
      case 'envelope':
        return commit({ caller, envelope: frame });
      case 'ack':
        hub.acknowledge(caller.deviceId, frame.stream, frame.seq);
        return undefined;
      case 'request':
        return requests
          .answer(frame.name, frame.data, caller)
          .then((data) => ({ type: 'reply', id: frame.id, data }));
      case 'ping':
        return Promise.resolve({ type: 'pong', now: context.clock() });
    }
  }

  private async greet(token: string): Promise<undefined> {
    const { context, hub } = this.services;
    if (!this.helloTimer) throw new Refusal('BAD_FRAME', { message: 'Say hello only once.' });
    clearTimeout(this.helloTimer);
    this.helloTimer = undefined;

    const session = await findSession(context, token);
    const caller = callerOf(session);
    await context.limiter.spend('connect', caller.deviceId, CONNECT_RATE);
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.caller = caller;
    this.sessionId = session.id;
    await hub
      .attach(caller.deviceId, this.outlet)
      .catch((error: unknown) => this.outlet.close(asRefusal(error, context.log)));
  }
}
