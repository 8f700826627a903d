import { isListed, verifyChain } from '@waxwing/crypto/devices/chain';
import { getRevocation } from '@waxwing/shared/devices/endpoints';
import { readOwnChain } from '../devices/pins';
import { reportFault } from '../faults';
import {
  eraseInstallation,
  loadInstallation,
  unlockStore,
  type Installation,
} from './installation';
import type { SessionContext } from './session';
import type { StateMachine } from './state-machine';

async function isRevoked({ parts, http }: SessionContext, { identity, storageKey }: Installation) {
  const { userId, deviceId } = identity;
  const { lists } = await http.send(getRevocation, { deviceId });
  const offered = await verifyChain(parts.primitives, userId, lists);
  const store = await unlockStore(parts, storageKey);
  const pinned = await readOwnChain(store, parts.primitives, identity);
  return offered.hashes.includes(pinned.head) && !isListed(offered, deviceId);
}

/** Says whether it did. Only a chain that goes on from this device's own pin is proof. */
export async function eraseIfRevoked(context: SessionContext, installation: Installation) {
  const isProven = (await isRevoked(context, installation).catch(reportFault)) === true;
  if (isProven) await eraseInstallation(context.parts);
  return isProven;
}

export const checkForRevocation = (context: SessionContext, machine: StateMachine) =>
  machine.from(['signedOut'], async (state) => {
    const installation = await loadInstallation(context.parts);
    const wasErased = installation?.wasUsed && (await eraseIfRevoked(context, installation));
    return wasErased ? { status: 'signedOut', cause: 'revoked' } : state;
  });
