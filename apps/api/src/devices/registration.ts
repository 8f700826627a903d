import { verifyChain } from '@waxwing/crypto/devices/chain';
import { verifySessionProof, type PublicDevice } from '@waxwing/crypto/devices/keys';
import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { devicesChanged } from '@waxwing/shared/accounts/events';
import type { Account } from '@waxwing/shared/accounts/profile';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Session } from '../auth/authenticate';
import { bindSession } from '../auth/sessions';
import type { Context } from '../context';
import { deviceLists, devices } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { primitives } from '../primitives';
import { closeDevices } from '../relay/discard';
import { readAccount } from '../users/account';
import { deviceIdsOf, lockUser, watcherDeviceIds } from '../users/queries';

interface Introduction {
  list: SignedDeviceList;
  proof: string;
}

export async function provenDevice(session: Session, { list, proof }: Introduction) {
  const chain = await verifyChain(primitives, session.userId, [list]).catch(() => undefined);
  const device = chain?.devices[0];
  if (!device || !(await verifySessionProof(primitives, device, session.id, fromBase64(proof)))) {
    throw new Refusal('BAD_DEVICE_LIST');
  }
  return device;
}

export async function addDevice(
  { relay, clock }: Context,
  tx: Transaction,
  userId: string,
  { id, signingKey }: PublicDevice,
) {
  const identityKey = toBase64(signingKey);
  await tx.insert(devices).values({ id, userId, identityKey, lastSeenAt: clock() });
  await relay.openDevice(tx, id);
}

/** Makes `device` the account's only one, under a new root. */
async function startChain(
  context: Context,
  tx: Transaction,
  { userId, device, list }: { userId: string; device: PublicDevice; list: SignedDeviceList },
) {
  await closeDevices(context, tx, await deviceIdsOf(tx, [userId]));
  await tx.delete(devices).where(eq(devices.userId, userId));
  await tx.delete(deviceLists).where(eq(deviceLists.userId, userId));

  await addDevice(context, tx, userId, device);
  await tx.insert(deviceLists).values({ userId, position: 0, list });
  await context.relay.append(tx, await watcherDeviceIds(tx, userId), devicesChanged, { userId });
}

export async function admitDevice(
  context: Context,
  session: Session,
  registration: Introduction & { startOver: boolean },
): Promise<Account> {
  const { userId } = session;
  const device = await provenDevice(session, registration);
  // Starting over takes a fresh code, so that a stolen token cannot take the account.
  if (session.deviceId && session.deviceId !== device.id) throw new Refusal('FORBIDDEN');

  await context.transact(async (tx) => {
    await lockUser(tx, userId);
    const listed = await tx.select().from(devices).where(eq(devices.userId, userId));
    if (!listed.some(({ id }) => id === device.id)) {
      const couldLink = listed.some(({ signedOut }) => !signedOut);
      if (couldLink && !registration.startOver) throw new Refusal('OTHER_DEVICE');
      await startChain(context, tx, { userId, device, list: registration.list });
    }
    await bindSession(context, tx, session.id, device.id);
  });
  return readAccount(context, userId);
}
