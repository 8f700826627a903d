import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { REVOCATION_LIFETIME_MS } from '@waxwing/shared/devices/limits';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { isAnyOf } from '../db/many';
import { devices } from '../db/schema/accounts';
import { revocations } from '../db/schema/devices';
import { closeDevices } from '../relay/discard';
import { announceDevices, appendList } from './chain';

export async function readActivity({ db }: Context, { userId }: Caller) {
  const own = await db.select().from(devices).where(eq(devices.userId, userId));
  return { lastSeenAt: Object.fromEntries(own.map(({ id, lastSeenAt }) => [id, lastSeenAt])) };
}

export function revoke(context: Context, caller: Caller, list: SignedDeviceList) {
  return context.transact(async (tx) => {
    const change = await appendList(tx, caller, list);
    if (!change) return;
    const { lists, added, removed } = change;
    if (added.length > 0 || removed.length === 0) throw new Refusal('BAD_DEVICE_LIST');

    const deviceIds = removed.map(({ id }) => id);
    const expiresAt = context.clock() + REVOCATION_LIFETIME_MS;
    await tx.delete(devices).where(isAnyOf(devices.id, deviceIds));
    await closeDevices(context, tx, deviceIds);
    await tx
      .insert(revocations)
      .values(deviceIds.map((deviceId) => ({ deviceId, lists, expiresAt })))
      .onConflictDoUpdate({ target: revocations.deviceId, set: { lists, expiresAt } });
    await announceDevices(context, tx, caller.userId);
  });
}

export async function readRevocation({ db }: Context, deviceId: string) {
  const [found] = await db.select().from(revocations).where(eq(revocations.deviceId, deviceId));
  if (!found) throw new Refusal('NOT_FOUND');
  return { lists: found.lists };
}
