import type { CheckedKeys } from '@waxwing/crypto/groups/group-key';
import type { Seat } from '@waxwing/shared/groups/roster';
import { chunk } from 'es-toolkit';
import type { Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { checkedKeysOf } from './shelves';

// Most sealing keys are the same from one rekey to the next, and their signatures are half its cost.

const SEATS_PER_RECORD = 500;

export async function readCheckedKeys(reader: Reader, groupId: string): Promise<CheckedKeys> {
  return new Map((await reader.list(checkedKeysOf(groupId))).flatMap(({ keys }) => keys));
}

export function keepCheckedKeys(
  tx: Transaction,
  groupId: string,
  checked: CheckedKeys,
  seated: Seat[],
) {
  const ids = new Set(seated.map(({ id }) => id));
  const standing = [...checked].filter(([seatId]) => ids.has(seatId));
  tx.clear(checkedKeysOf(groupId));
  for (const [part, keys] of chunk(standing, SEATS_PER_RECORD).entries()) {
    tx.put(checkedKeysOf(groupId), { part, keys });
  }
}
