import { claimMaturesAt } from '@waxwing/crypto/groups/rules/seat-keys';
import {
  addMemberAsContact,
  findMembers,
  listMembers,
  type MemberProfile,
} from '@waxwing/shared/groups/endpoints';
import { inForce, type Role, type Seat } from '@waxwing/shared/groups/roster';
import type { Core } from '../core';
import { readHolding } from './holding';
import { keepProfiles, keptProfiles } from './profiles';

/** A new key that no admin has confirmed yet. With no `maturesAt`, one has vetoed it. */
export interface KeyClaim {
  maturesAt?: number;
}

/** The name is the server's word. The rest is what this device has checked in the log. */
export interface Member extends MemberProfile {
  mine: boolean;
  role: Role;
  mutedUntil?: number;
  /** Added by a contact, and not online since. */
  invited: boolean;
  startedOverAt?: number;
  claim?: KeyClaim;
}

export const describeSeat = (seat: Seat, now: number) => ({
  mutedUntil: inForce(seat.mutedUntil, now),
  claim: seat.claim && { maturesAt: claimMaturesAt(seat) },
});

export function createMembers({ api, store, now }: Core) {
  async function withSeats(groupId: string, profiles: MemberProfile[]): Promise<Member[]> {
    const holding = await readHolding(store, groupId);
    const found = await holding.seats.find(profiles.map(({ seatId }) => seatId));
    const seats = new Map(found.map((seat) => [seat.id, seat]));
    return profiles.flatMap((profile) => {
      const seat = seats.get(profile.seatId);
      if (!seat) return [];
      return {
        ...profile,
        ...describeSeat(seat, now()),
        mine: seat.id === holding.seat.id,
        role: seat.role,
        invited: seat.invitedBy !== undefined,
        startedOverAt: seat.startedOverAt,
      };
    });
  }

  return {
    /** `search` is part of a nickname or, where I may see IDs, a whole ID. */
    async page(groupId: string, query: { search?: string; offset?: number } = {}) {
      const { members, nextOffset } = await api.call(listMembers, { groupId, ...query });
      const heard = new Map(members.map((member) => [member.seatId, member]));
      await store.write((tx) => keepProfiles(tx, groupId, heard));
      return { members: await withSeats(groupId, members), nextOffset };
    },

    /** Those whose names this phone has kept, for when the server cannot be asked. */
    known: async (groupId: string) => withSeats(groupId, await keptProfiles(store, groupId)),

    /** Nothing, if they are no longer a member. */
    async get(groupId: string, seatId: string): Promise<Member | undefined> {
      const { members } = await api.call(findMembers, { groupId, seatIds: [seatId] });
      return (await withSeats(groupId, members))[0];
    },

    async addAsContact(groupId: string, seatId: string) {
      await api.call(addMemberAsContact, { groupId, seatId });
    },
  };
}
