import { proveDeletion } from '@waxwing/crypto/devices/keys';
import { toBase64 } from '@waxwing/shared/bytes';
import { deleteAccount } from '@waxwing/shared/devices/endpoints';
import { isRefusal } from '@waxwing/shared/errors';
import { saveFarewell, signFarewell } from './farewell';
import { eraseInstallation } from './installation';
import type { SessionContext } from './session';
import { SIGNED_OUT, type ClientState, type StateOf } from './state';

type SignedIn = StateOf<'signedIn'>;

/** A request that ends the session is refused when it is repeated after a lost answer. */
function ignoreEndedSession(error: unknown) {
  if (!isRefusal(error, 'UNAUTHORIZED')) throw error;
}

async function erase({ parts }: SessionContext, { session, messenger }: SignedIn) {
  await messenger.close();
  await eraseInstallation(parts);
  await session.end();
}

/** Needs no network. The farewell is saved last, so that only an erased device ever sends one. */
export async function signOut(context: SessionContext, state: SignedIn): Promise<ClientState> {
  const farewell = await signFarewell(context.parts, state);
  await erase(context, state);
  await saveFarewell(context.parts, farewell);
  return SIGNED_OUT;
}

export async function closeAccount(context: SessionContext, state: SignedIn): Promise<ClientState> {
  const { session, messenger } = state;
  const { userId, deviceId, keys } = session.installation.identity;
  await messenger.groups.handOverAll();
  // My other devices erase themselves for my signature, and never on the server's word.
  await messenger.devices.revokeOwn((id) => id !== deviceId);
  const proof = toBase64(await proveDeletion(context.parts.primitives, keys, userId));
  await session.api.call(deleteAccount, { proof }).catch(ignoreEndedSession);
  await erase(context, state);
  return { status: 'signedOut', cause: 'deleted' };
}
