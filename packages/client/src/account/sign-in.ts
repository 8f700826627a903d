import { signRootList } from '@waxwing/crypto/devices/chain';
import { proveSession } from '@waxwing/crypto/devices/keys';
import { parseAddress, type Address } from '@waxwing/shared/accounts/address';
import {
  registerDevice,
  requestCode,
  verifyCode,
  type CodeRequest,
  type Verified,
} from '@waxwing/shared/accounts/endpoints';
import { parseCode } from '@waxwing/shared/accounts/typed';
import { toBase64 } from '@waxwing/shared/bytes';
import { isRefusal } from '@waxwing/shared/errors';
import { installFor, loadInstallation, markUsed, renewIdentity } from './installation';
import { randomId } from './random-id';
import { eraseIfRevoked } from './revocation';
import { AccountSession, type SessionContext } from './session';
import { openSession } from './signed-in';
import type { Attempt, ClientState } from './state';

export async function askForCode({ http }: SessionContext, typed: CodeRequest): Promise<Address> {
  const address = parseAddress(typed.address);
  await http.send(requestCode, { ...typed, address: address.value });
  return address;
}

export async function checkCode(
  context: SessionContext,
  typed: CodeRequest & { code: string },
): Promise<ClientState> {
  const { parts, http } = context;
  const input = {
    ...typed,
    address: parseAddress(typed.address).value,
    code: parseCode(typed.code),
  };
  // Read first, so that a locked keychain does not waste the code.
  const installation = await loadInstallation(parts);
  const verified = await http.send(verifyCode, { ...input, attemptId: randomId(parts.primitives) });

  if (installation?.identity.userId === verified.userId) {
    if (await eraseIfRevoked(context, installation)) return installAndRegister(context, verified);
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

/** This device's keys, with the proof that whoever holds the session holds them. */
export async function introduce({ parts }: SessionContext, { verified, installation }: Attempt) {
  const { keys } = installation.identity;
  return {
    list: await signRootList(parts.primitives, keys, verified.userId),
    proof: toBase64(await proveSession(parts.primitives, keys, verified.sessionId)),
  };
}

export async function register(
  context: SessionContext,
  attempt: Attempt,
  { startOver }: { startOver: boolean },
): Promise<ClientState> {
  const { userId, sessionId, ...credentials } = attempt.verified;
  const registration = { ...(await introduce(context, attempt)), startOver };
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
