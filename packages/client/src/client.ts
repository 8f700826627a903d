import { getAccount, updateAccount, type AccountChanges } from '@waxwing/shared/accounts/endpoints';
import type { Account } from '@waxwing/shared/accounts/profile';
import { isRefusal } from '@waxwing/shared/errors';
import type { Language } from '@waxwing/shared/languages';
import { applyForLink, withdraw } from './account/applying';
import { keepSendingFarewell } from './account/farewell';
import { followLink } from './account/follow-link';
import { settleIn } from './account/inheriting';
import { closeAccount, signOut } from './account/leaving';
import { randomId } from './account/random-id';
import type { SessionContext } from './account/session';
import {
  askForCode,
  checkCode,
  installAndRegister,
  register,
  withNewKeys,
} from './account/sign-in';
import { expire, withAccount } from './account/signed-in';
import { start } from './account/starting';
import { SIGNED_OUT, WITH_SESSION, type Attempt, type ClientState } from './account/state';
import { StateMachine } from './account/state-machine';
import type { Api } from './api/api';
import { createHttp } from './api/http';
import { reportFault } from './faults';
import { changeAvatar } from './media/avatars';
import type { ClientParts } from './parts';

export type { ClientState } from './account/state';

export type Client = ReturnType<typeof createClient>;

/** Waxwing without a screen. It starts by itself, and `state` tells how far it has come. */
export function createClient(parts: ClientParts) {
  const machine = new StateMachine();
  const context: SessionContext = {
    parts,
    http: createHttp(parts),
    onExpired: (session) => void expire(context, machine, session).catch(reportFault),
  };
  const askerId = randomId(parts.primitives);
  const sendFarewell = keepSendingFarewell(context, machine.signal);
  void start(context, machine);
  void followLink(context, machine);

  const cancelSignIn = () =>
    machine.from(['otherAccount', 'otherDevice', 'applying'], (state) =>
      state.status === 'applying' ? withdraw(context, state) : SIGNED_OUT,
    );

  async function cancelIfTooLate(error: unknown) {
    if (isRefusal(error, 'UNAUTHORIZED')) await cancelSignIn();
    throw error;
  }

  /** Two steps, so that a second try after a lost answer offers the same keys. */
  async function joinWithNewKeys(join: (attempt: Attempt) => Promise<ClientState>) {
    await machine.from(['otherDevice'], ({ attempt }) => withNewKeys(context, attempt));
    await machine.from(['otherDevice'], ({ attempt }) => join(attempt)).catch(cancelIfTooLate);
  }

  const takeAccount = (ask: (api: Api) => Promise<Account>) =>
    machine.from(WITH_SESSION, async (state) =>
      withAccount(context, state, await ask(state.session.api)),
    );

  return {
    state: machine.state,
    requestCode: (address: string, language?: Language) =>
      askForCode(context, { address, askerId, language }),
    verifyCode: (address: string, code: string) =>
      machine.from(['signedOut'], async () => {
        // Or the server would offer a link to the device that this one was.
        await sendFarewell();
        return checkCode(context, { address, askerId, code });
      }),
    switchAccount: () =>
      machine
        .from(['otherAccount'], ({ verified }) => installAndRegister(context, verified))
        .catch(cancelIfTooLate),
    startOver: () => joinWithNewKeys((attempt) => register(context, attempt, { startOver: true })),
    /** `name` is what my other devices will call this one. */
    applyForLink: (name: string) =>
      joinWithNewKeys((attempt) => applyForLink(context, attempt, name)),
    skipHandover: () => machine.from(['inheriting'], (state) => settleIn(context, state)),
    cancelSignIn,
    signOut: () =>
      machine.from(['signedIn'], (state) => signOut(context, state)).then(sendFarewell),
    deleteAccount: () => machine.from(['signedIn'], (state) => closeAccount(context, state)),
    refreshAccount: () => takeAccount((api) => api.call(getAccount, {})),
    updateAccount: (changes: AccountChanges) =>
      takeAccount((api) => api.call(updateAccount, changes)),
    /** Takes a JPEG, or nothing to remove the present one. */
    setAvatar: (bytes: Uint8Array | undefined) => takeAccount((api) => changeAvatar(api, bytes)),
    close: async () => {
      context.http.close();
      const last = await machine.stop();
      if (last.status === 'signedIn') await last.messenger.close();
    },
  };
}
