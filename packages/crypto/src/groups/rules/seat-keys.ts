import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { CLAIM_WAIT_MS } from '@waxwing/shared/groups/limits';
import { getsGroupKey, type Seat } from '@waxwing/shared/groups/roster';
import { demand, demandAdmin, subjectOf, type Effect, type Scene } from './scene';

/** Whoever holds the seat's former keys also holds the group key. */
const exposed = (seat: Seat): Effect => ({ changed: [seat], roster: { rekeyDue: true } });

export function accept({ author }: Scene, { signingKey }: ChangeOf<'accept'>): Effect {
  demand(author.invitedBy, 'BAD_ENTRY');
  return { changed: [{ ...author, signingKey, invitedBy: undefined }] };
}

export const replaceKey = ({ author }: Scene, { signingKey }: ChangeOf<'replaceKey'>): Effect =>
  exposed({ ...author, signingKey });

/** Only the server's word ties the new key to the seat, so nothing of weight comes with it yet. */
export function startOver(scene: Scene, { signingKey }: ChangeOf<'startOver'>): Effect {
  const { author, roster, at } = scene;
  const keyless = roster.settings.approveJoins || !getsGroupKey(author);
  const { oldKey = author.signingKey, vetoed = false } = author.claim ?? {};
  const claim = keyless || author.role !== 'member' ? { oldKey, keyless, vetoed } : undefined;
  return exposed({ ...author, signingKey, invitedBy: undefined, startedOverAt: at, claim });
}

/** The veto of the old key, which takes the seat back. */
export const reclaim = ({ author }: Scene, { signingKey }: ChangeOf<'reclaim'>): Effect =>
  exposed({ ...author, signingKey, claim: undefined });

/** When a seat may confirm its own claim. Never, once it is vetoed. */
export const claimMaturesAt = ({ claim, startedOverAt = 0 }: Seat): number | undefined =>
  claim && !claim.vetoed ? startedOverAt + CLAIM_WAIT_MS : undefined;

export async function confirm(scene: Scene, change: ChangeOf<'confirm'>): Promise<Effect> {
  const subject = await subjectOf(scene, change.seatId);
  demand(subject.claim && subject.signingKey === change.signingKey, 'BAD_ENTRY');
  const matured = scene.at >= (claimMaturesAt(subject) ?? Infinity);
  if (!matured || subject.id !== scene.author.id) demandAdmin(scene);
  return {
    changed: [{ ...subject, claim: undefined }],
    roster: { rekeyDue: scene.roster.rekeyDue || subject.claim.keyless },
  };
}

export async function veto(scene: Scene, { seatId }: ChangeOf<'veto'>): Promise<Effect> {
  demandAdmin(scene);
  const subject = await subjectOf(scene, seatId);
  demand(subject.claim, 'BAD_ENTRY');
  return { changed: [{ ...subject, claim: { ...subject.claim, vetoed: true } }] };
}
