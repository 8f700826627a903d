import type { RawSocket } from '@waxwing/client/parts';
import type {
  ClientFrame,
  IncomingEnvelope,
  OutgoingEnvelope,
  ServerFrame,
} from '@waxwing/shared/relay/frames';
import { WebSocket } from 'ws';

type Meddler = (envelope: IncomingEnvelope) => IncomingEnvelope | IncomingEnvelope[];

/** One phone's link to the test server, on which a test plays a faulty network or relay. */
export class Wire {
  readonly sent: OutgoingEnvelope[] = [];
  /** As the server sent them, before any meddling. */
  readonly received: IncomingEnvelope[] = [];
  loses: 'nothing' | 'sends' | 'acks' = 'nothing';
  /** Changes each incoming envelope of the kind `msg`. */
  meddle: Meddler | undefined;

  /** The requests for a resend, and the resends, that this phone has sent. */
  get repairs() {
    return this.sent.filter(({ partial }) => partial);
  }

  meddleOnce(meddle: Meddler) {
    this.meddle = (envelope) => {
      this.meddle = undefined;
      return meddle(envelope);
    };
  }

  readonly openSocket = (url: string): RawSocket => {
    const socket: RawSocket = new WebSocket(url);
    return {
      close: () => socket.close(),
      send: (text) => {
        const frames = [JSON.parse(text) as ClientFrame].flat();
        this.sent.push(...frames.filter((frame) => frame.type === 'envelope'));
        if (this.loses !== 'sends') socket.send(text);
      },
      addEventListener: (type, listener: (event: { data?: unknown }) => void) => {
        if (type !== 'message') socket.addEventListener(type, () => listener({}));
        else socket.addEventListener(type, ({ data }) => listener({ data: this.pass(data) }));
      },
    };
  };

  private pass(message: unknown) {
    const frames = [JSON.parse(String(message)) as ServerFrame].flat();
    const passed = frames.flatMap((frame): ServerFrame | ServerFrame[] => {
      if (frame.type === 'ack' && this.loses === 'acks') return [];
      if (frame.type !== 'envelope') return frame;
      this.received.push(frame);
      return frame.kind === 'msg' && this.meddle ? this.meddle(frame) : frame;
    });
    return JSON.stringify(passed);
  }
}

export function damage(envelope: IncomingEnvelope): IncomingEnvelope {
  const bytes = Buffer.from(envelope.ciphertext, 'base64');
  bytes.writeUInt8(bytes.readUInt8(bytes.length - 1) ^ 1, bytes.length - 1);
  return { ...envelope, ciphertext: bytes.toString('base64') };
}
