import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import {
  actingRole,
  isAdmin,
  outranks,
  type Roster,
  type Seat,
} from '@waxwing/shared/groups/roster';
import type { Primitives } from '../../primitives';

/** Wherever the seats are kept. Most entries ask it for one or two. */
export interface SeatSource {
  find: (ids: string[]) => Promise<Seat[]>;
  invitedBy: (ids: string[]) => Promise<Seat[]>;
  all: () => Promise<Seat[]>;
}

export interface GroupState {
  roster: Roster;
  seats: SeatSource;
}

/** What a rule sees: the group before the entry, whose signature has been checked. */
export interface Scene extends GroupState {
  primitives: Primitives;
  author: Seat;
  at: number;
}

export interface Effect {
  roster?: Partial<Roster>;
  joined?: Seat[];
  changed?: Seat[];
  departed?: Seat[];
}

export function demand(condition: unknown, code: ErrorCode): asserts condition {
  if (!condition) throw new Refusal(code);
}

export const demandAdmin = ({ author }: Scene) => demand(isAdmin(author), 'ADMINS_ONLY');

export const demandOwner = ({ author }: Scene) =>
  demand(actingRole(author) === 'owner', 'OWNER_ONLY');

export async function subjectOf({ seats }: Scene, seatId: string): Promise<Seat> {
  const [subject] = await seats.find([seatId]);
  demand(subject, 'NO_SUCH_MEMBER');
  return subject;
}

export function demandRankOver(scene: Scene, subject: Seat) {
  demandAdmin(scene);
  demand(outranks(scene.author.role, subject.role), 'OUTRANKED');
}
