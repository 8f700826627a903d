import { randomInt, randomUUID } from 'node:crypto';
import * as accounts from '@waxwing/shared/accounts/endpoints';
import { CODE_DIGITS } from '@waxwing/shared/accounts/limits';
import { listContacts } from '@waxwing/shared/contacts/endpoints';
import type { Endpoint } from '@waxwing/shared/contracts';
import { claimPrekeys, getPrekeyStock, uploadPrekeys } from '@waxwing/shared/direct/endpoints';
import { Refusal } from '@waxwing/shared/errors';
import type { z } from 'zod';
import type { Inbox } from '../inbox/inbox';
import { holderOf, type Tables, type User } from './tables';

export type Serve = <Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  answer: (input: z.output<Input>, caller: () => User) => z.input<Output>,
) => void;

function newUser(): User {
  const id = randomUUID();
  const publicId = id.slice(0, 8);
  return {
    account: {
      id,
      publicId,
      nickname: '',
      avatarId: null,
      canChangeId: true,
      whoCanAddMe: 'anyone',
    },
  };
}

export function answerSignIn(serve: Serve, tables: Tables, inbox: Inbox) {
  function issueTokens(user: User) {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    tables.accessTokens.set(accessToken, user);
    tables.refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken };
  }

  serve(accounts.requestCode, ({ address }) => {
    inbox.receive(address, String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS)));
    return {};
  });
  serve(accounts.verifyCode, ({ address, code }) => {
    if (code !== inbox.codeFor(address)) throw new Refusal('WRONG_CODE');
    const user = tables.usersByAddress.get(address) ?? newUser();
    tables.usersByAddress.set(address, user);
    return { userId: user.account.id, sessionId: randomUUID(), ...issueTokens(user) };
  });
  serve(accounts.refreshTokens, ({ refreshToken }) =>
    issueTokens(holderOf(tables.refreshTokens, refreshToken)),
  );
}

/** Everybody has one device, and is everybody's contact. */
export function answerAccounts(serve: Serve, tables: Tables) {
  serve(accounts.registerDevice, ({ list }, caller) => {
    caller().device = { id: list.signer, list };
    return caller().account;
  });
  serve(accounts.getAccount, (_, caller) => caller().account);
  serve(accounts.updateAccount, (changes, caller) => Object.assign(caller().account, changes));
  serve(accounts.getDeviceLists, ({ userId }) => {
    const device = tables.users.find(({ account }) => account.id === userId)?.device;
    return { lists: device ? [device.list] : [] };
  });
  serve(listContacts, (_, caller) => ({
    contacts: tables.users
      .filter((user) => user !== caller())
      .map(({ account }) => ({ ...account, state: 'accepted' as const })),
  }));
}

export function answerPrekeys(serve: Serve, tables: Tables) {
  serve(uploadPrekeys, (prekeys, caller) => {
    caller().prekeys = prekeys;
    return {};
  });
  serve(getPrekeyStock, (_, caller) => {
    const { signed, oneTime = [] } = caller().prekeys ?? {};
    const signedId = signed?.id ?? 0;
    const highestId = Math.max(signedId, ...oneTime.map(({ id }) => id));
    return { signedId, highestId, oneTimeCount: oneTime.length };
  });
  serve(claimPrekeys, ({ deviceId }) => {
    const prekeys = tables.users.find(({ device }) => device?.id === deviceId)?.prekeys;
    return { bundle: prekeys ? { signed: prekeys.signed } : null };
  });
}
