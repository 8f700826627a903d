import { Refusal } from '@waxwing/shared/errors';
import { serverFrame, type ClientFrame, type ServerFrame } from '@waxwing/shared/relay/frames';
import { SECOND_MS } from '@waxwing/shared/time';
import { attempt } from 'es-toolkit';
import type { RawSocket } from '../parts';

/** A network can die without a word. A line that owes an answer for this long is given up. */
const ANSWER_TIMEOUT_MS = 15 * SECOND_MS;

/** Often enough to keep a carrier's address mapping, and seldom enough to spare the battery. */
const PING_AFTER_MS = 25 * SECOND_MS;

/** A poor mobile link, on which a long message must still get out before we give up. */
const SLOWEST_CHARACTERS_PER_MS = 5;

type Answer = Extract<ServerFrame, { type: 'ack' | 'reply' }>;

interface Asker {
  resolve: (answer: Answer) => void;
  reject: (refusal: Refusal) => void;
}

/** Frames that this version cannot read are left out: a newer server may have more to say. */
function framesIn(message: unknown) {
  const [, parsed] = attempt((): unknown => JSON.parse(String(message)));
  return [parsed].flat().flatMap((frame) => serverFrame.safeParse(frame).data ?? []);
}

/** One connection to the server, from hello to its end. It pairs questions with their answers. */
export class Line {
  /** Resolves when the line ends, with the server's last complaint about it, if any. */
  readonly ended: Promise<Refusal | undefined>;
  private readonly askers = new Map<string, Asker>();
  private complaint: Refusal | undefined;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private announceEnd: ((complaint: Refusal | undefined) => void) | undefined;

  constructor(
    private readonly raw: RawSocket,
    token: string,
    private readonly onFrame: (frame: ServerFrame) => void,
  ) {
    this.ended = new Promise((resolve) => (this.announceEnd = resolve));
    raw.addEventListener('open', () => this.send({ type: 'hello', token }));
    raw.addEventListener('message', ({ data }) => this.receive(framesIn(data)));
    raw.addEventListener('error', () => this.end());
    raw.addEventListener('close', () => this.end());
    this.expectAnswer();
  }

  send(frame: ClientFrame) {
    const text = JSON.stringify(frame);
    if (this.announceEnd) this.raw.send(text);
    return text.length;
  }

  ask(frame: ClientFrame & { id: string }) {
    return new Promise<Answer>((resolve, reject) => {
      if (!this.announceEnd) throw new Refusal('UNREACHABLE');
      const length = this.send(frame);
      if (this.askers.size === 0) this.expectAnswer(length / SLOWEST_CHARACTERS_PER_MS);
      this.askers.set(frame.id, { resolve, reject });
    });
  }

  end() {
    clearTimeout(this.watchdog);
    this.announceEnd?.(this.complaint);
    this.announceEnd = undefined;
    for (const { reject } of this.askers.values()) reject(new Refusal('UNREACHABLE'));
    this.askers.clear();
    this.raw.close();
  }

  private receive(frames: ServerFrame[]) {
    if (!this.announceEnd) return;
    for (const frame of frames) this.route(frame);
    if (this.askers.size > 0) this.expectAnswer();
    else this.watch(PING_AFTER_MS, () => this.ping());
  }

  private route(frame: ServerFrame) {
    if (frame.type === 'ack' || frame.type === 'reply') this.takeAsker(frame.id)?.resolve(frame);
    else if (frame.type !== 'error') this.onFrame(frame);
    else if (frame.id) this.takeAsker(frame.id)?.reject(Refusal.from(frame));
    else this.complaint = Refusal.from(frame);
  }

  private takeAsker(id: string) {
    const asker = this.askers.get(id);
    this.askers.delete(id);
    return asker;
  }

  private ping() {
    this.send({ type: 'ping' });
    this.expectAnswer();
  }

  private expectAnswer(extraMs = 0) {
    this.watch(ANSWER_TIMEOUT_MS + extraMs, () => this.end());
  }

  private watch(afterMs: number, act: () => void) {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(act, afterMs);
  }
}
