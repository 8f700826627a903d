import { verifySignOutProof } from '@waxwing/crypto/devices/keys';
import { fromBase64 } from '@waxwing/shared/bytes';
import type { Farewell } from '@waxwing/shared/devices/endpoints';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { devices, sessions } from '../db/schema/accounts';
import { primitives } from '../primitives';
import { revoke } from './revocation';

/** The chain has moved on since the device signed its list, so another device must remove it. */
function ignoreOutdatedList(error: unknown) {
  if (!isRefusal(error, 'BAD_DEVICE_LIST')) throw error;
}

export async function signOut(context: Context, { deviceId, proof, list }: Farewell) {
  const isThisDevice = eq(devices.id, deviceId);
  const [device] = await context.db.select().from(devices).where(isThisDevice);
  if (!device) return;
  const signingKey = fromBase64(device.identityKey);
  if (!(await verifySignOutProof(primitives, signingKey, deviceId, fromBase64(proof)))) {
    throw new Refusal('FORBIDDEN');
  }

  const { userId } = device;
  if (list) await revoke(context, { userId, deviceId }, list).catch(ignoreOutdatedList);
  await context.transact(async (tx) => {
    await tx.update(devices).set({ signedOut: true }).where(isThisDevice);
    await tx.delete(sessions).where(eq(sessions.deviceId, deviceId));
    context.relay.disconnect(tx, [deviceId]);
  });
}
