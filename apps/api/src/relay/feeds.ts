import { sampleSize } from 'es-toolkit';
import type { Bus, DeviceChange, Row, WakeUp } from './bus';
import { absenceAt, asMessage, type Feed, type Pump, type Reader } from './pump';

interface FeedListener {
  /** A pump could not take rows as they came, and must fetch them. */
  onBehind: (pump: Pump) => void;
  onDeviceChanged: (deviceId: string, change: DeviceChange) => void;
}

/** The streams that this process holds. It hears of those alone, and fans their rows out. */
export class Feeds {
  readonly held = new Map<string, Feed>();

  constructor(
    private readonly bus: Bus,
    private readonly listener: FeedListener,
  ) {}

  /** `subscribed` comes with a new feed, whose head may move unheard until then. */
  hold(id: string): { feed: Feed; subscribed?: Promise<void> } {
    const held = this.held.get(id);
    if (held) return { feed: held };
    const feed: Feed = { id, head: 0, readers: new Set() };
    this.held.set(id, feed);
    return { feed, subscribed: this.bus.subscribe(id, (wakeUp) => this.wake(feed, wakeUp)) };
  }

  release(reader: Reader) {
    const { feed, pump } = reader;
    pump.readers.delete(feed.id);
    if (!feed.readers.delete(reader) || feed.readers.size > 0) return;
    this.held.delete(feed.id);
    this.bus.unsubscribe(feed.id);
  }

  private wake(feed: Feed, wakeUp: WakeUp) {
    if (wakeUp.type === 'rows') this.fanOut(feed, wakeUp.rows);
    else if (wakeUp.type === 'moved') this.catchUp(feed, wakeUp.head);
    else if (wakeUp.type === 'notice') tell(feed, wakeUp.frame, wakeUp.sample);
    else this.listener.onDeviceChanged(feed.id, wakeUp.type);
  }

  private catchUp(feed: Feed, head: number) {
    feed.head = Math.max(feed.head, head);
    for (const { pump } of feed.readers) this.listener.onBehind(pump);
  }

  private fanOut(feed: Feed, rows: readonly Row[]) {
    const last = rows.at(-1)?.seq ?? 0;
    const first = last - rows.length + 1;
    feed.head = Math.max(feed.head, last);
    for (const row of rows) markLeavers(feed, row);
    // Encoded once, however many read it.
    const message = Buffer.from(asMessage(rows.map(({ frame }) => frame)));
    for (const reader of feed.readers) {
      if (!reader.pump.offer(reader, first, last, message)) this.listener.onBehind(reader.pump);
    }
  }
}

function markLeavers(feed: Feed, { seq, lastFor }: Row) {
  if (!lastFor) return;
  const leavers = new Set(lastFor);
  for (const reader of feed.readers) {
    const isLeaving = reader.sent < seq && leavers.has(reader.pump.deviceId);
    if (isLeaving && !absenceAt(reader.absences, seq)) reader.until = seq;
  }
}

function tell(feed: Feed, frame: string, sample = Infinity) {
  const present = [...feed.readers].filter(({ until }) => until === Infinity);
  const chosen = sample < present.length ? sampleSize(present, sample) : present;
  for (const { pump } of chosen) pump.outlet.send(frame);
}
