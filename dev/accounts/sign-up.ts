import type { ClientState, StateOf } from '@waxwing/client/account/state';
import type { Client } from '@waxwing/client/client';

export type SignedIn = StateOf<'signedIn'>;

export interface Login {
  address: string;
  nickname: string;
  publicId?: string;
  readCode: (address: string) => string | undefined | Promise<string>;
}

const stateAfter = ({ state }: Client, before: ClientState['status']) =>
  new Promise<ClientState>((resolve) => {
    const check = (current: ClientState) => {
      if (current.status === before || current.status === 'starting') return;
      stop();
      resolve(current);
    };
    const stop = state.subscribe(check);
    check(state.getState());
  });

async function takeStep(client: Client, { status }: ClientState, login: Login) {
  const { address, nickname, publicId, readCode } = login;
  if (status === 'otherAccount') return client.switchAccount();
  if (status === 'otherDevice') return client.startOver();
  if (status === 'settingUp') return client.updateAccount({ nickname, publicId });
  await client.requestCode(address);
  return client.verifyCode(address, (await readCode(address)) ?? '');
}

/** Takes a client from any state to signed in, starting over if another device has the account. */
export async function signUp(client: Client, login: Login): Promise<SignedIn> {
  let state = await stateAfter(client, 'starting');
  while (state.status !== 'signedIn') {
    await takeStep(client, state, login);
    state = await stateAfter(client, state.status);
  }
  return state;
}

export function signedIn(client: Client): SignedIn {
  const state = client.state.getState();
  if (state.status !== 'signedIn') throw new Error(`The client is ${state.status}, not signed in`);
  return state;
}
