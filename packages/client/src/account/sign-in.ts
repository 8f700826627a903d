import { signRootList } from '@waxwing/crypto/devices/chain';
import { proveSession } from '@waxwing/crypto/devices/keys';
import { parseAddress, type Address } from '@waxwing/shared/accounts/address';
import {
  registerDevice,
  requestCode,
  verifyCode,
  type Verified,
} from '@waxwing/shared/accounts/endpoints';
import { parseCode } from '@waxwing/shared/accounts/typed';
import { toBase64 } from '@waxwing/shared/bytes';
import { isRefusal } from '@waxwing/shared/errors';
import { randomId } from './random-id';
import { installFor, loadInstallation, markUsed, renewIdentity } from './installation';
import { AccountSession, type SessionContext } from './session';
import { openSession } from './signed-in';
import type { Attempt, ClientState } from './state';

export async function askForCode({ http }: SessionContext, typedAddress: string): Promise<Address> {
  const address = parseAddress(typedAddress);
  await http.send(requestCode, { address: address.value });
  return address;
}

export async function checkCode(
  context: SessionContext,
  typedAddress: string,
  typedCode: string,
): Promise<ClientState> {
  const { parts, http } = context;
  const input = { address: parseAddress(typedAddress).value, code: parseCode(typedCode) };
  // Read first, so that a locked keychain does not waste the code.
  const installation = await loadInstallation(parts);
  const verified = await http.send(verifyCode, { ...input, attemptId: randomId(parts.primitives) });

  if (installation?.identity.userId === verified.userId) {
    return register(context, { verified, installation, hasNewKeys: false }, { startOver: false });
  }
  if (installation?.wasUsed) return { status: 'otherAccount', verified };
  return installAndRegister(context, verified);
}

export async function installAndRegister(context: SessionContext, verified: Verified) {
  const installation = await installFor(context.parts, verified.userId);
  return register(context, { verified, installation, hasNewKeys: true }, { startOver: false });
}

/** Keys that were signed out stay out: contacts have dropped them, and so has the relay. */
export async function withNewKeys(
  { parts }: SessionContext,
  attempt: Attempt,
): Promise<ClientState> {
  if (attempt.hasNewKeys) return { status: 'otherDevice', attempt };
  const identity = await renewIdentity(parts, attempt.verified.userId);
  const installation = { ...attempt.installation, identity };
  return { status: 'otherDevice', attempt: { ...attempt, installation, hasNewKeys: true } };
}

export async function register(
  context: SessionContext,
  attempt: Attempt,
  { startOver }: { startOver: boolean },
): Promise<ClientState> {
  const { primitives } = context.parts;
  const { userId, sessionId, ...credentials } = attempt.verified;
  const { keys } = attempt.installation.identity;
  const registration = {
    list: await signRootList(primitives, keys, userId),
    proof: toBase64(await proveSession(primitives, keys, sessionId)),
    startOver,
  };
  try {
    const account = await context.http.send(registerDevice, registration, credentials.accessToken);
    const session = new AccountSession(context, attempt.installation, { credentials, account });
    await markUsed(context.parts, attempt.installation);
    await session.save();
    return await openSession(context, session);
  } catch (error) {
    if (isRefusal(error, 'OTHER_DEVICE')) return { status: 'otherDevice', attempt };
    throw error;
  }
}
