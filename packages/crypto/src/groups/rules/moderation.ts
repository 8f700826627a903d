import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { MAX_LINKS } from '@waxwing/shared/groups/limits';
import type { Seat } from '@waxwing/shared/groups/roster';
import { isUndefined, omitBy } from 'es-toolkit';
import {
  demand,
  demandAdmin,
  demandOwner,
  demandRankOver,
  subjectOf,
  type Effect,
  type Scene,
} from './scene';

export async function appoint(scene: Scene, change: ChangeOf<'appoint'>): Promise<Effect> {
  demandOwner(scene);
  const subject = await subjectOf(scene, change.seatId);
  demandRankOver(scene, subject);
  demand(!subject.invitedBy && !subject.claim, 'MEMBER_NOT_READY');
  demand(subject.signingKey === change.signingKey, 'BAD_ENTRY');
  const changed: Seat[] = [{ ...subject, role: change.role, mutedUntil: undefined }];
  if (change.role === 'owner') changed.push({ ...scene.author, role: 'admin' });
  return { changed };
}

export async function demote(scene: Scene, { seatId }: ChangeOf<'demote'>): Promise<Effect> {
  demandOwner(scene);
  const subject = await subjectOf(scene, seatId);
  demandRankOver(scene, subject);
  return { changed: [{ ...subject, role: 'member' }] };
}

export async function mute(scene: Scene, change: ChangeOf<'mute'>): Promise<Effect> {
  const subject = await subjectOf(scene, change.seatId);
  demandRankOver(scene, subject);
  const mutedUntil = change.durationMs > 0 ? scene.at + change.durationMs : undefined;
  return { changed: [{ ...subject, mutedUntil }] };
}

export function changeSettings(scene: Scene, { settings }: ChangeOf<'settings'>): Effect {
  demandAdmin(scene);
  const chosen = omitBy(settings, isUndefined);
  if ('protection' in chosen || 'anonymousAllowed' in chosen) demandOwner(scene);
  return { roster: { settings: { ...scene.roster.settings, ...chosen } } };
}

export function changeLinks(scene: Scene, { add, revoke }: ChangeOf<'links'>): Effect {
  demandAdmin(scene);
  const links = scene.roster.links.filter(({ key }) => key !== add && !revoke.includes(key));
  if (add) links.push({ key: add, madeBy: scene.author.id, madeAt: scene.at });
  demand(links.length <= MAX_LINKS, 'TOO_MANY_LINKS');
  return { roster: { links } };
}

export function describe(scene: Scene, { text, key }: ChangeOf<'describe'>): Effect {
  demandAdmin(scene);
  demand(!scene.roster.rekeyDue, 'REKEY_DUE');
  return { roster: { description: { text, key } } };
}

export function deletePost(scene: Scene): Effect {
  demandAdmin(scene);
  return {};
}

export function wipe(scene: Scene): Effect {
  demandOwner(scene);
  return {};
}

export const DISSOLUTION: Effect = { roster: { dissolved: true, links: [], rekeyDue: false } };

export function dissolve(scene: Scene): Effect {
  demandOwner(scene);
  return DISSOLUTION;
}
