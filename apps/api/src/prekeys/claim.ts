import type { PrekeyBundle } from '@waxwing/shared/direct/endpoints';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { contacts, devices } from '../db/schema/accounts';
import { oneTimePrekeys, signedPrekeys } from '../db/schema/prekeys';

/** Goes by the caller's own list, so that someone who is blocked cannot tell from the answer. */
async function mayWriteTo({ db }: Context, caller: Caller, userId: string) {
  if (userId === caller.userId) return true;
  const isListed = and(
    eq(contacts.ownerId, caller.userId),
    eq(contacts.contactId, userId),
    eq(contacts.state, 'accepted'),
  );
  return (await db.$count(contacts, isListed)) > 0;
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
  return { bundle: { signed: device.signed, oneTime: await takeOneTimePrekey(context, deviceId) } };
}
