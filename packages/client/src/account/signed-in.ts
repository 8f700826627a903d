import type { Account } from '@waxwing/shared/accounts/profile';
import { delay, noop } from 'es-toolkit';
import { backoffMs } from '../alarm';
import { reportFault } from '../faults';
import { createMessenger } from '../messenger';
import { loadInstallation, unlockStore } from './installation';
import { eraseIfRevoked } from './leaving';
import { applicantApi, applicationSlot, inheritanceSlot } from './link-records';
import { loadSession } from './saved-session';
import { AccountSession, type SessionContext } from './session';
import { SIGNED_OUT, WITH_SESSION, type ClientState, type StateOf } from './state';
import type { StateMachine } from './state-machine';

/** The wait grows to two seconds and no further: whoever unlocks the phone is looking at it. */
const LAST_START_BACKOFF = 2;

export async function openSession(
  { parts }: SessionContext,
  session: AccountSession,
): Promise<ClientState> {
  const { account, api, installation } = session;
  if (!account.nickname) return { status: 'settingUp', session, account };
  const store = await unlockStore(parts, installation.storageKey);
  const inheritance = await store.get(inheritanceSlot);
  if (inheritance) return { status: 'inheriting', session, store, inheritance, brokenOff: false };
  const messenger = await createMessenger({ parts, identity: installation.identity, api, store });
  return { status: 'signedIn', session, account, messenger };
}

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

const checkForRevocation = (context: SessionContext, machine: StateMachine) =>
  machine.from(['signedOut'], async (state) => {
    const installation = await loadInstallation(context.parts);
    const wasErased = installation?.wasUsed && (await eraseIfRevoked(context, installation));
    return wasErased ? { status: 'signedOut', cause: 'revoked' } : state;
  });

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

export async function withAccount(
  context: SessionContext,
  state: StateOf<'settingUp' | 'signedIn'>,
  account: Account,
): Promise<ClientState> {
  await state.session.save({ account });
  return state.status === 'signedIn' ? { ...state, account } : openSession(context, state.session);
}

/** Only the tokens go. Nothing that the server says can erase keys or history. */
export async function expire(
  context: SessionContext,
  machine: StateMachine,
  session: AccountSession,
) {
  await machine.from([...WITH_SESSION, 'inheriting'], async (state) => {
    if (state.session !== session) return state;
    await session.end();
    if (state.status === 'signedIn') await state.messenger.close();
    return { status: 'signedOut', cause: 'expired' };
  });
  await checkForRevocation(context, machine);
}
