import type { ChangeOf, Newcomer } from '@waxwing/shared/groups/entries';
import { isAdmin, isReady, type Seat } from '@waxwing/shared/groups/roster';
import { mapInSlices } from '@waxwing/shared/slices';
import { uniq, uniqBy } from 'es-toolkit';
import type { Primitives } from '../../primitives';
import { seatIdOf, voucherHolds } from '../seat';
import { demand, demandAdmin, type Effect, type GroupState, type Scene } from './scene';

export const makerOf = ({ voucher }: Newcomer) => ('seat' in voucher ? voucher.seat : undefined);

export async function seatFor(primitives: Primitives, newcomer: Newcomer): Promise<Seat> {
  const { signingKey } = newcomer;
  const id = await seatIdOf(primitives, signingKey);
  return { id, signingKey, role: 'member', invitedBy: makerOf(newcomer) };
}

export const seatsFor = (primitives: Primitives, newcomers: Newcomer[]) =>
  mapInSlices(newcomers, (newcomer) => seatFor(primitives, newcomer));

const makersOf = ({ seats }: GroupState, newcomers: Newcomer[]) =>
  seats.find(uniq(newcomers.flatMap((newcomer) => makerOf(newcomer) ?? [])));

/** Those for whom an open link or a settled member has signed. Seal to nobody else. */
export async function keepVouched(
  primitives: Primitives,
  group: GroupState,
  newcomers: Newcomer[],
): Promise<Newcomer[]> {
  const { groupId, links } = group.roster;
  const sponsorKeys = new Map(links.map(({ key }) => [key, key]));
  for (const maker of await makersOf(group, newcomers)) {
    if (isReady(maker)) sponsorKeys.set(maker.id, maker.signingKey);
  }
  const verdicts = await mapInSlices(newcomers, async (newcomer) => {
    const { voucher } = newcomer;
    const key = sponsorKeys.get('seat' in voucher ? voucher.seat : voucher.link);
    return key !== undefined && voucherHolds(primitives, groupId, key, newcomer);
  });
  return newcomers.filter((_, position) => verdicts[position]);
}

/** Without approval a member admits those who came by link, and the contacts that it adds itself. */
export function mayAdmit({ roster }: GroupState, author: Seat, newcomer: Newcomer): boolean {
  if (isAdmin(author)) return true;
  return !roster.settings.approveJoins && (makerOf(newcomer) ?? author.id) === author.id;
}

async function admit(scene: Scene, newcomers: Newcomer[]): Promise<Effect> {
  const { primitives, roster, seats, author } = scene;
  if (newcomers.length === 0) return {};
  for (const newcomer of newcomers) demand(mayAdmit(scene, author, newcomer), 'ADMINS_ONLY');
  demand(roster.size + newcomers.length <= roster.memberCap, 'FULL');

  const vouched = await keepVouched(primitives, scene, newcomers);
  const joined = uniqBy(await seatsFor(primitives, vouched), ({ id }) => id);
  const taken = await seats.find(joined.map(({ id }) => id));
  demand(joined.length === newcomers.length && taken.length === 0, 'BAD_ENTRY');

  const makers = await makersOf(scene, newcomers);
  return { joined, changed: makers.map((maker) => ({ ...maker, hasInvited: true })) };
}

export async function changeKey(scene: Scene, change: ChangeOf<'step' | 'rekey'>): Promise<Effect> {
  const { description, rekeyDue } = scene.roster;
  if (change.type === 'step' && change.newcomers.length === 0) demandAdmin(scene);
  return {
    ...(await admit(scene, change.newcomers)),
    roster: {
      rekeyDue: rekeyDue && change.type === 'step',
      description: description && { text: description.text, key: change.descriptionKey },
    },
  };
}
