import type { Membership } from '@waxwing/shared/groups/endpoints';
import { DAY_MS, HOUR_MS } from '@waxwing/shared/time';
import { mapValues } from 'es-toolkit';
import type { Transaction } from '../store/transaction';
import { keyrings, type HeldKeys } from './keyring';
import { groupRecords } from './shelves';

/** A key is saved before it is published, and so is not known to be useless for a while. */
const UNPUBLISHED_KEY_MS = DAY_MS;

/** A rekey that was under way when I published a sealing key may still use the one before. */
const REPLACED_KEY_MS = HOUR_MS;

const countOf = (keys: HeldKeys) => Object.values(keys).flat().length;

/** Deletes the keys that nothing past the cursor can need. Call it only when caught up. */
export async function pruneKeys(tx: Transaction, memberships: Membership[], now: number) {
  const byGroup = new Map(memberships.map((membership) => [membership.groupId, membership]));
  const held = await tx.list(keyrings);
  const groupIds = held.map(({ groupId }) => groupId);
  const records = await tx.getMany(groupRecords, groupIds);
  for (const { groupId, keys } of held) {
    const membership = byGroup.get(groupId);
    const { seat, groupKey, roster } = records.get(groupId) ?? {};
    if (membership && (!groupKey || membership.sealingKeyAgeMs < REPLACED_KEY_MS)) continue;
    const inUse = new Set([
      seat?.signingKey,
      seat?.claim?.oldKey,
      membership?.sealingKey,
      groupKey?.sealedTo,
      ...(roster?.links.map(({ key }) => key) ?? []),
    ]);
    const kept = mapValues(keys, (ofOneKind) =>
      ofOneKind.filter(
        ({ publicKey, since }) => inUse.has(publicKey) || now < since + UNPUBLISHED_KEY_MS,
      ),
    );
    if (countOf(kept) === 0) tx.delete(keyrings, groupId);
    else if (countOf(kept) < countOf(keys)) tx.put(keyrings, { groupId, keys: kept });
  }
}
