import { openDescription, unwrapDescriptionKey } from '@waxwing/crypto/groups/description';
import { followKeyPath, ifCommitted, stepKey, stepSalt } from '@waxwing/crypto/groups/group-key';
import type { Primitives } from '@waxwing/crypto/primitives';
import { loadKeys } from '@waxwing/crypto/stored-keys';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { findKeyPath } from '@waxwing/shared/groups/endpoints';
import type { RosterEntry } from '@waxwing/shared/groups/entries';
import type { Roster } from '@waxwing/shared/groups/roster';
import { once } from 'es-toolkit';
import type { Core } from '../core';
import { readKeys } from './keyring';
import type { Description, HeldGroupKey } from './shelves';

/** Gives nothing if my seal is missing or does not lead to the committed key. */
export type LazyKey = () => Promise<HeldGroupKey | undefined>;

async function fetchKey({ socket, store, parts }: Core, roster: Roster, seatId: string) {
  const { groupId, key } = roster;
  const { path } = await socket.request(findKeyPath, { groupId, index: key.index, seatId });
  if (!path) return undefined;
  for (const held of [...(await readKeys(store, groupId)).sealing].reverse()) {
    const holder = { seatId, sealing: loadKeys(held) };
    const secret = await followKeyPath(parts.primitives, roster, holder, path);
    if (secret) return { secret: toBase64(secret), sealedTo: held.publicKey };
  }
  return undefined;
}

/** Follows the group key along the log. A key under which nothing is read is never fetched. */
export class KeyTrail {
  private current: LazyKey | undefined;

  constructor(
    private readonly core: Core,
    known?: HeldGroupKey,
  ) {
    this.current = known && (() => Promise.resolve(known));
  }

  keyOf(roster: Roster, seatId: string): LazyKey {
    return (this.current ??= once(() => fetchKey(this.core, roster, seatId)));
  }

  forget() {
    this.current = undefined;
  }

  pass({ change, previous }: RosterEntry, after: Roster) {
    if (change.type === 'rekey') this.forget();
    const earlier = this.current;
    if (change.type !== 'step' || !earlier || !previous) return;
    const { primitives } = this.core.parts;
    this.current = once(async () => {
      const key = await earlier();
      if (!key) return undefined;
      const salt = await stepSalt(primitives, previous, change.newcomers);
      const stepped = await stepKey(primitives, fromBase64(key.secret), salt);
      const secret = await ifCommitted(primitives, after, stepped);
      return secret && { ...key, secret: toBase64(secret) };
    });
  }
}

/** Opens the description with the key that the log wraps, or failing that with the one I had. */
export async function readDescription(
  primitives: Primitives,
  { groupId, description }: Roster,
  groupKey: HeldGroupKey | undefined,
  known: Description | undefined,
): Promise<Description | undefined> {
  if (!description) return undefined;
  const openWith = async (key: Uint8Array | undefined, wrapped: boolean) => {
    const text = key && (await openDescription(primitives, groupId, key, description.text));
    return key && text !== undefined ? { key: toBase64(key), text, wrapped } : undefined;
  };
  const wrapper = groupKey && { groupId, groupKey: fromBase64(groupKey.secret) };
  const unwrapped =
    wrapper && description.key
      ? await unwrapDescriptionKey(primitives, wrapper, description.key)
      : undefined;
  return (await openWith(unwrapped, true)) ?? openWith(known && fromBase64(known.key), false);
}
