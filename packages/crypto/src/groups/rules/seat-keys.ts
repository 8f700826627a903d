import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { CLAIM_WAIT_MS } from '@waxwing/shared/groups/limits';
import { getsGroupKey, type Roster, type Seat } from '@waxwing/shared/groups/roster';
import { isSubset } from 'es-toolkit';
import { demand, demandAdmin, subjectOf, type Effect, type Scene } from './scene';

type Replacement = ChangeOf<'replaceKey' | 'startOver' | 'reclaim'>;

export const linksMadeBy = ({ links }: Roster, seatId: string) =>
  links.filter(({ madeBy }) => madeBy === seatId).map(({ key }) => key);

/** Whoever holds the seat's former keys also holds the group key, and knows the seat's links. */
function replaced({ roster, author }: Scene, change: Replacement, news?: Partial<Seat>): Effect {
  const { signingKey, revoke = [] } = change;
  demand(isSubset(linksMadeBy(roster, author.id), revoke), 'BAD_ENTRY');
  const links = roster.links.filter(({ key }) => !revoke.includes(key));
  return { changed: [{ ...author, signingKey, ...news }], roster: { rekeyDue: true, links } };
}

export function accept({ author }: Scene, { signingKey }: ChangeOf<'accept'>): Effect {
  demand(author.invitedBy, 'BAD_ENTRY');
  return { changed: [{ ...author, signingKey, invitedBy: undefined }] };
}

export const replaceKey = (scene: Scene, change: Replacement) => replaced(scene, change);

/** Only the server's word ties the new key to the seat, so nothing of weight comes with it yet. */
export function startOver(scene: Scene, change: Replacement): Effect {
  const { author, roster, at } = scene;
  const keyless = roster.settings.approveJoins || !getsGroupKey(author);
  const { oldKey = author.signingKey, vetoed = false } = author.claim ?? {};
  const claim = keyless || author.role !== 'member' ? { oldKey, keyless, vetoed } : undefined;
  return replaced(scene, change, { invitedBy: undefined, startedOverAt: at, claim });
}

/** The veto of the old key, which takes the seat back. */
export const reclaim = (scene: Scene, change: Replacement) =>
  replaced(scene, change, { claim: undefined });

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
