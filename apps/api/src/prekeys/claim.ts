import type { PrekeyBundle } from '@waxwing/shared/direct/endpoints';
import { ONE_TIME_PREKEY_RATE } from '@waxwing/shared/direct/limits';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { and, eq } from 'drizzle-orm';
import { contactStateOf } from '../contacts/queries';
import type { Caller, Context } from '../context';
import { devices } from '../db/schema/accounts';
import { oneTimePrekeys, signedPrekeys } from '../db/schema/prekeys';

/** Goes by the caller's own list, so that someone who is blocked cannot tell from the answer. */
const mayWriteTo = async ({ db }: Context, caller: Caller, userId: string) =>
  userId === caller.userId || (await contactStateOf(db, caller.userId, userId)) === 'accepted';

async function hasShareLeft({ limiter }: Context, { userId }: Caller, deviceId: string) {
  try {
    await limiter.spend('one-time prekey', `${userId}/${deviceId}`, ONE_TIME_PREKEY_RATE);
    return true;
  } catch (error) {
    if (isRefusal(error, 'RATE_LIMITED')) return false;
    throw error;
  }
}

async function takeOneTimePrekey({ db }: Context, deviceId: string) {
  const ofDevice = eq(oneTimePrekeys.deviceId, deviceId);
  const oldest = db
    .select({ id: oneTimePrekeys.id })
    .from(oneTimePrekeys)
    .where(ofDevice)
    .orderBy(oneTimePrekeys.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [taken] = await db
    .delete(oneTimePrekeys)
    .where(and(ofDevice, eq(oneTimePrekeys.id, oldest)))
    .returning({ prekey: oneTimePrekeys.prekey });
  return taken?.prekey;
}

/** The bundle is null for a device that has yet to upload any. */
export async function claimBundle(
  context: Context,
  caller: Caller,
  { deviceId }: { deviceId: string },
): Promise<{ bundle: PrekeyBundle | null }> {
  const [device] = await context.db
    .select({ userId: devices.userId, signed: signedPrekeys.prekey })
    .from(devices)
    .leftJoin(signedPrekeys, eq(signedPrekeys.deviceId, devices.id))
    .where(eq(devices.id, deviceId));
  if (!device) throw new Refusal('STALE_DEVICES');
  if (!(await mayWriteTo(context, caller, device.userId))) throw new Refusal('NOT_A_CONTACT');
  if (!device.signed) return { bundle: null };
  if (!(await hasShareLeft(context, caller, deviceId)))
    return { bundle: { signed: device.signed } };
  return { bundle: { signed: device.signed, oneTime: await takeOneTimePrekey(context, deviceId) } };
}
