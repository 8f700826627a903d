import type { Notice, SocketRequest } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import type { OutgoingEnvelope, ServerFrame, StreamFrame } from '@waxwing/shared/relay/frames';
import { SOCKET_PATH } from '@waxwing/shared/relay/limits';
import mitt from 'mitt';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { Alarm, backoffMs } from '../alarm';
import type { Api } from '../api/api';
import { reportFault } from '../faults';
import type { ClientParts } from '../parts';
import { Line } from './line';

export interface Connection {
  /** `connecting` is a first try, which is not yet worth a banner. */
  status: 'connecting' | 'online' | 'offline';
  hasNetwork: boolean;
  /** From when the server turns the account away until it lets it in again. */
  suspended: boolean;
}

type SocketEvents = {
  ready: Extract<ServerFrame, { type: 'ready' }>;
  notice: Extract<ServerFrame, { type: 'notice' }>;
  row: StreamFrame;
  serverTime: number;
};

/** The device's line to the server, opened again whenever it ends. */
export class Socket {
  readonly connection = createStore<Connection>(() => ({
    status: 'connecting',
    hasNetwork: true,
    suspended: false,
  }));
  readonly events = mitt<SocketEvents>();
  private readonly alarm = new Alarm();
  private line: Line | undefined;
  private failures = 0;

  constructor(
    private readonly parts: Pick<ClientParts, 'serverUrl' | 'network' | 'openSocket'>,
    private readonly api: Api,
    private readonly newId: () => string,
  ) {}

  async run(signal: AbortSignal) {
    const interrupt = () => {
      this.line?.end();
      this.alarm.ring();
    };
    signal.addEventListener('abort', interrupt);
    const stopWatching = this.parts.network.watch((hasNetwork) => {
      if (hasNetwork === this.connection.getState().hasNetwork) return;
      this.connection.setState({ hasNetwork, status: hasNetwork ? 'connecting' : 'offline' });
      this.failures = 0;
      interrupt();
    });

    while (!signal.aborted) {
      this.alarm.reset();
      const { hasNetwork } = this.connection.getState();
      await this.alarm.sleep(hasNetwork ? await this.holdLine(signal) : undefined);
    }
    stopWatching();
  }

  /** Resolves once the server has committed the envelope. */
  async submit(envelope: OutgoingEnvelope) {
    const answer = await this.openLine().ask(envelope);
    if (answer.type !== 'ack') throw new Refusal('INTERNAL');
    return answer;
  }

  async request<Input extends z.ZodType, Output extends z.ZodType>(
    { name, output }: SocketRequest<Input, Output>,
    data: z.input<Input>,
  ) {
    const answer = await this.openLine().ask({ type: 'request', id: this.newId(), name, data });
    const parsed = output.safeParse(answer.type === 'reply' && answer.data);
    if (!parsed.success) throw new Refusal('INTERNAL');
    return parsed.data;
  }

  /** An ack that cannot go out is not missed: the server sends those rows again. */
  acknowledge(stream: string, seq: number) {
    if (this.connection.getState().status === 'online')
      this.line?.send({ type: 'ack', stream, seq });
  }

  onNotice<Data extends z.ZodType>(kind: Notice<Data>, listener: (data: z.output<Data>) => void) {
    this.events.on('notice', ({ name, data }) => {
      const parsed = name === kind.notice ? kind.data.safeParse(data) : undefined;
      if (parsed?.success) listener(parsed.data);
    });
  }

  private openLine() {
    if (!this.line || this.connection.getState().status !== 'online')
      throw new Refusal('UNREACHABLE');
    return this.line;
  }

  /** Holds one line until it ends, and answers with how long to wait before the next. */
  private async holdLine(signal: AbortSignal) {
    let complaint: Refusal | undefined;
    try {
      const token = await this.api.accessToken();
      if (signal.aborted) return 0;
      const url = this.parts.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
      this.line = new Line(this.parts.openSocket(url), token, (frame) => this.receive(frame));
      complaint = await this.line.ended;
      if (complaint?.code === 'UNAUTHORIZED') await this.api.refresh(token);
    } catch (error) {
      reportFault(error);
    }
    if (complaint?.code === 'ACCOUNT_SUSPENDED') this.connection.setState({ suspended: true });
    const isFirstFailure = ++this.failures === 1;
    this.connection.setState(({ status }) => ({
      status: isFirstFailure && status !== 'offline' ? 'connecting' : 'offline',
    }));
    if (isFirstFailure && complaint?.code === 'UNAUTHORIZED') return 0;
    return complaint?.details.retryAfterMs ?? backoffMs(this.failures);
  }

  private receive(frame: ServerFrame) {
    switch (frame.type) {
      case 'ready':
        this.failures = 0;
        this.events.emit('serverTime', frame.now);
        this.connection.setState({ status: 'online', suspended: false });
        this.events.emit('ready', frame);
        break;
      case 'pong':
        this.events.emit('serverTime', frame.now);
        break;
      case 'notice':
        this.events.emit('notice', frame);
        break;
      case 'envelope':
      case 'event':
      case 'gap':
        this.events.emit('row', frame);
    }
  }
}
