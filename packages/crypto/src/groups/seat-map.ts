import type { Seat } from '@waxwing/shared/groups/roster';
import type { Outcome } from './roster-log';
import type { SeatSource } from './rules/scene';

export function provisionalSeatsOf(makerIds: string[], seats: Seat[]): Seat[] {
  const makers = new Set(makerIds);
  return seats.filter(({ invitedBy }) => invitedBy && makers.has(invitedBy));
}

/** Seats that are all in memory. */
export class SeatMap implements SeatSource {
  private readonly byId: Map<string, Seat>;

  constructor(seats: Seat[] = []) {
    this.byId = new Map(seats.map((seat) => [seat.id, seat]));
  }

  find(ids: string[]) {
    return Promise.resolve(ids.flatMap((id) => this.byId.get(id) ?? []));
  }

  all() {
    return Promise.resolve([...this.byId.values()]);
  }

  async invitedBy(ids: string[]) {
    return provisionalSeatsOf(ids, await this.all());
  }

  apply({ joined, changed, departed }: Outcome) {
    for (const seat of [...joined, ...changed]) this.byId.set(seat.id, seat);
    for (const { id } of departed) this.byId.delete(id);
  }
}
