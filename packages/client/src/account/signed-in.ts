import type { Account } from '@waxwing/shared/accounts/profile';
import { createMessenger } from '../messenger';
import { unlockStore } from './installation';
import { inheritanceSlot } from './link-records';
import { checkForRevocation } from './revocation';
import type { AccountSession, SessionContext } from './session';
import { WITH_SESSION, type ClientState, type StateOf } from './state';
import type { StateMachine } from './state-machine';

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
