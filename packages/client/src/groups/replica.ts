import { openCheckpoint } from '@waxwing/crypto/groups/checkpoint';
import { beginLog, extendLog, type Outcome } from '@waxwing/crypto/groups/roster-log';
import type { GroupState } from '@waxwing/crypto/groups/rules/scene';
import { Refusal } from '@waxwing/shared/errors';
import { readCheckpoint, readLog } from '@waxwing/shared/groups/endpoints';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import type { Roster } from '@waxwing/shared/groups/roster';
import { breather } from '@waxwing/shared/slices';
import { delay } from 'es-toolkit';
import type { Core } from '../core';
import { StoredSeats } from './stored-seats';

/** This device's own copy of a roster, which takes nothing that fails the log's checks. */
export class Replica {
  constructor(
    private readonly core: Core,
    readonly groupId: string,
    readonly seats: StoredSeats,
    /** Missing until the founding entry. */
    public roster?: Roster,
  ) {}

  /** From the latest checkpoint, to just before a time in the stream or else to the log's end. */
  static async download(core: Core, groupId: string, before?: number) {
    const { seatId, checkpoint } = await core.api.call(readCheckpoint, { groupId, before });
    // Parsing 10,000 seats and hashing them each take a few frames, so the screen draws in between.
    if (checkpoint) await delay(0);
    const opened = checkpoint && (await openCheckpoint(core.parts.primitives, groupId, checkpoint));
    const replica = new Replica(core, groupId, new StoredSeats(groupId), opened?.roster);
    await replica.seats.apply({ joined: checkpoint?.seats ?? [], changed: [], departed: [] });
    await replica.catchUp(before);
    const unprovenAdmin = opened?.proven ? undefined : checkpoint?.signed.entry.author;
    return { replica, seatId, unprovenAdmin };
  }

  get nextIndex() {
    return (this.roster?.index ?? -1) + 1;
  }

  get state(): GroupState {
    if (!this.roster) throw new Refusal('BAD_ENTRY', { message: 'The log has no founding entry.' });
    return { roster: this.roster, seats: this.seats };
  }

  async take(logged: LoggedEntry): Promise<Outcome> {
    const { primitives } = this.core.parts;
    const outcome = this.roster
      ? await extendLog(primitives, this.state, logged)
      : await beginLog(primitives, this.groupId, logged);
    await this.seats.apply(outcome);
    this.roster = outcome.roster;
    return outcome;
  }

  /** Fetches the entries that are missing. `take` must end by passing each to this replica. */
  async catchUp(
    before?: number,
    take: (logged: LoggedEntry) => Promise<unknown> = (logged) => this.take(logged),
  ) {
    const { api } = this.core;
    const breathe = breather();
    for (let more = true; more;) {
      const page = await api.call(readLog, { groupId: this.groupId, from: this.nextIndex, before });
      for (const logged of page.entries) {
        await breathe();
        await take(logged);
      }
      more = page.more && page.entries.length > 0;
    }
  }
}
