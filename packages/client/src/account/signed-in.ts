import type { Account } from '@waxwing/shared/accounts/profile';
import { delay, noop } from 'es-toolkit';
import { backoffMs } from '../alarm';
import { createMessenger } from '../messenger';
import { loadInstallation, unlockStore } from './installation';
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
  const messenger = await createMessenger({ parts, identity: installation.identity, api, store });
  return { status: 'signedIn', session, account, messenger };
}

async function resume(context: SessionContext): Promise<ClientState> {
  const installation = await loadInstallation(context.parts);
  const saved = installation && (await loadSession(context.parts, installation));
  return saved
    ? openSession(context, new AccountSession(context, installation, saved))
    : SIGNED_OUT;
}

/** Picks up where the device left off, without the network, however long its storage is locked. */
export async function start(context: SessionContext, machine: StateMachine) {
  const { signal } = machine;
  for (let failures = 1; !signal.aborted; failures++) {
    try {
      await machine.from(['starting'], () => resume(context));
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
export async function expire(machine: StateMachine, session: AccountSession) {
  await machine.from(WITH_SESSION, async (state) => {
    if (state.session !== session) return state;
    await session.end();
    if (state.status === 'signedIn') await state.messenger.close();
    return { status: 'signedOut', expired: true };
  });
}
