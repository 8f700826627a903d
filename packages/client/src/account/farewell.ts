// A device that signs out erases itself at once. The server hears of it by a signed note, which
// holds no secret and waits on the phone until there is a network.

import { signDeviceList } from '@waxwing/crypto/devices/chain';
import { proveSignOut } from '@waxwing/crypto/devices/keys';
import { toBase64 } from '@waxwing/shared/bytes';
import { signOutDevice, type Farewell } from '@waxwing/shared/devices/endpoints';
import { SECOND_MS } from '@waxwing/shared/time';
import { withTimeout } from 'es-toolkit';
import { backoffMs } from '../alarm';
import { isPassing, reportFault } from '../faults';
import type { ClientParts } from '../parts';
import type { SessionContext } from './session';
import type { StateOf } from './state';

const NAME = 'farewell';

/** The pinned list is nearly always the newest, so a poor network is not worth a longer wait. */
const LIST_PATIENCE_MS = 3 * SECOND_MS;

export async function signFarewell(
  { primitives }: ClientParts,
  { session, messenger }: StateOf<'signedIn'>,
): Promise<Farewell> {
  const { userId, deviceId, keys } = session.installation.identity;
  const pinned = await messenger.devices.known(userId);
  const refresh = () => messenger.devices.refresh(userId);
  const chain = await withTimeout(refresh, LIST_PATIENCE_MS).catch(() => pinned);
  const devices = chain.devices.filter(({ id }) => id !== deviceId);
  const proof = toBase64(await proveSignOut(primitives, keys, deviceId));
  if (devices.length === 0) return { deviceId, proof };
  const list = await signDeviceList(primitives, keys, { userId, previous: chain.head, devices });
  return { deviceId, proof, list };
}

export const saveFarewell = ({ settingsStore }: ClientParts, farewell: Farewell) =>
  settingsStore.set(NAME, JSON.stringify(farewell));

async function sendSaved({ http, parts }: SessionContext) {
  const saved = await parts.settingsStore.get(NAME);
  if (saved === null) return;
  await http.send(signOutDevice, JSON.parse(saved) as Farewell).catch((error: unknown) => {
    if (isPassing(error)) throw error;
    reportFault(error);
  });
  await parts.settingsStore.remove(NAME);
}

/** Sends a saved farewell whenever it can. Answers with the way to try at once. */
export function keepSendingFarewell(context: SessionContext, signal: AbortSignal) {
  let failures = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;

  async function send() {
    try {
      await sendSaved(context);
      failures = 0;
    } catch {
      clearTimeout(nextTry);
      if (!signal.aborted) nextTry = setTimeout(() => void send(), backoffMs(++failures));
    }
  }

  const unwatch = context.parts.network.watch((online) => {
    if (online) void send();
  });
  signal.addEventListener('abort', () => {
    unwatch();
    clearTimeout(nextTry);
  });
  return send;
}
