import { extendChain, isListed, verifyChain } from '@waxwing/crypto/devices/chain';
import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { devicesChanged } from '@waxwing/shared/accounts/events';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { deviceLists } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { primitives } from '../primitives';
import { deviceIdsOf, lockUser, watcherDeviceIds } from '../users/queries';

/** Open to all who know the account's id, since a former contact's last messages still need it. */
export async function readDeviceLists(db: Database, userId: string) {
  const rows = await db
    .select({ list: deviceLists.list })
    .from(deviceLists)
    .where(eq(deviceLists.userId, userId))
    .orderBy(deviceLists.position);
  if (rows.length === 0) throw new Refusal('NOT_FOUND');
  return { lists: rows.map(({ list }) => list) };
}

/** Adds a list that the caller signed, and answers with what it changes. A repeat changes nothing. */
export async function appendList(tx: Transaction, caller: Caller, list: SignedDeviceList) {
  const { userId, deviceId } = caller;
  await lockUser(tx, userId);
  const { lists } = await readDeviceLists(tx, userId);
  if (lists.some(({ signature }) => signature === list.signature)) return undefined;

  const before = await verifyChain(primitives, userId, lists);
  const after = await extendChain(primitives, userId, before, list).catch(() => undefined);
  if (!after || list.signer !== deviceId) throw new Refusal('BAD_DEVICE_LIST');
  await tx.insert(deviceLists).values({ userId, position: lists.length, list });

  return {
    lists: [...lists, list],
    added: after.devices.filter(({ id }) => !isListed(before, id)),
    removed: before.devices.filter(({ id }) => !isListed(after, id)),
  };
}

export async function announceDevices({ relay }: Context, tx: Transaction, userId: string) {
  const own = await deviceIdsOf(tx, [userId]);
  const watchers = await watcherDeviceIds(tx, userId);
  await relay.lock(tx, [...own, ...watchers]);
  // A contact finds out at the next send, but my own devices have seat keys to replace.
  await relay.append(tx, own, devicesChanged, { userId }, { lasting: true });
  await relay.append(tx, watchers, devicesChanged, { userId });
}
