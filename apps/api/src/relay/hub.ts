import { Refusal } from '@waxwing/shared/errors';
import type { ServerFrame } from '@waxwing/shared/relay/frames';
import { SECOND_MS } from '@waxwing/shared/time';
import { chunk } from 'es-toolkit';
import type { Context } from '../context';
import { batched } from '../db/batcher';
import type { Bus, DeviceChange } from './bus';
import { CursorLog } from './cursor-log';
import { Feeds } from './feeds';
import { createPageReader } from './pages';
import { findChanged, readFollows, readHeads, type Follow } from './positions';
import { isBehind, lastReadable, placeAfter, Pump, type Feed, type Outlet } from './pump';

/** The longest that a lost wake-up delays a message. Each check reads every stream that we hold. */
const RECHECK_EVERY_MS = 5 * SECOND_MS;

const MAX_IDS_PER_QUERY = 1000;

/** Keeps each connected device's pump in step with the streams that it follows. */
export class Hub {
  private readonly pumps = new Map<string, Pump>();
  private readonly feeds;
  private readonly cursors;
  private readonly readPage;
  private readonly followsOf;
  private readonly headOf;
  private readonly timer: NodeJS.Timeout;

  constructor(
    private readonly context: Context,
    private readonly bus: Bus,
  ) {
    this.cursors = new CursorLog(context);
    this.readPage = createPageReader(context);
    this.followsOf = batched(MAX_IDS_PER_QUERY, (ids: string[]) => readFollows(context.db, ids));
    this.headOf = batched(MAX_IDS_PER_QUERY, (ids: string[]) => readHeads(context.db, ids));
    this.feeds = new Feeds(bus, {
      onBehind: (pump) => this.fill(pump),
      onDeviceChanged: (deviceId, change) => this.onDeviceChanged(deviceId, change),
    });
    this.timer = setTimeout(
      () => this.inBackground(this.recheckAll().finally(() => this.timer.refresh())),
      RECHECK_EVERY_MS,
    );
  }

  /** Greets a device and starts on its backlog. Its earlier socket, in any process, is closed. */
  async attach(deviceId: string, outlet: Outlet) {
    this.bus.publish(deviceId, { type: 'replaced' });
    const pump = new Pump(deviceId, outlet);
    this.pumps.set(deviceId, pump);
    await this.load(pump);
    const backlog = [...pump.readers.values()]
      .filter(isBehind)
      .map((reader) => ({ stream: reader.feed.id, seq: lastReadable(reader) }));
    const ready: ServerFrame = { type: 'ready', now: this.context.clock(), backlog };
    outlet.write(JSON.stringify(ready));
    this.fill(pump);
  }

  detach(deviceId: string, outlet: Outlet) {
    const pump = this.pumps.get(deviceId);
    if (pump?.outlet !== outlet) return;
    this.pumps.delete(deviceId);
    for (const reader of pump.readers.values()) this.feeds.release(reader);
  }

  acknowledge(deviceId: string, streamId: string, claimed: number) {
    const reader = this.pumps.get(deviceId)?.readers.get(streamId);
    if (!reader) return;
    const seq = placeAfter(reader.absences, Math.min(claimed, reader.sent));
    if (seq <= reader.acked) return;
    reader.acked = seq;
    this.cursors.record({ deviceId, streamId, seq });
    if (seq >= reader.until) this.feeds.release(reader);
    else if (isBehind(reader)) this.fill(reader.pump);
  }

  async close() {
    clearTimeout(this.timer);
    await this.cursors.close();
  }

  private onDeviceChanged(deviceId: string, change: DeviceChange) {
    const pump = this.pumps.get(deviceId);
    if (!pump) return;
    if (change === 'follows-changed') {
      this.inBackground(this.load(pump).then(() => this.fill(pump)));
    } else {
      this.detach(deviceId, pump.outlet);
      pump.outlet.close(new Refusal(change === 'replaced' ? 'REPLACED' : 'UNAUTHORIZED'));
    }
  }

  private async load(pump: Pump) {
    const follows = await this.followsOf(pump.deviceId);
    if (this.pumps.get(pump.deviceId) !== pump) return;
    const own = follows.find(({ streamId }) => streamId === pump.deviceId);
    if (!own) {
      pump.outlet.close(new Refusal('UNAUTHORIZED'));
      return;
    }
    pump.revision = own.revision;
    for (const follow of follows) this.follow(pump, follow);
  }

  private follow(pump: Pump, { streamId, seq, until, absences, head }: Follow) {
    const { feed, subscribed } = this.feeds.hold(streamId);
    if (subscribed) this.inBackground(subscribed.then(() => this.recheck(feed)));
    feed.head = Math.max(feed.head, head);

    const known = pump.readers.get(streamId);
    const startsAfresh =
      !known ||
      seq > known.sent ||
      (seq >= known.until && until === null) ||
      absences.length > known.absences.length;
    if (!startsAfresh) return;
    if (known) feed.readers.delete(known);
    const sent = placeAfter(absences, Math.max(seq, known?.sent ?? 0));
    const reader = { pump, feed, sent, acked: sent, until: until ?? Infinity, absences };
    pump.readers.set(streamId, reader);
    feed.readers.add(reader);
  }

  /** Nearly all are as we know them, so PostgreSQL compares, and names only the others. */
  private async recheckAll() {
    for (const feeds of chunk([...this.feeds.held.values()], MAX_IDS_PER_QUERY)) {
      const known = feeds.map(({ id, head }) => ({
        id,
        head,
        revision: this.pumps.get(id)?.revision,
      }));
      const changed = await findChanged(this.context.db, known);
      for (const feed of feeds) {
        if (changed.has(feed.id)) this.inBackground(this.recheck(feed));
        else this.fillReadersOf(feed);
      }
    }
  }

  /** Finds in PostgreSQL whatever a lost wake-up would have told us. */
  private async recheck(feed: Feed) {
    const stream = await this.headOf(feed.id);
    const owner = this.pumps.get(feed.id);
    if (owner && owner.revision !== stream?.revision) {
      await this.load(owner);
      this.fill(owner);
    }
    feed.head = Math.max(feed.head, stream?.head ?? 0);
    this.fillReadersOf(feed);
  }

  private fillReadersOf(feed: Feed) {
    for (const reader of feed.readers) if (isBehind(reader)) this.fill(reader.pump);
  }

  private fill(pump: Pump) {
    this.inBackground(pump.fill(this.readPage));
  }

  /** For work that the next recheck does again if it fails. */
  private inBackground(work: Promise<unknown>) {
    work.catch((err: unknown) => this.context.log.warn({ err }, 'could not read streams'));
  }
}
