import { findMembers } from '@waxwing/shared/groups/endpoints';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { seatProfile, type SeatProfile } from '@waxwing/shared/groups/post-header';
import { cleanName } from '@waxwing/shared/text';
import { pick, uniq } from 'es-toolkit';
import type { Core } from '../core';
import type { Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { nicknamesOf } from './shelves';

/** Kept for a seat that the server no longer knows, so that it is not asked again. */
const UNKNOWN: SeatProfile = { nickname: '' };

const FIELDS = seatProfile.keyof().options;

const isKnown = ({ nickname }: SeatProfile) => nickname !== UNKNOWN.nickname;

export const keptProfiles = async (reader: Reader, groupId: string) =>
  (await reader.list(nicknamesOf(groupId))).filter(isKnown);

export async function keepProfiles(
  tx: Transaction,
  groupId: string,
  heard: Map<string, SeatProfile>,
) {
  const shelf = nicknamesOf(groupId);
  const kept = await tx.getMany(shelf, [...heard.keys()]);
  for (const [seatId, profile] of heard) {
    const known = kept.get(seatId);
    if (known && FIELDS.every((field) => known[field] === profile[field])) continue;
    tx.put(shelf, { ...pick(profile, FIELDS), seatId, nickname: cleanName(profile.nickname) });
  }
}

async function fetchProfiles({ api, store }: Core, groupId: string, seatIds: string[]) {
  const { members } = await api.call(findMembers, { groupId, seatIds });
  const heard = new Map(seatIds.map((seatId) => [seatId, UNKNOWN]));
  for (const member of members) heard.set(member.seatId, member);
  await store.write((tx) => keepProfiles(tx, groupId, heard));
}

/** Answers from the store. Profiles come with posts and lines; the odd missing one follows later. */
export async function readProfiles(
  core: Core,
  groupId: string,
  seatIds: string[],
): Promise<Record<string, SeatProfile>> {
  const asked = uniq(seatIds);
  const known = await core.store.getMany(nicknamesOf(groupId), asked);
  const isStale = (kept?: SeatProfile) => !kept || (kept.tierExpiresAt ?? Infinity) <= core.now();
  const missing = asked
    .filter((seatId) => isStale(known.get(seatId)))
    .slice(0, MAX_SEATS_PER_ENTRY);
  if (missing.length > 0) core.inBackground(fetchProfiles(core, groupId, missing));
  return Object.fromEntries([...known].filter(([, profile]) => isKnown(profile)));
}
