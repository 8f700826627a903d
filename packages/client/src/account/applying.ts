import { isListed, verifyChain } from '@waxwing/crypto/devices/chain';
import { publicKeysOf } from '@waxwing/crypto/devices/keys';
import { deriveHandoverKey, linkGrant, linkOffer } from '@waxwing/crypto/devices/link';
import { CryptoError } from '@waxwing/crypto/errors';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { getAccount, getDeviceLists } from '@waxwing/shared/accounts/endpoints';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { finishLink, getGrant, offerDevice } from '@waxwing/shared/devices/endpoints';
import { LINK_CODE_BYTES } from '@waxwing/shared/devices/limits';
import { formatLinkCode, parseLinkCode } from '@waxwing/shared/devices/link-code';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { NOT_BEGUN } from '../devices/cargo';
import { asDeviceName } from '../devices/names';
import { writePin } from '../devices/pins';
import { makeFirstPrekeys } from '../direct/prekeys';
import { reportFault } from '../faults';
import { STORE_FORMAT } from '../store/migrations';
import { markUsed, renewIdentity, unlockStore } from './installation';
import { applicantApi, applicationSlot, inheritanceSlot } from './link-records';
import { AccountSession, type SessionContext } from './session';
import { introduce } from './sign-in';
import { openSession } from './signed-in';
import type { Attempt, ClientState, SignOutCause, StateOf } from './state';

type Applying = StateOf<'applying'>;

/** Offers this device's keys, sealed under a code for the person to type on another device. */
export async function applyForLink(
  context: SessionContext,
  attempt: Attempt,
  name: string,
): Promise<ClientState> {
  const { parts, http } = context;
  const { primitives } = parts;
  const { installation, verified } = attempt;
  const { identity } = installation;
  const { userId, deviceId, keys } = identity;
  const code = primitives.randomBytes(LINK_CODE_BYTES);
  const oneUse = await primitives.generateAgreementKeys();
  const offer = await linkOffer.seal(
    primitives,
    { secret: code, context: userId },
    {
      ...publicKeysOf(keys),
      oneUseKey: oneUse.publicKey,
      name: asDeviceName(name),
      storeFormat: STORE_FORMAT,
      hasHistory: installation.wasUsed,
    },
  );

  const { accessToken, refreshToken } = verified;
  const application = {
    deviceId,
    code: formatLinkCode(code),
    oneUseKeys: storeKeys(oneUse),
    credentials: { accessToken, refreshToken },
  };
  const store = await unlockStore(parts, installation.storageKey);
  const prekeys = await makeFirstPrekeys({ parts, identity, store });
  const introduction = await introduce(context, attempt);
  await http.send(offerDevice, { ...introduction, prekeys, offer: toBase64(offer) }, accessToken);
  await store.write((tx) => tx.put(applicationSlot, application));
  const api = applicantApi(context, store, application);
  return { status: 'applying', installation, store, api, application };
}

/** Pins the chain that the grant vouches for, and gets ready for the handover. */
async function acceptGrant({ parts }: SessionContext, state: Applying, sealed: string) {
  const { primitives } = parts;
  const { installation, store, api, application } = state;
  const { userId, deviceId } = installation.identity;
  const code = parseLinkCode(application.code);
  const lock = { secret: code, context: userId };
  const { head, giverId, oneUseKey } = await linkGrant.open(primitives, lock, fromBase64(sealed));

  const { lists } = await api.call(getDeviceLists, { userId });
  const chain = await verifyChain(primitives, userId, lists);
  if (!chain.hashes.includes(head) || !isListed(chain, deviceId)) {
    throw new Refusal('BAD_DEVICE_LIST');
  }
  const oneUse = loadKeys(application.oneUseKeys);
  const key = toBase64(await deriveHandoverKey(primitives, code, oneUse, oneUseKey));
  await store.write(async (tx) => {
    // At time zero, because nothing from a chain that this device was on before is in its queue.
    await writePin(tx, userId, chain, 0);
    tx.put(inheritanceSlot, { giverId, key, nextPosition: 0, progress: NOT_BEGUN });
  });
}

async function enter(context: SessionContext, { installation, store, api, application }: Applying) {
  const account = await api.call(getAccount, {});
  const { credentials } = (await store.get(applicationSlot)) ?? application;
  const session = new AccountSession(context, installation, { credentials, account });
  await markUsed(context.parts, installation);
  await session.save();
  await store.write((tx) => tx.clear(applicationSlot));
  return openSession(context, session);
}

/** The keys go too: a grant may have listed them, and without the code they can trust no chain. */
export async function withdraw(
  { parts }: SessionContext,
  { installation, store, api }: Applying,
  cause?: SignOutCause,
): Promise<ClientState> {
  api.call(finishLink, {}).catch(reportFault);
  await renewIdentity(parts, installation.identity.userId);
  await store.write((tx) => tx.clear(applicationSlot));
  return { status: 'signedOut', cause };
}

export async function lookForGrant(context: SessionContext, state: Applying): Promise<ClientState> {
  try {
    const { grant } = await state.api.call(getGrant, {});
    if (grant === null) return state;
    await acceptGrant(context, state, grant);
    return await enter(context, state);
  } catch (error) {
    if (isRefusal(error, 'UNAUTHORIZED')) return withdraw(context, state, 'linkExpired');
    const isForged = error instanceof CryptoError || isRefusal(error, 'BAD_DEVICE_LIST');
    if (isForged) return withdraw(context, state, 'linkFailed');
    throw error;
  }
}
