import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import { getsGroupKey, type Seat } from '@waxwing/shared/groups/roster';
import type { Transaction } from '../store/transaction';
import type { GroupContext } from './context';
import { KeyTrail, readDescription, type LazyKey } from './key-trail';
import { readKeys } from './keyring';
import { narrate, type Happening } from './narrate';
import { Replica } from './replica';
import {
  checkedKeysOf,
  groupChat,
  groupRecords,
  pendingJoins,
  seatShelvesOf,
  type Description,
  type Ending,
  type GroupRecord,
} from './shelves';

export type OnMoved = (record: GroupRecord) => void;

const NO_KEY: LazyKey = () => Promise.resolve(undefined);

function endingOf({ entry }: LoggedEntry, outcome: Outcome, seatId: string): Ending | undefined {
  if (outcome.roster.dissolved) return 'dissolved';
  if (!outcome.departed.some(({ id }) => id === seatId)) return undefined;
  return entry.author === seatId ? 'left' : 'removed';
}

/** One pass along a group's log, on behalf of my seat. Nothing lasts until its `save` commits. */
export class Reading {
  private readonly trail: KeyTrail;
  private seat: Seat | undefined;
  private ending: Ending | undefined;
  private description: Description | undefined;
  private unprovenAdmin: string | undefined;
  private readonly happenings: Happening[] = [];

  private constructor(
    private readonly context: GroupContext,
    readonly replica: Replica,
    public seatId: string,
    private readonly base?: GroupRecord,
  ) {
    this.trail = new KeyTrail(context, base?.groupKey);
    this.seat = base?.seat;
    this.ending = base?.ending;
    this.description = base?.description;
  }

  /** Goes on from the store, or downloads the roster as it was just before a time in the stream. */
  static async begin(context: GroupContext, groupId: string, before?: number) {
    const base = await context.store.get(groupRecords, groupId);
    if (base && !base.ending) {
      const seats = context.warmSeats.take(base.roster, context.store);
      return new Reading(
        context,
        new Replica(context, groupId, seats, base.roster),
        base.seatId,
        base,
      );
    }
    const { replica, seatId, unprovenAdmin } = await Replica.download(context, groupId, before);
    const reading = new Reading(context, replica, seatId, base);
    if (!replica.roster?.dissolved) [reading.seat] = await replica.seats.find([seatId]);
    reading.unprovenAdmin = unprovenAdmin;
    return reading;
  }

  /** The key in force at this point of the log. */
  get key(): LazyKey {
    if (!this.seat || !getsGroupKey(this.seat)) return NO_KEY;
    return this.trail.keyOf(this.replica.state.roster, this.seatId);
  }

  catchUp(before: number) {
    return this.replica.catchUp(before, (logged) => this.take(logged));
  }

  async take(logged: LoggedEntry) {
    const outcome = await this.replica.take(logged);
    this.trail.pass(logged.entry, outcome.roster);
    const seat = this.seat ?? (await this.findMine(outcome.joined));
    if (!seat) return;

    this.seatId = seat.id;
    this.ending = endingOf(logged, outcome, seat.id);
    this.seat = outcome.changed.find(({ id }) => id === seat.id) ?? seat;
    if (this.ending) {
      this.seat = undefined;
      this.trail.forget();
    }
    // Now, because the next key may be made by someone who cannot wrap it.
    if (logged.entry.change.type === 'describe') await this.learnDescription();
    this.happenings.push({ logged, outcome, mySeatId: seat.id });
  }

  /** Gives the write that tells the conversation of the entries taken since the last call. */
  story() {
    const happenings = this.happenings.splice(0);
    return async (tx: Transaction) => {
      for (const happening of happenings) await narrate(this.context.history, tx, happening);
    };
  }

  /** Fetches the key that is now in force, and gives the write that saves the group. */
  async conclude(onMoved?: OnMoved): Promise<(tx: Transaction) => Promise<void>> {
    const { roster } = this.replica.state;
    const groupKey = await this.key();
    const isSame = roster.hash === this.base?.roster.hash && groupKey === this.base.groupKey;
    if (isSame) return () => Promise.resolve();
    await this.learnDescription();
    const { seatId, seat, description } = this;
    const ending = seat ? undefined : this.ending;
    const record = { roster, seatId, seat, ending, groupKey, description };
    return (tx) => {
      tx.afterCommit(() => {
        this.context.outbox.wake(roster.groupId);
        onMoved?.(record);
      });
      return this.save(tx, record);
    };
  }

  /** Whether something else has moved the group on since this reading began. */
  async isOvertaken(tx: Transaction) {
    const stored = await tx.get(groupRecords, this.replica.groupId);
    return stored?.roster.hash !== this.base?.roster.hash;
  }

  private async save(tx: Transaction, record: GroupRecord) {
    const { history } = this.context;
    const { groupId, at, settings } = record.roster;
    tx.put(groupRecords, record);
    if (record.ending) {
      tx.clear(seatShelvesOf(groupId));
      tx.clear(checkedKeysOf(groupId));
    } else {
      this.replica.seats.save(tx);
    }
    const wasSeated = this.base?.seat?.id === record.seatId;
    if (wasSeated || !(record.seat ?? record.ending)) return;

    const chat = groupChat(groupId);
    tx.delete(pendingJoins, groupId);
    await history.changeConversation(tx, chat, ({ lastMessageAt }) => ({
      lastMessageAt: Math.max(lastMessageAt, at),
    }));
    await history.setLifetime(tx, chat, settings.lifetimeMs);
    if (!this.unprovenAdmin) return;
    const line = { kind: 'startedOver', seatId: this.unprovenAdmin, awaitsAdmin: false } as const;
    await history.addLine(tx, chat, line, { sentAt: at });
  }

  private async findMine(joined: Seat[]) {
    if (joined.length === 0) return undefined;
    const { signing } = await readKeys(this.context.store, this.replica.groupId);
    const held = new Set(signing.map(({ publicKey }) => publicKey));
    return joined.find(({ id, signingKey }) => id === this.seatId || held.has(signingKey));
  }

  private async learnDescription() {
    const { primitives } = this.context.parts;
    const { roster } = this.replica.state;
    this.description = await readDescription(
      primitives,
      roster,
      await this.key(),
      this.description,
    );
  }
}
