import { toBase64 } from '@waxwing/shared/bytes';
import type { KeyPath } from '@waxwing/shared/groups/endpoints';
import type { Newcomer, SealingKey } from '@waxwing/shared/groups/entries';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import { KEY_BYTES } from '../encoding';
import { hpkeOpen, hpkeSeal } from '../hpke';
import { derive } from '../labelled';
import type { KeyPair, Primitives } from '../primitives';
import { digestOf, readBase64 } from './base64';
import { sealingKeyHolds } from './seat';
import { unlessForged } from './unless-forged';

const SEAL_LABEL = 'group key seal';

export const generateGroupKey = (primitives: Primitives) => primitives.randomBytes(KEY_BYTES);

export const commitTo = (primitives: Primitives, groupKey: Uint8Array) =>
  digestOf(primitives, 'group key commitment', groupKey);

/**
 * Ties a step to one entry. Without it, a server could refuse the entry but pass on its seals, and
 * a newcomer whom no app shows would hold the key that the next step makes.
 */
export const stepSalt = (primitives: Primitives, previous: string, newcomers: Newcomer[]) =>
  digestOf(primitives, 'step salt', [previous, newcomers.map(({ signingKey }) => signingKey)]);

export const stepKey = (primitives: Primitives, groupKey: Uint8Array, salt: string) =>
  derive(primitives, groupKey, 'group key step', salt);

/** By seat id: its signing key and then the sealing key that this was found to have signed. */
export type CheckedKeys = Map<string, string>;

interface KeyToSeal {
  groupId: string;
  groupKey: Uint8Array;
  /** A signature costs as much as a seal, so these are not checked again, and the rest are added. */
  checked?: CheckedKeys;
}

/** Gives nothing to a seat whose sealing key it did not sign, or that is not a usable key. */
export async function sealGroupKey(
  primitives: Primitives,
  { groupId, groupKey, checked }: KeyToSeal,
  { id, signingKey }: Pick<Seat, 'id' | 'signingKey'>,
  sealingKey: SealingKey,
): Promise<string | undefined> {
  const bothKeys = signingKey + sealingKey.publicKey;
  if (checked?.get(id) !== bothKeys) {
    if (!(await sealingKeyHolds(primitives, groupId, signingKey, sealingKey))) return undefined;
    checked?.set(id, bothKeys);
  }
  return unlessForged(async () => {
    const recipient = readBase64(sealingKey.publicKey);
    return toBase64(await hpkeSeal(primitives, recipient, SEAL_LABEL, [groupId, id], groupKey));
  });
}

/** The key, if it is the one that the log commits every member to. */
export async function ifCommitted(primitives: Primitives, roster: Roster, groupKey: Uint8Array) {
  return (await commitTo(primitives, groupKey)) === roster.key.commitment ? groupKey : undefined;
}

/** Nothing on the path needs to be trusted, since the commitment settles the result. */
export const followKeyPath = (
  primitives: Primitives,
  roster: Roster,
  { seatId, sealing }: { seatId: string; sealing: KeyPair },
  { seal, salts }: KeyPath,
) =>
  unlessForged(async () => {
    const context = [roster.groupId, seatId];
    let groupKey = await hpkeOpen(primitives, sealing, SEAL_LABEL, context, readBase64(seal));
    for (const salt of salts) groupKey = await stepKey(primitives, groupKey, salt);
    return ifCommitted(primitives, roster, groupKey);
  });
