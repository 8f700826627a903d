import * as nodeCrypto from 'node:crypto';
import { verifyChain } from '@waxwing/crypto/devices/chain';
import { verifySessionProof, type PublicDevice } from '@waxwing/crypto/devices/keys';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { devicesChanged } from '@waxwing/shared/accounts/events';
import type { Account } from '@waxwing/shared/accounts/profile';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Session } from '../auth/authenticate';
import { bindSession } from '../auth/sessions';
import type { Context } from '../context';
import { deviceLists, devices } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { closeDevices } from '../relay/discard';
import { readAccount } from './account';
import { deviceIdsOf, lockUser, watcherDeviceIds } from './queries';

const primitives = createNodePrimitives(nodeCrypto);

interface Registration {
  list: SignedDeviceList;
  proof: string;
  startOver: boolean;
}

async function provenDevice(session: Session, { list, proof }: Registration) {
  const chain = await verifyChain(primitives, session.userId, [list]).catch(() => undefined);
  const device = chain?.devices[0];
  const signature = Buffer.from(proof, 'base64');
  if (device && (await verifySessionProof(primitives, device, session.id, signature)))
    return device;
  throw new Refusal('BAD_DEVICE_LIST');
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

  const identityKey = toBase64(device.signingKey);
  await tx
    .insert(devices)
    .values({ id: device.id, userId, identityKey, lastSeenAt: context.clock() });
  await tx.insert(deviceLists).values({ userId, position: 0, list });
  await context.relay.openDevice(tx, device.id);
  await context.relay.append(tx, await watcherDeviceIds(tx, userId), devicesChanged, { userId });
}

export async function admitDevice(
  context: Context,
  session: Session,
  registration: Registration,
): Promise<Account> {
  const { userId } = session;
  const device = await provenDevice(session, registration);
  // Starting over takes a fresh code, so that a stolen token cannot take the account.
  if (session.deviceId && session.deviceId !== device.id) throw new Refusal('FORBIDDEN');

  await context.transact(async (tx) => {
    await lockUser(tx, userId);
    const listed = await deviceIdsOf(tx, [userId]);
    if (!listed.includes(device.id)) {
      if (listed.length > 0 && !registration.startOver) throw new Refusal('OTHER_DEVICE');
      await startChain(context, tx, { userId, device, list: registration.list });
    }
    await bindSession(context, tx, session.id, device.id);
  });
  return readAccount(context, userId);
}

/** Open to all who know the account's id, since a former contact's last messages still need it. */
export async function readDeviceLists({ db }: Context, userId: string) {
  const rows = await db
    .select({ list: deviceLists.list })
    .from(deviceLists)
    .where(eq(deviceLists.userId, userId))
    .orderBy(deviceLists.position);
  if (rows.length === 0) throw new Refusal('NOT_FOUND');
  return { lists: rows.map(({ list }) => list) };
}
