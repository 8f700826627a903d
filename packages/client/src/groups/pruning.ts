import type { OwnGroups } from '@waxwing/shared/groups/endpoints';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { mapValues } from 'es-toolkit';
import type { Transaction } from '../store/transaction';
import { keyrings, type HeldKeys } from './keyring';
import { groupRecords, seatShelvesOf } from './shelves';

/** A key is saved before it is published, and so is not known to be useless for a while. */
const UNPUBLISHED_KEY_MS = DAY_MS;

/** A rekey that was under way when I published a sealing key may still use the one before. */
const REPLACED_KEY_MS = HOUR_MS;

const countOf = (keys: HeldKeys) => Object.values(keys).flat().length;

/** Deletes the keys that nothing past the cursor can need. Call it only when caught up. */
export async function pruneKeys(
  tx: Transaction,
  { memberships, draining }: OwnGroups,
  now: number,
) {
  const byGroup = new Map(memberships.map((membership) => [membership.groupId, membership]));
  const records = await tx.getMany(groupRecords, [...byGroup.keys()]);
  for (const { groupId, keys } of await tx.list(keyrings)) {
    if (draining.includes(groupId)) continue;
    const membership = byGroup.get(groupId);
    const { seat, groupKey, roster } = records.get(groupId) ?? {};
    if (membership && (!seat || membership.sealingKeyAgeMs < REPLACED_KEY_MS)) continue;
    const inUse = new Set([
      seat?.signingKey,
      seat?.claim?.oldKey,
      membership?.sealingKey,
      groupKey?.sealedTo,
      ...(roster?.links.map(({ key }) => key) ?? []),
    ]);
    const kept = mapValues(keys, (held) =>
      held.filter(
        ({ publicKey, since }) => inUse.has(publicKey) || now < since + UNPUBLISHED_KEY_MS,
      ),
    );
    if (countOf(kept) === 0) tx.delete(keyrings, groupId);
    else if (countOf(kept) < countOf(keys)) tx.put(keyrings, { groupId, keys: kept });
  }
}

/** The server erases a group a week after it is dissolved, so a long absence misses that entry. */
export async function closeVanished(tx: Transaction, groupIds: string[]) {
  for (const { roster, seatId, seat, description } of (
    await tx.getMany(groupRecords, groupIds)
  ).values()) {
    if (!seat) continue;
    tx.put(groupRecords, { roster, seatId, description, ending: 'dissolved' });
    tx.clear(seatShelvesOf(roster.groupId));
  }
}
