import type { Refusal } from '@waxwing/shared/errors';
import { READ_WINDOW_ROWS } from '@waxwing/shared/relay/limits';
import type { Absence } from '../db/schema/relay';
import type { Row } from './bus';
import type { ReadPage } from './pages';

/** The writing end of a socket. */
export interface Outlet {
  readonly congested: boolean;
  /** Frames that are sent in one turn of the event loop share a write. */
  send(frame: string): void;
  /** Writes a whole message at once. */
  write(message: Buffer | string, onWritten?: () => void): void;
  close(reason: Refusal): void;
}

/** A stream that this process has readers for. */
export interface Feed {
  readonly id: string;
  head: number;
  readonly readers: Set<Reader>;
}

/** One device's place in one stream. */
export interface Reader {
  readonly pump: Pump;
  readonly feed: Feed;
  sent: number;
  acked: number;
  until: number;
  readonly absences: readonly Absence[];
}

export const absenceAt = (absences: readonly Absence[], seq: number) =>
  absences.find(([after, upTo]) => after <= seq && seq <= upTo);

/** Where a reader stands once it has had this row. */
export const placeAfter = (absences: readonly Absence[], seq: number) =>
  absenceAt(absences, seq)?.[1] ?? seq;

export const asMessage = (frames: readonly string[]) =>
  frames.length === 1 ? frames.join() : `[${frames.join()}]`;

export const lastReadable = ({ feed, until }: Reader) => Math.min(feed.head, until);

export const isBehind = (reader: Reader) => reader.sent < lastReadable(reader);

const hasRoom = ({ sent, acked }: Reader) => sent - acked < READ_WINDOW_ROWS;

/** Sends one device each of its streams in order, and never more than it has room for. */
export class Pump {
  readonly readers = new Map<string, Reader>();
  /** The revision of the device's stream that `readers` reflects. */
  revision = -1;
  private filling = false;

  constructor(
    readonly deviceId: string,
    readonly outlet: Outlet,
  ) {}

  /** Passes on fresh rows if they are just what the reader needs next, and says whether they were. */
  offer(reader: Reader, first: number, last: number, message: Buffer) {
    const fits = reader.sent === first - 1 && last <= reader.until && hasRoom(reader);
    if (!fits || this.outlet.congested) return false;
    reader.sent = placeAfter(reader.absences, last);
    this.outlet.write(message);
    return true;
  }

  /** Catches up from PostgreSQL, one page at a time and each only once the last has left. */
  async fill(readPage: ReadPage) {
    if (this.filling) return;
    this.filling = true;
    // A stream that was erased under its reader must not hold up the others.
    const erased = new Set<Reader>();
    try {
      for (let reader = this.nextToFill(erased); reader; reader = this.nextToFill(erased)) {
        const from = reader.sent;
        const page = await readPage(reader.feed, from);
        if (page.length === 0) erased.add(reader);
        else if (reader.sent === from) await this.sendPage(reader, page);
      }
    } finally {
      this.filling = false;
    }
  }

  private nextToFill(skipped: ReadonlySet<Reader>) {
    return [...this.readers.values()].find(
      (reader) => isBehind(reader) && hasRoom(reader) && !skipped.has(reader),
    );
  }

  private async sendPage(reader: Reader, page: readonly Row[]) {
    const frames: string[] = [];
    for (const { seq, frame, lastFor } of page) {
      if (reader.sent >= reader.until) break;
      if (seq <= reader.sent) continue;
      frames.push(frame);
      reader.sent = placeAfter(reader.absences, seq);
      if (lastFor?.includes(this.deviceId) && !absenceAt(reader.absences, seq)) reader.until = seq;
    }
    await new Promise<void>((resolve) => this.outlet.write(asMessage(frames), resolve));
  }
}
