import type { SeatKeys } from '@waxwing/crypto/groups/seat';
import type { KeyPair } from '@waxwing/crypto/primitives';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { base64Of, timestamp, uuid } from '@waxwing/shared/fields';
import { union, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Reader, Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';

export const keyPair = z.object({ publicKey: base64Of(32), privateKey: base64Of(32) });

const heldKey = keyPair.extend({
  since: timestamp,
  /** Those of my devices that have been given it. If one is revoked, the key must be replaced. */
  holders: z.array(uuid),
});
export type HeldKey = z.infer<typeof heldKey>;

/**
 * Several of each kind, because a key is saved and passed on before it is published, and may never
 * be. The log decides which signing key counts.
 */
export const heldKeys = z.object({
  signing: z.array(heldKey),
  sealing: z.array(heldKey),
  links: z.array(heldKey),
});
export type HeldKeys = z.infer<typeof heldKeys>;

export interface Keyring {
  groupId: string;
  keys: HeldKeys;
}

export const keyrings: Shelf<Keyring> = {
  name: 'group-keys',
  keyOf: ({ groupId }) => groupId,
  warm: true,
};

export const NO_KEYS: HeldKeys = { signing: [], sealing: [], links: [] };

export const readKeys = async (reader: Reader, groupId: string): Promise<HeldKeys> =>
  (await reader.get(keyrings, groupId))?.keys ?? NO_KEYS;

export function findKeys(held: HeldKey[], publicKey: string | undefined): KeyPair | undefined {
  const found = held.find((key) => key.publicKey === publicKey);
  return found && loadKeys(found);
}

export const hold = (keys: KeyPair, since: number): HeldKey[] => [
  { ...storeKeys(keys), since, holders: [] },
];

export const holdSeatKeys = ({ signing, sealing }: SeatKeys, since: number): HeldKeys => ({
  signing: hold(signing, since),
  sealing: hold(sealing, since),
  links: [],
});

function merge(held: HeldKey[], added: HeldKey[]): HeldKey[] {
  return uniqBy([...held, ...added], ({ publicKey }) => publicKey).map((key) => {
    const again = added.find(({ publicKey }) => publicKey === key.publicKey);
    return { ...key, holders: union(key.holders, again?.holders ?? []) };
  });
}

export async function addKeys(tx: Transaction, groupId: string, added: HeldKeys) {
  const { signing, sealing, links } = await readKeys(tx, groupId);
  const keys = {
    signing: merge(signing, added.signing),
    sealing: merge(sealing, added.sealing),
    links: merge(links, added.links),
  };
  tx.put(keyrings, { groupId, keys });
}
