import type { RawSocket } from '@waxwing/client/parts';
import type { ServerFrame } from '@waxwing/shared/relay/frames';
import { SOCKET_PATH } from '@waxwing/shared/relay/limits';
import { noop, pick } from 'es-toolkit';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import type { PhoneOptions } from './phone';

interface Asked {
  method: string;
  path: string;
  body?: unknown;
}

interface Answer {
  status: number;
  body: unknown;
}

/** Stands between one phone and the test's server, to record all that passes and to tell lies. */
export class Wiretap {
  readonly asked: Asked[] = [];
  readonly answers: Answer[] = [];
  readonly frames: ServerFrame[] = [];
  answer = (_asked: Asked, honestly: () => Promise<Answer>) => honestly();
  alter = (frame: ServerFrame): ServerFrame | ServerFrame[] => frame;
  private socket: WebSocket | undefined;
  private deliver: (frames: ServerFrame[]) => void = noop;
  private readonly proxy = createServer((request, response) => {
    this.relay(request, response).catch(() => response.destroy());
  });

  constructor(private readonly server: { url: string }) {}

  /** Gives the options for the phone that is to be tapped. */
  async open(): Promise<PhoneOptions> {
    await once(this.proxy.listen(0, '127.0.0.1').unref(), 'listening');
    const { port } = this.proxy.address() as AddressInfo;
    return { serverUrl: `http://127.0.0.1:${port}`, openSocket: () => this.openSocket() };
  }

  /** Forgets what it heard, and is honest again. */
  reset() {
    this.asked.length = this.answers.length = this.frames.length = 0;
    this.answer = (_asked, honestly) => honestly();
    this.alter = (frame) => frame;
  }

  /** Every byte that the phone has been sent, as text to search. */
  get heard() {
    return JSON.stringify([this.answers, this.frames]);
  }

  sendAsPhone(frame: unknown) {
    this.socket?.send(JSON.stringify(frame));
  }

  sendAsServer(frames: ServerFrame[]) {
    this.deliver(frames);
  }

  private openSocket(): RawSocket {
    const socket = (this.socket = new WebSocket(this.server.url + SOCKET_PATH));
    socket.on('message', (data: Buffer) => {
      const frames = [JSON.parse(data.toString()) as ServerFrame | ServerFrame[]].flat();
      this.frames.push(...frames);
      this.deliver(frames.flatMap((frame) => this.alter(frame)));
    });
    return {
      send: (message) => socket.send(message),
      close: () => socket.close(),
      addEventListener: (type: string, listener: (event: { data?: unknown }) => void) => {
        if (type !== 'message') socket.on(type, listener);
        else this.deliver = (frames) => listener({ data: JSON.stringify(frames) });
      },
    };
  }

  private async relay(request: IncomingMessage, response: ServerResponse) {
    const { method = 'GET', url: path = '/' } = request;
    const sent = (await text(request)) || undefined;
    const headers = pick(request.headers, ['authorization', 'content-type']) as Record<
      string,
      string
    >;
    const asked = { method, path, body: sent && (JSON.parse(sent) as unknown) };
    this.asked.push(asked);
    const answer = await this.answer(asked, async () => {
      const real = await fetch(this.server.url + path, { method, headers, body: sent });
      return { status: real.status, body: (await real.json()) as unknown };
    });
    this.answers.push(answer);
    response.writeHead(answer.status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(answer.body));
  }
}
