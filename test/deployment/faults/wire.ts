import type { RawSocket } from '@waxwing/client/parts';
import type { ClientFrame, ServerFrame } from '@waxwing/shared/relay/frames';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';

/** Watches every phone's socket for the faults that a client would mend and so hide. */
export class Wire {
  /** Envelopes that the server put into one stream twice. */
  readonly repeated = new Set<string>();
  /** Requests to resend what did not open, and their answers. */
  readonly repairs = new Set<string>();
  private readonly places = new Map<string, number>();
  private readonly progress = new EventEmitter();
  private messagesSent = 0;

  readonly openSocket = (url: string): RawSocket => {
    const socket = new WebSocket(url).on('message', (data: Buffer) => this.noteArrival(data));
    const send = socket.send.bind(socket);
    return Object.assign(socket, {
      send: (text: string) => {
        send(text);
        this.noteSending(JSON.parse(text) as ClientFrame);
      },
    });
  };

  /** Timing faults by the traffic makes them strike in the midst of it on a machine of any speed. */
  afterMessages(count: number) {
    return once(this.progress, String(this.messagesSent + count));
  }

  private noteSending(frame: ClientFrame) {
    if (frame.type !== 'envelope') return;
    if (frame.partial) this.repairs.add(frame.id);
    if (frame.kind === 'msg') this.progress.emit(String(++this.messagesSent));
  }

  private noteArrival(data: Buffer) {
    for (const frame of [JSON.parse(data.toString()) as ServerFrame | ServerFrame[]].flat()) {
      if (frame.type !== 'envelope') continue;
      const { stream, id, seq } = frame;
      if ((this.places.get(stream + id) ?? seq) !== seq) this.repeated.add(id);
      this.places.set(stream + id, seq);
    }
  }
}
