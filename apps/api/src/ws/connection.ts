import { Refusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { clientFrame, type ClientFrame, type ServerFrame } from '@waxwing/shared/relay/frames';
import { CONNECT_RATE, MAX_FRAMES_PER_MESSAGE } from '@waxwing/shared/relay/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { attempt } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Caller, Context } from '../context';
import { asRefusal, parseOrRefuse } from '../refusals';
import type { Commit } from '../relay/committer';
import type { Hub } from '../relay/hub';
import { Allowance } from './allowance';
import type { SocketRequests } from './requests';
import { errorFrame, SocketOutlet } from './socket-outlet';

const HELLO_TIMEOUT_MS = 30 * SECOND_MS;

const identified = z.object({ id: uuid });

export interface SocketServices {
  context: Context;
  hub: Hub;
  requests: SocketRequests;
  commit: Commit;
  authenticate: (token: string) => Promise<Caller>;
}

/** Reads one socket's frames and answers each. A bad frame costs only itself. */
export class Connection {
  /** Whether the peer has shown life since the last heartbeat. */
  heard = true;
  private readonly outlet;
  private readonly allowance = new Allowance();
  private caller: Caller | undefined;
  private helloTimer: NodeJS.Timeout | undefined;

  constructor(
    readonly socket: WebSocket,
    private readonly services: SocketServices,
  ) {
    this.outlet = new SocketOutlet(socket);
    this.helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
  }

  onMessage(message: Buffer) {
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.heard = true;
    const [, parsed] = attempt((): unknown => JSON.parse(message.toString()));
    const frames: unknown[] = Array.isArray(parsed) ? parsed : [parsed];
    const now = this.services.context.clock();
    const flood = this.allowance.spend(now, Math.max(frames.length, 1), message.length);
    if (flood) {
      this.outlet.close(flood);
    } else if (frames.length > MAX_FRAMES_PER_MESSAGE) {
      const message = `A message holds at most ${MAX_FRAMES_PER_MESSAGE} frames.`;
      this.outlet.send(errorFrame(new Refusal('TOO_LARGE', { message })));
    } else {
      for (const frame of frames) void this.onFrame(frame);
    }
  }

  onClose() {
    clearTimeout(this.helloTimer);
    if (this.caller) this.services.hub.detach(this.caller.deviceId, this.outlet);
  }

  private async onFrame(input: unknown) {
    try {
      const answer = await this.answer(parseOrRefuse(clientFrame, input, 'BAD_FRAME'));
      if (answer) this.outlet.send(JSON.stringify(answer));
    } catch (error) {
      const refusal = asRefusal(error, this.services.context.log);
      if (this.caller) this.outlet.send(errorFrame(refusal, identified.safeParse(input).data?.id));
      else this.outlet.close(refusal);
    }
  }

  private async answer(frame: ClientFrame): Promise<ServerFrame | undefined> {
    const { caller } = this;
    const { context, hub, requests, commit } = this.services;
    if (frame.type === 'hello') return this.greet(frame.token);
    if (!caller) throw new Refusal('BAD_FRAME', { message: 'Say hello, and wait for ready.' });
    switch (frame.type) {
      case 'envelope': {
        const answer = await commit({ caller, envelope: frame });
        if (answer instanceof Refusal) throw answer;
        return answer;
      }
      case 'ack':
        hub.acknowledge(caller.deviceId, frame.stream, frame.seq);
        return undefined;
      case 'request':
        return {
          type: 'reply',
          id: frame.id,
          data: await requests.answer(frame.name, frame.data, caller),
        };
      case 'ping':
        return { type: 'pong', now: context.clock() };
    }
  }

  private async greet(token: string): Promise<undefined> {
    const { context, hub, authenticate } = this.services;
    if (!this.helloTimer) throw new Refusal('BAD_FRAME', { message: 'Say hello only once.' });
    clearTimeout(this.helloTimer);
    this.helloTimer = undefined;

    const caller = await authenticate(token);
    await context.limiter.spend('connect', caller.deviceId, CONNECT_RATE);
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.caller = caller;
    await hub
      .attach(caller.deviceId, this.outlet)
      .catch((error: unknown) => this.outlet.close(asRefusal(error, context.log)));
  }
}
