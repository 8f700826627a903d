import type { GroupState } from '@waxwing/crypto/groups/rules/scene';
import type { KeyPair } from '@waxwing/crypto/primitives';
import { Refusal } from '@waxwing/shared/errors';
import type { Seat } from '@waxwing/shared/groups/roster';
import type { Reader } from '../store/shelf';
import { findKeys, readKeys, type HeldKeys } from './keyring';
import { groupRecords, type GroupRecord } from './shelves';
import { StoredSeats } from './stored-seats';

/** A group in which I have a seat, with whichever of its keys this device holds. */
export interface Holding extends GroupState, Pick<GroupRecord, 'groupKey' | 'description'> {
  seat: Seat;
  keys: HeldKeys;
  /** The keys that the log lists for my seat. */
  signing?: KeyPair;
}

export const refusalFor = (record?: GroupRecord) =>
  new Refusal(record?.ending === 'dissolved' || record?.vanished ? 'DISSOLVED' : 'NOT_A_MEMBER');

export async function readHolding(reader: Reader, groupId: string): Promise<Holding> {
  const record = await reader.get(groupRecords, groupId);
  if (!record?.seat || record.vanished) throw refusalFor(record);
  const { roster, seat, groupKey, description } = record;
  const keys = await readKeys(reader, groupId);
  const signing = findKeys(keys.signing, seat.signingKey);
  const seats = new StoredSeats(groupId, reader);
  return { roster, seats, seat, keys, signing, groupKey, description };
}

export async function requireSeat({ seats }: GroupState, seatId: string): Promise<Seat> {
  const [seat] = await seats.find([seatId]);
  if (!seat) throw new Refusal('NO_SUCH_MEMBER');
  return seat;
}
