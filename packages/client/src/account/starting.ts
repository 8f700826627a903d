import { delay, noop } from 'es-toolkit';
import { backoffMs } from '../alarm';
import { reportFault } from '../faults';
import { loadInstallation, unlockStore } from './installation';
import { applicantApi, applicationSlot } from './link-records';
import { checkForRevocation } from './revocation';
import { loadSession } from './saved-session';
import { AccountSession, type SessionContext } from './session';
import { openSession } from './signed-in';
import { SIGNED_OUT, type ClientState } from './state';
import type { StateMachine } from './state-machine';

/** The wait grows to two seconds and no further: whoever unlocks the phone is looking at it. */
const LAST_START_BACKOFF = 2;

async function resume(context: SessionContext): Promise<ClientState> {
  const installation = await loadInstallation(context.parts);
  if (!installation) return SIGNED_OUT;
  const saved = await loadSession(context.parts, installation);
  if (saved) return openSession(context, new AccountSession(context, installation, saved));

  const store = await unlockStore(context.parts, installation.storageKey);
  const application = await store.get(applicationSlot);
  if (application?.deviceId !== installation.identity.deviceId) return SIGNED_OUT;
  const api = applicantApi(context, store, application);
  return { status: 'applying', installation, store, api, application };
}

/** Picks up where the device left off, without the network, however long its storage is locked. */
export async function start(context: SessionContext, machine: StateMachine) {
  const { signal } = machine;
  for (let failures = 1; !signal.aborted; failures++) {
    try {
      await machine.from(['starting'], () => resume(context));
      await checkForRevocation(context, machine).catch(reportFault);
      return;
    } catch (fault) {
      await machine.from(['starting'], () => ({ status: 'starting', fault }));
      await delay(backoffMs(Math.min(failures, LAST_START_BACKOFF)), { signal }).catch(noop);
    }
  }
}
