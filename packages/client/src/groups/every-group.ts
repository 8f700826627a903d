import { actingRole } from '@waxwing/shared/groups/roster';
import { amend, type Draft } from './amend';
import type { GroupContext } from './context';
import type { Holding } from './holding';
import { keepKeys } from './key-letters';
import { keyrings } from './keyring';
import { secureSeat } from './own-seat';
import { groupRecords } from './shelves';

// What a change to my account or its devices means for all of my groups.

/** One failure does not stop the rest. The first is thrown at the end. */
async function inEachSeat({ store }: GroupContext, work: (groupId: string) => Promise<void>) {
  const failures: unknown[] = [];
  for (const { roster, seat, vanished } of await store.list(groupRecords)) {
    if (!seat || vanished) continue;
    await work(roster.groupId).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

/** Resolves once the server has all of my seat keys, sealed to each of my other devices. */
export async function shareKeys(context: GroupContext) {
  const held = await context.store.list(keyrings);
  await Promise.all(held.map(({ groupId, keys }) => keepKeys(context, groupId, keys)));
}

/** Replaces the seat keys and group keys that a revoked device held. */
export const secureSeats = (context: GroupContext) =>
  inEachSeat(context, (groupId) =>
    context.choreLock(groupId).runExclusive(() => secureSeat(context, groupId)),
  );

async function draftSuccession({ seat, seats }: Holding): Promise<Draft | undefined> {
  if (actingRole(seat) !== 'owner') return undefined;
  const able = (await seats.all()).filter(
    ({ id, invitedBy, claim }) => id !== seat.id && !invitedBy && !claim,
  );
  const heir = able.find(({ role }) => role === 'admin') ?? able[0];
  if (!heir) return undefined;
  const { id: seatId, signingKey } = heir;
  return { change: { type: 'appoint', role: 'owner', seatId, signingKey } };
}

/** Before my account is deleted. The server alone would dissolve a group that has no other admin. */
export const handOverAll = (context: GroupContext) =>
  inEachSeat(context, (groupId) => amend(context, groupId, draftSuccession));
