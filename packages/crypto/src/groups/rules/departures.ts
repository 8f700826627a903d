import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { SMALL_GROUP_SIZE } from '@waxwing/shared/groups/limits';
import type { Seat } from '@waxwing/shared/groups/roster';
import { uniq, uniqBy } from 'es-toolkit';
import { DISSOLUTION } from './moderation';
import { demand, demandAdmin, demandRankOver, subjectOf, type Effect, type Scene } from './scene';

/** A maker knows the keys of its provisional seats, so they cannot outlast it. */
async function withInvitees({ seats }: Scene, leaving: Seat[]): Promise<Seat[]> {
  const makers = leaving.filter(({ hasInvited }) => hasInvited).map(({ id }) => id);
  if (makers.length === 0) return leaving;
  return uniqBy([...leaving, ...(await seats.invitedBy(makers))], ({ id }) => id);
}

export async function remove(scene: Scene, { seatIds }: ChangeOf<'remove'>): Promise<Effect> {
  demandAdmin(scene);
  const subjects = await scene.seats.find(uniq(seatIds));
  demand(subjects.length === seatIds.length, 'NO_SUCH_MEMBER');
  for (const subject of subjects) demandRankOver(scene, subject);
  return { departed: await withInvitees(scene, subjects), roster: { rekeyDue: true } };
}

async function depart(scene: Scene): Promise<Effect> {
  const { author, roster } = scene;
  return {
    departed: await withInvitees(scene, [author]),
    roster: { rekeyDue: roster.rekeyDue || roster.size <= SMALL_GROUP_SIZE },
  };
}

export function leave(scene: Scene): Promise<Effect> {
  demand(scene.author.role !== 'owner', 'OWNER_MUST_STAY');
  return depart(scene);
}

/** Unsigned, so it may take away, as a server can in any case, but may promote only an admin. */
export async function vacate(scene: Scene, { heirId }: ChangeOf<'vacate'>): Promise<Effect> {
  const isOwner = scene.author.role === 'owner';
  if (!heirId) return isOwner ? DISSOLUTION : depart(scene);
  const heir = await subjectOf(scene, heirId);
  demand(isOwner && heir.role === 'admin', 'BAD_ENTRY');
  return { ...(await depart(scene)), changed: [{ ...heir, role: 'owner', mutedUntil: undefined }] };
}
