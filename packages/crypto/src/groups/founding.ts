import { toBase64 } from '@waxwing/shared/bytes';
import type { Submission } from '@waxwing/shared/groups/endpoints';
import type { Primitives } from '../primitives';
import { groupIdOf, signEntry } from './entry';
import { commitTo, generateGroupKey, sealGroupKey } from './group-key';
import { generateSeatKeys, seatIdOf, signSealingKey, type SeatKeys } from './seat';

export interface Founding {
  groupId: string;
  groupKey: Uint8Array;
  seatKeys: SeatKeys;
  submission: Submission;
}

/** The first key is sealed to the founder too, so that all of their devices come by it alike. */
export async function draftFounding(
  primitives: Primitives,
  terms: { name: string; memberCap: number },
): Promise<Founding> {
  const seatKeys = await generateSeatKeys(primitives);
  const signingKey = toBase64(seatKeys.signing.publicKey);
  const seat = { id: await seatIdOf(primitives, signingKey), signingKey };
  const groupKey = generateGroupKey(primitives);
  const commitment = await commitTo(primitives, groupKey);
  const change = { type: 'found', ...terms, signingKey, commitment } as const;
  const groupId = await groupIdOf(primitives, change);
  const author = { seatId: seat.id, keys: seatKeys.signing };
  const entry = await signEntry(primitives, { groupId }, author, change);
  const sealingKey = await signSealingKey(primitives, groupId, seatKeys);
  const seal = await sealGroupKey(primitives, { groupId, groupKey }, seat, sealingKey);
  const submission: Submission = { entry, sealingKey, seals: seal ? [[seat.id, seal]] : [] };
  return { groupId, groupKey, seatKeys, submission };
}
