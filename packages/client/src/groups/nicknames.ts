import { findMembers } from '@waxwing/shared/groups/endpoints';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { cleanName } from '@waxwing/shared/text';
import { uniq } from 'es-toolkit';
import type { Core } from '../core';
import type { Transaction } from '../store/transaction';
import { nicknamesOf } from './shelves';

/** Kept for a seat that the server no longer knows, so that it is not asked again. */
const UNKNOWN = '';

export async function keepNicknames(tx: Transaction, groupId: string, heard: Map<string, string>) {
  const shelf = nicknamesOf(groupId);
  const known = await tx.getMany(shelf, [...heard.keys()]);
  for (const [seatId, nickname] of heard) {
    if (known.get(seatId)?.nickname === nickname) continue;
    tx.put(shelf, { seatId, nickname: cleanName(nickname) });
  }
}

async function fetchNicknames({ api, store }: Core, groupId: string, seatIds: string[]) {
  const { members } = await api.call(findMembers, { groupId, seatIds });
  const heard = new Map(seatIds.map((seatId) => [seatId, UNKNOWN]));
  for (const { seatId, nickname } of members) heard.set(seatId, nickname);
  await store.write((tx) => keepNicknames(tx, groupId, heard));
}

/** Answers from the store. Names come with posts and lines, and the odd missing one follows later. */
export async function readNicknames(core: Core, groupId: string, seatIds: string[]) {
  const asked = uniq(seatIds);
  const known = await core.store.getMany(nicknamesOf(groupId), asked);
  const missing = asked.filter((seatId) => !known.has(seatId)).slice(0, MAX_SEATS_PER_ENTRY);
  if (missing.length > 0) core.inBackground(fetchNicknames(core, groupId, missing));
  const named = [...known.values()].filter(({ nickname }) => nickname !== UNKNOWN);
  return Object.fromEntries(named.map(({ seatId, nickname }) => [seatId, nickname]));
}
