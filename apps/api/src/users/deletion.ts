import { verifyDeletionProof } from '@waxwing/crypto/devices/keys';
import { fromBase64 } from '@waxwing/shared/bytes';
import { contactChanged } from '@waxwing/shared/contacts/events';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { devices, users } from '../db/schema/accounts';
import { acks } from '../db/schema/relay';
import { forgetMember } from '../groups/forget-member';
import { disownGroupAttachments } from '../media/discard';
import { primitives } from '../primitives';
import { closeDevices } from '../relay/discard';
import { deviceIdsOf, lockUser, watcherDeviceIds } from './queries';

/**
 * Removes an account and its personal data, once the caller knows that its owner wants this. Most
 * tables follow the user's row by cascade. A subject with more to settle does that here, first.
 */
export function eraseAccount(context: Context, userId: string) {
  return context.transact(async (tx) => {
    await lockUser(tx, userId);
    await forgetMember(context, tx, userId);
    await disownGroupAttachments(tx, userId);
    await closeDevices(context, tx, await deviceIdsOf(tx, [userId]));
    const watchers = await watcherDeviceIds(tx, userId);
    await context.relay.append(tx, watchers, contactChanged, { userId, contact: null });
    await tx.delete(acks).where(eq(acks.senderId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
}

export async function eraseOwnAccount(context: Context, caller: Caller, proof: string) {
  const { userId, deviceId } = caller;
  const [device] = await context.db.select().from(devices).where(eq(devices.id, deviceId));
  if (!device) throw new Refusal('UNAUTHORIZED');
  const signingKey = fromBase64(device.identityKey);
  if (!(await verifyDeletionProof(primitives, signingKey, userId, fromBase64(proof)))) {
    throw new Refusal('FORBIDDEN');
  }
  await eraseAccount(context, userId);
}
