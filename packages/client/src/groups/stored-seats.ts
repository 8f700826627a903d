import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { SeatSource } from '@waxwing/crypto/groups/rules/scene';
import { provisionalSeatsOf } from '@waxwing/crypto/groups/seat-map';
import { shelfOf, type Roster, type Seat } from '@waxwing/shared/groups/roster';
import { uniq } from 'es-toolkit';
import type { Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { seatShelvesOf } from './shelves';

/** A group's seats, read from the store only as far as they are asked for, and changed in memory. */
export class StoredSeats implements SeatSource {
  private readonly changed = new Set<string>();
  private readonly stored;
  private complete: boolean;

  /** With no reader it starts empty, and replaces whatever the store holds. */
  constructor(
    groupId: string,
    private readonly reader?: Reader,
    readonly shelves = new Map<string, Map<string, Seat>>(),
  ) {
    this.stored = seatShelvesOf(groupId);
    this.complete = !reader;
  }

  async find(ids: string[]) {
    await this.load(ids);
    return ids.flatMap((id) => this.shelves.get(shelfOf(id))?.get(id) ?? []);
  }

  async all() {
    if (this.reader && !this.complete) {
      for (const { shelf, seats } of await this.reader.list(this.stored)) this.open(shelf, seats);
      this.complete = true;
    }
    return [...this.shelves.values()].flatMap((seats) => [...seats.values()]);
  }

  async invitedBy(ids: string[]) {
    return provisionalSeatsOf(ids, await this.all());
  }

  async apply({ joined, changed, departed }: Omit<Outcome, 'roster'>) {
    const seated = [...joined, ...changed];
    await this.load([...seated, ...departed].map(({ id }) => id));
    for (const seat of seated) this.edit(seat.id).set(seat.id, seat);
    for (const { id } of departed) this.edit(id).delete(id);
  }

  save(tx: Transaction) {
    if (!this.reader) tx.clear(this.stored);
    for (const shelf of this.changed) {
      tx.put(this.stored, { shelf, seats: [...this.open(shelf).values()] });
    }
  }

  private async load(ids: string[]) {
    if (!this.reader || this.complete) return;
    const unread = uniq(ids.map(shelfOf)).filter((shelf) => !this.shelves.has(shelf));
    if (unread.length === 0) return;
    const found = await this.reader.getMany(this.stored, unread);
    for (const shelf of unread) this.open(shelf, found.get(shelf)?.seats);
  }

  private open(shelf: string, stored: Seat[] = []) {
    const seats = this.shelves.get(shelf) ?? new Map(stored.map((seat) => [seat.id, seat]));
    this.shelves.set(shelf, seats);
    return seats;
  }

  private edit(seatId: string) {
    this.changed.add(shelfOf(seatId));
    return this.open(shelfOf(seatId));
  }
}

/** Passes the shelves that one page of a backlog has read on to the next, which would read them all. */
export class WarmSeats {
  private readonly left = new Map<string, { hash: string; seats: StoredSeats }>();

  leave({ groupId, hash }: Roster, seats: StoredSeats) {
    this.left.set(groupId, { hash, seats });
  }

  /** The log's hash settles every seat, so shelves left under the same one are still right. */
  take({ groupId, hash }: Roster, reader: Reader) {
    const left = this.left.get(groupId);
    this.left.delete(groupId);
    return new StoredSeats(groupId, reader, left?.hash === hash ? left.seats.shelves : undefined);
  }
}
